import type { Href } from "expo-router";
import { getLimitsProblem, getTanksProblem } from "@/components/settings/aircraftSummary";
import {
  getAircraftEditorHref,
  getLimitsEditorHref,
  getTanksEditorHref,
} from "@/components/shell/routeHrefs";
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
  const profileId = aircraft.profile.id;
  return [
    {
      ...editors.profile,
      icon: "speedometer-outline",
      href: getAircraftEditorHref(profileId),
      problem: null,
    },
    {
      ...editors.limits,
      icon: "thermometer-outline",
      href: getLimitsEditorHref(profileId),
      problem: getLimitsProblem(aircraft),
    },
    {
      ...editors.tanks,
      icon: "water-outline",
      href: getTanksEditorHref(profileId),
      problem: getTanksProblem(aircraft),
    },
  ];
}
