import {
  createPosition,
  FIX_EPOCH_MS,
  GPS_WEEK_ROLLOVER_MS,
} from "@/__tests__/support/sensorFixtures";
import { subscribeToSimulatedDevice } from "@/__tests__/support/subscribeToSimulatedDevice";
import { createTurnProfile } from "@/dev/sensors/flightProfiles";
import { assessAttitudeStatus, assessGpsQuality } from "@/domain/flight/dataQuality";

beforeEach(() => jest.useFakeTimers({ now: FIX_EPOCH_MS }));
afterEach(() => jest.useRealTimers());

test.each([
  ["is 1,024 weeks early from the start", () => -GPS_WEEK_ROLLOVER_MS],
  ["steps back 90 s", (timeS) => (timeS >= 6 ? -90_000 : 0)],
  ["steps forward an hour", (timeS) => (timeS >= 6 ? 3_600_000 : 0)],
  ["is wrong in one fix", (timeS) => (timeS === 6 ? GPS_WEEK_ROLLOVER_MS : 0)],
])(
  "a climb keeps its VSI and variation when the receiver's date %s",
  async (_description, getDateErrorMs) => {
    const { locationModule, samples } = await subscribeToSimulatedDevice();

    for (let timeS = 0; timeS < 12; timeS += 1) {
      const timestamp = Date.now() + getDateErrorMs(timeS);
      locationModule.emitPosition(createPosition({ timestamp, mslAltitude: 533 + 2.54 * timeS }));
      jest.advanceTimersByTime(1000);
    }

    const values = samples
      .slice(2)
      .map((sample) => [sample.verticalSpeedFpm, sample.magneticVariationDeg]);
    expect(values.length).toBeGreaterThanOrEqual(8);
    expect(values).toEqual(values.map(() => [500, expect.closeTo(-3.7, 0)]));
  }
);

describe("when Android withholds motion events for the length of a 90 s backward clock step", () => {
  async function flyThroughClockStep() {
    const device = await subscribeToSimulatedDevice({
      platform: "android",
      profile: createTurnProfile(20),
    });
    device.advanceFlight(20);
    jest.setSystemTime(Date.now() - 90_000);
    const emitPayload = jest.spyOn(device.motionModule, "emitPayload").mockImplementation();
    device.advanceFlight(90);
    emitPayload.mockRestore();
    return device;
  }

  test("the attitude fails", async () => {
    const { samples } = await flyThroughClockStep();

    expect(assessAttitudeStatus(samples.at(-1), 0, performance.now())).toBe("failed");
  });

  test("the tapes continue from plain fixes", async () => {
    const { samples } = await flyThroughClockStep();

    expect(assessGpsQuality(samples.at(-1), "granted", performance.now())).toBe("good");
    expect(samples.at(-1).currentValues).toBeNull();
  });

  test("the attitude returns with the events", async () => {
    const { advanceFlight, samples } = await flyThroughClockStep();

    advanceFlight(25);

    expect(samples.at(-1)).toMatchObject({
      attitudeStatus: "aided",
      rollDeg: expect.closeTo(20, 0),
    });
  });
});
