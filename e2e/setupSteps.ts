import { REPEAT_TAP_WINDOW_MS } from "@/domain/input/tapRules";

export function getButton(page, name) {
  return page.getByRole("button", { name, exact: true });
}

/** Taps `locator`, then waits on the page's own timers until the tap guard accepts any next tap. */
export async function tapAndWait(locator) {
  await locator.tap();
  await locator
    .page()
    .evaluate(
      (delayMs) => new Promise((resolve) => setTimeout(() => setTimeout(resolve, delayMs), 0)),
      REPEAT_TAP_WINDOW_MS
    );
}

export function tapButton(page, name) {
  return tapAndWait(getButton(page, name));
}

export function getInput(page, name) {
  return page.getByRole("textbox", { name, exact: true });
}

export async function fillInputs(page, textsByName) {
  for (const [name, text] of Object.entries(textsByName)) {
    await getInput(page, name).fill(text);
  }
}

/** Saves the open editor and waits until it has closed. */
export async function saveEditor(page) {
  await tapButton(page, "Save");
  await page.getByRole("button", { name: "Save", exact: true }).waitFor({ state: "detached" });
}

/** Starts on the first-launch notice and ends on Settings. */
export async function acceptNotice(page) {
  await tapButton(page, "I understand");
  await page.getByRole("button", { name: "Create aircraft" }).waitFor();
}

/** Creates "Kitfox S7", without limits or tanks. Starts and ends on Settings. */
export async function createAircraft(page) {
  await tapButton(page, "Create aircraft");
  await fillInputs(page, {
    Name: "Kitfox S7",
    Registration: "N912KF",
    Vs0: "40",
    Vs1: "45",
    Vfe: "70",
    Vno: "100",
    Vne: "120",
  });
  await saveEditor(page);
}
