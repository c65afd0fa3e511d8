import { screen } from "@testing-library/react-native";
import { performGesture, tapTargets } from "@/__tests__/support/gestures";
import {
  advanceTime,
  pressButton,
  readStoredValue,
  renderApp,
} from "@/__tests__/support/renderApp";

const MEASURED_OFFSET = { pitchDeg: 30, rollDeg: -2 };

async function levelWithMeasurement(mountMeasurement, settings = {}) {
  const app = await renderApp({ storedData: { settings } });
  app.flightSource.mountMeasurement = mountMeasurement;
  await performGesture("Attitude");
  return app;
}

test("a long press applies and stores the measured offset", async () => {
  const app = await levelWithMeasurement({ status: "measured", offset: MEASURED_OFFSET });

  expect(app.flightSource.mountOffset).toEqual(MEASURED_OFFSET);
  expect(readStoredValue(app, "settings")).toMatchObject({
    attitudeOffsetPitch: 30,
    attitudeOffsetRoll: -2,
  });
});

test("Undo restores the previous offset", async () => {
  const app = await levelWithMeasurement(
    { status: "measured", offset: MEASURED_OFFSET },
    { attitudeOffsetPitch: 5 }
  );

  await pressButton("Undo");

  expect(app.flightSource.mountOffset).toEqual({ pitchDeg: 5, rollDeg: 0 });
});

test("refuses with a reason while the device is moving", async () => {
  const app = await levelWithMeasurement({ status: "moving" });

  expect(screen.getByText(/the device is moving/)).toBeOnTheScreen();
  expect(app.storage.writtenKeys).toEqual([]);
});

test("refuses with a reason during the demo", async () => {
  const app = await levelWithMeasurement(
    { status: "measured", offset: MEASURED_OFFSET },
    { demoMode: true }
  );

  expect(screen.getByText("Exit the demo to level the horizon.")).toBeOnTheScreen();
  expect(app.storage.writtenKeys).toEqual([]);
});

test("Try again levels once the aircraft has stopped turning", async () => {
  const app = await levelWithMeasurement({ status: "turning" });
  app.flightSource.mountMeasurement = { status: "measured", offset: MEASURED_OFFSET };

  await pressButton("Try again");

  expect(app.flightSource.mountOffset).toEqual(MEASURED_OFFSET);
});

test("passes the published flight phase to the measurement", async () => {
  const app = await renderApp();
  const measureMountOffset = jest.spyOn(app.flightSource, "measureMountOffset");
  await advanceTime(6000);

  await performGesture("Attitude");

  expect(measureMountOffset).toHaveBeenCalledWith("airborne");
});

test("CHECK LEVEL leads to levelling in flight", async () => {
  const app = await renderApp({ flight: { mountFault: "checkLevel" } });
  app.flightSource.mountMeasurement = { status: "measured", offset: MEASURED_OFFSET };

  await tapTargets("CHECK LEVEL");
  await pressButton("Level now");

  expect(app.flightSource.mountOffset).toEqual(MEASURED_OFFSET);
});
