import type { DrawingTools } from "@/components/drawing/drawingTools";
import { createArtworkBuilder } from "@/components/drawing/sprites";
import type { FlightLayout } from "@/components/flight/flightLayout";
import { createAltitudeTape } from "@/components/flight/instruments/altitudeTape";
import { createAttitudeArtwork } from "@/components/flight/instruments/attitudeArtwork";
import { createCompassRose } from "@/components/flight/instruments/compassRose";
import { createGMeter } from "@/components/flight/instruments/gMeter";
import { createHeadingStrip } from "@/components/flight/instruments/headingStrip";
import { createSpeedTape } from "@/components/flight/instruments/speedTape";
import { createTurnCue } from "@/components/flight/instruments/turnCue";
import { createVsi } from "@/components/flight/instruments/verticalSpeedIndicator";
import type { BandScale } from "@/domain/aircraft/bandScale";
import type { SpeedUnit, TrackReference } from "@/types/settings";

/** Rasterizes and records everything that only the theme and the window change. */
export function createFlightArtwork(tools: DrawingTools, layout: FlightLayout, pixelRatio: number) {
  const builder = createArtworkBuilder(tools, layout.scale * pixelRatio);
  return {
    attitude: createAttitudeArtwork(builder, layout),
    speedTape: createSpeedTape(builder, layout),
    altitudeTape: createAltitudeTape(builder, layout),
    vsi: createVsi(builder, layout),
    headingStrip: createHeadingStrip(builder, layout),
    compassRose: createCompassRose(builder, layout),
    turnCue: createTurnCue(builder, layout),
    gMeter: createGMeter(builder, layout),
    sprites: builder.sprites,
  };
}

/** The inputs of the flight display that do not change with a sample. */
export interface FlightScene {
  layout: FlightLayout;
  artwork: ReturnType<typeof createFlightArtwork>;
  /** In knots. */
  speedBands: BandScale;
  speedUnit: SpeedUnit;
  trackReference: TrackReference;
  /** Engine values take the side card that otherwise holds the G-meter. */
  hasEngineData: boolean;
  /** A selector can cover part of the turn cue, which would turn 92° into 2°. */
  isSelectorOpen: boolean;
}
