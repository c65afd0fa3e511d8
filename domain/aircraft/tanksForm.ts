import { z } from "zod";
import { formatFieldValue } from "@/domain/aircraft/fieldUnits";
import {
  type FormField,
  type NumberField,
  parseNumberField,
  parseTextField,
  unwrapFieldResult,
} from "@/domain/aircraft/formFields";
import { fuelTankSchema } from "@/domain/aircraft/schemas";
import { MAX_TANK_COUNT, MIN_TANK_COUNT } from "@/domain/aircraft/sizeLimits";
import { TANKS_FORM_TEXT } from "@/i18n/formText";
import type { FuelTank } from "@/types/aircraft";
import type { VolumeUnit } from "@/types/settings";

interface TankRowValues {
  /** Null for a tank that is not stored yet. `useFieldArray` reserves the key `id`. */
  tankId: string | null;
  name: string;
  capacity: string;
}

interface TanksFormValues {
  tanks: TankRowValues[];
}

export interface TankSummary {
  /** One-based sensor channel. */
  channel: number;
  name: string;
  /** Null for a blank or invalid capacity. */
  capacityL: number | null;
}

export const BLANK_TANK_ROW: TankRowValues = { tankId: null, name: "", capacity: "" };

const { shape } = fuelTankSchema;
const tankInputsSchema = z
  .array(z.object({ id: shape.id.nullable(), name: shape.name, capacity: shape.capacity }))
  .min(MIN_TANK_COUNT)
  .max(MAX_TANK_COUNT);

/** Returns the fields, initial values and schema of the editor. Without tanks it has one blank row. */
export function createTanksForm(storedTanks: readonly FuelTank[], unit: VolumeUnit) {
  function getStoredCapacity(tankId: string | null) {
    return storedTanks.find(({ id }) => id === tankId)?.capacity;
  }

  function getRowFields(
    { tankId }: TankRowValues,
    index: number
  ): [name: FormField<string>, capacity: NumberField] {
    const channel = index + 1;
    return [
      {
        ...TANKS_FORM_TEXT.getNameText(channel),
        path: `tanks.${index}.name`,
        inputKind: "words",
        schema: shape.name,
      },
      {
        ...TANKS_FORM_TEXT.getCapacityText(channel),
        path: `tanks.${index}.capacity`,
        inputKind: "decimal",
        schema: shape.capacity,
        unit,
        storedText: formatFieldValue(getStoredCapacity(tankId), unit),
      },
    ];
  }

  function parseCapacity(row: TankRowValues, index: number) {
    const [, capacityField] = getRowFields(row, index);
    return parseNumberField(row.capacity, capacityField, [getStoredCapacity(row.tankId)]);
  }

  function validateRows({ tanks }: TanksFormValues, context: z.RefinementCtx) {
    return tanks.map((row, index) => {
      const [nameField, capacityField] = getRowFields(row, index);
      return {
        id: row.tankId,
        name: unwrapFieldResult(parseTextField(row.name, nameField), nameField, context),
        capacity: unwrapFieldResult(parseCapacity(row, index), capacityField, context),
      };
    });
  }

  function summarizeTanks({ tanks }: TanksFormValues): TankSummary[] {
    return tanks.map((row, index) => ({
      channel: index + 1,
      name: row.name.trim(),
      capacityL: parseCapacity(row, index).value ?? null,
    }));
  }

  const storedRows = storedTanks.map(({ id, name, capacity }) => ({
    tankId: id,
    name,
    capacity: formatFieldValue(capacity, unit),
  }));
  const defaultValues: TanksFormValues = {
    tanks: storedRows.length > 0 ? storedRows : [BLANK_TANK_ROW],
  };

  return {
    getRowFields,
    defaultValues,
    schema: z.preprocess(validateRows, tankInputsSchema),
    summarizeTanks,
  };
}
