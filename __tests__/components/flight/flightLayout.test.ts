import { calculateFlightLayout, ROSE_RADIUS } from "@/components/flight/flightLayout";
import { measureDistanceToRect } from "@/utils/geometry";

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const TOUCH_TARGET_NAMES = [
  "speedTape",
  "altitudeTape",
  "headingStrip",
  "courseField",
  "cornerField",
];
const PANEL_NAMES = [
  ...TOUCH_TARGET_NAMES,
  "statusChip",
  "themeButton",
  "alertSlot",
  "attitudeFlag",
];

function isOverlapping(first, second) {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

function listOverlaps(rectsByName) {
  const entries = Object.entries(rectsByName);
  return entries.flatMap(([name, rect], index) =>
    entries
      .slice(index + 1)
      .filter(([, otherRect]) => isOverlapping(rect, otherRect))
      .map(([otherName]) => `${name} and ${otherName}`)
  );
}

describe.each([
  [640, 360, NO_INSETS],
  [667, 375, NO_INSETS],
  [800, 360, NO_INSETS],
  [852, 393, { top: 0, right: 59, bottom: 21, left: 59 }],
  [932, 430, { top: 0, right: 59, bottom: 21, left: 59 }],
  [960, 600, NO_INSETS],
  [1024, 768, NO_INSETS],
  [1180, 820, { top: 24, right: 0, bottom: 20, left: 0 }],
  [820, 1180, NO_INSETS],
  [700, 700, NO_INSETS],
])("in a %d×%d window", (width, height, insets) => {
  const isTablet = Math.min(width, height) >= 600;
  const layout = calculateFlightLayout({ width, height, insets, isTablet }, isTablet);
  const { scale, center, rollArcRadius, roseCenter, turnCues } = layout;
  const selectRects = (names) => Object.fromEntries(names.map((name) => [name, layout[name]]));

  test.each(TOUCH_TARGET_NAMES)("%s is at least 52 pt on each side", (name) => {
    expect(Math.min(layout[name].width, layout[name].height) * scale).toBeGreaterThanOrEqual(52);
  });

  test.each(PANEL_NAMES)("%s is inside the safe area", (name) => {
    const rect = layout[name];
    const margins = [
      rect.x * scale - insets.left,
      rect.y * scale - insets.top,
      width - insets.right - (rect.x + rect.width) * scale,
      height - insets.bottom - (rect.y + rect.height) * scale,
    ];

    expect(Math.min(...margins)).toBeGreaterThan(-1e-9);
  });

  test("no two instruments overlap", () => {
    const rects = {
      ...selectRects([...PANEL_NAMES, "trackBox", "slipIndicator", "gMeter"]),
      leftTurnCue: turnCues.left,
      rightTurnCue: turnCues.right,
      ...layout.sideCards,
    };

    expect(listOverlaps(rects)).toEqual([]);
  });

  test("an alert, a flag, a selector and a toast overlap neither each other nor a tape", () => {
    const messageNames = ["alertSlot", "attitudeFlag", "selectorArea", "toastArea"];

    expect(listOverlaps(selectRects([...messageNames, "speedTape", "altitudeTape"]))).toEqual([]);
  });

  test.each(["alertSlot", "attitudeFlag", "gMeter"])("%s is outside the roll arc", (name) => {
    expect(measureDistanceToRect(center, layout[name])).toBeGreaterThan(rollArcRadius + 8);
  });

  if (isTablet) {
    test("the turn cue is outside the rose", () => {
      expect(measureDistanceToRect(roseCenter, turnCues.right)).toBeGreaterThan(ROSE_RADIUS);
    });
  }
});

test("without a fuel card, a tablet's speed tape ends just above the course field", () => {
  const viewport = { width: 1180, height: 820, insets: NO_INSETS, isTablet: true };

  const { speedTape, courseField } = calculateFlightLayout(viewport, false);

  expect(courseField.y - speedTape.y - speedTape.height).toBeLessThan(8);
});
