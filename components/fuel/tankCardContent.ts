import { formatTankAccessibilityValue } from "@/components/fuel/fuelAccessibility";
import type { ColorName } from "@/constants/palettes";
import { formatAvailableVolume } from "@/domain/fuel/fuelReadouts";
import type { FuelSummary, TankSummary } from "@/domain/fuel/fuelSummary";
import { FUEL_TEXT } from "@/i18n/fuelText";
import type { FuelTank } from "@/types/aircraft";
import type { VolumeUnit } from "@/types/settings";
import { MISSING_VALUE } from "@/utils/format";

const TEXT = FUEL_TEXT.tank;

interface TankStatus {
  title: string;
  detail: string | null;
  color: ColorName;
  hasMarker: boolean;
}

/** The content of a tank's card, in either of its layouts. */
export interface TankCardContent {
  id: string;
  name: string;
  levelText: string;
  unitSymbol: string;
  percent: number | null;
  capacityText: string;
  capacityLabel: string;
  isEstimated: boolean;
  isLow: boolean;
  /** True if the feeding tank is low or due for a switch, and this tank is not low. */
  isSwitchAdvised: boolean;
  accessibilityValue: string;
  colors: Record<"border" | "topFill" | "name" | "value" | "level", ColorName>;
  /** Null for a tank that can be switched to. */
  status: TankStatus | null;
}

const NEUTRAL_COLORS: TankCardContent["colors"] = {
  border: "outline",
  topFill: "panelTop",
  name: "primaryText",
  value: "primaryText",
  level: "estimateHatch",
};
const FEEDING_COLORS: TankCardContent["colors"] = {
  ...NEUTRAL_COLORS,
  border: "accent",
  topFill: "accentPanel",
  name: "accent",
  level: "accent",
};
const STALE_COLORS: TankCardContent["colors"] = {
  ...NEUTRAL_COLORS,
  name: "staleText",
  value: "staleText",
  level: "staleText",
};

function getColors({ unconfirmedReason, alerts }: FuelSummary, { isFeeding, isLow }: TankSummary) {
  if (unconfirmedReason !== null) {
    return STALE_COLORS;
  }
  const colors = { ...(isFeeding ? FEEDING_COLORS : NEUTRAL_COLORS) };
  if (isLow) {
    colors.value = "warningText";
    colors.level = "warningBand";
  }
  if (isFeeding && (alerts.isFeedLow || alerts.isSwitchDue)) {
    colors.border = alerts.isFeedLow ? "warningBand" : "cautionBand";
    colors.topFill = "panelTop";
    colors.name = "primaryText";
  }
  return colors;
}

function getFeedingDetail(summary: FuelSummary): string | null {
  const { isBurning, timeToSwitchMin, feedingTankName, tanks } = summary;
  if (!isBurning) {
    return summary.isAwaitingFix ? TEXT.awaitingFix : TEXT.notBurning;
  }
  if (timeToSwitchMin !== null) {
    return TEXT.formatSwitchIn(timeToSwitchMin);
  }
  return feedingTankName === null && tanks.length > 1 ? TEXT.withOthers : null;
}

function getFeedingStatus(summary: FuelSummary): TankStatus {
  const { isFeedUnknown, unconfirmedReason, alerts } = summary;
  const color = alerts.isFeedLow ? "warningText" : "accent";
  if (isFeedUnknown) {
    const emptyColor = unconfirmedReason === null ? color : "staleText";
    return { title: TEXT.empty, detail: TEXT.askFeed, color: emptyColor, hasMarker: false };
  }
  if (unconfirmedReason !== null) {
    return { title: TEXT.feeding, detail: null, color: "staleText", hasMarker: true };
  }
  if (alerts.isSwitchDue) {
    const dueColor = alerts.isFeedLow ? color : "cautionText";
    return { title: TEXT.switchDue, detail: TEXT.stillFeeding, color: dueColor, hasMarker: false };
  }
  return { title: TEXT.feeding, detail: getFeedingDetail(summary), color, hasMarker: true };
}

export function describeEstimatedTank(summary: FuelSummary, tank: TankSummary): TankCardContent {
  const unitSymbol = FUEL_TEXT.volumeSymbols[summary.unit];
  return {
    ...tank,
    unitSymbol,
    capacityLabel: TEXT.formatCapacity(`${tank.capacityText} ${unitSymbol}`),
    isEstimated: true,
    isSwitchAdvised: (summary.alerts.isSwitchDue || summary.alerts.isFeedLow) && !tank.isLow,
    accessibilityValue: formatTankAccessibilityValue(summary, tank),
    colors: getColors(summary, tank),
    status: tank.isFeeding ? getFeedingStatus(summary) : null,
  };
}

export function describeUnsetTank(
  { id, name, capacity }: FuelTank,
  unit: VolumeUnit,
  isEstimateUnread: boolean
): TankCardContent {
  const unitSymbol = FUEL_TEXT.volumeSymbols[unit];
  const capacityText = capacity === null ? MISSING_VALUE : formatAvailableVolume(capacity, unit);
  const levelStatus = isEstimateUnread ? TEXT.unknown : TEXT.notSet;
  const title = capacity === null ? TEXT.withoutCapacity : levelStatus;
  return {
    id,
    name,
    levelText: MISSING_VALUE,
    unitSymbol,
    percent: null,
    capacityText,
    capacityLabel: capacity === null ? "" : TEXT.formatCapacity(`${capacityText} ${unitSymbol}`),
    isEstimated: false,
    isLow: false,
    isSwitchAdvised: false,
    accessibilityValue: title,
    colors: { ...NEUTRAL_COLORS, value: "staleText" },
    status: {
      title,
      detail: null,
      color: capacity === null ? "cautionText" : "staleText",
      hasMarker: false,
    },
  };
}
