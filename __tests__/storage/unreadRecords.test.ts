import {
  createStorage,
  launchStores,
  matchErrorToast,
  PROFILE_INPUT,
} from "@/__tests__/storage/launchStores";
import { createSampleAircraft, LYCOMING_LIMITS } from "@/dev/sampleAircraft";

const KITFOX = createSampleAircraft();
const SETTINGS = { speedUnit: "mph", attitudeOffsetPitch: 20, activeProfileId: "kitfox" };
const INVALID_PROFILE = { ...KITFOX.profile, id: "zenith", name: "Zenith", vs0: 70, vs1: 60 };

function launchWithRejectedReads(rejectedKey) {
  const storage = createStorage({ settings: SETTINGS });
  storage.shouldReject = (operation, key) => operation === "get" && key === rejectedKey;
  return launchStores(storage);
}

async function launchWithOneRejectedRead(rejectedKey) {
  const app = await launchWithRejectedReads(rejectedKey);
  app.storage.shouldReject = () => false;
  return app;
}

describe("after one rejected read of settings", () => {
  test("a change is applied to the stored settings", async () => {
    const app = await launchWithOneRejectedRead("settings");
    await app.updateSettings({ theme: "night" });
    const relaunched = await launchStores(app.storage);
    expect(relaunched.getSettings()).toMatchObject({ ...SETTINGS, theme: "night" });
  });

  test("a change puts the stored settings into effect", async () => {
    const app = await launchWithOneRejectedRead("settings");
    await app.updateSettings({ theme: "night" });
    expect(app.getSettings()).toMatchObject({ ...SETTINGS, theme: "night" });
  });

  test("a new aircraft does not replace the stored active one", async () => {
    const app = await launchWithOneRejectedRead("settings");
    await app.createProfile(PROFILE_INPUT);
    expect(app.getSettings().activeProfileId).toBe("kitfox");
  });
});

test("a stored course without a reference takes it from settings that are read late", async () => {
  const rawEntries = { course: '{"courseDeg":270}' };
  const storage = createStorage({ settings: { trackReference: "true" }, rawEntries });
  storage.shouldReject = (_operation, key) => key === "settings";
  const app = await launchStores(storage);
  storage.shouldReject = () => false;
  await app.retryReads();
  expect(app.guidance.getState()).toMatchObject({ courseDeg: 270, courseReference: "true" });
});

describe("while reads of settings are rejected, a change", () => {
  test("is not written", async () => {
    const app = await launchWithRejectedReads("settings");
    await app.updateSettings({ theme: "night" });
    expect(app.storage.writtenKeys).toEqual([]);
    expect(app.toasts.at(-1)).toEqual(matchErrorToast("still cannot be read"));
  });

  test("is merged into the stored settings once they are read", async () => {
    const app = await launchWithRejectedReads("settings");
    await app.updateSettings({ theme: "night" });
    app.storage.shouldReject = () => false;
    await app.retryReads();
    const relaunched = await launchStores(app.storage);
    expect(relaunched.getSettings()).toMatchObject({ ...SETTINGS, theme: "night" });
  });
});

test("a settings write keeps activeProfileId while profiles is unread", async () => {
  const app = await launchWithOneRejectedRead("profiles");
  await app.updateSettings({ theme: "day" });
  expect((await launchStores(app.storage)).getSettings().activeProfileId).toBe("kitfox");
});

describe.each([
  ["limits:kitfox", (app) => app.saveLimits("kitfox", LYCOMING_LIMITS)],
  ["tanks:kitfox", (app) => app.saveTanks("kitfox", [{ id: null, name: "Main", capacity: 60 }])],
])("after a rejected read of %s", (key, saveRecord) => {
  test("a save is refused and loads the stored record", async () => {
    const app = await launchWithOneRejectedRead(key);
    expect(await saveRecord(app)).toBe(false);
    expect(app.getAircraftList()).toEqual([KITFOX]);
  });

  test("duplicateProfile copies the stored record", async () => {
    const app = await launchWithOneRejectedRead(key);
    await app.duplicateProfile("kitfox");
    const [, copy] = (await launchStores(app.storage)).getAircraftList();
    expect(copy).toMatchObject({
      limits: { rpmRedline: 5800 },
      tanks: [{ name: "Left" }, { name: "Right" }],
    });
  });

  test("duplicateProfile is refused while the read is still rejected", async () => {
    const app = await launchWithRejectedReads(key);
    expect(await app.duplicateProfile("kitfox")).toBe(false);
    expect(app.storage.writtenKeys).toEqual([]);
  });
});

test("a save clears the error of a corrupt record", async () => {
  const app = await launchStores(createStorage({ rawEntries: { "limits:kitfox": "{" } }));
  await app.saveLimits("kitfox", LYCOMING_LIMITS);
  expect(app.getAircraftList()[0].limitsError).toBeUndefined();
});

describe("deleteUnreadableProfile", () => {
  async function deleteEntry(entry) {
    const rawEntries = { profiles: JSON.stringify([KITFOX.profile, entry]), "tanks:zenith": "[]" };
    const app = await launchStores(createStorage({ rawEntries }));
    await app.deleteUnreadableProfile(app.getAircraftState().unreadableProfiles[0]);
    return launchStores(app.storage);
  }

  test.each([INVALID_PROFILE, null, 7])("ends the launch warning about %j", async (entry) => {
    expect((await deleteEntry(entry)).toasts).toEqual([]);
  });

  test("removes the records under the entry's id", async () => {
    expect((await deleteEntry(INVALID_PROFILE)).storage.entries.has("tanks:zenith")).toBe(false);
  });

  test("keeps the records of a listed aircraft with the same id", async () => {
    expect((await deleteEntry(KITFOX.profile)).getAircraftList()).toEqual([KITFOX]);
  });
});
