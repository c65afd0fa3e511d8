import { createSampleAircraft } from "@/dev/sampleAircraft";
import {
  aircraftProfileSchema,
  engineLimitsSchema,
  fuelTanksSchema,
} from "@/domain/aircraft/schemas";

const { profile, limits, tanks } = createSampleAircraft();

describe("aircraftProfileSchema", () => {
  test.each([
    { vs0: 45 },
    { vfe: 40 },
    { vfe: 100 },
    { vne: 300 },
    { cylinderCount: 1 },
    { cylinderCount: 8 },
    { registration: null },
    { name: "N".repeat(40) },
  ])("accepts %j", (patch) => {
    expect(aircraftProfileSchema.parse({ ...profile, ...patch })).toEqual({ ...profile, ...patch });
  });

  test.each([
    { vs0: 0 },
    { vs0: 45.1 },
    { vs1: 100 },
    { vno: 120 },
    { vfe: 39.9 },
    { vfe: 100.1 },
    { vne: 300.1 },
    { vne: "120" },
    { cylinderCount: 0 },
    { cylinderCount: 9 },
    { cylinderCount: 2.5 },
    { name: " " },
    { name: "N".repeat(41) },
    { registration: "N".repeat(13) },
    { updatedAt: "yesterday" },
  ])("rejects %j", (patch) => {
    expect(aircraftProfileSchema.safeParse({ ...profile, ...patch }).success).toBe(false);
  });
});

describe("engineLimitsSchema", () => {
  test.each([
    { rpmRedline: 1000 },
    { rpmRedline: 10_000 },
    { oilPressMin: 0, oilPressMax: 200 },
    { oilTempMin: -40, oilTempMax: 200 },
    { coolantMax: 200, egtMax: 1100, chtMax: 350 },
    { coolantMax: null, egtMax: null, chtMax: null },
  ])("accepts %j", (patch) => {
    expect(engineLimitsSchema.parse({ ...limits, ...patch })).toEqual({ ...limits, ...patch });
  });

  test.each([
    { rpmRedline: 999 },
    { rpmRedline: 10_001 },
    { rpmRedline: 5800.5 },
    { oilPressMin: -1 },
    { oilPressMin: 29 },
    { oilPressGreenLo: 73 },
    { oilPressGreenHi: 102 },
    { oilPressMax: 201 },
    { oilTempMin: 91 },
    { oilTempGreenLo: 110 },
    { oilTempGreenHi: 130 },
    { oilTempMax: 201 },
    { oilTempMax: null },
    { coolantMax: 0 },
    { coolantMax: 201 },
    { egtMax: 1101 },
    { chtMax: 351 },
  ])("rejects %j", (patch) => {
    expect(engineLimitsSchema.safeParse({ ...limits, ...patch }).success).toBe(false);
  });
});

describe("fuelTanksSchema", () => {
  const [leftTank, rightTank] = tanks;

  test.each([{ capacity: null }, { capacity: 1000 }, { name: "T".repeat(12) }])(
    "accepts a tank with %j",
    (patch) => {
      expect(fuelTanksSchema.parse([{ ...leftTank, ...patch }])).toEqual([
        { ...leftTank, ...patch },
      ]);
    }
  );

  test.each([
    { capacity: 0 },
    { capacity: 1001 },
    { name: "" },
    { name: "T".repeat(13) },
    { order: 4 },
    { order: leftTank.order },
    { id: leftTank.id },
  ])("rejects a second tank with %j", (patch) => {
    expect(fuelTanksSchema.safeParse([leftTank, { ...rightTank, ...patch }]).success).toBe(false);
  });
});
