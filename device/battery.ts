import type * as ExpoBattery from "expo-battery";
import type { AppServices } from "@/types/services";
import { filterToRange } from "@/utils/numbers";

export function createBatteryReader({
  BatteryState,
  getPowerStateAsync,
}: Pick<
  typeof ExpoBattery,
  "BatteryState" | "getPowerStateAsync"
>): AppServices["readBatteryStatus"] {
  return async () => {
    const { batteryLevel, batteryState } = await getPowerStateAsync();
    return {
      // An unknown level is -1.
      levelFraction: filterToRange(batteryLevel, 0, 1),
      isCharging: batteryState === BatteryState.CHARGING || batteryState === BatteryState.FULL,
    };
  };
}
