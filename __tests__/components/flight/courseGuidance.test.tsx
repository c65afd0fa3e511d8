import { screen } from "@testing-library/react-native";
import { collectDrawnTexts } from "@/__tests__/support/captureCanvas";
import {
  captureFlight,
  captureFlightCanvas,
  FLIGHT_LAYOUT,
  getBoundsCenter,
} from "@/__tests__/support/flightCanvas";
import { advanceTime, getAccessibilityValue, renderApp } from "@/__tests__/support/renderApp";
import { STRIP_UNITS_PER_DEG } from "@/components/flight/instruments/headingStrip";
import { PALETTES } from "@/constants/palettes";
import { createAirborneEntries, HOME_COURSE_ENTRIES } from "@/dev/sampleAirborneFlight";

const PALETTE = PALETTES.dark;
const { center, attitude, headingStrip } = FLIGHT_LAYOUT;
const BUG_ROW = { ...headingStrip, height: 12 };
const HIDDEN = { includeHiddenElements: true };

describe("turn cue", () => {
  test.each([
    [100, "TURN L 30°"],
    [72, "ON COURSE"],
  ])("with course 070 and track %d reads %s", async (trackDeg, expectedText) => {
    await renderApp({ flight: { trackDeg }, storedData: { courseDeg: 70 } });

    expect(getAccessibilityValue("Turn cue")).toContain(expectedText);
  });

  test("draws the angle of the turn", async () => {
    expect(await collectDrawnTexts(() => captureFlight({ trackDeg: 100 }))).toContain("30°");
  });

  test("draws a left turn left of the aircraft symbol", async () => {
    const canvas = await captureFlight({ trackDeg: 100 });

    expect(canvas.findColorBounds(PALETTE.overlayGuidance, attitude).right).toBeLessThan(center.x);
  });

  test.each([{ rollDeg: 66 }, { pitchDeg: 31 }, { pitchDeg: -21 }])(
    "is hidden in the unusual attitude %j",
    async (fields) => {
      const canvas = await captureFlight({ trackDeg: 100, ...fields });

      expect(canvas.findColorBounds(PALETTE.overlayGuidance, attitude)).toBeNull();
    }
  );
});

describe("heading strip", () => {
  test("clamps an off-scale course bug to the nearer edge", async () => {
    const canvas = await captureFlight({ trackDeg: 10 }, { courseDeg: 250 });

    const bug = canvas.findColorBounds(PALETTE.overlayAccent, BUG_ROW);

    expect(bug.left - headingStrip.x).toBeLessThan(14);
  });

  test("draws no label under a clamped course bug", async () => {
    const canvas = await captureFlight({ trackDeg: 11 }, { courseDeg: 250 });
    const labelArea = { x: headingStrip.x + 12, y: headingStrip.y + 13, width: 24, height: 16 };

    expect(canvas.findColorBounds(PALETTE.overlayText, labelArea)).toBeNull();
  });

  test("moves 3°, not 357°, while the track goes from 358° to 1°", async () => {
    const flight = { trackDeg: 358, fixTimeMs: performance.now() };
    await renderApp({ flight, storedData: { courseDeg: 20 } });
    const measureBugX = () =>
      getBoundsCenter(captureFlightCanvas().findColorBounds(PALETTE.overlayAccent, BUG_ROW)).x;
    let travel = 0;

    for (const trackDeg of [358, 359, 0, 1]) {
      Object.assign(flight, { trackDeg, fixTimeMs: performance.now() });
      for (const stepMs of [500, 500]) {
        const previousX = measureBugX();
        await advanceTime(stepMs);
        travel += Math.abs(measureBugX() - previousX);
      }
    }

    expect(Math.abs(travel - 3 * STRIP_UNITS_PER_DEG.phone)).toBeLessThan(1);
  });
});

describe("with the course off", () => {
  const storedData = { courseDeg: null };

  test("the strip has no bug and no CDI needle", async () => {
    const canvas = await captureFlight({}, storedData);

    expect(canvas.findColorBounds(PALETTE.overlayAccent, headingStrip)).toBeNull();
    expect(canvas.findColorBounds(PALETTE.overlayGuidance, headingStrip)).toBeNull();
  });

  test("there is no turn cue", async () => {
    await renderApp({ storedData });

    expect(screen.queryByLabelText("Turn cue")).toBeNull();
  });

  test("the track stays reliable", async () => {
    await renderApp({ storedData });

    expect(getAccessibilityValue("Track")).toBe("070° magnetic");
  });

  test("the course field reads off", async () => {
    await renderApp({ storedData });

    expect(getAccessibilityValue("Course")).toBe("off");
  });
});

describe("home on a phone", () => {
  async function flyHome({ flight = {}, settings = {}, courseEntries = HOME_COURSE_ENTRIES } = {}) {
    const rawEntries = { ...createAirborneEntries(600), ...courseEntries };
    const app = await renderApp({ flight, storedData: { rawEntries, settings } });
    await advanceTime(2000);
    return app;
  }

  test("shows the distance and the time in the strip", async () => {
    await flyHome({ flight: { trackDeg: 34 } });

    expect(screen.getByText("14.2", HIDDEN)).toBeOnTheScreen();
    expect(screen.getByText("9", HIDDEN)).toBeOnTheScreen();
  });

  test("uses statute miles with MPH", async () => {
    await flyHome({ flight: { trackDeg: 34 }, settings: { speedUnit: "mph" } });

    expect(getAccessibilityValue("Course")).toBe("Home, 034° magnetic, 16.4 statute miles, 9 min");
  });

  test("draws the home disc at its bearing", async () => {
    await flyHome({ flight: { trackDeg: 54 } });

    const disc = captureFlightCanvas().findColorBounds(PALETTE.overlayAccent, BUG_ROW);

    const offsetDeg = (getBoundsCenter(disc).x - center.x) / STRIP_UNITS_PER_DEG.phone;
    expect(offsetDeg).toBeCloseTo(-20, 0);
  });

  test("greys the distance when the fix is stale", async () => {
    const app = await flyHome();
    const fixTimeMs = performance.now();

    app.flightSource.script = () => ({ fixTimeMs });
    await advanceTime(5200);

    expect(screen.getByText("14.2", HIDDEN)).toHaveStyle({ color: PALETTE.overlayStaleText });
  });

  test("is not shown while another course is selected", async () => {
    await flyHome({ courseEntries: {} });

    expect(screen.queryByText("14.2", HIDDEN)).toBeNull();
  });
});
