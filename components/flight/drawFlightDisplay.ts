"worklet";

import type { Painter } from "@/components/drawing/drawingTools";
import type { FlightScene } from "@/components/flight/flightScene";
import { drawAltitudeTape } from "@/components/flight/instruments/altitudeTape";
import { drawAttitudeIndicator } from "@/components/flight/instruments/attitudeIndicator";
import { drawBottomReadouts } from "@/components/flight/instruments/bottomReadouts";
import { drawGMeter } from "@/components/flight/instruments/gMeter";
import { drawHeadingStrip } from "@/components/flight/instruments/headingStrip";
import { drawSpeedTape } from "@/components/flight/instruments/speedTape";
import { drawTurnCue } from "@/components/flight/instruments/turnCue";
import type { FlightFrame } from "@/hooks/useFlightTelemetry";

export function drawFlightDisplay(
  painter: Painter,
  scene: FlightScene,
  readings: FlightFrame
): void {
  drawAttitudeIndicator(painter, scene, readings);
  drawSpeedTape(painter, scene, readings);
  drawAltitudeTape(painter, scene, readings);
  drawTurnCue(painter, scene.layout.turnCues, readings.courseDeviationDeg);
  drawGMeter(painter, scene.layout.gMeter, readings);
  drawBottomReadouts(painter, scene, readings);
  if (!scene.hasBanner) {
    drawHeadingStrip(painter, scene, readings);
  }
}
