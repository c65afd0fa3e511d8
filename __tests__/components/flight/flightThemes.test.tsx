import { screen } from "@testing-library/react-native";
import { captureFlight, FLIGHT_LAYOUT } from "@/__tests__/support/flightCanvas";
import { tapTargets } from "@/__tests__/support/gestures";
import { measureLuminance } from "@/__tests__/support/luminance";
import {
  advanceTime,
  PHONE_SIZE,
  readStoredValue,
  renderApp,
  TABLET_SIZE,
} from "@/__tests__/support/renderApp";
import { PALETTES } from "@/constants/palettes";

const { center, speedTape } = FLIGHT_LAYOUT;
const CLIMBING_TURN = { pitchDeg: 4, rollDeg: 14, flightPathDeg: 3, trackDeg: 50 };
const INVERTED_DIVE = { pitchDeg: -40, rollDeg: 170, loadFactorG: 3 };

async function measureTheme(theme, flight, windowSize) {
  const { bytes } = await captureFlight(flight, { settings: { theme } }, windowSize);
  await screen.unmount();
  return measureLuminance(bytes);
}

describe.each([
  ["a climbing turn on a phone", CLIMBING_TURN, PHONE_SIZE],
  ["a climbing turn on a tablet", CLIMBING_TURN, TABLET_SIZE],
  ["an inverted dive on a phone", INVERTED_DIVE, PHONE_SIZE],
])("Night in %s", (_name, flight, windowSize) => {
  test("has at most a quarter of Dark's mean luminance", async () => {
    const dark = await measureTheme("dark", flight, windowSize);
    const night = await measureTheme("night", flight, windowSize);

    expect(night.mean / dark.mean).toBeLessThanOrEqual(0.25);
  });

  test("has no pixel above half the luminance of white", async () => {
    expect((await measureTheme("night", flight, windowSize)).maximum).toBeLessThan(0.5);
  });
});

describe("Day", () => {
  const storedData = { settings: { theme: "day" } };

  test("is brighter than Dark", async () => {
    const dark = await measureTheme("dark", CLIMBING_TURN, PHONE_SIZE);
    const day = await measureTheme("day", CLIMBING_TURN, PHONE_SIZE);

    expect(day.mean).toBeGreaterThan(1.3 * dark.mean);
  });

  test("keeps the tape dark enough over the haze for 7:1 with white", async () => {
    const canvas = await captureFlight({ pitchDeg: 8 }, storedData);
    const glassColor = canvas.getColor(speedTape.x + 6, center.y + 48);

    const { mean } = measureLuminance(Buffer.from(`${glassColor.slice(1)}FF`, "hex"));

    expect(1.05 / (mean + 0.05)).toBeGreaterThanOrEqual(7);
  });

  test.each(["overlayNormalBand", "overlayWarningBand", "overlayAccent"])(
    "draws the speed tape with its own %s",
    async (colorName) => {
      const canvas = await captureFlight({}, storedData);

      expect(canvas.findColorBounds(PALETTES.day[colorName], speedTape)).not.toBeNull();
    }
  );
});

describe("theme picker", () => {
  test("selects Night in two taps", async () => {
    const app = await renderApp();

    await tapTargets("Display theme", "Night");

    expect(readStoredValue(app, "settings").theme).toBe("night");
  });

  test("closes after a selection", async () => {
    await renderApp();

    await tapTargets("Display theme", "Day");

    expect(screen.queryByLabelText("Night")).toBeNull();
  });

  test("closes after 6 s without a selection", async () => {
    await renderApp();
    await tapTargets("Display theme");

    await advanceTime(6000);

    expect(screen.queryByLabelText("Night")).toBeNull();
  });
});
