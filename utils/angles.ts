export function convertToRadians(angleDeg: number): number {
  "worklet";
  return (angleDeg * Math.PI) / 180;
}

export function convertToDegrees(angleRad: number): number {
  "worklet";
  return (angleRad * 180) / Math.PI;
}

/** Returns the equivalent angle in [0, 360). */
export function normalizeBearing(angleDeg: number): number {
  "worklet";
  return ((angleDeg % 360) + 360) % 360;
}

/** Returns the equivalent angle in (-180, 180]. */
export function normalizeSignedAngle(angleDeg: number): number {
  "worklet";
  return 180 - normalizeBearing(180 - angleDeg);
}

/** Returns the nearest integer bearing from 0 to 359. */
export function roundBearing(angleDeg: number): number {
  "worklet";
  return normalizeBearing(Math.round(angleDeg));
}
