import { LimitsEditor } from "@/components/forms/LimitsEditor";
import { useRouteAircraft } from "@/components/forms/useRouteAircraft";

export default function EngineLimitsRoute() {
  const aircraft = useRouteAircraft();
  return aircraft ? <LimitsEditor aircraft={aircraft} key={aircraft.profile.id} /> : null;
}
