import { act, fireEvent, screen } from "@testing-library/react-native";
import { pressControl, renderSettings } from "@/__tests__/components/settings/settingsActions";
import {
  advanceTime,
  pressButton,
  readStoredValue,
  TABLET_SIZE,
} from "@/__tests__/support/renderApp";
import { createSampleAircraft } from "@/dev/sampleAircraft";
import { SETTINGS_SCENARIOS } from "@/dev/scenarios/settingsScenarios";

const FULL_LIST = { storedData: SETTINGS_SCENARIOS["settings-profile-limit"].storedData };

function renderTwoAircraft() {
  const zenith = createSampleAircraft({ id: "zenith", name: "Zenith", limits: null });
  return renderSettings({ storedData: { aircraftList: [createSampleAircraft(), zenith] } });
}

test("tapping an aircraft makes it active", async () => {
  const app = await renderTwoAircraft();
  await pressControl("radio", "Zenith");
  expect(screen.getByRole("radio", { name: "Zenith" })).toBeChecked();
  expect(screen.getByRole("radio", { name: "Kitfox S7" })).not.toBeChecked();
  expect(readStoredValue(app, "settings").activeProfileId).toBe("zenith");
});

test("an aircraft without limits shows a hint", async () => {
  await renderTwoAircraft();
  expect(screen.getByRole("radio", { name: "Zenith" })).toHaveTextContent(/Engine limits not set/);
});

test("prompts for a selection while no aircraft is active", async () => {
  await renderSettings({ storedData: { settings: { activeProfileId: null } } });
  expect(screen.getByText("Tap an aircraft to make it active.")).toBeOnTheScreen();
});

test("a tablet shows the active V-speeds in the selected unit", async () => {
  await renderSettings({ windowSize: TABLET_SIZE, storedData: { settings: { speedUnit: "mph" } } });
  expect(screen.getByText("138 MPH")).toBeOnTheScreen();
});

describe("the menu", () => {
  test("opens the editor of its own aircraft", async () => {
    await renderTwoAircraft();
    await pressButton("Options for Zenith");
    await pressButton("Edit aircraft");
    expect(screen.getByDisplayValue("Zenith")).toBeOnTheScreen();
  });

  test("duplicates without activating the copy", async () => {
    await renderTwoAircraft();
    await pressButton("Options for Zenith");
    await pressButton("Duplicate");
    expect(screen.getByRole("radio", { name: "Zenith copy" })).not.toBeChecked();
  });

  test("deletes nothing when the confirmation is cancelled", async () => {
    const app = await renderTwoAircraft();
    await pressButton("Options for Zenith");
    await pressButton("Delete");
    await pressButton("Cancel");
    expect(screen.getByRole("radio", { name: "Zenith" })).toBeOnTheScreen();
    expect(app.storage.writtenKeys).toEqual([]);
  });
});

test.each([
  ["Speeds", "Kitfox S7"],
  ["Engine", "5800"],
  ["Tanks", "Left"],
])("the %s button opens the editor that holds %s", async (buttonName, expectedValue) => {
  await renderSettings();
  await pressButton(buttonName);
  expect(screen.getByDisplayValue(expectedValue)).toBeOnTheScreen();
});

describe("opens one screen", () => {
  test("for two taps on one button before a render", async () => {
    await renderSettings();
    const { onClick } = screen.getByRole("button", { name: "Engine" }).props;
    await act(() => {
      onClick({ nativeEvent: {} });
      onClick({ nativeEvent: {} });
    });
    await advanceTime(0);
    await pressButton("Back");
    expect(screen.getByRole("switch", { name: "Demo mode" })).toBeOnTheScreen();
  });

  test("for a second tap during the transition", async () => {
    await renderSettings();
    const tanksButton = screen.getByRole("button", { name: "Tanks" });
    await pressButton("Engine");
    await fireEvent.press(tanksButton);
    await pressButton("Back");
    expect(screen.getByRole("switch", { name: "Demo mode" })).toBeOnTheScreen();
  });
});

describe("with 100 profiles", () => {
  test("mounts only the first cards", async () => {
    await renderSettings(FULL_LIST);
    expect(screen.getAllByText(/Workshop kit/)).toHaveLength(10);
  });

  test("disables Create aircraft and states the limit", async () => {
    await renderSettings(FULL_LIST);
    expect(screen.getByRole("button", { name: "Create aircraft" })).toBeDisabled();
    expect(screen.getByText(/up to 100 aircraft/)).toBeOnTheScreen();
  });
});
