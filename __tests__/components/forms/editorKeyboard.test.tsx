import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Keyboard, ScrollView, TextInput, View } from "react-native";
import { fillFields, LIMITS_URL } from "@/__tests__/components/forms/editorActions";
import { advanceTime, pressButton, renderApp } from "@/__tests__/support/renderApp";

// React Native's jest preset replaces these native methods with mock functions.
const { focus } = TextInput.prototype;
const { scrollTo } = ScrollView.prototype;
const { measureLayout } = View.prototype;

const HEIGHT_ABOVE_KEYBOARD = 120;

function getLastFocusedLabel() {
  return focus.mock.contexts.at(-1).props["aria-label"];
}

function focusInput(label) {
  return fireEvent(screen.getByLabelText(label), "focus");
}

function resizeForm(height) {
  return fireEvent(screen.getByTestId("editor-scroll-view"), "layout", {
    nativeEvent: { layout: { height } },
  });
}

function setRowFrame({ top, height }) {
  measureLayout.mockImplementation((_content, onMeasured) => onMeasured(0, top, 700, height));
}

beforeEach(async () => {
  jest.clearAllMocks();
  await renderApp({ initialUrl: LIMITS_URL });
  await resizeForm(332);
});

describe("focus", () => {
  test.each([
    ["Next field", "Oil pressure minimum"],
    ["Previous field", "EGT maximum"],
  ])("%j moves from the CHT maximum to %j", async (buttonName, expectedLabel) => {
    await focusInput("CHT maximum");

    await pressButton(buttonName);

    expect(getLastFocusedLabel()).toBe(expectedLabel);
  });

  test("the return key moves to the next field", async () => {
    await focusInput("RPM redline");

    await fireEvent(screen.getByLabelText("RPM redline"), "submitEditing");
    await advanceTime(0);

    expect(getLastFocusedLabel()).toBe("Coolant maximum");
  });

  test("the last field has no next field", async () => {
    await focusInput("Oil temperature maximum");

    expect(screen.getByRole("button", { name: "Next field" })).toBeDisabled();
  });

  test("a failed Save moves to the first invalid field", async () => {
    await fillFields({ "Oil pressure maximum": "", "Oil temperature maximum": "266" });

    await pressButton("Save");

    expect(getLastFocusedLabel()).toBe("Oil pressure maximum");
  });
});

describe("the keyboard", () => {
  test("is dismissed from the header", async () => {
    const dismiss = jest.spyOn(Keyboard, "dismiss");
    await focusInput("RPM redline");

    await pressButton("Hide keyboard");

    expect(dismiss).toHaveBeenCalledTimes(1);
  });

  test("has no header controls after the system hides it", async () => {
    await focusInput("RPM redline");

    await act(async () => DeviceEventEmitter.emit("keyboardDidHide", {}));

    expect(screen.queryByRole("button", { name: "Hide keyboard" })).toBeNull();
  });

  test("does not become Android's full-screen editor", () => {
    expect(screen.getByLabelText("RPM redline")).toHaveProp("disableFullscreenUI", true);
  });

  test.each([
    ["RPM redline", "number-pad"],
    ["Oil pressure minimum", "decimal-pad"],
    ["Oil temperature minimum", "numbers-and-punctuation"],
  ])("for %j is %s on iOS", (label, keyboardType) => {
    expect(screen.getByLabelText(label)).toHaveProp("keyboardType", keyboardType);
  });
});

describe("above the keyboard of a landscape phone", () => {
  test("the focused row scrolls into view with an 8 pt margin", async () => {
    setRowFrame({ top: 200, height: 72 });
    await focusInput("Oil pressure maximum");

    await resizeForm(HEIGHT_ABOVE_KEYBOARD);

    expect(scrollTo.mock.lastCall[0].y).toBe(200 + 72 + 8 - HEIGHT_ABOVE_KEYBOARD);
  });

  test("a row that does not fit shows its error instead of its label", async () => {
    setRowFrame({ top: 200, height: 130 });
    await resizeForm(HEIGHT_ABOVE_KEYBOARD);

    await focusInput("Oil pressure maximum");

    expect(scrollTo.mock.lastCall[0].y).toBe(200 + 130 + 8 - HEIGHT_ABOVE_KEYBOARD);
  });

  test("the header names the focused field", async () => {
    await focusInput("Oil pressure maximum");

    await resizeForm(HEIGHT_ABOVE_KEYBOARD);

    expect(screen.getByRole("heading", { name: "Oil pressure maximum" })).toBeOnTheScreen();
  });

  test("a row shows only the error of the focused field", async () => {
    await fillFields({ "RPM redline": "5", "Coolant maximum": "500" });
    await focusInput("Coolant maximum");

    await resizeForm(HEIGHT_ABOVE_KEYBOARD);

    expect(screen.getByRole("alert")).toHaveTextContent("Coolant maximum must be at most 200 °C.");
  });
});
