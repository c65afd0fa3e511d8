import { createVerticalSpeedFilter } from "@/domain/sensors/verticalSpeed";

function runFilter({ altitudesFt, timesS = [...altitudesFt.keys()], firstAccurateIndex = 0 }) {
  const filter = createVerticalSpeedFilter();
  return altitudesFt.map((altitudeFt, index) =>
    filter.addAltitude({
      timeS: timesS[index],
      altitudeFt,
      isAccurate: index >= firstAccurateIndex,
    })
  );
}

test("is unknown until the window spans 2 s", () => {
  expect(runFilter({ altitudesFt: [1000, 1010, 1020] })).toEqual([null, null, 600]);
});

test("rounds a descent of 486 fpm to 490", () => {
  expect(runFilter({ altitudesFt: [1000, 991.9, 983.8, 975.7] }).at(-1)).toBe(-490);
});

test("fits every point of the window, not only its ends", () => {
  const results = runFilter({ altitudesFt: [0, 0, 0, 10, 0], timesS: [0, 0.5, 1, 1.5, 2] });

  expect(results.at(-1)).toBe(120);
});

test("smooths the 180 fpm slope of a single 10 ft step", () => {
  expect(runFilter({ altitudesFt: [0, 0, 0, 0, 10] }).at(-1)).toBe(110);
});

test("returns to 0 within 7 s of levelling off", () => {
  expect(runFilter({ altitudesFt: [0, 10, 20, 30, 30, 30, 30, 30, 30, 30, 30] }).at(-1)).toBe(0);
});

test("continues across one missed fix", () => {
  const results = runFilter({ altitudesFt: [0, 10, 20, 40, 50], timesS: [0, 1, 2, 4, 5] });

  expect(results.slice(2)).toEqual([600, 600, 600]);
});

test("resets its window after a gap", () => {
  const results = runFilter({ altitudesFt: [0, 10, 20, 90, 90, 90], timesS: [0, 1, 2, 8, 9, 10] });

  expect(results.slice(3)).toEqual([null, null, 0]);
});

test("resets its window after the clock steps backwards", () => {
  const results = runFilter({
    altitudesFt: [0, 10, 20, 30, 40, 50],
    timesS: [60, 61, 62, 3, 4, 5],
  });

  expect(results.slice(3)).toEqual([null, null, 600]);
});

test("shows no climb for the altitude jump of a converging receiver", () => {
  const results = runFilter({ altitudesFt: [0, 0, 0, 400, 400, 400], firstAccurateIndex: 3 });

  expect(results.slice(3)).toEqual([null, null, 0]);
});
