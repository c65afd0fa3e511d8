declare module "magvar" {
  /** Returns the magnetic variation in degrees, east positive. */
  export function magvar(
    latitudeDeg: number,
    longitudeDeg: number,
    altitudeKm: number,
    date: Date
  ): number;
}
