import type { ReadError } from "@/types/storage";

/** V-speeds in knots. */
export interface VSpeeds {
  vs0: number;
  vs1: number;
  vfe: number;
  vno: number;
  vne: number;
}

export interface AircraftProfile extends VSpeeds {
  id: string;
  name: string;
  registration: string | null;
  cylinderCount: number;
  /** ISO 8601. */
  createdAt: string;
  /** ISO 8601. */
  updatedAt: string;
}

/** Pressures in psi, temperatures in °C. A null maximum means that the engine has no such limit. */
export interface EngineLimits {
  profileId: string;
  rpmRedline: number;
  oilPressMin: number;
  oilPressGreenLo: number;
  oilPressGreenHi: number;
  oilPressMax: number;
  oilTempMin: number;
  oilTempGreenLo: number;
  oilTempGreenHi: number;
  oilTempMax: number;
  coolantMax: number | null;
  egtMax: number | null;
  chtMax: number | null;
}

export interface FuelTank {
  id: string;
  profileId: string;
  name: string;
  /** Usable fuel in litres; null until it is entered. */
  capacity: number | null;
  /** Zero-based index into `EngineSample.tankLevels`. */
  order: number;
}

/** A profile with its dependent records. `tanks` is sorted by `order`. */
export interface Aircraft {
  profile: AircraftProfile;
  limits: EngineLimits | null;
  tanks: readonly FuelTank[];
  /** Present when `limits` is null because its record could not be read. */
  limitsError?: ReadError;
  /** Present when `tanks` is empty because its record could not be read. */
  tanksError?: ReadError;
}

/** An entry of `profiles` that failed validation. `id` and `name` are null unless they are valid. */
export interface UnreadableProfile {
  id: string | null;
  name: string | null;
  /** As stored. Each write of `profiles` preserves it. */
  entry: unknown;
}

export interface StoredAircraft {
  aircraftList: readonly Aircraft[];
  unreadableProfiles: readonly UnreadableProfile[];
  /** Not null when both lists are empty because the `profiles` record could not be read. */
  profilesError: ReadError | null;
}

export type ProfileInput = Omit<AircraftProfile, "id" | "createdAt" | "updatedAt">;

export type LimitsInput = Omit<EngineLimits, "profileId">;

/** `id` is null for a tank that has not been stored yet. The array index becomes `order`. */
export type TankInput = Pick<FuelTank, "name" | "capacity"> & { id: string | null };
