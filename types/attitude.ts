export type Vector3 = readonly [x: number, y: number, z: number];
export type Quaternion = readonly [x: number, y: number, z: number, w: number];

export type AttitudeStatus = "aligning" | "aided" | "unaided" | "failed";

/** In aircraft axes: x forward, y right, z down. Specific force at rest is (0, 0, -9.81). */
export interface ImuSample {
  timeS: number;
  angularRateRadPerS: Vector3;
  specificForceMps2: Vector3;
}

export interface GpsMeasurement {
  /** Delivery time on the clock of `ImuSample.timeS`. The fix was measured earlier, by an unknown latency. */
  timeS: number;
  speedMps: number;
  /** Null when the receiver reports no track, as it does at rest. */
  trueTrackDeg: number | null;
  altitudeM: number | null;
  horizontalAccuracyM: number;
}

/** Over the ground, at the time of the latest IMU sample: the latency of GPS is removed. */
export interface VelocityEstimate {
  speedMps: number;
  /** 0 to 360. */
  trueTrackDeg: number;
  /** Positive up. */
  verticalSpeedMps: number;
  /** Angle of the velocity above the horizontal. */
  flightPathDeg: number;
  /** Null while the fixes have no altitude that agrees with the motion sensors. */
  altitudeM: number | null;
}

export interface AttitudeEstimate {
  /** Positive right wing down, -180 to 180. */
  rollDeg: number;
  /** Positive nose up, -90 to 90. */
  pitchDeg: number;
  status: AttitudeStatus;
  /** Null unless the status is `aided` and the filter is navigating, which starts at 3 m/s. */
  velocity: VelocityEstimate | null;
  /** Like `velocity`, but also present while the device is displaced, so that it can be levelled. */
  deviceVelocity: VelocityEstimate | null;
  /** The fixes contradict the motion sensors, so their speed, track and altitude are unreliable. */
  isGpsRejected: boolean;
}

export interface AttitudeEstimator {
  addImuSample: (sample: ImuSample) => void;
  addGpsMeasurement: (measurement: GpsMeasurement) => void;
  getEstimate: () => AttitudeEstimate;
  /**
   * Declares that later samples use different axes, after levelling or a screen rotation.
   * `rotation` maps a vector's coordinates in the previous axes to those in the new axes.
   */
  rotateBodyAxes: (rotation: Quaternion) => void;
}

/** Pose of the device in its mount while the aircraft is level. */
export interface MountOffset {
  pitchDeg: number;
  rollDeg: number;
}
