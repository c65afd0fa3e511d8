import fc from "fast-check";
import {
  createEntry,
  getFuel,
  getRemainingL,
  KITFOX,
  LEFT_ID,
  launchWithFuel,
  RIGHT_ID,
} from "@/__tests__/fuel/launchFuel";
import { CRUISE, PARKED, stepWallClock } from "@/__tests__/support/launchFlight";
import { NO_FIX_FIELDS } from "@/dev/scriptedFlightSource";
import { summarizeFuel } from "@/domain/fuel/fuelSummary";

const FLIGHTS = [PARKED, { ...PARKED, groundSpeedKt: 10 }, CRUISE, CRUISE, NO_FIX_FIELDS];
const UNKNOWN_READING = { levels: [Number.POSITIVE_INFINITY, Number.POSITIVE_INFINITY] };
const FLOAT_TOLERANCE_L = 1e-9;

const flight = fc.constantFrom(...FLIGHTS);
const durationMs = fc.integer({ min: 0, max: 45_000 });
const clockStepMs = fc.oneof(
  fc.integer({ min: -60_000, max: 60_000 }),
  fc.integer({ min: -3_600_000, max: 600_000 })
);
const levelL = fc.integer({ min: 0, max: 40 });
const createAction = (type, fields = {}) => fc.record({ type: fc.constant(type), ...fields });

const action = fc.oneof(
  { weight: 5, arbitrary: createAction("fly", { flight, durationMs }) },
  { weight: 3, arbitrary: createAction("restart", { flight, durationMs, clockStepMs }) },
  createAction("background", { durationMs, clockStepMs }),
  createAction("stepClock", { clockStepMs }),
  createAction("setDemo", { demoMode: fc.boolean() }),
  createAction("select", { activeProfileId: fc.constantFrom("kitfox", "kitfox", "zenith") }),
  createAction("switch", { tankId: fc.constantFrom(LEFT_ID, RIGHT_ID) }),
  createAction("undo"),
  createAction("confirm"),
  createAction("resize", { capacity: fc.integer({ min: 20, max: 60 }) }),
  createAction("enter", { levelsL: fc.tuple(levelL, fc.integer({ min: 0, max: 20 })) })
);

const ACTIONS = {
  fly: ({ app }, step) => app.fly(step.flight, step.durationMs),
  async restart(session, step) {
    await jest.advanceTimersByTimeAsync(0);
    stepWallClock(step.clockStepMs);
    session.app = await session.app.restart(step.durationMs, { flight: step.flight });
    session.undoSwitch = null;
  },
  async background({ app }, step) {
    app.lifecycle.setState("background");
    stepWallClock(step.clockStepMs);
    await jest.advanceTimersByTimeAsync(step.durationMs);
    app.lifecycle.setState("active");
  },
  stepClock: (_, step) => stepWallClock(step.clockStepMs),
  setDemo: ({ app }, { demoMode }) => app.updateSettings({ demoMode }),
  select: ({ app }, { activeProfileId }) => app.updateSettings({ activeProfileId }),
  switch(session, { tankId }) {
    if (getFuel(session.app).aircraft.profile.id === "kitfox") {
      session.undoSwitch = getFuel(session.app).switchTank(tankId);
    }
  },
  undo: ({ undoSwitch }) => undoSwitch?.(),
  confirm: ({ app }) => getFuel(app).confirmFuel(),
  resize: ({ app }, { capacity }) =>
    app.stores.aircraft
      .getState()
      .saveTanks("kitfox", [KITFOX.tanks[0], { ...KITFOX.tanks[1], capacity }]),
  enter: ({ app }, { levelsL }) =>
    getFuel(app).setFuel("kitfox", createEntry(levelsL, { burnLph: 60 })),
};

/** A tank that shows a dash keeps its level of `previous`. */
function readFuel(app, previous = UNKNOWN_READING) {
  const { totalText, timeToReserveText, tanks } = summarizeFuel(
    getFuel(app).getEstimate("kitfox"),
    "litre"
  );
  return {
    remainingL: getRemainingL(app),
    totals: [Number(totalText), Number(timeToReserveText.replace(":", ""))],
    levels: tanks.map(({ levelText, percent }, index) =>
      percent === null ? previous.levels[index] : Number(levelText)
    ),
  };
}

function listRises(values, previousValues) {
  return values.filter((value, index) => value > previousValues[index]);
}

beforeEach(() => jest.useFakeTimers());

test("displayed fuel rises only by an entry, and a tank also by Undo", async () => {
  const property = fc.asyncProperty(
    fc.array(action, { minLength: 10, maxLength: 25 }),
    levelL,
    async (steps, leftLevelL) => {
      jest.clearAllTimers();
      const app = await launchWithFuel({ levelsL: [leftLevelL, 40], burnLph: 60 });
      const session = { app, undoSwitch: null };
      let previous = readFuel(app);
      for (const step of steps) {
        await ACTIONS[step.type](session, step);
        const current = readFuel(
          session.app,
          step.type === "enter" || step.type === "undo" ? UNKNOWN_READING : previous
        );
        if (step.type !== "enter") {
          expect(listRises(current.totals, previous.totals)).toEqual([]);
        }
        if (step.type !== "enter" && step.type !== "undo") {
          expect(listRises(current.levels, previous.levels)).toEqual([]);
        }
        // A restart with a clock step can restore what was burnt since the display last changed.
        if (step.type !== "enter" && step.type !== "restart") {
          expect(current.remainingL).toBeLessThanOrEqual(previous.remainingL + FLOAT_TOLERANCE_L);
        }
        previous = current;
      }
    }
  );

  await fc.assert(property, { seed: 12, numRuns: 100 });
});
