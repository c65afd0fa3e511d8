import type { Href } from "expo-router";
import { getLimitsProblem, getTanksProblem } from "@/components/settings/aircraftSummary";
import type { IconName } from "@/components/ui/AppIcon";
import { type RecordProblem, SETTINGS_TEXT } from "@/i18n/settingsText";
import type { Aircraft } from "@/types/aircraft";

interface EditorLink {
  label: string;
  shortLabel: string;
  icon: IconName;
  href: Href;
  problem: RecordProblem | null;
}

export function getEditorLinks(aircraft: Aircraft): EditorLink[] {
  const { editors } = SETTINGS_TEXT.aircraft;
  const params = { profileId: aircraft.profile.id };
  return [
    {
      ...editors.profile,
      icon: "speedometer-outline",
      href: { pathname: "/aircraft/[profileId]", params },
      problem: null,
    },
    {
      ...editors.limits,
      icon: "thermometer-outline",
      href: { pathname: "/aircraft/[profileId]/limits", params },
      problem: getLimitsProblem(aircraft),
    },
    {
      ...editors.tanks,
      icon: "water-outline",
      href: { pathname: "/aircraft/[profileId]/tanks", params },
      problem: getTanksProblem(aircraft),
    },
  ];
}
