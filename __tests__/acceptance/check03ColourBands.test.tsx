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

test("acceptance check 3: the demo's speed tape draws white 40–70, green 45–100, yellow 100–120 and red at 120", async () => {
  const aircraft = createSampleAircraft({ vs0: 40, vs1: 45, vfe: 70, vno: 100, vne: 120 });
  await renderApp({ storedData: { aircraftList: [aircraft], settings: { demoMode: true } } });
  await advanceTime(2500);

  const canvas = captureFlightCanvas();
  const { flapBand, overlayNormalBand, overlayCautionBand, overlayWarningBand } = PALETTES.dark;
  const belowReadout = {
    ...TAPE_WINDOW,
    x: TAPE_WINDOW.x + TAPE_WINDOW.width - 14,
    width: 1,
    y: FLIGHT_LAYOUT.center.y + 10,
  };
  const whiteBounds = canvas.findColorBounds(flapBand, {
    ...belowReadout,
    height: TAPE_WINDOW.height / 2 - 10,
  });
  const [yellowFromKt, yellowToKt] = measureBand(canvas, overlayCautionBand, 6);
  const [redFromKt, redToKt] = measureBand(canvas, overlayWarningBand, 6);

  expect([whiteBounds.bottom, whiteBounds.top].map(convertRowToSpeed).map(Math.round)).toEqual([
    40, 70,
  ]);
  expect(measureBand(canvas, overlayNormalBand, 6).map(Math.round)).toEqual([45, 100]);
  expect(yellowFromKt).toBeCloseTo(100, 0);
  expect(yellowToKt).toBeCloseTo(redFromKt, 0);
  expect((redFromKt + redToKt) / 2).toBeCloseTo(120, 0);
});
