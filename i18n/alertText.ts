/** A newline marks where the alert slot can wrap a text. */
export const ALERT_TEXT = {
  oilPressLow: "OIL PRESS\nLOW",
  oilPressHigh: "OIL PRESS\nHIGH",
  rpm: "RPM\nREDLINE",
  oilTemp: "OIL TEMP\nHIGH",
  coolant: "COOLANT\nHOT",
  cht: "CHT HIGH",
  egt: "EGT HIGH",
  fuelLow: "FUEL LOW",
  formatTankLow: (tankName: string) => `${tankName.toUpperCase()}\nFUEL LOW`,
  altitudeHigh: "ALT HIGH",
  altitudeLow: "ALT LOW",
  engineDataLost: "ENGINE\nDATA LOST",
  // "DEVICE" distinguishes it from the aircraft's battery.
  formatBatteryLow: (percent: number) => `DEVICE\nBATTERY ${percent}%`,
};

export const ALERT_SLOT_TEXT = {
  levels: { warning: "Warning", caution: "Caution" },
  acknowledged: "silenced",
  formatOtherCount: (otherCount: number) => `+${otherCount}`,
  formatAccessibilityCount: (otherCount: number) => `${otherCount} more`,
  hints: { engine: "Silences the alert and opens the engine panel", none: "Silences the alert" },
};

export const SILENCE_BUTTON_TEXT = {
  caption: "Tap to silence",
  formatLabel: (alertText: string) => `Silence ${alertText}`,
};

export const SOUND_TEXT = {
  heading: "Alerts",
  title: "Sound",
  detail: { on: "Plays in silent mode too", off: "Alerts show, but make no sound" },
  testTitle: "Test",
  formatTestLabel: (levelName: string) => `Test ${levelName.toLowerCase()} sound`,
  testFailure: "Could not play the sound. End any call and try again.",
};
