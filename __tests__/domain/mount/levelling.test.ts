import { startFlight } from "@/__tests__/domain/mount/flyOnMount";
import { createRotationDeg } from "@/benchmarks/attitude/faultModels";
import { calculatePulse, calculateRamp } from "@/benchmarks/attitude/randomFlights";
import { MPS_PER_KNOT } from "@/utils/units";

const CRUISE = { airspeedMps: 115 * MPS_PER_KNOT };

/** Flies `controls` from 10 s on, and levels at 30 s. */
function measureInManoeuvre(controls, flightPhase = "airborne") {
  const flight = startFlight({ ...CRUISE, getControls: (timeS) => (timeS < 10 ? {} : controls) });
  flight.flyUntil(30);
  return flight.measureOffset(flightPhase);
}

test.each([
  ["an 11° bank", { bankDeg: 11 }, "turning"],
  ["a 4° bank", { bankDeg: -4 }, "turning"],
  ["a 7° climb", { pitchDeg: 7 }, "climbing"],
  ["a 3° descent", { pitchDeg: -3 }, "climbing"],
  ["a deceleration of 1.5 kt/s", { accelerationMps2: -0.75 }, "accelerating"],
])("refuses in %s", (_description, controls, status) => {
  expect(measureInManoeuvre(controls)).toEqual({ status });
});

test("refuses in a bank at flight speed before the phase has become airborne", () => {
  expect(measureInManoeuvre({ bankDeg: 11 }, "parked")).toEqual({ status: "turning" });
});

test("refuses in flight after GPS is lost", () => {
  const flight = startFlight({ ...CRUISE, hasGps: (timeS) => timeS < 15 });
  flight.flyUntil(25);

  expect(flight.measureOffset("airborne")).toEqual({ status: "unconfirmed" });
});

test("refuses in flight just after the device has been moved", () => {
  const getDevicePose = (timeS) => createRotationDeg([0, -10 * calculateRamp(timeS, 20, 1), 0]);
  const flight = startFlight({ ...CRUISE, getDevicePose });
  flight.flyUntil(22);

  expect(flight.measureOffset("airborne").status).not.toBe("measured");
});

test("refuses while taxiing", () => {
  const getControls = (timeS) => ({ accelerationMps2: calculatePulse(timeS, 5, 10, 1) });
  const flight = startFlight({ airspeedMps: 0, getControls });
  flight.flyUntil(20);

  expect(flight.measureOffset("taxiing")).toEqual({ status: "rolling" });
});

test("measures the pose within 1.5° in level flight that rocks by 3°", () => {
  const flight = startFlight({
    ...CRUISE,
    devicePose: createRotationDeg([0, -20, 0]),
    getControls: (timeS) => ({ bankDeg: 6 * Math.sin(1.6 * timeS) }),
  });
  flight.flyUntil(30);

  const { pitchDeg, rollDeg } = flight.measureOffset("airborne").offset;

  expect(Math.hypot(pitchDeg + 20, rollDeg)).toBeLessThan(1.5);
});

test("measures the new pose of a device that was remounted in flight", () => {
  const getDevicePose = (timeS) => createRotationDeg([0, -20 * calculateRamp(timeS, 20, 1), 0]);
  const flight = startFlight({ ...CRUISE, getDevicePose });
  flight.flyUntil(28);

  const { offset } = flight.measureOffset("airborne");

  expect(Math.abs(offset.pitchDeg + 20)).toBeLessThan(1.5);
});

test("refuses in a straight slip", () => {
  // The pitch holds the altitude.
  const controls = { bankDeg: 13, sideslipDeg: 15, pitchDeg: 3.4 };

  expect(measureInManoeuvre(controls)).toEqual({ status: "slipping" });
});

test("accepts a mount whose roll offset has lasted longer than a slip", () => {
  const getDevicePose = (timeS) => createRotationDeg([10 * calculateRamp(timeS, 10, 1), 0, 0]);
  const flight = startFlight({ ...CRUISE, getDevicePose });
  flight.flyUntil(45);

  expect(flight.measureOffset("airborne").status).toBe("measured");
});

test("accepts a mount with a roll offset immediately after a launch in flight", () => {
  const flight = startFlight({ ...CRUISE, devicePose: createRotationDeg([10, 0, 0]) });
  flight.flyUntil(12);

  expect(flight.measureOffset("airborne").status).toBe("measured");
});

describe("before the flight phase is airborne", () => {
  const NO_GPS = { hasGps: () => false };

  function measureAfterLaunch(plan) {
    const flight = startFlight(plan);
    flight.flyUntil(10);
    return flight.measureOffset("parked");
  }

  test.each([
    ["a 5° bank", { bankDeg: 5 }],
    ["a steady 7° climb", { pitchDeg: 7 }],
  ])("refuses in %s without GPS", (_description, controls) => {
    const plan = { ...CRUISE, ...NO_GPS, getControls: () => controls };

    expect(measureAfterLaunch(plan)).toEqual({ status: "vibrating" });
  });

  test("accepts a parked aircraft without GPS when the engine is stopped", () => {
    const plan = { airspeedMps: 0, ...NO_GPS, sensorErrors: { accelerometerNoiseMps2: 0.05 } };

    expect(measureAfterLaunch(plan).status).toBe("measured");
  });

  test("accepts a parked aircraft with GPS when the engine is running", () => {
    expect(measureAfterLaunch({ airspeedMps: 0 }).status).toBe("measured");
  });
});
