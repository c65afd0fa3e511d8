import { act, fireEvent, screen } from "@testing-library/react-native";
import { advanceTime, getAccessibilityValue, renderApp } from "@/__tests__/support/renderApp";
import { createPosition, FIX_EPOCH_MS } from "@/__tests__/support/sensorFixtures";
import { advanceSimulation } from "@/__tests__/support/subscribeToSimulatedDevice";
import { createManualLifecycle } from "@/dev/manualLifecycle";
import { createTurnProfile, getParkedCondition } from "@/dev/sensors/flightProfiles";
import { createSimulatedDevice } from "@/dev/sensors/simulatedDevice";
import { systemClock } from "@/utils/systemClock";

/** Renders the app on the production adapters and source, over stand-in Expo modules. */
async function renderAppOnDevice(deviceOptions = {}, appOptions = {}) {
  const lifecycle = createManualLifecycle();
  const device = createSimulatedDevice({ clock: systemClock, lifecycle }, deviceOptions);
  const app = await renderApp({ flightSource: device.flightSource, lifecycle, ...appOptions });

  return {
    ...app,
    ...device,
    advanceFlight: (durationS) => act(async () => advanceSimulation(device, durationS)),
    async emitLifecycleState(state) {
      await act(async () => lifecycle.setState(state));
      await advanceTime(0);
    },
    /** Emits one position a second for 5 s. */
    async emitPositions(overrides = {}) {
      for (let index = 0; index < 5; index += 1) {
        const position = createPosition({ timestamp: Date.now(), ...overrides });
        await act(async () => device.locationModule.emitPosition(position));
        await advanceTime(1000);
      }
    },
  };
}

function getClimbingLeftTurnCondition(timeS) {
  const turn = createTurnProfile(-20)(timeS);
  return { ...turn, pitchDeg: -turn.rollDeg / 4 };
}

beforeEach(() => jest.setSystemTime(FIX_EPOCH_MS));

describe.each(["ios", "android"])("raw %s payloads", (platform) => {
  test("show the attitude, speed, altitude and track of level flight", async () => {
    const app = await renderAppOnDevice({ platform });

    await app.advanceFlight(6);

    expect(getAccessibilityValue("Attitude")).toBe("pitch 0°, bank 0°");
    expect(getAccessibilityValue("Groundspeed")).toBe("90 knots");
    expect(getAccessibilityValue("GPS altitude")).toBe("3000 feet");
    expect(getAccessibilityValue("Track")).toBe("074° magnetic");
    expect(screen.getByText("GPS OK")).toBeOnTheScreen();
  });

  test("show the attitude and vertical speed of a climbing left turn", async () => {
    const profile = getClimbingLeftTurnCondition;
    const app = await renderAppOnDevice({ platform, screenRotationDeg: -90, profile });

    await app.advanceFlight(22);

    expect(getAccessibilityValue("Attitude")).toBe("pitch 5° up, bank 20° left");
    expect(getAccessibilityValue("Slip ball")).toBe("centred");
    expect(getAccessibilityValue("Vertical speed")).toBe("+790 feet per minute");
  });
});

test("a device levelled on a mount tilted 30° reads level after a relaunch", async () => {
  const mountPose = { pitchDeg: -30, rollDeg: 0 };
  const app = await renderAppOnDevice({ mountPose, profile: getParkedCondition });
  await app.advanceFlight(4);
  expect(getAccessibilityValue("Attitude")).toBe("pitch 30° down, bank 0°");

  await fireEvent(screen.getByLabelText("Attitude"), "accessibilityAction", {
    nativeEvent: { actionName: "level" },
  });
  await advanceTime(0);
  await app.unmount();
  const relaunchedApp = await renderAppOnDevice({ mountPose }, { storage: app.storage });
  await relaunchedApp.advanceFlight(4);

  expect(getAccessibilityValue("Attitude")).toBe("pitch 0°, bank 0°");
});

test("an ellipsoid altitude of 345 m over a 45 m geoid shows 984 ft", async () => {
  const app = await renderAppOnDevice();
  const coordinates = { latitude: 50, longitude: 3.5 };

  await app.emitPositions({ coordinates, altitude: 345, mslAltitude: null });

  expect(getAccessibilityValue("GPS altitude")).toBe("984 feet");
});

test("a sea-level altitude of 533 m shows 1749 ft", async () => {
  const app = await renderAppOnDevice();

  await app.emitPositions({ mslAltitude: 533 });

  expect(getAccessibilityValue("GPS altitude")).toBe("1749 feet");
});

test("a true track of 180.3° with 15.1° east variation shows 165° magnetic", async () => {
  const app = await renderAppOnDevice();

  await app.emitPositions({ coordinates: { latitude: 50, longitude: -121 }, heading: 180.3 });

  expect(getAccessibilityValue("Track")).toBe("165° magnetic");
});

test("a fix with unknown speed shows a dash and no turn cue", async () => {
  const app = await renderAppOnDevice();
  await app.emitPositions();
  expect(screen.getByLabelText("Turn cue")).toBeOnTheScreen();

  await app.emitPositions({ speed: null });

  expect(getAccessibilityValue("Groundspeed")).toBe("—");
  expect(screen.queryByLabelText("Turn cue")).toBeNull();
});

test("fixes that follow one with NaN display normally", async () => {
  const app = await renderAppOnDevice();
  await app.emitPositions({ mslAltitude: Number.NaN });

  await app.emitPositions({ mslAltitude: 533 });

  expect(getAccessibilityValue("GPS altitude")).toBe("1749 feet");
  expect(getAccessibilityValue("Vertical speed")).toBe("0 feet per minute");
});

describe("with the altitude bug captured at 1,700 ft", () => {
  /** Emits one position a second at each of `altitudesM`, after 10 s of cruise at 518 m. */
  async function flyAltitudes(altitudesM) {
    const app = await renderAppOnDevice({}, { storedData: { settings: { altitudeBugFt: 1700 } } });
    for (const [index, altitudeM] of [...new Array(10).fill(518), ...altitudesM].entries()) {
      const noiseM = index % 2 === 0 ? 0.1 : 0;
      const position = createPosition({ timestamp: Date.now(), mslAltitude: altitudeM + noiseM });
      await act(async () => app.locationModule.emitPosition(position));
      await advanceTime(1000);
    }
  }

  test("a 230 ft jump of the GPS altitude raises no alert", async () => {
    await flyAltitudes([448, 448, 448, 448, 448, 448]);

    expect(getAccessibilityValue("GPS altitude")).toBe("1470 feet, bug 1700, armed");
    expect(screen.queryByText("ALT LOW")).toBeNull();
  });

  test("a 230 ft descent raises ALT LOW", async () => {
    await flyAltitudes([511, 504, 497, 490, 483, 476, 469, 462, 455, 448, 448]);

    expect(screen.getByText("ALT LOW")).toBeOnTheScreen();
  });
});

test("fixes that repeat one timestamp for 5 s show DEGRADED", async () => {
  const app = await renderAppOnDevice();
  await app.emitPositions();
  expect(screen.getByText("GPS OK")).toBeOnTheScreen();

  await app.emitPositions({ timestamp: Date.now() });

  expect(screen.getByText("DEGRADED")).toBeOnTheScreen();
});

test("GPS OK returns after a watch error, without a restart", async () => {
  const app = await renderAppOnDevice();
  await app.emitPositions();
  app.locationModule.failWatches();
  await advanceTime(5000);
  expect(screen.getByText("DEGRADED")).toBeOnTheScreen();

  await app.emitPositions();

  expect(screen.getByText("GPS OK")).toBeOnTheScreen();
});

test.each([
  ["denied", "Location is not allowed"],
  ["approximate", "Precise location is off"],
  ["servicesOff", "Location services are off"],
])(
  "returning from system settings recovers from access %s",
  async (locationAccess, bannerTitle) => {
    const app = await renderAppOnDevice({ locationAccess });
    expect(screen.getByText(bannerTitle)).toBeOnTheScreen();

    await app.emitLifecycleState("background");
    app.locationModule.setAccess("granted");
    await app.emitLifecycleState("active");
    await app.emitPositions();

    expect(screen.queryByText(bannerTitle)).toBeNull();
    expect(screen.getByText("GPS OK")).toBeOnTheScreen();
  }
);

test("a device with no motion sensor shows ATT FAIL beside working tapes", async () => {
  const app = await renderAppOnDevice({ hasMotionSensor: false });

  await app.advanceFlight(4);

  expect(screen.getByText("ATT FAIL")).toBeOnTheScreen();
  expect(getAccessibilityValue("Groundspeed")).toBe("90 knots");
});

test("every sensor stops in the background", async () => {
  const app = await renderAppOnDevice();

  await app.emitLifecycleState("background");

  expect(app.motionModule.getListenerCount()).toBe(0);
  expect(app.locationModule.getWatchCount()).toBe(0);
});
