import { screen } from "@testing-library/react-native";
import { tapTargets } from "@/__tests__/support/gestures";
import {
  advanceTime,
  getAccessibilityValue,
  readStoredValue,
  relaunchApp,
  renderApp,
} from "@/__tests__/support/renderApp";

const PARKED = { groundSpeedKt: 0, altitudeFt: 800, latitudeDeg: 44, longitudeDeg: -88 };
const NORTH_OF_HOME = { altitudeFt: 3000, latitudeDeg: 44.2, longitudeDeg: -88 };

async function holdFlight(app, fields, durationMs) {
  app.flightSource.script = () => fields;
  await advanceTime(durationMs);
}

async function selectHomeInFlight() {
  const app = await renderApp({ storedData: { courseDeg: 270 }, flight: PARKED });
  await advanceTime(5000);
  await holdFlight(app, { ...PARKED, groundSpeedKt: 60 }, 8000);
  await holdFlight(app, NORTH_OF_HOME, 2000);
  await tapTargets("Track", "Home", "Done");
  await advanceTime(1000);
  return app;
}

test("Home sets the course to the bearing of the take-off point", async () => {
  await selectHomeInFlight();

  expect(getAccessibilityValue("Course")).toMatch(/180°/);
});

test("the course follows the bearing as the aircraft moves", async () => {
  const app = await selectHomeInFlight();

  await holdFlight(app, { ...NORTH_OF_HOME, latitudeDeg: 44, longitudeDeg: -88.2 }, 2000);

  expect(getAccessibilityValue("Course")).toMatch(/090°/);
});

test("Home leaves the stored course unchanged", async () => {
  const app = await selectHomeInFlight();

  expect(readStoredValue(app, "course").courseDeg).toBe(270);
});

test("Home continues after a restart in flight", async () => {
  await relaunchApp(await selectHomeInFlight(), { flight: NORTH_OF_HOME });
  await advanceTime(10_000);

  expect(getAccessibilityValue("Course")).toMatch(/180°/);
});

test("the stored course returns at the landing", async () => {
  const app = await selectHomeInFlight();

  await holdFlight(app, PARKED, 60_000);

  expect(getAccessibilityValue("Course")).toBe("270° magnetic");
});

test.each([
  ["Home After take-off", { flight: PARKED }],
  ["Home Take-off not seen", { flight: NORTH_OF_HOME }],
  ["Home Not in the demo", { storedData: { settings: { demoMode: true } } }],
])("the key reads %p and is disabled", async (name, options) => {
  await renderApp(options);
  await advanceTime(8000);

  await tapTargets("Course");

  expect(screen.getByRole("button", { name })).toBeDisabled();
});
