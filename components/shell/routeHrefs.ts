import type { Href } from "expo-router";

export function getAircraftEditorHref(profileId: string): Href {
  return { pathname: "/aircraft/[profileId]", params: { profileId } };
}

export function getLimitsEditorHref(profileId: string): Href {
  return { pathname: "/aircraft/[profileId]/limits", params: { profileId } };
}

export function getTanksEditorHref(profileId: string): Href {
  return { pathname: "/aircraft/[profileId]/tanks", params: { profileId } };
}

export function getSetFuelHref(profileId: string): Href {
  return { pathname: "/aircraft/[profileId]/fuel", params: { profileId } };
}

export function getFlightLogHref(profileId: string): Href {
  return { pathname: "/aircraft/[profileId]/flights", params: { profileId } };
}

export function getHoursEditorHref(profileId: string): Href {
  return { pathname: "/aircraft/[profileId]/flights/hours", params: { profileId } };
}

export function getDurationEditorHref(profileId: string, flightId: string): Href {
  return { pathname: "/aircraft/[profileId]/flights/[flightId]", params: { profileId, flightId } };
}
