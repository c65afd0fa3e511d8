import { View } from "react-native";
import { EngineStrip } from "@/components/engine/EngineStrip";
import { FlightBanner } from "@/components/flight/FlightBanner";
import { FlightCanvas } from "@/components/flight/FlightCanvas";
import { FlightFlags } from "@/components/flight/FlightFlags";
import { FlightWatermark } from "@/components/flight/FlightWatermark";
import { InstrumentTargets, type SelectorActions } from "@/components/flight/InstrumentTargets";
import { StatusChip } from "@/components/flight/StatusChip";
import { useFlightLayout } from "@/components/flight/useFlightLayout";
import { useFlightTelemetry } from "@/hooks/useFlightTelemetry";
import { useIsPageVisible } from "@/hooks/usePager";
import type { VSpeeds } from "@/types/aircraft";
import { getAbsoluteStyle } from "@/utils/geometry";

interface FlightDisplayProps extends SelectorActions {
  speeds: VSpeeds;
  isDemoBannerOpen: boolean;
  onDemoBannerChange: (isOpen: boolean) => void;
}

export function FlightDisplay({
  speeds,
  isDemoBannerOpen,
  onDemoBannerChange,
  ...selectorActions
}: FlightDisplayProps) {
  const { layout, hasEngineStrip } = useFlightLayout();
  const isVisible = useIsPageVisible("flight");
  const noGpsReason = useFlightTelemetry((state) =>
    state.readings.gpsQuality === "none" ? state.locationAccess : null
  );
  const bannerReason = isDemoBannerOpen ? "demo" : noGpsReason;

  return (
    <>
      <FlightCanvas hasBanner={bannerReason !== null} layout={layout} speeds={speeds} />
      <FlightWatermark layout={layout} />
      <InstrumentTargets layout={layout} {...selectorActions} />
      <StatusChip layout={layout} onPressDemo={() => onDemoBannerChange(!isDemoBannerOpen)} />
      <FlightFlags layout={layout} />
      {bannerReason !== null && (
        <FlightBanner
          layout={layout}
          onCloseDemoBanner={() => onDemoBannerChange(false)}
          reason={bannerReason}
        />
      )}
      {hasEngineStrip ? (
        <View style={getAbsoluteStyle(layout.engineStrip, layout.scale)}>
          <EngineStrip isVisible={isVisible} scale={layout.scale} size={layout.engineStrip} />
        </View>
      ) : null}
    </>
  );
}
