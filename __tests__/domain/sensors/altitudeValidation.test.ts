import { createAltitudeValidator } from "@/domain/sensors/altitudeValidation";

/** Assesses one fix a second. Both functions take the time in seconds. */
function assessFixes(durationS, getAltitudeM, getFields = (_timeS) => ({})) {
  const assessAltitude = createAltitudeValidator();
  return Array.from({ length: durationS + 1 }, (_, timeS) =>
    assessAltitude({
      timeS,
      altitudeM: getAltitudeM(timeS),
      speedMps: 50,
      isAccurate: true,
      inertialRateMps: null,
      ...getFields(timeS),
    })
  );
}

function listRejectedTimesS(assessments) {
  return assessments.flatMap(({ isAltitudeRejected }, timeS) => (isAltitudeRejected ? timeS : []));
}

function listVerticalSpeedsFpm(assessments) {
  return assessments.flatMap(({ verticalSpeedFpm }) => verticalSpeedFpm ?? []);
}

describe.each([
  ["with the estimator", () => ({ inertialRateMps: 2.54 })],
  ["without the estimator", () => ({})],
])("in a 500 fpm climb %s", (_description, getFields) => {
  const createStep = (stepM) => (timeS) => 2.54 * timeS + (timeS >= 10 ? stepM : 0);

  test.each([30, -60])("a step of %d m rejects the altitude for 2 s", (stepM) => {
    expect(listRejectedTimesS(assessFixes(20, createStep(stepM), getFields))).toEqual([10, 11]);
  });

  test.each([30, -60])("a step of %d m does not move the vertical speed", (stepM) => {
    const verticalSpeedsFpm = listVerticalSpeedsFpm(assessFixes(20, createStep(stepM), getFields));

    expect(new Set(verticalSpeedsFpm)).toEqual(new Set([500]));
  });

  test("an undetected step moves the vertical speed by less than 1,000 fpm", () => {
    const assessments = assessFixes(20, createStep(11.9), getFields);

    expect(Math.max(...listVerticalSpeedsFpm(assessments))).toBeLessThan(1500);
  });

  test("a step is reported for 5 minutes", () => {
    const assessments = assessFixes(310, createStep(-60.96), getFields);

    expect([9, 10, 309, 310].map((timeS) => assessments[timeS].altitudeJumpFt)).toEqual([
      0,
      expect.closeTo(-200),
      expect.closeTo(-200),
      0,
    ]);
  });

  test("a single false altitude leaves no jump to report", () => {
    const assessments = assessFixes(
      20,
      (timeS) => 2.54 * timeS + (timeS === 10 ? 80 : 0),
      getFields
    );

    expect(assessments[20].altitudeJumpFt).toBeCloseTo(0);
  });
});

describe.each([
  ["with the estimator", () => ({ inertialRateMps: 4.064 })],
  ["without the estimator", () => ({})],
])("an altitude that repeats for 120 s of an 800 fpm climb %s", (_description, getFields) => {
  const getAltitudeM = (timeS) => 4.064 * (timeS >= 10 && timeS < 130 ? 10 : timeS);

  test("is rejected from 40 ft of error until 2 s after it jumps", () => {
    const rejectedTimesS = listRejectedTimesS(assessFixes(140, getAltitudeM, getFields));

    expect(rejectedTimesS).toEqual(Array.from({ length: 119 }, (_, index) => 13 + index));
  });

  test("gives no spike in the vertical speed", () => {
    expect(Math.max(...listVerticalSpeedsFpm(assessFixes(140, getAltitudeM, getFields)))).toBe(800);
  });

  test("ends with no jump to report, because the aircraft did climb", () => {
    expect(assessFixes(140, getAltitudeM, getFields)[140].altitudeJumpFt).toBe(0);
  });
});

describe("a constant altitude", () => {
  const getAltitudeM = () => 900;

  test("is accepted while the estimator confirms level flight", () => {
    expect(
      listRejectedTimesS(assessFixes(60, getAltitudeM, () => ({ inertialRateMps: 0 })))
    ).toEqual([]);
  });

  test("is rejected once turbulence has moved the aircraft 10 m up and down", () => {
    const getFields = (timeS) => ({ inertialRateMps: timeS % 2 === 0 ? 1 : -1 });

    expect(listRejectedTimesS(assessFixes(12, getAltitudeM, getFields))).toEqual([11, 12]);
  });

  test("is rejected after 10 s in flight without the estimator", () => {
    expect(listRejectedTimesS(assessFixes(11, getAltitudeM))).toEqual([10, 11]);
  });

  test("is accepted at taxi speed", () => {
    expect(listRejectedTimesS(assessFixes(60, getAltitudeM, () => ({ speedMps: 5 })))).toEqual([]);
  });
});

describe("an altitude that converges at 9 m/s while taxiing", () => {
  // The estimator follows the false climb too, so it cannot reveal it.
  const getFields = () => ({ speedMps: 5, inertialRateMps: 9 });

  test.each([0, 10])("gives no climb when it starts at %d s", (startS) => {
    const getAltitudeM = (timeS) => 9 * Math.min(Math.max(timeS - startS, 0), 15);

    const verticalSpeedsFpm = listVerticalSpeedsFpm(assessFixes(40, getAltitudeM, getFields));

    expect(Math.max(...verticalSpeedsFpm)).toBeLessThan(150);
  });

  test("is accepted within 6 s of settling", () => {
    const assessments = assessFixes(40, (timeS) => 9 * Math.min(timeS, 15), getFields);

    expect(listRejectedTimesS(assessments).at(-1)).toBeLessThan(21);
  });
});

test("accepts an 800 fpm climb after a headwind has slowed the aircraft to 2 m/s", () => {
  const getFields = (timeS) => ({ speedMps: timeS < 5 ? 30 : 2, inertialRateMps: 4 });

  expect(listRejectedTimesS(assessFixes(30, (timeS) => 4 * timeS, getFields))).toEqual([]);
});

test("accepts a dive that reaches 6,000 fpm in 5 s without the estimator", () => {
  const getAltitudeM = (timeS) => 3000 - 3 * Math.max(timeS - 5, 0) ** 2;

  expect(listRejectedTimesS(assessFixes(10, getAltitudeM))).toEqual([]);
});

test("accepts a change of altitude across a gap in the fixes", () => {
  const getFields = (timeS) => ({ timeS: timeS < 5 ? timeS : timeS + 30 });

  const assessments = assessFixes(10, (timeS) => timeS + (timeS < 5 ? 0 : 500), getFields);

  expect(assessments[5]).toEqual({
    isAltitudeRejected: false,
    verticalSpeedFpm: null,
    altitudeJumpFt: 0,
  });
});
