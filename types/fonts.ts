import type { SkTypeface } from "@shopify/react-native-skia";

export type FontWeightName = "medium" | "bold";

export type InstrumentTypefaces = Record<FontWeightName, SkTypeface>;
