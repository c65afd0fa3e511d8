import {
  createSimulatedDevice,
  FRAME_RATE_HZ,
  type SimulationOptions,
  type SimulationServices,
} from "@/dev/sensors/simulatedDevice";
import type { DeviceFlightSource } from "@/types/flight";
import type { Clock } from "@/types/services";
import type { Unsubscribe } from "@/types/subscription";

const FRAME_INTERVAL_MS = 1000 / FRAME_RATE_HZ;
/** A timer that is later than this pauses the flight instead of replaying every missed frame. */
const MAX_BACKLOG_MS = 2000;

function startFrameTimer(clock: Clock, emitFrame: () => void): Unsubscribe {
  let nextFrameMs = clock.getMonotonicMs() + FRAME_INTERVAL_MS;
  const timer = setInterval(() => {
    const nowMs = clock.getMonotonicMs();
    nextFrameMs = Math.max(nextFrameMs, nowMs - MAX_BACKLOG_MS);
    while (nextFrameMs <= nowMs) {
      emitFrame();
      nextFrameMs += FRAME_INTERVAL_MS;
    }
  }, FRAME_INTERVAL_MS);
  return () => clearInterval(timer);
}

interface SimulatedSourceOptions extends SimulationOptions {
  /** The flight time at which each subscription starts. By default it resumes where it stopped. */
  getStartTimeS?: () => number;
}

/** The flight source of a simulated device that flies in real time for its one subscriber. */
export function createSimulatedFlightSource(
  services: SimulationServices,
  { getStartTimeS = () => 0, ...options }: SimulatedSourceOptions = {}
): DeviceFlightSource {
  const { flightSource, emitFrame, skipToTime } = createSimulatedDevice(services, options);
  return {
    ...flightSource,
    subscribe(listener) {
      skipToTime(getStartTimeS());
      const unsubscribe = flightSource.subscribe(listener);
      const stopFrameTimer = startFrameTimer(services.clock, emitFrame);
      return () => {
        stopFrameTimer();
        unsubscribe();
      };
    },
  };
}
