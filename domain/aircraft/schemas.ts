import { z } from "zod";
import {
  findOrderViolations,
  LIMIT_ORDER_RULES,
  SPEED_ORDER_RULES,
} from "@/domain/aircraft/orderRules";
import {
  MAX_AIRCRAFT_NAME_LENGTH,
  MAX_CHT_C,
  MAX_COOLANT_TEMPERATURE_C,
  MAX_CYLINDER_COUNT,
  MAX_EGT_C,
  MAX_OIL_PRESSURE_PSI,
  MAX_OIL_TEMPERATURE_C,
  MAX_REDLINE_RPM,
  MAX_REGISTRATION_LENGTH,
  MAX_SPEED_KT,
  MAX_TANK_CAPACITY_L,
  MAX_TANK_COUNT,
  MAX_TANK_NAME_LENGTH,
  MIN_CYLINDER_COUNT,
  MIN_OIL_TEMPERATURE_C,
  MIN_REDLINE_RPM,
} from "@/domain/aircraft/sizeLimits";
import type { AircraftProfile, EngineLimits, FuelTank } from "@/types/aircraft";

// The forms validate with the `shape` of these schemas, so storage loads whatever a form accepts.

const idSchema = z.string().min(1);
const speedSchema = z.number().positive().max(MAX_SPEED_KT);
const oilPressureSchema = z.number().nonnegative().max(MAX_OIL_PRESSURE_PSI);
const oilTemperatureSchema = z.number().positive().max(MAX_OIL_TEMPERATURE_C);

export const aircraftProfileSchema = z
  .object({
    id: idSchema,
    name: z.string().trim().min(1).max(MAX_AIRCRAFT_NAME_LENGTH),
    registration: z.string().trim().max(MAX_REGISTRATION_LENGTH).nullable(),
    cylinderCount: z.int().min(MIN_CYLINDER_COUNT).max(MAX_CYLINDER_COUNT),
    vs0: speedSchema,
    vs1: speedSchema,
    vfe: speedSchema,
    vno: speedSchema,
    vne: speedSchema,
    createdAt: z.iso.datetime(),
    updatedAt: z.iso.datetime(),
  })
  .refine(
    (profile) => findOrderViolations(profile, SPEED_ORDER_RULES).length === 0,
    "V-speeds must satisfy SPEED_ORDER_RULES"
  ) satisfies z.ZodType<AircraftProfile>;

export const engineLimitsSchema = z
  .object({
    profileId: idSchema,
    rpmRedline: z.number().min(MIN_REDLINE_RPM).max(MAX_REDLINE_RPM).int(),
    oilPressMin: oilPressureSchema,
    oilPressGreenLo: oilPressureSchema,
    oilPressGreenHi: oilPressureSchema,
    oilPressMax: oilPressureSchema,
    oilTempMin: z.number().min(MIN_OIL_TEMPERATURE_C).max(MAX_OIL_TEMPERATURE_C),
    oilTempGreenLo: oilTemperatureSchema,
    oilTempGreenHi: oilTemperatureSchema,
    oilTempMax: oilTemperatureSchema,
    coolantMax: z.number().positive().max(MAX_COOLANT_TEMPERATURE_C).nullable(),
    egtMax: z.number().positive().max(MAX_EGT_C).nullable(),
    chtMax: z.number().positive().max(MAX_CHT_C).nullable(),
  })
  .refine(
    (limits) => findOrderViolations(limits, LIMIT_ORDER_RULES).length === 0,
    "Engine limits must satisfy LIMIT_ORDER_RULES"
  ) satisfies z.ZodType<EngineLimits>;

export const fuelTankSchema = z.object({
  id: idSchema,
  profileId: idSchema,
  name: z.string().trim().min(1).max(MAX_TANK_NAME_LENGTH),
  capacity: z.number().positive().max(MAX_TANK_CAPACITY_L).nullable(),
  order: z.int().nonnegative().lt(MAX_TANK_COUNT),
}) satisfies z.ZodType<FuelTank>;

function hasUniqueValues(tanks: readonly FuelTank[], key: keyof FuelTank): boolean {
  return new Set(tanks.map((tank) => tank[key])).size === tanks.length;
}

/** An empty array is valid: it is the state of a profile whose tanks have not been entered. */
export const fuelTanksSchema = z
  .array(fuelTankSchema)
  .refine((tanks) => hasUniqueValues(tanks, "id"), "Each tank must have a unique id")
  .refine((tanks) => hasUniqueValues(tanks, "order"), "Each tank must have a unique order");
