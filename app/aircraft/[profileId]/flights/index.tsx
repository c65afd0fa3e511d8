import { FlightLogScreen } from "@/components/flightLog/FlightLogScreen";
import { useRouteAircraft } from "@/components/forms/useRouteAircraft";

export default function FlightLogRoute() {
  const profile = useRouteAircraft()?.profile;
  return profile ? <FlightLogScreen key={profile.id} profile={profile} /> : null;
}
