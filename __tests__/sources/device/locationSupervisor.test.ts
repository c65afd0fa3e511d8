import { createPosition } from "@/__tests__/support/sensorFixtures";
import { createFakeLocationModule } from "@/dev/sensors/fakeLocationModule";
import { createLocationSensor } from "@/device/locationSensor";
import { startLocationSupervisor } from "@/sources/device/locationSupervisor";
import { systemClock } from "@/utils/systemClock";

async function startSupervisor(access = "granted") {
  const locationModule = createFakeLocationModule(access);
  const watchPosition = jest.spyOn(locationModule.Location, "watchPosition");
  const accesses: string[] = [];
  const fixTimesMs: number[] = [];
  const supervisor = startLocationSupervisor(createLocationSensor(locationModule), systemClock, {
    onAccess: (nextAccess) => accesses.push(nextAccess),
    onFix: (fix) => fixTimesMs.push(fix.epochMs),
  });
  await jest.advanceTimersByTimeAsync(0);

  function emitPositions(...timestamps) {
    for (const timestamp of timestamps) {
      locationModule.emitPosition(createPosition({ timestamp }));
    }
  }
  return { supervisor, locationModule, watchPosition, accesses, fixTimesMs, emitPositions };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ["the first fix, which can be cached", [1000, 9000], [9000]],
  ["a cached fix that is delivered twice", [1000, 1000], []],
  ["a repeated timestamp", [1000, 2000, 2000, 3000], [2000, 3000]],
  ["two alternating old fixes", [1000, 2000, 1000, 2000], [2000]],
  ["only one fix when the clock steps backwards", [8000, 9000, 1000, 2000], [9000, 2000]],
])("ignores %s", async (_description, timestamps, expected) => {
  const { emitPositions, fixTimesMs } = await startSupervisor();

  emitPositions(...timestamps);

  expect(fixTimesMs).toEqual(expected);
});

test("ignores the first fix of a replacement watch", async () => {
  const { supervisor, emitPositions, fixTimesMs } = await startSupervisor();
  emitPositions(1000);

  await supervisor.refreshWatch();
  emitPositions(2000, 3000);

  expect(fixTimesMs).toEqual([3000]);
});

test.each([
  ["accepts a current fix", 62_000, [2000, 62_000]],
  ["ignores a fix that is 30 s old", 32_000, [2000]],
])(
  "a replacement watch %s as its first, 60 s after the last fix",
  async (_description, timestamp, expected) => {
    const { emitPositions, fixTimesMs } = await startSupervisor();
    emitPositions(1000, 2000);

    await jest.advanceTimersByTimeAsync(60_000);
    emitPositions(timestamp);

    expect(fixTimesMs).toEqual(expected);
  }
);

test("obtains a fix every 2.5 s from a stationary device that suspends each watch after one fix", async () => {
  const { locationModule, watchPosition, fixTimesMs } = await startSupervisor();
  const createStationaryPosition = () => createPosition({ timestamp: Date.now(), speed: 0 });
  locationModule.emitPosition(createStationaryPosition());
  await jest.advanceTimersByTimeAsync(1000);
  locationModule.emitPosition(createStationaryPosition());
  watchPosition.mockImplementation(({ onPosition }) => {
    onPosition(createStationaryPosition());
    return { dispose: jest.fn() };
  });

  await jest.advanceTimersByTimeAsync(10_000);

  expect(fixTimesMs.map((timeMs) => timeMs - fixTimesMs[0])).toEqual([0, 2500, 5000, 7500, 10_000]);
});

test.each([
  ["accepts the second current fix", () => Date.now(), 1],
  ["ignores a cached fix", () => 1000, 0],
])(
  "%s of a device that has suspended each watch after one fix since launch",
  async (_description, getTimestamp, expectedCount) => {
    const { locationModule, fixTimesMs } = await startSupervisor();
    locationModule.emitPosition(createPosition({ timestamp: getTimestamp(), speed: 0 }));
    await jest.advanceTimersByTimeAsync(10_000);

    locationModule.emitPosition(createPosition({ timestamp: getTimestamp(), speed: 0 }));

    expect(fixTimesMs).toHaveLength(expectedCount);
  }
);

test.each(["undetermined", "denied", "approximate", "servicesOff"])(
  "reports %s and starts no watch",
  async (access) => {
    const { accesses, watchPosition } = await startSupervisor(access);

    expect(accesses).toEqual([access]);
    expect(watchPosition).not.toHaveBeenCalled();
  }
);

test("delivers fixes again 2 s after a watch error", async () => {
  const { locationModule, emitPositions, fixTimesMs } = await startSupervisor();

  locationModule.failWatches();
  await jest.advanceTimersByTimeAsync(2000);
  emitPositions(1000, 2000);

  expect(fixTimesMs).toEqual([2000]);
});

test("replaces a watch that is silent for 10 s", async () => {
  const { locationModule, watchPosition } = await startSupervisor();

  await jest.advanceTimersByTimeAsync(10_000);

  expect(watchPosition).toHaveBeenCalledTimes(2);
  expect(locationModule.getWatchCount()).toBe(1);
});

test("starts the replacement watch before it stops the old one", async () => {
  const { supervisor, watchPosition } = await startSupervisor();
  const disposeOldWatch = jest.spyOn(watchPosition.mock.results[0].value, "dispose");

  await supervisor.refreshWatch();

  expect(watchPosition.mock.invocationCallOrder[1]).toBeLessThan(
    disposeOldWatch.mock.invocationCallOrder[0]
  );
});

test("keeps a watch that delivers fixes", async () => {
  const { emitPositions, watchPosition } = await startSupervisor();

  for (let timeMs = 0; timeMs < 30_000; timeMs += 1000) {
    emitPositions(timeMs);
    await jest.advanceTimersByTimeAsync(1000);
  }

  expect(watchPosition).toHaveBeenCalledTimes(1);
});

test("detects that services were switched off, with no lifecycle event", async () => {
  const { locationModule, accesses } = await startSupervisor();

  locationModule.setAccess("servicesOff");
  await jest.advanceTimersByTimeAsync(10_000);

  expect(accesses).toEqual(["granted", "servicesOff"]);
  expect(locationModule.getWatchCount()).toBe(0);
});

test("detects that services were switched on, with no lifecycle event", async () => {
  const { locationModule, accesses } = await startSupervisor("servicesOff");

  locationModule.setAccess("granted");
  await jest.advanceTimersByTimeAsync(2000);

  expect(accesses).toEqual(["servicesOff", "granted"]);
  expect(locationModule.getWatchCount()).toBe(1);
});

test.each(["watchPosition", "getForegroundPermissions"])("retries when %s throws", async (name) => {
  const { supervisor, locationModule } = await startSupervisor("denied");
  locationModule.setAccess("granted");
  jest.spyOn(locationModule.Location, name).mockImplementationOnce(() => {
    throw new Error(`${name} failed`);
  });

  await supervisor.refreshWatch();
  await jest.advanceTimersByTimeAsync(2000);

  expect(locationModule.getWatchCount()).toBe(1);
});

test("starts nothing when disposed during an access check", async () => {
  const { supervisor, locationModule } = await startSupervisor();

  const refresh = supervisor.refreshWatch();
  supervisor.dispose();
  await refresh;

  expect(locationModule.getWatchCount()).toBe(0);
  expect(jest.getTimerCount()).toBe(0);
});
