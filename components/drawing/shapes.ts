"worklet";

import {
  ClipOp,
  Skia,
  type SkPaint,
  type SkPath,
  type SkPicture,
} from "@shopify/react-native-skia";
import type { Painter } from "@/components/drawing/drawingTools";
import type { ColorName } from "@/constants/palettes";
import type { Point, Rect } from "@/types/geometry";

export interface ShapeStyle {
  color: ColorName;
  /** Below 1, replaces the alpha of `color`. */
  opacity?: number;
  /** Strokes the outline instead of filling the shape. */
  strokeWidth?: number;
}

type StrokeStyle = ShapeStyle & { strokeWidth: number };

/** Angles are measured clockwise from the top of the screen. */
interface Arc {
  center: Point;
  radius: number;
  startDeg: number;
  sweepDeg: number;
}

export function configurePaint(painter: Painter, style: ShapeStyle): SkPaint {
  const paint = style.strokeWidth === undefined ? painter.fillPaint : painter.strokePaint;
  paint.setColor(painter.colors[style.color]);
  if (style.opacity !== undefined && style.opacity < 1) {
    paint.setAlphaf(style.opacity);
  }
  if (style.strokeWidth !== undefined) {
    paint.setStrokeWidth(style.strokeWidth);
  }
  return paint;
}

export function drawRect(
  painter: Painter,
  rect: Rect,
  style: ShapeStyle & { cornerRadius?: number }
): void {
  const paint = configurePaint(painter, style);
  if (style.cornerRadius === undefined) {
    painter.canvas.drawRect(rect, paint);
  } else {
    painter.canvas.drawRRect({ rect, rx: style.cornerRadius, ry: style.cornerRadius }, paint);
  }
}

export function drawLine(painter: Painter, start: Point, end: Point, style: StrokeStyle): void {
  painter.canvas.drawLine(start.x, start.y, end.x, end.y, configurePaint(painter, style));
}

export function drawCircle(
  painter: Painter,
  center: Point,
  radius: number,
  style: ShapeStyle
): void {
  painter.canvas.drawCircle(center.x, center.y, radius, configurePaint(painter, style));
}

export function drawArc(painter: Painter, arc: Arc, style: StrokeStyle): void {
  const { center, radius } = arc;
  const bounds = {
    x: center.x - radius,
    y: center.y - radius,
    width: 2 * radius,
    height: 2 * radius,
  };
  // Skia measures angles from the positive x axis.
  painter.canvas.drawArc(
    bounds,
    arc.startDeg - 90,
    arc.sweepDeg,
    false,
    configurePaint(painter, style)
  );
}

/** Draws `path` once per style, so that a fill and an outline share it. */
export function drawPath(painter: Painter, path: SkPath, ...styles: ShapeStyle[]): void {
  for (const style of styles) {
    painter.canvas.drawPath(path, configurePaint(painter, style));
  }
}

export function drawPolygon(painter: Painter, points: Point[], ...styles: ShapeStyle[]): void {
  const path = Skia.Path.Polygon(points, true);
  drawPath(painter, path, ...styles);
  path.dispose();
}

export function createSvgPath(svgPath: string): SkPath {
  const path = Skia.Path.MakeFromSVGString(svgPath);
  if (path === null) {
    throw new Error(`svgPath is not valid SVG path data: ${svgPath}`);
  }
  return path;
}

/** Parses `svgPath` on each call, so use it for sprites and recorded pictures only. */
export function drawSvgPath(painter: Painter, svgPath: string, ...styles: ShapeStyle[]): void {
  const path = createSvgPath(svgPath);
  drawPath(painter, path, ...styles);
  path.dispose();
}

export function drawPictureAt(painter: Painter, picture: SkPicture, origin: Point): void {
  painter.canvas.save();
  painter.canvas.translate(origin.x, origin.y);
  painter.canvas.drawPicture(picture);
  painter.canvas.restore();
}

/** Restricts drawing to `rect` until the next `canvas.restore()`. */
export function clipToRect(painter: Painter, rect: Rect): void {
  painter.canvas.clipRect(rect, ClipOp.Intersect, false);
}
