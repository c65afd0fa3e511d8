import {
  createStorage,
  launchStores,
  matchErrorToast,
  PROFILE_INPUT,
} from "@/__tests__/storage/launchStores";
import { createSampleAircraft, LYCOMING_LIMITS } from "@/dev/sampleAircraft";

const TANK_INPUT = { id: null, name: "Main", capacity: 60 };

describe.each([
  ["createProfile", [PROFILE_INPUT], "Could not save the aircraft"],
  ["updateProfile", ["kitfox", PROFILE_INPUT], "Could not save the aircraft"],
  ["duplicateProfile", ["kitfox"], "Could not duplicate the aircraft"],
  ["deleteProfile", ["kitfox"], "Could not delete the aircraft"],
  ["saveLimits", ["kitfox", LYCOMING_LIMITS], "Could not save the engine limits"],
  ["saveTanks", ["kitfox", [TANK_INPUT]], "Could not save the tanks"],
])("%s", (operationName, args, expectedText) => {
  test("reports a rejected write and keeps the list", async () => {
    const app = await launchStores();
    app.storage.shouldReject = () => true;
    expect(await app[operationName](...args)).toBe(false);
    expect(app.toasts).toEqual([matchErrorToast(expectedText)]);
    expect(app.getAircraftList()).toEqual([createSampleAircraft()]);
  });

  test("rolls back a rejected value that storage retained, as on iOS", async () => {
    const app = await launchStores();
    app.storage.setItem = (key, text) => {
      app.storage.entries.set(key, text);
      return Promise.reject(new Error("Injected manifest write failure"));
    };
    await app[operationName](...args);
    expect(app.storage.entries).toEqual(createStorage().entries);
  });
});

test.each([
  ["createProfile", [{ ...PROFILE_INPUT, vne: Number.NaN }]],
  ["saveLimits", ["kitfox", { ...LYCOMING_LIMITS, oilPressMin: 199 }]],
  ["saveTanks", ["kitfox", [{ ...TANK_INPUT, capacity: -1 }]]],
])("%s does not write a record that would fail to load", async (operationName, args) => {
  const app = await launchStores();
  expect(await app[operationName](...args)).toBe(false);
  expect(app.storage.entries).toEqual(createStorage().entries);
});

test("a duplicate whose commit is rejected removes its limits and tanks keys", async () => {
  const app = await launchStores();
  app.storage.shouldReject = (_operation, key) => key === "profiles";
  await app.duplicateProfile("kitfox");
  expect(app.storage.entries).toEqual(createStorage().entries);
});

test("a committed delete succeeds when removing its other keys is rejected", async () => {
  const app = await launchStores();
  app.storage.shouldReject = (operation) => operation === "remove";
  expect(await app.deleteProfile("kitfox")).toBe(true);
  expect((await launchStores(app.storage)).getAircraftList()).toEqual([]);
});

test("a rejected write does not remove a record whose read was rejected", async () => {
  const storage = createStorage();
  storage.shouldReject = (operation, key) => operation !== "remove" && key === "limits:kitfox";
  const app = await launchStores(storage);
  await app.saveLimits("kitfox", LYCOMING_LIMITS);
  expect(storage.entries).toEqual(createStorage().entries);
});
