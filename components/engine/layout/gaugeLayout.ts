import type { CanvasTextStyle } from "@/components/drawing/text";
import type { ColorName } from "@/constants/palettes";
import type { AccessibilityValueKey } from "@/domain/engine/accessibilityValues";
import type { GaugeChannel } from "@/domain/engine/gaugeReadings";
import type { GaugeScale } from "@/domain/engine/gaugeScales";
import type { Point, Rect } from "@/types/geometry";

// Layouts are plain data in canvas units, so that they can be copied to the UI thread.

/** A needle over an arc of bands. */
export interface DialIndicator {
  kind: "dial";
  scale: GaugeScale;
  center: Point;
  radius: number;
  /** Multiplies the stroke widths of a phone's dial. */
  strokeRatio: number;
}

/** A pointer over a horizontal line of bands. */
export interface StripIndicator {
  kind: "strip";
  scale: GaugeScale;
  rect: Rect;
}

/** A bar that fills `rect` upwards or to the right, under a cap in the colour of its level. */
export interface BarIndicator {
  kind: "bar";
  scale: GaugeScale;
  rect: Rect;
  isVertical: boolean;
  /** Whether the fill is neutral rather than green at the normal level. */
  isNeutral: boolean;
}

export type Indicator = DialIndicator | StripIndicator | BarIndicator;

export interface LabelLayout extends CanvasTextStyle {
  anchor: Point;
  text: string;
  letterSpacing?: number;
}

export interface ReadoutLayout extends CanvasTextStyle {
  anchor: Point;
  /** Includes `unit`. Wider digits are drawn smaller. */
  maxWidth: number;
  /** Follows the digits on their baseline. */
  unit?: { text: string; size: number; gap: number };
  /** Hides the readout unless its cylinder has the highest temperature. */
  isOnlyForHighest?: boolean;
}

/** The parts that show `GaugeReadings[channel][index]`. */
export interface GaugeLayout {
  channel: GaugeChannel;
  index: number;
  readout?: ReadoutLayout;
  indicator?: Indicator;
  /** Drawn on a disc while this cylinder is the hottest. */
  cylinderLabel?: LabelLayout;
}

/** An outline and a translucent tint that appear while a reading of `channel` has an alert. */
export interface AlertFrameLayout {
  channel: GaugeChannel;
  /** Null for any reading of the channel. */
  index: number | null;
  rect: Rect;
  /** Takes the colour of the alert. */
  title?: LabelLayout;
  /** Hidden during an alert. */
  caption?: LabelLayout;
  /** Centre of the HIGH or LOW tag. */
  tagCenter?: Point;
}

export interface LineLayout {
  start: Point;
  end: Point;
  color: ColorName;
  strokeWidth: number;
  /** A limit line is dashed and lies above the bars; other lines lie below them. */
  isLimit?: boolean;
}

export interface AccessibilityRegion {
  key: AccessibilityValueKey;
  label: string;
  rect: Rect;
}

export interface GaugeGroup {
  cards: Rect[];
  lines: LineLayout[];
  labels: LabelLayout[];
  gauges: GaugeLayout[];
  alertFrames: AlertFrameLayout[];
  accessibilityRegions: AccessibilityRegion[];
}

export function mergeGroups(groups: Partial<GaugeGroup>[]): GaugeGroup {
  return {
    cards: groups.flatMap((group) => group.cards ?? []),
    lines: groups.flatMap((group) => group.lines ?? []),
    labels: groups.flatMap((group) => group.labels ?? []),
    gauges: groups.flatMap((group) => group.gauges ?? []),
    alertFrames: groups.flatMap((group) => group.alertFrames ?? []),
    accessibilityRegions: groups.flatMap((group) => group.accessibilityRegions ?? []),
  };
}
