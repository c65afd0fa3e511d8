import { fireEvent, screen } from "@testing-library/react-native";
import { fillFields, isEditorOpen } from "@/__tests__/components/forms/editorActions";
import { renderFuelPage, TIME_LABEL } from "@/__tests__/components/fuel/renderFuel";
import { pressControl } from "@/__tests__/components/settings/settingsActions";
import {
  advanceTime,
  getAccessibilityValue,
  pressButton,
  readStoredValue,
  renderApp,
} from "@/__tests__/support/renderApp";
import { createSampleAircraft } from "@/dev/sampleAircraft";

const WORKED_CASE_TEXTS = { "Fuel in Left": "32", "Fuel in Right": "40", "Cruise burn": "18" };

async function openSheet(options = {}) {
  const app = await renderFuelPage(options);
  await pressButton("Set fuel");
  return app;
}

function getText(label) {
  return screen.getByLabelText(label).props.value;
}

test("the header shows the total and the time to reserve before saving", async () => {
  await openSheet({ fuel: null });

  await fillFields(WORKED_CASE_TEXTS);
  await pressButton("Hide keyboard");

  expect(screen.getByText(/^72\sL aboard$/)).toBeOnTheScreen();
  expect(screen.getByText(/^3:30\sto reserve$/)).toBeOnTheScreen();
});

test("Save shows the entry on the engine page", async () => {
  await openSheet({ fuel: null });
  await fillFields(WORKED_CASE_TEXTS);
  await pressControl("radio", "Right");

  await pressButton("Save");

  expect([TIME_LABEL, "Right tank estimate"].map(getAccessibilityValue)).toEqual([
    "3:30 to reserve",
    "40 L, 100%, feeding",
  ]);
});

test.each([
  ["All", { feedingTankId: null }],
  ["45", { reminderMin: 45 }],
])("the option %s is stored as %j", async (option, expectedFields) => {
  const app = await openSheet();
  await pressControl("radio", option);

  await pressButton("Save");

  expect(readStoredValue(app, "fuel:kitfox")).toMatchObject(expectedFields);
});

test("Save requires a feeding tank", async () => {
  await openSheet({ fuel: null });
  await fillFields(WORKED_CASE_TEXTS);

  await pressButton("Save");

  expect(screen.getByRole("alert")).toHaveTextContent("Choose which tank feeds.");
});

test("selecting a feeding tank clears its error", async () => {
  await openSheet({ fuel: null });
  await fillFields(WORKED_CASE_TEXTS);
  await pressButton("Save");

  await pressControl("radio", "Left");

  expect(screen.queryByRole("alert")).toBeNull();
});

test.each([
  ["More fuel in Left", "33"],
  ["Less fuel in Left", "31"],
  ["Fill Left", "40"],
])("%s changes 32 to %s", async (label, expectedText) => {
  await openSheet();

  await pressButton(label);

  expect(getText("Fuel in Left")).toBe(expectedText);
});

test("a screen reader adjusts the slider by one step", async () => {
  await openSheet();

  await fireEvent(screen.getByLabelText("Left level"), "accessibilityAction", {
    nativeEvent: { actionName: "decrement" },
  });

  expect(getText("Fuel in Left")).toBe("31");
});

test("invalid input gets an inline error, and nothing is lost or saved", async () => {
  const app = await openSheet({ fuel: null });
  await fillFields({ ...WORKED_CASE_TEXTS, "Fuel in Left": "45" });
  await pressControl("radio", "Left");

  await pressButton("Save");

  expect(screen.getByRole("alert")).toHaveTextContent(/^Fuel in Left must be at most 40\sL\.$/);
  expect(Object.keys(WORKED_CASE_TEXTS).map(getText)).toEqual(["45", "40", "18"]);
  expect(readStoredValue(app, "fuel:kitfox")).toBeUndefined();
});

test("Full clears the error of its tank", async () => {
  await openSheet();
  await fillFields({ "Fuel in Left": "45" });

  await pressButton("Fill Left");

  expect(screen.queryByRole("alert")).toBeNull();
});

test("a failed write keeps the sheet open with its values", async () => {
  const app = await openSheet();
  app.storage.shouldReject = (operation) => operation === "set";
  await fillFields({ "Fuel in Left": "37,5" });

  await pressButton("Save");

  expect(screen.getByText(/^Could not save the fuel\./)).toBeOnTheScreen();
  expect(getText("Fuel in Left")).toBe("37,5");
});

test("the inputs are locked during a slow write", async () => {
  const app = await openSheet();
  app.storage.writeDelayMs = 4000;

  await pressButton("Save");

  expect(screen.getByLabelText("Fuel in Left")).toBeDisabled();
});

test("Close requires a confirmation to discard a change", async () => {
  await openSheet();
  await pressButton("Fill Left");

  await pressButton("Close");
  await pressButton("Discard");

  expect(getAccessibilityValue("Estimated total fuel")).toBe("72 L");
});

test("Close requires no confirmation when only the estimate has changed", async () => {
  await openSheet({ fuel: { burnLph: 500 }, flight: { groundSpeedKt: 10 } });
  await advanceTime(10_000);

  await pressButton("Close");

  expect(isEditorOpen()).toBe(false);
});

test("a link to the sheet redirects to the tanks editor while a capacity is missing", async () => {
  await renderApp({
    storedData: { aircraftList: [createSampleAircraft({ tankCapacities: { Main: null } })] },
    initialUrl: "/aircraft/kitfox/fuel",
  });

  expect(screen.getByLabelText("Tank 1 capacity")).toBeOnTheScreen();
});
