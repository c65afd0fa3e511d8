export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Point, Size {}

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** The window and its safe-area insets, in points. */
export interface Viewport extends Size {
  insets: Insets;
  isTablet: boolean;
}
