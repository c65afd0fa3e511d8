export const SETTINGS_KEY = "settings";
export const COURSE_KEY = "course";
export const PROFILES_KEY = "profiles";
export const CURRENT_FLIGHT_KEY = "currentFlight";

export function getLimitsKey(profileId: string): string {
  return `limits:${profileId}`;
}

export function getTanksKey(profileId: string): string {
  return `tanks:${profileId}`;
}

export function getFuelKey(profileId: string): string {
  return `fuel:${profileId}`;
}

export function getFlightIndexKey(profileId: string): string {
  return `flightLog:${profileId}`;
}

export function getFlightPageKey(profileId: string, year: number): string {
  return `flights:${profileId}:${year}`;
}
