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

test("acceptance check 9: denied permission shows NO GPS, dashes and a link to system settings", async () => {
  const environment = { clock: systemClock, lifecycle: createManualLifecycle() };
  const app = await renderApp({
    flightSource: createSimulatedFlightSource(environment, { locationAccess: "denied" }),
  });
  await advanceTime(3000);

  await pressButton("Open settings");

  expect(screen.getByText("NO GPS")).toBeOnTheScreen();
  expect(getAccessibilityValue("Groundspeed")).toBe("—");
  expect(getAccessibilityValue("GPS altitude")).toBe("—");
  expect(app.openSystemSettings).toHaveBeenCalledTimes(1);
});
