const PROBLEM_SUBJECTS = {
  limits: "Engine limits",
  tanks: "Tanks",
  both: "Engine limits and tanks",
  capacity: "Tank capacity",
} as const;

const PROBLEM_LABELS = {
  absent: "Not set",
  incomplete: "Not set",
  rejected: "Could not be read",
  corrupt: "Damaged",
} as const;

export type RecordProblem = keyof typeof PROBLEM_LABELS;

export const SETTINGS_TEXT = {
  aircraft: {
    heading: "Aircraft",
    active: "Active",
    create: "Create aircraft",
    emptyTitle: "No aircraft yet",
    emptyDetail:
      "Enter the V-speeds from your flight manual to put your own colour bands on the speed tape.",
    noneActive: "Tap an aircraft to make it active.",
    formatCylinderCount: (count: number) => (count === 1 ? "1 cylinder" : `${count} cylinders`),
    formatProblem: (subject: keyof typeof PROBLEM_SUBJECTS, problem: RecordProblem) =>
      `${PROBLEM_SUBJECTS[subject]} ${PROBLEM_LABELS[problem].toLowerCase()}`,
    problemLabels: PROBLEM_LABELS,
    unnamed: "Unnamed aircraft",
    unreadableDetail: "Unreadable: its saved data is damaged. Delete it and create it again.",
    formatDeleteLabel: (aircraftName: string) => `Delete ${aircraftName}`,
    deleteUnreadableDetail:
      "Its engine limits, tanks, fuel and flights are deleted too. This cannot be undone.",
    speedNames: { vs0: "Vs0", vs1: "Vs1", vfe: "Vfe", vno: "Vno", vne: "Vne" },
    editors: {
      profile: { shortLabel: "Speeds", label: "Edit aircraft" },
      limits: { shortLabel: "Engine", label: "Edit engine limits" },
      tanks: { shortLabel: "Tanks", label: "Edit tanks" },
    },
    formatMenuLabel: (aircraftName: string) => `Options for ${aircraftName}`,
    duplicate: "Duplicate",
    delete: "Delete",
    formatDeleteTitle: (aircraftName: string) => `Delete ${aircraftName}?`,
  },
  display: {
    heading: "Display",
    speed: "Speed",
    theme: "Theme",
    themes: { day: "Day", dark: "Dark", night: "Night" },
    trackReference: "Track reference",
    trackReferences: { magnetic: "Mag", true: "True" },
    demoMode: "Demo mode",
    demoModeDetail: "Plays a simulated flight",
    demoBanner: "Simulated flight. GPS is ignored.",
  },
  sensors: {
    heading: "Sensors",
    attitudeLevel: "Attitude level",
    noOffset: "Set for an upright mount",
    formatOffset: (pitch: string, roll: string) => `Pitch ${pitch}° · roll ${roll}°`,
    reset: "Reset",
  },
  engineUnits: {
    heading: "Engine units",
    temperature: "Temperature",
    pressure: "Pressure",
    volume: "Fuel",
  },
} as const;

export const NOTICE_TEXT = {
  title: "Before you fly",
  tagline: "A glass cockpit for the plane you built",
  accept: "I understand",
  supplemental: {
    title: "Supplemental display only",
    detail: "KitGlass is not a certified instrument and is not for IFR primary use.",
  },
  gps: {
    title: "GPS speed and altitude",
    detail: "Groundspeed is not airspeed, and GPS altitude differs from your altimeter.",
  },
  attitude: {
    title: "Attitude can drift in sustained turns",
    detail:
      "It needs a firm mount, levelled in your aircraft. On a yoke, bank reads wrong in a slip.",
  },
  privacy: "Works offline and collects no data.",
} as const;

export const SENSOR_SOURCE_TEXT = {
  title: "Sensor source",
  sourceHeading: "Engine data",
  sources: {
    none: { title: "None", shortTitle: "None", detail: "Fly with the flight display alone" },
    module: {
      title: "External module",
      shortTitle: "Module",
      detail: "RPM, oil, fuel and temperatures",
    },
  },
  statusHeading: "Status",
  connection: "Connection",
  connected: "Connected",
  notConnected: "Not connected",
  lastFrame: "Last frame",
  ignoredInDemo: "Ignored in demo mode",
  comingSoon: "Coming soon",
  comingSoonDetail:
    "The external module for your engine's sensors is not available yet. The flight display works without it, and demo mode shows the engine panel in action.",
} as const;
