import { CRUISE, launchAndTakeOff } from "@/__tests__/support/launchFlight";
import { NO_FIX_FIELDS } from "@/dev/scriptedFlightSource";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function getReadings(app) {
  return app.stores.guidanceReadings.getState();
}

test("a stale fix retains the distance to home", async () => {
  const app = await launchAndTakeOff();
  const { homeDistanceNm } = getReadings(app);

  await app.fly(null, 10_000);

  expect(getReadings(app)).toMatchObject({ homeDistanceNm, isHomeStale: true });
});

test("the distance from before the background is not shown after it", async () => {
  const app = await launchAndTakeOff();
  app.lifecycle.setState("background");
  await app.fly(NO_FIX_FIELDS, 60_000);

  app.lifecycle.setState("active");
  await jest.advanceTimersByTimeAsync(1000);

  expect(getReadings(app).homeDistanceNm).toBeNull();
});

test("the first fix after a restart restores the distance to home", async () => {
  const firstApp = await launchAndTakeOff();
  const { homeDistanceNm } = getReadings(firstApp);

  const app = await firstApp.restart(60_000, { flight: CRUISE });
  await jest.advanceTimersByTimeAsync(1000);

  expect(getReadings(app)).toMatchObject({ homeDistanceNm, isHomeStale: false });
});
