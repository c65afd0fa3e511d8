import { GPS_TIMEOUT_S } from "@/domain/attitude/sampleValidation";
import { MAX_TAXI_SPEED_MPS } from "@/domain/mount/mountObservation";
import type { AircraftMovement } from "@/types/sensors";

/** Longer than a spin or a tailslide, in which an aircraft is inverted at a low groundspeed. */
const FAST_HOLD_MS = 30_000;

/** Each `nowMs` is a `Clock.getMonotonicMs` value. */
interface GroundSpeedTracker {
  addSpeed: (speedMps: number, nowMs: number) => void;
  getLastSpeedMps: () => number | null;
  /** Returns null once the latest fix has timed out. */
  getCurrentSpeedMps: (nowMs: number) => number | null;
  /** Without fixes a fast aircraft stays fast, and a slow one becomes unknown: it may have left. */
  getMovement: (nowMs: number) => AircraftMovement;
}

export function createGroundSpeedTracker(): GroundSpeedTracker {
  let lastSpeedMps: number | null = null;
  let lastFixMs = Number.NEGATIVE_INFINITY;
  let fastUntilMs = Number.NEGATIVE_INFINITY;

  function getCurrentSpeedMps(nowMs: number): number | null {
    return nowMs - lastFixMs < 1000 * GPS_TIMEOUT_S ? lastSpeedMps : null;
  }

  return {
    addSpeed(speedMps, nowMs) {
      lastSpeedMps = speedMps;
      lastFixMs = nowMs;
      if (speedMps > MAX_TAXI_SPEED_MPS) {
        fastUntilMs = nowMs + FAST_HOLD_MS;
      }
    },
    getLastSpeedMps: () => lastSpeedMps,
    getCurrentSpeedMps,
    getMovement(nowMs) {
      if (lastFixMs < fastUntilMs) {
        return "fast";
      }
      return getCurrentSpeedMps(nowMs) === null ? "unknown" : "slow";
    },
  };
}
