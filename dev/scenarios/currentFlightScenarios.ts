import type { Scenario } from "@/dev/scenarios/scenario";
import { createScriptedFlightSource } from "@/dev/scriptedFlightSource";
import {
  CIRCUIT_DURATION_S,
  FIELD_ELEVATION_FT,
  getCircuitCondition,
  getParkedCondition,
} from "@/dev/sensors/flightProfiles";
import { createSimulatedFlightSource } from "@/dev/sensors/simulatedFlightSource";
import { createStorageEntries } from "@/dev/storedData";
import { openTabSession } from "@/dev/tabSession";

const ALTITUDE_BUG_FT = 3500;
const ALTITUDE_LOSS_TIME_S = 10;

export const CURRENT_FLIGHT_SCENARIOS: Record<string, Scenario> = {
  parked: {
    createServices: (environment) => ({
      flightSource: createSimulatedFlightSource(environment, {
        profile: getParkedCondition,
        initialAltitudeFt: FIELD_ELEVATION_FT,
      }),
    }),
  },
  circuit: {
    createServices(environment) {
      const entries = createStorageEntries({ courseDeg: null });
      const { storage, getElapsedS } = openTabSession("circuit", environment.clock, entries);
      return {
        storage,
        flightSource: createSimulatedFlightSource(environment, {
          profile: getCircuitCondition,
          initialAltitudeFt: FIELD_ELEVATION_FT,
          getStartTimeS: () => Math.min(getElapsedS(), CIRCUIT_DURATION_S),
        }),
      };
    },
  },
  "altitude-loss": {
    createServices({ clock }) {
      const entries = createStorageEntries({
        courseDeg: 70,
        settings: { altitudeBugFt: ALTITUDE_BUG_FT },
      });
      const { storage, getElapsedS } = openTabSession("altitude-loss", clock, entries);
      return {
        storage,
        flightSource: createScriptedFlightSource(clock, () => ({
          altitudeFt: ALTITUDE_BUG_FT - (getElapsedS() < ALTITUDE_LOSS_TIME_S ? 0 : 260),
        })),
      };
    },
  },
};
