export type SpeedUnit = "kt" | "mph";
type TemperatureUnit = "celsius" | "fahrenheit";
type PressureUnit = "psi" | "bar";
export type VolumeUnit = "litre" | "usGallon";
export type Unit = SpeedUnit | TemperatureUnit | PressureUnit | VolumeUnit;

export type ThemeName = "dark" | "day" | "night";
export type MountType = "fixed" | "yoke";
export type TrackReference = "magnetic" | "true";
type SensorSourceName = "none" | "module";

export interface DisplayUnits {
  speedUnit: SpeedUnit;
  temperatureUnit: TemperatureUnit;
  pressureUnit: PressureUnit;
  volumeUnit: VolumeUnit;
}

export interface AppSettings extends DisplayUnits {
  activeProfileId: string | null;
  theme: ThemeName;
  demoMode: boolean;
  sensorSource: SensorSourceName;
  /** Degrees. */
  attitudeOffsetPitch: number;
  /** Degrees. */
  attitudeOffsetRoll: number;
  /** ISO 8601. */
  disclaimerAcceptedAt: string | null;
  trackReference: TrackReference;
  mountType: MountType;
  /** The flight in which the pilot changed from Yoke to Fixed. It gets no automatic change. */
  yokeDeclinedFlightId: string | null;
  /** The flight whose takeoff run proved the current attitude offset wrong. */
  levelErrorFlightId: string | null;
  isSoundEnabled: boolean;
  /** Null while the altitude bug is off. */
  altitudeBugFt: number | null;
}
