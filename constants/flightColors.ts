/** Colours of the flight display: the horizon and everything that lies over it. */

export const DARK_FLIGHT_COLORS = {
  overlayBackground: "#000000",
  overlayText: "#FFFFFF",
  overlaySecondaryText: "#A3B2C0",
  overlayStaleText: "#8B97A3",
  overlayAccent: "#5CCBFF",
  overlayGuidance: "#FF6BF2",
  overlayNormal: "#4BE382",
  overlayCaution: "#FFD21F",
  overlayOutline: "#FFFFFF59",
  aircraftSymbol: "#FFD21F",
  aircraftSymbolShade: "#B88F00",
  flapBand: "#FFFFFF",
  tapeBackground: "#040A12CC",
  skyZenith: "#06307F",
  skyHorizon: "#1763C9",
  groundHorizon: "#74461A",
  groundNadir: "#35200C",
};

export type FlightColors = typeof DARK_FLIGHT_COLORS;

export const DAY_FLIGHT_COLORS: FlightColors = {
  ...DARK_FLIGHT_COLORS,
  tapeBackground: "#FFFFFFEB",
  skyZenith: "#0A56D6",
  skyHorizon: "#2A86F5",
  groundHorizon: "#8F5516",
  groundNadir: "#5E360C",
};

export const NIGHT_FLIGHT_COLORS: FlightColors = {
  overlayBackground: "#000000",
  overlayText: "#9EA9B4",
  overlaySecondaryText: "#85919D",
  overlayStaleText: "#77828D",
  overlayAccent: "#3E97C0",
  overlayGuidance: "#BC5AB3",
  overlayNormal: "#35A05C",
  overlayCaution: "#C49A1A",
  overlayOutline: "#9AA6B233",
  aircraftSymbol: "#A88A1C",
  aircraftSymbolShade: "#705A0C",
  flapBand: "#8A949E",
  tapeBackground: "#000205C2",
  skyZenith: "#020714",
  skyHorizon: "#142A48",
  groundHorizon: "#2A1B0B",
  groundNadir: "#090502",
};
