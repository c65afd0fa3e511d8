import type { FieldText } from "@/i18n/formText";

export const SET_FUEL_TEXT = {
  title: "Set fuel",
  formatAboard: (unitSymbol: string) => `${unitSymbol} aboard`,
  toReserve: "to reserve",
  formatCapacity: (capacity: string) => `holds ${capacity}`,
  full: "Full",
  formatFull: (tankName: string) => `Fill ${tankName}`,
  formatIncrease: (tankName: string) => `More fuel in ${tankName}`,
  formatDecrease: (tankName: string) => `Less fuel in ${tankName}`,
  formatSlider: (tankName: string) => `${tankName} level`,
  getLevelText: (tankName: string): FieldText => ({ name: `Fuel in ${tankName}`, label: tankName }),
  burn: { name: "Cruise burn", label: "Cruise burn" },
  reserve: { name: "Reserve", label: "Reserve" },
  feed: {
    label: "Feeding tank",
    all: "All",
    allNote: "The tanks drain together, as they do by gravity, so there is no tank to switch.",
    required: "Choose which tank feeds.",
  },
  reminder: {
    label: "Switch tank reminder",
    hint: "minutes",
    off: "Off",
  },
  notes: {
    timer: {
      title: "A timer, not a gauge",
      detail:
        "Fuel burns at your cruise rate from the first taxi movement. Check the tanks before every flight.",
    },
    switching: {
      title: "Tell it when you switch",
      detail: "Tap the tank on the engine page. KitGlass cannot see your fuel selector.",
    },
    confirming: {
      title: "It asks when it is unsure",
      detail:
        "After 12 hours on the ground, or a flight that it did not see in full, confirm the fuel or set it again.",
    },
  },
} as const;
