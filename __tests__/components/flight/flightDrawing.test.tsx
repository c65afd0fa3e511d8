import { act } from "@testing-library/react-native";
import { collectDrawnTexts } from "@/__tests__/support/captureCanvas";
import { captureFlightCanvas, FLIGHT_LAYOUT } from "@/__tests__/support/flightCanvas";
import { advanceTime, renderApp } from "@/__tests__/support/renderApp";
import { ALTITUDE_UNITS_PER_FOOT } from "@/components/flight/instruments/altitudeTape";
import { STRIP_UNITS_PER_DEG } from "@/components/flight/instruments/headingStrip";
import { SPEED_TAPE_RANGE_KT } from "@/components/flight/instruments/speedTape";
import { getTapeWindow } from "@/components/flight/instruments/tape";
import { PALETTES } from "@/constants/palettes";
import { getRectCenter } from "@/utils/geometry";

const PALETTE = PALETTES.dark;
const { center, attitude, horizon, headingStrip, slipIndicator, speedTape, altitudeTape } =
  FLIGHT_LAYOUT;

function classifyBackground(canvas, x, y) {
  const [red, , blue] = Buffer.from(canvas.getColor(x, y).slice(1), "hex");
  return blue > red ? "sky" : "ground";
}

async function captureFlight(flight, storedData = {}) {
  await renderApp({ flight, storedData: { courseDeg: 70, ...storedData } });
  return captureFlightCanvas();
}

function getBoundsCenterX({ left, right }) {
  return (left + right) / 2;
}

describe("attitude indicator", () => {
  test("raises the ground on the right in a right bank", async () => {
    const canvas = await captureFlight({ rollDeg: 30 });

    expect(classifyBackground(canvas, center.x + 200, center.y - 60)).toBe("ground");
    expect(classifyBackground(canvas, center.x - 200, center.y + 60)).toBe("sky");
  });

  test("puts the ground on top when inverted", async () => {
    const canvas = await captureFlight({ rollDeg: 180 });

    expect(classifyBackground(canvas, center.x - 200, center.y - 60)).toBe("ground");
  });

  test.each([
    [90, "sky", "ground", horizon.height - 5],
    [-90, "ground", "sky", 5],
  ])(
    "at %d° of pitch shows %s with a strip of %s",
    async (pitchDeg, expectedCenter, expectedStrip, stripY) => {
      const canvas = await captureFlight({ pitchDeg });

      expect(classifyBackground(canvas, center.x - 200, center.y)).toBe(expectedCenter);
      expect(classifyBackground(canvas, center.x - 200, stripY)).toBe(expectedStrip);
    }
  );

  test.each([
    [0, false],
    [50, true],
    [-30, true],
  ])("at %d° of pitch draws red chevrons: %s", async (pitchDeg, hasChevrons) => {
    const canvas = await captureFlight({ pitchDeg });

    expect(canvas.findColorBounds(PALETTE.warningBand, attitude) !== null).toBe(hasChevrons);
  });

  test("replaces the horizon with a red X when the attitude has failed", async () => {
    const canvas = await captureFlight({ attitudeStatus: "failed" });

    expect(canvas.getColor(center.x, getRectCenter(FLIGHT_LAYOUT.attitudeFlag).y)).toBe(
      PALETTE.warningBand
    );
    expect(canvas.getColor(center.x, 5)).toBe(PALETTE.raisedPanel);
  });

  test("draws the red X when no frame reaches the UI thread for 1 s", async () => {
    const app = await renderApp();
    // The background stops all store writes, as a blocked JavaScript thread does.
    await act(async () => app.lifecycle.setState("background"));

    await advanceTime(1100);

    expect(captureFlightCanvas().findColorBounds(PALETTE.warningBand, attitude)).not.toBeNull();
  });

  test("draws the ball at the right end for a slip of 0.2 g", async () => {
    const canvas = await captureFlight({ slipG: 0.2 });
    const radius = slipIndicator.height / 2;

    expect(
      canvas.getColor(slipIndicator.x + slipIndicator.width - radius, slipIndicator.y + radius)
    ).toBe("#FFFFFF");
  });

  test("puts a standard-rate mark above the roll pointer at 15.4° of bank and 100 kt", async () => {
    const canvas = await captureFlight({ rollDeg: 15.4, groundSpeedKt: 100 });

    const mark = canvas.findColorBounds(PALETTE.overlayNormal, {
      x: center.x - 30,
      y: 0,
      width: 60,
      height: 40,
    });

    expect(Math.abs(getBoundsCenterX(mark) - center.x)).toBeLessThan(1);
  });
});

describe("tapes", () => {
  test("draws stale speed digits in grey", async () => {
    const canvas = await captureFlight({ fixTimeMs: performance.now() - 5000 });
    const digitArea = { x: speedTape.x + 10, y: center.y - 15, width: 60, height: 30 };

    expect(canvas.findColorBounds(PALETTE.overlayStaleText, digitArea)).not.toBeNull();
    expect(canvas.findColorBounds(PALETTE.overlayText, digitArea)).toBeNull();
  });

  test.each([
    [-200, 10],
    [-300, -90],
  ])("at -210 ft draws the tick for %d ft at an offset of %d ft", async (_tickFt, offsetFt) => {
    const canvas = await captureFlight({ altitudeFt: -210 });

    expect(canvas.getColor(altitudeTape.x + 2, center.y - offsetFt * ALTITUDE_UNITS_PER_FOOT)).toBe(
      PALETTE.primaryText
    );
  });

  test("draws a 12 kt speed trend for an acceleration of 2 kt/s", async () => {
    const app = await renderApp({ flight: { groundSpeedKt: 40 }, storedData: { courseDeg: 70 } });
    app.flightSource.script = (elapsedMs) => ({ groundSpeedKt: 40 + elapsedMs / 500 });
    await advanceTime(10_000);

    const trend = captureFlightCanvas().findColorBounds(PALETTE.overlayGuidance, attitude);
    const pixelsPerKnot = getTapeWindow(speedTape).height / 2 / SPEED_TAPE_RANGE_KT;

    expect((center.y - trend.top) / pixelsPerKnot).toBeCloseTo(12, 0);
  });

  test("draws the VSI bar upwards in a climb", async () => {
    const canvas = await captureFlight({ verticalSpeedFpm: 1000 });

    const bar = canvas.findColorBounds(PALETTE.guidance, altitudeTape);

    expect(bar.bottom).toBe(Math.floor(center.y));
  });

  test("parks an off-scale altitude bug at the top of the tape", async () => {
    const canvas = await captureFlight({ altitudeFt: 3000 }, { settings: { altitudeBugFt: 9000 } });
    const tapeWindow = getTapeWindow(altitudeTape);

    expect(canvas.findColorBounds(PALETTE.accent, tapeWindow).top).toBe(tapeWindow.y);
  });
});

describe("turn cue", () => {
  test.each([
    [100, ["TURN L", "30°"]],
    [72, ["ON COURSE"]],
  ])("with course 070 and track %d draws %j", async (trackDeg, expectedTexts) => {
    expect(await collectDrawnTexts(() => captureFlight({ trackDeg }))).toEqual(
      expect.arrayContaining(expectedTexts)
    );
  });

  test("draws a left turn left of the aircraft symbol", async () => {
    const canvas = await captureFlight({ trackDeg: 100 });

    expect(canvas.findColorBounds(PALETTE.overlayGuidance, attitude).right).toBeLessThan(center.x);
  });
});

describe("heading strip", () => {
  test("parks an off-scale course bug at the nearer edge", async () => {
    const canvas = await captureFlight({ trackDeg: 10 }, { courseDeg: 250 });

    expect(canvas.findColorBounds(PALETTE.accent, headingStrip).left).toBe(headingStrip.x);
  });

  test("moves 3°, the short way, while the track goes from 358° to 1°", async () => {
    const flight = { trackDeg: 358, fixTimeMs: performance.now() };
    await renderApp({ flight, storedData: { courseDeg: 20 } });
    const measureBugX = () =>
      getBoundsCenterX(captureFlightCanvas().findColorBounds(PALETTE.accent, headingStrip));
    let travel = 0;

    for (const trackDeg of [358, 359, 0, 1]) {
      Object.assign(flight, { trackDeg, fixTimeMs: performance.now() });
      for (const stepMs of [500, 500]) {
        const previousX = measureBugX();
        await advanceTime(stepMs);
        travel += Math.abs(measureBugX() - previousX);
      }
    }

    expect(travel).toBe(3 * STRIP_UNITS_PER_DEG);
  });
});
