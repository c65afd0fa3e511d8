import {
  DARK_FLIGHT_COLORS,
  DAY_FLIGHT_COLORS,
  type FlightColors,
  NIGHT_FLIGHT_COLORS,
} from "@/constants/flightColors";
import {
  DARK_PAGE_COLORS,
  DAY_PAGE_COLORS,
  NIGHT_PAGE_COLORS,
  type PageColors,
} from "@/constants/pageColors";
import type { ThemeName } from "@/types/settings";

export type Palette = PageColors & FlightColors;
export type ColorName = keyof Palette;

/** In order of decreasing luminance. */
export const THEME_NAMES: readonly ThemeName[] = ["day", "dark", "night"];

export const PALETTES: Record<ThemeName, Palette> = {
  dark: { ...DARK_PAGE_COLORS, ...DARK_FLIGHT_COLORS },
  day: { ...DAY_PAGE_COLORS, ...DAY_FLIGHT_COLORS },
  night: { ...NIGHT_PAGE_COLORS, ...NIGHT_FLIGHT_COLORS },
};
