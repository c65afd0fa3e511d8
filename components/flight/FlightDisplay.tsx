import { AlertSlot } from "@/components/alerts/AlertSlot";
import { AttitudeFlags } from "@/components/flight/AttitudeFlags";
import { DataRow } from "@/components/flight/DataRow";
import { FlightBanner } from "@/components/flight/FlightBanner";
import { FlightCanvas } from "@/components/flight/FlightCanvas";
import { GlassPanel } from "@/components/flight/GlassPanel";
import { HomeReadout } from "@/components/flight/HomeReadout";
import { InstrumentTargets, type SelectorActions } from "@/components/flight/InstrumentTargets";
import { AltitudeBugField, CourseField } from "@/components/flight/SelectionFields";
import { SideCards } from "@/components/flight/SideCards";
import { StatusChip } from "@/components/flight/StatusChip";
import { ThemePicker } from "@/components/flight/ThemePicker";
import { TimePill } from "@/components/flight/TimePill";
import { useFlightLayout } from "@/components/flight/useFlightLayout";
import { FuelField } from "@/components/fuel/FuelField";
import { SelectorBackdrop } from "@/components/selectors/SelectorBackdrop";
import { useFlightTelemetry } from "@/hooks/useFlightTelemetry";
import { useHasFuelEstimate } from "@/hooks/useFuel";
import { useGuidance } from "@/hooks/useGuidance";
import type { VSpeeds } from "@/types/aircraft";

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
  const layout = useFlightLayout();
  const { scale, isTablet, sideCards, cornerField } = layout;
  const hasFuelEstimate = useHasFuelEstimate();
  const isHomeSelected = useGuidance((state) => state.courseMode === "home");
  const noGpsReason = useFlightTelemetry((state) =>
    state.readings.gpsQuality === "none" ? state.locationAccess : null
  );
  const bannerReason = isDemoBannerOpen ? "demo" : noGpsReason;

  return (
    <>
      <SelectorBackdrop>
        <FlightCanvas layout={layout} speeds={speeds} />
        <InstrumentTargets layout={layout} {...selectorActions} />
        {isTablet ? <DataRow layout={layout} /> : <TimePill layout={layout} />}
        {sideCards !== null && <SideCards rects={sideCards} scale={scale} />}
        <CourseField layout={layout} onOpenSelector={selectorActions.onOpenCourse} />
        {isHomeSelected && !isTablet ? <HomeReadout layout={layout} /> : null}
        {hasFuelEstimate && !isTablet ? (
          <>
            <GlassPanel rect={cornerField} scale={scale} />
            <FuelField rect={cornerField} scale={scale} />
          </>
        ) : (
          <AltitudeBugField layout={layout} onOpenSelector={selectorActions.onOpenAltitudeBug} />
        )}
        <StatusChip layout={layout} onPressDemo={() => onDemoBannerChange(!isDemoBannerOpen)} />
        <AttitudeFlags layout={layout} />
        <ThemePicker layout={layout} />
        {bannerReason !== null && (
          <FlightBanner
            layout={layout}
            onCloseDemoBanner={() => onDemoBannerChange(false)}
            reason={bannerReason}
          />
        )}
      </SelectorBackdrop>
      <AlertSlot rect={layout.alertSlot} scale={scale} />
    </>
  );
}
