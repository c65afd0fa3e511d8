import { useMemo } from "react";
import { View } from "react-native";
import { GLASS_GAUGE_COLORS } from "@/components/engine/drawing/gaugeColors";
import { LiveGauges } from "@/components/engine/LiveGauges";
import {
  layOutEngineSideCard,
  layOutFuelSideCard,
  type SideCardLayout,
} from "@/components/engine/layout/sideCardLayout";
import { OverlayText } from "@/components/engine/TankOverlay";
import { useGaugeConfiguration } from "@/components/engine/useGaugeConfiguration";
import type { GaugeConfiguration } from "@/domain/engine/gaugeReadings";
import { useIsPageVisible } from "@/hooks/usePager";
import type { Rect, Size } from "@/types/geometry";
import { getAbsoluteStyle } from "@/utils/geometry";

/** A card up to this many points high is drawn at one point per canvas unit. */
const DESIGN_HEIGHT = 144;

interface SideCardProps {
  /** In the flight display's layout units. */
  rect: Rect;
  /** Points per layout unit. */
  scale: number;
}

interface SideCardContentsProps extends SideCardProps {
  testID: string;
  layOutCard: (size: Size, configuration: GaugeConfiguration) => SideCardLayout;
}

function SideCardContents({ rect, scale, testID, layOutCard }: SideCardContentsProps) {
  const configuration = useGaugeConfiguration();
  const isVisible = useIsPageVisible("flight");
  const cardScale = Math.max((rect.height * scale) / DESIGN_HEIGHT, 1);
  const width = (rect.width * scale) / cardScale;
  const height = (rect.height * scale) / cardScale;
  const layout = useMemo(
    () => configuration && layOutCard({ width, height }, configuration),
    [layOutCard, width, height, configuration]
  );

  if (configuration === null || layout === null) {
    return null;
  }
  return (
    <View style={getAbsoluteStyle(rect, scale)}>
      <LiveGauges
        colors={GLASS_GAUGE_COLORS}
        configuration={configuration}
        group={layout.group}
        isVisible={isVisible}
        scale={cardScale}
        testID={testID}
      />
      {layout.tankNames.map(({ tank, layout: nameLayout }) => (
        <OverlayText
          color="overlaySecondaryText"
          key={tank.id}
          layout={nameLayout}
          scale={cardScale}
          text={tank.name}
        />
      ))}
    </View>
  );
}

/** RPM, oil pressure and oil temperature, over the glass of a tablet's side card. */
export function EngineSideCard(props: SideCardProps) {
  return (
    <SideCardContents {...props} layOutCard={layOutEngineSideCard} testID="engine-card-canvas" />
  );
}

/** The measured total and the level of each tank, over the glass of a tablet's side card. */
export function MeasuredFuelCard(props: SideCardProps) {
  return <SideCardContents {...props} layOutCard={layOutFuelSideCard} testID="fuel-card-canvas" />;
}
