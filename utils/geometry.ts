import type { Insets, Point, Rect } from "@/types/geometry";
import { convertToRadians } from "@/utils/angles";

export const ORIGIN: Point = { x: 0, y: 0 };

export function getRectCenter(rect: Rect): Point {
  "worklet";
  return { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 };
}

export function insetRect(
  rect: Rect,
  { top = 0, right = 0, bottom = 0, left = 0 }: Partial<Insets>
): Rect {
  "worklet";
  return {
    x: rect.x + left,
    y: rect.y + top,
    width: rect.width - left - right,
    height: rect.height - top - bottom,
  };
}

export function getColumnRect(rect: Rect, index: number, columnCount: number): Rect {
  const width = rect.width / columnCount;
  return { ...rect, x: rect.x + index * width, width };
}

export function getRowRect(rect: Rect, index: number, rowCount: number): Rect {
  const height = rect.height / rowCount;
  return { ...rect, y: rect.y + index * height, height };
}

/** Returns 0 for a point inside `rect`. */
export function measureDistanceToRect({ x, y }: Point, rect: Rect): number {
  "worklet";
  return Math.hypot(
    Math.max(rect.x - x, 0, x - rect.x - rect.width),
    Math.max(rect.y - y, 0, y - rect.y - rect.height)
  );
}

/** `bearingDeg` is measured clockwise from the top of the screen. */
export function getPointOnCircle(center: Point, radius: number, bearingDeg: number): Point {
  "worklet";
  const bearingRad = convertToRadians(bearingDeg);
  return {
    x: center.x + radius * Math.sin(bearingRad),
    y: center.y - radius * Math.cos(bearingRad),
  };
}

/** Returns the style that positions a view over `rect`, which is in canvas units of `scale` points. */
export function getAbsoluteStyle(rect: Rect, scale: number) {
  return {
    position: "absolute",
    left: rect.x * scale,
    top: rect.y * scale,
    width: rect.width * scale,
    height: rect.height * scale,
  } as const;
}
