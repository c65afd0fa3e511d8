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

function Branding() {
  const { isTablet } = useViewport();
  return (
    <View style={styles.branding}>
      <AppLogo size={isTablet ? 208 : 136} />
      <AppText role="heading" style={styles.appName} variant="display">
        {COMMON_TEXT.appName}
      </AppText>
      <AppText color="secondaryText" style={styles.tagline} variant={isTablet ? "body" : "caption"}>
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

function NoticePanel() {
  const { clock, flightSource } = useAppContext().services;
  const updateSettings = usePreferences((state) => state.updateSettings);
  const { isTablet } = useViewport();

  async function acceptNotice() {
    await updateSettings({ disclaimerAcceptedAt: new Date(clock.getEpochMs()).toISOString() });
    await flightSource.requestLocationPermission();
  }

  return (
    <Panel style={[styles.panel, isTablet && styles.tabletPanel]}>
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
    </Panel>
  );
}

export function FirstLaunchPage() {
  const { insets } = useViewport();
  const { hasTwoColumns, gap, horizontalPadding } = useColumnLayout();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[
        hasTwoColumns ? styles.twoColumns : styles.oneColumn,
        horizontalPadding,
        { paddingTop: insets.top + gap, paddingBottom: insets.bottom + gap },
      ]}
    >
      <View style={hasTwoColumns && styles.brandingColumn}>
        <Branding />
      </View>
      <View style={hasTwoColumns && styles.noticeColumn}>
        <NoticePanel />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  oneColumn: { flexGrow: 1, justifyContent: "center", gap: GAPS.xxl },
  twoColumns: { flexGrow: 1, flexDirection: "row", alignItems: "center", gap: GAPS.md },
  brandingColumn: { flex: 2, maxWidth: 440 },
  noticeColumn: { flex: 3, maxWidth: 540 },
  branding: { alignItems: "center", gap: GAPS.xs },
  appName: { marginTop: GAPS.md },
  tagline: { textAlign: "center" },
  privacy: { flexDirection: "row", alignItems: "center", gap: GAPS.sm, marginTop: GAPS.lg },
  privacyText: { flexShrink: 1 },
  panel: { gap: GAPS.md, padding: GAPS.lg, borderRadius: CORNER_RADII.dialog },
  tabletPanel: { gap: GAPS.xl, padding: GAPS.xxl },
  acceptButton: { minHeight: TOUCH_TARGETS.inFlight, marginTop: GAPS.xs },
});
