import { createContext, use, useId, useRef } from "react";
import {
  isSwipe,
  isUnintendedRepeat,
  REPEAT_TAP_WINDOW_MS,
  type Tap,
} from "@/domain/input/tapRules";
import type { Point } from "@/types/geometry";

interface TapHistory {
  getRecentTap: () => Tap | null;
  recordTap: (tap: Tap) => void;
}

/** Holds the last accepted tap for `REPEAT_TAP_WINDOW_MS`. */
export function createTapHistory(): TapHistory {
  let recentTap: Tap | null = null;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function scheduleExpiry() {
    timeoutId = setTimeout(() => {
      recentTap = null;
    }, REPEAT_TAP_WINDOW_MS);
  }

  return {
    getRecentTap: () => recentTap,
    recordTap(tap) {
      recentTap = tap;
      clearTimeout(timeoutId);
      // The window starts after the tap's render, which delays queued touches by its own duration.
      timeoutId = setTimeout(scheduleExpiry, 0);
    },
  };
}

export const TapHistoryContext = createContext(createTapHistory());

interface TapGuardOptions {
  /** Describes what a tap does now. A new value makes the control a different target. */
  actionKey: string;
  /** Controls with one `groupId` count as one target, so that adjacent keys accept fast typing. */
  groupId?: string;
  /** Pass false for a control whose second tap would undo its first. */
  isRepeatable?: boolean;
}

/**
 * Rejects a swipe, and a second tap on a control that the first one rendered at the same position.
 */
export function useTapGuard({ actionKey, groupId, isRepeatable = true }: TapGuardOptions) {
  const history = use(TapHistoryContext);
  const instanceId = useId();
  const touchRef = useRef<{ startPoint: Point; isAccepted: boolean } | null>(null);
  const targetId = groupId ?? `${instanceId}:${actionKey}`;

  function isIntended(point: Point): boolean {
    const recentTap = history.getRecentTap();
    return recentTap === null || !isUnintendedRepeat({ targetId, point }, recentTap);
  }

  return {
    /** Call at touch down. Returns whether the touch is intended, which suffices for a drag. */
    beginTouch(point: Point): boolean {
      touchRef.current = { startPoint: point, isAccepted: isIntended(point) };
      return touchRef.current.isAccepted;
    },
    /** Call at release. Returns whether the control should act. */
    endTouch(point: Point): boolean {
      const touch = touchRef.current ?? { startPoint: point, isAccepted: isIntended(point) };
      touchRef.current = null;
      const isTap = touch.isAccepted && !isSwipe(touch.startPoint, point);
      if (isTap) {
        history.recordTap({ targetId: isRepeatable ? targetId : null, point });
      }
      return isTap;
    },
  };
}
