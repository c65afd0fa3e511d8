import {
  AIRBORNE,
  AIRCRAFT,
  createEstimate,
  getLevelTexts,
  LEFT_ID,
  RIGHT_ID,
  runSteps,
  summarizeEstimate,
} from "@/__tests__/domain/fuel/fuelFixtures";
import { fuelEstimateSchema } from "@/domain/fuel/fuelEstimate";
import { reconcileTanks, switchFeedingTank, undoTankSwitch } from "@/domain/fuel/tankLevels";

const [LEFT_TANK, RIGHT_TANK] = AIRCRAFT.tanks;

function burnForMinutes(estimate, durationMin) {
  return runSteps(estimate, [AIRBORNE, durationMin]);
}

describe("burning", () => {
  test("drains only the feeding tank", () => {
    expect(getLevelTexts(burnForMinutes(createEstimate(), 60))).toEqual(["14", "40"]);
  });

  test("drains tanks that feed together in proportion to their levels", () => {
    expect(getLevelTexts(burnForMinutes(createEstimate({ feedingTankId: null }), 120))).toEqual([
      "16",
      "20",
    ]);
  });

  test("stops at a total of zero", () => {
    expect(summarizeEstimate(burnForMinutes(createEstimate(), 600)).totalText).toBe("0.0");
  });
});

describe("after the feeding tank reaches zero", () => {
  const estimate = burnForMinutes(createEstimate({ levelsL: [6, 40] }), 40);

  test("the total keeps falling", () => {
    expect(summarizeEstimate(estimate).totalText).toBe("34");
  });

  test("the other tank shows a dash", () => {
    expect(getLevelTexts(estimate)).toEqual(["0.0", "—"]);
  });

  test("the tank that the pilot selects takes the excess", () => {
    expect(getLevelTexts(switchFeedingTank(estimate, RIGHT_ID))).toEqual(["0.0", "34"]);
  });

  test("the time on the selected tank includes the time of the excess", () => {
    expect(summarizeEstimate(switchFeedingTank(estimate, RIGHT_ID)).timeOnTankMin).toBe(20);
  });

  test("Undo returns the excess to an unknown tank", () => {
    const undone = undoTankSwitch(switchFeedingTank(estimate, RIGHT_ID), estimate);

    expect(summarizeEstimate(undone)).toEqual(summarizeEstimate(estimate));
  });
});

describe("a tank switch", () => {
  const beforeSwitch = burnForMinutes(createEstimate(), 20);
  const afterSwitch = burnForMinutes(switchFeedingTank(beforeSwitch, RIGHT_ID), 10);

  test("moves the burn to the new tank", () => {
    expect(getLevelTexts(afterSwitch)).toEqual(["26", "37"]);
  });

  test("restarts the time on the tank", () => {
    expect(summarizeEstimate(afterSwitch).timeOnTankMin).toBe(10);
  });

  test("once undone, gives the same estimate as no switch", () => {
    expect(summarizeEstimate(undoTankSwitch(afterSwitch, beforeSwitch))).toEqual(
      summarizeEstimate(burnForMinutes(beforeSwitch, 10))
    );
  });
});

describe("reconcileTanks", () => {
  const header = { ...LEFT_TANK, id: "header", name: "Header", capacity: 10 };

  test.each([
    ["a new tank", [LEFT_TANK, RIGHT_TANK, header], ["32", "40", "0.0"]],
    ["a deleted tank", [LEFT_TANK], ["32"]],
    ["a deleted feeding tank", [RIGHT_TANK], ["40"]],
    ["a smaller capacity", [LEFT_TANK, { ...RIGHT_TANK, capacity: 25 }], ["32", "25"]],
    ["a larger capacity", [LEFT_TANK, { ...RIGHT_TANK, capacity: 60 }], ["32", "40"]],
    ["a blank capacity", [LEFT_TANK, { ...RIGHT_TANK, capacity: null }], ["32", "40"]],
    ["a new name", [{ ...LEFT_TANK, name: "Port" }, RIGHT_TANK], ["32", "40"]],
    ["a new order", [RIGHT_TANK, LEFT_TANK], ["40", "32"]],
  ])(
    "gives a valid, unconfirmed estimate with no added fuel after %s",
    (_, tanks, expectedLevels) => {
      const estimate = fuelEstimateSchema.parse(reconcileTanks(createEstimate(), tanks));

      expect([estimate.unconfirmedReason, getLevelTexts(estimate)]).toEqual([
        "tanksChanged",
        expectedLevels,
      ]);
    }
  );

  test.each([
    ["equal tanks", AIRCRAFT.tanks.map((tank) => ({ ...tank }))],
    ["unread tanks", []],
  ])("changes nothing for %s", (_, tanks) => {
    const estimate = createEstimate({ feedingTankId: LEFT_ID });

    expect(reconcileTanks(estimate, tanks)).toBe(estimate);
  });
});
