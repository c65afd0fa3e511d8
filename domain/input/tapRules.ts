import type { Point } from "@/types/geometry";

/** An unintended second tap follows the first by up to 450 ms. */
export const REPEAT_TAP_WINDOW_MS = 500;
/** One in-flight touch target, in points. */
const REPEAT_TAP_RADIUS = 52;
/** Maximum touch displacement of a tap, in points. A larger displacement is a swipe. */
export const MAX_TAP_DISTANCE = 20;

export interface Tap {
  /** Identifies the control and what it would do. Null matches no later target. */
  targetId: string | null;
  /** In window coordinates. */
  point: Point;
}

function calculateDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** True if `tap` is near `recentTap` but on a different target. */
export function isUnintendedRepeat(tap: Tap, recentTap: Tap): boolean {
  return (
    tap.targetId !== recentTap.targetId &&
    calculateDistance(recentTap.point, tap.point) <= REPEAT_TAP_RADIUS
  );
}

export function isSwipe(startPoint: Point, endPoint: Point): boolean {
  return calculateDistance(startPoint, endPoint) > MAX_TAP_DISTANCE;
}
