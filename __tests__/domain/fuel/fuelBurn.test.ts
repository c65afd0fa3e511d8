import {
  AIRBORNE,
  createEstimate,
  FOUND_AIRBORNE,
  LANDED,
  NO_FIX,
  PARKED,
  runSteps,
  summarizeEstimate,
  TAXIING,
  TAXIING_IN,
} from "@/__tests__/domain/fuel/fuelFixtures";
import { advanceAcrossGap } from "@/domain/fuel/fuelBurn";
import { confirmEstimate } from "@/domain/fuel/fuelEstimate";
import { calculateRemainingL } from "@/domain/fuel/tankLevels";
import { MS_PER_HOUR, MS_PER_MINUTE } from "@/utils/units";

/** Returns the minutes of burn that separate `estimate` from the initial 72 L. */
function getBurnMin(estimate) {
  return Number((((72 - calculateRemainingL(estimate)) / 18) * 60).toFixed(6));
}

function runFromStart(...steps) {
  return runSteps(createEstimate(), ...steps);
}

function addGap(estimate, wallGapMs, monotonicGapMs = 0) {
  return advanceAcrossGap(estimate, monotonicGapMs, estimate.updatedEpochMs + wallGapMs);
}

describe("worked case: 72 L at 18 L/h with a 30-minute reserve", () => {
  test("reads 3:30 before the taxi", () => {
    expect(summarizeEstimate(createEstimate()).timeToReserveText).toBe("3:30");
  });

  test("reads 2:40 and 57 L after 50 minutes in steps of one second", () => {
    const steps = Array.from({ length: 3000 }, () => [AIRBORNE, 1 / 60]);

    expect(summarizeEstimate(runFromStart(...steps))).toMatchObject({
      timeToReserveText: "2:40",
      totalText: "57",
    });
  });
});

describe("burn time", () => {
  test.each([
    ["is zero before the first taxi movement", [[PARKED, 60]], 0],
    ["is zero without a fix before the first taxi movement", [[NO_FIX, 60]], 0],
    [
      "starts at the first taxi movement",
      [
        [PARKED, 5],
        [TAXIING, 4],
      ],
      4,
    ],
    [
      "includes a stop of under 10 minutes",
      [
        [TAXIING, 4],
        [PARKED, 9],
        [TAXIING, 1],
      ],
      14,
    ],
    [
      "ends after 10 minutes parked",
      [
        [TAXIING, 4],
        [PARKED, 6],
        [PARKED, 60],
      ],
      14,
    ],
    [
      "restarts the 10 minutes at each movement",
      [
        [TAXIING, 1],
        [PARKED, 8],
        [TAXIING, 1],
        [PARKED, 8],
      ],
      18,
    ],
    [
      "ends after 10 minutes on the ground without a fix",
      [
        [TAXIING, 4],
        [NO_FIX, 60],
      ],
      14,
    ],
    [
      "ends with the flight",
      [
        [AIRBORNE, 30],
        [LANDED, 60],
      ],
      30,
    ],
    [
      "includes the taxi in, and no time parked after it",
      [
        [AIRBORNE, 30],
        [TAXIING_IN, 3],
        [LANDED, 60],
      ],
      33,
    ],
    [
      "includes the run-up of a later flight",
      [
        [AIRBORNE, 30],
        [LANDED, 60],
        [TAXIING_IN, 3],
        [LANDED, 5],
      ],
      38,
    ],
  ])("%s", (_, steps, expectedMin) => {
    expect(getBurnMin(runFromStart(...steps))).toBe(expectedMin);
  });
});

describe("a gap", () => {
  test("burns in full while airborne", () => {
    expect(getBurnMin(addGap(runFromStart([AIRBORNE, 10]), 25 * MS_PER_MINUTE))).toBe(35);
  });

  test("burns 10 minutes at most on the ground", () => {
    expect(getBurnMin(addGap(runFromStart([TAXIING, 2], [PARKED, 4]), MS_PER_HOUR))).toBe(12);
  });

  test("burns in full if it began with the engine running and ends in the air", () => {
    const estimate = addGap(runFromStart([TAXIING, 2]), 45 * MS_PER_MINUTE);

    expect(getBurnMin(runSteps(estimate, [FOUND_AIRBORNE, 0]))).toBe(47);
  });

  test("burns the monotonic time if the wall clock went back", () => {
    expect(getBurnMin(addGap(runFromStart([AIRBORNE, 10]), -MS_PER_HOUR, 5 * MS_PER_MINUTE))).toBe(
      15
    );
  });

  test("burns the time between a flight that timed out and the next fix in the air", () => {
    expect(getBurnMin(runFromStart([AIRBORNE, 40], [NO_FIX, 20], [FOUND_AIRBORNE, 0]))).toBe(60);
  });
});

describe("unconfirmedReason", () => {
  test.each([
    [
      "null after a whole observed flight",
      [
        [TAXIING, 5],
        [AIRBORNE, 30],
        [LANDED, 5],
      ],
      null,
    ],
    ["null just under 12 hours on the ground", [[PARKED, 719]], null],
    ["longStop at 12 hours on the ground", [[PARKED, 720]], "longStop"],
    [
      "null if a flight divides the 12 hours",
      [
        [PARKED, 700],
        [AIRBORNE, 30],
        [LANDED, 700],
      ],
      null,
    ],
    ["missedTakeoff when found airborne", [[FOUND_AIRBORNE, 1]], "missedTakeoff"],
    [
      "missedLanding when a flight ends unobserved",
      [
        [AIRBORNE, 30],
        [PARKED, 1],
      ],
      "missedLanding",
    ],
  ])("is %s", (_, steps, expectedReason) => {
    expect(runFromStart(...steps).unconfirmedReason).toBe(expectedReason);
  });

  test("is clockBackwards after a negative gap", () => {
    expect(addGap(createEstimate(), -MS_PER_MINUTE).unconfirmedReason).toBe("clockBackwards");
  });

  test("is clockBackwards if the wall clock advanced less than the monotonic clock", () => {
    expect(addGap(createEstimate(), MS_PER_MINUTE, 3 * MS_PER_MINUTE).unconfirmedReason).toBe(
      "clockBackwards"
    );
  });

  test("is lastSeenTaxiing after a long gap that began during the taxi out", () => {
    expect(addGap(runFromStart([TAXIING, 2]), MS_PER_HOUR).unconfirmedReason).toBe(
      "lastSeenTaxiing"
    );
  });

  test("is null after a long gap that began during the taxi in", () => {
    const estimate = runFromStart([AIRBORNE, 30], [TAXIING_IN, 1]);

    expect(addGap(estimate, MS_PER_HOUR).unconfirmedReason).toBeNull();
  });

  test("stays null for the rest of a flight that the pilot confirmed", () => {
    const estimate = confirmEstimate(runFromStart([FOUND_AIRBORNE, 1]));

    expect(runSteps(estimate, [FOUND_AIRBORNE, 30]).unconfirmedReason).toBeNull();
  });

  test("stays null for another 12 hours after a confirmation", () => {
    const estimate = confirmEstimate(runFromStart([PARKED, 800]));

    expect(runSteps(estimate, [PARKED, 719]).unconfirmedReason).toBeNull();
  });
});

test("an unconfirmed estimate keeps burning", () => {
  expect(getBurnMin(runFromStart([FOUND_AIRBORNE, 20]))).toBe(20);
});

describe("fuel used by a flight", () => {
  test("covers the taxi out and the flight, without the taxi in", () => {
    const estimate = runFromStart([TAXIING, 10], [AIRBORNE, 50], [TAXIING_IN, 5]);

    expect(estimate.flight.usedL).toBeCloseTo(18);
  });

  test("continues through a taxi-back", () => {
    const estimate = runFromStart([AIRBORNE, 30], [TAXIING_IN, 2], [AIRBORNE, 28]);

    expect(estimate.flight.usedL).toBeCloseTo(18);
  });

  test("excludes an earlier taxi after which the burn stopped", () => {
    const estimate = runFromStart([TAXIING, 5], [PARKED, 60], [TAXIING, 10], [AIRBORNE, 50]);

    expect(estimate.flight.usedL).toBeCloseTo(18);
  });

  test("is null if the take-off was not observed", () => {
    expect(runFromStart([FOUND_AIRBORNE, 50]).flight.usedL).toBeNull();
  });
});
