import type { FlightTracker } from "@/domain/currentFlight/flightTracker";
import type { CurrentFlightStore } from "@/store/currentFlightStore";
import type { EngineTelemetryStore } from "@/store/engineTelemetryStore";
import type { AppServices } from "@/types/services";

interface AlertHapticsOptions extends Pick<AppServices, "triggerHapticPulse"> {
  currentFlight: CurrentFlightStore;
  engineTelemetry: EngineTelemetryStore;
}

function isDeviationOnset(tracker: FlightTracker | null, previousTracker: FlightTracker | null) {
  return (
    tracker?.altitudeAlert.phase === "deviating" &&
    previousTracker?.altitudeAlert.phase === "captured"
  );
}

/** Gives one pulse at each onset of the redline and of an altitude deviation, in the demo too. */
export function connectAlertHaptics({
  currentFlight,
  engineTelemetry,
  triggerHapticPulse,
}: AlertHapticsOptions): void {
  engineTelemetry.subscribe(({ alerts }, { alerts: previousAlerts }) => {
    if (alerts.rpm.level === "warning" && previousAlerts.rpm.level !== "warning") {
      triggerHapticPulse();
    }
  });
  currentFlight.subscribe((state, previousState) => {
    if (
      isDeviationOnset(state.realTracker, previousState.realTracker) ||
      isDeviationOnset(state.demoTracker, previousState.demoTracker)
    ) {
      triggerHapticPulse();
    }
  });
}
