import { captureFlightCanvas, FLIGHT_LAYOUT } from "@/__tests__/support/flightCanvas";
import { getAccessibilityValue, renderApp } from "@/__tests__/support/renderApp";
import { CDI_HALF_WIDTH } from "@/components/flight/instruments/headingStrip";
import { PALETTES } from "@/constants/palettes";

const { center, headingStrip, attitude } = FLIGHT_LAYOUT;

beforeEach(() =>
  renderApp({ storedData: { courseDeg: 90 }, flight: { trackDeg: 70, groundSpeedKt: 60 } })
);

test("acceptance check 5: course 090 and track 070 give TURN R 20°", () => {
  expect(getAccessibilityValue("Turn cue")).toBe("TURN R 20°, needle 100% right");
});

test("acceptance check 5: the CDI needle is drawn at full right deflection", () => {
  const needle = captureFlightCanvas().findColorBounds(PALETTES.dark.overlayGuidance, headingStrip);

  expect((needle.left + needle.right) / 2).toBe(center.x + CDI_HALF_WIDTH);
});

test("acceptance check 5: the arrow is drawn right of the aircraft symbol and points right", () => {
  const canvas = captureFlightCanvas();
  const { overlayGuidance } = PALETTES.dark;

  const arrow = canvas.findColorBounds(overlayGuidance, attitude);
  const rightEnd = canvas.findColorBounds(overlayGuidance, {
    ...attitude,
    x: arrow.right - 2,
    width: 2,
  });

  expect(arrow.left).toBeGreaterThan(center.x);
  expect(rightEnd.bottom - rightEnd.top).toBeLessThan(8);
});
