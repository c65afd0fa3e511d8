import type { Clock } from "@/types/services";

export const systemClock: Clock = {
  getMonotonicMs: () => performance.now(),
  getEpochMs: () => Date.now(),
};
