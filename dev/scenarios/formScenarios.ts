import { createSampleAircraft, LYCOMING_LIMITS } from "@/dev/sampleAircraft";
import type { Scenario } from "@/dev/scenarios/scenario";

/** Each scenario stores one aircraft, whose editors are under /aircraft/kitfox. */
export const FORM_SCENARIOS: Record<string, Scenario> = {
  "editor-filled": { storedData: {} },
  "editor-empty": {
    storedData: { aircraftList: [createSampleAircraft({ limits: null, tankCapacities: {} })] },
  },
  "editor-other-units": {
    storedData: {
      aircraftList: [
        createSampleAircraft({
          limits: LYCOMING_LIMITS,
          tankCapacities: { Left: 68, Right: 68, Header: null },
        }),
      ],
      settings: {
        speedUnit: "mph",
        temperatureUnit: "fahrenheit",
        pressureUnit: "bar",
        volumeUnit: "usGallon",
      },
    },
  },
  "editor-longest-names": {
    storedData: {
      aircraftList: [
        createSampleAircraft({
          name: "Zenith CH 750 Super Duty, Chapter 1234 A",
          registration: "RA-1234G EXP",
          tankCapacities: {
            "Main forward": 120,
            "Main midship": 97.5,
            "Left wingtip": 22.5,
            "Rear baggage": 45,
          },
        }),
      ],
      settings: { demoMode: true },
    },
  },
  "editor-slow-storage": { storedData: {}, writeDelayMs: 4000 },
  "editor-failing-storage": { storedData: {}, rejectsWrites: true },
};
