import { GAPS, PAGE_DOTS_HEIGHT, TOUCH_TARGETS } from "@/constants/layout";
import type { Rect, Size, Viewport } from "@/types/geometry";
import { insetRect } from "@/utils/geometry";

type CardName = "rpm" | "oilPress" | "oilTemp" | "coolant" | "fuelFlow" | "egt" | "cht" | "fuel";

/** Edges as percentages of the panel's width and height. */
type CardEdges = readonly [left: number, top: number, right: number, bottom: number];

interface Arrangement {
  /** The size in canvas units that the cards need. The panel scales up from it to fill the window. */
  designSize: Size;
  cards: Record<CardName, CardEdges>;
}

const PHONE_ARRANGEMENT: Arrangement = {
  designSize: { width: 651, height: 348 },
  cards: {
    rpm: [0, 0, 30, 56],
    coolant: [0, 56, 30, 78],
    fuelFlow: [0, 78, 30, 100],
    oilPress: [30, 0, 52.5, 42],
    egt: [30, 42, 52.5, 100],
    oilTemp: [52.5, 0, 75, 42],
    cht: [52.5, 42, 75, 100],
    fuel: [75, 0, 100, 100],
  },
};

const TABLET_ARRANGEMENT: Arrangement = {
  designSize: { width: 660, height: 550 },
  cards: {
    rpm: [0, 0, 39, 51],
    fuel: [0, 51, 39, 100],
    oilPress: [39, 0, 69.5, 36],
    fuelFlow: [39, 36, 69.5, 51],
    egt: [39, 51, 69.5, 100],
    oilTemp: [69.5, 0, 100, 36],
    coolant: [69.5, 36, 100, 51],
    cht: [69.5, 51, 100, 100],
  },
};

const PORTRAIT_ARRANGEMENT: Arrangement = {
  designSize: { width: 520, height: 760 },
  cards: {
    rpm: [0, 0, 62, 40],
    coolant: [0, 40, 62, 51],
    egt: [0, 51, 62, 75.5],
    cht: [0, 75.5, 62, 100],
    oilPress: [62, 0, 100, 20],
    oilTemp: [62, 20, 100, 40],
    fuelFlow: [62, 40, 100, 51],
    fuel: [62, 51, 100, 100],
  },
};

const PHONE_MIN_ASPECT_RATIO = 1.7;
const TABLET_MIN_ASPECT_RATIO = 0.95;
/** A window this close to the design size compresses the cards and keeps the text at full size. */
const MIN_COMPRESSION_RATIO = 0.94;
const CARD_GAP = GAPS.sm;
/** The banner's buttons sit inside its outline. */
const BANNER_HEIGHT = TOUCH_TARGETS.inFlight + 2;

interface PanelGrid {
  /** Points per canvas unit. */
  scale: number;
  bannerRect: Rect;
  getCardRect: (name: CardName) => Rect;
}

/** Returns the part of the window that is clear of the insets and the page dots, in points. */
export function getSafeRect({ width, height, insets, isTablet }: Viewport): Rect {
  const margin = isTablet ? GAPS.md : GAPS.sm;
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

function selectArrangement({ width, height }: Size): Arrangement {
  if (width / height >= PHONE_MIN_ASPECT_RATIO) {
    return PHONE_ARRANGEMENT;
  }
  return width / height >= TABLET_MIN_ASPECT_RATIO ? TABLET_ARRANGEMENT : PORTRAIT_ARRANGEMENT;
}

/** A banner gets its own row above the cards, so that it never covers a gauge. */
export function createPanelGrid(viewport: Viewport, hasBanner: boolean): PanelGrid {
  const safeRect = getSafeRect(viewport);
  const { designSize, cards } = selectArrangement(safeRect);
  const fitScale = Math.min(safeRect.width / designSize.width, safeRect.height / designSize.height);
  const scale = fitScale < MIN_COMPRESSION_RATIO ? fitScale : Math.max(fitScale, 1);
  const panelRect = {
    x: safeRect.x / scale,
    y: safeRect.y / scale,
    width: safeRect.width / scale,
    height: safeRect.height / scale,
  };
  // Each cell ends with a gap, so the cells extend one gap beyond the panel.
  const cellsRect = insetRect(panelRect, {
    top: hasBanner ? BANNER_HEIGHT + CARD_GAP : 0,
    right: -CARD_GAP,
    bottom: -CARD_GAP,
  });

  function getCardRect(name: CardName): Rect {
    const [left, top, right, bottom] = cards[name];
    return {
      x: cellsRect.x + (cellsRect.width * left) / 100,
      y: cellsRect.y + (cellsRect.height * top) / 100,
      width: (cellsRect.width * (right - left)) / 100 - CARD_GAP,
      height: (cellsRect.height * (bottom - top)) / 100 - CARD_GAP,
    };
  }

  return { scale, bannerRect: { ...panelRect, height: BANNER_HEIGHT }, getCardRect };
}
