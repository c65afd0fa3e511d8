import { StyleSheet } from "react-native";
import { AppIcon } from "@/components/ui/AppIcon";
import { AppPressable } from "@/components/ui/AppPressable";
import { InstrumentText } from "@/components/ui/InstrumentText";
import { PRESSED_STYLE } from "@/constants/controlStates";
import { GAPS } from "@/constants/layout";
import { ENGINE_TEXT } from "@/i18n/engineText";
import type { Rect } from "@/types/geometry";
import { getAbsoluteStyle } from "@/utils/geometry";

interface NoTanksPromptProps {
  rect: Rect;
  scale: number;
  onEditTanks: () => void;
}

/** Fills the empty fuel card with a link to the tanks editor. */
export function NoTanksPrompt({ rect, scale, onEditTanks }: NoTanksPromptProps) {
  return (
    <AppPressable
      aria-label={ENGINE_TEXT.addTanks}
      onPress={onEditTanks}
      role="button"
      style={({ pressed }) => [
        styles.prompt,
        getAbsoluteStyle(rect, scale),
        pressed && PRESSED_STYLE,
      ]}
    >
      <AppIcon name="add-circle-outline" size={40 * scale} />
      <InstrumentText color="accent" size={16 * scale}>
        {ENGINE_TEXT.addTanks}
      </InstrumentText>
      <InstrumentText color="secondaryText" size={13 * scale} weight="medium">
        {ENGINE_TEXT.noTanks}
      </InstrumentText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  prompt: { alignItems: "center", justifyContent: "center", gap: GAPS.xs, paddingBottom: GAPS.lg },
});
