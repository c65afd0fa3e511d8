import { AircraftEditor } from "@/components/forms/AircraftEditor";
import { useRouteAircraft } from "@/components/forms/useRouteAircraft";

export default function EditAircraftRoute() {
  const aircraft = useRouteAircraft();
  return aircraft ? <AircraftEditor key={aircraft.profile.id} profile={aircraft.profile} /> : null;
}
