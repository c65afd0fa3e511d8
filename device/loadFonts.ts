import Ionicons from "@expo/vector-icons/Ionicons";
import { Roboto_500Medium } from "@expo-google-fonts/roboto/500Medium";
import { Roboto_700Bold } from "@expo-google-fonts/roboto/700Bold";
import { loadData, Skia, type SkTypeface } from "@shopify/react-native-skia";
import { loadAsync } from "expo-font";
import { FONT_FAMILIES } from "@/constants/typography";
import type { InstrumentTypefaces } from "@/types/fonts";

async function loadTypeface(fontAsset: number): Promise<SkTypeface> {
  const typeface = await loadData(fontAsset, (data) =>
    Skia.Typeface.MakeFreeTypeFaceFromData(data)
  );
  if (typeface === null) {
    throw new Error(`fontAsset must be a TrueType font, received asset ${fontAsset}`);
  }
  return typeface;
}

export async function loadFonts(): Promise<InstrumentTypefaces> {
  const [medium, bold] = await Promise.all([
    loadTypeface(Roboto_500Medium),
    loadTypeface(Roboto_700Bold),
    loadAsync({
      ...Ionicons.font,
      [FONT_FAMILIES.medium]: Roboto_500Medium,
      [FONT_FAMILIES.bold]: Roboto_700Bold,
    }),
  ]);
  return { medium, bold };
}
