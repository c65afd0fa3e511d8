import { screen } from "@testing-library/react-native";
import {
  advanceTime,
  getAccessibilityValue,
  pressButton,
  renderApp,
} from "@/__tests__/support/renderApp";
import { createManualLifecycle } from "@/dev/manualLifecycle";
import { createSimulatedFlightSource } from "@/dev/sensors/simulatedFlightSource";
import { systemClock } from "@/utils/systemClock";

describe("acceptance check 9: denied permission", () => {
  let app = null;

  beforeEach(async () => {
    const environment = { clock: systemClock, lifecycle: createManualLifecycle() };
    app = await renderApp({
      flightSource: createSimulatedFlightSource(environment, { locationAccess: "denied" }),
    });
    await advanceTime(3000);
  });

  test("shows NO GPS", () => {
    expect(screen.getByText("NO GPS")).toBeOnTheScreen();
  });

  test("shows a dash on both tapes", () => {
    expect(["Groundspeed", "GPS altitude"].map(getAccessibilityValue)).toEqual(["—", "—"]);
  });

  test("links to the system settings", async () => {
    await pressButton("Open settings");

    expect(app.openSystemSettings).toHaveBeenCalledTimes(1);
  });
});
