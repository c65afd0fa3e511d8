import { detectUnusualAttitude } from "@/domain/flight/flightFrame";

function isUnusualAfterUpdate(fields, wasUnusual) {
  const readings = { attitudeStatus: "aided", pitchDeg: 0, rollDeg: 0, ...fields };
  return detectUnusualAttitude(readings, wasUnusual);
}

test.each([
  [{ rollDeg: 65 }, false],
  [{ rollDeg: -66 }, true],
  [{ pitchDeg: 30 }, false],
  [{ pitchDeg: 31 }, true],
  [{ pitchDeg: -20 }, false],
  [{ pitchDeg: -21 }, true],
])("from normal flight, %j is unusual: %s", (fields, expected) => {
  expect(isUnusualAfterUpdate(fields, false)).toBe(expected);
});

test.each([
  [{ rollDeg: 62 }, true],
  [{ rollDeg: 59 }, false],
  [{ pitchDeg: 27 }, true],
  [{ pitchDeg: -17 }, true],
])("during a recovery, %j is unusual: %s", (fields, expected) => {
  expect(isUnusualAfterUpdate(fields, true)).toBe(expected);
});

test("the angles of a failed attitude are ignored", () => {
  expect(isUnusualAfterUpdate({ attitudeStatus: "failed", rollDeg: 120 }, true)).toBe(false);
});
