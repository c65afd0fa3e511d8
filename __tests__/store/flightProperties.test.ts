import fc from "fast-check";
import {
  CRUISE,
  launchFlight,
  PARKED,
  stepWallClock,
  TAKEOFF_ROLL,
} from "@/__tests__/support/launchFlight";
import { NO_FIX_FIELDS } from "@/dev/scriptedFlightSource";
import { isAttitudeUsable } from "@/domain/flight/dataQuality";

const PROPERTY_OPTIONS = { seed: 20_270_601, numRuns: 60 };
/** The stores update every 100 ms, so an interval can be measured that much shorter. */
const TOLERANCE_MS = 200;
/** Bounds the run time: the demo emits 60 samples a second. */
const MAX_DEMO_STEP_MS = 6000;

const FLIGHT_FIELDS = [
  PARKED,
  { ...PARKED, groundSpeedKt: 8 },
  TAKEOFF_ROLL,
  CRUISE,
  CRUISE,
  { ...CRUISE, altitudeFt: 2700 },
  { ...CRUISE, groundSpeedKt: 2 },
  { ...CRUISE, attitudeStatus: "failed" },
  { ...CRUISE, gpsAccuracyM: 80 },
  { ...CRUISE, groundSpeedKt: Number.NaN },
  NO_FIX_FIELDS,
  null,
];
const ENGINE_READINGS = [
  {},
  { oilPress: 5 },
  { rpm: 6000 },
  { tankLevels: [2, 30] },
  { rpm: 0, oilPress: 0 },
  null,
];

const durationMs = fc.constantFrom(300, 2500, 6000, 11_000, 35_000, 65_000);
const gapMs = fc.constantFrom(0, 5000, 70_000, 29 * 60_000, 31 * 60_000);
const clockStepMs = fc.constantFrom(-3_600_000, -90_000, -5000, 5000, 3_600_000);
const createStep = (type, fields = {}) => fc.record({ type: fc.constant(type), ...fields });

const stepSequence = fc.array(
  fc.oneof(
    {
      weight: 8,
      arbitrary: createStep("fly", {
        flight: fc.constantFrom(...FLIGHT_FIELDS),
        engine: fc.constantFrom(...ENGINE_READINGS),
        durationMs,
      }),
    },
    createStep("stepClock", { clockStepMs }),
    createStep("restart", { gapMs }),
    createStep("background", { gapMs }),
    createStep("demo", { isOn: fc.constantFrom(true, false, false) }),
    createStep("acknowledge")
  ),
  { minLength: 10, maxLength: 30, size: "max" }
);

/** Settles promises once a second, which is much faster than after every timer. */
async function advanceTime(totalMs) {
  for (let remainingMs = totalMs; remainingMs > 0; remainingMs -= 1000) {
    jest.advanceTimersByTime(Math.min(remainingMs, 1000));
    await jest.advanceTimersByTimeAsync(0);
  }
}

/** Runs `steps`, and calls `observeApp` for the first launch and for each restart. */
async function runSteps(steps, { observeApp, onStep = () => undefined }) {
  jest.useFakeTimers();
  jest.clearAllTimers();
  let app = await launchFlight({ settings: { altitudeBugFt: CRUISE.altitudeFt } });
  observeApp(app);
  const handlers = {
    fly(step) {
      app.flightSource.script = () => step.flight;
      app.engineModuleSource.script = () => step.engine;
      const isDemo = app.getFlightState().demoTracker !== null;
      return advanceTime(isDemo ? Math.min(step.durationMs, MAX_DEMO_STEP_MS) : step.durationMs);
    },
    stepClock(step) {
      stepWallClock(step.clockStepMs);
      return advanceTime(TOLERANCE_MS);
    },
    async restart(step) {
      app = await app.restart(step.gapMs, { flight: null });
      observeApp(app);
    },
    background: (step) => app.visitBackground(0, step.gapMs),
    demo: (step) => app.updateSettings({ demoMode: step.isOn }),
    acknowledge() {
      const { rankedAlerts, acknowledgeAlert } = app.stores.alerts.getState();
      acknowledgeAlert(rankedAlerts[0]?.id);
    },
  };
  for (const step of steps) {
    onStep(step, app);
    await handlers[step.type](step);
  }
}

test("no sequence decreases the time of a running flight", async () => {
  let resumedFlightCount = 0;
  await fc.assert(
    fc.asyncProperty(stepSequence, async (steps) => {
      const lowestAllowedMsById = new Map();
      const violations = [];

      function checkDuration({ flight }) {
        if (flight !== null) {
          if (flight.durationMs < (lowestAllowedMsById.get(flight.id) ?? 0)) {
            violations.push(flight);
          }
          lowestAllowedMsById.set(flight.id, flight.durationMs);
        }
      }

      await runSteps(steps, {
        observeApp(app) {
          resumedFlightCount += Number(app.getFlightState().flight !== null);
          checkDuration(app.getFlightState());
          app.stores.currentFlight.subscribe(checkDuration);
        },
      });
      expect(violations).toEqual([]);
    }),
    PROPERTY_OPTIONS
  );
  expect(resumedFlightCount).toBeGreaterThan(10);
});

/** The conditions that can sound, from the published state. */
function listConditions({ stores }) {
  const { sample, readings } = stores.flightTelemetry.getState();
  const isAirborne = stores.currentFlight.getState().flightPhase === "airborne";
  const canSound = isAirborne || !stores.engineTelemetry.getState().isEngineStopped;
  const flagIds = [
    sample !== null && readings.gpsQuality !== "good" && "gps",
    sample !== null && !isAttitudeUsable(readings.attitudeStatus) && "attitude",
  ].filter(Boolean);
  return [
    ...stores.alerts.getState().rankedAlerts.map(({ id, level }) => ({ id, level, canSound })),
    ...flagIds.map((id) => ({ id, level: "caution", canSound: isAirborne })),
  ];
}

/** Checks each sound of `app` against a model that is independent of the alert monitor's state. */
function observeSounds(app, violations) {
  const episodesById = new Map();
  const isDemo = () => app.stores.preferences.getState().settings.demoMode;
  const getTimeMs = () => app.getFlightState().realTracker.timeMs;

  function updateEpisodes() {
    const nowMs = getTimeMs();
    return (isDemo() ? [] : listConditions(app)).map((condition) => {
      const previous = episodesById.get(condition.id);
      const isReturn = previous !== undefined && nowMs - previous.activeAtMs < 60_000;
      const episode = { ...(isReturn ? previous : {}), ...condition, activeAtMs: nowMs };
      episodesById.set(condition.id, episode);
      return episode;
    });
  }

  function isSoundAllowed({ level, soundedAtMs }) {
    const isRepeatDue = level === "warning" && getTimeMs() - soundedAtMs >= 10_000 - TOLERANCE_MS;
    return soundedAtMs === undefined || isRepeatDue;
  }

  app.stores.currentFlight.subscribe(updateEpisodes);
  app.playAlertSound.mockImplementation((level) => {
    const episodes = updateEpisodes().filter(
      (episode) => episode.level === level && episode.canSound && !episode.isAcknowledged
    );
    if (!episodes.some(isSoundAllowed)) {
      violations.push({ level, isDemo: isDemo(), episodes });
    }
    // A flag can be set without a loss, as before the first fix, so it counts only if it is alone.
    const slotEpisodes = episodes.filter(({ id }) => id !== "gps" && id !== "attitude");
    const dueEpisodes = episodes.filter(isSoundAllowed);
    for (const episode of dueEpisodes.length === 1
      ? [...slotEpisodes, ...dueEpisodes]
      : slotEpisodes) {
      episode.soundedAtMs = getTimeMs();
    }
  });

  return function recordAcknowledgement() {
    const [alert] = app.stores.alerts.getState().rankedAlerts;
    const episode = updateEpisodes().find(({ id }) => id === alert?.id);
    if (episode !== undefined) {
      episode.isAcknowledged = true;
    }
  };
}

test("no sequence sounds an alert against the rules", async () => {
  const apps = [];
  await fc.assert(
    fc.asyncProperty(stepSequence, async (steps) => {
      const violations = [];
      let recordAcknowledgement = null;
      await runSteps(steps, {
        observeApp(app) {
          apps.push(app);
          recordAcknowledgement = observeSounds(app, violations);
        },
        onStep: (step) => step.type === "acknowledge" && recordAcknowledgement(),
      });
      expect(violations).toEqual([]);
    }),
    PROPERTY_OPTIONS
  );
  const soundedLevels = apps.flatMap((app) => app.playAlertSound.mock.calls.flat());
  expect(new Set(soundedLevels)).toEqual(new Set(["warning", "caution"]));
});
