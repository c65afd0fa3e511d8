import { createStore, type StoreApi } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import { deriveGuidanceReadings, type GuidanceReadings } from "@/domain/guidance/guidanceReadings";
import { calculateHomeVector, type HomeVector } from "@/domain/guidance/homeVector";
import type { CurrentFlightStore } from "@/store/currentFlightStore";
import type { FlightTelemetryStore } from "@/store/flightTelemetryStore";
import type { GuidanceStore } from "@/store/guidanceStore";
import type { PreferencesStore } from "@/store/preferencesStore";
import type { GeoPoint } from "@/types/currentFlight";

export type GuidanceReadingsStore = StoreApi<GuidanceReadings>;

interface GuidanceInputStores {
  preferences: PreferencesStore;
  guidance: GuidanceStore;
  flightTelemetry: FlightTelemetryStore;
  currentFlight: CurrentFlightStore;
}

/** Combines the pilot's selection, the sensor readings and the take-off point at the sample rate. */
export function createGuidanceReadingsStore({
  preferences,
  guidance,
  flightTelemetry,
  currentFlight,
}: GuidanceInputStores): GuidanceReadingsStore {
  /** Calculated once for each good position, and retained while GPS is degraded. */
  let homeFix: { position: GeoPoint; vector: HomeVector; variationDeg: number } | null = null;

  const isDemo = () => preferences.getState().settings.demoMode;
  const getTakeoffPoint = () => currentFlight.getState().flight?.takeoffPoint ?? null;

  function updateHomeFix() {
    const { gpsQuality, latitudeDeg, longitudeDeg, magneticVariationDeg } =
      flightTelemetry.getState().readings;
    const home = getTakeoffPoint();
    // After the background there is no fix, and the retained one can be 30 minutes old.
    if (home === null || isDemo() || gpsQuality === "none") {
      homeFix = null;
    } else if (gpsQuality === "good" && latitudeDeg !== null && longitudeDeg !== null) {
      const position = { latitudeDeg, longitudeDeg };
      if (!shallow(position, homeFix?.position)) {
        const vector = calculateHomeVector(position, home);
        homeFix = { position, vector, variationDeg: magneticVariationDeg };
      }
    }
  }

  function deriveReadings(): GuidanceReadings {
    updateHomeFix();
    return deriveGuidanceReadings({
      selection: guidance.getState(),
      trackReference: preferences.getState().settings.trackReference,
      homeVector: homeFix?.vector ?? null,
      variationDeg: homeFix?.variationDeg ?? 0,
      readings: flightTelemetry.getState().readings,
    });
  }

  /** Ends home mode at the landing, and converts the course after a change of track reference. */
  function reconcileSelection() {
    const { sample, readings } = flightTelemetry.getState();
    const { courseMode, setHomeSelected, applyVariation } = guidance.getState();
    if (courseMode === "home" && getTakeoffPoint() === null) {
      setHomeSelected(false);
    }
    // For one update after a switch, the sample still comes from the previous source.
    if (readings.gpsQuality !== "none" && (sample?.source === "demo") === isDemo()) {
      applyVariation(readings.magneticVariationDeg);
    }
  }

  const store = createStore(deriveReadings);
  const publishReadings = () => store.setState(deriveReadings(), true);
  guidance.subscribe(publishReadings);
  flightTelemetry.subscribe(() => {
    reconcileSelection();
    publishReadings();
  });
  return store;
}
