import {
  createFuelStorage,
  FUEL_KEY,
  getFuel,
  launchAirborne,
  launchWithFuel,
  RIGHT_ID,
  takeOff,
} from "@/__tests__/fuel/launchFuel";
import { CRUISE, launchFlight, PARKED } from "@/__tests__/support/launchFlight";
import { MS_PER_MINUTE } from "@/utils/units";

const SWITCH_DUE = { reminderMin: 30, timeOnTankMs: 30 * MS_PER_MINUTE };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function getAlerts(app) {
  return app.stores.alerts.getState();
}

function listAlerts(app) {
  return getAlerts(app).rankedAlerts.map(
    ({ level, text }) => `${level}: ${text.replace("\n", " ")}`
  );
}

test.each([
  [{}, []],
  [SWITCH_DUE, ["caution: SWITCH TANK EST"]],
  [{ levelsL: [8, 0] }, ["caution: FUEL EST AT RESERVE"]],
  [{ levelsL: [4, 40] }, ["warning: LEFT FUEL LOW EST"]],
  [{ levelsL: [4, 4] }, ["warning: FUEL LOW EST", "caution: FUEL EST AT RESERVE"]],
  [{ levelsL: [0, 6], feedingTankId: null, reserveMin: 0 }, ["warning: FUEL LOW EST"]],
  [{ levelsL: [4, 4], unconfirmedReason: "longStop" }, ["caution: CHECK FUEL EST"]],
])("in flight, %j raises %j", async (fuel, expectedAlerts) => {
  expect(listAlerts(await launchAirborne(fuel))).toEqual(expectedAlerts);
});

test("a switch clears SWITCH TANK", async () => {
  const app = await launchAirborne(SWITCH_DUE);

  getFuel(app).switchTank(RIGHT_ID);

  expect(listAlerts(app)).toEqual([]);
});

test("a low feeding tank sounds every 10 s in flight", async () => {
  const app = await launchAirborne({ levelsL: [4, 40] });
  app.playAlertSound.mockClear();

  await app.fly(CRUISE, 30_000);

  expect(app.playAlertSound.mock.calls).toEqual([["warning"], ["warning"], ["warning"]]);
});

test("a low feeding tank is silent while parked", async () => {
  const app = await launchWithFuel({ levelsL: [4, 40] });

  await app.fly(PARKED, 30_000);

  expect(listAlerts(app)).toEqual(["warning: LEFT FUEL LOW EST"]);
  expect(app.playAlertSound).not.toHaveBeenCalled();
});

test("a low feeding tank sounds during the taxi", async () => {
  const app = await launchWithFuel({ levelsL: [4, 40] });

  await app.fly({ ...PARKED, groundSpeedKt: 10 }, 6000);

  expect(app.playAlertSound.mock.calls).toEqual([["warning"]]);
});

test("acknowledging one low tank does not silence the next", async () => {
  const app = await launchAirborne({ levelsL: [4, 4], reserveMin: 0 });
  getAlerts(app).acknowledgeAlert(getAlerts(app).rankedAlerts[0].id);

  getFuel(app).switchTank(RIGHT_ID);

  expect(getAlerts(app).rankedAlerts).toMatchObject([{ isAcknowledged: false }]);
});

test("an estimate that turns unconfirmed in flight sounds once", async () => {
  const app = await launchAirborne();

  await app.visitBackground(0, -MS_PER_MINUTE);
  await app.fly(CRUISE, 30_000);

  expect(app.playAlertSound.mock.calls).toEqual([["caution"]]);
});

test.each([
  ["parked", PARKED, []],
  ["taxiing", { ...PARKED, groundSpeedKt: 10 }, ["caution: CHECK FUEL EST"]],
])("an unconfirmed estimate while %s", async (_, fields, expectedAlerts) => {
  const app = await launchWithFuel({ unconfirmedReason: "longStop" });

  await app.fly(fields, 6000);

  expect(listAlerts(app)).toEqual(expectedAlerts);
});

test("a rejected read of the estimate raises CHECK FUEL EST in flight", async () => {
  const storage = createFuelStorage();
  storage.shouldReject = (_, key) => key === FUEL_KEY;

  const app = await takeOff(await launchFlight({ storage }));

  expect(listAlerts(app)).toEqual(["caution: CHECK FUEL EST"]);
});

test("measured levels clear the estimate's alerts", async () => {
  const app = await launchAirborne({ levelsL: [4, 4] });

  await app.runEngine({}, 1000);

  expect(listAlerts(app)).toEqual([]);
});
