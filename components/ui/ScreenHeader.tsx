import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { DemoWatermark } from "@/components/ui/DemoWatermark";
import { IconButton } from "@/components/ui/IconButton";
import { useContentMargin } from "@/components/ui/useContentMargin";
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
  const { insets, isTablet } = useViewport();
  const margin = useContentMargin(isTablet ? GAPS.xl : GAPS.md);
  const padding = isTablet ? GAPS.lg : GAPS.sm;
  return (
    <View
      style={[
        styles.header,
        { paddingTop: insets.top + padding, paddingBottom: padding, paddingHorizontal: margin },
      ]}
    >
      <IconButton
        accessibilityLabel={isSheet ? COMMON_TEXT.close : COMMON_TEXT.back}
        icon={isSheet ? "close" : "arrow-back"}
        onPress={onBack}
      />
      <AppText
        numberOfLines={1}
        role="heading"
        style={styles.title}
        variant={isTablet ? "largeTitle" : "title"}
      >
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
  },
  title: { flex: 1 },
});
