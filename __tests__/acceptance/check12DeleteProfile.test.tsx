import { screen } from "@testing-library/react-native";
import { renderSettings } from "@/__tests__/components/settings/settingsActions";
import { pressButton, readStoredValue, swipeRight } from "@/__tests__/support/renderApp";

test("acceptance check 12: deleting the active profile removes its records and shows the empty state", async () => {
  const app = await renderSettings();
  expect(readStoredValue(app, "tanks:kitfox")).toHaveLength(2);

  await pressButton("Options for Kitfox S7");
  await pressButton("Delete");
  expect(screen.getByText("Delete Kitfox S7?")).toBeOnTheScreen();
  await pressButton("Delete");

  expect(readStoredValue(app, "profiles")).toEqual([]);
  expect(readStoredValue(app, "limits:kitfox")).toBeUndefined();
  expect(readStoredValue(app, "tanks:kitfox")).toBeUndefined();
  expect(readStoredValue(app, "settings").activeProfileId).toBeNull();
  expect(screen.getByText("No aircraft yet")).toBeOnTheScreen();
  await swipeRight(2);
  expect(screen.getByText("Create an aircraft in Settings")).toBeOnTheScreen();
});
