import { AccessibilityInfo } from "react-native";
import { countGaugePixels, renderEnginePanel } from "@/__tests__/components/engine/renderEngine";
import { getCanvasPicture } from "@/__tests__/support/captureCanvas";
import {
  advanceTime,
  getAccessibilityValue,
  swipeLeft,
  swipeRight,
} from "@/__tests__/support/renderApp";
import { PALETTES } from "@/constants/palettes";

/** Returns whether the RPM readout is filled red at each of `sampleCount` times, 400 ms apart. */
async function sampleWarningFill(sampleCount) {
  const fillStates = [];
  for (let index = 0; index < sampleCount; index += 1) {
    fillStates.push(countGaugePixels("RPM", PALETTES.dark.warningFill) > 1500);
    await advanceTime(400);
  }
  return fillStates;
}

test("samples between two accessibility updates redraw the canvas without a React render", async () => {
  const app = await renderEnginePanel();
  app.onCommit.mockClear();
  const pictures = new Set();
  for (let index = 0; index < 8; index += 1) {
    await app.emitReadings({ rpm: 4000 + 100 * index }, 100);
    pictures.add(getCanvasPicture("engine-canvas"));
  }
  expect(pictures.size).toBe(8);
  expect(app.onCommit).not.toHaveBeenCalled();
});

test("continuously changing values render once a second", async () => {
  const app = await renderEnginePanel();
  app.onCommit.mockClear();
  for (let index = 0; index < 30; index += 1) {
    await app.emitReadings({ rpm: 4000 + 10 * index }, 100);
  }
  expect(app.onCommit).toHaveBeenCalledTimes(3);
});

test("a hidden panel neither redraws nor flashes", async () => {
  const app = await renderEnginePanel();
  await swipeLeft();
  await advanceTime(100);
  const lastPicture = getCanvasPicture("engine-canvas");
  await app.emitReadings({ rpm: 6000 }, 10_000);
  expect(getCanvasPicture("engine-canvas") === lastPicture).toBe(true);
});

test("a panel that becomes visible shows the current values before the next sample", async () => {
  const app = await renderEnginePanel();
  await swipeLeft();
  await app.emitReadings({ rpm: 6000 });
  await swipeRight();
  await app.emitReadings(null, 50);
  expect(getAccessibilityValue("RPM")).toBe("6000 RPM, high warning");
  expect(await sampleWarningFill(1)).toEqual([true]);
});

test("a warning's fill flashes", async () => {
  await renderEnginePanel({ readings: { rpm: 6000 } });
  expect(await sampleWarningFill(4)).toEqual([true, false, true, false]);
});

test("the digits stay visible while the fill is off", async () => {
  await renderEnginePanel({ readings: { rpm: 6000 } });
  await advanceTime(400);
  expect(countGaugePixels("RPM", PALETTES.dark.warningText)).toBeGreaterThan(800);
});

test("a warning's fill is steady with reduced motion", async () => {
  const readSetting = jest
    .spyOn(AccessibilityInfo, "isReduceMotionEnabled")
    .mockResolvedValue(true);
  await renderEnginePanel({ readings: { rpm: 6000 } });
  readSetting.mockResolvedValue(false);
  expect(await sampleWarningFill(3)).toEqual([true, true, true]);
});
