import { type FlightLayout, GLASS_RADIUS } from "@/components/flight/flightLayout";
import { type BannerAction, InstrumentBanner } from "@/components/ui/InstrumentBanner";
import { useAppContext } from "@/hooks/useAppContext";
import { usePreferences } from "@/hooks/usePreferences";
import { FLIGHT_TEXT } from "@/i18n/flightText";
import type { LocationAccess } from "@/types/flight";
import type { SystemSettingsTarget } from "@/types/services";
import { getAbsoluteStyle } from "@/utils/geometry";

/** The reason that GPS is not in use. With access `granted`, the receiver is still searching. */
type BannerReason = LocationAccess | "demo";

interface FlightBannerProps {
  layout: FlightLayout;
  reason: BannerReason;
  onCloseDemoBanner: () => void;
}

export function FlightBanner({ layout, reason, onCloseDemoBanner }: FlightBannerProps) {
  const { flightSource, openSystemSettings } = useAppContext().services;
  const updateSettings = usePreferences((state) => state.updateSettings);

  function createSettingsAction(target: SystemSettingsTarget): BannerAction {
    return {
      label: FLIGHT_TEXT.openSystemSettings,
      variant: "primary",
      onPress: () => openSystemSettings(target),
    };
  }

  const actionsByReason: Record<BannerReason, BannerAction[]> = {
    granted: [],
    undetermined: [
      {
        label: FLIGHT_TEXT.allowLocation,
        variant: "primary",
        onPress: flightSource.requestLocationPermission,
      },
    ],
    denied: [createSettingsAction("app")],
    approximate: [createSettingsAction("app")],
    servicesOff: [createSettingsAction("locationServices")],
    demo: [
      { label: FLIGHT_TEXT.keepDemo, variant: "secondary", onPress: onCloseDemoBanner },
      {
        label: FLIGHT_TEXT.exitDemo,
        variant: "primary",
        onPress: () => updateSettings({ demoMode: false }),
      },
    ],
  };

  return (
    <InstrumentBanner
      {...FLIGHT_TEXT.banners[reason]}
      actions={actionsByReason[reason]}
      border={reason === "granted" ? "outline" : "cautionBand"}
      scale={layout.scale}
      style={[
        getAbsoluteStyle(layout.headingStrip, layout.scale),
        { borderRadius: GLASS_RADIUS * layout.scale },
      ]}
    />
  );
}
