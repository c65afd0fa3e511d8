import { simulateCruise } from "@/__tests__/support/simulateCruise";
import { measureTapeErrors, selectValidErrors } from "@/benchmarks/tapes/tapeScoring";
import { replayDisplay } from "@/scripts/replayDisplay";

async function findLargestError(trace, name) {
  return Math.max(...selectValidErrors(await measureTapeErrors(trace), name));
}

function freezeAltitude(trace, startS, endS) {
  const { altitudeM } = trace.fixes.find(({ timeS }) => timeS >= startS);
  const fixes = trace.fixes.map((fix) =>
    fix.timeS >= startS && fix.timeS < endS ? { ...fix, altitudeM } : fix
  );
  return { ...trace, fixes };
}

function selectRows(rows, startS, endS) {
  return rows.filter(({ timeS }) => timeS >= startS && timeS < endS);
}

test("the track is within 1° in a standard-rate turn", async () => {
  const trace = simulateCruise({ getControls: (timeS) => ({ bankDeg: timeS > 25 ? 15 : 0 }) });

  expect(await findLargestError(trace, "trackDeg")).toBeLessThan(1);
});

test("the flight path angle is within 1° through the start of a climb", async () => {
  const trace = simulateCruise({ getControls: (timeS) => ({ pitchDeg: timeS > 30 ? 6 : 0 }) });

  expect(await findLargestError(trace, "flightPathDeg")).toBeLessThan(1);
});

describe("with fixes that report a standstill near sea level from 30 s to 100 s", () => {
  const modifyFix = ({ timeS }) =>
    timeS >= 30 && timeS < 100 ? { speedMps: 0, trueTrackDeg: null, altitudeM: 50 } : {};
  let rows = [];

  beforeAll(async () => {
    rows = await replayDisplay(simulateCruise({ durationS: 120, modifyFix }));
  });

  test("every tape is marked unreliable from 3 s after their start until their end", () => {
    const validRows = selectRows(rows, 33, 100).filter(
      (row) => (row.speedKt ?? row.trueTrackDeg ?? row.altitudeFt ?? row.verticalSpeedFpm) !== null
    );

    expect(validRows).toHaveLength(0);
  });

  test("no false speed reaches the readings, even as an unreliable value", () => {
    const speedsKt = selectRows(rows, 20, 120).map(({ readings }) => readings.groundSpeedKt);

    expect(Math.min(...speedsKt)).toBeGreaterThan(90);
  });

  test("the tapes are valid again afterwards", () => {
    expect(rows.at(-1).readings).toMatchObject({ gpsQuality: "good", isAltitudeReliable: true });
  });
});

test("an altitude that freezes before a gentle climb is marked unreliable before its error reaches 200 ft", async () => {
  const trace = simulateCruise({
    durationS: 250,
    getControls: (timeS) => ({ pitchDeg: Math.min(Math.max((timeS - 40) / 60, 0), 1) }),
  });

  expect(await findLargestError(freezeAltitude(trace, 30, 250), "altitudeFt")).toBeLessThan(200);
});

test("an altitude that converges at 9 m/s while taxiing gives no valid climb", async () => {
  const modifyFix = ({ timeS, altitudeM }) => ({
    altitudeM: altitudeM - 9 * Math.max(15 - timeS, 0),
  });

  const rows = await replayDisplay(simulateCruise({ airspeedMps: 5, modifyFix }));

  expect(Math.max(...rows.map((row) => row.verticalSpeedFpm ?? 0))).toBeLessThan(200);
});

test("an altitude that repeats for 120 s of an 800 fpm climb is marked unreliable before its error reaches 200 ft", async () => {
  const trace = freezeAltitude(
    simulateCruise({ durationS: 170, getControls: () => ({ pitchDeg: 4.7 }) }),
    30,
    150
  );

  expect(await findLargestError(trace, "altitudeFt")).toBeLessThan(200);
});

test("two fixes whose track lags by 2.1° and 2.2° in a 17° turn at 124 kt raise no flag", async () => {
  const trace = simulateCruise({
    airspeedMps: 63.8,
    getControls: (timeS) => ({ bankDeg: timeS > 20 ? 17 : 0 }),
  });
  trace.fixes[35].trueTrackDeg -= 2.1;
  trace.fixes[36].trueTrackDeg -= 2.2;

  const rows = selectRows(await replayDisplay(trace), 30, 50);

  expect(new Set(rows.map(({ status }) => status))).toEqual(new Set(["aided"]));
  expect(Math.max(...rows.map(({ rollDeg }) => Math.abs(rollDeg - 17)))).toBeLessThan(3);
});
