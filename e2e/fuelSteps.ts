import { fillInputs, saveEditor, tapAndWait, tapButton } from "@/e2e/setupSteps";

/** Sets 72 L at 18 L/h in tanks named Left and Right. Starts and ends on the engine page. */
export async function setFuel(page) {
  await tapButton(page, "Set fuel");
  await fillInputs(page, { "Fuel in Left": "32", "Fuel in Right": "40", "Cruise burn": "18" });
  await tapAndWait(page.getByRole("radio", { name: "Left", exact: true }));
  await saveEditor(page);
}
