import { TanksEditor } from "@/components/forms/TanksEditor";
import { useRouteAircraft } from "@/components/forms/useRouteAircraft";

export default function TanksRoute() {
  const aircraft = useRouteAircraft();
  return aircraft ? <TanksEditor aircraft={aircraft} key={aircraft.profile.id} /> : null;
}
