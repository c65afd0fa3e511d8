import { Overlay } from "@gluestack-ui/overlay";
import { type ReactNode, useEffect } from "react";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";
import { AppPressable } from "@/components/ui/AppPressable";
import { AppText } from "@/components/ui/AppText";
import { Panel } from "@/components/ui/Panel";
import { CORNER_RADII, GAPS } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";
import { useViewport } from "@/hooks/useViewport";
import { COMMON_TEXT } from "@/i18n/commonText";

interface AppDialogProps {
  title: string;
  /** Called for a tap outside the dialog and for the Android back button. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * Open while mounted. It renders through the overlay portal, because a native `Modal` would cover
 * the toast; `children` therefore have the app and palette contexts but not those of the route.
 */
export function AppDialog({ title, onClose, children }: AppDialogProps) {
  const palette = usePalette();
  const paddingBottom = Math.max(useViewport().insets.bottom, GAPS.md);
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Overlay isOpen onRequestClose={onClose}>
      <View aria-modal style={[styles.backdrop, { backgroundColor: palette.scrim, paddingBottom }]}>
        <AppPressable
          aria-label={COMMON_TEXT.close}
          onPress={onClose}
          role="button"
          style={StyleSheet.absoluteFill}
        />
        <Panel aria-label={title} role="dialog" style={styles.dialog} topFill="raisedPanel">
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {children}
          </ScrollView>
        </Panel>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: "center", justifyContent: "center", padding: GAPS.md },
  dialog: { width: "100%", maxWidth: 480, maxHeight: "100%", borderRadius: CORNER_RADII.dialog },
  content: { gap: GAPS.md, paddingHorizontal: GAPS.xl, paddingVertical: GAPS.lg },
});
