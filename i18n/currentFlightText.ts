export const CURRENT_FLIGHT_TEXT = {
  recordName: "your last flight",
  writeFailure: "Could not save this flight. Its time will be lost if KitGlass closes.",
};

export const DEMO_GUARD_TEXT = {
  title: "Start the demo while moving?",
  detail:
    "Simulated values will replace your attitude, speed, altitude and engine data, and no alert will sound.",
  cancelLabel: "Keep live data",
  confirmLabel: "Start demo",
};
