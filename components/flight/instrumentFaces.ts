import { PixelRatio } from "react-native";
import type { DrawingTools, Painter } from "@/components/drawing/drawingTools";
import { rasterizeSprite } from "@/components/drawing/sprites";
import type { FlightLayout } from "@/components/flight/flightLayout";
import {
  drawAircraftSymbol,
  getAircraftSymbolBounds,
} from "@/components/flight/instruments/aircraftSymbol";
import {
  drawAltitudeTapeFace,
  getAltitudeBox,
  getAltitudeScale,
} from "@/components/flight/instruments/altitudeTape";
import { drawCourseButtonFace } from "@/components/flight/instruments/bottomReadouts";
import { drawHeadingStripFace } from "@/components/flight/instruments/headingStrip";
import {
  drawReadoutBox,
  getReadoutBounds,
  type ReadoutBox,
} from "@/components/flight/instruments/rollingReadout";
import { drawSlipIndicatorFace } from "@/components/flight/instruments/slipIndicator";
import {
  drawSpeedTapeFace,
  getSpeedBox,
  getSpeedScale,
} from "@/components/flight/instruments/speedTape";
import {
  drawTapeTicks,
  getTapeTickBounds,
  type TapeScale,
} from "@/components/flight/instruments/tape";
import { INSTRUMENT_TEXT } from "@/i18n/flightText";
import type { Rect } from "@/types/geometry";
import type { SpeedUnit, TrackReference } from "@/types/settings";
import { UNITS } from "@/utils/units";

export type InstrumentFaces = ReturnType<typeof rasterizeInstrumentFaces>;

/** An instrument's face is the part of it that no sample changes. */
export function rasterizeInstrumentFaces(
  tools: DrawingTools,
  layout: FlightLayout,
  speedUnit: SpeedUnit,
  trackReference: TrackReference
) {
  const { center, speedTape, altitudeTape, slipIndicator, headingStrip, courseButton } = layout;
  const unitLabel = UNITS[speedUnit].symbol.toUpperCase();
  const referenceLetter = INSTRUMENT_TEXT.referenceLetters[trackReference];

  function rasterizeFace(bounds: Rect, drawFace: (painter: Painter) => void) {
    return rasterizeSprite(tools, bounds, layout.scale * PixelRatio.get(), drawFace);
  }

  function rasterizeBox(box: ReadoutBox) {
    return rasterizeFace(getReadoutBounds(box), (painter) => drawReadoutBox(painter, box));
  }

  function rasterizeTicks(scale: TapeScale) {
    return rasterizeFace(getTapeTickBounds(scale), (painter) => drawTapeTicks(painter, scale));
  }

  return {
    aircraftSymbol: rasterizeFace(getAircraftSymbolBounds(center), (painter) =>
      drawAircraftSymbol(painter, center)
    ),
    slipIndicator: rasterizeFace(slipIndicator, (painter) =>
      drawSlipIndicatorFace(painter, slipIndicator)
    ),
    speedTape: rasterizeFace(speedTape, (painter) =>
      drawSpeedTapeFace(painter, speedTape, unitLabel)
    ),
    speedTicks: rasterizeTicks(getSpeedScale(speedTape, UNITS[speedUnit].factor)),
    speedBox: rasterizeBox(getSpeedBox(speedTape)),
    altitudeTape: rasterizeFace(altitudeTape, (painter) =>
      drawAltitudeTapeFace(painter, altitudeTape)
    ),
    altitudeTicks: rasterizeTicks(getAltitudeScale(altitudeTape)),
    altitudeBox: rasterizeBox(getAltitudeBox(altitudeTape)),
    headingStrip: rasterizeFace(headingStrip, (painter) =>
      drawHeadingStripFace(painter, headingStrip, referenceLetter)
    ),
    courseButton: rasterizeFace(courseButton, (painter) =>
      drawCourseButtonFace(painter, courseButton, referenceLetter)
    ),
  };
}
