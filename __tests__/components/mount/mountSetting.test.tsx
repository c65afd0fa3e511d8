import { screen } from "@testing-library/react-native";
import { pressControl, renderSettings } from "@/__tests__/components/settings/settingsActions";
import { tapTargets } from "@/__tests__/support/gestures";
import {
  advanceTime,
  pressButton,
  readStoredValue,
  relaunchApp,
  renderApp,
} from "@/__tests__/support/renderApp";

const MOVING_MOUNT = { mountFault: "mountMoving" };
/** The flight phase becomes airborne after 5 s at flight speed. */
const TAKEOFF_DETECTION_MS = 6000;

async function flyWithDetectedYoke() {
  const app = await renderApp({ flight: MOVING_MOUNT });
  await advanceTime(TAKEOFF_DETECTION_MS);
  return app;
}

test("selecting Yoke in Settings stores it and passes it to the flight source", async () => {
  const app = await renderSettings();

  await pressControl("radio", "Yoke");

  expect(readStoredValue(app, "settings").mountType).toBe("yoke");
  expect(app.flightSource.mountType).toBe("yoke");
});

test("a stored Yoke reaches the flight source at launch", async () => {
  const app = await renderApp({ storedData: { settings: { mountType: "yoke" } } });

  expect(app.flightSource.mountType).toBe("yoke");
});

test("a detected yoke changes the setting and shows a toast", async () => {
  const app = await flyWithDetectedYoke();

  expect(readStoredValue(app, "settings").mountType).toBe("yoke");
  expect(screen.getByText(/Mount is now Yoke/)).toBeOnTheScreen();
});

describe("after Undo", () => {
  test("a detection in the same flight raises the flag and keeps the setting", async () => {
    const app = await flyWithDetectedYoke();

    await pressButton("Undo");
    await advanceTime(10_000);

    expect(readStoredValue(app, "settings").mountType).toBe("fixed");
    expect(screen.getByRole("button", { name: "MOUNT MOVING" })).toBeOnTheScreen();
  });

  test("a relaunch in the same flight keeps Fixed", async () => {
    const app = await flyWithDetectedYoke();
    await pressButton("Undo");

    await relaunchApp(app, { flight: MOVING_MOUNT });
    await advanceTime(2 * TAKEOFF_DETECTION_MS);

    expect(readStoredValue(app, "settings").mountType).toBe("fixed");
  });

  test("a flight on the next day changes the setting again", async () => {
    const app = await flyWithDetectedYoke();
    await pressButton("Undo");
    await app.unmount();
    jest.setSystemTime(Date.now() + 24 * 3_600_000);

    await renderApp({ storage: app.storage, flight: MOVING_MOUNT });
    await advanceTime(TAKEOFF_DETECTION_MS);

    expect(readStoredValue(app, "settings").mountType).toBe("yoke");
  });

  test("the flag offers Yoke again", async () => {
    const app = await flyWithDetectedYoke();
    await pressButton("Undo");

    await tapTargets("MOUNT MOVING");
    await pressButton("Use Yoke");

    expect(readStoredValue(app, "settings").mountType).toBe("yoke");
  });
});
