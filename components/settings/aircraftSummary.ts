import { formatQuantity } from "@/domain/aircraft/fieldUnits";
import { calculateTotalFuelL } from "@/domain/engine/fuel";
import { SETTINGS_TEXT } from "@/i18n/settingsText";
import type { Aircraft, FuelTank } from "@/types/aircraft";
import type { VolumeUnit } from "@/types/settings";
import { NO_BREAK_SPACE } from "@/utils/format";

const TEXT = SETTINGS_TEXT.aircraft;

/** Returns litres, or null without tanks or with a blank capacity: a partial sum would mislead. */
export function calculateTotalCapacity(tanks: readonly FuelTank[]): number | null {
  return calculateTotalFuelL(tanks.map(({ capacity }) => capacity));
}

/** Returns text such as "N912KF · 4 cylinders · 80 L", which wraps only between its parts. */
export function formatAircraftSummary({ profile, tanks }: Aircraft, unit: VolumeUnit): string {
  const capacityL = calculateTotalCapacity(tanks);
  return [
    profile.registration ?? "",
    TEXT.formatCylinderCount(profile.cylinderCount),
    capacityL === null ? "" : formatQuantity(capacityL, unit),
  ]
    .filter((part) => part !== "")
    .map((part) => part.replaceAll(" ", NO_BREAK_SPACE))
    .join(`${NO_BREAK_SPACE}· `);
}

/** Returns what remains to be entered, or null for a complete aircraft. */
export function getSetupHint({ limits, tanks }: Aircraft): string | null {
  const hasCompleteTanks = calculateTotalCapacity(tanks) !== null;
  if (limits === null) {
    return hasCompleteTanks ? TEXT.limitsNotSet : TEXT.limitsAndTanksNotSet;
  }
  if (tanks.length === 0) {
    return TEXT.tanksNotSet;
  }
  return hasCompleteTanks ? null : TEXT.capacityNotSet;
}
