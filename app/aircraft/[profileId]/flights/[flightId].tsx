import { Redirect, useLocalSearchParams } from "expo-router";
import { DurationEditor } from "@/components/flightLog/DurationEditor";
import { getFlightLogHref } from "@/components/shell/routeHrefs";
import { useFlightLog } from "@/hooks/useFlightLog";

export default function FlightDurationRoute() {
  const { profileId, flightId } = useLocalSearchParams<{ profileId: string; flightId: string }>();
  const list = useFlightLog((state) => state.logsByProfileId[profileId]?.list);
  const flights = list && list !== "rejected" ? list.flights : [];
  const index = flights.findIndex(({ id }) => id === flightId);
  const flight = flights[index];
  if (flight === undefined) {
    return <Redirect href={getFlightLogHref(profileId)} />;
  }
  return (
    <DurationEditor flight={flight} flightNumber={flights.length - index} profileId={profileId} />
  );
}
