import type { VSpeeds } from "@/types/aircraft";

export type BandKind = "normal" | "caution" | "flap";

interface PreviewBand {
  kind: BandKind;
  from: number;
  to: number;
}

/** A `limit` is a red line, a `mark` a neutral line, and an `edge` the end of a band. */
interface PreviewPoint {
  kind: "limit" | "mark" | "edge" | "flapEdge";
  value: number;
}

/** The bands and points of one bar, in stored units. */
export interface PreviewBands {
  bands: PreviewBand[];
  points: PreviewPoint[];
}

/** The share of the bar left free before the lowest point and after the highest. */
const END_MARGIN_FRACTION = 0.08;

/** Drops each band and point that lacks a value, so that an incomplete form still has a preview. */
function selectCompleteParts(
  bands: Partial<PreviewBand>[],
  points: Partial<PreviewPoint>[]
): PreviewBands {
  return {
    bands: bands.filter(
      (band): band is PreviewBand => band.from !== undefined && band.to !== undefined
    ),
    points: points.filter((point): point is PreviewPoint => point.value !== undefined),
  };
}

export function buildSpeedPreview({ vs0, vs1, vfe, vno, vne }: Partial<VSpeeds>): PreviewBands {
  return selectCompleteParts(
    [
      { kind: "flap", from: vs0, to: vfe },
      { kind: "normal", from: vs1, to: vno },
      { kind: "caution", from: vno, to: vne },
    ],
    [
      { kind: "flapEdge", value: vs0 },
      { kind: "flapEdge", value: vfe },
      { kind: "edge", value: vs1 },
      { kind: "edge", value: vno },
      { kind: "limit", value: vne },
    ]
  );
}

/** Returns the position of `value` along the bar, from 0 to 1. A single point is centred. */
export function calculateBarFraction({ points }: PreviewBands, value: number): number {
  const values = points.map((point) => point.value);
  const minimum = Math.min(...values);
  const span = Math.max(...values) - minimum;
  if (span === 0) {
    return 0.5;
  }
  return END_MARGIN_FRACTION + ((value - minimum) / span) * (1 - 2 * END_MARGIN_FRACTION);
}
