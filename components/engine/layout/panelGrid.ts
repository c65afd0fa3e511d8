import { TANK_AREA_INSET } from "@/components/engine/layout/fuelLayout";
import { canFitTankColumns } from "@/components/engine/layout/tankCells";
import { GAPS, PAGE_DOTS_HEIGHT, TOUCH_TARGETS } from "@/constants/layout";
import type { FuelTank } from "@/types/aircraft";
import type { Rect, Size, Viewport } from "@/types/geometry";
import { insetRect } from "@/utils/geometry";
import { clampToRange } from "@/utils/numbers";

const CARD_GAP = GAPS.sm;
/** The banner's buttons lie inside its outline. */
const BANNER_HEIGHT = TOUCH_TARGETS.inFlight + 2;
/** Down to this fraction of the design size, the cards shrink and the text keeps its size. */
const MIN_COMPRESSION_RATIO = 0.94;
const TANK_ROWS_CARD_WIDTH = 184;
const RPM_TO_DIAL_WIDTH_RATIO = 1.7;
const MIN_DIAL_WIDTH = 104;

interface GridContents {
  /** The number of oil and coolant dials. */
  dialCount: number;
  tanks: readonly FuelTank[];
}

interface CardRects {
  rpm: Rect;
  dials: Rect;
  cylinders: Rect;
  fuel: Rect;
  /** One card that contains both `rpm` and `dials`. */
  sharedCard?: Rect;
}

export interface PanelGrid extends CardRects {
  /** Points per canvas unit. */
  scale: number;
  bannerRect: Rect;
  /** The row of the page dots. */
  footerRect: Rect;
}

function splitHorizontally(rect: Rect, leftWidth: number, gap: number = CARD_GAP): [Rect, Rect] {
  return [{ ...rect, width: leftWidth }, insetRect(rect, { left: leftWidth + gap })];
}

function splitVertically(rect: Rect, topRatio: number): [Rect, Rect] {
  const height = Math.round((rect.height - CARD_GAP) * topRatio);
  return [{ ...rect, height }, insetRect(rect, { top: height + CARD_GAP })];
}

/** The dials lie above the cylinders, and fuel has a column on the right. */
function arrangeWide(rect: Rect, { dialCount, tanks }: GridContents): CardRects {
  const columnsWidth = clampToRange(rect.width * 0.23, 152, 200);
  const fuelWidth = canFitTankColumns(columnsWidth - 2 * TANK_AREA_INSET, tanks)
    ? columnsWidth
    : Math.max(columnsWidth, TANK_ROWS_CARD_WIDTH);
  const [engine, fuel] = splitHorizontally(rect, rect.width - fuelWidth - CARD_GAP);
  const [sharedCard, cylinders] = splitVertically(engine, 0.55);
  const dialWidth = Math.max(
    sharedCard.width / (dialCount + RPM_TO_DIAL_WIDTH_RATIO),
    MIN_DIAL_WIDTH
  );
  const [rpm, dials] = splitHorizontally(sharedCard, sharedCard.width - dialCount * dialWidth, 0);
  return { rpm, dials, cylinders, fuel, sharedCard };
}

/** RPM and the dials lie above fuel and the cylinders. */
function arrangeQuadrants(rect: Rect): CardRects {
  const [top, bottom] = splitVertically(rect, 0.47);
  const [rpm, dials] = splitHorizontally(top, rect.width * 0.35);
  const [fuel, cylinders] = splitHorizontally(bottom, rect.width * 0.35);
  return { rpm, dials, cylinders, fuel };
}

/** From the top: RPM and fuel, the dials, the cylinders. */
function arrangeRows(rect: Rect): CardRects {
  const [top, lowerRows] = splitVertically(rect, clampToRange(250 / rect.height, 0.32, 0.4));
  const [rpm, fuel] = splitHorizontally(top, rect.width * 0.46);
  const [dials, cylinders] = splitVertically(
    lowerRows,
    rect.height > rect.width * 1.2 ? 0.42 : 0.5
  );
  return { rpm, dials, cylinders, fuel };
}

/** `designSize` is the least size in canvas units; the panel scales from it to fill the window. */
const WIDE_ARRANGEMENT = { designSize: { width: 651, height: 348 }, arrange: arrangeWide };
const QUADRANT_ARRANGEMENT = { designSize: { width: 900, height: 600 }, arrange: arrangeQuadrants };
const ROW_ARRANGEMENT = { designSize: { width: 600, height: 640 }, arrange: arrangeRows };

function selectArrangement({ width, height }: Size) {
  const aspectRatio = width / height;
  if (
    aspectRatio >= 1.7 ||
    (aspectRatio >= 1.15 && width < QUADRANT_ARRANGEMENT.designSize.width)
  ) {
    return WIDE_ARRANGEMENT;
  }
  return aspectRatio >= 1.15 ? QUADRANT_ARRANGEMENT : ROW_ARRANGEMENT;
}

/** Returns the part of the window that is clear of the insets and the page dots, in points. */
export function getSafeRect({ width, height, insets, isTablet }: Viewport): Rect {
  const margin = isTablet ? GAPS.lg : GAPS.sm;
  return insetRect(
    { x: 0, y: 0, width, height },
    {
      top: Math.max(insets.top, margin),
      right: Math.max(insets.right, margin),
      bottom: insets.bottom + PAGE_DOTS_HEIGHT,
      left: Math.max(insets.left, margin),
    }
  );
}

/** A banner has its own row above the cards, so that it never covers a gauge. */
export function createPanelGrid(
  viewport: Viewport,
  contents: GridContents,
  hasBanner: boolean
): PanelGrid {
  const safeRect = getSafeRect(viewport);
  const { designSize, arrange } = selectArrangement(safeRect);
  const fitScale = Math.min(safeRect.width / designSize.width, safeRect.height / designSize.height);
  const scale = fitScale < MIN_COMPRESSION_RATIO ? fitScale : Math.max(fitScale, 1);
  const panelRect = {
    x: safeRect.x / scale,
    y: safeRect.y / scale,
    width: safeRect.width / scale,
    height: safeRect.height / scale,
  };
  return {
    ...arrange(insetRect(panelRect, { top: hasBanner ? BANNER_HEIGHT + CARD_GAP : 0 }), contents),
    scale,
    bannerRect: { ...panelRect, height: BANNER_HEIGHT },
    footerRect: {
      ...panelRect,
      y: panelRect.y + panelRect.height,
      height: PAGE_DOTS_HEIGHT / scale,
    },
  };
}
