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

describe("setCourse", () => {
  test.each([
    [270, 270],
    [89.5, 90],
    [360, 0],
    [359.6, 0],
    [-0.2, 0],
    [-1, 359],
    [725, 5],
  ])("stores %d as %d", async (courseDeg, expectedDeg) => {
    const app = await launchStores();
    await app.setCourse(courseDeg);
    expect(app.getCourse()).toBe(expectedDeg);
    expect((await launchStores(app.storage)).getCourse()).toBe(expectedDeg);
  });

  test.each([Number.NaN, Number.POSITIVE_INFINITY])("ignores %d", async (courseDeg) => {
    const app = await launchStores();
    await app.setCourse(90);
    await app.setCourse(courseDeg);
    expect(app.getCourse()).toBe(90);
  });

  test("writes only the last of the values set during a pending write", async () => {
    const app = await launchStores();
    let completeFirstWrite: () => void;
    const setItem = jest.spyOn(app.storage, "setItem").mockImplementationOnce(
      () =>
        new Promise((resolve) => {
          completeFirstWrite = resolve;
        })
    );
    const writes: Promise<void>[] = [];
    for (let courseDeg = 1; courseDeg <= 120; courseDeg += 1) {
      writes.push(app.setCourse(courseDeg));
      await Promise.resolve();
    }
    completeFirstWrite();
    await Promise.all(writes);
    expect(setItem.mock.calls).toEqual([
      ["course", '{"courseDeg":1}'],
      ["course", '{"courseDeg":120}'],
    ]);
  });

  test("stays in effect and shows a toast when the write is rejected", async () => {
    const app = await launchStores();
    app.storage.shouldReject = () => true;
    await app.setCourse(270);
    expect(app.getCourse()).toBe(270);
    expect(app.toasts).toEqual([matchErrorToast("Could not save the course")]);
  });
});
