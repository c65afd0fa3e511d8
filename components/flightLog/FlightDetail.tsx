import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { FlightFigures } from "@/components/flightLog/FlightFigures";
import { FlightTimeline } from "@/components/flightLog/FlightTimeline";
import { getDurationEditorHref } from "@/components/shell/routeHrefs";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { Divider } from "@/components/ui/Divider";
import { Panel } from "@/components/ui/Panel";
import { GAPS } from "@/constants/layout";
import { formatFlightDates, formatFlightTimes } from "@/domain/flightLog/flightFormat";
import type { FlightRow } from "@/domain/flightLog/flightRows";
import { useFlightLog } from "@/hooks/useFlightLog";
import { useOpenScreen } from "@/hooks/useOpenScreen";
import { COMMON_TEXT } from "@/i18n/commonText";
import { FLIGHT_LOG_TEXT as TEXT } from "@/i18n/flightLogText";

interface FlightActionsProps {
  profileId: string;
  row: FlightRow;
}

function FlightActions({ profileId, row: { flight, flightNumber } }: FlightActionsProps) {
  const deleteFlight = useFlightLog((state) => state.deleteFlight);
  const openScreen = useOpenScreen();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion() {
    setIsConfirming(false);
    deleteFlight(profileId, flight);
  }

  return (
    <>
      <ActionButton
        accessibilityLabel={TEXT.correctLabel}
        icon="create-outline"
        label={TEXT.correct}
        onPress={() => openScreen(getDurationEditorHref(profileId, flight.id))}
        style={styles.button}
      />
      <ActionButton
        accessibilityLabel={TEXT.deleteLabel}
        icon="trash-outline"
        label={TEXT.delete}
        onPress={() => setIsConfirming(true)}
        style={styles.button}
        variant="danger"
      />
      {isConfirming ? (
        <ConfirmDialog
          cancelLabel={COMMON_TEXT.cancel}
          confirmLabel={TEXT.delete}
          detail={TEXT.formatDeleteDetail(
            formatFlightDates(flight).fullDate,
            formatFlightTimes(flight).duration
          )}
          onCancel={() => setIsConfirming(false)}
          onConfirm={confirmDeletion}
          title={TEXT.formatDeleteTitle(flightNumber)}
        />
      ) : null}
    </>
  );
}

interface FlightDetailProps extends FlightActionsProps {
  /** The aircraft's total, including the prior hours; null while some flights cannot be read. */
  totalMin: number | null;
  isLarge: boolean;
}

/** The selected flight. Its values scroll above the buttons when they do not fit. */
export function FlightDetail({ profileId, row, totalMin, isLarge }: FlightDetailProps) {
  const { flight, flightNumber, laterDurationMin } = row;
  const rowStyle = isLarge ? styles.largeRow : styles.row;
  return (
    <Panel style={styles.panel}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={[rowStyle, styles.heading, { gap: isLarge ? GAPS.lg : GAPS.sm }]}>
          <View style={styles.titleRow}>
            <AppText role="heading" style={styles.title} variant={isLarge ? "title" : "heading"}>
              {formatFlightDates(flight).fullDate}
            </AppText>
            <AppText color="secondaryText" variant={isLarge ? "body" : "caption"}>
              {TEXT.formatFlightNumber(flightNumber)}
            </AppText>
          </View>
          <FlightTimeline flight={flight} isLarge={isLarge} />
        </View>
        <FlightFigures
          flight={flight}
          isLarge={isLarge}
          rowStyle={rowStyle}
          totalAfterFlightMin={totalMin === null ? null : totalMin - laterDurationMin}
        />
      </ScrollView>
      <Divider />
      <View style={[styles.actions, isLarge && styles.largeActions]}>
        {/* The key closes the dialog if a landing changes the selected flight. */}
        <FlightActions key={flight.id} profileId={profileId} row={row} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, overflow: "hidden" },
  content: { flexGrow: 1 },
  row: { flexGrow: 1, paddingHorizontal: GAPS.lg, paddingVertical: GAPS.xs },
  largeRow: { flexGrow: 1, paddingHorizontal: GAPS.xl, paddingVertical: GAPS.md },
  heading: { justifyContent: "center" },
  titleRow: { flexDirection: "row", alignItems: "baseline", gap: GAPS.sm },
  title: { flex: 1 },
  actions: {
    flexDirection: "row",
    gap: GAPS.sm,
    paddingHorizontal: GAPS.md,
    paddingVertical: GAPS.sm,
  },
  largeActions: { gap: GAPS.md, paddingHorizontal: GAPS.xl, paddingVertical: GAPS.lg },
  button: { flex: 1 },
});
