import type { CanvasTextStyle } from "@/components/drawing/text";
import type { GaugeChannel } from "@/domain/engine/gaugeReadings";
import type { GaugeScale } from "@/domain/engine/gaugeScales";
import type { SpokenValueKey } from "@/domain/engine/spokenValues";
import type { Point, Rect } from "@/types/geometry";

// Layouts are plain data in canvas units, so that they can be copied to the UI thread.

export interface ArcTrack {
  shape: "arc";
  center: Point;
  /** Radius of the centre line. */
  radius: number;
  thickness: number;
  /** Symmetric about the top of the circle. */
  sweepDeg: number;
}

/** Values increase to the right or upwards. */
export interface StraightTrack {
  shape: "horizontal" | "vertical";
  rect: Rect;
}

export type Track = ArcTrack | StraightTrack;

/** A pointer that moves along the coloured bands of its scale. */
export interface PointerIndicator {
  kind: "pointer";
  track: Track;
  scale: GaugeScale;
  pointerLength: number;
}

/** A bar that fills its track in the colour of the alert level. */
export interface BarIndicator {
  kind: "bar";
  track: StraightTrack;
  scale: GaugeScale;
}

export type Indicator = PointerIndicator | BarIndicator;

export interface ReadoutLayout extends CanvasTextStyle {
  anchor: Point;
  /** A wider text is drawn smaller. */
  maxWidth: number;
}

export interface LabelLayout extends CanvasTextStyle {
  anchor: Point;
  text: string;
}

/** The parts that show `GaugeReadings[channel][index]`. */
export interface GaugeLayout {
  channel: GaugeChannel;
  index: number;
  readout?: ReadoutLayout;
  indicator?: Indicator;
  /** Highlighted while this cylinder is the hottest. */
  cylinderLabel?: LabelLayout;
}

export interface SpokenRegion {
  key: SpokenValueKey;
  label: string;
  rect: Rect;
}

export interface CardLayout {
  rect: Rect;
  labels: LabelLayout[];
  gauges: GaugeLayout[];
  spokenRegions: SpokenRegion[];
  /** Right end of the word HIGH or LOW, on a card with space for it. */
  alertWordAnchor?: Point;
  divider?: Rect;
}
