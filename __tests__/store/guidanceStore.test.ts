import { createStorage, launchStores, matchErrorToast } from "@/__tests__/storage/launchStores";
import { createMemoryStorage } from "@/dev/memoryStorage";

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
    expect(setItem.mock.calls.map(([, text]) => JSON.parse(text).courseDeg)).toEqual([1, 120]);
  });

  test("stays in effect and shows a toast when the write is rejected", async () => {
    const app = await launchStores();
    app.storage.shouldReject = () => true;
    await app.setCourse(270);
    expect(app.getCourse()).toBe(270);
    expect(app.toasts).toEqual([matchErrorToast("Could not save the course")]);
  });
});

describe("course off", () => {
  test("is the state of a fresh install", async () => {
    const { guidance } = await launchStores(createMemoryStorage());
    expect(guidance.getState()).toMatchObject({ courseMode: "off", courseDeg: null });
  });

  test("survives a relaunch", async () => {
    const { guidance, storage } = await launchStores(createStorage({ courseDeg: 270 }));
    await guidance.getState().turnCourseOff();
    expect((await launchStores(storage)).guidance.getState().courseMode).toBe("off");
  });
});

describe("home", () => {
  test("returns to the stored course when it ends", async () => {
    const app = await launchStores(createStorage({ courseDeg: 270 }));
    await app.guidance.getState().setHomeSelected(true);
    await app.guidance.getState().setHomeSelected(false);
    expect((await launchStores(app.storage)).getCourse()).toBe(270);
  });

  test("does not overwrite a course whose read was rejected", async () => {
    const storage = createStorage({ courseDeg: 270 });
    storage.shouldReject = (operation, key) => operation === "get" && key === "course";
    const app = await launchStores(storage);
    storage.shouldReject = () => false;
    await app.guidance.getState().setHomeSelected(true);
    expect(JSON.parse(storage.entries.get("course")).courseDeg).toBe(270);
  });
});

describe("a change of track reference", () => {
  test("keeps the previous reference across a relaunch until the variation is known", async () => {
    const app = await launchStores(createStorage({ courseDeg: 270 }));
    await app.updateSettings({ trackReference: "true" });
    expect((await launchStores(app.storage)).guidance.getState()).toMatchObject({
      courseDeg: 270,
      courseReference: "magnetic",
    });
  });

  test.each([15.1, -7.5, 0.5])(
    "and back restores the course at a variation of %d°",
    async (variationDeg) => {
      const app = await launchStores(createStorage({ courseDeg: 355 }));
      for (const trackReference of ["true", "magnetic"]) {
        await app.updateSettings({ trackReference });
        await app.guidance.getState().applyVariation(variationDeg);
      }
      expect(app.getCourse()).toBe(355);
    }
  );
});

describe("the demo", () => {
  async function launchDemo(courseDeg) {
    const settings = { altitudeBugFt: 4500, demoMode: true };
    const app = await launchStores(createStorage({ courseDeg, settings }));
    return app;
  }

  async function changeSelection({ guidance }) {
    await guidance.getState().setCourse(7);
    await guidance.getState().setAltitudeBug(3170);
  }

  test("has a course while the pilot's is off", async () => {
    expect((await launchDemo(null)).guidance.getState().courseMode).toBe("course");
  });

  test("shows its own course and altitude bug", async () => {
    const app = await launchDemo(270);
    await changeSelection(app);
    expect(app.guidance.getState()).toMatchObject({ courseDeg: 7, altitudeBugFt: 3170 });
  });

  test("writes neither to storage", async () => {
    const app = await launchDemo(270);
    await changeSelection(app);
    expect(app.storage.writtenKeys).toEqual([]);
  });

  test("restores the pilot's course and altitude bug when it ends", async () => {
    const app = await launchDemo(270);
    await changeSelection(app);
    await app.updateSettings({ demoMode: false });
    expect(app.guidance.getState()).toMatchObject({ courseDeg: 270, altitudeBugFt: 4500 });
  });
});
