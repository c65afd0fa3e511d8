export interface BatteryStatus {
  /** From 0 to 1; null when unknown. */
  levelFraction: number | null;
  isCharging: boolean;
}
