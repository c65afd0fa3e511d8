import type { DrawingTools } from "@/components/drawing/drawingTools";
import type { FlightLayout } from "@/components/flight/flightLayout";
import {
  type InstrumentFaces,
  rasterizeInstrumentFaces,
} from "@/components/flight/instrumentFaces";
import {
  type AttitudeArtwork,
  recordAttitudeArtwork,
} from "@/components/flight/instruments/attitudeArtwork";
import { type BandScale, buildBandScale, SPEED_BAR } from "@/domain/aircraft/bandScale";
import type { VSpeeds } from "@/types/aircraft";
import type { SpeedUnit, TrackReference } from "@/types/settings";
import { UNITS } from "@/utils/units";

interface FlightSceneOptions {
  layout: FlightLayout;
  speeds: VSpeeds;
  speedUnit: SpeedUnit;
  trackReference: TrackReference;
  /** A banner replaces the heading strip. */
  hasBanner: boolean;
}

/** The inputs of the flight display that do not change with a sample. */
export interface FlightScene extends Pick<FlightSceneOptions, "layout" | "hasBanner"> {
  artwork: AttitudeArtwork;
  faces: InstrumentFaces;
  /** In knots. */
  speedBands: BandScale;
  /** Display units per knot. */
  speedFactor: number;
}

export function createFlightScene(tools: DrawingTools, options: FlightSceneOptions): FlightScene {
  const { layout, speeds, speedUnit, trackReference, hasBanner } = options;
  return {
    layout,
    hasBanner,
    artwork: recordAttitudeArtwork(tools, layout),
    faces: rasterizeInstrumentFaces(tools, layout, speedUnit, trackReference),
    speedBands: buildBandScale(SPEED_BAR, speeds),
    speedFactor: UNITS[speedUnit].factor,
  };
}
