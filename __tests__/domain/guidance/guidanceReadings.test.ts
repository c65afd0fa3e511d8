import { deriveGuidanceReadings } from "@/domain/guidance/guidanceReadings";
import { calculateHomeVector } from "@/domain/guidance/homeVector";

function deriveReadings({
  courseMode = "home",
  distanceNm = 20,
  trackReference = "true",
  ...fields
} = {}) {
  return deriveGuidanceReadings({
    selection: { courseMode, courseDeg: courseMode === "course" ? 90 : null, altitudeBugFt: null },
    trackReference,
    homeVector: { trueBearingDeg: 10, distanceNm },
    variationDeg: 15,
    readings: {
      gpsQuality: "good",
      groundSpeedKt: 120,
      trackDeg: 70,
      isTrackReliable: true,
      ...fields,
    },
  });
}

test("the route from Los Angeles to New York starts on the great circle, not the rhumb line", () => {
  const losAngeles = { latitudeDeg: 33.95, longitudeDeg: -118.4 };
  const newYork = { latitudeDeg: 40.6333, longitudeDeg: -73.7833 };

  const { trueBearingDeg, distanceNm } = calculateHomeVector(losAngeles, newYork);

  expect(trueBearingDeg).toBeCloseTo(66, 0);
  expect(distanceNm / 2144).toBeCloseTo(1, 2);
});

test("home across the antimeridian is on the shorter great-circle arc", () => {
  const vector = calculateHomeVector(
    { latitudeDeg: 0, longitudeDeg: 179.9 },
    { latitudeDeg: 0, longitudeDeg: -179.9 }
  );

  expect(vector).toEqual({ trueBearingDeg: expect.closeTo(90), distanceNm: expect.closeTo(12, 1) });
});

test.each([
  ["off", null, false],
  ["course", 20, true],
  ["home", -60, true],
])(
  "course mode %s gives deviation %p and cue visibility %p",
  (courseMode, courseDeviationDeg, isTurnCueVisible) => {
    expect(deriveReadings({ courseMode })).toMatchObject({ courseDeviationDeg, isTurnCueVisible });
  }
);

test("an unreliable track gives no deviation", () => {
  expect(deriveReadings({ isTrackReliable: false }).courseDeviationDeg).toBeNull();
});

test("the magnetic bearing to home is the true bearing minus the variation", () => {
  expect(deriveReadings({ trackReference: "magnetic" }).homeBearingDeg).toBe(355);
});

test.each([
  [10, expect.closeTo(600)],
  [70, expect.closeTo(1200)],
  [100, null],
  [190, null],
])("20 NM from home at 120 kt on track %d° gives the time %p", (trackDeg, expectedTimeS) => {
  expect(deriveReadings({ trackDeg }).homeTimeS).toEqual(expectedTimeS);
});

test.each([
  [0.49, false],
  [0.5, true],
])("at %d NM from home the cue's visibility is %p", (distanceNm, expected) => {
  expect(deriveReadings({ distanceNm }).isTurnCueVisible).toBe(expected);
});

test("the home values are stale without a good fix", () => {
  expect(deriveReadings({ gpsQuality: "stale" }).isHomeStale).toBe(true);
});
