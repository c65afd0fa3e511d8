import { formatQuantity } from "@/domain/aircraft/fieldUnits";
import { calculateTotalFuelL } from "@/domain/engine/fuel";
import { type RecordProblem, SETTINGS_TEXT } from "@/i18n/settingsText";
import type { Aircraft, FuelTank } from "@/types/aircraft";
import type { VolumeUnit } from "@/types/settings";
import { NO_BREAK_SPACE } from "@/utils/format";

const TEXT = SETTINGS_TEXT.aircraft;

/** Returns litres, or null if `tanks` is empty or any `capacity` is null. */
function calculateTotalCapacity(tanks: readonly FuelTank[]): number | null {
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

/** Returns why the engine limits are missing, or null if they are not. */
export function getLimitsProblem({ limits, limitsError }: Aircraft): RecordProblem | null {
  return limitsError ?? (limits === null ? "absent" : null);
}

/** Returns why the tanks are missing or incomplete, or null if they are neither. */
export function getTanksProblem({ tanks, tanksError }: Aircraft): RecordProblem | null {
  if (tanks.length === 0) {
    return tanksError ?? "absent";
  }
  return calculateTotalCapacity(tanks) === null ? "incomplete" : null;
}

/** Returns one line for each problem of the limits and tanks, or null for a complete aircraft. */
export function getSetupHint(aircraft: Aircraft): string | null {
  const limitsProblem = getLimitsProblem(aircraft);
  const tanksProblem = getTanksProblem(aircraft);
  if (limitsProblem !== null && limitsProblem === tanksProblem) {
    return TEXT.formatProblem("both", limitsProblem);
  }
  const lines = [
    limitsProblem && TEXT.formatProblem("limits", limitsProblem),
    tanksProblem &&
      TEXT.formatProblem(tanksProblem === "incomplete" ? "capacity" : "tanks", tanksProblem),
  ].filter((line) => line !== null);
  return lines.length > 0 ? lines.join("\n") : null;
}
