import { screen } from "@testing-library/react-native";
import { pressControl, renderSettings } from "@/__tests__/components/settings/settingsActions";
import { advanceTime, pressButton, readStoredValue } from "@/__tests__/support/renderApp";
import { NO_FIX_FIELDS } from "@/dev/scriptedFlightSource";

const DEMO_QUESTION = "Start the demo while moving?";

describe("Sound", () => {
  test("is on by default", async () => {
    await renderSettings();

    expect(screen.getByRole("switch", { name: "Sound" })).toBeChecked();
  });

  test("is stored when turned off", async () => {
    const app = await renderSettings();

    await pressControl("switch", "Sound");

    expect(readStoredValue(app, "settings").isSoundEnabled).toBe(false);
  });

  test.each(["warning", "caution"])("has a button that plays the %s", async (level) => {
    const app = await renderSettings();

    await pressButton(`Test ${level} sound`);

    expect(app.playAlertSound.mock.calls).toEqual([[level]]);
  });

  test("cannot be tested while it is off", async () => {
    await renderSettings({ storedData: { settings: { isSoundEnabled: false } } });

    expect(screen.getByRole("button", { name: "Test warning sound" })).toBeDisabled();
  });

  test("shows a toast when playback fails", async () => {
    await renderSettings({ playAlertSound: () => Promise.reject(new Error("Injected failure")) });

    await pressButton("Test warning sound");
    await advanceTime(100);

    expect(screen.getByText(/^Could not play the sound/)).toBeOnTheScreen();
  });
});

describe("the Demo mode switch", () => {
  test.each([
    [20, true],
    [21, false],
  ])(
    "at %d kt starts the demo without a confirmation: %s",
    async (groundSpeedKt, expectedDemoMode) => {
      const app = await renderSettings({ flight: { groundSpeedKt } });

      await pressControl("switch", "Demo mode");

      expect(readStoredValue(app, "settings").demoMode).toBe(expectedDemoMode);
    }
  );

  test("requires a confirmation in flight without GPS", async () => {
    const app = await renderSettings();
    await advanceTime(6000);
    app.flightSource.script = () => NO_FIX_FIELDS;
    await advanceTime(1000);

    await pressControl("switch", "Demo mode");

    expect(screen.getByText(DEMO_QUESTION)).toBeOnTheScreen();
  });

  test.each([
    ["Start demo", true],
    ["Keep live data", false],
  ])("after the answer %s, demoMode is %s", async (answer, expectedDemoMode) => {
    const app = await renderSettings();
    await pressControl("switch", "Demo mode");

    await pressButton(answer);

    expect(readStoredValue(app, "settings").demoMode).toBe(expectedDemoMode);
  });

  test("ends the demo in flight without a confirmation", async () => {
    const app = await renderSettings();
    await advanceTime(6000);
    await pressControl("switch", "Demo mode");
    await pressButton("Start demo");

    await pressControl("switch", "Demo mode");

    expect(readStoredValue(app, "settings").demoMode).toBe(false);
  });
});

test("the screen stays on in Settings in flight", async () => {
  const app = await renderSettings();

  await advanceTime(6000);

  expect(app.wakeLocks.size).toBe(1);
});
