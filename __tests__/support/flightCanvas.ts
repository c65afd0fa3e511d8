import { captureCanvas } from "@/__tests__/support/captureCanvas";
import { PHONE_SIZE } from "@/__tests__/support/renderApp";
import { calculateFlightLayout } from "@/components/flight/flightLayout";

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** At this window size one canvas unit is one pixel. */
export const FLIGHT_LAYOUT = calculateFlightLayout(
  { ...PHONE_SIZE, insets: NO_INSETS, isTablet: false },
  false
);

export function captureFlightCanvas() {
  return captureCanvas("flight-canvas");
}
