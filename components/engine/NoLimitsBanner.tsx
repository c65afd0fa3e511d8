import { useRouter } from "expo-router";
import { getLimitsEditorHref } from "@/components/shell/routeHrefs";
import { InstrumentBanner } from "@/components/ui/InstrumentBanner";
import { ENGINE_TEXT } from "@/i18n/engineText";
import type { Aircraft } from "@/types/aircraft";
import type { Rect } from "@/types/geometry";
import { getAbsoluteStyle } from "@/utils/geometry";

interface NoLimitsBannerProps {
  aircraft: Aircraft;
  rect: Rect;
  scale: number;
}

export function NoLimitsBanner({ aircraft, rect, scale }: NoLimitsBannerProps) {
  const router = useRouter();
  const isUnread = aircraft.limitsError !== undefined;
  const label = isUnread ? ENGINE_TEXT.openLimits : ENGINE_TEXT.setLimits;

  function openLimitsEditor() {
    router.navigate(getLimitsEditorHref(aircraft.profile.id));
  }

  return (
    <InstrumentBanner
      {...(isUnread ? ENGINE_TEXT.unreadLimits : ENGINE_TEXT.noLimits)}
      actions={[{ label, variant: "primary", onPress: openLimitsEditor }]}
      border="cautionBand"
      scale={scale}
      style={getAbsoluteStyle(rect, scale)}
    />
  );
}
