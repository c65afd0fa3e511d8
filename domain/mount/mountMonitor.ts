import { vec3 } from "gl-matrix";
import { composeRotations, createRotation } from "@/domain/attitude/vectorMath";
import { createBankSelector } from "@/domain/mount/bankSelector";
import { createCabinYawMonitor } from "@/domain/mount/cabinYawMonitor";
import { createGroundAttitudeMonitor } from "@/domain/mount/groundAttitudeMonitor";
import { createLevelMonitor } from "@/domain/mount/levelMonitor";
import { createLiftBankFilter } from "@/domain/mount/liftBank";
import { MAX_PARKED_SPEED_MPS, type MountObservation } from "@/domain/mount/mountObservation";
import { createMountRotation } from "@/domain/mount/mountRotation";
import { createTakeoffMonitor } from "@/domain/mount/takeoffMonitor";
import { createYokeDetector } from "@/domain/mount/yokeDetector";
import type { MountOffset, Quaternion } from "@/types/attitude";
import type { FlightSample, MountFault } from "@/types/flight";
import type { ScreenRotationDeg } from "@/types/sensors";
import type { MountType } from "@/types/settings";
import { convertToRadians, normalizeSignedAngle } from "@/utils/angles";
import { STANDARD_GRAVITY_MPS2 } from "@/utils/units";

/** Beyond this the device is within 35° of flat, where gravity cannot confirm the screen rotation. */
const MIN_FLAT_PITCH_DEG = 55;

/** The first fault that is present goes on display. */
const FAULTS_BY_PRIORITY: MountFault[] = [
  "needsLevelling",
  "mayBeReversed",
  "mountMoving",
  "checkLevel",
  "checkBank",
];

type MountValues = Pick<FlightSample, "rollDeg" | "isYokeMode" | "mountFault"> & {
  /** Null while the vertical axis of the device gives the load factor. */
  loadFactorG: number | null;
};

export interface MountMonitor {
  setOffset: (offset: MountOffset) => void;
  setType: (type: MountType) => void;
  setScreenRotation: (rotationDeg: ScreenRotationDeg, isGuessed: boolean) => void;
  hasTakeoffLevelError: () => boolean;
  restoreTakeoffLevelError: () => void;
  /** Returns the rotation from screen axes to aircraft axes: the same object until it changes. */
  getRotation: () => Quaternion;
  addObservation: (observation: MountObservation) => MountValues;
}

/** Holds what is known about the mount, and runs the monitors that docs/mount.md describes. */
export function createMountMonitor(): MountMonitor {
  const measureLiftBank = createLiftBankFilter();
  const selectBank = createBankSelector();
  const detectYoke = createYokeDetector();
  let detectImplausibleRest = createGroundAttitudeMonitor();
  let detectLevelError = createLevelMonitor();
  let detectNoseDownTakeoff = createTakeoffMonitor();
  let measureCabinYaw = createCabinYawMonitor();

  let offset: MountOffset = { pitchDeg: 0, rollDeg: 0 };
  let isYokeMode = false;
  let screenRotationDeg: ScreenRotationDeg | null = null;
  let isRotationGuessed = false;
  let cabinYawDeg = 0;
  /** An acceleration has shown that the forward axis points forward. */
  let isCabinYawConfirmed = false;
  /** Latched, because a climb would hide the error again. */
  let hasTakeoffLevelError = false;
  let rotation = createMountRotation(offset);

  function isFlat(): boolean {
    return Math.abs(offset.pitchDeg) >= MIN_FLAT_PITCH_DEG;
  }

  /** Also discards the findings, which applied to the previous axes. */
  function changeAxes(yawDeg: number): void {
    cabinYawDeg = isFlat() ? yawDeg : 0;
    rotation = composeRotations(
      createRotation([0, 0, convertToRadians(cabinYawDeg)]),
      createMountRotation(offset)
    );
    detectImplausibleRest = createGroundAttitudeMonitor();
    detectLevelError = createLevelMonitor();
    detectNoseDownTakeoff = createTakeoffMonitor();
    measureCabinYaw = createCabinYawMonitor();
    hasTakeoffLevelError = false;
  }

  function updateCabinYaw(observation: MountObservation): void {
    const yawErrorDeg = isFlat() ? measureCabinYaw(observation) : null;
    if (yawErrorDeg === null) {
      return;
    }
    isCabinYawConfirmed = yawErrorDeg === 0;
    if (!isCabinYawConfirmed) {
      changeAxes(normalizeSignedAngle(cabinYawDeg + yawErrorDeg));
    }
  }

  function isMovingOnGuessedAxes({ groundSpeedMps }: MountObservation): boolean {
    const isGuessed = isFlat() && isRotationGuessed && !isCabinYawConfirmed;
    return isGuessed && (groundSpeedMps ?? 0) > MAX_PARKED_SPEED_MPS;
  }

  return {
    setOffset(nextOffset) {
      if (nextOffset.pitchDeg !== offset.pitchDeg || nextOffset.rollDeg !== offset.rollDeg) {
        offset = nextOffset;
        changeAxes(cabinYawDeg);
      }
    },
    setType(type) {
      isYokeMode = type === "yoke";
    },
    setScreenRotation(rotationDeg, isGuessed) {
      isRotationGuessed = isGuessed;
      if (rotationDeg === screenRotationDeg) {
        return;
      }
      screenRotationDeg = rotationDeg;
      isCabinYawConfirmed = false;
      // The offset describes the upright picture in the mount, so a screen rotation leaves it valid.
      if (cabinYawDeg !== 0) {
        changeAxes(0);
      }
    },
    hasTakeoffLevelError: () => hasTakeoffLevelError,
    restoreTakeoffLevelError() {
      hasTakeoffLevelError = true;
    },
    getRotation: () => rotation,

    addObservation(observation) {
      const lift = measureLiftBank(observation);
      const bank = selectBank(observation, lift, isYokeMode);
      const yokeFinding = detectYoke(observation, lift);
      const isLevelled = offset.pitchDeg !== 0 || offset.rollDeg !== 0;
      hasTakeoffLevelError ||= detectNoseDownTakeoff(observation);
      const faults: Record<MountFault, boolean> = {
        needsLevelling: !isLevelled && detectImplausibleRest(observation, isYokeMode),
        mayBeReversed: isMovingOnGuessedAxes(observation),
        mountMoving: yokeFinding === "detected" && !isYokeMode,
        checkLevel: detectLevelError(observation, isYokeMode) || hasTakeoffLevelError,
        checkBank: isYokeMode ? bank.isSuspect : yokeFinding === "suspected",
      };
      updateCabinYaw(observation);
      const yokeLoadFactorG = isYokeMode ? lift.liftG : null;
      return {
        rollDeg: bank.rollDeg,
        isYokeMode,
        mountFault: FAULTS_BY_PRIORITY.find((fault) => faults[fault]) ?? null,
        loadFactorG: faults.needsLevelling
          ? vec3.length(observation.apparentDownMps2) / STANDARD_GRAVITY_MPS2
          : yokeLoadFactorG,
      };
    },
  };
}
