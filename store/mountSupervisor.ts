import { MOUNT_TEXT } from "@/i18n/mountText";
import type { FlightTelemetryStore } from "@/store/flightTelemetryStore";
import type { PreferencesStore } from "@/store/preferencesStore";
import type { DeviceFlightSource } from "@/types/flight";
import type { AppSettings } from "@/types/settings";
import type { Unsubscribe } from "@/types/subscription";
import type { ShowToast } from "@/types/toast";

interface MountSupervisorDependencies {
  flightSource: DeviceFlightSource;
  preferences: PreferencesStore;
  flightTelemetry: FlightTelemetryStore;
  showToast: ShowToast;
  /** Returns null on the ground. */
  getFlightId: () => string | null;
}

/**
 * Applies the mount settings to `flightSource`, and selects Yoke when the source detects one. After
 * a change back to Fixed in flight, a detection in that flight only raises the flag. A level error
 * that the takeoff run proved is stored, so that it persists across a restart in flight.
 */
export function startMountSupervisor({
  flightSource,
  preferences,
  flightTelemetry,
  showToast,
  getFlightId,
}: MountSupervisorDependencies): Unsubscribe {
  const { updateSettings } = preferences.getState();

  function applySettings({ attitudeOffsetPitch, attitudeOffsetRoll, mountType }: AppSettings) {
    flightSource.setMountOffset({ pitchDeg: attitudeOffsetPitch, rollDeg: attitudeOffsetRoll });
    flightSource.setMountType(mountType);
  }

  function selectDetectedYoke() {
    const { mountType, yokeDeclinedFlightId } = preferences.getState().settings;
    const flightId = getFlightId();
    if (mountType === "yoke" || flightId === null || flightId === yokeDeclinedFlightId) {
      return;
    }
    showToast({
      kind: "info",
      text: MOUNT_TEXT.yokeDetected,
      canWait: true,
      action: { label: MOUNT_TEXT.undo, onPress: () => updateSettings({ mountType: "fixed" }) },
    });
    updateSettings({ mountType: "yoke" });
  }

  function synchronizeLevelError() {
    const flightId = getFlightId();
    if (flightId === null) {
      return;
    }
    if (flightId === preferences.getState().settings.levelErrorFlightId) {
      flightSource.restoreTakeoffLevelError();
    } else if (flightSource.hasTakeoffLevelError()) {
      updateSettings({ levelErrorFlightId: flightId });
    }
  }

  applySettings(preferences.getState().settings);
  const unsubscribePreferences = preferences.subscribe(({ settings }, previous) => {
    applySettings(settings);
    const hasOffsetChanged =
      settings.attitudeOffsetPitch !== previous.settings.attitudeOffsetPitch ||
      settings.attitudeOffsetRoll !== previous.settings.attitudeOffsetRoll;
    if (hasOffsetChanged && previous.settings.levelErrorFlightId !== null) {
      updateSettings({ levelErrorFlightId: null });
    }
    if (previous.settings.mountType === "yoke" && settings.mountType === "fixed") {
      updateSettings({ yokeDeclinedFlightId: getFlightId() });
    }
  });
  const unsubscribeTelemetry = flightTelemetry.subscribe(({ sample }) => {
    synchronizeLevelError();
    if (sample?.mountFault === "mountMoving") {
      selectDetectedYoke();
    }
  });

  return () => {
    unsubscribePreferences();
    unsubscribeTelemetry();
  };
}
