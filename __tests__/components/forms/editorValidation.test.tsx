import { screen } from "@testing-library/react-native";
import {
  AIRCRAFT_URL,
  fillFields,
  NEW_AIRCRAFT_URL,
  typeText,
} from "@/__tests__/components/forms/editorActions";
import { pressButton, renderApp } from "@/__tests__/support/renderApp";
import { createSampleAircraft } from "@/dev/sampleAircraft";

describe("the editor of a new aircraft", () => {
  beforeEach(async () => {
    await renderApp({ initialUrl: NEW_AIRCRAFT_URL });
  });

  test("shows no error for incomplete input or an unvisited field", async () => {
    await fillFields({ Vno: "100" });

    await typeText("Vne", "12");

    expect(screen.queryByRole("alert")).toBeNull();
  });

  test("shows an error on another field when the edited one loses the focus", async () => {
    await fillFields({ Vs0: "70", Vs1: "60" });

    expect(screen.getByRole("alert")).toHaveTextContent("Vs0 must be at or below Vs1 (60 kt).");
  });

  test("clears an error on the keystroke in another field that resolves it", async () => {
    await fillFields({ Vs0: "70", Vs1: "60" });

    await typeText("Vs1", "75");

    expect(screen.queryByRole("alert")).toBeNull();
  });

  test("marks each blank required field on Save", async () => {
    await pressButton("Save");

    expect(screen.getAllByRole("alert", { name: "Required" })).toHaveLength(6);
  });

  test("sets the error as the accessibilityHint of its input", async () => {
    await fillFields({ Vne: "301" });

    expect(screen.getByHintText("Vne must be at most 300 kt.")).toBe(screen.getByLabelText("Vne"));
  });
});

test.each([[["32"]], [["", "3", "32"]]])(
  "shows an order error that the keystrokes %j move to the other field",
  async (texts) => {
    const aircraftList = [createSampleAircraft({ vs0: 35.63 })];
    await renderApp({ initialUrl: AIRCRAFT_URL, storedData: { aircraftList } });
    await fillFields({ Vs1: "30" });
    await pressButton("Save");

    for (const text of texts) {
      await typeText("Vs0", text);
    }

    expect(screen.getByRole("alert")).toHaveTextContent("Vs0 must be at or below Vs1 (30 kt).");
  }
);

test.each([
  ["day", "light"],
  ["dark", "dark"],
  ["night", "dark"],
])("the %s theme uses the %s keyboard", async (theme, expectedAppearance) => {
  await renderApp({ initialUrl: AIRCRAFT_URL, storedData: { settings: { theme } } });

  expect(screen.getByLabelText("Vne")).toHaveProp("keyboardAppearance", expectedAppearance);
});
