import type { LimitsInput, VSpeeds } from "@/types/aircraft";

export type BandKind = "normal" | "caution" | "flap";

/** A `limit` is a red line, a `mark` a neutral line, and an edge only the end of a band. */
type PointKind = "limit" | "mark" | "edge" | "flapEdge";

/** Describes a bar by the fields that bound its bands and position its points. */
interface BarDefinition<Key extends string> {
  bands: readonly { kind: BandKind; fromKey: Key; toKey: Key }[];
  points: readonly { kind: PointKind; key: Key }[];
}

export interface ScalePoint {
  key: string;
  kind: PointKind;
  /** In the stored unit. */
  value: number;
  /** Position along the bar, from 0 to 100. */
  percent: number;
}

export interface BandScale {
  bands: { kind: BandKind; from: ScalePoint; to: ScalePoint }[];
  points: ScalePoint[];
}

export const SPEED_BAR: BarDefinition<keyof VSpeeds> = {
  bands: [
    { kind: "flap", fromKey: "vs0", toKey: "vfe" },
    { kind: "normal", fromKey: "vs1", toKey: "vno" },
    { kind: "caution", fromKey: "vno", toKey: "vne" },
  ],
  points: [
    { kind: "limit", key: "vne" },
    { kind: "edge", key: "vs1" },
    { kind: "edge", key: "vno" },
    { kind: "flapEdge", key: "vs0" },
    { kind: "flapEdge", key: "vfe" },
  ],
};

function createOilBar(
  prefix: "oilPress" | "oilTemp",
  minimumKind: PointKind
): BarDefinition<keyof LimitsInput> {
  return {
    bands: [
      { kind: "caution", fromKey: `${prefix}Min`, toKey: `${prefix}GreenLo` },
      { kind: "normal", fromKey: `${prefix}GreenLo`, toKey: `${prefix}GreenHi` },
      { kind: "caution", fromKey: `${prefix}GreenHi`, toKey: `${prefix}Max` },
    ],
    points: [
      { kind: "limit", key: `${prefix}Max` },
      { kind: minimumKind, key: `${prefix}Min` },
      { kind: "edge", key: `${prefix}GreenLo` },
      { kind: "edge", key: `${prefix}GreenHi` },
    ],
  };
}

export const OIL_PRESSURE_BAR = createOilBar("oilPress", "limit");
/** Cold oil is a caution and never a warning, so the minimum is not a red line. */
export const OIL_TEMPERATURE_BAR = createOilBar("oilTemp", "mark");

/** The part of the bar left free before the lowest point and after the highest. */
const END_MARGIN_PERCENT = 7;

/** Omits each band and point that lacks a value, so that an incomplete form still has a preview. */
export function buildBandScale<Key extends string>(
  definition: BarDefinition<Key>,
  values: Partial<Record<NoInfer<Key>, number>>
): BandScale {
  const knownPoints = definition.points.flatMap((point) => {
    const value: number | undefined = values[point.key];
    return value === undefined ? [] : [{ ...point, value }];
  });
  const minimum = Math.min(...knownPoints.map(({ value }) => value));
  const span = Math.max(...knownPoints.map(({ value }) => value)) - minimum;
  const points = knownPoints.map((point) => {
    const fraction = span === 0 ? 0.5 : (point.value - minimum) / span;
    return { ...point, percent: END_MARGIN_PERCENT + fraction * (100 - 2 * END_MARGIN_PERCENT) };
  });
  const bands = definition.bands.flatMap(({ kind, fromKey, toKey }) => {
    const from = points.find(({ key }) => key === fromKey);
    const to = points.find(({ key }) => key === toKey);
    return from && to ? [{ kind, from, to }] : [];
  });
  return { bands, points };
}

/** Keeps points at least `minSpacingPercent` apart; of two that collide, the earlier one stays. */
export function selectSpacedPoints(
  points: readonly ScalePoint[],
  minSpacingPercent: number
): ScalePoint[] {
  const selectedPoints: ScalePoint[] = [];
  for (const point of points) {
    if (
      selectedPoints.every(({ percent }) => Math.abs(percent - point.percent) >= minSpacingPercent)
    ) {
      selectedPoints.push(point);
    }
  }
  return selectedPoints;
}
