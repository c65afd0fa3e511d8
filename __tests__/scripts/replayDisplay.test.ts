import { simulateCruise } from "@/__tests__/support/simulateCruise";
import { replayDisplay } from "@/scripts/replayDisplay";

test("the status is unaided while the fixes are too inaccurate", async () => {
  const modifyFix = ({ timeS }) => (timeS > 30 ? { horizontalAccuracyM: 80 } : {});

  const rows = await replayDisplay(simulateCruise({ durationS: 32.5, modifyFix }));

  expect(rows.at(-1)).toMatchObject({ status: "unaided", speedKt: null, altitudeFt: null });
});

test("the status stays aided under the reminder of a sustained turn", async () => {
  const rows = await replayDisplay(
    simulateCruise({ durationS: 80, getControls: () => ({ bankDeg: 20 }) })
  );

  expect(rows.at(-1)).toMatchObject({
    status: "aided",
    readings: { attitudeFlag: "sustainedTurn" },
  });
});

test("the status is failed after 1 s of IMU samples with NaN", async () => {
  const trace = simulateCruise({ durationS: 21.1, hasGps: (timeS) => timeS < 20 });
  const imuSamples = trace.imuSamples.map((sample) =>
    sample.timeS > 20 ? { ...sample, specificForceMps2: [Number.NaN, 0, 0] } : sample
  );

  const rows = await replayDisplay({ ...trace, imuSamples });

  expect(rows.at(-1).status).toBe("failed");
});

test("the yoke mount type reaches the readings", async () => {
  const rows = await replayDisplay(simulateCruise({ durationS: 10 }), "yoke");

  expect(rows.at(-1).readings.isYokeMode).toBe(true);
});
