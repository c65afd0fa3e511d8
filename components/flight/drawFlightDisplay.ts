"worklet";

import type { Painter } from "@/components/drawing/drawingTools";
import type { FlightScene } from "@/components/flight/flightScene";
import { drawAltitudeTape } from "@/components/flight/instruments/altitudeTape";
import { drawAttitudeIndicator } from "@/components/flight/instruments/attitudeIndicator";
import { drawCompassRose } from "@/components/flight/instruments/compassRose";
import { drawCompactGMeter, drawGMeterCard } from "@/components/flight/instruments/gMeter";
import { drawHeadingStrip } from "@/components/flight/instruments/headingStrip";
import { drawSpeedTape } from "@/components/flight/instruments/speedTape";
import { drawTurnCue } from "@/components/flight/instruments/turnCue";
import { drawVsi } from "@/components/flight/instruments/verticalSpeedIndicator";
import type { FlightFrame } from "@/domain/flight/flightFrame";

export function drawFlightDisplay(painter: Painter, scene: FlightScene, frame: FlightFrame): void {
  const { layout, artwork } = scene;
  drawAttitudeIndicator(painter, artwork.attitude, layout, frame);
  drawSpeedTape(painter, artwork.speedTape, scene, frame);
  drawAltitudeTape(painter, artwork.altitudeTape, frame);
  drawVsi(painter, artwork.vsi, frame);
  if (!scene.isSelectorOpen) {
    drawTurnCue(painter, artwork.turnCue, frame);
  }

  if (artwork.compassRose === null || frame.isUnusualAttitude) {
    painter.canvas.drawPicture(artwork.headingStrip.glass);
  } else {
    drawCompassRose(painter, artwork.compassRose, artwork.headingStrip, frame);
  }
  drawHeadingStrip(painter, artwork.headingStrip, scene.trackReference, frame);

  if (artwork.gMeter.card === null || scene.hasEngineData || frame.isUnusualAttitude) {
    drawCompactGMeter(painter, artwork.gMeter, frame);
  } else {
    drawGMeterCard(painter, artwork.gMeter.card, frame);
  }
}
