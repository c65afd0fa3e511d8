import { screen } from "@testing-library/react-native";
import { tapTargets, tapTargetsWithoutRender } from "@/__tests__/support/gestures";
import {
  getAccessibilityValue,
  readStoredValue,
  relaunchApp,
  renderApp,
} from "@/__tests__/support/renderApp";

async function openAltitudeSelector(flight = {}) {
  const app = await renderApp({ flight: { altitudeFt: 3238, ...flight } });
  await tapTargets("GPS altitude");
  return app;
}

test("is off by default and labelled as GPS altitude", async () => {
  await openAltitudeSelector();

  expect(screen.getByText("Off")).toBeOnTheScreen();
  expect(
    screen.getByText("This is GPS altitude, which differs from your altimeter.")
  ).toBeOnTheScreen();
});

test.each([
  [["+100"], 3300],
  [["+1000", "−100"], 4100],
  [["Use current"], 3240],
  [["Type", "5", "5", "0", "0", "Enter"], 5500],
  [["+100", "Clear"], null],
])("at 3238 ft, the keys %j store the bug %p", async (keys, expectedBugFt) => {
  const app = await openAltitudeSelector();

  await tapTargets(...keys);

  expect(readStoredValue(app, "settings").altitudeBugFt).toBe(expectedBugFt);
});

describe("taps that arrive together after a stall", () => {
  test("each step the bug", async () => {
    const app = await openAltitudeSelector();

    await tapTargetsWithoutRender("+100", "+100");

    expect(readStoredValue(app, "settings").altitudeBugFt).toBe(3400);
  });

  test("each add a digit", async () => {
    await openAltitudeSelector();
    await tapTargets("Type");

    await tapTargetsWithoutRender("4", "5", "0");

    expect(screen.getByTestId("keypad-digits")).toHaveTextContent("450");
  });
});

test("disables Use current while the altitude is unreliable", async () => {
  await openAltitudeSelector({ verticalAccuracyM: 80 });

  expect(screen.getByRole("button", { name: "Use current" })).toBeDisabled();
});

test("keeps the bug across a relaunch", async () => {
  const app = await openAltitudeSelector();
  await tapTargets("+1000");

  await relaunchApp(app, { flight: { altitudeFt: 1000 } });

  expect(getAccessibilityValue("GPS altitude")).toBe("1000 feet, bug 4200");
});

test("steps from the displayed altitude while that is unreliable", async () => {
  const app = await openAltitudeSelector({ verticalAccuracyM: 80 });

  await tapTargets("+100");

  expect(readStoredValue(app, "settings").altitudeBugFt).toBe(3300);
});
