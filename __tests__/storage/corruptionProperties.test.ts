import fc from "fast-check";
import { launchStores } from "@/__tests__/storage/launchStores";
import { createMemoryStorage } from "@/dev/memoryStorage";
import { createStorageEntries } from "@/dev/storedData";

const ENTRIES = createStorageEntries({ courseDeg: 270, settings: { speedUnit: "mph" } });

/** Arbitrary text rarely reaches field validation, so this also mutates one field of the record. */
function createTextArbitrary(validText) {
  const record = JSON.parse(validText);
  const [firstItem, ...otherItems] = [record].flat();
  const mutatedRecord = fc
    .tuple(fc.constantFrom(...Object.keys(firstItem)), fc.jsonValue())
    .map(([field, value]) => ({ ...firstItem, [field]: value }))
    .map((item) => JSON.stringify(Array.isArray(record) ? [item, ...otherItems] : item));
  return fc.oneof(fc.string({ unit: "binary" }), fc.json(), mutatedRecord);
}

function getLoadedParts(app) {
  const { activeProfileId, ...settings } = app.getSettings();
  return { activeProfileId, settings, course: app.getCourse(), ...app.getAircraftList()[0] };
}

describe.each([
  ["settings", ["course", "profile", "limits", "tanks"]],
  ["course", ["settings", "activeProfileId", "profile", "limits", "tanks"]],
  ["profiles", ["settings", "course"]],
  ["limits:kitfox", ["settings", "activeProfileId", "course", "profile", "tanks"]],
  ["tanks:kitfox", ["settings", "activeProfileId", "course", "profile", "limits"]],
])("with any text under key %s", (key, independentParts) => {
  function checkProperty(checkApp) {
    const property = fc.asyncProperty(createTextArbitrary(ENTRIES[key]), async (text) => {
      checkApp(await launchStores(createMemoryStorage({ ...ENTRIES, [key]: text })));
    });
    return fc.assert(property, { seed: 912, numRuns: 150 });
  }

  test("the launch completes without a write", async () => {
    await checkProperty((app) => expect(app.storage.writtenKeys).toEqual([]));
  });

  test("the other keys load unchanged", async () => {
    const expectedParts = getLoadedParts(await launchStores(createMemoryStorage(ENTRIES)));
    await checkProperty((app) => {
      for (const part of independentParts) {
        expect(getLoadedParts(app)[part]).toEqual(expectedParts[part]);
      }
    });
  });
});
