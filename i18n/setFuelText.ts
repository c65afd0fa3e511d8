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
  note: "This is a timer, not a gauge. It burns fuel at the cruise rate from your first taxi movement, so check the tanks before every flight.",
} as const;
