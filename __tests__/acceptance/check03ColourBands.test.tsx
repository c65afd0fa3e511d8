import { captureFlightCanvas, FLIGHT_LAYOUT } from "@/__tests__/support/flightCanvas";
import { advanceTime, renderApp } from "@/__tests__/support/renderApp";
import { getUnitsPerKnot } from "@/components/flight/instruments/speedTape";
import { getTapeWindow } from "@/components/flight/instruments/tape";
import { PALETTES } from "@/constants/palettes";
import { createSampleAircraft } from "@/dev/sampleAircraft";

/** The demo flies (45 + 100) / 2 + 15·sin(2π · 2.5 / 30) kt after 2.5 s. */
const DEMO_SPEED_KT = 80;
const TAPE_WINDOW = getTapeWindow(FLIGHT_LAYOUT.speedTape);

function convertRowToSpeed(y) {
  return DEMO_SPEED_KT + (FLIGHT_LAYOUT.center.y - y) / getUnitsPerKnot(FLIGHT_LAYOUT);
}

/** Returns the speeds between which the pixel column `inset` from the tape's right edge has `color`. */
function measureBand(canvas, color, inset) {
  const column = { ...TAPE_WINDOW, x: TAPE_WINDOW.x + TAPE_WINDOW.width - inset, width: 1 };
  const { top, bottom } = canvas.findColorBounds(color, column);
  return [convertRowToSpeed(bottom), convertRowToSpeed(top)];
}

describe("acceptance check 3: the demo's speed tape", () => {
  const { flapBand, overlayNormalBand, overlayCautionBand, overlayWarningBand } = PALETTES.dark;
  let canvas = null;

  beforeEach(async () => {
    const aircraft = createSampleAircraft({ vs0: 40, vs1: 45, vfe: 70, vno: 100, vne: 120 });
    await renderApp({ storedData: { aircraftList: [aircraft], settings: { demoMode: true } } });
    await advanceTime(2500);
    canvas = captureFlightCanvas();
  });

  test("is white from 40 to 70 kt", () => {
    const { top, bottom } = canvas.findColorBounds(flapBand, {
      x: TAPE_WINDOW.x + TAPE_WINDOW.width - 14,
      y: FLIGHT_LAYOUT.center.y + 10,
      width: 1,
      height: TAPE_WINDOW.height / 2 - 10,
    });

    expect([bottom, top].map(convertRowToSpeed).map(Math.round)).toEqual([40, 70]);
  });

  test("is green from 45 to 100 kt", () => {
    expect(measureBand(canvas, overlayNormalBand, 6).map(Math.round)).toEqual([45, 100]);
  });

  test("is yellow from 100 kt to the red line", () => {
    const [yellowFromKt, yellowToKt] = measureBand(canvas, overlayCautionBand, 6);
    const [redFromKt] = measureBand(canvas, overlayWarningBand, 6);

    expect(yellowFromKt).toBeCloseTo(100, 0);
    expect(yellowToKt).toBeCloseTo(redFromKt, 0);
  });

  test("has a red line at 120 kt", () => {
    const [redFromKt, redToKt] = measureBand(canvas, overlayWarningBand, 6);

    expect((redFromKt + redToKt) / 2).toBeCloseTo(120, 0);
  });
});
