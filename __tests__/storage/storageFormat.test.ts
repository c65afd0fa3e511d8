import { createStorage, launchStores } from "@/__tests__/storage/launchStores";
import FORMAT_1_ENTRIES from "@/__tests__/storage/storageFormat1.json";
import { DEFAULT_SETTINGS } from "@/constants/defaultSettings";
import { createMemoryStorage } from "@/dev/memoryStorage";
import { createSampleAircraft } from "@/dev/sampleAircraft";

function parseFixtureEntry(key) {
  return JSON.parse(FORMAT_1_ENTRIES[key]);
}

test("the storage format 1 fixture loads with every value intact", async () => {
  const app = await launchStores(createMemoryStorage(FORMAT_1_ENTRIES));
  const [kitfox, sonex] = parseFixtureEntry("profiles");
  expect(app.toasts).toEqual([]);
  expect(app.getSettings()).toMatchObject(parseFixtureEntry("settings"));
  expect(app.getAircraftList()).toMatchObject([
    {
      profile: kitfox,
      limits: parseFixtureEntry(`limits:${kitfox.id}`),
      tanks: parseFixtureEntry(`tanks:${kitfox.id}`),
    },
    { profile: sonex, limits: null, tanks: [] },
  ]);
});

test("the course of the storage format 1 fixture is on after its demo ends", async () => {
  const app = await launchStores(createMemoryStorage(FORMAT_1_ENTRIES));
  await app.updateSettings({ demoMode: false });
  expect(app.guidance.getState()).toMatchObject({ courseMode: "course", courseDeg: 270 });
});

test("empty storage loads the defaults without a toast or a write", async () => {
  const app = await launchStores(createMemoryStorage());
  expect(app.getSettings()).toEqual(DEFAULT_SETTINGS);
  expect(app.getAircraftList()).toEqual([]);
  expect(app.toasts).toEqual([]);
  expect(app.storage.writtenKeys).toEqual([]);
});

test("settings without their optional fields load without a toast", async () => {
  const requiredFields = {
    speedUnit: "mph",
    theme: "day",
    demoMode: true,
    sensorSource: "module",
    attitudeOffsetPitch: 5,
    attitudeOffsetRoll: -2,
  };
  const app = await launchStores(createMemoryStorage({ settings: JSON.stringify(requiredFields) }));
  expect(app.getSettings()).toEqual({ ...DEFAULT_SETTINGS, ...requiredFields });
  expect(app.toasts).toEqual([]);
});

test("tanks load sorted by order", async () => {
  const { tanks } = createSampleAircraft();
  const rawEntries = { "tanks:kitfox": JSON.stringify([tanks[1], tanks[0]]) };
  const app = await launchStores(createStorage({ rawEntries }));
  expect(app.getAircraftList()[0].tanks).toEqual(tanks);
});
