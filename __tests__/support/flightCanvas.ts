import { captureCanvas } from "@/__tests__/support/captureCanvas";
import { PHONE_SIZE, renderApp, TABLET_SIZE } from "@/__tests__/support/renderApp";
import { calculateFlightLayout } from "@/components/flight/flightLayout";

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** At this window size one canvas unit is one pixel. */
export const FLIGHT_LAYOUT = calculateFlightLayout(
  { ...PHONE_SIZE, insets: NO_INSETS, isTablet: false },
  false
);
export const TABLET_FLIGHT_LAYOUT = calculateFlightLayout(
  { ...TABLET_SIZE, insets: NO_INSETS, isTablet: true },
  false
);

export function captureFlightCanvas(windowSize = PHONE_SIZE) {
  return captureCanvas("flight-canvas", windowSize);
}

/** Renders a steady `flight` on course, and returns its pixels. */
export async function captureFlight(flight, storedData = {}, windowSize = PHONE_SIZE) {
  await renderApp({ flight, storedData: { courseDeg: 70, ...storedData }, windowSize });
  return captureFlightCanvas(windowSize);
}

export function classifyBackground(canvas, x, y) {
  const [red, , blue] = Buffer.from(canvas.getColor(x, y).slice(1), "hex");
  return blue > red ? "sky" : "ground";
}

export function getBoundsCenter({ left, right, top, bottom }) {
  return { x: (left + right) / 2, y: (top + bottom) / 2 };
}

/** Converts a rectangle of `TABLET_FLIGHT_LAYOUT` to pixels. */
export function scaleTabletRect({ x, y, width, height }) {
  const { scale } = TABLET_FLIGHT_LAYOUT;
  return { x: x * scale, y: y * scale, width: width * scale, height: height * scale };
}
