import { collectDrawnTexts } from "@/__tests__/support/captureCanvas";
import {
  captureFlight,
  captureFlightCanvas,
  FLIGHT_LAYOUT,
  getBoundsCenter,
} from "@/__tests__/support/flightCanvas";
import { advanceTime, renderApp } from "@/__tests__/support/renderApp";
import { ALTITUDE_UNITS_PER_FOOT } from "@/components/flight/instruments/altitudeTape";
import { getUnitsPerKnot } from "@/components/flight/instruments/speedTape";
import { getTapeWindow } from "@/components/flight/instruments/tape";
import { PALETTES } from "@/constants/palettes";

const PALETTE = PALETTES.dark;
const { center, attitude, speedTape, altitudeTape } = FLIGHT_LAYOUT;

async function collectFrameTexts(flight, storedData = {}) {
  await renderApp({ flight, storedData });
  return collectDrawnTexts(() => advanceTime(100));
}

describe("speed tape", () => {
  test("reads 99.4 kt as one plain number", async () => {
    expect(await collectFrameTexts({ groundSpeedKt: 99.4 })).toContain("99");
  });

  test("draws stale digits in grey", async () => {
    const canvas = await captureFlight({ fixTimeMs: performance.now() - 5000 });
    const digitArea = { x: speedTape.x + 10, y: center.y - 15, width: 70, height: 30 };

    expect(canvas.findColorBounds(PALETTE.readoutStaleText, digitArea)).not.toBeNull();
    expect(canvas.findColorBounds(PALETTE.overlayText, digitArea)).toBeNull();
  });

  test("draws a 12 kt trend for an acceleration of 2 kt/s", async () => {
    const app = await renderApp({ flight: { groundSpeedKt: 40 }, storedData: { courseDeg: 70 } });
    app.flightSource.script = (elapsedMs) => ({ groundSpeedKt: 40 + elapsedMs / 500 });
    await advanceTime(10_000);

    const trendArea = { ...attitude, x: speedTape.x + speedTape.width };
    const trend = captureFlightCanvas().findColorBounds(PALETTE.overlayGuidance, trendArea);

    expect((center.y - trend.top) / getUnitsPerKnot(FLIGHT_LAYOUT)).toBeCloseTo(12, 0);
  });
});

describe("altitude tape", () => {
  test.each([
    [-100, 110],
    [-300, -90],
  ])("at -210 ft draws the tick for %d ft at an offset of %d ft", async (_tickFt, offsetFt) => {
    const canvas = await captureFlight({ altitudeFt: -210 });
    const y = center.y - offsetFt * ALTITUDE_UNITS_PER_FOOT;

    expect(canvas.getColor(altitudeTape.x + 10, y)).toBe(PALETTE.overlayText);
  });

  test("extends the readout box under the first of five digits", async () => {
    const canvas = await captureFlight({ altitudeFt: 22_480 });
    const row = { x: altitudeTape.x - 20, y: center.y - 17, width: 60, height: 1 };
    const digitRow = { ...row, y: center.y + 12 };

    const boxLeft = canvas.findColorBounds(PALETTE.overlayBackground, row).left;

    expect(boxLeft).toBeLessThan(canvas.findColorBounds(PALETTE.overlayText, digitRow).left);
  });
});

describe("altitude bug", () => {
  const bugColumn = { ...getTapeWindow(altitudeTape), width: 13 };

  /** Returns the colour inside the bug at 3,000 ft, after flying each altitude for 3 s. */
  async function getBugFill(...altitudesFt) {
    const app = await renderApp({
      storedData: { settings: { altitudeBugFt: 3000 } },
      flight: { altitudeFt: altitudesFt[0] },
    });
    for (const altitudeFt of altitudesFt) {
      app.flightSource.script = () => ({ altitudeFt });
      await advanceTime(7000);
    }
    const y = center.y - (3000 - altitudesFt.at(-1)) * ALTITUDE_UNITS_PER_FOOT;
    return captureFlightCanvas().getColor(altitudeTape.x + 6, y + 8);
  }

  test("is hollow while approaching", async () => {
    expect(await getBugFill(3150)).toBe(PALETTE.overlayBackground);
  });

  test("is filled once armed", async () => {
    expect(await getBugFill(3000, 3150)).toBe(PALETTE.overlayAccent);
  });

  test("is amber during a deviation", async () => {
    expect(await getBugFill(3000, 3210)).toBe(PALETTE.overlayCaution);
  });

  test("clamps to the top of the tape when it is off the scale", async () => {
    const canvas = await captureFlight({ altitudeFt: 3000 }, { settings: { altitudeBugFt: 9000 } });

    const bug = canvas.findColorBounds(PALETTE.overlayAccent, bugColumn);

    expect(getBoundsCenter(bug).y - bugColumn.y).toBeLessThan(16);
  });

  test("shows its value when it is off the scale", async () => {
    expect(await collectFrameTexts({}, { settings: { altitudeBugFt: 9000 } })).toContain("9000");
  });
});

describe("VSI", () => {
  test("has its pointer above the datum in a climb", async () => {
    const canvas = await captureFlight({ verticalSpeedFpm: 1000 });

    expect(canvas.findColorBounds(PALETTE.overlayGuidance, altitudeTape).bottom).toBe(center.y);
  });

  test("shows the rate on its pointer", async () => {
    expect(await collectFrameTexts({ verticalSpeedFpm: -520 })).toContain("−520");
  });

  test("has no pointer without a rate", async () => {
    const canvas = await captureFlight({ verticalSpeedFpm: null });

    expect(canvas.findColorBounds(PALETTE.overlayGuidance, altitudeTape)).toBeNull();
  });
});
