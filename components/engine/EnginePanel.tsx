import { useRouter } from "expo-router";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { DemoDefaultsNote } from "@/components/engine/DemoDefaultsNote";
import { PANEL_GAUGE_COLORS } from "@/components/engine/drawing/gaugeColors";
import { LiveGauges } from "@/components/engine/LiveGauges";
import { layOutPanel } from "@/components/engine/layout/panelLayout";
import { NoLimitsBanner } from "@/components/engine/NoLimitsBanner";
import { NoTanksPrompt } from "@/components/engine/NoTanksPrompt";
import { TankOverlay } from "@/components/engine/TankOverlay";
import { FuelEstimateLink } from "@/components/fuel/FuelEstimateLink";
import { getTanksEditorHref } from "@/components/shell/routeHrefs";
import { DemoWatermark } from "@/components/ui/DemoWatermark";
import { Panel } from "@/components/ui/Panel";
import { CORNER_RADII } from "@/constants/layout";
import type { GaugeConfiguration } from "@/domain/engine/gaugeReadings";
import { hasTankCapacities } from "@/domain/fuel/fuelEntry";
import { useEngineTelemetry } from "@/hooks/useEngineTelemetry";
import { useIsPageVisible } from "@/hooks/usePager";
import { useViewport } from "@/hooks/useViewport";
import type { Aircraft } from "@/types/aircraft";
import { getAbsoluteStyle } from "@/utils/geometry";

const WATERMARK_SIZE = 18;

/** True with a coolant limit or after a coolant reading, so that a dropout does not move the dials. */
function useHasCoolantDial(aircraft: Aircraft): boolean {
  const hasReading = useEngineTelemetry(({ readings }) => readings.coolant !== null);
  const [aircraftWithReading, setAircraftWithReading] = useState<Aircraft | null>(null);
  if (hasReading && aircraftWithReading !== aircraft) {
    setAircraftWithReading(aircraft);
  }
  return typeof aircraft.limits?.coolantMax === "number" || aircraftWithReading === aircraft;
}

export function EnginePanel({ configuration }: { configuration: GaugeConfiguration }) {
  const { aircraft } = configuration;
  const router = useRouter();
  const viewport = useViewport();
  const isVisible = useIsPageVisible("engine");
  const hasCoolantDial = useHasCoolantDial(aircraft);
  const isMissingTankLevels = useEngineTelemetry((state) => state.hasData && !state.hasTankLevels);
  const { scale, group, tankCells, tankArea, headerRect, bannerRect, footerRect } = useMemo(
    () => layOutPanel(viewport, configuration, hasCoolantDial),
    [viewport, configuration, hasCoolantDial]
  );

  function openTanksEditor() {
    router.navigate(getTanksEditorHref(aircraft.profile.id));
  }

  return (
    <>
      {aircraft.limits === null && (
        <NoLimitsBanner aircraft={aircraft} rect={bannerRect} scale={scale} />
      )}
      {group.cards.map((rect) => (
        <Panel
          key={`${rect.x},${rect.y}`}
          style={[getAbsoluteStyle(rect, scale), { borderRadius: CORNER_RADII.panel * scale }]}
        />
      ))}
      <LiveGauges
        colors={PANEL_GAUGE_COLORS}
        configuration={configuration}
        group={group}
        isVisible={isVisible}
        scale={scale}
        testID="engine-canvas"
      />
      {tankCells.map((cell) => (
        <TankOverlay cell={cell} key={cell.tank.id} onEditTanks={openTanksEditor} scale={scale} />
      ))}
      {tankCells.length === 0 && (
        <NoTanksPrompt
          isUnread={aircraft.tanksError !== undefined}
          onEditTanks={openTanksEditor}
          rect={tankArea}
          scale={scale}
        />
      )}
      {isMissingTankLevels && hasTankCapacities(aircraft.tanks) ? (
        <FuelEstimateLink headerRect={headerRect} scale={scale} tankArea={tankArea} />
      ) : null}
      <View style={[styles.watermarkFrame, getAbsoluteStyle(headerRect, scale)]}>
        <DemoWatermark size={WATERMARK_SIZE * scale} />
      </View>
      <DemoDefaultsNote aircraft={aircraft} rect={footerRect} scale={scale} />
    </>
  );
}

const styles = StyleSheet.create({
  watermarkFrame: { alignItems: "flex-end", justifyContent: "center", pointerEvents: "none" },
});
