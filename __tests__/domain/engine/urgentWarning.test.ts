import { createSampleAircraft } from "@/dev/sampleAircraft";
import { CRUISE_READINGS } from "@/dev/scriptedEngineSource";
import { NO_ALERTS, updateEngineAlerts } from "@/domain/engine/alerts";
import { formatMostUrgentWarning } from "@/domain/engine/urgentWarning";

function formatWarning(readings, aircraft = createSampleAircraft()) {
  const alerts = updateEngineAlerts(NO_ALERTS, { ...CRUISE_READINGS, ...readings }, aircraft, 0);
  return formatMostUrgentWarning(alerts, aircraft.tanks);
}

test("a caution has no label", () => {
  expect(formatWarning({ oilTemp: 120 })).toBeNull();
});

test.each([
  ["OIL PRESS LOW", { oilPress: 5, rpm: 6000 }],
  ["OIL PRESS HIGH", { oilPress: 110, rpm: 6000 }],
  ["RPM REDLINE", { rpm: 6000, oilTemp: 140 }],
  ["OIL TEMP HIGH", { oilTemp: 140, coolant: 130 }],
  ["COOLANT HOT", { coolant: 130, cht: [140] }],
  ["CHT HIGH", { cht: [140], egt: [900] }],
  ["EGT HIGH", { egt: [900], tankLevels: [1, 30] }],
])("%s is the most urgent warning of %j", (expectedLabel, readings) => {
  expect(formatWarning(readings)).toBe(expectedLabel);
});

test("the only low tank is named", () => {
  expect(formatWarning({ tankLevels: [30, 1] })).toBe("RIGHT FUEL LOW");
});

test("two low tanks are not named", () => {
  expect(formatWarning({ tankLevels: [1, 1] })).toBe("FUEL LOW");
});

test("a tank name that would not fit is omitted", () => {
  const aircraft = createSampleAircraft({ tankCapacities: { "Left inboard": 40 } });
  expect(formatWarning({ tankLevels: [1] }, aircraft)).toBe("FUEL LOW");
});
