import type { Href } from "expo-router";
import { calculateTotalCapacity } from "@/components/settings/aircraftSummary";
import type { IconName } from "@/components/ui/AppIcon";
import { SETTINGS_TEXT } from "@/i18n/settingsText";
import type { Aircraft } from "@/types/aircraft";

interface EditorLink {
  label: string;
  shortLabel: string;
  icon: IconName;
  href: Href;
  isComplete: boolean;
}

export function getEditorLinks({ profile, limits, tanks }: Aircraft): EditorLink[] {
  const { editors } = SETTINGS_TEXT.aircraft;
  const params = { profileId: profile.id };
  return [
    {
      ...editors.profile,
      icon: "speedometer-outline",
      href: { pathname: "/aircraft/[profileId]", params },
      isComplete: true,
    },
    {
      ...editors.limits,
      icon: "thermometer-outline",
      href: { pathname: "/aircraft/[profileId]/limits", params },
      isComplete: limits !== null,
    },
    {
      ...editors.tanks,
      icon: "water-outline",
      href: { pathname: "/aircraft/[profileId]/tanks", params },
      isComplete: calculateTotalCapacity(tanks) !== null,
    },
  ];
}
