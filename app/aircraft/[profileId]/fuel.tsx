import { Redirect } from "expo-router";
import { useRouteAircraft } from "@/components/forms/useRouteAircraft";
import { SetFuelSheet } from "@/components/fuel/sheet/SetFuelSheet";
import { getTanksEditorHref } from "@/components/shell/routeHrefs";
import { InFlightFormContext } from "@/components/ui/useTouchTargetSize";
import { hasTankCapacities } from "@/domain/fuel/fuelEntry";

export default function FuelRoute() {
  const aircraft = useRouteAircraft();
  if (aircraft === undefined) {
    return null;
  }
  const { tanks } = aircraft;
  const profileId = aircraft.profile.id;
  if (!hasTankCapacities(tanks)) {
    return <Redirect href={getTanksEditorHref(profileId)} />;
  }
  return (
    <InFlightFormContext value>
      <SetFuelSheet key={profileId} profileId={profileId} tanks={tanks} />
    </InFlightFormContext>
  );
}
