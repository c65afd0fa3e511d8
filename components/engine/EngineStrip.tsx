import { useMemo } from "react";
import { GaugeCards } from "@/components/engine/GaugeCards";
import { layOutStrip } from "@/components/engine/layout/stripLayout";
import { useGaugeConfiguration } from "@/components/engine/useGaugeConfiguration";
import type { Size } from "@/types/geometry";

interface EngineStripProps {
  /** Size of the parent in canvas units. */
  size: Size;
  /** Points per canvas unit. */
  scale: number;
  isVisible: boolean;
}

/** Fills its parent with a row of RPM, oil pressure, oil temperature and fuel. */
export function EngineStrip({ size: { width, height }, scale, isVisible }: EngineStripProps) {
  const configuration = useGaugeConfiguration();
  const cards = useMemo(
    () => (configuration === null ? [] : layOutStrip({ width, height }, configuration)),
    [width, height, configuration]
  );

  if (configuration === null) {
    return null;
  }
  return (
    <GaugeCards
      cards={cards}
      configuration={configuration}
      isVisible={isVisible}
      scale={scale}
      testID="engine-strip-canvas"
    />
  );
}
