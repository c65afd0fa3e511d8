import { createManualLifecycle } from "@/dev/manualLifecycle";
import { createSimulatedDevice, FRAME_RATE_HZ } from "@/dev/sensors/simulatedDevice";
import type { FlightSample, LocationAccess } from "@/types/flight";
import { systemClock } from "@/utils/systemClock";

/** Advances jest's fake timers and the flight of `device` together. */
export function advanceSimulation(device, durationS) {
  for (let frameIndex = 0; frameIndex < durationS * FRAME_RATE_HZ; frameIndex += 1) {
    jest.advanceTimersByTime(1000 / FRAME_RATE_HZ);
    device.emitFrame();
  }
}

/** Requires jest's fake timers. */
export async function subscribeToSimulatedDevice(options = {}) {
  const lifecycle = createManualLifecycle();
  const device = createSimulatedDevice({ clock: systemClock, lifecycle }, options);
  const samples: FlightSample[] = [];
  const accesses: LocationAccess[] = [];
  const unsubscribe = device.flightSource.subscribe({
    onSample: (sample) => samples.push(sample),
    onLocationAccess: (access) => accesses.push(access),
  });
  await jest.advanceTimersByTimeAsync(0);

  return {
    ...device,
    samples,
    accesses,
    unsubscribe,
    advanceFlight: (durationS) => advanceSimulation(device, durationS),
    async emitLifecycleState(state) {
      lifecycle.setState(state);
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}
