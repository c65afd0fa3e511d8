import { createEstimate, summarizeEstimate } from "@/__tests__/domain/fuel/fuelFixtures";
import { MS_PER_MINUTE } from "@/utils/units";

const NO_ALERTS = { isSwitchDue: false, isReserveReached: false, isFeedLow: false };
const SWITCH_DUE = { isBurning: true, reminderMin: 30, timeOnTankMs: 30 * MS_PER_MINUTE };

function summarizeSample(fields, unit?) {
  return summarizeEstimate(createEstimate(fields), unit);
}

describe("rounding", () => {
  test.each([
    [31.99, "litre", "31", 79],
    [9.99, "litre", "9.9", 24],
    [40, "usGallon", "10.5", 100],
  ])("shows %d L in %s as %s and %d percent", (levelL, unit, levelText, percent) => {
    expect(summarizeSample({ levelsL: [levelL, 0] }, unit).tanks[0]).toMatchObject({
      levelText,
      percent,
    });
  });

  test("rounds the time down", () => {
    expect(summarizeSample({ levelsL: [31.99, 40] }).timeToReserveText).toBe("3:29");
  });

  test("rounds the reserve and the burn rate up", () => {
    expect(summarizeSample({ burnLph: 18.01 })).toMatchObject({
      reserveText: "9.1",
      burnRateText: "18.1",
    });
  });

  test("shows 0:00 inside the reserve", () => {
    expect(summarizeSample({ levelsL: [3, 2] }).timeToReserveText).toBe("0:00");
  });

  test("limits the time to 99:59", () => {
    expect(summarizeSample({ levelsL: [1000, 1000], burnLph: 1 }).timeToReserveText).toBe("99:59");
  });
});

describe("isFeedLow", () => {
  test.each([
    ["is false at a displayed 11%", { levelsL: [4.4, 40] }, false],
    ["is true at a displayed 10%", { levelsL: [4.39, 40] }, true],
    ["ignores a low tank that does not feed", { levelsL: [32, 1] }, false],
    ["uses the sum of tanks that feed together", { levelsL: [0, 20], feedingTankId: null }, false],
    ["is true when that sum is at 10%", { levelsL: [2, 6], feedingTankId: null }, true],
  ])("%s", (_, fields, expected) => {
    expect(summarizeSample(fields).alerts.isFeedLow).toBe(expected);
  });
});

describe("isReserveReached", () => {
  test.each([
    ["is false at a displayed 0:01", 9.3, false],
    ["is true at a displayed 0:00", 9.29, true],
  ])("%s", (_, levelL, expected) => {
    expect(summarizeSample({ levelsL: [levelL, 0] }).alerts.isReserveReached).toBe(expected);
  });
});

describe("isSwitchDue", () => {
  test.each([
    ["is true at the reminder's time", {}, true],
    ["is false a second earlier", { timeOnTankMs: 30 * MS_PER_MINUTE - 1000 }, false],
    ["is false with the reminder off", { reminderMin: null }, false],
    ["is false while no fuel burns", { isBurning: false }, false],
    ["is false while all tanks feed", { feedingTankId: null }, false],
    ["is false if every other tank is low", { levelsL: [32, 4] }, false],
  ])("%s", (_, fields, expected) => {
    expect(summarizeSample({ ...SWITCH_DUE, ...fields }).alerts.isSwitchDue).toBe(expected);
  });
});

describe("while unconfirmed", () => {
  const summary = summarizeSample({
    ...SWITCH_DUE,
    levelsL: [2, 6],
    unconfirmedReason: "longStop",
  });

  test("no time is given", () => {
    expect(summary).toMatchObject({
      timeToReserveText: "—",
      timeOnTankMin: null,
      timeToSwitchMin: null,
    });
  });

  test("no alert is raised", () => {
    expect(summary.alerts).toEqual(NO_ALERTS);
  });
});
