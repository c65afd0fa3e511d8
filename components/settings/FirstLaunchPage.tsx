import { ScrollView, StyleSheet, View } from "react-native";
import { AppLogo } from "@/components/settings/AppLogo";
import { NoticeList } from "@/components/settings/NoticeList";
import { useColumnLayout } from "@/components/settings/useColumnLayout";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppIcon } from "@/components/ui/AppIcon";
import { AppText } from "@/components/ui/AppText";
import { Panel } from "@/components/ui/Panel";
import { CORNER_RADII, GAPS, TOUCH_TARGETS } from "@/constants/layout";
import { useAppContext } from "@/hooks/useAppContext";
import { usePreferences } from "@/hooks/usePreferences";
import { useViewport } from "@/hooks/useViewport";
import { COMMON_TEXT } from "@/i18n/commonText";
import { NOTICE_TEXT } from "@/i18n/settingsText";

/** A tablet window with a side of this many points has room for the larger logo and spacing. */
const LARGE_WINDOW_MIN_LONGER_SIDE = 900;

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

/** The button scrolls with the notice, so that it cannot be reached before the last item. */
function NoticePanel({ isLargeWindow }: { isLargeWindow: boolean }) {
  const { clock, flightSource } = useAppContext().services;
  const updateSettings = usePreferences((state) => state.updateSettings);

  async function acceptNotice() {
    await updateSettings({ disclaimerAcceptedAt: new Date(clock.getEpochMs()).toISOString() });
    await flightSource.requestLocationPermission();
  }

  return (
    <Panel style={styles.panel}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={isLargeWindow ? styles.largeNotice : styles.notice}
        persistentScrollbar
      >
        <AppText role="heading" variant="title">
          {NOTICE_TEXT.title}
        </AppText>
        <NoticeList />
        <ActionButton
          label={NOTICE_TEXT.accept}
          onPress={acceptNotice}
          style={styles.acceptButton}
          variant="primary"
        />
      </ScrollView>
    </Panel>
  );
}

export function FirstLaunchPage() {
  const { width, height, insets, isTablet } = useViewport();
  const { isLandscape, gap, horizontalPadding } = useColumnLayout();
  const isLargeWindow = isTablet && Math.max(width, height) >= LARGE_WINDOW_MIN_LONGER_SIDE;
  return (
    <View
      style={[
        styles.page,
        isLandscape && styles.landscapePage,
        horizontalPadding,
        { paddingTop: insets.top + gap, paddingBottom: insets.bottom + gap },
      ]}
    >
      <View style={isLandscape && styles.brandingColumn}>
        <Branding isLargeWindow={isLargeWindow} />
      </View>
      <View style={isLandscape ? styles.noticeColumn : styles.noticeRow}>
        <NoticePanel isLargeWindow={isLargeWindow} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: "center", gap: GAPS.xxl },
  landscapePage: { flexDirection: "row", gap: GAPS.md },
  brandingColumn: { flex: 2, maxWidth: 440, justifyContent: "center" },
  noticeColumn: { flex: 3, maxWidth: 540, justifyContent: "center" },
  noticeRow: { flexShrink: 1 },
  branding: { alignItems: "center", gap: GAPS.xs },
  appName: { marginTop: GAPS.md },
  tagline: { textAlign: "center" },
  privacy: { flexDirection: "row", alignItems: "center", gap: GAPS.sm, marginTop: GAPS.lg },
  privacyText: { flexShrink: 1 },
  panel: { flexShrink: 1, overflow: "hidden", borderRadius: CORNER_RADII.dialog },
  notice: { gap: GAPS.md, padding: GAPS.lg },
  largeNotice: { gap: GAPS.xl, padding: GAPS.xxl },
  acceptButton: { minHeight: TOUCH_TARGETS.inFlight, marginTop: GAPS.xs },
});
