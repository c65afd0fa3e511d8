import { screen } from "@testing-library/react-native";
import { captureFlightCanvas, FLIGHT_LAYOUT } from "@/__tests__/support/flightCanvas";
import { getAccessibilityValue, renderApp } from "@/__tests__/support/renderApp";
import { PALETTES } from "@/constants/palettes";

test("acceptance check 6: no turn cue is shown at 10 kt", async () => {
  await renderApp({ storedData: { courseDeg: 90 }, flight: { trackDeg: 70, groundSpeedKt: 10 } });

  expect(getAccessibilityValue("Groundspeed")).toBe("10 knots");
  expect(screen.queryByLabelText("Turn cue")).toBeNull();
  for (const region of [FLIGHT_LAYOUT.attitude, FLIGHT_LAYOUT.headingStrip]) {
    expect(captureFlightCanvas().findColorBounds(PALETTES.dark.overlayGuidance, region)).toBeNull();
  }
});
