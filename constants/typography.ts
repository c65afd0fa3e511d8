import type { FontWeightName } from "@/types/fonts";

export const FONT_FAMILIES: Record<FontWeightName, string> = {
  medium: "Roboto_500Medium",
  bold: "Roboto_700Bold",
};

export const TEXT_VARIANTS = {
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: 36, letterSpacing: -0.5 },
  largeNumeral: { fontFamily: FONT_FAMILIES.bold, fontSize: 28 },
  largeTitle: { fontFamily: FONT_FAMILIES.bold, fontSize: 30, letterSpacing: -0.3 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 22 },
  numeral: { fontFamily: FONT_FAMILIES.bold, fontSize: 22 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 18 },
  label: { fontFamily: FONT_FAMILIES.bold, fontSize: 16 },
  body: { fontFamily: FONT_FAMILIES.medium, fontSize: 16 },
  caption: { fontFamily: FONT_FAMILIES.medium, fontSize: 14 },
  overline: {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 12,
    letterSpacing: 0.8,
    textTransform: "uppercase",
  },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;
