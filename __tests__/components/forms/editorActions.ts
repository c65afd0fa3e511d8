import { fireEvent, screen } from "@testing-library/react-native";
import { advanceTime } from "@/__tests__/support/renderApp";

export const NEW_AIRCRAFT_URL = "/aircraft/new";
export const AIRCRAFT_URL = "/aircraft/kitfox";
export const LIMITS_URL = "/aircraft/kitfox/limits";
export const TANKS_URL = "/aircraft/kitfox/tanks";

export const VALID_AIRCRAFT_TEXTS = {
  Name: "Sling 2",
  Vs0: "40",
  Vs1: "45",
  Vfe: "85",
  Vno: "110",
  Vne: "135",
};

/** Focuses the input `label` and replaces its text. The input keeps the focus. */
export async function typeText(label, text) {
  await fireEvent(screen.getByLabelText(label), "focus");
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await typeText(label, text);
    await fireEvent(screen.getByLabelText(label), "blur");
    await advanceTime(0);
  }
}

export function isEditorOpen() {
  return screen.queryByRole("button", { name: "Save" }) !== null;
}
