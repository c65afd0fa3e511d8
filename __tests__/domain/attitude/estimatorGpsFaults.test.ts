import {
  getPeakAidedErrorDeg,
  getPeakErrorDeg,
  getStatusSequence,
  isBetween,
  runFlight,
  selectResults,
  TURNS,
} from "@/__tests__/domain/attitude/simulatedFlight";
import { createCasePlan } from "@/benchmarks/attitude/faultCases";
import { createFixFault } from "@/benchmarks/attitude/faultModels";

const STANDSTILL = { speedMps: 0, trueTrackDeg: null, altitudeM: 50 };

function replaceFixes(startS, endS, getChanges) {
  return createFixFault((fix) => (isBetween(fix.timeS, startS, endS) ? getChanges(fix) : {}));
}

function getRejections(results, startS, endS) {
  return [...new Set(selectResults(results, startS, endS).map((result) => result.isGpsRejected))];
}

describe("fixes that report a standstill from 40 s to 80 s", () => {
  const spoofedFlight = { ...TURNS, durationS: 90, ...replaceFixes(40, 80, () => STANDSTILL) };
  let results = [];
  beforeAll(() => {
    results = runFlight(spoofedFlight);
  });

  test("are reported as rejected from the first to the last", () => {
    expect(getRejections(results, 40.5, 80)).toEqual([true]);
  });

  test("leave a flagged horizon", () => {
    expect(getStatusSequence(results, 40.5, 80)).toEqual(["unaided"]);
  });

  test("do not move the horizon", () => {
    expect(getPeakErrorDeg(results, 40)).toBeLessThan(2);
  });

  test("are followed by aiding as soon as the true fixes return", () => {
    expect(getStatusSequence(results, 81)).toEqual(["aided"]);
  });

  test("are not adopted by the alignment that follows a gap in the motion samples", () => {
    const interrupted = runFlight({
      ...spoofedFlight,
      hasImu: (timeS) => !isBetween(timeS, 50, 53),
    });

    expect(getStatusSequence(interrupted, 53, 80)).not.toContain("aided");
  });

  test("are also rejected when they follow 15 s of jamming", () => {
    const jammed = runFlight({ ...spoofedFlight, hasGps: (timeS) => !isBetween(timeS, 35, 50) });

    expect(getRejections(jammed, 50.5, 80)).toEqual([true]);
  });
});

describe("other false fixes", () => {
  test("are rejected while they report a slow, straight track", () => {
    const results = runFlight({
      ...TURNS,
      durationS: 80,
      ...replaceFixes(40, 80, () => ({ speedMps: 10, trueTrackDeg: 77 })),
    });

    expect(getRejections(results, 40.5, 80)).toEqual([true]);
  });

  test("do not level the horizon in a turn after a start during a false standstill", () => {
    const results = runFlight({
      ...TURNS,
      durationS: 60,
      getControls: (timeS) => ({ bankDeg: timeS > 20 ? 16 : 0 }),
      ...replaceFixes(0, 60, () => STANDSTILL),
    });

    expect(getPeakAidedErrorDeg(results)).toBeLessThan(5);
  });

  test("do not cause a rejection of the standstill that follows a spike while parked", () => {
    const results = runFlight({
      airspeedMps: 0,
      durationS: 40,
      ...replaceFixes(10, 11, () => ({ speedMps: 20, trueTrackDeg: 90 })),
    });

    expect(getRejections(results, 25, 40)).toEqual([false]);
  });
});

describe("true fixes", () => {
  test("are not rejected after a short gap in the motion samples in a steep turn", () => {
    const results = runFlight({
      ...TURNS,
      durationS: 40,
      getControls: (timeS) => ({ bankDeg: timeS > 15 ? 60 : 0 }),
      hasImu: (timeS) => !isBetween(timeS, 30.2, 31.3),
    });

    expect(getRejections(results, 30, 40)).toEqual([false]);
  });
});

describe("a track that stalls for one to three fixes in turns", () => {
  let results = [];
  beforeAll(() => {
    results = runFlight({ ...createCasePlan("gps-track-stall", 1), durationS: 100 });
  });

  test("raises no flag", () => {
    expect(getStatusSequence(results, 20)).toEqual(["aided"]);
  });

  test("does not move the horizon", () => {
    expect(getPeakErrorDeg(results, 20)).toBeLessThan(2);
  });
});
