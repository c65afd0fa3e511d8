export const ENGINE_TEXT = {
  warnings: {
    oilPressLow: "OIL PRESS LOW",
    oilPressHigh: "OIL PRESS HIGH",
    rpm: "RPM REDLINE",
    oilTemp: "OIL TEMP HIGH",
    coolant: "COOLANT HOT",
    cht: "CHT HIGH",
    egt: "EGT HIGH",
    tanks: "FUEL LOW",
  },
  formatTankWarning: (tankName: string) => `${tankName.toUpperCase()} FUEL LOW`,
} as const;
