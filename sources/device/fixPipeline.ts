import { exceedsGpsErrorLimit } from "@/domain/flight/dataQuality";
import { calculateMagneticVariationDeg } from "@/domain/sensors/magneticVariation";
import { calculateSeaLevelAltitudeM } from "@/domain/sensors/seaLevelAltitude";
import { createVerticalSpeedFilter } from "@/domain/sensors/verticalSpeed";
import type { GpsMeasurement } from "@/types/attitude";
import type { FlightSample } from "@/types/flight";
import type { LocationFix } from "@/types/sensors";
import { METRES_PER_FOOT, MPS_PER_KNOT } from "@/utils/units";

type FixValues = Pick<
  FlightSample,
  | "fixTimeMs"
  | "latitudeDeg"
  | "longitudeDeg"
  | "groundSpeedKt"
  | "trackDeg"
  | "altitudeFt"
  | "verticalSpeedFpm"
  | "gpsAccuracyM"
  | "verticalAccuracyM"
  | "magneticVariationDeg"
>;

export const NO_FIX_VALUES: FixValues = {
  fixTimeMs: null,
  latitudeDeg: null,
  longitudeDeg: null,
  groundSpeedKt: null,
  trackDeg: null,
  altitudeFt: null,
  verticalSpeedFpm: null,
  gpsAccuracyM: null,
  verticalAccuracyM: null,
  magneticVariationDeg: 0,
};

interface ProcessedFix {
  values: FixValues;
  /** For the attitude estimator; null when the fix has no speed or no accuracy. */
  measurement: Omit<GpsMeasurement, "timeS"> | null;
}

interface FixPipeline {
  /** `nowMs` is a `Clock.getMonotonicMs` value. */
  addFix: (fix: LocationFix, nowMs: number) => ProcessedFix;
}

export function createFixPipeline(): FixPipeline {
  const verticalSpeedFilter = createVerticalSpeedFilter();

  function updateVerticalSpeed(fix: LocationFix, altitudeFt: number): number | null {
    const errorM = Math.max(fix.horizontalAccuracyM ?? 0, fix.verticalAccuracyM ?? 0);
    // The time of measurement, because the time of delivery jitters with the JS thread's load.
    const timeS = fix.epochMs / 1000;
    return verticalSpeedFilter.addAltitude({
      timeS,
      altitudeFt,
      isAccurate: !exceedsGpsErrorLimit(errorM),
    });
  }

  return {
    addFix(fix, nowMs) {
      const { speedMps, trueTrackDeg, horizontalAccuracyM } = fix;
      const altitudeM = calculateSeaLevelAltitudeM(fix);
      const altitudeFt = altitudeM === null ? null : altitudeM / METRES_PER_FOOT;
      return {
        values: {
          fixTimeMs: nowMs,
          latitudeDeg: fix.latitudeDeg,
          longitudeDeg: fix.longitudeDeg,
          groundSpeedKt: speedMps === null ? null : speedMps / MPS_PER_KNOT,
          trackDeg: trueTrackDeg,
          altitudeFt,
          verticalSpeedFpm: altitudeFt === null ? null : updateVerticalSpeed(fix, altitudeFt),
          gpsAccuracyM: horizontalAccuracyM,
          verticalAccuracyM: fix.verticalAccuracyM,
          magneticVariationDeg: calculateMagneticVariationDeg(fix),
        },
        measurement:
          speedMps === null || horizontalAccuracyM === null
            ? null
            : { speedMps, trueTrackDeg, altitudeM, horizontalAccuracyM },
      };
    },
  };
}
