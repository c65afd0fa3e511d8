import { CRUISE, launchFlight, PARKED, TAKEOFF_ROLL } from "@/__tests__/support/launchFlight";
import { createMemoryStorage } from "@/dev/memoryStorage";
import { createSampleAircraft } from "@/dev/sampleAircraft";
import { createFuelEntries } from "@/dev/sampleFuel";
import { createStorageEntries } from "@/dev/storedData";
import { calculateRemainingL } from "@/domain/fuel/tankLevels";
import { MS_PER_MINUTE } from "@/utils/units";

export const TAXI = { ...PARKED, groundSpeedKt: 10 };
export const TEN_MINUTES_MS = 10 * MS_PER_MINUTE;
export const FUEL_KEY = "fuel:kitfox";
export const KITFOX = createSampleAircraft();
export const ZENITH = createSampleAircraft({ id: "zenith", name: "Zenith" });
export const [LEFT_ID, RIGHT_ID] = KITFOX.tanks.map(({ id }) => id);

/** `fuel` changes the Kitfox's sample estimate of 72 L at 18 L/h; null stores no estimate. */
export function createFuelStorage(fuel = {}) {
  return createMemoryStorage(
    createStorageEntries({
      aircraftList: [KITFOX, ZENITH],
      settings: { sensorSource: "module" },
      rawEntries: fuel ? { ...createFuelEntries(KITFOX, fuel), ...createFuelEntries(ZENITH) } : {},
    })
  );
}

export function launchWithFuel(fuel = {}, options = {}) {
  return launchFlight({ storage: createFuelStorage(fuel), ...options });
}

export async function takeOff(app) {
  await app.fly(PARKED, 1000);
  await app.fly(TAKEOFF_ROLL, 6000);
  await app.fly(CRUISE, 1000);
  return app;
}

export async function launchAirborne(fuel = {}, options = {}) {
  return takeOff(await launchWithFuel(fuel, options));
}

export function getFuel(app) {
  return app.stores.fuel.getState();
}

export function getRemainingL(app, profileId = "kitfox") {
  return calculateRemainingL(getFuel(app).getEstimate(profileId));
}

export function getToastText(app) {
  return app.stores.toast.getState().message?.text;
}

export function createEntry(levelsL = [32, 40], fields = {}) {
  return {
    tanks: KITFOX.tanks.map((tank, index) => ({ ...tank, levelL: levelsL[index] })),
    feedingTankId: LEFT_ID,
    burnLph: 18,
    reserveMin: 30,
    reminderMin: null,
    ...fields,
  };
}
