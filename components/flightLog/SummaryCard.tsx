import { StyleSheet, View } from "react-native";
import { formatTotalSuffix, GoalProgress, TotalHours } from "@/components/flightLog/GoalProgress";
import { AppText } from "@/components/ui/AppText";
import { IconTile } from "@/components/ui/IconTile";
import { Panel } from "@/components/ui/Panel";
import { GAPS } from "@/constants/layout";
import { formatDecimalInput } from "@/domain/aircraft/decimalInput";
import { calculateTotalMin, formatHours } from "@/domain/flightLog/flightFormat";
import { useViewport } from "@/hooks/useViewport";
import { FLIGHT_LOG_TEXT as TEXT } from "@/i18n/flightLogText";
import type { AircraftProfile } from "@/types/aircraft";
import type { FlightLogSummary } from "@/types/flightLog";
import { NO_BREAK_SPACE } from "@/utils/format";

/** If the total leaves the name less than this, it moves to its own line. */
const MIN_IDENTITY_WIDTH = 165;

interface SummaryCardProps {
  profile: AircraftProfile;
  summary: FlightLogSummary;
}

function AircraftIdentity({ profile, summary }: SummaryCardProps) {
  const { isTablet } = useViewport();
  const detail = [profile.registration, TEXT.formatFlightCount(summary.flightCount)]
    .flatMap((part) => part?.replaceAll(" ", NO_BREAK_SPACE) ?? [])
    .join(`${NO_BREAK_SPACE}· `);
  return (
    <View style={[styles.identity, { gap: isTablet ? GAPS.lg : GAPS.sm }]}>
      <IconTile color="textOnAccent" fill="accent" icon="aircraft" size={isTablet ? 64 : 40} />
      <View style={styles.fill}>
        <AppText variant={isTablet ? "title" : "heading"}>{profile.name}</AppText>
        <AppText color="secondaryText" variant={isTablet ? "body" : "caption"}>
          {detail}
        </AppText>
      </View>
    </View>
  );
}

function PriorHoursNote({ priorHours }: Pick<FlightLogSummary, "priorHours">) {
  return priorHours ? (
    <AppText color="secondaryText" variant="caption">
      {TEXT.formatPriorHours(formatDecimalInput(priorHours))}
    </AppText>
  ) : null;
}

/** The aircraft with its total hours and its progress through the test phase. */
export function SummaryCard({ profile, summary }: SummaryCardProps) {
  if (useViewport().isTablet) {
    return (
      <Panel style={[styles.row, styles.wideCard]}>
        <AircraftIdentity profile={profile} summary={summary} />
        <View
          style={[styles.fill, styles.wideTotal, summary.goalHours === null && styles.trailing]}
        >
          <View style={[styles.wideTotalRow, summary.goalHours === null && styles.stacked]}>
            <TotalHours summary={summary} variant="display" />
            <PriorHoursNote priorHours={summary.priorHours} />
          </View>
          <GoalProgress summary={summary} />
        </View>
      </Panel>
    );
  }
  return (
    <Panel style={styles.card}>
      <View style={[styles.row, styles.wrappingRow]}>
        <AircraftIdentity profile={profile} summary={summary} />
        <View accessible style={styles.trailing}>
          <AppText variant="largeNumeral">{formatHours(calculateTotalMin(summary))}</AppText>
          <AppText color="secondaryText" style={styles.totalSuffix} variant="caption">
            {formatTotalSuffix(summary)}
          </AppText>
        </View>
      </View>
      <GoalProgress summary={summary} />
      <PriorHoursNote priorHours={summary.priorHours} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: GAPS.sm, paddingHorizontal: GAPS.md, paddingVertical: GAPS.sm },
  wideCard: { gap: GAPS.xl, paddingHorizontal: GAPS.xl, paddingVertical: GAPS.lg },
  row: { flexDirection: "row", alignItems: "center", gap: GAPS.sm },
  wrappingRow: { flexWrap: "wrap", justifyContent: "flex-end" },
  identity: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_IDENTITY_WIDTH,
    flexDirection: "row",
    alignItems: "center",
  },
  fill: { flex: 1 },
  trailing: { alignItems: "flex-end" },
  totalSuffix: { marginTop: -2 },
  wideTotal: { flexGrow: 1.8, gap: GAPS.xs },
  wideTotalRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
  },
  stacked: { flexDirection: "column", alignItems: "flex-end" },
});
