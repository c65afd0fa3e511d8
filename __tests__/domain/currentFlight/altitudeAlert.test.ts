import {
  getAltitudeBugState,
  INITIAL_ALTITUDE_ALERT,
  updateAltitudeAlert,
} from "@/domain/currentFlight/altitudeAlert";

/** Applies `[bugFt, altitudeFt]` pairs in order, and returns the state after the last. */
function getStateAfter(...steps) {
  const alert = steps.reduce(
    (previousAlert, step) => updateAltitudeAlert(previousAlert, ...step),
    INITIAL_ALTITUDE_ALERT
  );
  return getAltitudeBugState(alert, ...steps.at(-1));
}

test.each([
  [[2899], "approaching"],
  [[2900], "armed"],
  [[2899, 2000], "approaching"],
  [[3000, 3200], "armed"],
  [[3000, 3201], "high"],
  [[3000, 2799], "low"],
  [[3000, 3201, 3101], "high"],
  [[3000, 3201, 3100], "armed"],
  [[3000, null], "armed"],
  [[3000, 2799, null], "armed"],
  [[3000, 2799, null, 2850], "low"],
])("with the bug at 3000 ft, the altitudes %j end as %s", (altitudesFt, expectedState) => {
  expect(getStateAfter(...altitudesFt.map((altitudeFt) => [3000, altitudeFt]))).toBe(expectedState);
});

describe("a change of the bug", () => {
  test("keeps it armed within 200 ft of the new value", () => {
    expect(getStateAfter([3500, 3500], [3500, 3430], [3600, 3430], [3600, 3000])).toBe("low");
  });

  test("disarms it beyond 200 ft of the new value", () => {
    expect(getStateAfter([3500, 3500], [3701, 3500])).toBe("approaching");
  });

  test("ends a deviation within 200 ft of the new value", () => {
    expect(getStateAfter([3500, 3500], [3500, 3250], [3400, 3250])).toBe("armed");
  });

  test("does not arm a bug that was never captured", () => {
    expect(getStateAfter([3500, 3250], [3400, 3250])).toBe("approaching");
  });

  test("without a reliable altitude is assessed at the next reliable one", () => {
    expect(getStateAfter([3500, 3500], [3600, null], [3600, 3450])).toBe("armed");
  });
});

test("turning the bug off disarms it", () => {
  expect(getStateAfter([3500, 3500], [null, 3500], [3500, 3350])).toBe("approaching");
});
