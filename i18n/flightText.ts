/** Drawn on the UI thread, so it holds strings only. */
export const INSTRUMENT_TEXT = {
  groundSpeed: "GS",
  unresolvedSpeed: "±0",
  altitude: "GPS ALT",
  altitudeDeviations: { high: "ALT HIGH", low: "ALT LOW" },
  feet: "FT",
  verticalSpeed: "VS",
  verticalSpeedWithUnit: "VS · FPM",
  flightTime: "FLIGHT",
  track: "TRK",
  course: "COURSE",
  referenceLetters: { magnetic: "M", true: "T" },
  turnCues: { left: "TURN L", right: "TURN R", onCourse: "ON COURSE" },
  loadFactorUnit: "G",
  loadFactorPeak: "PEAK",
} as const;

export const CARDINAL_LETTERS: Record<number, string> = { 0: "N", 90: "E", 180: "S", 270: "W" };

export const FLIGHT_TEXT = {
  noAircraftDetail: "Its V-speeds draw the colour bands on the speed tape.",
  chips: { none: "NO GPS", stale: "DEGRADED", poor: "DEGRADED", good: "GPS OK", demo: "DEMO" },
  formatFixAge: (ageS: number) =>
    ageS < 100 ? `${ageS} s old` : `${Math.floor(ageS / 60)} min old`,
  driftWarning: "ATT MAY DRIFT",
  attitudeFlags: {
    aligning: { title: "ALIGNING", detail: "Hold steady, wings level" },
    failed: { title: "ATT FAIL", detail: "No reliable motion data" },
  },
  banners: {
    demo: { title: "Demo is on", detail: "GPS is ignored." },
    granted: { title: "Searching for GPS", detail: "The device needs a clear view of the sky." },
    undetermined: { title: "KitGlass needs location", detail: "For speed, altitude and track." },
    denied: { title: "Location is not allowed", detail: "Speed, altitude and track need it." },
    approximate: { title: "Precise location is off", detail: "Speed, altitude and track need it." },
    servicesOff: { title: "Location services are off", detail: "Turn them on for this device." },
  },
  allowLocation: "Allow location",
  openSystemSettings: "Open settings",
  keepDemo: "Keep demo",
  exitDemo: "Exit demo",
  level: {
    action: "Level the horizon",
    progress: "Hold to level",
  },
} as const;

export const SPOKEN_FLIGHT_TEXT = {
  labels: {
    attitude: "Attitude",
    speed: "Groundspeed",
    altitude: "GPS altitude",
    verticalSpeed: "Vertical speed",
    track: "Track",
    course: "Course",
    turnCue: "Turn cue",
    slip: "Slip ball",
    standardRateBank: "Standard-rate bank",
    flightTime: "Flight time",
    loadFactor: "G-meter",
  },
  hints: {
    speed: "Switches between knots and MPH",
    altitude: "Sets the altitude bug",
    course: "Opens the course dial",
    engineAlert: "Opens the engine panel",
    demoChip: "Offers to exit the demo",
  },
  speedUnits: { kt: "knots", mph: "MPH" },
  references: { magnetic: "magnetic", true: "true" },
  left: "left",
  right: "right",
  up: "up",
  down: "down",
  centred: "centred",
  unreliable: "unreliable",
  formatPitch: (angle: string) => `pitch ${angle}`,
  formatBank: (angle: string) => `bank ${angle}`,
  formatFeet: (altitude: string) => `${altitude} feet`,
  formatBug: (altitude: string) => `bug ${altitude}`,
  formatFeetPerMinute: (rate: string) => `${rate} feet per minute`,
  formatNeedle: (deflection: string) => `needle ${deflection}`,
  formatLoadFactor: (current: string, peak: string) => `${current} G, peak ${peak}`,
} as const;
