import { screen } from "@testing-library/react-native";
import { renderSettings } from "@/__tests__/components/settings/settingsActions";
import { pressButton, readStoredValue, swipeRight } from "@/__tests__/support/renderApp";

async function requestDeletion() {
  const app = await renderSettings();
  await pressButton("Options for Kitfox S7");
  await pressButton("Delete");
  return app;
}

async function deleteActiveProfile() {
  const app = await requestDeletion();
  await pressButton("Delete");
  return app;
}

describe("acceptance check 12: deleting the active profile with two tanks", () => {
  test("requires a confirmation before it removes any record", async () => {
    const app = await requestDeletion();

    expect(screen.getByText("Delete Kitfox S7?")).toBeOnTheScreen();
    expect(readStoredValue(app, "tanks:kitfox")).toHaveLength(2);
  });

  test("removes the profile", async () => {
    expect(readStoredValue(await deleteActiveProfile(), "profiles")).toEqual([]);
  });

  test.each(["limits:kitfox", "tanks:kitfox"])("removes the key %s", async (key) => {
    expect(readStoredValue(await deleteActiveProfile(), key)).toBeUndefined();
  });

  test("clears activeProfileId", async () => {
    expect(readStoredValue(await deleteActiveProfile(), "settings").activeProfileId).toBeNull();
  });

  test("shows the empty state in Settings", async () => {
    await deleteActiveProfile();

    expect(screen.getByText("No aircraft yet")).toBeOnTheScreen();
  });

  test("shows the prompt on the flight display", async () => {
    await deleteActiveProfile();
    await swipeRight(2);

    expect(screen.getByText("Create an aircraft in Settings")).toBeOnTheScreen();
  });
});
