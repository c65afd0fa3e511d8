import { View } from "react-native";
import { OUTLINE_WIDTH } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";

/** A horizontal line between the rows of a panel. */
export function Divider() {
  return <View style={{ height: OUTLINE_WIDTH, backgroundColor: usePalette().divider }} />;
}
