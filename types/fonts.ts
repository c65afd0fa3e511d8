import type { SkTypeface } from "@shopify/react-native-skia";
import type { FontWeightName } from "@/constants/typography";

export type InstrumentTypefaces = Record<FontWeightName, SkTypeface>;
