import { getGaugeRect, openEnginePanel } from "@/__tests__/components/engine/renderEngine";
import { captureCanvas } from "@/__tests__/support/captureCanvas";
import {
  advanceTime,
  getAccessibilityValue,
  renderApp,
  swipeLeft,
  swipeRight,
} from "@/__tests__/support/renderApp";
import { PALETTES } from "@/constants/palettes";
import { createSampleAircraft } from "@/dev/sampleAircraft";

const { normalBand, warningBand } = PALETTES.dark;

test("acceptance check 8: a 40 L tank that the demo drains to 4 L turns red and shows at most 10%", async () => {
  const aircraft = createSampleAircraft({ tankCapacities: { Main: 40 } });
  await renderApp({ storedData: { aircraftList: [aircraft], settings: { demoMode: true } } });
  await openEnginePanel();
  const tankRect = getGaugeRect("Main tank");
  const greenBar = captureCanvas("engine-canvas").findColorBounds(normalBand, tankRect);
  expect(getAccessibilityValue("Main tank")).toBe("10.8%, 4.3 L");

  await swipeLeft();
  await advanceTime(90_000);
  await swipeRight();
  await advanceTime(50);

  const canvas = captureCanvas("engine-canvas");
  expect(getAccessibilityValue("Main tank")).toBe("10.0%, 4.0 L, low warning");
  expect(
    canvas.getColor((greenBar.left + greenBar.right) / 2, (greenBar.top + greenBar.bottom) / 2)
  ).toBe(warningBand);
  expect(canvas.findColorBounds(normalBand, tankRect)).toBeNull();
});
