import { useRouter } from "expo-router";
import { type BannerAction, InstrumentBanner } from "@/components/ui/InstrumentBanner";
import { usePreferences } from "@/hooks/usePreferences";
import { COMMON_TEXT } from "@/i18n/commonText";
import { ENGINE_TEXT } from "@/i18n/engineText";
import type { Aircraft } from "@/types/aircraft";
import type { Rect } from "@/types/geometry";
import { getAbsoluteStyle } from "@/utils/geometry";

interface EngineBannerProps {
  aircraft: Aircraft;
  hasData: boolean;
  rect: Rect;
  scale: number;
}

/** Reports missing engine data or, while data arrives, missing limits. */
export function EngineBanner({ aircraft, hasData, rect, scale }: EngineBannerProps) {
  const router = useRouter();
  const isModuleSelected = usePreferences((state) => state.settings.sensorSource === "module");
  const updateSettings = usePreferences((state) => state.updateSettings);
  const style = getAbsoluteStyle(rect, scale);
  const limitsAction: BannerAction = {
    label: ENGINE_TEXT.setLimits,
    variant: "primary",
    onPress: () =>
      router.navigate({
        pathname: "/aircraft/[profileId]/limits",
        params: { profileId: aircraft.profile.id },
      }),
  };

  if (hasData) {
    return (
      <InstrumentBanner
        {...ENGINE_TEXT.noLimits}
        actions={[limitsAction]}
        border="cautionBand"
        scale={scale}
        style={style}
      />
    );
  }

  const sourceActions: BannerAction[] = [
    {
      label: ENGINE_TEXT.sensorSource,
      variant: "outlined",
      onPress: () => router.navigate("/sensor-source"),
    },
    {
      label: COMMON_TEXT.startDemo,
      variant: "outlined",
      onPress: () => updateSettings({ demoMode: true }),
    },
  ];
  const sourceDetail = isModuleSelected
    ? ENGINE_TEXT.noData.silentModule
    : ENGINE_TEXT.noData.noSource;
  const hasLimits = aircraft.limits !== null;
  return (
    <InstrumentBanner
      actions={hasLimits ? sourceActions : [...sourceActions, limitsAction]}
      border={isModuleSelected ? "cautionBand" : "outline"}
      detail={hasLimits ? sourceDetail : ENGINE_TEXT.noData.noLimits}
      scale={scale}
      style={style}
      title={ENGINE_TEXT.noData.title}
    />
  );
}
