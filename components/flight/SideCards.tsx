import { EngineSideCard, MeasuredFuelCard } from "@/components/engine/SideCards";
import { GlassPanel } from "@/components/flight/GlassPanel";
import { TankEstimateCard } from "@/components/fuel/TankEstimateCard";
import { useHasEngineData } from "@/hooks/useEngineTelemetry";
import { useFlightFrameValue } from "@/hooks/useFlightFrame";
import { useHasFuelEstimate } from "@/hooks/useFuel";
import type { Rect } from "@/types/geometry";

interface SideCardsProps {
  rects: Record<"left" | "right", Rect>;
  scale: number;
}

/** A tablet's fuel and engine cards. Without engine data the canvas draws the G-meter on the right. */
export function SideCards({ rects: { left, right }, scale }: SideCardsProps) {
  const hasEngineData = useHasEngineData();
  const hasFuelEstimate = useHasFuelEstimate();
  const isUnusualAttitude = useFlightFrameValue((frame) => frame.isUnusualAttitude);

  if (isUnusualAttitude) {
    return null;
  }
  const FuelCard = hasFuelEstimate ? TankEstimateCard : MeasuredFuelCard;
  return (
    <>
      {hasEngineData || hasFuelEstimate ? (
        <>
          <GlassPanel rect={left} scale={scale} />
          <FuelCard rect={left} scale={scale} />
        </>
      ) : null}
      {hasEngineData ? (
        <>
          <GlassPanel rect={right} scale={scale} />
          <EngineSideCard rect={right} scale={scale} />
        </>
      ) : null}
    </>
  );
}
