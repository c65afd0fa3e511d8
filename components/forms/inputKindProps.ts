import { Platform, type TextInputProps } from "react-native";
import type { InputKind } from "@/domain/aircraft/formFields";

/** On iOS a `returnKeyType` adds a toolbar to a number pad, which leaves no room for the field. */
const NUMBER_PAD_PROPS = Platform.select({ ios: { returnKeyType: undefined } });

export const INPUT_KIND_PROPS: Record<InputKind, TextInputProps> = {
  words: { autoCapitalize: "words" },
  uppercase: { autoCapitalize: "characters" },
  integer: { keyboardType: "number-pad", ...NUMBER_PAD_PROPS },
  decimal: { keyboardType: "decimal-pad", ...NUMBER_PAD_PROPS },
  // No iOS number pad has a minus sign.
  signedDecimal: {
    keyboardType: Platform.select({ ios: "numbers-and-punctuation", default: "numeric" }),
  },
};
