import { tapOnPausedClock } from "@/e2e/screenshots/pausedClockSteps";
import type { ScreenState } from "@/e2e/screenshots/screenState";
import { fillInputs } from "@/e2e/setupSteps";

const NEW_AIRCRAFT_PATH = "/aircraft/new";
const AIRCRAFT_PATH = "/aircraft/kitfox";
const LIMITS_PATH = "/aircraft/kitfox/limits";
const TANKS_PATH = "/aircraft/kitfox/tanks";

/** The fraction of a landscape phone's height above its keyboard. */
const KEYBOARD_FREE_FRACTION = 0.46;

/** Returns a `prepare` step that types `textsByName`, then presses the button `buttonName`. */
function fillAndPress(textsByName, buttonName) {
  return async (page) => {
    await fillInputs(page, textsByName);
    await page.getByRole("button", { name: buttonName, exact: true }).dispatchEvent("click");
    await page.clock.runFor(200);
  };
}

/** A browser shows no keyboard, so the window shrinks to the part above one. */
async function showErrorAboveKeyboard(page) {
  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width, height: Math.round(height * KEYBOARD_FREE_FRACTION) });
  await fillAndPress({ "Oil temperature maximum": "266" }, "Save")(page);
}

export const FORM_STATES: ScreenState[] = [
  { name: "editor-aircraft-empty", scenario: "editor-empty", path: NEW_AIRCRAFT_PATH },
  { name: "editor-aircraft-filled", scenario: "editor-filled", path: AIRCRAFT_PATH },
  { name: "editor-aircraft-other-units", scenario: "editor-other-units", path: AIRCRAFT_PATH },
  { name: "editor-aircraft-longest-names", scenario: "editor-longest-names", path: AIRCRAFT_PATH },
  {
    name: "editor-aircraft-errors",
    scenario: "editor-empty",
    path: NEW_AIRCRAFT_PATH,
    prepare: fillAndPress({ Vs0: "70", Vs1: "60", Vne: "120 kt" }, "Save"),
  },
  {
    name: "editor-aircraft-discard",
    scenario: "editor-filled",
    path: AIRCRAFT_PATH,
    prepare: fillAndPress({ Vne: "125" }, "Back"),
  },
  {
    name: "editor-aircraft-failed-save",
    scenario: "editor-failing-storage",
    path: AIRCRAFT_PATH,
    prepare: fillAndPress({ Vne: "125" }, "Save"),
  },
  {
    name: "editor-aircraft-saving",
    scenario: "editor-slow-storage",
    path: AIRCRAFT_PATH,
    prepare: fillAndPress({ Vne: "125" }, "Save"),
  },
  {
    name: "editor-aircraft-unit-change",
    scenario: "editor-filled",
    path: AIRCRAFT_PATH,
    async prepare(page) {
      await fillInputs(page, { Vne: "140" });
      await tapOnPausedClock(page.getByRole("radio", { name: "MPH" }));
    },
  },
  { name: "editor-limits-unread", scenario: "unread-records", path: LIMITS_PATH, elapsedMs: 8000 },
  {
    name: "editor-limits-corrupt",
    scenario: "corrupt-storage",
    path: LIMITS_PATH,
    elapsedMs: 8000,
  },
  {
    name: "editor-limits-green-to-red-line",
    scenario: "editor-other-units",
    path: LIMITS_PATH,
    prepare: fillAndPress(
      { "Oil temperature green high": "245", "Oil temperature maximum": "245" },
      "Save"
    ),
  },
  { name: "editor-limits-empty", scenario: "editor-empty", path: LIMITS_PATH },
  { name: "editor-limits-filled", scenario: "editor-filled", path: LIMITS_PATH },
  { name: "editor-limits-other-units", scenario: "editor-other-units", path: LIMITS_PATH },
  {
    name: "editor-limits-errors",
    scenario: "editor-filled",
    path: LIMITS_PATH,
    prepare: fillAndPress(
      {
        "RPM redline": "580",
        "CHT maximum": "1,350",
        "Oil pressure green high": "110",
        "Oil temperature maximum": "266",
      },
      "Save"
    ),
  },
  {
    name: "editor-limits-above-keyboard",
    scenario: "editor-filled",
    path: LIMITS_PATH,
    prepare: showErrorAboveKeyboard,
  },
  { name: "editor-tanks-empty", scenario: "editor-empty", path: TANKS_PATH },
  { name: "editor-tanks-filled", scenario: "editor-filled", path: TANKS_PATH },
  { name: "editor-tanks-other-units", scenario: "editor-other-units", path: TANKS_PATH },
  { name: "editor-tanks-longest-names", scenario: "editor-longest-names", path: TANKS_PATH },
  {
    name: "editor-tanks-errors",
    scenario: "editor-filled",
    path: TANKS_PATH,
    prepare: fillAndPress(
      { "Tank 1 name": "Left wing inboard", "Tank 2 name": "", "Tank 2 capacity": "4000" },
      "Save"
    ),
  },
];
