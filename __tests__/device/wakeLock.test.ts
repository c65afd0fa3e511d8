import { setImmediate as flushPromises } from "node:timers/promises";
import { acquireWakeLock } from "@/device/wakeLock";

const mockActiveTags = new Set();

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: (tag) => Promise.resolve().then(() => mockActiveTags.add(tag)),
  deactivateKeepAwake: async (tag) => mockActiveTags.delete(tag),
}));

beforeEach(() => mockActiveTags.clear());

test("keeps the screen on while another lock is held", async () => {
  const releaseFirstLock = acquireWakeLock();
  acquireWakeLock();

  releaseFirstLock();
  await flushPromises();

  expect(mockActiveTags.size).toBe(1);
});

test("releases a lock whose activation is still pending", async () => {
  const releaseLock = acquireWakeLock();

  releaseLock();
  await flushPromises();

  expect(mockActiveTags.size).toBe(0);
});
