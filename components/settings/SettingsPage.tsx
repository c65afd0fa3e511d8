import { ScrollView, StyleSheet, View } from "react-native";
import { AboutSection } from "@/components/settings/AboutSection";
import { AircraftList } from "@/components/settings/AircraftList";
import { DemoBanner } from "@/components/settings/DemoBanner";
import { PreferenceSections } from "@/components/settings/PreferenceSections";
import { useColumnLayout } from "@/components/settings/useColumnLayout";
import { AppText } from "@/components/ui/AppText";
import { GAPS, PAGE_DOTS_HEIGHT } from "@/constants/layout";
import { useViewport } from "@/hooks/useViewport";
import { COMMON_TEXT } from "@/i18n/commonText";

export function SettingsPage() {
  const { insets, isTablet } = useViewport();
  const { hasTwoColumns, gap, horizontalPadding } = useColumnLayout();
  const sectionGap = isTablet ? GAPS.xl : GAPS.lg;
  // On a tablet the notice follows the aircraft, so that both columns have similar heights.
  const isAboutInFirstColumn = isTablet || !hasTwoColumns;

  return (
    <View
      style={[
        styles.page,
        horizontalPadding,
        { paddingTop: insets.top, paddingBottom: insets.bottom + PAGE_DOTS_HEIGHT },
      ]}
    >
      {isTablet ? (
        <AppText role="heading" style={styles.title} variant="largeTitle">
          {COMMON_TEXT.pages.settings}
        </AppText>
      ) : null}
      <View style={[styles.columns, { gap }]}>
        <View style={styles.column}>
          <AircraftList contentStyle={styles.content} sectionGap={sectionGap}>
            {hasTwoColumns ? null : <PreferenceSections />}
            {isAboutInFirstColumn ? <AboutSection /> : null}
          </AircraftList>
          <DemoBanner />
        </View>
        {hasTwoColumns ? (
          <ScrollView
            contentContainerStyle={[styles.content, { gap: sectionGap }]}
            style={styles.column}
          >
            <PreferenceSections />
            {isAboutInFirstColumn ? null : <AboutSection />}
          </ScrollView>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  title: { marginTop: GAPS.lg, marginLeft: GAPS.xs },
  columns: { flex: 1, flexDirection: "row" },
  column: { flex: 1 },
  content: { paddingTop: GAPS.md, paddingBottom: GAPS.xs },
});
