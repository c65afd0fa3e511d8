import { createBatteryReader } from "@/device/battery";

const BatteryState = { UNKNOWN: 0, UNPLUGGED: 1, CHARGING: 2, FULL: 3, NOT_CHARGING: 4 };

function readStatus(powerState) {
  return createBatteryReader({ BatteryState, getPowerStateAsync: async () => powerState })();
}

test.each([
  [0.18, 0.18],
  [0, 0],
  [-1, null],
])("batteryLevel %d is the level %p", async (batteryLevel, expectedFraction) => {
  expect((await readStatus({ batteryLevel })).levelFraction).toBe(expectedFraction);
});

test.each([
  ["CHARGING", true],
  ["FULL", true],
  ["UNPLUGGED", false],
  ["NOT_CHARGING", false],
  ["UNKNOWN", false],
])("the state %s is charging: %s", async (stateName, expectedValue) => {
  const status = await readStatus({ batteryLevel: 0.5, batteryState: BatteryState[stateName] });
  expect(status.isCharging).toBe(expectedValue);
});
