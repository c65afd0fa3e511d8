import { isAttitudeUsable } from "@/domain/flight/dataQuality";
import type { FlightReadings } from "@/domain/flight/flightReadings";
import type { GuidanceReadings } from "@/domain/guidance/guidanceReadings";
import type { AltitudeBugState } from "@/types/currentFlight";

const UNUSUAL_BANK_DEG = 65;
const UNUSUAL_NOSE_UP_DEG = 30;
const UNUSUAL_NOSE_DOWN_DEG = -20;
/** Prevents flicker while the attitude stays near a limit. */
const RECOVERY_HYSTERESIS_DEG = 5;

/**
 * The values that the flight display draws from one sample. It is flat because it is copied to the
 * UI thread.
 */
export interface FlightFrame extends FlightReadings, GuidanceReadings {
  altitudeBugState: AltitudeBugState;
  /** True while the display shows only what a recovery needs. */
  isUnusualAttitude: boolean;
}

export function detectUnusualAttitude(
  { attitudeStatus, pitchDeg, rollDeg }: FlightReadings,
  wasUnusual: boolean
): boolean {
  const marginDeg = wasUnusual ? RECOVERY_HYSTERESIS_DEG : 0;
  return (
    isAttitudeUsable(attitudeStatus) &&
    (Math.abs(rollDeg) > UNUSUAL_BANK_DEG - marginDeg ||
      pitchDeg > UNUSUAL_NOSE_UP_DEG - marginDeg ||
      pitchDeg < UNUSUAL_NOSE_DOWN_DEG + marginDeg)
  );
}
