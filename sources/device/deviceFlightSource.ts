import { createAttitudeEstimator } from "@/domain/attitude/attitudeEstimator";
import { createMountMonitor } from "@/domain/mount/mountMonitor";
import { createFixPipeline, createGpsMeasurement } from "@/sources/device/fixPipeline";
import {
  type LocationSupervisor,
  startLocationSupervisor,
} from "@/sources/device/locationSupervisor";
import {
  createMotionPipeline,
  type MotionPipeline,
  NO_MOTION_VALUES,
} from "@/sources/device/motionPipeline";
import type { DeviceFlightSource, FlightSourceListener } from "@/types/flight";
import type { LocationSensor, MotionReading, MotionSensor } from "@/types/sensors";
import type { AppLifecycle, Clock } from "@/types/services";

interface DeviceFlightSourceDependencies {
  clock: Clock;
  lifecycle: AppLifecycle;
  locationSensor: LocationSensor;
  motionSensor: MotionSensor;
}

interface SensorSubscription {
  motionPipeline: MotionPipeline;
  locationSupervisor: LocationSupervisor;
  dispose: () => void;
}

function subscribeToSensors(
  { clock, lifecycle, locationSensor, motionSensor }: DeviceFlightSourceDependencies,
  motionPipeline: MotionPipeline,
  listener: FlightSourceListener
): SensorSubscription {
  const fixPipeline = createFixPipeline(clock);
  let motionValues = NO_MOTION_VALUES;

  function emitSample(nowMs: number) {
    listener.onSample({
      time: nowMs,
      source: "device",
      ...motionValues,
      ...fixPipeline.getValues(),
    });
  }

  function handleReading(reading: MotionReading) {
    const nowMs = clock.getMonotonicMs();
    const values = motionPipeline.addReading(reading, nowMs);
    if (values) {
      motionValues = values;
      fixPipeline.addEstimate(values);
      emitSample(nowMs);
    }
  }

  const unsubscribeFromMotion = motionSensor.subscribe(handleReading, () =>
    motionPipeline.getMovement(clock.getMonotonicMs())
  );

  const locationSupervisor = startLocationSupervisor(locationSensor, clock, {
    onAccess(access) {
      if (access !== "granted") {
        fixPipeline.discardFix();
      }
      listener.onLocationAccess(access);
    },
    onFix(fix) {
      const nowMs = clock.getMonotonicMs();
      const measurement = createGpsMeasurement(fix);
      if (measurement) {
        motionPipeline.addGpsMeasurement(measurement, nowMs);
      }
      fixPipeline.addFix(fix);
      emitSample(nowMs);
    },
  });

  const unsubscribeFromLifecycle = lifecycle.subscribe((state) => {
    if (state === "active") {
      locationSupervisor.refreshWatch();
    }
  });

  return {
    motionPipeline,
    locationSupervisor,
    dispose() {
      unsubscribeFromLifecycle();
      unsubscribeFromMotion();
      locationSupervisor.dispose();
    },
  };
}

/** Each subscription has its own estimator and filters, and shares `mount` and `gyroDiagnosis`. */
export function createDeviceFlightSource(
  dependencies: DeviceFlightSourceDependencies
): DeviceFlightSource {
  const { clock, locationSensor } = dependencies;
  const subscriptions = new Set<SensorSubscription>();
  const mount = createMountMonitor();
  const gyroDiagnosis = { isAxisReversed: false };

  return {
    subscribe(listener) {
      const motionPipeline = createMotionPipeline(createAttitudeEstimator(gyroDiagnosis), mount);
      const subscription = subscribeToSensors(dependencies, motionPipeline, listener);
      subscriptions.add(subscription);
      return () => {
        subscriptions.delete(subscription);
        subscription.dispose();
      };
    },

    setMountOffset: mount.setOffset,
    setMountType: mount.setType,
    hasTakeoffLevelError: mount.hasTakeoffLevelError,
    restoreTakeoffLevelError: mount.restoreTakeoffLevelError,

    measureMountOffset(flightPhase) {
      const [subscription] = subscriptions;
      return subscription
        ? subscription.motionPipeline.measureMountOffset(flightPhase, clock.getMonotonicMs())
        : { status: "noMotionData" };
    },

    async requestLocationPermission() {
      // After a failed prompt, the refresh reports the unchanged access.
      await locationSensor.requestPermission().catch(() => undefined);
      await Promise.all(
        [...subscriptions].map(({ locationSupervisor }) => locationSupervisor.refreshWatch())
      );
    },
  };
}
