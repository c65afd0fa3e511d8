/** The 4-point spacing scale. */
export const GAPS = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const CORNER_RADII = {
  marker: 4,
  control: 12,
  panel: 14,
  dialog: 20,
  capsule: 999,
} as const;

/** Minimum side of a touch target, in points. */
export const TOUCH_TARGETS = { standard: 44, inFlight: 52 } as const;

export const OUTLINE_WIDTH = 1;

/** Pages and editors centre their content in at most this many points. */
export const MAX_CONTENT_WIDTH = 1080;

/** Height that each pager page leaves free for the page dots, above the bottom safe-area inset. */
export const PAGE_DOTS_HEIGHT = 16;

/** A window whose shorter side has at least this many points gets the tablet layout. */
export const TABLET_MIN_SHORTER_SIDE = 600;
