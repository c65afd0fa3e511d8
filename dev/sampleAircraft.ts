import type { Aircraft, AircraftProfile, LimitsInput } from "@/types/aircraft";

/** Illustrative values for tests and the preview, not taken from any flight manual. */
export const ROTAX_LIMITS: LimitsInput = {
  rpmRedline: 5800,
  oilPressMin: 12,
  oilPressGreenLo: 29,
  oilPressGreenHi: 73,
  oilPressMax: 102,
  oilTempMin: 50,
  oilTempGreenLo: 90,
  oilTempGreenHi: 110,
  oilTempMax: 130,
  coolantMax: 120,
  egtMax: 880,
  chtMax: 135,
};

export const LYCOMING_LIMITS: LimitsInput = {
  rpmRedline: 2700,
  oilPressMin: 25,
  oilPressGreenLo: 55,
  oilPressGreenHi: 95,
  oilPressMax: 115,
  oilTempMin: 38,
  oilTempGreenLo: 74,
  oilTempGreenHi: 104,
  oilTempMax: 118,
  coolantMax: null,
  egtMax: null,
  chtMax: 260,
};

interface SampleAircraftOptions extends Partial<AircraftProfile> {
  limits?: LimitsInput | null;
  /** Capacity in litres by tank name, in tank order. */
  tankCapacities?: Record<string, number | null>;
}

export function createSampleAircraft({
  id = "kitfox",
  limits = ROTAX_LIMITS,
  tankCapacities = { Left: 40, Right: 40 },
  ...profileFields
}: SampleAircraftOptions = {}): Aircraft {
  return {
    profile: {
      id,
      name: "Kitfox S7",
      registration: "N912KF",
      cylinderCount: 4,
      vs0: 40,
      vs1: 45,
      vfe: 70,
      vno: 100,
      vne: 120,
      createdAt: "2027-01-01T12:00:00.000Z",
      updatedAt: "2027-01-01T12:00:00.000Z",
      ...profileFields,
    },
    limits: limits && { ...limits, profileId: id },
    tanks: Object.entries(tankCapacities).map(([name, capacity], order) => ({
      id: `${id}-tank-${order}`,
      profileId: id,
      name,
      capacity,
      order,
    })),
  };
}
