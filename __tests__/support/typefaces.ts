import { readFileSync } from "node:fs";
import { Skia } from "@shopify/react-native-skia";

function readTypeface(weightName) {
  const fontPath = require.resolve(
    `@expo-google-fonts/roboto/${weightName}/Roboto_${weightName}.ttf`
  );
  return Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(readFileSync(fontPath)));
}

export const TYPEFACES = { medium: readTypeface("500Medium"), bold: readTypeface("700Bold") };
