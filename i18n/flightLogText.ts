function formatFlightCount(count: number): string {
  return count === 1 ? "1 flight" : `${count.toLocaleString("en-US")} flights`;
}

export const CALENDAR_TEXT = {
  weekdays: ["Sunday", "Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday"],
  months: [
    "January",
    "February",
    "March",
    "April",
    "May",
    "June",
    "July",
    "August",
    "September",
    "October",
    "November",
    "December",
  ],
} as const;

export const FLIGHT_LOG_TEXT = {
  title: "Flights",
  recordName: "the flight log",
  formatFlightCount,
  formatFlightNumber: (flightNumber: number) => `Flight ${flightNumber}`,
  formatHours: (hours: string) => `${hours} h`,
  hourSymbol: "h",
  totalHours: "h total",
  unknown: "not recorded",
  unreadLabel: "Could not read",
  formatGoal: (goalHours: string) => `of ${goalHours} h`,
  formatRemaining: (hours: string) => `${hours} h to go`,
  formatPriorHours: (hours: string) => `Includes ${hours} h before KitGlass`,
  testPhase: "Test phase",
  goalReached: "Goal reached",
  goal: "Goal",
  export: "Export",

  takeoff: "Take-off",
  firstSeen: "First seen",
  duration: "Duration",
  landing: "Landing",
  lastSeen: "Last seen",
  maxAltitude: "Highest GPS alt",
  maxGroundSpeed: "Highest GS",
  fuelUsed: "Fuel used est",
  loadFactorRange: "G range",
  rangeSeparator: "to",
  totalAfterFlight: "Total after this flight",
  altitudeSymbol: "ft",
  correct: "Correct",
  correctLabel: "Correct duration",
  delete: "Delete",
  deleteLabel: "Delete flight",
  unobservedNotes: {
    takeoff: "Take-off not seen",
    landing: "Landing not seen",
    both: "Take-off and landing not seen",
  },
  formatUnobservedAdvice: (note: string) => `${note}, so it may be longer.`,
  formatCorrection: (recordedDuration: string) => `Corrected from ${recordedDuration}`,
  formatDeleteTitle: (flightNumber: number) => `Delete flight ${flightNumber}?`,
  formatDeleteDetail: (date: string, duration: string) =>
    `${date}, ${duration}. Its time comes off the total. This cannot be undone.`,
  /** `count` is null while the log is unread. */
  formatAircraftDeletion(count: number | null) {
    if (count === 0) {
      return "Its V-speeds, engine limits, tanks and fuel are deleted too. This cannot be undone.";
    }
    const flights = count === null ? "flights" : formatFlightCount(count);
    return `Its ${flights}, V-speeds, engine limits, tanks and fuel are deleted too. This cannot be undone.`;
  },

  empty: {
    title: "No flights yet",
    detail:
      "Fly with KitGlass open and this aircraft active. Each flight appears here after you land. Hours flown before go under Goal.",
  },
  unread: {
    title: "Could not read the flights",
    detail: "They are still on this device, and nothing replaces them.",
  },
  loading: "Reading flights",
  formatDamaged: (year: number) => ({
    title: `The flights of ${year} are damaged`,
    detail: `They cannot be shown or exported, and new flights of ${year} wait until you delete them.`,
  }),
  deleteDamaged: "Delete damaged flights",
  formatDeleteDamaged: (year: number) => ({
    title: `Delete the flights of ${year}?`,
    detail:
      "Their time comes off the total. You can add it back under Goal, as hours flown before.",
  }),
  formatFull: (maxCount: number) => ({
    title: "The flight log is full",
    detail: `It holds ${formatFlightCount(maxCount)} for all aircraft together. Export, then delete some. New flights wait until there is room.`,
  }),
  formatWaiting: (count: number) => ({
    title: `${formatFlightCount(count)} not logged yet`,
    detail: "KitGlass tries again at each launch and each landing.",
  }),
  noAircraftToast: "This flight was not logged. Select an aircraft in Settings before you fly.",
  blockedToasts: {
    logFull: "The flight log is full. Your flight waits until you delete an old one.",
    storageFailure: "Could not log your flight yet. Open Flights to try again.",
  },
  failures: {
    read: "Still could not read the flights.",
    delete: "Could not delete the flight. Try again.",
    deleteDamaged: "Could not delete the damaged flights. Try again.",
    duration: "Could not save the duration. Try again.",
    hours: "Could not save the hours. Try again.",
    export: "Could not export the flights. Try again.",
  },
} as const;

export const HOURS_FORM_TEXT = {
  formatTitle: (aircraftName: string) => `Hours · ${aircraftName}`,
  heading: "Test phase and total",
  fields: {
    goalHours: { name: "Test-phase goal", label: "Test-phase goal", placeholder: "None" },
    priorHours: {
      name: "Hours flown before KitGlass",
      label: "Flown before KitGlass",
      placeholder: "None",
    },
  },
  note: "Your operating limitations state the goal. Hours flown before count towards it.",
} as const;

export const DURATION_FORM_TEXT = {
  formatTitle: (flightNumber: number) => `Duration · Flight ${flightNumber}`,
  fields: {
    hours: { name: "Hours", label: "Hours", placeholder: "0" },
    minutes: { name: "Minutes", label: "Minutes", placeholder: "0" },
  },
  formatRecorded: (duration: string, start: string, end: string) =>
    `KitGlass recorded ${duration}, from ${start} to ${end}.`,
  useRecorded: "Use recorded",
  formatRange: (maxHours: number) => `The duration must be from 1 minute to ${maxHours} hours.`,
} as const;

export const FLIGHT_CSV_TEXT = {
  fileNamePrefix: "KitGlass flights",
  formatColumns: (speedSymbol: string, volumeSymbol: string) => [
    "Aircraft",
    "Registration",
    "Flight",
    "Date (local)",
    "Take-off (local)",
    "Landing (local)",
    "Take-off (UTC)",
    "Duration (min)",
    "Duration (h)",
    "Highest GPS altitude (ft)",
    `Highest groundspeed (${speedSymbol})`,
    "Lowest G",
    "Highest G",
    `Fuel used, estimated (${volumeSymbol})`,
    "Notes",
  ],
} as const;
