import { screen } from "@testing-library/react-native";
import { getGaugeRect, renderWithEngine } from "@/__tests__/components/engine/renderEngine";
import { captureCanvas, getCanvasPicture } from "@/__tests__/support/captureCanvas";
import { tapTargets } from "@/__tests__/support/gestures";
import {
  advanceTime,
  getAccessibilityValue,
  swipeLeft,
  TABLET_SIZE,
} from "@/__tests__/support/renderApp";
import { PALETTES } from "@/constants/palettes";

describe("a red engine alert", () => {
  test("appears on the flight display and opens the engine panel", async () => {
    await renderWithEngine({ readings: { tankLevels: [3, 30] } });
    await tapTargets("LEFT FUEL LOW");
    expect(getAccessibilityValue("Page")).toBe("Engine panel");
  });

  test("does not hide the drift warning", async () => {
    await renderWithEngine({ readings: { oilPress: 5 }, flight: { attitudeStatus: "unaided" } });
    expect(screen.getByText("OIL PRESS LOW")).toBeOnTheScreen();
    expect(screen.getByText("ATT MAY DRIFT")).toBeOnTheScreen();
  });

  test("leaves the flight display after the value has recovered for 2 s", async () => {
    const app = await renderWithEngine({ readings: { oilPress: 5 } });
    await app.emitReadings({}, 2000);
    expect(screen.getByText("OIL PRESS LOW")).toBeOnTheScreen();
    await advanceTime(100);
    expect(screen.queryByText("OIL PRESS LOW")).toBeNull();
  });
});

test.each([
  ["the flight display", 0],
  ["the engine panel", 1],
  ["Settings", 2],
])("the redline gives one haptic pulse on %s", async (_pageName, swipeCount) => {
  const app = await renderWithEngine();
  await swipeLeft(swipeCount);
  await app.emitReadings({ rpm: 5800 });
  expect(app.triggerHapticPulse).toHaveBeenCalledTimes(1);
});

describe("the side cards", () => {
  test("show RPM, oil and fuel on a tablet, in the selected units", async () => {
    await renderWithEngine({
      windowSize: TABLET_SIZE,
      settings: { temperatureUnit: "fahrenheit" },
    });
    expect(
      ["RPM", "Oil pressure", "Oil temperature", "Total fuel"].map((label) =>
        getAccessibilityValue(label)
      )
    ).toEqual(["5040 RPM", "52 psi", "208 °F", "56.8 L"]);
  });

  test("fill only the value beyond its limit with red", async () => {
    await renderWithEngine({ windowSize: TABLET_SIZE, readings: { oilPress: 5 } });
    const { findColorBounds } = captureCanvas("engine-card-canvas", TABLET_SIZE);
    expect(findColorBounds(PALETTES.dark.warningFill, getGaugeRect("Oil pressure"))).not.toBeNull();
    expect(findColorBounds(PALETTES.dark.warningFill, getGaugeRect("RPM"))).toBeNull();
  });

  test("show each measured tank under its name", async () => {
    await renderWithEngine({ windowSize: TABLET_SIZE });
    expect(screen.getByText("Right")).toBeOnTheScreen();
    expect(getAccessibilityValue("Right tank")).toBe("64%, 25.6 L");
  });

  test("disappear when the engine data stops", async () => {
    const app = await renderWithEngine({ windowSize: TABLET_SIZE });
    await app.emitReadings(null, 3000);
    expect(screen.queryByLabelText("RPM")).toBeNull();
  });

  test("are absent on a phone", async () => {
    await renderWithEngine();
    expect(screen.queryByLabelText("RPM")).toBeNull();
  });

  test("do not redraw while another page is shown", async () => {
    const app = await renderWithEngine({ windowSize: TABLET_SIZE });
    await swipeLeft();
    await advanceTime(100);
    const lastPicture = getCanvasPicture("engine-card-canvas");
    await app.emitReadings({ rpm: 6000 }, 2000);
    expect(getCanvasPicture("engine-card-canvas") === lastPicture).toBe(true);
  });
});
