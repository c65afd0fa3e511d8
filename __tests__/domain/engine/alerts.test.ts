import { createSampleAircraft, LYCOMING_LIMITS } from "@/dev/sampleAircraft";
import { CRUISE_READINGS } from "@/dev/scriptedEngineSource";
import { NO_ALERTS, updateEngineAlerts } from "@/domain/engine/alerts";

/** Applies the readings in the order of their keys, which are times in milliseconds. */
function replayReadings(readingsByTimeMs, aircraft = createSampleAircraft()) {
  let alerts = NO_ALERTS;
  for (const [timeMs, readings] of Object.entries(readingsByTimeMs)) {
    alerts = updateEngineAlerts(
      alerts,
      { ...CRUISE_READINGS, ...readings },
      aircraft,
      Number(timeMs)
    );
  }
  return alerts;
}

function getLevels(alerts) {
  return alerts.map(({ level }) => level);
}

describe("limits", () => {
  test.each([
    ["rpm", 5799, "normal"],
    ["rpm", 5800, "warning"],
    ["oilPress", 11.9, "warning"],
    ["oilPress", 12, "caution"],
    ["oilPress", 28.9, "caution"],
    ["oilPress", 29, "normal"],
    ["oilPress", 73, "normal"],
    ["oilPress", 73.1, "caution"],
    ["oilPress", 102, "caution"],
    ["oilPress", 102.1, "warning"],
    ["oilTemp", -20, "caution"],
    ["oilTemp", 89.9, "caution"],
    ["oilTemp", 90, "normal"],
    ["oilTemp", 110, "normal"],
    ["oilTemp", 130, "caution"],
    ["oilTemp", 130.1, "warning"],
    ["coolant", 120, "normal"],
    ["coolant", 120.1, "warning"],
  ])("%s at %d is %s", (channel, value, expectedLevel) => {
    expect(replayReadings({ 0: { [channel]: value } })[channel].level).toBe(expectedLevel);
  });

  test.each([
    ["egt", 880],
    ["cht", 135],
  ])("%s warns only for the cylinder above %d", (channel, maximum) => {
    const alerts = replayReadings({ 0: { [channel]: [maximum, maximum + 0.1, 20, null] } });
    expect(getLevels(alerts[channel])).toEqual(["normal", "warning", "normal", "normal"]);
  });

  test("a tank warns at 10% but not above", () => {
    expect(getLevels(replayReadings({ 0: { tankLevels: [4, 4.01] } }).tanks)).toEqual([
      "warning",
      "normal",
    ]);
  });

  test.each([
    [5, true],
    [20, true],
    [80, false],
    [110, false],
  ])("oil pressure of %d psi sets isLow to %s", (oilPress, expectedIsLow) => {
    expect(replayReadings({ 0: { oilPress } }).oilPress.isLow).toBe(expectedIsLow);
  });

  test("a blank maximum raises no alert", () => {
    const aircraft = createSampleAircraft({ limits: LYCOMING_LIMITS });
    expect(replayReadings({ 0: { coolant: 300 } }, aircraft).coolant.level).toBe("normal");
  });

  test("without limits only fuel alerts", () => {
    const alerts = replayReadings(
      { 0: { rpm: 9000, oilPress: 0, tankLevels: [1, 30] } },
      createSampleAircraft({ limits: null })
    );
    expect(getLevels([alerts.rpm, alerts.oilPress, alerts.tanks[0]])).toEqual([
      "normal",
      "normal",
      "warning",
    ]);
  });

  test("a tank without a capacity raises no alert", () => {
    const aircraft = createSampleAircraft({ tankCapacities: { Main: null } });
    expect(getLevels(replayReadings({ 0: { tankLevels: [1] } }, aircraft).tanks)).toEqual([
      "normal",
    ]);
  });

  test("a probe beyond the cylinder count raises no alert", () => {
    const aircraft = createSampleAircraft({ cylinderCount: 1 });
    expect(getLevels(replayReadings({ 0: { cht: [100, 300] } }, aircraft).cht)).toEqual(["normal"]);
  });
});

describe("clear delay", () => {
  test.each([
    [2099, "warning"],
    [2100, "normal"],
  ])("a warning whose value recovered at 100 ms is, at %d ms, %s", (timeMs, expectedLevel) => {
    expect(replayReadings({ 0: { rpm: 6000 }, 100: {}, [timeMs]: {} }).rpm.level).toBe(
      expectedLevel
    );
  });

  test.each([
    [2099, "caution"],
    [2100, "normal"],
  ])("a caution whose value recovered at 100 ms is, at %d ms, %s", (timeMs, expectedLevel) => {
    expect(replayReadings({ 0: { oilTemp: 120 }, 100: {}, [timeMs]: {} }).oilTemp.level).toBe(
      expectedLevel
    );
  });

  test("another exceedance restarts the delay", () => {
    const alerts = replayReadings({
      0: { rpm: 6000 },
      100: {},
      1500: { rpm: 6000 },
      1600: {},
      3500: {},
    });
    expect(alerts.rpm.level).toBe("warning");
  });

  test("a warning falls to a caution until the value has been green for 2 s", () => {
    const alerts = replayReadings({
      0: { oilTemp: 140 },
      100: { oilTemp: 120 },
      2000: {},
      2100: {},
    });
    expect(alerts.oilTemp.level).toBe("caution");
  });

  test("a held warning keeps the direction that raised it", () => {
    const alerts = replayReadings({ 0: { oilPress: 5 }, 100: { oilPress: 90 } });
    expect(alerts.oilPress).toMatchObject({ level: "warning", isLow: true });
  });

  test("each tank has its own delay", () => {
    const alerts = replayReadings({
      0: { tankLevels: [1, 1] },
      100: { tankLevels: [20, 1] },
      1000: {},
      2100: {},
    });
    expect(getLevels(alerts.tanks)).toEqual(["normal", "warning"]);
  });

  test("each cylinder has its own delay", () => {
    const alerts = replayReadings({
      0: { cht: [140, 140, 99, 99] },
      100: { cht: [99, 140, 99, 99] },
      1000: {},
      2100: {},
    });
    expect(getLevels(alerts.cht)).toEqual(["normal", "warning", "normal", "normal"]);
  });
});

describe("a missing value", () => {
  test("is not treated as zero", () => {
    const alerts = replayReadings({ 0: { oilPress: null, tankLevels: [null] } });
    expect(getLevels([alerts.oilPress, ...alerts.tanks])).toEqual(["normal", "normal", "normal"]);
  });

  test("never clears an alert", () => {
    const alerts = replayReadings({
      0: { oilPress: 5 },
      100: { oilPress: null },
      60000: { oilPress: null },
    });
    expect(alerts.oilPress.level).toBe("warning");
  });

  test("restarts the clear delay", () => {
    const alerts = replayReadings({
      0: { oilPress: 5 },
      100: {},
      1000: { oilPress: null },
      2100: {},
    });
    expect(alerts.oilPress.level).toBe("warning");
  });
});
