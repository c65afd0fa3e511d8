import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { AppLogo } from "@/components/settings/AppLogo";
import { NoticeList } from "@/components/settings/NoticeList";
import { useColumnLayout } from "@/components/settings/useColumnLayout";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppIcon } from "@/components/ui/AppIcon";
import { AppText } from "@/components/ui/AppText";
import { Panel } from "@/components/ui/Panel";
import { useContentMargin } from "@/components/ui/useContentMargin";
import { CORNER_RADII, GAPS, TOUCH_TARGETS } from "@/constants/layout";
import { useAppContext } from "@/hooks/useAppContext";
import { usePreferences } from "@/hooks/usePreferences";
import { useViewport } from "@/hooks/useViewport";
import { COMMON_TEXT } from "@/i18n/commonText";
import { NOTICE_TEXT } from "@/i18n/settingsText";

/** A tablet window with a side of this many points uses the larger logo and spacing. */
const LARGE_WINDOW_MIN_LONGER_SIDE = 900;

const SPACINGS = {
  compact: { padding: GAPS.md, gap: GAPS.sm },
  regular: { padding: GAPS.lg, gap: GAPS.md },
  large: { padding: GAPS.xxl, gap: GAPS.xl },
};

function Branding({ isLargeWindow }: { isLargeWindow: boolean }) {
  return (
    <View style={styles.branding}>
      <AppLogo size={isLargeWindow ? 208 : 136} />
      <AppText role="heading" style={styles.appName} variant="display">
        {COMMON_TEXT.appName}
      </AppText>
      <AppText
        color="secondaryText"
        style={styles.tagline}
        variant={isLargeWindow ? "body" : "caption"}
      >
        {NOTICE_TEXT.tagline}
      </AppText>
      <View style={styles.privacy}>
        <AppIcon name="shield-checkmark-outline" size={18} />
        <AppText color="accent" style={styles.privacyText} variant="caption">
          {NOTICE_TEXT.privacy}
        </AppText>
      </View>
    </View>
  );
}

/** The button stays below the notice, which scrolls only at very large text sizes. */
function NoticePanel({ isLargeWindow }: { isLargeWindow: boolean }) {
  const { clock, flightSource } = useAppContext().services;
  const updateSettings = usePreferences((state) => state.updateSettings);
  const phoneSpacing = useWindowDimensions().fontScale > 1 ? SPACINGS.compact : SPACINGS.regular;
  const { padding, gap } = isLargeWindow ? SPACINGS.large : phoneSpacing;

  async function acceptNotice() {
    await updateSettings({ disclaimerAcceptedAt: new Date(clock.getEpochMs()).toISOString() });
    await flightSource.requestLocationPermission();
  }

  return (
    <Panel style={styles.panel}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={{ padding, gap }}
        persistentScrollbar
      >
        <AppText role="heading" variant="title">
          {NOTICE_TEXT.title}
        </AppText>
        <NoticeList />
      </ScrollView>
      <ActionButton
        label={NOTICE_TEXT.accept}
        onPress={acceptNotice}
        style={[styles.acceptButton, { margin: padding, marginTop: 0 }]}
        variant="primary"
      />
    </Panel>
  );
}

export function FirstLaunchPage() {
  const { width, height, insets, isTablet } = useViewport();
  const { isLandscape, gap } = useColumnLayout();
  const paddingHorizontal = useContentMargin(gap);
  const { fontScale } = useWindowDimensions();
  const isLargeWindow = isTablet && Math.max(width, height) >= LARGE_WINDOW_MIN_LONGER_SIDE;
  return (
    <View
      style={[
        styles.page,
        isLandscape && styles.landscapePage,
        { paddingHorizontal, paddingTop: insets.top + gap, paddingBottom: insets.bottom + gap },
      ]}
    >
      <View style={isLandscape && styles.brandingColumn}>
        <Branding isLargeWindow={isLargeWindow} />
      </View>
      {/* The area of the notice grows with the square of the text size. */}
      <View
        style={isLandscape ? [styles.noticeColumn, { flex: 3 * fontScale ** 2 }] : styles.noticeRow}
      >
        <NoticePanel isLargeWindow={isLargeWindow} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: "center", gap: GAPS.xxl },
  landscapePage: { flexDirection: "row", gap: GAPS.md },
  brandingColumn: { flex: 2, maxWidth: 440, justifyContent: "center" },
  noticeColumn: { maxWidth: 540, justifyContent: "center" },
  noticeRow: { flexShrink: 1, width: "100%", maxWidth: 620, alignSelf: "center" },
  branding: { alignItems: "center", gap: GAPS.xs },
  appName: { marginTop: GAPS.md },
  tagline: { textAlign: "center" },
  privacy: { flexDirection: "row", alignItems: "center", gap: GAPS.sm, marginTop: GAPS.lg },
  privacyText: { flexShrink: 1 },
  panel: { flexShrink: 1, overflow: "hidden", borderRadius: CORNER_RADII.dialog },
  acceptButton: { minHeight: TOUCH_TARGETS.inFlight },
});
