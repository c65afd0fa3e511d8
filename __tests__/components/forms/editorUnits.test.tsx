import { fireEvent, screen } from "@testing-library/react-native";
import {
  AIRCRAFT_URL,
  fillFields,
  isEditorOpen,
  LIMITS_URL,
  NEW_AIRCRAFT_URL,
  TANKS_URL,
  VALID_AIRCRAFT_TEXTS,
} from "@/__tests__/components/forms/editorActions";
import {
  advanceTime,
  pressButton,
  readStoredValue,
  renderApp,
} from "@/__tests__/support/renderApp";

async function selectUnit(symbol) {
  await fireEvent.press(screen.getAllByRole("radio", { name: symbol })[0]);
  await advanceTime(0);
}

describe("changing the unit inside an editor", () => {
  test("saves the typed numbers in the new unit", async () => {
    const app = await renderApp({ initialUrl: NEW_AIRCRAFT_URL, storedData: { aircraftList: [] } });
    await fillFields({ ...VALID_AIRCRAFT_TEXTS, Vne: "138.09" });

    await selectUnit("MPH");
    await pressButton("Save");

    expect(readStoredValue(app, "profiles")[0].vne).toBeCloseTo(120, 2);
  });

  test("labels the band preview with the typed numbers", async () => {
    await renderApp({ initialUrl: NEW_AIRCRAFT_URL });
    await fillFields(VALID_AIRCRAFT_TEXTS);

    await selectUnit("MPH");

    const vneLabel = screen.getByTestId("band-label-vne", { includeHiddenElements: true });
    expect(vneLabel).toHaveTextContent("135");
  });

  test("converts an untouched field", async () => {
    await renderApp({ initialUrl: AIRCRAFT_URL });

    await selectUnit("MPH");

    expect(screen.getByLabelText("Vne")).toHaveDisplayValue("138.09");
  });

  test("keeps a typed number that equals the stored one", async () => {
    await renderApp({ initialUrl: AIRCRAFT_URL });
    await fillFields({ Vne: "120" });

    await selectUnit("MPH");

    expect(screen.getByLabelText("Vne")).toHaveDisplayValue("120");
  });

  test("shows a toast that the typed numbers have a new unit", async () => {
    await renderApp({ initialUrl: AIRCRAFT_URL });
    await fillFields({ Vne: "140" });

    await selectUnit("MPH");

    expect(screen.getByText(/are now read as MPH/)).toBeOnTheScreen();
  });

  test("saves every untouched value exactly", async () => {
    const app = await renderApp({ initialUrl: LIMITS_URL });
    const storedLimits = readStoredValue(app, "limits:kitfox");

    await selectUnit("°F");
    await selectUnit("bar");
    await pressButton("Save");

    expect(isEditorOpen()).toBe(false);
    expect(readStoredValue(app, "limits:kitfox")).toEqual(storedLimits);
  });

  test("clears an error that the previous unit caused", async () => {
    await renderApp({ initialUrl: LIMITS_URL });
    await fillFields({ "Oil temperature maximum": "266" });

    await selectUnit("°F");

    expect(screen.queryByText(/must be at most/)).toBeNull();
  });

  test("keeps the typed capacity of a moved tank", async () => {
    await renderApp({ initialUrl: TANKS_URL });
    await fillFields({ "Tank 1 capacity": "13" });
    await pressButton("Move tank 1 down");

    await selectUnit("US gal");

    expect(screen.getByLabelText("Tank 1 capacity")).toHaveDisplayValue("10.57");
    expect(screen.getByLabelText("Tank 2 capacity")).toHaveDisplayValue("13");
  });

  test("converts the tank that follows a deleted, edited one", async () => {
    await renderApp({ initialUrl: TANKS_URL });
    await fillFields({ "Tank 1 capacity": "13" });
    await pressButton("Delete tank 1");

    await selectUnit("US gal");

    expect(screen.getByLabelText("Tank 1 capacity")).toHaveDisplayValue("10.57");
  });

  test("does not count as an unsaved change", async () => {
    await renderApp({ initialUrl: TANKS_URL });

    await selectUnit("US gal");
    await pressButton("Back");

    expect(isEditorOpen()).toBe(false);
  });
});
