import { useCallback, useMemo } from "react";
import { useDerivedValue } from "react-native-reanimated";
import { InstrumentCanvas } from "@/components/drawing/InstrumentCanvas";
import { useDrawingTools } from "@/components/drawing/useDrawingTools";
import { drawGauges } from "@/components/engine/drawing/drawGauges";
import { recordGaugeScene } from "@/components/engine/drawing/gaugeScene";
import { type GaugeCardsProps, SpokenGauges } from "@/components/engine/SpokenGauges";
import { createGaugeReadings } from "@/domain/engine/gaugeReadings";
import { findMostUrgentChannel } from "@/domain/engine/urgentWarning";
import { useAppContext } from "@/hooks/useAppContext";
import { useEngineTelemetry } from "@/hooks/useEngineTelemetry";
import { useFlashPhase } from "@/hooks/useFlashPhase";
import { useStoreFrame } from "@/hooks/useStoreFrame";
import type { EngineTelemetryState } from "@/store/engineTelemetryStore";

/** Fills its parent with `cards` and keeps their gauges live while `isVisible`. */
export function GaugeCards({ testID, ...cardsProps }: GaugeCardsProps & { testID: string }) {
  const { cards, configuration, scale, isVisible } = cardsProps;
  const tools = useDrawingTools();
  const scene = useMemo(() => recordGaugeScene(tools, cards), [tools, cards]);

  const selectReadings = useCallback(
    (state: EngineTelemetryState) => createGaugeReadings(state, configuration),
    [configuration]
  );
  const readings = useStoreFrame(useAppContext().stores.engineTelemetry, selectReadings, isVisible);
  const hasWarning = useEngineTelemetry(({ alerts }) => findMostUrgentChannel(alerts) !== null);
  const isFlashOn = useFlashPhase(hasWarning && isVisible);
  const frame = useDerivedValue(() => ({ readings: readings.get(), isFlashOn: isFlashOn.get() }));

  return (
    <>
      <InstrumentCanvas
        drawFrame={drawGauges}
        frame={frame}
        scale={scale}
        scene={scene}
        testID={testID}
      />
      <SpokenGauges {...cardsProps} />
    </>
  );
}
