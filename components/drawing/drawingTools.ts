import {
  FontEdging,
  FontHinting,
  PaintStyle,
  type SkCanvas,
  type SkColor,
  type SkFont,
  Skia,
  type SkPaint,
  type SkPicture,
  type SkTypeface,
  StrokeJoin,
} from "@shopify/react-native-skia";
import type { ColorName, Palette } from "@/constants/palettes";
import type { FontWeightName, InstrumentTypefaces } from "@/types/fonts";

interface MeasuredFont {
  font: SkFont;
  /** Advance width of each character at font size 1. */
  advanceWidths: Record<string, number>;
}

/** Paints and fonts that each draw call reconfigures. They are mutable, so each thread needs its own. */
export interface DrawingTools {
  colors: Record<ColorName, SkColor>;
  fonts: Record<FontWeightName, MeasuredFont>;
  fillPaint: SkPaint;
  strokePaint: SkPaint;
  /** Carries the opacity of a sprite. */
  fadePaint: SkPaint;
}

export interface Painter extends DrawingTools {
  canvas: SkCanvas;
}

const PRINTABLE_ASCII = Array.from({ length: 95 }, (_, index) => String.fromCharCode(32 + index));
const MEASURED_CHARACTERS = [...PRINTABLE_ASCII, ..."°±−–—·×…"];
const MEASURING_FONT_SIZE = 100;
/** Larger than any tape or window, so that a translated picture is never culled. */
const RECORDING_BOUNDS = { x: -10_000, y: -10_000, width: 20_000, height: 20_000 };

function createMeasuredFont(typeface: SkTypeface): MeasuredFont {
  const font = Skia.Font(typeface, MEASURING_FONT_SIZE);
  font.setEdging(FontEdging.AntiAlias);
  font.setHinting(FontHinting.None);
  font.setLinearMetrics(true);
  font.setSubpixel(true);
  const widths = font.getGlyphWidths(font.getGlyphIDs(MEASURED_CHARACTERS.join("")));
  const advanceWidths = Object.fromEntries(
    widths.map((width, index) => [MEASURED_CHARACTERS[index], width / MEASURING_FONT_SIZE])
  );
  return { font, advanceWidths };
}

export function createDrawingTools(typefaces: InstrumentTypefaces, palette: Palette): DrawingTools {
  const strokePaint = Skia.Paint();
  strokePaint.setStyle(PaintStyle.Stroke);
  // A mitred join spikes at the sharp corners of outlined text and symbols.
  strokePaint.setStrokeJoin(StrokeJoin.Bevel);
  const colorEntries = Object.entries(palette).map(([name, color]) => [name, Skia.Color(color)]);
  return {
    colors: Object.fromEntries(colorEntries),
    fonts: {
      medium: createMeasuredFont(typefaces.medium),
      bold: createMeasuredFont(typefaces.bold),
    },
    fillPaint: Skia.Paint(),
    strokePaint,
    fadePaint: Skia.Paint(),
  };
}

/** Records the draw calls of `drawContent`, so that one `canvas.drawPicture` call replays them. */
export function recordPicture(
  tools: DrawingTools,
  drawContent: (painter: Painter) => void
): SkPicture {
  "worklet";
  const recorder = Skia.PictureRecorder();
  drawContent({ ...tools, canvas: recorder.beginRecording(RECORDING_BOUNDS) });
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}
