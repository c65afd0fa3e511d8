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
  /** Whether the tanks are absent because their record could not be read. */
  isUnread: boolean;
  rect: Rect;
  scale: number;
  onEditTanks: () => void;
}

/** Fills the empty fuel card with a link to the tanks editor. */
export function NoTanksPrompt({ isUnread, rect, scale, onEditTanks }: NoTanksPromptProps) {
  const text = isUnread ? ENGINE_TEXT.unreadTanks : ENGINE_TEXT.noTanks;
  return (
    <AppPressable
      aria-label={text.action}
      onPress={onEditTanks}
      role="button"
      style={({ pressed }) => [
        styles.prompt,
        getAbsoluteStyle(rect, scale),
        pressed && PRESSED_STYLE,
      ]}
    >
      <AppIcon name={isUnread ? "alert-circle-outline" : "add-circle-outline"} size={40 * scale} />
      <InstrumentText color="accent" size={16 * scale}>
        {text.action}
      </InstrumentText>
      <InstrumentText color="secondaryText" size={13 * scale} weight="medium">
        {text.detail}
      </InstrumentText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  prompt: { alignItems: "center", justifyContent: "center", gap: GAPS.xs, paddingBottom: GAPS.lg },
});
