import { useLocalSearchParams, useRouter } from "expo-router";
import { useEffect } from "react";
import { useAircraft } from "@/hooks/useAircraft";
import type { Aircraft } from "@/types/aircraft";

/** Returns the aircraft of the route's `profileId`. For an unknown id it returns to the pager. */
export function useRouteAircraft(): Aircraft | undefined {
  const router = useRouter();
  const { profileId } = useLocalSearchParams<{ profileId: string }>();
  const aircraft = useAircraft((state) =>
    state.aircraftList.find(({ profile }) => profile.id === profileId)
  );

  useEffect(() => {
    if (aircraft === undefined) {
      router.dismissTo("/");
    }
  }, [aircraft, router]);

  return aircraft;
}
