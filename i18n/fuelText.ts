import { COMMON_TEXT } from "@/i18n/commonText";
import { ENGINE_TEXT } from "@/i18n/engineText";
import type { VolumeUnit } from "@/types/settings";

const VOLUME_SYMBOLS: Record<VolumeUnit, string> = ENGINE_TEXT.shortVolumeSymbols;
const MAX_SUFFIXED_NAME_LENGTH = 6;
const TANK_WORD = /tank/i;

export const FUEL_TEXT = {
  volumeSymbols: VOLUME_SYMBOLS,
  formatFlowSymbol: (unit: VolumeUnit) => ENGINE_TEXT.formatFlowSymbol(VOLUME_SYMBOLS[unit]),
  estimate: "EST",
  setFuel: "Set fuel",
  confirm: "Confirm",
  timeToReserve: "TIME TO RESERVE",
  timeUnit: "h:min",
  minutes: "min",
  statistics: {
    total: { name: "Estimated total fuel", title: "TOTAL EST" },
    burnRate: { name: "Burn rate", title: "BURN RATE" },
    timeOnTank: { name: "Time on this tank", title: "ON THIS TANK" },
    burnTime: { name: "Burn time", title: "BURN TIME" },
  },
  reserveReached: "AT RESERVE",
  formatBeforeReserve: (volume: string) => `${volume} before reserve`,
  formatReserve: (reserveMin: number) => `Reserve ${reserveMin} min`,
  formatFlightAircraft: (aircraftName: string) => `Fuel of this flight's ${aircraftName}`,

  tank: {
    feeding: "FEEDING",
    low: "LOW",
    empty: "EMPTY",
    switchDue: "SWITCH TANK",
    withOthers: "All tanks together",
    askFeed: "Which tank feeds?",
    stillFeeding: "Still feeding",
    notBurning: "Counts from taxi",
    awaitingFix: "Needs GPS to count",
    notSet: "not set",
    unknown: "unknown",
    withoutCapacity: "set capacity",
    formatPercent: (percent: number | null, isLow: boolean) =>
      `${isLow ? "LOW " : ""}${percent === null ? "" : `${percent}% `}EST`,
    switchTo: "Switch",
    formatCapacity: (volume: string) => `Full ${volume}`,
    formatSwitchTo: (tankName: string) => `Switch to ${tankName}`,
    formatSwitchIn: (timeMin: number) => `Switch in ${timeMin} min`,
    formatSwitched: (tankName: string) => `Now feeding from ${tankName}.`,
    undo: "Undo",
  },

  unconfirmed: {
    title: "Check your fuel",
    reasons: {
      longStop:
        "It has been 12 hours on the ground. The aircraft may have flown or been refuelled.",
      missedTakeoff: "KitGlass did not see the take-off, so you may have less than this.",
      missedLanding: "KitGlass did not see a landing, so it kept counting while it was closed.",
      lastSeenTaxiing:
        "KitGlass last saw you taxiing. If you have flown since, you have less than this.",
      clockBackwards: "This device's clock went back, so you may have less than this.",
      tanksChanged: "The tanks have changed since fuel was set.",
      lateRead: "The estimate could not be read for a while, so you may have less than this.",
    },
  },

  prompts: {
    notSet: {
      title: "How much fuel is aboard?",
      detail: "KitGlass counts down to your reserve once you taxi. It is a timer, not a gauge.",
    },
    noTanks: {
      title: "No tanks yet",
      detail: "Add your tanks and what they hold, and KitGlass can estimate your time to reserve.",
      action: "Add tanks",
    },
    noCapacity: {
      title: "A tank has no capacity",
      detail: "Enter what each tank holds, and KitGlass can estimate your time to reserve.",
      action: "Set capacity",
    },
    tanksUnread: {
      title: "Could not read the tanks",
      detail: "Without them there is no fuel estimate.",
      action: "Open tanks",
    },
    rejected: {
      title: "Could not read your fuel",
      detail: "It is still stored, but no fuel is being counted.",
      action: COMMON_TEXT.retry,
    },
    corrupt: {
      title: "Could not read your fuel",
      detail: "The stored estimate is damaged. Check your tanks and set the fuel again.",
    },
  },

  screen: {
    link: "Estimate",
    openLabel: "Open the fuel estimate",
    title: "Fuel estimate",
    detail: "The engine module sends no tank levels.",
  },

  banner: {
    title: "No engine data",
    sensorSource: "Sensor source",
    comingSoon: "Coming soon",
    comingSoonHint: "No engine data. The external module is coming soon.",
    setLimits: "Set limits",
    limitsUnread: "Limits unread",
    latchedWarning: "when data was lost",
    noData: "no data",
    noDataWithWarning: { low: "no data, low warning", high: "no data, high warning" },
    gaugeTitles: { ...ENGINE_TEXT.titles, fuelFlow: ENGINE_TEXT.shortTitles.fuelFlow },
    shortGaugeTitles: { ...ENGINE_TEXT.titles, ...ENGINE_TEXT.shortTitles, coolant: "COOL" },
  },

  field: {
    title: "FUEL",
    estimateTitle: "FUEL EST",
    tanksTitle: "TANKS EST",
    lowTitle: "FUEL LOW",
    unknownTank: "WHICH TANK?",
    /** Above a time, "LEFT" alone would read as the time that is left. */
    formatTank: (tankName: string) =>
      tankName.length > MAX_SUFFIXED_NAME_LENGTH || TANK_WORD.test(tankName)
        ? tankName
        : `${tankName.toUpperCase()} TANK`,
    check: "CHECK",
    toReserve: "TO RES",
  },

  /** A newline marks where the alert slot can wrap a text. */
  alerts: {
    switchTank: "SWITCH\nTANK EST",
    checkFuel: "CHECK\nFUEL EST",
    reserveReached: "FUEL EST\nAT RESERVE",
    feedLow: "FUEL LOW\nEST",
    formatTankLow: (tankName: string) => `${tankName.toUpperCase()}\nFUEL LOW EST`,
  },

  accessibility: {
    field: "Fuel estimate",
    timeToReserve: "Estimated time to reserve",
    unconfirmed: "unconfirmed",
    unknown: "unknown",
    feeding: "feeding",
    low: "low",
    formatTankLabel: (tankName: string) => `${tankName} tank estimate`,
    formatTimeToReserve: (time: string) => `${time} to reserve`,
    formatFeed: (tankName: string) => `${tankName} tank feeding`,
  },

  storage: {
    formatRecordName: (aircraftName: string) => `the fuel estimate of ${aircraftName}`,
    entryFailure: "Could not save the fuel. Check this device's free space and try again.",
    updateFailure: "Could not save the fuel estimate. If KitGlass restarts, set the fuel again.",
  },
} as const;
