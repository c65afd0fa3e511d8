import { act, screen } from "@testing-library/react-native";
import {
  captureFlight,
  captureFlightCanvas,
  classifyBackground,
  FLIGHT_LAYOUT,
  getBoundsCenter,
} from "@/__tests__/support/flightCanvas";
import {
  advanceTime,
  getAccessibilityValue,
  PHONE_SIZE,
  renderApp,
} from "@/__tests__/support/renderApp";
import { PALETTES } from "@/constants/palettes";
import { getRectCenter } from "@/utils/geometry";

const PALETTE = PALETTES.dark;
const { center, attitude, headingStrip, slipIndicator, rollArcRadius } = FLIGHT_LAYOUT;
/** Holds the flight path marker, and no other green part. */
const LADDER_COLUMN = { x: center.x - 25, y: center.y - 100, width: 50, height: 200 };

describe("horizon", () => {
  test("reaches all four corners of the window", async () => {
    const canvas = await captureFlight({});
    const [right, bottom] = [PHONE_SIZE.width - 1, PHONE_SIZE.height - 1];

    expect([0, right].map((x) => classifyBackground(canvas, x, 0))).toEqual(["sky", "sky"]);
    expect([0, right].map((x) => canvas.getColor(x, bottom))).not.toContain("#000000");
  });

  test("shows through the speed tape", async () => {
    const canvas = await captureFlight({});

    expect(classifyBackground(canvas, 14, center.y - 40)).toBe("sky");
    expect(classifyBackground(canvas, 14, center.y + 40)).toBe("ground");
  });

  test("raises the ground on the right in a right bank", async () => {
    const canvas = await captureFlight({ rollDeg: 30 });

    expect(classifyBackground(canvas, center.x + 200, center.y - 60)).toBe("ground");
    expect(classifyBackground(canvas, center.x - 200, center.y + 60)).toBe("sky");
  });

  test("draws the ground above the sky when inverted", async () => {
    const canvas = await captureFlight({ rollDeg: 180 });

    expect(classifyBackground(canvas, center.x - 200, center.y - 60)).toBe("ground");
  });

  test.each([
    [90, "sky", "ground", headingStrip.y - 5],
    [-90, "ground", "sky", attitude.y + 5],
  ])(
    "at %d° of pitch shows %s with a strip of %s",
    async (pitchDeg, expectedCenter, expectedStrip, stripY) => {
      const canvas = await captureFlight({ pitchDeg });

      expect(classifyBackground(canvas, center.x - 200, center.y)).toBe(expectedCenter);
      expect(classifyBackground(canvas, center.x - 200, stripY)).toBe(expectedStrip);
    }
  );

  test.each([
    [0, false],
    [50, true],
    [-30, true],
  ])("at %d° of pitch draws red chevrons: %s", async (pitchDeg, hasChevrons) => {
    const canvas = await captureFlight({ pitchDeg });

    expect(canvas.findColorBounds(PALETTE.overlayWarningBand, attitude) !== null).toBe(hasChevrons);
  });

  test("hides a pitch label that the aircraft symbol would partly cover", async () => {
    const labelArea = { x: center.x + 48, y: center.y, width: 22, height: 30 };

    const canvas = await captureFlight({ pitchDeg: 12 });

    expect(canvas.findColorBounds(PALETTE.overlayText, labelArea)).toBeNull();
  });

  test("is replaced by a red X when the attitude has failed", async () => {
    const canvas = await captureFlight({ attitudeStatus: "failed" });

    expect(canvas.getColor(center.x, getRectCenter(FLIGHT_LAYOUT.attitudeStatus).y)).toBe(
      PALETTE.overlayWarningBand
    );
    expect(canvas.getColor(center.x, 5)).toBe(PALETTE.blankHorizon);
  });

  test("is replaced by the red X when no frame reaches the UI thread for 1 s", async () => {
    const app = await renderApp();
    // The background stops all store writes, as a blocked JavaScript thread does.
    await act(async () => app.lifecycle.setState("background"));

    await advanceTime(1100);

    const canvas = captureFlightCanvas();
    expect(canvas.findColorBounds(PALETTE.overlayWarningBand, attitude)).not.toBeNull();
  });
});

test("a standard-rate mark is above the roll pointer at 15.4° of bank and 100 kt", async () => {
  const canvas = await captureFlight({ rollDeg: 15.4, groundSpeedKt: 100 });
  const pointerArea = { x: center.x - 30, y: 0, width: 60, height: center.y - rollArcRadius };

  const mark = canvas.findColorBounds(PALETTE.overlayNormal, pointerArea);

  expect(Math.abs(getBoundsCenter(mark).x - center.x)).toBeLessThan(1);
});

describe("slip ball", () => {
  const radius = slipIndicator.height / 2;
  const rightEnd = [slipIndicator.x + slipIndicator.width - radius, slipIndicator.y + radius];

  test("is at the right end for a slip of 0.2 g", async () => {
    const canvas = await captureFlight({ slipG: 0.2 });

    expect(canvas.getColor(...rightEnd)).toBe("#FFFFFF");
  });

  test("is not drawn on a yoke mount", async () => {
    const canvas = await captureFlight({ slipG: 0.2 }, { settings: { mountType: "yoke" } });

    expect(canvas.findColorBounds("#FFFFFF", slipIndicator)).toBeNull();
  });

  test("is replaced by YOKE for a screen reader on a yoke mount", async () => {
    await renderApp({ storedData: { settings: { mountType: "yoke" } } });

    expect(screen.queryByLabelText("Slip ball")).toBeNull();
    expect(getAccessibilityValue("Mount mode")).toBe("YOKE");
  });
});

describe("flight path marker", () => {
  function findMarkerY(canvas) {
    const wing = { ...LADDER_COLUMN, x: center.x + 13, width: 4 };
    return getBoundsCenter(canvas.findColorBounds(PALETTE.overlayNormal, wing)).y;
  }

  test.each([0, 30, -45, 60])(
    "is on the horizon in level flight at %d° of bank",
    async (rollDeg) => {
      const y = findMarkerY(await captureFlight({ rollDeg, pitchDeg: 5, flightPathDeg: 0 }));
      await screen.unmount();
      const canvas = await captureFlight({ rollDeg, pitchDeg: 5 });

      expect(classifyBackground(canvas, center.x, y - 3)).toBe("sky");
      expect(classifyBackground(canvas, center.x, y + 3)).toBe("ground");
    }
  );

  test("is on the aircraft symbol when the flight path equals the pitch", async () => {
    const canvas = await captureFlight({ pitchDeg: 6, flightPathDeg: 6 });

    expect(Math.abs(findMarkerY(canvas) - center.y)).toBeLessThan(1);
  });

  test.each([
    ["without GPS aiding", { attitudeStatus: "unaided" }],
    ["at 25 kt", { groundSpeedKt: 25 }],
    ["at 70° of bank", { rollDeg: 70 }],
    ["beyond the ladder", { flightPathDeg: -25 }],
  ])("is hidden %s", async (_condition, fields) => {
    const canvas = await captureFlight({ flightPathDeg: 0, ...fields });

    expect(canvas.findColorBounds(PALETTE.overlayNormal, LADDER_COLUMN)).toBeNull();
  });
});
