import { createAltitudeConvergenceMonitor } from "@/domain/sensors/altitudeConvergenceMonitor";
import type { AltitudeChange, AltitudeFix } from "@/domain/sensors/altitudeFix";
import { createAltitudeJumpMonitor } from "@/domain/sensors/altitudeJumpMonitor";
import { createFrozenAltitudeMonitor } from "@/domain/sensors/frozenAltitudeMonitor";
import { createVerticalSpeedFilter } from "@/domain/sensors/verticalSpeed";
import { METRES_PER_FOOT, MPS_PER_FPM } from "@/utils/units";

/** After a longer gap, the vertical speed before it does not predict the next altitude. */
const MAX_FIX_INTERVAL_S = 3.25;
/** A jump expires after this time, because the pilot has since corrected to the new altitude. */
const JUMP_MEMORY_S = 300;

export interface AltitudeAssessment {
  /** The altitude is frozen or converging, or the fixes since its last jump span less than 2 s. */
  isAltitudeRejected: boolean;
  verticalSpeedFpm: number | null;
  /** The sum of the recent jumps, which the aircraft did not fly. */
  altitudeJumpFt: number;
}

/** Returns a function that checks the altitude of each fix and derives the vertical speed. */
export function createAltitudeValidator(): (fix: AltitudeFix) => AltitudeAssessment {
  const measureJump = createAltitudeJumpMonitor();
  const detectFreeze = createFrozenAltitudeMonitor();
  const detectConvergence = createAltitudeConvergenceMonitor();
  let verticalSpeedFilter = createVerticalSpeedFilter();
  let previousFix: AltitudeFix | null = null;
  let previousRateMps: number | null = null;
  let isFrozen = false;
  let isSettling = false;
  let jumps: { timeS: number; sizeM: number }[] = [];

  function describeChange(fix: AltitudeFix, earlierFix: AltitudeFix): AltitudeChange {
    return {
      intervalS: fix.timeS - earlierFix.timeS,
      changeM: fix.altitudeM - earlierFix.altitudeM,
      speedMps: fix.speedMps,
      // A fix arrives late, so the value at the arrival of the earlier fix lies within the interval.
      inertialRateMps: earlierFix.inertialRateMps,
      previousRateMps,
    };
  }

  /** Returns true when the fix at `timeS` does not continue the altitudes before it. */
  function detectDiscontinuity(change: AltitudeChange, timeS: number): boolean {
    const wasFrozen = isFrozen;
    isFrozen = detectFreeze(change);
    const jumpM = change.intervalS > MAX_FIX_INTERVAL_S ? null : measureJump(change);
    const isOrWasFrozen = isFrozen || wasFrozen;
    // The change at the end of a freeze is one that the aircraft did fly.
    if (jumpM !== null && !isOrWasFrozen) {
      jumps.push({ timeS, sizeM: jumpM });
    }
    return jumpM !== null || isOrWasFrozen;
  }

  return (fix) => {
    const { timeS, isAccurate } = fix;
    const change = previousFix && describeChange(fix, previousFix);
    previousFix = fix;
    if (change && detectDiscontinuity(change, timeS)) {
      verticalSpeedFilter = createVerticalSpeedFilter();
      isSettling = true;
    }

    const altitudeFt = fix.altitudeM / METRES_PER_FOOT;
    const verticalSpeedFpm = verticalSpeedFilter.addAltitude({ timeS, altitudeFt, isAccurate });
    const rateMps = verticalSpeedFpm === null ? null : verticalSpeedFpm * MPS_PER_FPM;
    if (rateMps !== null) {
      isSettling = false;
      // A repeated altitude may be frozen, and would pull the rate towards 0.
      previousRateMps = change?.changeM === 0 ? (previousRateMps ?? rateMps) : rateMps;
    }
    const isConverging = change !== null && detectConvergence(change, rateMps);

    jumps = jumps.filter((jump) => timeS - jump.timeS < JUMP_MEMORY_S);
    const isAltitudeRejected = isSettling || isConverging;
    return {
      isAltitudeRejected,
      verticalSpeedFpm: isAltitudeRejected ? null : verticalSpeedFpm,
      altitudeJumpFt: jumps.reduce((sumM, { sizeM }) => sumM + sizeM, 0) / METRES_PER_FOOT,
    };
  };
}
