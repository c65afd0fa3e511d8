import { getTrackPoint } from "@/components/engine/drawing/track";
import type { ArcTrack, CardLayout, LabelLayout } from "@/components/engine/layout/cardLayout";
import {
  createChannelRegion,
  DIGIT_WIDTH_RATIO,
  getCardBody,
  layOutHeader,
  MIN_TEXT_SIZE,
} from "@/components/engine/layout/cardParts";
import { GAPS } from "@/constants/layout";
import { calculateScaleFraction, type GaugeScale } from "@/domain/engine/gaugeScales";
import { ENGINE_TEXT } from "@/i18n/engineText";
import type { Rect } from "@/types/geometry";
import { insetRect } from "@/utils/geometry";
import { clampToRange } from "@/utils/numbers";

const SWEEP_DEG = 240;
/** Height of the dial and its caption, in radii. */
const HEIGHT_RATIO = 1.62;
/** An oil dial in a smaller card needs all of its space for the readout. */
const MIN_LABELLED_OIL_BODY = { width: 185, height: 130 };

/** Sizes in radii. The tachometer's four digits leave less space for its pointer. */
const TACHOMETER_RATIOS = { readoutSize: 0.54, readoutWidth: 1.14, pointerLength: 0.29 };
const OIL_DIAL_RATIOS = { readoutSize: 0.6, readoutWidth: 0.98, pointerLength: 0.37 };

interface DialCardOptions {
  channel: "rpm" | "oilPress" | "oilTemp";
  scale: GaugeScale;
  /** Shown below the readout. */
  caption: string;
}

function getLabelWidth(text: string, size: number): number {
  return text.length * DIGIT_WIDTH_RATIO * size;
}

function areLabelsOverlapping(first: LabelLayout, second: LabelLayout): boolean {
  const minimumDistanceX = getLabelWidth(first.text + second.text, first.size) / 2 + GAPS.xs;
  return (
    Math.abs(first.anchor.x - second.anchor.x) < minimumDistanceX &&
    Math.abs(first.anchor.y - second.anchor.y) < first.size
  );
}

/** Labels sit outside the track, where the pointer cannot cover them. Of two that overlap, the higher stays. */
function layOutTickLabels(track: ArcTrack, scale: GaugeScale, size: number): LabelLayout[] {
  const labels = scale.ticks.flatMap(({ value, label }): LabelLayout[] => {
    if (label === null) {
      return [];
    }
    const offset = track.thickness / 2 + GAPS.xs + 1;
    const edge = getTrackPoint(track, calculateScaleFraction(scale, value), offset);
    const edgeRadius = track.radius + offset;
    const anchor = {
      x: edge.x + ((edge.x - track.center.x) / edgeRadius) * getLabelWidth(label, size) * 0.55,
      y: edge.y + ((edge.y - track.center.y) / edgeRadius) * size * 0.45,
    };
    return [{ text: label, anchor, size, color: "secondaryText" }];
  });
  return labels.filter(
    (label, index) =>
      !labels.slice(index + 1).some((higherLabel) => areLabelsOverlapping(label, higherLabel))
  );
}

function reserveLabelMargin(body: Rect, scale: GaugeScale, labelSize: number): Rect {
  const labelWidths = scale.ticks.map(({ label }) => getLabelWidth(label ?? "", labelSize));
  const sideMargin = Math.max(0, ...labelWidths) + 1;
  // The top label rises between the title and the alert word.
  return insetRect(body, { top: labelSize - 2, right: sideMargin, left: sideMargin });
}

export function layOutDialCard(
  rect: Rect,
  { channel, scale, caption }: DialCardOptions
): CardLayout {
  const body = getCardBody(rect, 10);
  const ratios = channel === "rpm" ? TACHOMETER_RATIOS : OIL_DIAL_RATIOS;
  const hasTickLabels =
    channel === "rpm" ||
    (body.width >= MIN_LABELLED_OIL_BODY.width && body.height >= MIN_LABELLED_OIL_BODY.height);
  const labelSize = clampToRange(Math.min(body.width, body.height) * 0.075, MIN_TEXT_SIZE, 17);
  const dialRect = hasTickLabels
    ? reserveLabelMargin(body, scale, labelSize)
    : insetRect(body, { top: 2 });

  const radius = Math.min(dialRect.width / 2, dialRect.height / HEIGHT_RATIO);
  const center = {
    x: dialRect.x + dialRect.width / 2,
    y: dialRect.y + (dialRect.height - radius * HEIGHT_RATIO) / 2 + radius,
  };
  const thickness = 3 + radius * 0.09;
  const track: ArcTrack = {
    shape: "arc",
    center,
    radius: radius - thickness / 2,
    thickness,
    sweepDeg: SWEEP_DEG,
  };
  const captionLabel: LabelLayout = {
    text: caption,
    anchor: { x: center.x, y: center.y + radius * 0.49 },
    size: clampToRange(radius * 0.18, MIN_TEXT_SIZE, 17),
    color: "secondaryText",
    weight: "medium",
  };

  const header = layOutHeader(rect, ENGINE_TEXT.titles[channel]);
  return {
    ...header,
    labels: [
      ...header.labels,
      captionLabel,
      ...(hasTickLabels ? layOutTickLabels(track, scale, labelSize) : []),
    ],
    gauges: [
      {
        channel,
        index: 0,
        indicator: { kind: "pointer", track, scale, pointerLength: radius * ratios.pointerLength },
        readout: {
          anchor: center,
          size: radius * ratios.readoutSize,
          maxWidth: radius * ratios.readoutWidth,
          color: "primaryText",
        },
      },
    ],
    spokenRegions: [createChannelRegion(channel, rect)],
  };
}
