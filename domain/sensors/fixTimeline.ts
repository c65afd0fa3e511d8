/** The interval between two deliveries of a busy JavaScript thread can be short by this much. */
const MAX_DELIVERY_JITTER_MS = 1500;

/**
 * Returns a function that gives each fix a time of measurement in seconds, which always increases.
 * It advances with the receiver's timestamps, because deliveries jitter. Across a step in those
 * timestamps it advances with the monotonic time of arrival.
 */
export function createFixTimeline(): (epochMs: number, arrivalMs: number) => number {
  let previous: { epochMs: number; arrivalMs: number } | null = null;
  let timeMs = 0;

  return (epochMs, arrivalMs) => {
    if (previous !== null) {
      const measuredMs = epochMs - previous.epochMs;
      const deliveredMs = Math.max(arrivalMs - previous.arrivalMs, 1);
      const isContinuous = measuredMs > 0 && measuredMs <= deliveredMs + MAX_DELIVERY_JITTER_MS;
      timeMs += isContinuous ? measuredMs : deliveredMs;
    }
    previous = { epochMs, arrivalMs };
    return timeMs / 1000;
  };
}
