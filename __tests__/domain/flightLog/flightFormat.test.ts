import { createSampleFlight } from "@/dev/sampleFlights";
import {
  calculateGoalProgress,
  calculateTotalMin,
  formatFlightDates,
  formatFlightTimes,
  formatHours,
} from "@/domain/flightLog/flightFormat";
import { createFlightRows } from "@/domain/flightLog/flightRows";

function createFlightAt(localDate, fields = {}) {
  const takeoffEpochMs = new Date(localDate).getTime();
  return createSampleFlight(0, { id: localDate, takeoffEpochMs, ...fields });
}

function createSummary(durationMin, goalHours, priorHours = null) {
  return { flightCount: 1, durationMin, goalHours, priorHours };
}

test("the displayed landing is the displayed take-off plus the displayed duration", () => {
  const flight = createFlightAt("2026-10-17T09:42:50", { durationMs: 84.4 * 60_000 });
  expect(formatFlightTimes(flight)).toMatchObject({
    takeoff: "09:42",
    duration: "1:24",
    landing: "11:06",
  });
});

test("a correction does not move the recorded landing", () => {
  const flight = createFlightAt("2026-10-17T09:42", { correctedDurationMin: 120 });
  expect(formatFlightTimes(flight)).toMatchObject({ duration: "2:00", landing: "11:06" });
});

test("a flight across midnight has the date of its take-off", () => {
  expect(formatFlightDates(createFlightAt("2026-10-31T23:30")).fullDate).toBe(
    "Saturday 31 October 2026"
  );
});

test("hours round down to tenths", () => {
  expect(formatHours(2399)).toBe("39.9");
});

test("prior hours add to the total without a rounding error", () => {
  expect(formatHours(calculateTotalMin(createSummary(0, null, 4.1)))).toBe("4.1");
});

test.each([
  [744, null, 27.6],
  [2399, null, 0.1],
  [2400, null, 0],
  [3000, null, 0],
  [744, 20.1, 7.5],
])("%d min and %s prior hours leave %d h of a 40 h goal", (durationMin, priorHours, expected) => {
  expect(calculateGoalProgress(createSummary(durationMin, 40, priorHours)).remainingHours).toBe(
    expected
  );
});

describe("createFlightRows", () => {
  const rows = createFlightRows(
    ["2026-10-17T09:00", "2026-10-01T00:10", "2026-09-30T23:50", "2025-09-02T12:00"].map((date) =>
      createFlightAt(date)
    )
  );

  test("puts each local month's total before its flights", () => {
    expect(rows.map((row) => row.durationMin ?? row.kind)).toEqual([
      168,
      "flight",
      "flight",
      84,
      "flight",
      84,
      "flight",
    ]);
  });

  test("numbers the flights from the oldest", () => {
    expect(rows.flatMap((row) => row.flightNumber ?? [])).toEqual([4, 3, 2, 1]);
  });
});
