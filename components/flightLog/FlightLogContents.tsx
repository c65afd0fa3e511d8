import { useMemo, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { FlightDetail } from "@/components/flightLog/FlightDetail";
import { FlightList } from "@/components/flightLog/FlightList";
import { FlightLogNotices } from "@/components/flightLog/FlightLogNotices";
import { SummaryCard } from "@/components/flightLog/SummaryCard";
import { AppText } from "@/components/ui/AppText";
import { IconTile } from "@/components/ui/IconTile";
import { Panel } from "@/components/ui/Panel";
import { GAPS, MAX_CONTENT_WIDTH } from "@/constants/layout";
import { calculateTotalMin } from "@/domain/flightLog/flightFormat";
import { createFlightRows } from "@/domain/flightLog/flightRows";
import { useViewport } from "@/hooks/useViewport";
import { FLIGHT_LOG_TEXT as TEXT } from "@/i18n/flightLogText";
import type { AircraftProfile } from "@/types/aircraft";
import type { FlightList as FlightListData, FlightLogSummary } from "@/types/flightLog";

const TWO_COLUMN_MIN_WIDTH = 620;
const LARGE_DETAIL_MIN_WIDTH = 450;
const LIST_WIDTHS = { minimum: 280, phoneRatio: 0.43, tabletRatio: 0.38 };
/** In a tall window the detail keeps its proportions instead of filling the height. */
const MAX_DETAIL_HEIGHTS = { regular: 460, large: 640 };

function useFlightLogLayout() {
  const { width, insets, isTablet } = useViewport();
  const gap = isTablet ? GAPS.lg : GAPS.sm;
  const margin = Math.max(isTablet ? GAPS.xl : GAPS.sm, (width - MAX_CONTENT_WIDTH) / 2);
  const paddingLeft = Math.max(insets.left, margin);
  const paddingRight = Math.max(insets.right, margin);
  const contentWidth = width - paddingLeft - paddingRight;
  const hasTwoColumns = contentWidth >= TWO_COLUMN_MIN_WIDTH;
  const listRatio = isTablet ? LIST_WIDTHS.tabletRatio : LIST_WIDTHS.phoneRatio;
  const listWidth = Math.max(contentWidth * listRatio, LIST_WIDTHS.minimum);
  return {
    isTablet,
    gap,
    hasTwoColumns,
    listWidth,
    sidePadding: { paddingLeft, paddingRight },
    bottomPadding: Math.max(insets.bottom, gap),
    isDetailLarge: isTablet && contentWidth - listWidth - gap >= LARGE_DETAIL_MIN_WIDTH,
  };
}

function NoFlightsPanel() {
  return (
    <Panel style={[styles.grow, styles.noFlights]}>
      <IconTile icon="book-outline" size={56} />
      <AppText role="heading" variant="title">
        {TEXT.empty.title}
      </AppText>
      <AppText color="secondaryText" style={styles.noFlightsDetail}>
        {TEXT.empty.detail}
      </AppText>
    </Panel>
  );
}

interface FlightLogContentsProps {
  profile: AircraftProfile;
  summary: FlightLogSummary;
  list: FlightListData;
}

/** The total, the list of flights and the selected flight, which is the newest until one is chosen. */
export function FlightLogContents({ profile, summary, list }: FlightLogContentsProps) {
  const { isTablet, gap, hasTwoColumns, listWidth, sidePadding, bottomPadding, isDetailLarge } =
    useFlightLogLayout();
  const [selectedFlightId, setSelectedFlightId] = useState<string | null>(null);
  const rows = useMemo(() => createFlightRows(list.flights), [list]);
  const flightRows = rows.filter((row) => row.kind === "flight");
  const selectedRow = flightRows.find(({ key }) => key === selectedFlightId) ?? flightRows[0];

  const summaryCard = <SummaryCard profile={profile} summary={summary} />;
  const notices = <FlightLogNotices damagedYears={list.damagedYears} profileId={profile.id} />;

  if (selectedRow === undefined) {
    return (
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.grow, sidePadding, { gap, paddingBottom: bottomPadding }]}
      >
        {summaryCard}
        {notices}
        <NoFlightsPanel />
      </ScrollView>
    );
  }
  return (
    <View style={[styles.fill, sidePadding]}>
      {isTablet ? summaryCard : null}
      <View style={[styles.fill, { gap, flexDirection: hasTwoColumns ? "row" : "column" }]}>
        <View style={hasTwoColumns ? { width: listWidth } : styles.fill}>
          <FlightList
            bottomPadding={bottomPadding}
            header={
              <View style={{ gap }}>
                {isTablet ? <View /> : summaryCard}
                {notices}
              </View>
            }
            onSelect={setSelectedFlightId}
            rows={rows}
            selectedFlightId={selectedRow.key}
          />
        </View>
        <View
          style={[
            styles.fill,
            {
              marginTop: isTablet ? gap : 0,
              marginBottom: bottomPadding,
              maxHeight: MAX_DETAIL_HEIGHTS[isDetailLarge ? "large" : "regular"],
            },
          ]}
        >
          <FlightDetail
            isLarge={isDetailLarge}
            profileId={profile.id}
            row={selectedRow}
            totalMin={list.damagedYears.length === 0 ? calculateTotalMin(summary) : null}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  noFlights: { alignItems: "center", justifyContent: "center", gap: GAPS.sm, padding: GAPS.lg },
  noFlightsDetail: { maxWidth: 500, textAlign: "center" },
});
