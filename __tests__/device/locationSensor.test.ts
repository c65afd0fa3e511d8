import { createFix, createPosition } from "@/__tests__/support/sensorFixtures";
import { createFakeLocationModule } from "@/dev/sensors/fakeLocationModule";
import { createLocationSensor } from "@/device/locationSensor";

const ACCESS_VALUES = ["granted", "undetermined", "denied", "approximate", "servicesOff"];

test.each(ACCESS_VALUES)("reports access %s", async (access) => {
  const sensor = createLocationSensor(createFakeLocationModule(access));

  expect(await sensor.getAccess()).toBe(access);
});

test("watches with the airborne profile", () => {
  const locationModule = createFakeLocationModule();
  const watchPosition = jest.spyOn(locationModule.Location, "watchPosition");

  createLocationSensor(locationModule).startWatch({ onFix: jest.fn(), onError: jest.fn() });

  expect(watchPosition).toHaveBeenCalledWith(expect.objectContaining({ profile: "airborne" }));
});

test("delivers the valid position that follows an invalid one", () => {
  const locationModule = createFakeLocationModule();
  const onFix = jest.fn();
  createLocationSensor(locationModule).startWatch({ onFix, onError: jest.fn() });

  locationModule.emitPosition(createPosition({ speed: Number.NaN }));
  locationModule.emitPosition(createPosition());

  expect(onFix.mock.calls).toEqual([[createFix()]]);
});
