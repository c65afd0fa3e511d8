import type { AppSettings } from "@/types/settings";

export const DEFAULT_SETTINGS: AppSettings = {
  activeProfileId: null,
  speedUnit: "kt",
  temperatureUnit: "celsius",
  pressureUnit: "psi",
  volumeUnit: "litre",
  theme: "dark",
  demoMode: false,
  sensorSource: "none",
  attitudeOffsetPitch: 0,
  attitudeOffsetRoll: 0,
  disclaimerAcceptedAt: null,
  trackReference: "magnetic",
  mountType: "fixed",
  yokeDeclinedFlightId: null,
  levelErrorFlightId: null,
  isSoundEnabled: true,
  altitudeBugFt: null,
};
