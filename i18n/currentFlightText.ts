export const CURRENT_FLIGHT_TEXT = {
  recordName: "your last flight",
  writeFailure: "Could not save this flight. Its time will be lost if KitGlass closes.",
};
