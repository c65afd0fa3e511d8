import { vec3 } from "gl-matrix";
import { TYPICAL_GPS_LATENCY_S } from "@/domain/attitude/alignment";
import type { ImuInterval } from "@/domain/attitude/propagation";
import { calculateAngleAboutZ, ZERO_VECTOR } from "@/domain/attitude/vectorMath";
import { calculateLowPassWeight } from "@/domain/sensors/lowPassFilter";
import type { Vector3 } from "@/types/attitude";

/** The share of the predicted turn that a lagging track lacks. Above 1 allows for noise. */
const MIN_LAG_FRACTION = 0.2;
const MAX_LAG_FRACTION = 1.3;
/**
 * A false bank turns the predicted track, but not the heading. In a real turn into a 40 kt
 * wind, the heading turns at least this share of the track's angle.
 */
const MIN_HEADING_FRACTION = 0.4;
/** A lag lies across the track. The error of the speed is at most this share of the residual. */
const MAX_SPEED_ERROR_FRACTION = 0.6;

/** Both velocities are horizontal, in earth axes, at the time when the fix was measured. */
export interface TrackLagMonitor {
  addInterval: (interval: ImuInterval) => void;
  /** Declares the velocity of a fix that the filter has accepted. */
  setReference: (gpsVelocityMps: Vector3) => void;
  isTrackLagging: (gpsVelocityMps: Vector3, predictedVelocityMps: Vector3) => boolean;
}

/**
 * Recognizes a receiver whose track stalls in a turn: the track lies between the last accepted one
 * and the prediction, the speed is correct, and the gyro confirms the turn.
 */
export function createTrackLagMonitor(): TrackLagMonitor {
  let referenceVelocityMps = ZERO_VECTOR;
  /** Low-pass filtered, which delays it as much as a fix. */
  let turnRateRadPerS = 0;
  let headingChangeRad = 0;

  return {
    addInterval({ meanRateRadPerS, durationS }) {
      const weight = calculateLowPassWeight(durationS, TYPICAL_GPS_LATENCY_S);
      turnRateRadPerS += weight * (meanRateRadPerS[2] - turnRateRadPerS);
      headingChangeRad += turnRateRadPerS * durationS;
    },
    setReference(gpsVelocityMps) {
      referenceVelocityMps = gpsVelocityMps;
      headingChangeRad = 0;
    },
    isTrackLagging(gpsVelocityMps, predictedVelocityMps) {
      const predictedTurnRad = calculateAngleAboutZ(referenceVelocityMps, predictedVelocityMps);
      const lagFraction =
        calculateAngleAboutZ(gpsVelocityMps, predictedVelocityMps) / predictedTurnRad;
      const speedErrorMps = Math.abs(
        vec3.length(gpsVelocityMps) - vec3.length(predictedVelocityMps)
      );
      return (
        lagFraction >= MIN_LAG_FRACTION &&
        lagFraction <= MAX_LAG_FRACTION &&
        headingChangeRad / predictedTurnRad >= MIN_HEADING_FRACTION &&
        speedErrorMps <=
          MAX_SPEED_ERROR_FRACTION * vec3.distance(gpsVelocityMps, predictedVelocityMps)
      );
    },
  };
}
