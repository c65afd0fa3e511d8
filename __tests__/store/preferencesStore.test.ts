import { launchStores, matchErrorToast } from "@/__tests__/storage/launchStores";

describe("updateSettings", () => {
  test("takes effect before the write completes", async () => {
    const app = await launchStores();
    const write = app.updateSettings({ speedUnit: "mph" });
    expect(app.getSettings().speedUnit).toBe("mph");
    expect(app.storage.writtenKeys).toEqual([]);
    await write;
  });

  test("keeps concurrent patches across a relaunch", async () => {
    const app = await launchStores();
    await Promise.all([
      app.updateSettings({ theme: "day" }),
      app.updateSettings({ altitudeBugFt: 4500 }),
    ]);
    const relaunched = await launchStores(app.storage);
    expect(relaunched.getSettings()).toMatchObject({ theme: "day", altitudeBugFt: 4500 });
  });

  test("stays in effect and shows a toast when the write is rejected", async () => {
    const app = await launchStores();
    app.storage.shouldReject = () => true;
    await app.updateSettings({ speedUnit: "mph" });
    expect(app.getSettings().speedUnit).toBe("mph");
    expect(app.toasts).toEqual([matchErrorToast("Could not save your settings")]);
  });

  test("stores a previously rejected change with the next one", async () => {
    const app = await launchStores();
    app.storage.shouldReject = () => true;
    await app.updateSettings({ speedUnit: "mph" });
    app.storage.shouldReject = () => false;
    await app.updateSettings({ theme: "day" });
    expect((await launchStores(app.storage)).getSettings().speedUnit).toBe("mph");
  });
});
