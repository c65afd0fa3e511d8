import type { ThemeName } from "@/types/settings";

/** Colours of the parts that sit on the horizon or on a black readout, which no theme changes. */
const OVERLAY_COLORS = {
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
  textOnWarning: "#FFFFFF",
  scrim: "#000000A6",
};

const DARK_PALETTE = {
  ...OVERLAY_COLORS,
  screen: "#070C12",
  panel: "#101923",
  raisedPanel: "#182430",
  outline: "#2A3A4A",
  gaugeTrack: "#2A3A4A",
  primaryText: "#F5F8FB",
  secondaryText: "#A3B2C0",
  staleText: "#8B97A3",
  accent: "#5CCBFF",
  accentPanel: "#102A3C",
  textOnAccent: "#04121C",
  guidance: "#FF6BF2",
  normalBand: "#22C95A",
  cautionBand: "#FFD21F",
  warningBand: "#F0322B",
  normalText: "#4BE382",
  cautionText: "#FFD21F",
  warningText: "#FF6B63",
  warningFill: "#D41F19",
  tapeBackground: "#040A12CC",
  skyZenith: "#06307F",
  skyHorizon: "#1763C9",
  groundHorizon: "#74461A",
  groundNadir: "#35200C",
};

export type Palette = typeof DARK_PALETTE;
export type ColorName = keyof Palette;

const DAY_PALETTE: Palette = {
  ...OVERLAY_COLORS,
  screen: "#FFFFFF",
  panel: "#F1F5F9",
  raisedPanel: "#E3EBF2",
  outline: "#B4C2CE",
  gaugeTrack: "#C5D0DA",
  primaryText: "#05090D",
  secondaryText: "#3F4C58",
  staleText: "#5C6772",
  accent: "#005A9E",
  accentPanel: "#DCEEFB",
  textOnAccent: "#FFFFFF",
  guidance: "#A3009A",
  normalBand: "#00993A",
  cautionBand: "#F2B200",
  warningBand: "#D10F0A",
  normalText: "#00652A",
  cautionText: "#6E4A00",
  warningText: "#B00B07",
  warningFill: "#C40D08",
  tapeBackground: "#FFFFFFEB",
  skyZenith: "#0A56D6",
  skyHorizon: "#2A86F5",
  groundHorizon: "#8F5516",
  groundNadir: "#5E360C",
};

export const PALETTES: Record<ThemeName, Palette> = {
  dark: DARK_PALETTE,
  day: DAY_PALETTE,
};
