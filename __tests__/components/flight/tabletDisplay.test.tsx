import { screen } from "@testing-library/react-native";
import { collectDrawnTexts } from "@/__tests__/support/captureCanvas";
import {
  captureFlight,
  captureFlightCanvas,
  getBoundsCenter,
  scaleTabletRect,
  TABLET_FLIGHT_LAYOUT,
} from "@/__tests__/support/flightCanvas";
import {
  advanceTime,
  getAccessibilityValue,
  renderApp,
  TABLET_SIZE,
} from "@/__tests__/support/renderApp";
import { PALETTES } from "@/constants/palettes";
import { createAirborneEntries } from "@/dev/sampleAirborneFlight";
import { createSampleAircraft } from "@/dev/sampleAircraft";
import { createFuelEntries } from "@/dev/sampleFuel";
import { FUEL_TEXT } from "@/i18n/fuelText";

const PALETTE = PALETTES.dark;
const { roseCenter, scale } = TABLET_FLIGHT_LAYOUT;
/** Contains the pointers, but neither the labels nor the bug. */
const POINTER_AREA = scaleTabletRect({
  x: roseCenter.x - 62,
  y: roseCenter.y - 74,
  width: 124,
  height: 74,
});

async function renderTabletInFlight(flight = {}, storedData = {}) {
  const rawEntries = {
    ...createAirborneEntries(3010),
    ...createFuelEntries(createSampleAircraft()),
  };
  const app = await renderApp({
    windowSize: TABLET_SIZE,
    flight,
    storedData: { rawEntries, ...storedData },
  });
  await advanceTime(2000);
  return app;
}

/** Returns the bearing, relative to the top of the rose, of the pixels of `color` inside it. */
function measurePointerAngle(color) {
  const bounds = captureFlightCanvas(TABLET_SIZE).findColorBounds(color, POINTER_AREA);
  const { x, y } = getBoundsCenter(bounds);
  return (Math.atan2(x / scale - roseCenter.x, roseCenter.y - y / scale) * 180) / Math.PI;
}

describe("data row", () => {
  test.each([
    ["UTC", "12:00:02"],
    ["Flight time", "0:50:12"],
    ["Home", "034° magnetic, 14.2 nautical miles, 11 min"],
    ["Battery", "82%"],
  ])("shows %s", async (label, expectedValue) => {
    await renderTabletInFlight();

    expect(getAccessibilityValue(label)).toBe(expectedValue);
  });

  test("shows the fuel estimate", async () => {
    await renderTabletInFlight();

    expect(screen.getByLabelText(FUEL_TEXT.accessibility.field)).toBeOnTheScreen();
  });

  test.each(["Flight time", "Home"])("omits %s before the take-off", async (label) => {
    await renderApp({ windowSize: TABLET_SIZE, flight: { groundSpeedKt: 0 } });

    expect(screen.queryByLabelText(label)).toBeNull();
  });
});

describe("compass rose", () => {
  test("points to a course 40° right of the track", async () => {
    await renderTabletInFlight({ trackDeg: 70 }, { courseDeg: 110 });

    expect(Math.abs(measurePointerAngle(PALETTE.overlayAccent) - 40)).toBeLessThan(3);
  });

  test("points to home in grey when the fix is stale", async () => {
    const app = await renderTabletInFlight({ trackDeg: 70 }, { courseDeg: null });
    const fixTimeMs = performance.now();

    app.flightSource.script = () => ({ fixTimeMs });
    await advanceTime(5200);

    expect(Math.abs(measurePointerAngle(PALETTE.readoutStaleText) + 36)).toBeLessThan(3);
  });
});

describe("in an unusual attitude", () => {
  test("the rose is hidden", async () => {
    const canvas = await captureFlight({ rollDeg: 80 }, {}, TABLET_SIZE);

    expect(canvas.findColorBounds(PALETTE.overlayAccent, POINTER_AREA)).toBeNull();
  });

  test("the tank card is hidden", async () => {
    const app = await renderTabletInFlight();
    expect(screen.getByText("TANKS EST")).toBeOnTheScreen();

    app.flightSource.script = () => ({ rollDeg: 80 });
    await advanceTime(100);

    expect(screen.queryByText("TANKS EST")).toBeNull();
  });

  test("the G-meter still shows a peak", async () => {
    await renderTabletInFlight({ rollDeg: 80, loadFactorG: 3.1 });

    expect(await collectDrawnTexts(() => advanceTime(100))).toContain("3.1 G");
  });
});
