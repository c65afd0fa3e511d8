import { createSampleAircraft } from "@/dev/sampleAircraft";
import { createDemoSources } from "@/sources/demoSources";
import { systemClock } from "@/utils/systemClock";

beforeEach(() => {
  jest.useFakeTimers();
});

function createSources(getAircraft = () => null) {
  return createDemoSources({ clock: systemClock, getAircraft });
}

function recordFlight(flightSource = createSources().flightSource) {
  const samples = [];
  const onLocationAccess = jest.fn();
  const unsubscribe = flightSource.subscribe({
    onSample: (sample) => samples.push(sample),
    onLocationAccess,
  });
  return { samples, onLocationAccess, unsubscribe };
}

describe("the demo flight source", () => {
  test("emits the start of the loop on subscription", () => {
    const { flightSource } = createSources();
    jest.advanceTimersByTime(7000);
    expect(recordFlight(flightSource).samples).toMatchObject([
      { source: "demo", rollDeg: 0, altitudeFt: 3000 },
    ]);
  });

  test("reports location access as granted", () => {
    expect(recordFlight().onLocationAccess).toHaveBeenCalledWith("granted");
  });

  test("emits at least 60 samples a second", () => {
    const { samples } = recordFlight();
    jest.advanceTimersByTime(1000);
    expect(samples.length).toBeGreaterThan(60);
  });

  test("stamps each sample with fresh motion and GPS times", () => {
    const { samples } = recordFlight();
    jest.advanceTimersByTime(8000);
    expect(samples.at(-1)).toMatchObject({
      motionTimeMs: 8000,
      fixTimeMs: 8000,
      attitudeStatus: "aided",
    });
  });

  test("turns right through north in the first bank", () => {
    const { samples } = recordFlight();
    jest.advanceTimersByTime(20_000);
    expect(samples[0].trackDeg).toBe(320);
    expect(samples.at(-1).trackDeg).toBeCloseTo(40, -1);
  });

  test("leaves no timer after unsubscribing", () => {
    recordFlight().unsubscribe();
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe("the demo engine source", () => {
  test("resumes the loop at the next subscription", () => {
    const { engineSource } = createSources();
    const unsubscribe = engineSource.subscribe(jest.fn());
    jest.advanceTimersByTime(60_000);
    unsubscribe();
    jest.advanceTimersByTime(30_000);
    const onSample = jest.fn();
    engineSource.subscribe(onSample);
    expect(onSample.mock.lastCall[0].tankLevels[0]).toBeCloseTo(4.1);
  });

  test("follows a change of aircraft", () => {
    let aircraft = null;
    const onSample = jest.fn();
    createSources(() => aircraft).engineSource.subscribe(onSample);
    aircraft = createSampleAircraft({ cylinderCount: 6 });
    jest.advanceTimersByTime(100);
    expect(onSample.mock.lastCall[0].egt).toHaveLength(6);
  });

  test("is connected only while subscribed", () => {
    const { engineSource } = createSources();
    const unsubscribe = engineSource.subscribe(jest.fn());
    expect(engineSource.getConnection()).toEqual({
      state: "connected",
      lastFrameEpochMs: Date.now(),
    });
    unsubscribe();
    expect(engineSource.getConnection().state).toBe("disconnected");
  });

  test("leaves no timer after unsubscribing", () => {
    createSources().engineSource.subscribe(jest.fn())();
    expect(jest.getTimerCount()).toBe(0);
  });
});
