import { createFix, createPosition } from "@/__tests__/support/sensorFixtures";
import { convertLocationPayload } from "@/device/locationPayload";

const FIX_FIELD_BY_PAYLOAD_FIELD = {
  speed: "speedMps",
  heading: "trueTrackDeg",
  altitude: "ellipsoidAltitudeM",
  mslAltitude: "seaLevelAltitudeM",
  horizontalAccuracy: "horizontalAccuracyM",
  verticalAccuracy: "verticalAccuracyM",
};

test("converts a complete position", () => {
  expect(convertLocationPayload(createPosition())).toEqual(createFix());
});

test.each(Object.entries(FIX_FIELD_BY_PAYLOAD_FIELD))(
  "keeps an unknown %s unknown",
  (payloadField, fixField) => {
    const fix = convertLocationPayload(createPosition({ [payloadField]: null }));

    expect(fix).toEqual(createFix({ [fixField]: null }));
  }
);

test("reads a negative speed, track or accuracy as unknown", () => {
  const position = createPosition({ speed: -1, heading: -1, horizontalAccuracy: -1 });

  expect(convertLocationPayload(position)).toEqual(
    createFix({ speedMps: null, trueTrackDeg: null, horizontalAccuracyM: null })
  );
});

test("keeps zero speed, zero track and an altitude below sea level", () => {
  const position = createPosition({ speed: 0, heading: 0, mslAltitude: -64 });

  expect(convertLocationPayload(position)).toEqual(
    createFix({ speedMps: 0, trueTrackDeg: 0, seaLevelAltitudeM: -64 })
  );
});

describe.each([Number.NaN, Number.POSITIVE_INFINITY])("drops a position with %d", (value) => {
  test.each(["timestamp", ...Object.keys(FIX_FIELD_BY_PAYLOAD_FIELD)])("in %s", (field) => {
    expect(convertLocationPayload(createPosition({ [field]: value }))).toBeNull();
  });

  test.each(["latitude", "longitude"])("in %s", (field) => {
    const coordinates = { latitude: 0, longitude: 0, [field]: value };

    expect(convertLocationPayload(createPosition({ coordinates }))).toBeNull();
  });
});

test("drops a position whose latitude is out of range", () => {
  const coordinates = { latitude: 91, longitude: 0 };

  expect(convertLocationPayload(createPosition({ coordinates }))).toBeNull();
});
