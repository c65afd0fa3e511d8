import { screen } from "@testing-library/react-native";
import { isEditorOpen, LIMITS_URL, TANKS_URL } from "@/__tests__/components/forms/editorActions";
import { renderSettings } from "@/__tests__/components/settings/settingsActions";
import { createStorage } from "@/__tests__/storage/launchStores";
import { pressButton, readStoredValue, renderApp } from "@/__tests__/support/renderApp";
import { createSampleAircraft } from "@/dev/sampleAircraft";

/** Rejects the first `rejectionCount` reads of `rejectedKey`. */
function createFailingStorage(rejectedKey, rejectionCount = 1, storedData = {}) {
  const storage = createStorage(storedData);
  let readCount = 0;
  storage.shouldReject = (operation, key) => {
    readCount += Number(operation === "get" && key === rejectedKey);
    return operation === "get" && key === rejectedKey && readCount <= rejectionCount;
  };
  return storage;
}

test("accepting the notice after a rejected read of settings keeps them", async () => {
  const settings = { speedUnit: "mph", attitudeOffsetPitch: 20, activeProfileId: "kitfox" };
  const app = await renderApp({ storage: createFailingStorage("settings", 1, { settings }) });

  await pressButton("I understand");

  expect(readStoredValue(app, "settings")).toMatchObject(settings);
});

describe("Settings", () => {
  test("reports settings that are still unread", async () => {
    await renderApp({ storage: createFailingStorage("settings", 2) });

    await pressButton("I understand");

    expect(screen.getByText("Could not read your settings")).toBeOnTheScreen();
  });

  test("offers no Undo to the default offset while the settings are unread", async () => {
    const settings = { attitudeOffsetPitch: 20 };
    await renderApp({ storage: createFailingStorage("settings", 2, { settings }) });
    await pressButton("I understand");

    await pressButton("Level now");

    expect(screen.queryByRole("button", { name: "Undo" })).toBeNull();
  });

  test.each([
    ["limits:kitfox", "Engine limits could not be read"],
    ["tanks:kitfox", "Tanks could not be read"],
  ])("reports on the card that %s is unread", async (key, expectedHint) => {
    await renderSettings({ storage: createFailingStorage(key) });

    expect(screen.getByText(expectedHint)).toBeOnTheScreen();
  });

  test("does not present an unread list as empty", async () => {
    await renderSettings({ storage: createFailingStorage("profiles") });

    expect(screen.getByText("Could not read your aircraft")).toBeOnTheScreen();
    expect(screen.queryByText("No aircraft yet")).toBeNull();
  });

  test("deletes an unreadable aircraft after a confirmation", async () => {
    const { profile } = createSampleAircraft();
    const profiles = JSON.stringify([profile, { id: "zenith", name: "Zenith" }]);
    const app = await renderSettings({ storedData: { rawEntries: { profiles } } });

    await pressButton("Delete Zenith");
    await pressButton("Delete");

    expect(readStoredValue(app, "profiles")).toEqual([profile]);
  });
});

describe.each([
  [LIMITS_URL, "limits:kitfox", "RPM redline", "5800"],
  [TANKS_URL, "tanks:kitfox", "Tank 2 name", "Right"],
])("the editor at %s", (initialUrl, key, label, storedText) => {
  test("reads an unread record when it opens", async () => {
    await renderApp({ initialUrl, storage: createFailingStorage(key) });

    expect(screen.getByLabelText(label)).toHaveDisplayValue(storedText);
  });

  test("renders no form while the read is rejected", async () => {
    await renderApp({ initialUrl, storage: createFailingStorage(key, 2) });

    expect(isEditorOpen()).toBe(false);
  });

  test("shows the stored values after Try again", async () => {
    await renderApp({ initialUrl, storage: createFailingStorage(key, 2) });

    await pressButton("Try again");

    expect(screen.getByLabelText(label)).toHaveDisplayValue(storedText);
  });

  test("reports a corrupt record", async () => {
    await renderApp({ initialUrl, storedData: { rawEntries: { [key]: "{" } } });

    expect(screen.getByText(/are damaged$/)).toBeOnTheScreen();
  });
});

describe("the flight page", () => {
  test("does not prompt to create an aircraft while the list is unread", async () => {
    await renderApp({ storage: createFailingStorage("profiles") });

    expect(screen.queryByText("Create an aircraft in Settings")).toBeNull();
  });

  test("shows the instruments after Try again", async () => {
    await renderApp({ storage: createFailingStorage("profiles") });

    await pressButton("Try again");

    expect(screen.getByText("GPS OK")).toBeOnTheScreen();
  });

  test("prompts to select an aircraft when none of the listed ones is active", async () => {
    await renderApp({ storedData: { settings: { activeProfileId: null } } });

    expect(screen.getByText(/select one of your aircraft/)).toBeOnTheScreen();
  });
});
