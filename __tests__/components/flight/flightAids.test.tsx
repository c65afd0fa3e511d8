import { act, screen } from "@testing-library/react-native";
import { pressControl } from "@/__tests__/components/settings/settingsActions";
import {
  advanceTime,
  getAccessibilityValue,
  pressButton,
  renderApp,
  swipeLeft,
  swipeRight,
} from "@/__tests__/support/renderApp";
import { DEMO_GUARD_TEXT } from "@/i18n/currentFlightText";

describe("altitude bug", () => {
  async function captureThenFly(fields) {
    const app = await renderApp({
      storedData: { settings: { altitudeBugFt: 3000 } },
      flight: { altitudeFt: 3000 },
    });
    app.flightSource.script = () => fields;
    await advanceTime(3000);
    return app;
  }

  test("gives a cue and one pulse after leaving a captured altitude", async () => {
    const app = await captureThenFly({ altitudeFt: 3250 });

    expect(getAccessibilityValue("GPS altitude")).toBe("3250 feet, bug 3000, ALT HIGH");
    expect(app.triggerHapticPulse).toHaveBeenCalledTimes(1);
  });

  test("gives no cue on a stale fix", async () => {
    const app = await captureThenFly({ altitudeFt: 3250, fixTimeMs: performance.now() - 5000 });

    expect(getAccessibilityValue("GPS altitude")).toBe("3250 feet, unreliable, bug 3000");
    expect(app.triggerHapticPulse).not.toHaveBeenCalled();
  });
});

describe("flight timer", () => {
  async function startDemo() {
    await swipeLeft(2);
    await pressControl("switch", "Demo mode");
    await pressButton(DEMO_GUARD_TEXT.confirmLabel);
    await swipeRight(2);
  }

  test("starts 5 s after take-off", async () => {
    await renderApp();

    await advanceTime(15_000);

    expect(screen.getByText("0:00:10")).toBeOnTheScreen();
  });

  test("keeps counting in the background", async () => {
    const app = await renderApp();
    await advanceTime(5000);

    await act(async () => app.lifecycle.setState("background"));
    await advanceTime(600_000);
    await act(async () => app.lifecycle.setState("active"));
    await advanceTime(1000);

    expect(getAccessibilityValue("Flight time")).toMatch(/^0:10:0[01]$/);
  });

  test("starts from zero in the demo", async () => {
    await renderApp();
    await advanceTime(15_000);

    await startDemo();
    await advanceTime(8000);

    expect(getAccessibilityValue("Flight time")).toBe("0:00:02");
  });

  test("does not start the real timer during the demo", async () => {
    await renderApp({ storedData: { settings: { demoMode: true } }, flight: { groundSpeedKt: 0 } });
    await advanceTime(7000);

    await pressButton("Exit demo");
    await advanceTime(1000);

    expect(screen.queryByLabelText("Flight time")).toBeNull();
  });
});

describe("G-meter", () => {
  async function pullUpThenWait(durationMs) {
    const app = await renderApp({ flight: { loadFactorG: 2.4 } });
    app.flightSource.script = () => ({ loadFactorG: 1 });
    await advanceTime(durationMs);
  }

  test("holds the peak after a pull-up", async () => {
    await pullUpThenWait(9000);

    expect(getAccessibilityValue("G-meter")).toBe("1.0 G, peak 2.4");
  });

  test("disappears after 10 s of normal flight", async () => {
    await pullUpThenWait(11_000);

    expect(screen.queryByLabelText("G-meter")).toBeNull();
  });
});
