import { calculateFlightLayout } from "@/components/flight/flightLayout";

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const TOUCH_TARGET_NAMES = ["speedTape", "altitudeTape", "headingStrip", "courseButton", "banner"];

describe.each([
  [667, 375, NO_INSETS],
  [800, 360, NO_INSETS],
  [852, 393, { top: 0, right: 59, bottom: 21, left: 59 }],
  [1180, 820, { top: 24, right: 0, bottom: 20, left: 0 }],
  [820, 1180, NO_INSETS],
])("in a %d×%d window", (width, height, insets) => {
  const layout = calculateFlightLayout({ width, height, insets }, false);
  const { scale } = layout;

  test.each(TOUCH_TARGET_NAMES)("%s is at least 52 pt on each side", (name) => {
    expect(Math.min(layout[name].width, layout[name].height) * scale).toBeGreaterThanOrEqual(52);
  });

  test.each([...TOUCH_TARGET_NAMES, "statusChip", "cornerFlag"])(
    "%s is inside the safe area",
    (name) => {
      const rect = layout[name];
      const margins = [
        rect.x * scale - insets.left,
        rect.y * scale - insets.top,
        width - insets.right - (rect.x + rect.width) * scale,
        height - insets.bottom - (rect.y + rect.height) * scale,
      ];

      expect(Math.min(...margins)).toBeGreaterThanOrEqual(0);
    }
  );
});
