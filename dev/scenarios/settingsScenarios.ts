import { createSampleAircraft, LYCOMING_LIMITS } from "@/dev/sampleAircraft";
import type { Scenario } from "@/dev/scenarios/scenario";
import { createScriptedEngineSource } from "@/dev/scriptedEngineSource";
import { createScriptedFlightSource } from "@/dev/scriptedFlightSource";
import type { StoredData } from "@/dev/storedData";
import { MAX_PROFILE_COUNT } from "@/domain/aircraft/sizeLimits";

const TWO_AIRCRAFT = {
  aircraftList: [
    createSampleAircraft(),
    createSampleAircraft({
      id: "zenith",
      name: "Zenith CH 750",
      registration: "N750ZN",
      limits: null,
      tankCapacities: { Left: 45, Right: 45 },
    }),
  ],
  settings: { attitudeOffsetPitch: 12, attitudeOffsetRoll: -1.5 },
} satisfies StoredData;

export const SETTINGS_SCENARIOS: Record<string, Scenario> = {
  "first-launch": { storedData: { aircraftList: [], settings: { disclaimerAcceptedAt: null } } },
  settings: {
    storedData: TWO_AIRCRAFT,
    createServices: ({ clock }) => ({
      flightSource: createScriptedFlightSource(clock, () => ({})),
    }),
  },
  "settings-empty": { storedData: { aircraftList: [] } },
  "settings-new-aircraft": {
    storedData: { aircraftList: [createSampleAircraft({ limits: null, tankCapacities: {} })] },
  },
  "settings-none-active": { storedData: { ...TWO_AIRCRAFT, settings: { activeProfileId: null } } },
  "settings-demo": { storedData: { ...TWO_AIRCRAFT, settings: { demoMode: true } } },
  "settings-longest-names": {
    storedData: {
      aircraftList: [
        createSampleAircraft({
          id: "rv",
          name: "Van's RV-14A Wisconsin Chapter Workshop",
          registration: "N14WW-EXPMTL",
          cylinderCount: 8,
          vne: 300,
          limits: LYCOMING_LIMITS,
          tankCapacities: { A: 1000, B: 1000, C: 1000, D: 1000 },
        }),
        createSampleAircraft({
          id: "unbroken",
          name: "W".repeat(40),
          registration: "W".repeat(12),
          tankCapacities: { Main: null },
        }),
      ],
      settings: { speedUnit: "mph", volumeUnit: "usGallon", sensorSource: "module" },
    },
  },
  "settings-profile-limit": {
    storedData: {
      aircraftList: Array.from({ length: MAX_PROFILE_COUNT }, (_, index) =>
        createSampleAircraft({ id: `kit-${index}`, name: `Workshop kit ${index + 1}` })
      ),
    },
  },
  "sensor-module-connected": {
    storedData: { settings: { sensorSource: "module" } },
    createServices: ({ clock }) => ({ engineModuleSource: createScriptedEngineSource(clock) }),
  },
  "rejecting-storage": { storedData: TWO_AIRCRAFT, rejectsWrites: true },
  "unread-settings": { storedData: TWO_AIRCRAFT, unreadableKeys: ["settings"] },
  "unread-aircraft": { storedData: TWO_AIRCRAFT, unreadableKeys: ["profiles"] },
  "unread-records": { storedData: TWO_AIRCRAFT, unreadableKeys: ["limits:kitfox", "tanks:kitfox"] },
  "invalid-profile": {
    storedData: {
      rawEntries: {
        profiles: JSON.stringify([createSampleAircraft().profile, { id: "rv", name: "RV-12" }]),
      },
    },
  },
  "corrupt-storage": {
    storedData: { ...TWO_AIRCRAFT, rawEntries: { course: '{"courseDeg":', "limits:kitfox": "[]" } },
  },
};
