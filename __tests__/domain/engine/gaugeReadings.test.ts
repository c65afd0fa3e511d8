import { DEFAULT_SETTINGS } from "@/constants/defaultSettings";
import { createSampleAircraft } from "@/dev/sampleAircraft";
import { CRUISE_READINGS } from "@/dev/scriptedEngineSource";
import { NO_ALERTS, updateEngineAlerts } from "@/domain/engine/alerts";
import { createGaugeConfiguration, createGaugeReadings } from "@/domain/engine/gaugeReadings";

const OTHER_UNITS = { temperatureUnit: "fahrenheit", pressureUnit: "bar", volumeUnit: "usGallon" };

function readGauges(readings, units = DEFAULT_SETTINGS) {
  return createGaugeReadings(
    { readings: { ...CRUISE_READINGS, ...readings }, alerts: NO_ALERTS },
    createGaugeConfiguration(createSampleAircraft(), units)
  );
}

test("the RPM readout stays below the redline until the alert", () => {
  expect(readGauges({ rpm: 5799.9 }).rpm[0].text).toBe("5790");
});

test.each([
  [6, "15"],
  [5.96, "14.9"],
  [0, "0.0"],
])("%d L of 40 L reads %s percent", (levelL, expectedText) => {
  expect(readGauges({ tankLevels: [levelL] }).tankPercent[0].text).toBe(expectedText);
});

test("endurance reads in hours and two-digit minutes", () => {
  expect(readGauges({ tankLevels: [20, 22], fuelFlowLph: 20 }).endurance[0].text).toBe("2:06");
});

test("a level above the capacity adds only the capacity to the total", () => {
  expect(readGauges({ tankLevels: [55, 10] }).fuelTotal[0].text).toBe("50.0");
});

test("a channel beyond the last tank adds nothing to the total", () => {
  expect(readGauges({ tankLevels: [10, 10, 10] }).fuelTotal[0].text).toBe("20.0");
});

test("a missing value has a dash and no pointer position", () => {
  expect(readGauges({ oilPress: null }).oilPress[0]).toMatchObject({ text: "—", fraction: null });
});

test("a cylinder without a probe has a dash", () => {
  expect(readGauges({ egt: [700, 710] }).egt.map(({ text }) => text)).toEqual([
    "700",
    "710",
    "—",
    "—",
  ]);
});

test("the only cylinder with a probe is not marked as the hottest", () => {
  expect(readGauges({ egt: [null, 710] }).egt[1]).toMatchObject({
    isHighest: true,
    isHottest: false,
  });
});

test("the total of a single tank equals its displayed quantity", () => {
  const aircraft = createSampleAircraft({ tankCapacities: { Main: 40 } });
  const { tankQuantity, fuelTotal } = createGaugeReadings(
    { readings: { ...CRUISE_READINGS, tankLevels: [4.01] }, alerts: NO_ALERTS },
    createGaugeConfiguration(aircraft, DEFAULT_SETTINGS)
  );
  expect([tankQuantity[0].text, fuelTotal[0].text]).toEqual(["4.1", "4.1"]);
});

test("during the clear delay the digits have their own level and the alert remains", () => {
  const aircraft = createSampleAircraft();
  const alerts = updateEngineAlerts(NO_ALERTS, { ...CRUISE_READINGS, rpm: 5900 }, aircraft, 0);
  const { rpm } = createGaugeReadings(
    {
      readings: CRUISE_READINGS,
      alerts: updateEngineAlerts(alerts, CRUISE_READINGS, aircraft, 500),
    },
    createGaugeConfiguration(aircraft, DEFAULT_SETTINGS)
  );
  expect(rpm[0]).toMatchObject({ level: "normal", alert: { level: "warning" } });
});

test.each([
  [-40, 0],
  [100, 1],
  [110, 1],
  [120, 2],
  [300, 3],
])("an oil temperature of %d °C is in band %d", (oilTemp, expectedIndex) => {
  expect(readGauges({ oilTemp }).oilTemp[0].bandIndex).toBe(expectedIndex);
});

test("a change of units moves no pointer or bar", () => {
  const getFractions = (gauges) =>
    Object.values(gauges).flatMap((channel) => channel.map(({ fraction }) => fraction));
  expect(getFractions(readGauges({}, OTHER_UNITS))).toEqual(getFractions(readGauges({})));
});
