import { fireEvent, screen } from "@testing-library/react-native";
import { tapTargetAt, tapTargets } from "@/__tests__/support/gestures";
import { advanceTime, readStoredValue, renderApp, swipeLeft } from "@/__tests__/support/renderApp";

const POINT = { x: 400, y: 200 };

async function touchControl(element, startPoint = POINT, endPoint = startPoint) {
  await fireEvent(element, "pressIn", {
    nativeEvent: { pageX: startPoint.x, pageY: startPoint.y },
  });
  await fireEvent(element, "press", { nativeEvent: { pageX: endPoint.x, pageY: endPoint.y } });
  await advanceTime(0);
}

async function openSettings() {
  const app = await renderApp({ flight: { groundSpeedKt: 0 } });
  await swipeLeft(2);
  return app;
}

function getDemoSwitch() {
  return screen.getByRole("switch", { name: "Demo mode" });
}

describe("after the tap that opens the course dial", () => {
  async function openCourseDial() {
    const app = await renderApp({ storedData: { courseDeg: 270 } });
    await tapTargetAt("Track", POINT);
    return app;
  }

  test.each([
    [120, 270],
    [450, 270],
    [510, 280],
  ])(
    "a tap on +10 at the same point %d ms later gives the course %d",
    async (delayMs, expectedDeg) => {
      const app = await openCourseDial();

      await advanceTime(delayMs);
      await tapTargetAt("+10", POINT);

      expect(readStoredValue(app, "course").courseDeg).toBe(expectedDeg);
    }
  );

  test("an immediate tap at a distant point is accepted", async () => {
    const app = await openCourseDial();

    await tapTargetAt("+10", { x: 500, y: 200 });

    expect(readStoredValue(app, "course").courseDeg).toBe(280);
  });

  test("a second touch on the rose leaves the course unchanged", async () => {
    const app = await openCourseDial();

    await tapTargetAt("Compass rose", POINT, { x: 20, y: 60 });

    expect(readStoredValue(app, "course").courseDeg).toBe(270);
  });

  test.each([
    [["+1", "+1", "+1"], 273],
    [["Reverse", "Reverse"], 90],
  ])("the immediate taps %j at one point give the course %d", async (labels, expectedDeg) => {
    const app = await openCourseDial();

    for (const label of labels) {
      await tapTargetAt(label, { x: 500, y: 100 });
    }

    expect(readStoredValue(app, "course").courseDeg).toBe(expectedDeg);
  });

  test("adjacent digits accept immediate taps", async () => {
    await openCourseDial();
    await tapTargets("Type");

    await tapTargetAt("1", { x: 200, y: 80 });
    await tapTargetAt("2", { x: 230, y: 80 });

    expect(screen.getByTestId("keypad-digits")).toHaveTextContent("12");
  });
});

test("a double tap toggles a switch once", async () => {
  await openSettings();

  await touchControl(getDemoSwitch());
  await touchControl(getDemoSwitch());

  expect(getDemoSwitch()).toBeChecked();
});

test("a swipe that starts on a Settings row does not press it", async () => {
  await openSettings();

  await touchControl(getDemoSwitch(), POINT, { x: 520, y: 200 });

  expect(getDemoSwitch()).not.toBeChecked();
});

test("a tap that slides 15 pt presses the row", async () => {
  await openSettings();

  await touchControl(getDemoSwitch(), POINT, { x: 415, y: 200 });

  expect(getDemoSwitch()).toBeChecked();
});
