import {
  INITIAL_ALTITUDE_ALERT,
  stepAltitudeBug,
  updateAltitudeAlert,
} from "@/domain/flight/altitudeAlert";

const BUG_FT = 3000;

function applyAltitudes(altitudesFt) {
  return altitudesFt.reduce(
    (alert, altitudeFt) => updateAltitudeAlert(alert, BUG_FT, altitudeFt),
    INITIAL_ALTITUDE_ALERT
  );
}

test.each([
  [[2899], "approaching"],
  [[2900], "captured"],
  [[2899, 2000], "approaching"],
  [[3000, 3200], "captured"],
  [[3000, 3201], "deviating"],
  [[3000, 2799], "deviating"],
  [[3000, 3201, 3101], "deviating"],
  [[3000, 3201, 3100], "captured"],
  [[3000, null], "captured"],
])(
  "with the bug at 3000 ft, the altitudes %j end in the phase %s",
  (altitudesFt, expectedPhase) => {
    expect(applyAltitudes(altitudesFt).phase).toBe(expectedPhase);
  }
);

test("a new bug must be captured before it can alert", () => {
  expect(updateAltitudeAlert(applyAltitudes([3000]), 4000, 3000).phase).toBe("approaching");
});

test.each([
  [3500, 3240, 100, 3600],
  [null, 3240, 1000, 4200],
  [null, null, 1000, 1000],
  [29_500, 0, 1000, 30_000],
  [-500, 0, -1000, -1000],
])("bug %p at altitude %p steps by %d to %d", (bugFt, altitudeFt, stepFt, expectedFt) => {
  expect(stepAltitudeBug(bugFt, altitudeFt, stepFt)).toBe(expectedFt);
});
