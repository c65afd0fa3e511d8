import type { EngineAlerts } from "@/domain/engine/alerts";
import type { FuelSummary } from "@/domain/fuel/fuelSummary";
import type { FuelTank } from "@/types/aircraft";
import type { AlertLevel, RankedAlert } from "@/types/alerts";
import type { BatteryStatus } from "@/types/battery";
import type { AltitudeBugState } from "@/types/currentFlight";

/** The inputs of all alert conditions. In the demo, flight and engine values are the demo's. */
export interface AlertInputs {
  isAirborne: boolean;
  isEngineStopped: boolean;
  isEngineDataLost: boolean;
  engineAlerts: EngineAlerts;
  tanks: readonly FuelTank[];
  /** Null without an estimate, and while measured levels replace it. */
  fuel: FuelSummary | null;
  /** The stored estimate could not be read, so no fuel is counted. */
  isFuelUnread: boolean;
  altitudeBugState: AltitudeBugState;
  isAttitudeLost: boolean;
  isGpsLost: boolean;
  battery: BatteryStatus;
}

export interface AlertDefinition {
  id: string;
  level: AlertLevel;
  /** Orders the alerts of one level. The lowest number is the most urgent. */
  priority: number;
  isActive: (inputs: AlertInputs) => boolean;
  /** Null for an alert that only sounds, because its instrument shows the flag. */
  text: string | ((inputs: AlertInputs) => string) | null;
  page: RankedAlert["page"];
  /** When the alert is shown but makes no sound. */
  inhibit: "onGround" | "engineStoppedOnGround" | "noFuelBurnOnGround";
  /**
   * `untilAcknowledged` sounds every 10 s, also if the alert clears and returns in between.
   * `whileSustained` does so only while the alert is active without interruption.
   */
  repeat: "once" | "untilAcknowledged" | "whileSustained";
}
