import {
  createStorage,
  LAUNCH_TIME,
  launchStores,
  matchErrorToast,
  PROFILE_INPUT,
} from "@/__tests__/storage/launchStores";
import { createSampleAircraft, LYCOMING_LIMITS, ROTAX_LIMITS } from "@/dev/sampleAircraft";
import { MAX_PROFILE_COUNT } from "@/domain/aircraft/sizeLimits";

function launchWithAircraft(...optionsList) {
  return launchStores(createStorage({ aircraftList: optionsList.map(createSampleAircraft) }));
}

describe("createProfile", () => {
  test("stores the profile without limits or tanks", async () => {
    const app = await launchWithAircraft();
    expect(await app.createProfile(PROFILE_INPUT)).toBe(true);
    const timestamps = { createdAt: LAUNCH_TIME, updatedAt: LAUNCH_TIME };
    expect((await launchStores(app.storage)).getAircraftList()).toEqual([
      {
        profile: { ...PROFILE_INPUT, ...timestamps, id: expect.any(String) },
        limits: null,
        tanks: [],
      },
    ]);
  });

  test("activates the first profile", async () => {
    const app = await launchWithAircraft();
    await app.createProfile(PROFILE_INPUT);
    expect(app.getSettings().activeProfileId).toBe(app.getAircraftList()[0].profile.id);
  });

  test("keeps another profile active", async () => {
    const app = await launchStores();
    await app.createProfile(PROFILE_INPUT);
    expect(app.getSettings().activeProfileId).toBe("kitfox");
  });

  test("accepts the 100th profile and refuses the 101st", async () => {
    const app = await launchWithAircraft(
      ...Array.from({ length: MAX_PROFILE_COUNT - 1 }, (_, index) => ({ id: `kit-${index}` }))
    );
    const results = await Promise.all([
      app.createProfile(PROFILE_INPUT),
      app.createProfile(PROFILE_INPUT),
    ]);
    expect(results).toEqual([true, false]);
    expect(app.toasts).toEqual([matchErrorToast("up to 100 aircraft")]);
  });
});

test("updateProfile changes the input fields and updatedAt only", async () => {
  const app = await launchStores();
  await app.updateProfile("kitfox", PROFILE_INPUT);
  expect(app.getAircraftList()).toEqual([
    createSampleAircraft({ ...PROFILE_INPUT, updatedAt: LAUNCH_TIME }),
  ]);
});

describe("duplicateProfile", () => {
  test("copies limits and tanks under new ids", async () => {
    const app = await launchStores();
    await app.duplicateProfile("kitfox");
    const [original, copy] = (await launchStores(app.storage)).getAircraftList();
    const profileId = copy.profile.id;
    expect(profileId).not.toBe("kitfox");
    expect(copy.limits).toEqual({ ...ROTAX_LIMITS, profileId });
    expect(copy.tanks).toEqual(
      original.tanks.map((tank) => ({
        ...tank,
        profileId,
        id: expect.not.stringContaining(tank.id),
      }))
    );
  });

  test("writes the profiles key last", async () => {
    const app = await launchStores();
    await app.duplicateProfile("kitfox");
    const { id } = app.getAircraftList()[1].profile;
    expect(app.storage.writtenKeys).toEqual([`limits:${id}`, `tanks:${id}`, "profiles"]);
  });

  test("inserts each copy after its original with an unused name", async () => {
    const app = await launchWithAircraft({}, { id: "zenith", name: "Zenith" });
    await app.duplicateProfile("kitfox");
    await app.duplicateProfile("kitfox");
    expect(app.getNames()).toEqual(["Kitfox S7", "Kitfox S7 copy 2", "Kitfox S7 copy", "Zenith"]);
  });

  test.each([
    ["a 40-character name", "A".repeat(40), `${"A".repeat(35)} copy`],
    ["between surrogate pairs", "🚀".repeat(20), `${"🚀".repeat(17)} copy`],
  ])("truncates %s", async (_description, name, expectedName) => {
    const app = await launchWithAircraft({ name });
    await app.duplicateProfile("kitfox");
    expect(app.getNames()[1]).toBe(expectedName);
  });
});

describe("deleteProfile", () => {
  test("writes the profiles key first", async () => {
    const app = await launchStores();
    await app.deleteProfile("kitfox");
    expect(app.storage.writtenKeys).toEqual([
      "profiles",
      "limits:kitfox",
      "tanks:kitfox",
      "settings",
    ]);
  });

  test("clears activeProfileId instead of activating another profile", async () => {
    const app = await launchWithAircraft({}, { id: "zenith" });
    await app.deleteProfile("kitfox");
    expect(app.getSettings().activeProfileId).toBeNull();
  });

  test("keeps activeProfileId when another profile is deleted", async () => {
    const app = await launchWithAircraft({}, { id: "zenith" });
    await app.deleteProfile("zenith");
    expect(app.getSettings().activeProfileId).toBe("kitfox");
  });

  test("causes a queued save for that profile to be refused", async () => {
    const app = await launchStores();
    const results = await Promise.all([
      app.deleteProfile("kitfox"),
      app.saveLimits("kitfox", LYCOMING_LIMITS),
    ]);
    expect(results).toEqual([true, false]);
    expect(app.storage.entries.has("limits:kitfox")).toBe(false);
    expect(app.toasts).toEqual([matchErrorToast("has been deleted")]);
  });
});

test("saveLimits replaces the limits of one profile", async () => {
  const app = await launchWithAircraft({}, { id: "rv" });
  await app.saveLimits("rv", LYCOMING_LIMITS);
  expect(app.getAircraftList().map(({ limits }) => limits)).toEqual([
    { ...ROTAX_LIMITS, profileId: "kitfox" },
    { ...LYCOMING_LIMITS, profileId: "rv" },
  ]);
});

test("saveTanks derives order from the array index and assigns missing ids", async () => {
  const app = await launchStores();
  await app.saveTanks("kitfox", [
    { id: "kitfox-tank-1", name: "Right", capacity: 37.5 },
    { id: null, name: "Header", capacity: null },
  ]);
  expect(app.getAircraftList()[0].tanks).toEqual([
    { id: "kitfox-tank-1", profileId: "kitfox", name: "Right", capacity: 37.5, order: 0 },
    { id: expect.any(String), profileId: "kitfox", name: "Header", capacity: null, order: 1 },
  ]);
});

describe("a deletion listener", () => {
  test("receives the id of a deleted aircraft", async () => {
    const app = await launchStores();
    const removeRecords = jest.fn();
    app.addDeletionListener(removeRecords);
    await app.deleteProfile("kitfox");
    expect(removeRecords.mock.calls).toEqual([["kitfox"]]);
  });

  test("is not called when the commit is rejected", async () => {
    const app = await launchStores();
    const removeRecords = jest.fn();
    app.addDeletionListener(removeRecords);
    app.storage.shouldReject = () => true;
    await app.deleteProfile("kitfox");
    expect(removeRecords).not.toHaveBeenCalled();
  });

  test("does not fail the deletion by rejecting", async () => {
    const app = await launchStores();
    app.addDeletionListener(() => Promise.reject(new Error("Injected failure")));
    expect(await app.deleteProfile("kitfox")).toBe(true);
  });
});
