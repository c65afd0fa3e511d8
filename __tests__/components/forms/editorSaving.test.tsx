import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import {
  AIRCRAFT_URL,
  isEditorOpen,
  TANKS_URL,
  typeText,
} from "@/__tests__/components/forms/editorActions";
import {
  advanceTime,
  pressButton,
  readStoredValue,
  renderApp,
} from "@/__tests__/support/renderApp";

const WRITE_DURATION_MS = 4000;

async function startSlowSave() {
  const app = await renderApp({ initialUrl: AIRCRAFT_URL });
  app.storage.writeDelayMs = WRITE_DURATION_MS;
  await typeText("Vne", "125");
  await pressButton("Save");
  return app;
}

describe("during a slow write", () => {
  test("the Save button is busy", async () => {
    await startSlowSave();

    expect(screen.getByRole("button", { name: "Saving…" })).toBeBusy();
  });

  test("the inputs accept no edits", async () => {
    await startSlowSave();

    expect(screen.getByLabelText("Vne")).toBeDisabled();
  });

  test("Back reports that the save is in progress", async () => {
    await startSlowSave();

    await pressButton("Back");

    expect(screen.getByText("Still saving")).toBeOnTheScreen();
  });

  test("leaving lets the save complete", async () => {
    const app = await startSlowSave();

    await pressButton("Back");
    await pressButton("Leave");
    await advanceTime(WRITE_DURATION_MS);

    expect(readStoredValue(app, "profiles")[0].vne).toBe(125);
  });

  test("an editor opened after leaving stays open when the save completes", async () => {
    await startSlowSave();
    await pressButton("Back");
    await pressButton("Leave");
    await act(async () => router.navigate(TANKS_URL));

    await advanceTime(WRITE_DURATION_MS);

    expect(isEditorOpen()).toBe(true);
  });
});

test("the inputs accept edits again after a slow write has failed", async () => {
  const app = await startSlowSave();
  app.storage.shouldReject = () => true;

  await advanceTime(2 * WRITE_DURATION_MS);

  expect(screen.getByLabelText("Vne")).toBeEnabled();
});
