import { useRouter } from "expo-router";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { GaugeCards } from "@/components/engine/GaugeCards";
import { layOutPanel } from "@/components/engine/layout/panelLayout";
import { NoLimitsBanner } from "@/components/engine/NoLimitsBanner";
import { NoTanksPrompt } from "@/components/engine/NoTanksPrompt";
import { TankOverlay } from "@/components/engine/TankOverlay";
import { DemoWatermark } from "@/components/ui/DemoWatermark";
import type { GaugeConfiguration } from "@/domain/engine/gaugeReadings";
import { useIsPageVisible } from "@/hooks/usePager";
import { useViewport } from "@/hooks/useViewport";
import { getAbsoluteStyle } from "@/utils/geometry";

const WATERMARK_SIZE = 24;

export function EnginePanel({ configuration }: { configuration: GaugeConfiguration }) {
  const { aircraft } = configuration;
  const router = useRouter();
  const viewport = useViewport();
  const isVisible = useIsPageVisible("engine");
  const hasBanner = aircraft.limits === null;
  const { scale, cards, tankCells, fuelBodyRect, bannerRect, watermarkRect } = useMemo(
    () => layOutPanel(viewport, configuration, hasBanner),
    [viewport, configuration, hasBanner]
  );

  function openTanksEditor() {
    router.navigate({
      pathname: "/aircraft/[profileId]/tanks",
      params: { profileId: aircraft.profile.id },
    });
  }

  return (
    <>
      {hasBanner ? <NoLimitsBanner aircraft={aircraft} rect={bannerRect} scale={scale} /> : null}
      <GaugeCards
        cards={cards}
        configuration={configuration}
        isVisible={isVisible}
        scale={scale}
        testID="engine-canvas"
      />
      {tankCells.map((cell) => (
        <TankOverlay cell={cell} key={cell.tank.id} onEditTanks={openTanksEditor} scale={scale} />
      ))}
      {tankCells.length === 0 && (
        <NoTanksPrompt onEditTanks={openTanksEditor} rect={fuelBodyRect} scale={scale} />
      )}
      <View style={[styles.watermarkFrame, getAbsoluteStyle(watermarkRect, scale)]}>
        <DemoWatermark size={WATERMARK_SIZE * scale} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  watermarkFrame: { alignItems: "flex-end", justifyContent: "center", pointerEvents: "none" },
});
