import { Redirect } from "expo-router";
import { HoursEditor } from "@/components/flightLog/HoursEditor";
import { useRouteAircraft } from "@/components/forms/useRouteAircraft";
import { getFlightLogHref } from "@/components/shell/routeHrefs";
import { useFlightLogSummary } from "@/hooks/useFlightLog";

export default function HoursRoute() {
  const profile = useRouteAircraft()?.profile;
  const summary = useFlightLogSummary(profile?.id ?? "");
  if (profile === undefined) {
    return null;
  }
  // A blank form would replace the unread values.
  if (summary === null) {
    return <Redirect href={getFlightLogHref(profile.id)} />;
  }
  return <HoursEditor profile={profile} summary={summary} />;
}
