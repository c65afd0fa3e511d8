import { normalizeSignedAngle } from "@/utils/angles";

/** Longer than the lag of interpolated fixes, so that a tape decelerates and never reverses. */
const BLEND_DURATION_MS = 2000;

/** Moves one tape between the estimator's current value and the interpolated fixes without a step. */
export interface TapeBlend {
  /** `held` keeps the last estimate until a newer fix arrives, because the latest fix is older. */
  origin: "estimate" | "held" | "fixes";
  originSinceMs: number;
  /** The difference at the change of origin, which then fades. */
  initialOffset: number;
  /** A bearing can be outside 0 to 360. */
  value: number;
}

interface TapeInput {
  estimatedValue: number | null;
  interpolatedValue: number | null;
  isBearing: boolean;
  fixTimeMs: number;
  nowMs: number;
}

function selectOrigin(blend: TapeBlend | null, input: TapeInput): TapeBlend["origin"] {
  if (input.estimatedValue !== null) {
    return "estimate";
  }
  const isAwaitingFix = blend?.origin === "held" && input.fixTimeMs <= blend.originSinceMs;
  return blend?.origin === "estimate" || isAwaitingFix ? "held" : "fixes";
}

/** Returns null while the fixes lack the value. A null `blend` starts with no offset. */
export function updateTapeBlend(blend: TapeBlend | null, input: TapeInput): TapeBlend | null {
  const { estimatedValue, interpolatedValue, isBearing, nowMs } = input;
  if (interpolatedValue === null) {
    return null;
  }
  const origin = selectOrigin(blend, input);
  const target = estimatedValue ?? interpolatedValue;
  if (blend === null) {
    return { origin, originSinceMs: nowMs, initialOffset: 0, value: target };
  }
  if (origin !== blend.origin) {
    const offset = blend.value - target;
    const initialOffset = isBearing ? normalizeSignedAngle(offset) : offset;
    return { origin, originSinceMs: nowMs, initialOffset, value: blend.value };
  }
  if (origin === "held") {
    return blend;
  }
  const remainingFraction = Math.max(1 - (nowMs - blend.originSinceMs) / BLEND_DURATION_MS, 0);
  return { ...blend, value: target + blend.initialOffset * remainingFraction };
}
