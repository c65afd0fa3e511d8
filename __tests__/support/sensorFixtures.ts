export const GRAVITY = 9.806_65;
export const FIX_EPOCH_MS = Date.UTC(2027, 0, 15);
export const GPS_WEEK_ROLLOVER_MS = 1024 * 7 * 24 * 3_600_000;

export function createPosition(overrides = {}) {
  return {
    timestamp: FIX_EPOCH_MS,
    coordinates: { latitude: 43.984, longitude: -88.557 },
    horizontalAccuracy: 5,
    altitude: 497,
    mslAltitude: 533,
    verticalAccuracy: 8,
    speed: 46.3,
    speedAccuracy: 0.3,
    heading: 70,
    headingAccuracy: 1,
    mocked: false,
    ...overrides,
  };
}

export function createFix(overrides = {}) {
  return {
    epochMs: FIX_EPOCH_MS,
    latitudeDeg: 43.984,
    longitudeDeg: -88.557,
    speedMps: 46.3,
    trueTrackDeg: 70,
    ellipsoidAltitudeM: 497,
    seaLevelAltitudeM: 533,
    horizontalAccuracyM: 5,
    verticalAccuracyM: 8,
    ...overrides,
  };
}

/** A stationary, upright device in its natural orientation, which both platforms report alike. */
export function createUprightPayload(timestamp = 100) {
  return {
    acceleration: { x: 0, y: 0, z: 0, timestamp },
    accelerationIncludingGravity: { x: 0, y: -GRAVITY, z: 0, timestamp },
    rotationRate: { alpha: 0, beta: 0, gamma: 0, timestamp },
    orientation: 0,
  };
}

export function matchVector(expected, digitCount = 6) {
  return expected.map((component) => expect.closeTo(component, digitCount));
}
