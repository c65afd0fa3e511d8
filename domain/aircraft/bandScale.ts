import { THRESHOLD_DEFINITIONS, type ThresholdDefinition } from "@/domain/engine/thresholds";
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

function getOilPointKind({ level }: ThresholdDefinition, index: number): PointKind {
  if (level === "warning") {
    return "limit";
  }
  return index === 0 ? "mark" : "edge";
}

/** The band between a low and a high threshold is normal; the others are cautions. */
function createOilBar(
  thresholds: readonly ThresholdDefinition[]
): BarDefinition<keyof LimitsInput> {
  const points = thresholds.map((threshold, index) => ({
    kind: getOilPointKind(threshold, index),
    key: threshold.key,
  }));
  return {
    bands: thresholds.flatMap((from, index) => {
      const to = thresholds[index + 1];
      const kind = from.isLow === to?.isLow ? "caution" : "normal";
      return to === undefined ? [] : [{ kind, fromKey: from.key, toKey: to.key }];
    }),
    // The maximum comes first, because `selectSpacedPoints` prefers earlier points.
    points: [...points.slice(-1), ...points.slice(0, -1)],
  };
}

export const OIL_PRESSURE_BAR = createOilBar(THRESHOLD_DEFINITIONS.oilPress);
export const OIL_TEMPERATURE_BAR = createOilBar(THRESHOLD_DEFINITIONS.oilTemp);

/** The margin before the lowest point and after the highest. */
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

/** Omits each point that is closer than `minSpacingPercent` to an earlier selected point. */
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
