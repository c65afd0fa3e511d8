import { screen } from "@testing-library/react-native";
import {
  fillFields,
  NEW_AIRCRAFT_URL,
  typeText,
  VALID_AIRCRAFT_TEXTS,
} from "@/__tests__/components/forms/editorActions";
import { pressButton, renderApp } from "@/__tests__/support/renderApp";

test("acceptance check 2: Vs1 60 with Vs0 70 shows an inline error and saves nothing", async () => {
  const app = await renderApp({ storedData: { aircraftList: [] }, initialUrl: NEW_AIRCRAFT_URL });

  await typeText("Vs1", "60");
  await typeText("Vs0", "70");
  await pressButton("Save");

  expect(screen.getByText("Vs0 must be at or below Vs1 (60 kt).")).toBeOnTheScreen();
  expect(app.storage.writtenKeys).toEqual([]);
});

test("acceptance check 2: the same speeds block the save of an otherwise complete aircraft", async () => {
  const app = await renderApp({ storedData: { aircraftList: [] }, initialUrl: NEW_AIRCRAFT_URL });

  await fillFields({ ...VALID_AIRCRAFT_TEXTS, Vs1: "60", Vs0: "70" });
  await pressButton("Save");

  expect(screen.getByRole("alert")).toHaveTextContent("Vs0 must be at or below Vs1 (60 kt).");
  expect(app.storage.writtenKeys).toEqual([]);
});
