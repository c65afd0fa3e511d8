import {
  createStorage,
  launchStores,
  matchErrorToast,
  PROFILE_INPUT,
} from "@/__tests__/storage/launchStores";
import { createSampleAircraft } from "@/dev/sampleAircraft";

const KITFOX = createSampleAircraft();
const INVALID_PROFILE = { ...KITFOX.profile, id: "invalid", vs0: 70, vs1: 60 };

function launchWithRecord(key, value) {
  return launchStores(createStorage({ rawEntries: { [key]: JSON.stringify(value) } }));
}

function launchWithRejectedRead(rejectedKey) {
  const storage = createStorage();
  storage.shouldReject = (operation, key) => operation === "get" && key === rejectedKey;
  return launchStores(storage);
}

describe.each([
  ["settings", "Could not read your settings."],
  ["course", "Could not read your course."],
  ["profiles", "Could not read your aircraft."],
  ["limits:kitfox", "Could not read the engine limits of Kitfox S7."],
  ["tanks:kitfox", "Could not read the tanks of Kitfox S7."],
])("key %s", (key, expectedText) => {
  test("is named in a toast when its JSON is corrupt", async () => {
    const app = await launchStores(createStorage({ rawEntries: { [key]: "{" } }));
    expect(app.toasts).toEqual([matchErrorToast(expectedText)]);
  });

  test("is named in a toast when its read is rejected", async () => {
    const app = await launchWithRejectedRead(key);
    expect(app.toasts).toEqual([matchErrorToast(expectedText)]);
  });
});

test("one toast lists three unreadable records and counts the rest", async () => {
  const rawEntries = { settings: "", course: "", "limits:kitfox": "", "tanks:kitfox": "" };
  const app = await launchStores(createStorage({ rawEntries }));
  expect(app.toasts).toEqual([
    matchErrorToast("your settings, your course, the engine limits of Kitfox S7 and 1 more."),
  ]);
});

test.each([360, -1, 12.5, "90"])("a stored course of %j loads as off", async (courseDeg) => {
  expect((await launchWithRecord("course", { courseDeg })).getCourse()).toBeNull();
});

test("an unknown activeProfileId reads as none, without a toast", async () => {
  const app = await launchStores(createStorage({ settings: { activeProfileId: "deleted" } }));
  expect(app.getSettings().activeProfileId).toBeNull();
  expect(app.toasts).toEqual([]);
});

test("limits that belong to another profile are not loaded", async () => {
  const app = await launchWithRecord("limits:kitfox", { ...KITFOX.limits, profileId: "other" });
  expect(app.getAircraftList()).toEqual([{ ...KITFOX, limits: null, limitsError: "corrupt" }]);
});

test.each([
  ["belong to another profile", { profileId: "other" }],
  ["have a gap in their order", { order: 2 }],
])("tanks that %s are not loaded", async (_description, patch) => {
  const app = await launchWithRecord("tanks:kitfox", [
    KITFOX.tanks[0],
    { ...KITFOX.tanks[1], ...patch },
  ]);
  expect(app.getAircraftList()).toEqual([{ ...KITFOX, tanks: [], tanksError: "corrupt" }]);
});

test("only the first of two profiles with one id is listed as an aircraft", async () => {
  const app = await launchWithRecord("profiles", [
    KITFOX.profile,
    { ...KITFOX.profile, name: "Second" },
  ]);
  expect(app.getNames()).toEqual(["Kitfox S7"]);
});

test("the next save replaces a corrupt profiles record", async () => {
  const app = await launchStores(createStorage({ rawEntries: { profiles: "[{" } }));
  await app.createProfile(PROFILE_INPUT);
  expect((await launchStores(app.storage)).getNames()).toEqual(["Sling 2"]);
});

describe("an invalid profile entry", () => {
  test("does not hide the valid ones", async () => {
    const app = await launchWithRecord("profiles", [INVALID_PROFILE, KITFOX.profile]);
    expect(app.getAircraftList()).toEqual([KITFOX]);
    expect(app.toasts).toEqual([matchErrorToast("Could not read 1 of your aircraft.")]);
  });

  test("is preserved by a later save", async () => {
    const app = await launchWithRecord("profiles", [INVALID_PROFILE, KITFOX.profile]);
    await app.deleteProfile("kitfox");
    expect(JSON.parse(app.storage.entries.get("profiles"))).toEqual([INVALID_PROFILE]);
  });
});

describe("after a rejected read of profiles, createProfile", () => {
  test("recovers the stored profiles once they are readable", async () => {
    const app = await launchWithRejectedRead("profiles");
    app.storage.shouldReject = () => false;
    await app.createProfile(PROFILE_INPUT);
    expect(app.getNames()).toEqual(["Kitfox S7", "Sling 2"]);
    expect((await launchStores(app.storage)).getAircraftList()).toEqual(app.getAircraftList());
  });

  test("writes nothing while the read is still rejected", async () => {
    const app = await launchWithRejectedRead("profiles");
    expect(await app.createProfile(PROFILE_INPUT)).toBe(false);
    expect(app.storage.writtenKeys).toEqual([]);
    expect(app.toasts.at(-1)).toEqual(matchErrorToast("your other aircraft cannot be read"));
  });
});
