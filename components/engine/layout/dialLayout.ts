import type {
  DialIndicator,
  GaugeGroup,
  LabelLayout,
} from "@/components/engine/layout/gaugeLayout";
import {
  CAP_HEIGHT_RATIO,
  CARD_PADDING,
  createCaption,
  createRegion,
  createTitle,
  createUnit,
  DIGIT_WIDTH_RATIO,
  insetEvenly,
  MIN_TEXT_SIZE,
  TITLE_OFFSET,
} from "@/components/engine/layout/layoutParts";
import type { GaugeConfiguration } from "@/domain/engine/gaugeReadings";
import {
  calculateScaleFraction,
  type GaugeScale,
  getRpmMultiplier,
} from "@/domain/engine/gaugeScales";
import type { EngineChannel } from "@/domain/engine/thresholds";
import { ENGINE_TEXT } from "@/i18n/engineText";
import type { Point, Rect } from "@/types/geometry";
import { convertToRadians } from "@/utils/angles";
import { getPointOnCircle, getRectCenter } from "@/utils/geometry";
import { clampToRange } from "@/utils/numbers";
import { UNITS } from "@/utils/units";

const DIAL_SWEEP_DEG = 210;
/** Width of the translucent tint inside the active band, which also contains the ticks. */
export const DIAL_TINT_WIDTH = 11;

/** Height of the arc per unit of radius. */
const ARC_HEIGHT_RATIO = 1 - Math.cos(convertToRadians(DIAL_SWEEP_DEG / 2));
/** A smaller dial labels only its red limits; its caption has the green band. */
const MIN_FULLY_LABELLED_RADIUS = 62;
const MIN_LEFT_TITLE_WIDTH = 190;
const CAPTION_OFFSET = 20;
const RPM_TITLE_WIDTH = 36;
const END_LABEL_HEIGHT = 14;
const LABEL_CLEARANCE = 3;

/** Returns the angle of `fraction` of the scale, clockwise from the top. */
export function getDialAngleDeg(fraction: number): number {
  "worklet";
  return (fraction - 0.5) * DIAL_SWEEP_DEG;
}

function formatLimitCaption(channel: EngineChannel, { thresholds }: GaugeScale): string {
  const maximum = thresholds.at(-1);
  const [greenLow, greenHigh] = thresholds.slice(1, -1);
  if (maximum === undefined) {
    return ENGINE_TEXT.noLimit;
  }
  if (greenLow && greenHigh) {
    return ENGINE_TEXT.formatNormalRange(greenLow.label, greenHigh.label);
  }
  return channel === "rpm"
    ? ENGINE_TEXT.formatRedline(maximum.label)
    : ENGINE_TEXT.formatMaximum(maximum.label);
}

/** Returns the values to label, in order of priority. */
function listLabelledValues(channel: EngineChannel, { scale }: DialIndicator) {
  const ticks = scale.ticks.flatMap(({ value, label }) => (label ? [{ value, label }] : []));
  if (channel === "rpm") {
    return ticks;
  }
  const limits = scale.thresholds.filter(({ level }) => level === "warning");
  const bandEdges = scale.thresholds.filter(({ level }) => level === "caution").reverse();
  const ticksBelowLimit = ticks.filter(({ value }) => limits.every((limit) => value < limit.value));
  return [...limits, ...(bandEdges.length > 0 ? bandEdges : ticksBelowLimit)];
}

/** Labels the red ends of a small dial from below, where the needle cannot cover the labels. */
function createEndLabels({ scale, center, radius }: DialIndicator): LabelLayout[] {
  const y = center.y + radius * (ARC_HEIGHT_RATIO - 1) + END_LABEL_HEIGHT / 2 + 2;
  // The caption of a scale with a single threshold already contains its limit.
  const thresholds = scale.thresholds.length > 1 ? scale.thresholds : [];
  return thresholds
    .filter(({ level }) => level === "warning")
    .map(({ label, isLow }) =>
      isLow
        ? createCaption(label, { x: center.x - radius, y }, "left")
        : createCaption(label, { x: center.x + radius, y }, "right")
    );
}

function getHalfExtent({ text, size }: Pick<LabelLayout, "text" | "size">): Point {
  return { x: (text.length * DIGIT_WIDTH_RATIO * size) / 2, y: (size * CAP_HEIGHT_RATIO) / 2 };
}

function areLabelsDisjoint(first: LabelLayout, second: LabelLayout): boolean {
  return (["x", "y"] as const).some(
    (axis) =>
      Math.abs(first.anchor[axis] - second.anchor[axis]) >=
      getHalfExtent(first)[axis] + getHalfExtent(second)[axis] + LABEL_CLEARANCE
  );
}

/** Returns `fixedLabels` and each label of the scale that collides with no earlier label. */
function createScaleLabels(
  channel: EngineChannel,
  dial: DialIndicator,
  fixedLabels: LabelLayout[]
) {
  const labels = [...fixedLabels];
  const { scale, center, radius, strokeRatio } = dial;
  const size = channel === "rpm" ? clampToRange(radius * 0.15, MIN_TEXT_SIZE, 19) : MIN_TEXT_SIZE;
  const innerRadius = radius - DIAL_TINT_WIDTH * strokeRatio - 4;
  for (const { value, label: text } of listLabelledValues(channel, dial)) {
    const angleDeg = getDialAngleDeg(calculateScaleFraction(scale, value));
    const angleRad = convertToRadians(angleDeg);
    const extent = getHalfExtent({ text, size });
    const inset = Math.abs(Math.sin(angleRad)) * extent.x + Math.abs(Math.cos(angleRad)) * extent.y;
    const anchor = getPointOnCircle(center, innerRadius - inset, angleDeg);
    const label = { ...createCaption(text, anchor), size };
    if (labels.every((other) => areLabelsDisjoint(label, other))) {
      labels.push(label);
    }
  }
  return labels;
}

function fitDial(rect: Rect, top: number, bottom: number, sideMargin: number) {
  const radius = Math.min(rect.width / 2 - sideMargin, (bottom - top) / ARC_HEIGHT_RATIO);
  const freeHeight = bottom - top - radius * ARC_HEIGHT_RATIO;
  return { center: { x: getRectCenter(rect).x, y: top + freeHeight / 2 + radius }, radius };
}

/** The tachometer extends into the title's row if its arc clears the title. */
function fitTachometer(rect: Rect, bottom: number) {
  const dial = fitDial(rect, rect.y + CARD_PADDING, bottom, 16);
  const titleDistance = Math.hypot(
    dial.center.x - (rect.x + CARD_PADDING + RPM_TITLE_WIDTH),
    dial.center.y - (rect.y + TITLE_OFFSET + 5)
  );
  return titleDistance > dial.radius + LABEL_CLEARANCE
    ? dial
    : fitDial(rect, rect.y + TITLE_OFFSET + 10, bottom, 16);
}

function createMultiplierLabel(rect: Rect, { scale, center, radius }: DialIndicator): LabelLayout {
  const text = `×${getRpmMultiplier(scale)}`;
  return radius < MIN_FULLY_LABELLED_RADIUS
    ? createCaption(text, { x: rect.x + rect.width - 10, y: rect.y + TITLE_OFFSET }, "right")
    : createCaption(text, { x: center.x, y: center.y - radius * 0.3 });
}

/** From the top of `rect`: title, dial, readout and the limits as a caption. */
export function layOutDial(
  rect: Rect,
  channel: EngineChannel,
  { scales, units }: GaugeConfiguration
): Partial<GaugeGroup> {
  const isRpm = channel === "rpm";
  const scale = scales[channel];
  const centerX = getRectCenter(rect).x;
  const titleY = rect.y + TITLE_OFFSET;
  const captionAnchor = { x: centerX, y: rect.y + rect.height - CAPTION_OFFSET };
  const size = isRpm
    ? clampToRange(Math.min(rect.height * 0.235, rect.width * 0.25), 30, 68)
    : clampToRange(Math.min(rect.height * 0.185, rect.width * 0.3), 28, 54);
  const readoutTop = captionAnchor.y - 17 - size * CAP_HEIGHT_RATIO;
  const bottomMargin = scale.thresholds.length > 0 ? END_LABEL_HEIGHT + 3 : 8;
  const arc = isRpm
    ? fitTachometer(rect, readoutTop - 5)
    : fitDial(rect, titleY + 13, readoutTop - bottomMargin, 11);
  const strokeRatio = clampToRange(arc.radius / (isRpm ? 100 : 72), 1, 1.3);
  const dial: DialIndicator = { kind: "dial", scale, ...arc, strokeRatio };
  const labels =
    isRpm || dial.radius >= MIN_FULLY_LABELLED_RADIUS
      ? createScaleLabels(channel, dial, isRpm ? [createMultiplierLabel(rect, dial)] : [])
      : createEndLabels(dial);

  const unit = channel === "oilPress" ? units.pressureUnit : units.temperatureUnit;
  const titleText = ENGINE_TEXT.titles[channel];
  return {
    labels,
    gauges: [
      {
        channel,
        index: 0,
        indicator: dial,
        readout: {
          anchor: { x: centerX, y: readoutTop + (size * CAP_HEIGHT_RATIO) / 2 },
          size,
          color: "primaryText",
          maxWidth: rect.width - 22,
          unit: isRpm ? undefined : createUnit(UNITS[unit].symbol, size),
        },
      },
    ],
    alertFrames: [
      {
        channel,
        index: 0,
        rect: insetEvenly(rect, 4),
        title:
          isRpm || rect.width >= MIN_LEFT_TITLE_WIDTH
            ? createTitle(titleText, { x: rect.x + CARD_PADDING, y: titleY })
            : createTitle(titleText, { x: centerX, y: titleY }, "center"),
        caption: {
          ...createCaption(formatLimitCaption(channel, scale), captionAnchor),
          size: rect.width >= MIN_LEFT_TITLE_WIDTH ? 13 : MIN_TEXT_SIZE,
        },
        tagCenter: captionAnchor,
      },
    ],
    accessibilityRegions: [createRegion(channel, rect)],
  };
}
