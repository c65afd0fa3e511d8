import fc from "fast-check";
import { launchStores, PROFILE_INPUT } from "@/__tests__/storage/launchStores";
import FORMAT_1_ENTRIES from "@/__tests__/storage/storageFormat1.json";
import { DEFAULT_SETTINGS } from "@/constants/defaultSettings";
import { createMemoryStorage } from "@/dev/memoryStorage";
import { LYCOMING_LIMITS } from "@/dev/sampleAircraft";

const RUN_OPTIONS = { seed: 912, numRuns: 300 };
const STORED_SETTINGS = JSON.parse(FORMAT_1_ENTRIES.settings);
const PROFILE_ID = STORED_SETTINGS.activeProfileId;

const getAircraft = (app) => app.getAircraftList().find(({ profile }) => profile.id === PROFILE_ID);

/** The saves resubmit what an editor would show, which is nothing for a record that was not read. */
const OPERATIONS = {
  changeTheme: (app) => app.updateSettings({ theme: "night" }),
  retry: (app) => app.retryReads(),
  create: (app) => app.createProfile(PROFILE_INPUT),
  duplicate: (app) => app.duplicateProfile(PROFILE_ID),
  saveLimits: (app) => app.saveLimits(PROFILE_ID, getAircraft(app)?.limits ?? LYCOMING_LIMITS),
  saveTanks: (app) => app.saveTanks(PROFILE_ID, getAircraft(app)?.tanks ?? []),
};

const operationNamesArbitrary = fc.array(fc.constantFrom(...Object.keys(OPERATIONS)), {
  minLength: 1,
  maxLength: 8,
});
const rejectionsArbitrary = fc.array(fc.boolean(), { minLength: 8, maxLength: 40, size: "max" });

/** Rejects the storage calls that `rejections` marks, from the launch on, then relaunches. */
function checkProperty(checkResult) {
  const property = fc.asyncProperty(
    operationNamesArbitrary,
    rejectionsArbitrary,
    async (operationNames, rejections) => {
      const storage = createMemoryStorage(FORMAT_1_ENTRIES);
      const pendingRejections = [...rejections];
      storage.shouldReject = () => pendingRejections.shift() ?? false;
      const app = await launchStores(storage);
      for (const operationName of operationNames) {
        await OPERATIONS[operationName](app);
      }
      storage.shouldReject = () => false;
      await checkResult({ app, relaunched: await launchStores(storage) });
    }
  );
  return fc.assert(property, RUN_OPTIONS);
}

function summarizeEngine({ limits, tanks }) {
  return {
    redline: limits?.rpmRedline,
    tanks: tanks.map(({ name, capacity }) => [name, capacity]),
  };
}

describe("any operations with any reads and writes rejected", () => {
  test("keep every setting that they did not change", async () => {
    await checkProperty(({ relaunched }) => {
      const expectedSettings = { ...STORED_SETTINGS, theme: expect.any(String) };
      expect(relaunched.getSettings()).toMatchObject(expectedSettings);
    });
  });

  test("keep every record of every stored aircraft", async () => {
    const original = await launchStores(createMemoryStorage(FORMAT_1_ENTRIES));
    await checkProperty(({ relaunched }) => {
      expect(relaunched.getAircraftList()).toEqual(
        expect.arrayContaining(original.getAircraftList())
      );
    });
  });

  test("store only complete copies", async () => {
    let copyCount = 0;
    await checkProperty(({ relaunched }) => {
      const copies = relaunched
        .getAircraftList()
        .filter(({ profile }) => /copy/.test(profile.name));
      copyCount += copies.length;
      for (const copy of copies) {
        expect(summarizeEngine(copy)).toEqual(summarizeEngine(getAircraft(relaunched)));
      }
    });
    expect(copyCount).toBeGreaterThan(0);
  });

  test("leave a state that retryReads restores to the stored aircraft", async () => {
    await checkProperty(async ({ app, relaunched }) => {
      expect(await app.retryReads()).toBe(true);
      expect(app.getAircraftList()).toEqual(relaunched.getAircraftList());
    });
  });
});

describe("a settings field with an invalid value", () => {
  const invalidValueArbitrary = fc.oneof(fc.array(fc.jsonValue()), fc.object());

  function launchWithField(name, value) {
    const settings = JSON.stringify({ ...STORED_SETTINGS, [name]: value });
    return launchStores(createMemoryStorage({ ...FORMAT_1_ENTRIES, settings }));
  }

  test.each(Object.keys(DEFAULT_SETTINGS))("%s alone falls back to its default", async (name) => {
    const expectedSettings = {
      ...DEFAULT_SETTINGS,
      ...STORED_SETTINGS,
      [name]: DEFAULT_SETTINGS[name],
    };
    const property = fc.asyncProperty(invalidValueArbitrary, async (value) => {
      expect((await launchWithField(name, value)).getSettings()).toEqual(expectedSettings);
    });
    await fc.assert(property, { ...RUN_OPTIONS, numRuns: 10 });
  });

  test.each([
    ["speedUnit", "kmh", "your speed unit"],
    ["attitudeOffsetPitch", 181, "your attitude level in pitch"],
    ["altitudeBugFt", "4500", "your altitude bug"],
  ])("%s = %j is named in the toast", async (name, value, expectedName) => {
    const { toasts } = await launchWithField(name, value);
    expect(toasts).toMatchObject([{ text: expect.stringContaining(`read ${expectedName}.`) }]);
  });
});
