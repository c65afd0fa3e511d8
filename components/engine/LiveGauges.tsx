import { useCallback, useMemo } from "react";
import { useDerivedValue } from "react-native-reanimated";
import { InstrumentCanvas } from "@/components/drawing/InstrumentCanvas";
import { useDrawingTools } from "@/components/drawing/useDrawingTools";
import { useFrameWatchdog } from "@/components/drawing/useFrameWatchdog";
import { AccessibilityGauges } from "@/components/engine/AccessibilityGauges";
import { drawGauges } from "@/components/engine/drawing/drawGauges";
import type { GaugeColors } from "@/components/engine/drawing/gaugeColors";
import { recordGaugeScene } from "@/components/engine/drawing/gaugeScene";
import type { GaugeGroup } from "@/components/engine/layout/gaugeLayout";
import { hasEngineWarning } from "@/domain/engine/alerts";
import { createGaugeReadings, type GaugeConfiguration } from "@/domain/engine/gaugeReadings";
import { ENGINE_DATA_TIMEOUT_MS } from "@/domain/engine/readings";
import { useAppContext } from "@/hooks/useAppContext";
import { useEngineTelemetry } from "@/hooks/useEngineTelemetry";
import { useFlashPhase } from "@/hooks/useFlashPhase";
import { useStoreFrame } from "@/hooks/useStoreFrame";
import type { EngineTelemetryState } from "@/store/engineTelemetryStore";

interface LiveGaugesProps {
  testID: string;
  group: GaugeGroup;
  colors: GaugeColors;
  configuration: GaugeConfiguration;
  /** Points per canvas unit. */
  scale: number;
  isVisible: boolean;
}

/** Fills its parent with `group`, which follows the engine telemetry while `isVisible`. */
export function LiveGauges(props: LiveGaugesProps) {
  const { testID, group, colors, configuration, scale, isVisible } = props;
  const tools = useDrawingTools();
  const scene = useMemo(() => recordGaugeScene(tools, group, colors), [tools, group, colors]);

  const selectReadings = useCallback(
    (state: EngineTelemetryState) => createGaugeReadings(state, configuration),
    [configuration]
  );
  const readings = useStoreFrame(useAppContext().stores.engineTelemetry, selectReadings, isVisible);
  const isExpired = useFrameWatchdog(readings, { timeoutMs: ENGINE_DATA_TIMEOUT_MS, isVisible });
  const hasWarning = useEngineTelemetry(({ alerts }) => hasEngineWarning(alerts));
  const isFlashOn = useFlashPhase(hasWarning && isVisible);
  const frame = useDerivedValue(() => ({
    readings: readings.get(),
    isFlashOn: isFlashOn.get(),
    isExpired: isExpired.get(),
  }));

  return (
    <>
      <InstrumentCanvas
        drawFrame={drawGauges}
        frame={frame}
        scale={scale}
        scene={scene}
        testID={testID}
      />
      <AccessibilityGauges
        configuration={configuration}
        isVisible={isVisible}
        regions={group.accessibilityRegions}
        scale={scale}
      />
    </>
  );
}
