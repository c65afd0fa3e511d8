import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { DemoWatermark } from "@/components/ui/DemoWatermark";
import { IconButton } from "@/components/ui/IconButton";
import { GAPS } from "@/constants/layout";
import { useViewport } from "@/hooks/useViewport";
import { COMMON_TEXT } from "@/i18n/commonText";

interface ScreenHeaderProps {
  title: string;
  onBack: () => void;
  /** A sheet has a Close button in place of Back. */
  isSheet?: boolean;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({ title, onBack, isSheet = false, children }: ScreenHeaderProps) {
  const { insets } = useViewport();
  return (
    <View
      style={[
        styles.header,
        {
          paddingTop: insets.top + GAPS.sm,
          paddingLeft: Math.max(insets.left, GAPS.md),
          paddingRight: Math.max(insets.right, GAPS.md),
        },
      ]}
    >
      <IconButton
        accessibilityLabel={isSheet ? COMMON_TEXT.close : COMMON_TEXT.back}
        icon={isSheet ? "close" : "arrow-back"}
        onPress={onBack}
      />
      <AppText numberOfLines={1} role="heading" style={styles.title} variant="title">
        {title}
      </AppText>
      <DemoWatermark size={22} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: GAPS.sm,
    paddingBottom: GAPS.sm,
  },
  title: { flex: 1 },
});
