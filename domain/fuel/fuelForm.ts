import { z } from "zod";
import { formatDecimalInput, parseDecimalInput } from "@/domain/aircraft/decimalInput";
import { formatFieldValue } from "@/domain/aircraft/fieldUnits";
import {
  type NumberField,
  parseNumberField,
  unwrapFieldResult,
} from "@/domain/aircraft/formFields";
import { calculateTotalFuelL } from "@/domain/engine/fuel";
import { fuelEntrySchema, type SizedTank } from "@/domain/fuel/fuelEntry";
import { type FuelEstimate, fuelPlanSchema } from "@/domain/fuel/fuelEstimate";
import {
  calculateReserveL,
  calculateTimeToReserveMin,
  formatAvailableVolume,
  formatReserveVolume,
  roundDown,
} from "@/domain/fuel/fuelReadouts";
import { isTankFeeding } from "@/domain/fuel/tankLevels";
import { SET_FUEL_TEXT as TEXT } from "@/i18n/setFuelText";
import type { VolumeUnit } from "@/types/settings";
import { formatHoursAndMinutes, MISSING_VALUE } from "@/utils/format";
import { clampToRange, roundToStep } from "@/utils/numbers";
import { convertToDisplayUnit } from "@/utils/units";

export const ALL_TANKS = "all";
export const REMINDER_OFF = "off";
export const REMINDER_OPTIONS_MIN = [15, 30, 45, 60];

const DEFAULT_RESERVE_MIN = 30;
const LEVEL_STEPS: Record<VolumeUnit, number> = { litre: 1, usGallon: 0.5 };
const SCALE_STEPS = [0.5, 1, 2, 5, 10, 20, 50, 100, 200];
const MAX_SCALE_MARK_COUNT = 6;
const LEVEL_UNITS = { litre: "litre", usGallon: "gallon" } as const;
const FLOW_UNITS = { litre: "litrePerHour", usGallon: "usGallonPerHour" } as const;

export interface FuelFormValues {
  levels: string[];
  burn: string;
  reserve: string;
  /** A tank id, `ALL_TANKS`, or empty until the pilot has chosen. */
  feed: string;
  /** Minutes, or `REMINDER_OFF`. */
  reminder: string;
}

/** Returns round values from 0 to `capacity`, with their positions on the slider from 0 to 1. */
function listScaleMarks(capacity: number) {
  const step = SCALE_STEPS.find((value) => capacity / value < MAX_SCALE_MARK_COUNT) ?? capacity;
  return Array.from({ length: Math.floor(capacity / step) + 1 }, (_, index) => ({
    label: String(index * step),
    fraction: (index * step) / capacity,
  }));
}

/** Returns the input of one tank, and the texts that its keys and slider produce. */
function createLevelControl(tank: SizedTank, index: number, unit: VolumeUnit) {
  const field: NumberField = {
    ...TEXT.getLevelText(tank.name),
    path: `levels.${index}`,
    inputKind: "decimal",
    schema: z.number().nonnegative().max(tank.capacity),
    unit: LEVEL_UNITS[unit],
  };
  const fullText = formatFieldValue(tank.capacity, unit);
  const capacity = Number(fullText);
  const step = LEVEL_STEPS[unit];
  const formatLevel = (level: number) => formatDecimalInput(clampToRange(level, 0, capacity));

  function readLevel(text: string): number | null {
    const result = parseDecimalInput(text);
    return "value" in result ? result.value : null;
  }

  return {
    tank,
    field,
    fullText,
    parseLevel: (text: string) => parseNumberField(text, field, [tank.capacity]),
    /** Returns 0 to 1, or null if `text` is not a number. */
    getFraction(text: string) {
      const level = readLevel(text);
      return level === null ? null : clampToRange(level / capacity, 0, 1);
    },
    /** Returns the next multiple of the step in `direction`. Text that is not a number counts as 0. */
    getSteppedText(text: string, direction: -1 | 1) {
      const stepCount = (readLevel(text) ?? 0) / step;
      const roundBack = direction === 1 ? Math.floor : Math.ceil;
      return formatLevel((roundBack(stepCount) + direction) * step);
    },
    getSliderText: (fraction: number) =>
      fraction >= 1 ? fullText : formatLevel(roundToStep(fraction * capacity, step)),
    scaleMarks: listScaleMarks(capacity),
  };
}

export type LevelControl = ReturnType<typeof createLevelControl>;

function formatInitialLevel(
  { tank, fullText }: LevelControl,
  estimate: FuelEstimate | null,
  unit: VolumeUnit
): string {
  const levelL = estimate?.tanks.find(({ id }) => id === tank.id)?.levelL;
  if (estimate === null || levelL === undefined) {
    return "";
  }
  if (estimate.excessL > 0 && !isTankFeeding(estimate, tank.id)) {
    return "";
  }
  return levelL >= tank.capacity
    ? fullText
    : formatDecimalInput(roundDown(convertToDisplayUnit(levelL, unit), 1));
}

function getInitialFeed(tanks: readonly SizedTank[], estimate: FuelEstimate | null): string {
  if (tanks.length === 1) {
    return ALL_TANKS;
  }
  const isFeedKnown = estimate?.excessL === 0 && estimate.unconfirmedReason !== "tanksChanged";
  return isFeedKnown ? (estimate.feedingTankId ?? ALL_TANKS) : "";
}

/** Returns the fields, initial values and schema of the sheet. `estimate` is as it was on opening. */
export function createFuelForm(
  tanks: readonly SizedTank[],
  estimate: FuelEstimate | null,
  unit: VolumeUnit
) {
  const levelControls = tanks.map((tank, index) => createLevelControl(tank, index, unit));
  const burnField: NumberField = {
    ...TEXT.burn,
    path: "burn",
    inputKind: "decimal",
    schema: fuelPlanSchema.shape.burnLph,
    unit: FLOW_UNITS[unit],
  };
  const reserveField: NumberField = {
    ...TEXT.reserve,
    path: "reserve",
    inputKind: "integer",
    schema: fuelPlanSchema.shape.reserveMin,
    unit: "minute",
  };
  const defaultValues: FuelFormValues = {
    levels: levelControls.map((control) => formatInitialLevel(control, estimate, unit)),
    burn: formatFieldValue(estimate?.burnLph, burnField.unit),
    reserve: String(estimate?.reserveMin ?? DEFAULT_RESERVE_MIN),
    feed: getInitialFeed(tanks, estimate),
    reminder: String(estimate?.reminderMin ?? REMINDER_OFF),
  };

  const parseBurn = (text: string) => parseNumberField(text, burnField, [estimate?.burnLph]);
  const parseReserve = (text: string) => parseNumberField(text, reserveField, []);

  function validateValues(values: FuelFormValues, context: z.RefinementCtx) {
    const { levels, burn, reserve, feed, reminder } = values;
    if (feed === "") {
      context.addIssue({ code: "custom", path: ["feed"], message: TEXT.feed.required });
    }
    return {
      tanks: levelControls.map(({ tank, field, parseLevel }, index) => {
        const text = levels[index] ?? "";
        const levelL = unwrapFieldResult(parseLevel(text), field, context);
        return { ...tank, levelL: text === defaultValues.levels[index] ? null : levelL };
      }),
      feedingTankId: feed === ALL_TANKS ? null : feed,
      burnLph: unwrapFieldResult(parseBurn(burn), burnField, context),
      reserveMin: unwrapFieldResult(parseReserve(reserve), reserveField, context),
      reminderMin: reminder === REMINDER_OFF ? null : Number(reminder),
    };
  }

  /**
   * Returns the totals derived from the values. A total that depends on an invalid field is
   * missing.
   */
  function previewValues({ levels, burn, reserve }: FuelFormValues) {
    const totalL = calculateTotalFuelL(
      levelControls.map(({ parseLevel }, index) => parseLevel(levels[index] ?? "").value ?? null)
    );
    const burnLph = parseBurn(burn).value ?? null;
    const reserveMin = parseReserve(reserve).value ?? null;
    const plan = burnLph === null || reserveMin === null ? null : { burnLph, reserveMin };
    return {
      totalText: totalL === null ? MISSING_VALUE : formatAvailableVolume(totalL, unit),
      reserveText: plan && formatReserveVolume(calculateReserveL(plan), unit),
      timeToReserveText:
        totalL === null || plan === null
          ? MISSING_VALUE
          : formatHoursAndMinutes(calculateTimeToReserveMin(totalL, plan)),
    };
  }

  return {
    levelControls,
    burnField,
    reserveField,
    defaultValues,
    schema: z.preprocess(validateValues, fuelEntrySchema),
    previewValues,
  };
}
