import type { VolumeUnit } from "@/types/settings";

const VOLUME_SYMBOLS: Record<VolumeUnit, string> = { litre: "L", usGallon: "gal" };

export const FUEL_TEXT = {
  volumeSymbols: VOLUME_SYMBOLS,
  formatFlowSymbol: (unit: VolumeUnit) => `${VOLUME_SYMBOLS[unit]}/h`,
  estimate: "EST",
  setFuel: "Set fuel",
  confirm: "Confirm",
  timeToReserve: "TIME TO RESERVE",
  timeUnit: "h:min",
  minutes: "min",
  total: "TOTAL EST",
  burnRate: "BURN RATE",
  timeOnTank: "ON THIS TANK",
  burnTime: "RUNNING",
  reserveReached: "RESERVE REACHED",
  notBurning: "Counts from taxi",
  formatBeforeReserve: (volume: string) => `${volume} before reserve`,
  formatReserve: (reserveMin: number, volume: string) => `Reserve ${reserveMin} min · ${volume}`,
  formatFlightAircraft: (aircraftName: string) => `This flight: ${aircraftName}`,

  tank: {
    feeding: "FEEDING",
    low: "LOW",
    empty: "EMPTY",
    switchDue: "SWITCH TANK",
    withOthers: "All tanks together",
    askFeed: "Which tank feeds?",
    selectFeed: "This one feeds",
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
      missedLanding: "KitGlass did not see the last landing, so it counted until now.",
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
      detail:
        "Enter your fuel and cruise burn. KitGlass counts down to your reserve from the moment you taxi. It is a timer, not a gauge.",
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
      title: "Could not read the fuel estimate",
      detail: "It is still stored, but no fuel is being counted.",
      action: "Try again",
    },
    corrupt: {
      title: "Could not read the fuel estimate",
      detail: "The stored estimate is damaged. Check your tanks and set the fuel again.",
    },
    tankNotSet: "not set",
    tankWithoutCapacity: "set capacity",
  },

  banner: {
    title: "No engine data",
    sensorSource: "Sensor source",
    comingSoon: "Coming soon",
    moduleComingSoon: "Module: Coming soon",
    notConnected: "Not connected",
    setLimits: "Set limits",
    limitsUnread: "Limits unread",
    lastWarning: "Last seen",
    gaugeTitles: {
      rpm: { full: "RPM", short: "RPM" },
      oilPress: { full: "OIL PRESS", short: "OIL P" },
      oilTemp: { full: "OIL TEMP", short: "OIL T" },
      coolant: { full: "COOLANT", short: "COOL" },
      fuelFlow: { full: "FLOW", short: "FLOW" },
      egt: { full: "EGT", short: "EGT" },
      cht: { full: "CHT", short: "CHT" },
    },
  },

  field: {
    title: "FUEL",
    estimateTitle: "FUEL EST",
    tanksTitle: "TANKS EST",
    unknownTank: "TANK?",
    check: "CHECK",
  },

  alerts: {
    switchTank: "SWITCH TANK EST",
    reserveReached: "FUEL RESERVE EST",
    feedLow: "FUEL LOW EST",
    formatTankLow: (tankName: string) => `${tankName.toUpperCase()} FUEL LOW EST`,
  },

  accessibility: {
    field: "Fuel estimate",
    timeToReserve: "Estimated time to reserve",
    total: "Estimated total fuel",
    burnRate: "Burn rate",
    timeOnTank: "Time on this tank",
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
