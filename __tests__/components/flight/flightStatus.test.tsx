import { act, screen } from "@testing-library/react-native";
import { tapTargets } from "@/__tests__/support/gestures";
import {
  advanceTime,
  getAccessibilityValue,
  pressButton,
  readStoredValue,
  renderApp,
} from "@/__tests__/support/renderApp";
import { NO_FIX_FIELDS } from "@/dev/scriptedFlightSource";

describe("GPS", () => {
  test("shows NO GPS and a hint before the first fix", async () => {
    await renderApp({ flight: NO_FIX_FIELDS });

    expect(screen.getByText("NO GPS")).toBeOnTheScreen();
    expect(screen.getByText("Searching for GPS")).toBeOnTheScreen();
  });

  test.each([
    ["denied", "Location is not allowed"],
    ["approximate", "Precise location is off"],
    ["servicesOff", "Location services are off"],
  ])("explains the location access %s", async (locationAccess, expectedTitle) => {
    await renderApp({ locationAccess, flight: NO_FIX_FIELDS });

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test("links to the location services switch when services are off", async () => {
    const app = await renderApp({ locationAccess: "servicesOff" });

    await pressButton("Open settings");

    expect(app.openSystemSettings).toHaveBeenCalledWith("locationServices");
  });

  test("requests a permission that is still undetermined", async () => {
    await renderApp({ locationAccess: "undetermined" });

    await pressButton("Allow location");

    expect(screen.getByText("GPS OK")).toBeOnTheScreen();
  });

  test("marks the last values as unreliable and shows their age after 5 s without a fix", async () => {
    await renderApp({ flight: { fixTimeMs: performance.now(), groundSpeedKt: 96 } });

    await advanceTime(7000);

    expect(screen.getByText("DEGRADED")).toBeOnTheScreen();
    expect(screen.getByText("7 s old")).toBeOnTheScreen();
    expect(getAccessibilityValue("Groundspeed")).toBe("96 knots, unreliable");
    expect(screen.queryByLabelText("Turn cue")).toBeNull();
  });

  test("shows an unreliable ±0 when the accuracy is worse than 50 m", async () => {
    await renderApp({ flight: { gpsAccuracyM: 80 } });

    expect(screen.getByText("DEGRADED")).toBeOnTheScreen();
    expect(getAccessibilityValue("Groundspeed")).toBe("±0 knots, unreliable");
  });

  test("shows a dash and no turn cue for a fix with unknown speed", async () => {
    await renderApp({ flight: { groundSpeedKt: null } });

    expect(getAccessibilityValue("Groundspeed")).toBe("—");
    expect(screen.queryByLabelText("Turn cue")).toBeNull();
  });

  test("shows true track 180.3° as 165° magnetic with 15.1° of east variation", async () => {
    await renderApp({ flight: { trackDeg: 180.3, magneticVariationDeg: 15.1 } });

    expect(getAccessibilityValue("Track")).toBe("165° magnetic");
  });
});

describe("attitude", () => {
  test.each([
    ["aligning", ["ALIGNING"]],
    ["aided", []],
    ["unaided", ["ATT MAY DRIFT"]],
    ["failed", ["ATT FAIL"]],
  ])("the status %s shows the flags %j", async (attitudeStatus, expectedFlags) => {
    await renderApp({ flight: { attitudeStatus } });

    expect(screen.queryAllByText(/^(ALIGNING|ATT )/).map((flag) => flag.props.children)).toEqual(
      expectedFlags
    );
  });

  test("keeps the tapes working when the motion sensor is silent for 1 s", async () => {
    await renderApp({ flight: { motionTimeMs: performance.now(), groundSpeedKt: 96 } });

    await advanceTime(1000);

    expect(screen.getByText("ATT FAIL")).toBeOnTheScreen();
    expect(getAccessibilityValue("Groundspeed")).toBe("96 knots");
  });

  test("flags both attitude and GPS when the source stops emitting", async () => {
    const app = await renderApp();

    app.flightSource.script = () => null;
    await advanceTime(5000);

    expect(screen.getByText("ATT FAIL")).toBeOnTheScreen();
    expect(screen.getByText("DEGRADED")).toBeOnTheScreen();
  });

  test("shows no earlier values after a return from the background", async () => {
    const app = await renderApp();
    app.flightSource.script = () => null;

    await act(async () => app.lifecycle.setState("background"));
    await act(async () => app.lifecycle.setState("active"));

    expect(screen.getByText("ALIGNING")).toBeOnTheScreen();
    expect(screen.getByText("NO GPS")).toBeOnTheScreen();
  });
});

describe("a demo that was left on", () => {
  const storedData = { settings: { demoMode: true } };

  test("shows at launch that GPS is ignored", async () => {
    await renderApp({ storedData });

    expect(screen.getByText("GPS is ignored.")).toBeOnTheScreen();
  });

  test("does not subscribe to the device's sensors", async () => {
    const app = await renderApp({ storedData });

    expect(app.flightSource.listeners.size).toBe(0);
  });

  test("ends through the DEMO chip", async () => {
    const app = await renderApp({ storedData });
    await pressButton("Keep demo");

    await tapTargets("DEMO");
    await pressButton("Exit demo");

    expect(screen.getByText("GPS OK")).toBeOnTheScreen();
    expect(readStoredValue(app, "settings").demoMode).toBe(false);
  });
});
