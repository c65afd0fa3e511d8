import fc from "fast-check";
import { launchStores, PROFILE_INPUT } from "@/__tests__/storage/launchStores";
import { createMemoryStorage } from "@/dev/memoryStorage";
import { ROTAX_LIMITS } from "@/dev/sampleAircraft";

const RUN_OPTIONS = { seed: 912, numRuns: 150 };

/** Each operation with its effect on the model, an array of `summarizeAircraft` results. */
const OPERATIONS = {
  create: {
    run: (app, _profileId, { vne }) => app.createProfile({ ...PROFILE_INPUT, vne }),
    apply: (model, _index, { vne }) => [...model, { vne, rpmRedline: null, capacities: [] }],
  },
  update: {
    run: (app, profileId, { vne }) => app.updateProfile(profileId, { ...PROFILE_INPUT, vne }),
    apply: (model, index, { vne }) => model.with(index, { ...model[index], vne }),
  },
  duplicate: {
    run: (app, profileId) => app.duplicateProfile(profileId),
    apply: (model, index) => model.toSpliced(index, 0, model[index]),
  },
  delete: {
    run: (app, profileId) => app.deleteProfile(profileId),
    apply: (model, index) => model.toSpliced(index, 1),
  },
  saveLimits: {
    run: (app, profileId, { rpmRedline }) =>
      app.saveLimits(profileId, { ...ROTAX_LIMITS, rpmRedline }),
    apply: (model, index, { rpmRedline }) => model.with(index, { ...model[index], rpmRedline }),
  },
  saveTanks: {
    run: (app, profileId, { capacities }) =>
      app.saveTanks(
        profileId,
        capacities.map((capacity, index) => ({ id: null, name: `Tank ${index}`, capacity }))
      ),
    apply: (model, index, { capacities }) => model.with(index, { ...model[index], capacities }),
  },
};

const commandsArbitrary = fc.array(
  fc.record({
    operationName: fc.constantFrom(...Object.keys(OPERATIONS)),
    targetIndex: fc.nat(20),
    vne: fc.integer({ min: 120, max: 300 }),
    rpmRedline: fc.integer({ min: 1000, max: 10_000 }),
    capacities: fc.array(fc.integer({ min: 1, max: 1000 }), { minLength: 1, maxLength: 4 }),
  }),
  { minLength: 1, maxLength: 12 }
);

const rejectedWriteIndexesArbitrary = fc.uniqueArray(fc.nat(20), { maxLength: 6 });

function summarizeAircraft({ profile, limits, tanks }) {
  return {
    vne: profile.vne,
    rpmRedline: limits?.rpmRedline ?? null,
    capacities: tanks.map(({ capacity }) => capacity),
  };
}

/**
 * Returns the app and the model of its confirmed saves. `snapshots` holds the storage content
 * before each write, which is the stored state after a termination at that step.
 */
async function runCommands(commands, rejectedWriteIndexes) {
  const app = await launchStores();
  const snapshots = [];
  let model = app.getAircraftList().map(summarizeAircraft);
  for (const command of commands) {
    const { run, apply } =
      model.length === 0 ? OPERATIONS.create : OPERATIONS[command.operationName];
    const index = command.targetIndex % Math.max(model.length, 1);
    const nextModel = apply(model, index, command);
    const allowedModels = [model, nextModel];
    app.storage.shouldReject = () => {
      snapshots.push({ entries: Object.fromEntries(app.storage.entries), allowedModels });
      return rejectedWriteIndexes.includes(snapshots.length - 1);
    };
    const isSaved = await run(app, app.getAircraftList()[index]?.profile.id, command);
    model = isSaved ? nextModel : model;
  }
  app.storage.shouldReject = () => false;
  return { app, model, snapshots };
}

function checkProperty(checkResult) {
  return fc.assert(
    fc.asyncProperty(commandsArbitrary, rejectedWriteIndexesArbitrary, async (commands, indexes) =>
      checkResult(await runCommands(commands, indexes))
    ),
    RUN_OPTIONS
  );
}

describe("any operation sequence with any writes rejected", () => {
  test("reloads to exactly the confirmed saves", async () => {
    await checkProperty(async ({ app, model }) => {
      const relaunched = await launchStores(app.storage);
      expect(relaunched.toasts).toEqual([]);
      expect(relaunched.getAircraftList()).toEqual(app.getAircraftList());
      expect(relaunched.getAircraftList().map(summarizeAircraft)).toEqual(model);
    });
  });

  test("terminated at any write, reloads with the interrupted operation complete or absent", async () => {
    await checkProperty(async ({ snapshots }) => {
      expect(snapshots).not.toEqual([]);
      for (const { entries, allowedModels } of snapshots) {
        const relaunched = await launchStores(createMemoryStorage(entries));
        const aircraftList = relaunched.getAircraftList();
        const profileIds = aircraftList.map(({ profile }) => profile.id);
        expect(relaunched.toasts).toEqual([]);
        expect(allowedModels).toContainEqual(aircraftList.map(summarizeAircraft));
        expect([null, ...profileIds]).toContain(relaunched.getSettings().activeProfileId);
      }
    });
  });
});
