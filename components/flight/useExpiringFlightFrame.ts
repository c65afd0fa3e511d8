import { type DerivedValue, useDerivedValue } from "react-native-reanimated";
import { useFrameWatchdog } from "@/components/drawing/useFrameWatchdog";
import { MOTION_TIMEOUT_MS } from "@/domain/flight/dataQuality";
import type { FlightFrame } from "@/hooks/useFlightTelemetry";
import { useFlightFrame } from "@/hooks/useFlightTelemetry";

const EXPIRED_READINGS = {
  attitudeStatus: "failed",
  peakLoadFactorG: null,
  flightPathDeg: null,
  isTrackReliable: false,
  gpsQuality: "stale",
  speedTrendKt: 0,
  isAltitudeReliable: false,
  courseDeviationDeg: null,
} satisfies Partial<FlightFrame>;

/** Returns the flight readings, marked as failed and stale while the JavaScript thread is blocked. */
export function useExpiringFlightFrame(isVisible: boolean): DerivedValue<FlightFrame> {
  const frame = useFlightFrame(isVisible);
  const isExpired = useFrameWatchdog(frame, { timeoutMs: MOTION_TIMEOUT_MS, isVisible });
  return useDerivedValue(() =>
    isExpired.get() ? { ...frame.get(), ...EXPIRED_READINGS } : frame.get()
  );
}
