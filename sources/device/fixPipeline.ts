import { MIN_NAVIGATION_SPEED_MPS } from "@/domain/attitude/sampleValidation";
import { exceedsGpsErrorLimit, MOTION_TIMEOUT_MS } from "@/domain/flight/dataQuality";
import { MAX_TAXI_SPEED_MPS } from "@/domain/sensors/altitudeFix";
import { createAltitudeValidator } from "@/domain/sensors/altitudeValidation";
import { createFixTimeline } from "@/domain/sensors/fixTimeline";
import { calculateMagneticVariationDeg } from "@/domain/sensors/magneticVariation";
import { calculateSeaLevelAltitudeM } from "@/domain/sensors/seaLevelAltitude";
import { createTapeSmoother } from "@/domain/sensors/tapeSmoother";
import { type ArrivedFix, createFixGate } from "@/sources/device/fixGate";
import type { AttitudeEstimate, GpsMeasurement, VelocityEstimate } from "@/types/attitude";
import type { FixValues, GpsSampleValues, TapeValues } from "@/types/flight";
import type { LocationFix } from "@/types/sensors";
import type { Clock } from "@/types/services";
import { METRES_PER_FOOT, MPS_PER_FPM, MPS_PER_KNOT } from "@/utils/units";

/** The estimator's altitude may differ from the latest fix by noise, plus this much flight. */
const MAX_ALTITUDE_NOISE_FT = 40;
const MAX_FIX_AGE_S = 4;

const NO_ALTITUDE_VALUES = {
  altitudeFt: null,
  verticalSpeedFpm: null,
  isAltitudeRejected: false,
  altitudeJumpFt: 0,
};

const NO_FIX_VALUES: FixValues = {
  ...NO_ALTITUDE_VALUES,
  fixTimeMs: null,
  latitudeDeg: null,
  longitudeDeg: null,
  groundSpeedKt: null,
  trackDeg: null,
  gpsAccuracyM: null,
  verticalAccuracyM: null,
  magneticVariationDeg: 0,
};

interface FixPipeline {
  addFix: (fix: LocationFix) => void;
  addEstimate: (estimate: Pick<AttitudeEstimate, "velocity" | "isGpsRejected">) => void;
  /** Discards the latest fix, when location access is lost. */
  discardFix: () => void;
  getValues: () => GpsSampleValues;
}

/** Returns null when `fix` has no speed or no accuracy. */
export function createGpsMeasurement(fix: LocationFix): Omit<GpsMeasurement, "timeS"> | null {
  const { speedMps, trueTrackDeg, horizontalAccuracyM } = fix;
  return speedMps === null || horizontalAccuracyM === null
    ? null
    : { speedMps, trueTrackDeg, altitudeM: calculateSeaLevelAltitudeM(fix), horizontalAccuracyM };
}

/** Returns null while the estimator has not followed a jump of the fixes. */
function selectCurrentAltitudeFt(velocity: VelocityEstimate, fixAltitudeFt: number | null) {
  if (velocity.altitudeM === null || fixAltitudeFt === null) {
    return null;
  }
  const altitudeFt = velocity.altitudeM / METRES_PER_FOOT;
  const flownFt = (Math.abs(velocity.verticalSpeedMps) * MAX_FIX_AGE_S) / METRES_PER_FOOT;
  return Math.abs(altitudeFt - fixAltitudeFt) <= MAX_ALTITUDE_NOISE_FT + flownFt
    ? altitudeFt
    : null;
}

/** Only the altitude of the fixes confirms it, and on the ground that may have been converging. */
function isVerticalSpeedConfirmed({ altitudeM, speedMps }: VelocityEstimate): boolean {
  return altitudeM !== null && speedMps > MAX_TAXI_SPEED_MPS;
}

function convertVelocity(
  velocity: VelocityEstimate | null,
  fixAltitudeFt: number | null
): TapeValues {
  return {
    groundSpeedKt: velocity && velocity.speedMps / MPS_PER_KNOT,
    trackDeg:
      velocity && velocity.speedMps >= MIN_NAVIGATION_SPEED_MPS ? velocity.trueTrackDeg : null,
    altitudeFt: velocity && selectCurrentAltitudeFt(velocity, fixAltitudeFt),
  };
}

/** Checks each fix against the estimator, and converts both to the units of the display. */
export function createFixPipeline(clock: Clock): FixPipeline {
  const gate = createFixGate();
  const getMeasurementTimeS = createFixTimeline();
  const assessAltitude = createAltitudeValidator();
  const smoothTapes = createTapeSmoother();
  let smoothedValues = convertVelocity(null, null);
  let fixValues = NO_FIX_VALUES;
  let velocity: VelocityEstimate | null = null;
  let estimateTimeMs = Number.NEGATIVE_INFINITY;

  function isEstimatorRunning(): boolean {
    return clock.getMonotonicMs() - estimateTimeMs < MOTION_TIMEOUT_MS;
  }

  function getVelocity(): VelocityEstimate | null {
    return isEstimatorRunning() ? velocity : null;
  }

  function deriveAltitudeValues({ fix, arrivalMs }: ArrivedFix) {
    const altitudeM = calculateSeaLevelAltitudeM(fix);
    if (altitudeM === null) {
      return NO_ALTITUDE_VALUES;
    }
    const errorM = Math.max(fix.horizontalAccuracyM ?? 0, fix.verticalAccuracyM ?? 0);
    const assessment = assessAltitude({
      timeS: getMeasurementTimeS(fix.epochMs, arrivalMs),
      altitudeM,
      speedMps: fix.speedMps ?? 0,
      isAccurate: !exceedsGpsErrorLimit(errorM),
      inertialRateMps: getVelocity()?.verticalSpeedMps ?? null,
    });
    return { altitudeFt: altitudeM / METRES_PER_FOOT, ...assessment };
  }

  function applyFix(arrivedFix: ArrivedFix | null) {
    if (arrivedFix === null) {
      return;
    }
    const { fix } = arrivedFix;
    fixValues = {
      ...deriveAltitudeValues(arrivedFix),
      fixTimeMs: clock.getMonotonicMs(),
      latitudeDeg: fix.latitudeDeg,
      longitudeDeg: fix.longitudeDeg,
      groundSpeedKt: fix.speedMps === null ? null : fix.speedMps / MPS_PER_KNOT,
      trackDeg: fix.trueTrackDeg,
      gpsAccuracyM: fix.horizontalAccuracyM,
      verticalAccuracyM: fix.verticalAccuracyM,
      // The device's date, because that of a receiver can be 20 years wrong after a week rollover.
      magneticVariationDeg: calculateMagneticVariationDeg(fix, clock.getEpochMs()),
    };
  }

  return {
    addFix(fix) {
      applyFix(gate.addFix({ fix, arrivalMs: clock.getMonotonicMs() }, isEstimatorRunning()));
    },

    addEstimate(estimate) {
      const nowMs = clock.getMonotonicMs();
      const stepS = (nowMs - estimateTimeMs) / 1000;
      ({ velocity } = estimate);
      estimateTimeMs = nowMs;
      applyFix(gate.addEstimate(estimate.isGpsRejected, nowMs));
      smoothedValues = smoothTapes(convertVelocity(velocity, fixValues.altitudeFt), stepS);
    },

    discardFix() {
      fixValues = NO_FIX_VALUES;
    },

    getValues() {
      const currentVelocity = getVelocity();
      const confirmedVelocity =
        currentVelocity && isVerticalSpeedConfirmed(currentVelocity) ? currentVelocity : null;
      return {
        ...fixValues,
        isGpsRejected: gate.isRejecting(),
        flightPathDeg: confirmedVelocity?.flightPathDeg ?? null,
        currentValues: currentVelocity && {
          ...smoothedValues,
          verticalSpeedFpm: confirmedVelocity && confirmedVelocity.verticalSpeedMps / MPS_PER_FPM,
        },
      };
    },
  };
}
