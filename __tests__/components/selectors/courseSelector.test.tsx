import { act, fireEvent, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { captureFlightCanvas, FLIGHT_LAYOUT } from "@/__tests__/support/flightCanvas";
import { tapTargetAt, tapTargets } from "@/__tests__/support/gestures";
import {
  advanceTime,
  getAccessibilityValue,
  readStoredValue,
  renderApp,
  swipeLeft,
} from "@/__tests__/support/renderApp";
import { PALETTES } from "@/constants/palettes";
import { createScriptedEngineSource } from "@/dev/scriptedEngineSource";
import { NO_FIX_FIELDS } from "@/dev/scriptedFlightSource";
import { systemClock } from "@/utils/systemClock";

async function openCourseDial(flight = {}) {
  const app = await renderApp({
    storedData: { courseDeg: 355 },
    flight: { trackDeg: 70, ...flight },
  });
  await tapTargets("Track");
  return app;
}

test.each([
  [["+1"], 356],
  [["−1", "−10"], 344],
  [["+10"], 5],
  [["Use track 070°"], 70],
  [["Type", "0", "4", "5", "Enter"], 45],
  [["Type", "3", "6", "0", "Enter"], 0],
  [["Type", "1", "8", "Delete digit", "2", "0", "Enter"], 120],
  [["Type", "9", "0", "Cancel"], 355],
])("from 355°, the keys %j store the course %d", async (keys, expectedCourseDeg) => {
  const app = await openCourseDial();

  await tapTargets(...keys);

  expect(readStoredValue(app, "course")).toMatchObject({ courseDeg: expectedCourseDeg });
});

test("a drag to the left edge of the dial sets 270°", async () => {
  const app = await openCourseDial();
  const [, { height }] = screen.getByLabelText("Compass rose").props.style;

  await tapTargetAt("Compass rose", { x: 0, y: 0 }, { x: 0, y: height / 2 });

  expect(readStoredValue(app, "course")).toMatchObject({ courseDeg: 270 });
});

test("rejects a typed course above 360", async () => {
  await openCourseDial();

  await tapTargets("Type", "3", "6", "1");

  expect(screen.getByText("Enter 0 to 360.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Enter" })).toBeDisabled();
});

test("disables Use track while the track is unreliable", async () => {
  await openCourseDial({ groundSpeedKt: 10 });

  expect(screen.getByRole("button", { name: "Use track —" })).toBeDisabled();
});

test("closes after 10 s without input in flight", async () => {
  await openCourseDial();

  await advanceTime(10_000);

  expect(screen.queryByLabelText("Course dial")).toBeNull();
});

test("restarts the timeout on input", async () => {
  await openCourseDial();

  await advanceTime(9000);
  await tapTargets("+1");
  await advanceTime(9000);

  expect(screen.getByLabelText("Course dial")).toBeOnTheScreen();
});

test("stays open on the ground", async () => {
  await openCourseDial({ groundSpeedKt: 10 });

  await advanceTime(15_000);

  expect(screen.getByLabelText("Course dial")).toBeOnTheScreen();
});

test("closes on the Android back button", async () => {
  const addListenerSpy = jest.spyOn(BackHandler, "addEventListener");
  await openCourseDial();
  const [, handleBackPress] = addListenerSpy.mock.lastCall;

  await act(async () => handleBackPress());

  expect(screen.queryByLabelText("Course dial")).toBeNull();
});

test("disables paging while open", async () => {
  await openCourseDial();

  await swipeLeft();
  await tapTargets("Done");

  expect(getAccessibilityValue("Page")).toBe("Flight display");
});

test("applies the course and shows a toast when the write fails", async () => {
  const app = await openCourseDial();
  app.storage.shouldReject = () => true;

  await tapTargets("+1", "Done");

  expect(getAccessibilityValue("Course")).toBe("356° magnetic");
  expect(screen.getByText(/not (be )?save/i)).toBeOnTheScreen();
});

test("closes after 10 s without input while there is no GPS", async () => {
  await openCourseDial(NO_FIX_FIELDS);

  await advanceTime(10_000);

  expect(screen.queryByLabelText("Course dial")).toBeNull();
});

test("a touch in a corner outside the rose leaves the course unchanged", async () => {
  const app = await openCourseDial();

  await tapTargetAt("Compass rose", { x: 0, y: 0 }, { x: 4, y: 4 });

  expect(readStoredValue(app, "course").courseDeg).toBe(355);
});

test("Use track follows the displayed track without delay", async () => {
  const app = await openCourseDial();

  app.flightSource.script = () => ({ trackDeg: 73 });
  await advanceTime(300);

  expect(screen.getByRole("button", { name: "Use track 073°" })).toBeOnTheScreen();
});

test("Reverse sets the reciprocal course", async () => {
  const app = await openCourseDial();

  await tapTargets("Reverse");

  expect(readStoredValue(app, "course").courseDeg).toBe(175);
});

test("Off hides the turn cue", async () => {
  await openCourseDial();

  await tapTargets("Off", "Done");
  await advanceTime(1000);

  expect(screen.queryByLabelText("Turn cue")).toBeNull();
});

test("a course that is off steps from the track", async () => {
  const app = await openCourseDial();

  await tapTargets("Off", "+10");

  expect(readStoredValue(app, "course")).toMatchObject({ courseDeg: 80, isOn: true });
});

test("changing from magnetic to true keeps the direction over the ground", async () => {
  const app = await renderApp({
    storedData: { courseDeg: 165 },
    flight: { magneticVariationDeg: 15.1 },
  });
  await swipeLeft(2);

  await fireEvent.press(screen.getByRole("radio", { name: "True" }));
  await advanceTime(200);

  expect(readStoredValue(app, "course")).toMatchObject({ courseDeg: 180, reference: "true" });
});

test("a tap on a red engine alert closes the dial and opens the engine panel", async () => {
  await renderApp({
    storedData: { settings: { sensorSource: "module" } },
    engineModuleSource: createScriptedEngineSource(systemClock, () => ({ oilPress: 2 })),
  });
  await advanceTime(500);
  await tapTargets("Track");

  await tapTargets(screen.getByRole("button", { name: /OIL/ }).props["aria-label"]);

  expect(screen.queryByLabelText("Course dial")).toBeNull();
  expect(getAccessibilityValue("Page")).toBe("Engine panel");
});

test.each([
  [[], false],
  [["Done"], true],
])("after the keys %j, the turn cue's visibility is %p", async (keys, expected) => {
  await openCourseDial();

  await tapTargets(...keys);
  await advanceTime(200);

  const { overlayGuidance } = PALETTES.dark;
  const bounds = captureFlightCanvas().findColorBounds(overlayGuidance, FLIGHT_LAYOUT.attitude);
  expect(bounds !== null).toBe(expected);
});
