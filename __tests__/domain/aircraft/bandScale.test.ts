import { ROTAX_LIMITS } from "@/dev/sampleAircraft";
import {
  buildBandScale,
  OIL_PRESSURE_BAR,
  OIL_TEMPERATURE_BAR,
  SPEED_BAR,
  selectSpacedPoints,
} from "@/domain/aircraft/bandScale";

const SPEEDS = { vs0: 40, vs1: 45, vfe: 80, vno: 100, vne: 120 };

function listBands({ bands }) {
  return bands.map(({ kind, from, to }) => [kind, from.value, to.value]);
}

function listRedLines({ points }) {
  return points.filter(({ kind }) => kind === "limit").map(({ value }) => value);
}

describe("buildBandScale", () => {
  test("bounds the speed bands by the V-speeds", () => {
    expect(listBands(buildBandScale(SPEED_BAR, SPEEDS))).toEqual([
      ["flap", 40, 80],
      ["normal", 45, 100],
      ["caution", 100, 120],
    ]);
  });

  test("puts a caution band on each side of the green oil pressure band", () => {
    expect(listBands(buildBandScale(OIL_PRESSURE_BAR, ROTAX_LIMITS))).toEqual([
      ["caution", 12, 29],
      ["normal", 29, 73],
      ["caution", 73, 102],
    ]);
  });

  test("gives oil pressure a red line at both limits", () => {
    expect(listRedLines(buildBandScale(OIL_PRESSURE_BAR, ROTAX_LIMITS))).toEqual([102, 12]);
  });

  test("gives oil temperature no red line at its minimum", () => {
    expect(listRedLines(buildBandScale(OIL_TEMPERATURE_BAR, ROTAX_LIMITS))).toEqual([130]);
  });

  test("positions points linearly between the end margins", () => {
    const { points } = buildBandScale(SPEED_BAR, SPEEDS);

    expect(Object.fromEntries(points.map(({ key, percent }) => [key, percent]))).toMatchObject({
      vs0: 7,
      vfe: 50,
      vne: 93,
    });
  });

  test("omits each band that lacks a bound", () => {
    expect(listBands(buildBandScale(SPEED_BAR, { vs0: 40, vs1: 45, vno: 100 }))).toEqual([
      ["normal", 45, 100],
    ]);
  });

  test("centres a single point", () => {
    expect(buildBandScale(SPEED_BAR, { vne: 120 }).points).toMatchObject([{ percent: 50 }]);
  });
});

describe("selectSpacedPoints", () => {
  test("keeps the red line's label when another collides with it", () => {
    const { points } = buildBandScale(SPEED_BAR, { vs1: 45, vno: 119, vne: 120 });

    expect(selectSpacedPoints(points, 10).map(({ key }) => key)).toEqual(["vne", "vs1"]);
  });
});
