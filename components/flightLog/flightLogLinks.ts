import type { Href } from "expo-router";

export function getFlightLogHref(profileId: string): Href {
  return { pathname: "/aircraft/[profileId]/flights", params: { profileId } };
}

export function getHoursEditorHref(profileId: string): Href {
  return { pathname: "/aircraft/[profileId]/flights/hours", params: { profileId } };
}

export function getDurationEditorHref(profileId: string, flightId: string): Href {
  return { pathname: "/aircraft/[profileId]/flights/[flightId]", params: { profileId, flightId } };
}
