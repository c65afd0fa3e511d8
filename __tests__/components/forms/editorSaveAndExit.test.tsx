import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import {
  AIRCRAFT_URL,
  isEditorOpen,
  LIMITS_URL,
  TANKS_URL,
  typeText,
} from "@/__tests__/components/forms/editorActions";
import {
  advanceTime,
  pressButton,
  readStoredValue,
  renderApp,
} from "@/__tests__/support/renderApp";

const DISCARD_TITLE = "Discard your changes?";

describe.each([
  { initialUrl: AIRCRAFT_URL, label: "Vne", storageKey: "profiles" },
  { initialUrl: LIMITS_URL, label: "CHT maximum", storageKey: "limits:kitfox" },
  { initialUrl: TANKS_URL, label: "Tank 1 capacity", storageKey: "tanks:kitfox" },
])("the editor at $initialUrl", ({ initialUrl, label, storageKey }) => {
  async function openEditedForm() {
    const app = await renderApp({ initialUrl });
    await typeText(label, "125");
    return app;
  }

  test("saves once on a double tap", async () => {
    const app = await openEditedForm();
    app.storage.writeDelayMs = 50;

    await pressButton("Save");
    await pressButton("Saving…");
    await advanceTime(200);

    expect(app.storage.writtenKeys).toEqual([storageKey]);
  });

  test("keeps its values and shows a toast when the write fails", async () => {
    const app = await openEditedForm();
    app.storage.shouldReject = () => true;

    await pressButton("Save");

    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveDisplayValue("125");
  });

  test("closes without a write on Discard", async () => {
    const app = await openEditedForm();

    await pressButton("Back");
    await pressButton("Discard");

    expect(isEditorOpen()).toBe(false);
    expect(app.storage.writtenKeys).toEqual([]);
  });

  test("returns to the pager for an unknown profileId", async () => {
    await renderApp({ initialUrl: initialUrl.replace("kitfox", "unknown") });

    expect(screen.getByTestId("flight-page")).toBeOnTheScreen();
  });
});

test("a second Save after a failed write closes the editor without a confirmation", async () => {
  const app = await renderApp({ initialUrl: AIRCRAFT_URL });
  await typeText("Vne", "125");
  app.storage.shouldReject = () => true;
  await pressButton("Save");
  app.storage.shouldReject = () => false;

  await pressButton("Save");

  expect(readStoredValue(app, "profiles")[0].vne).toBe(125);
  expect(screen.getByTestId("flight-page")).toBeOnTheScreen();
});

test("Keep editing returns to the typed values", async () => {
  await renderApp({ initialUrl: AIRCRAFT_URL });
  await typeText("Vne", "125");

  await pressButton("Back");
  await pressButton("Keep editing");

  expect(screen.queryByText(DISCARD_TITLE)).toBeNull();
  expect(screen.getByLabelText("Vne")).toHaveDisplayValue("125");
});

test("the navigator's back action, which Android's back button dispatches, requires a confirmation", async () => {
  await renderApp({ initialUrl: AIRCRAFT_URL });
  await typeText("Vne", "125");

  await act(async () => router.back());

  expect(screen.getByText(DISCARD_TITLE)).toBeOnTheScreen();
});

test("Back shows no confirmation after an edit has been reverted", async () => {
  await renderApp({ initialUrl: AIRCRAFT_URL });
  await typeText("Vne", "125");
  await typeText("Vne", "120");

  await pressButton("Back");

  expect(screen.getByTestId("flight-page")).toBeOnTheScreen();
});
