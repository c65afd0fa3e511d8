import type { ReactElement } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { AppIcon } from "@/components/ui/AppIcon";
import { AppPressable } from "@/components/ui/AppPressable";
import { AppText } from "@/components/ui/AppText";
import { PRESSED_STYLE } from "@/constants/controlStates";
import { CORNER_RADII, GAPS, OUTLINE_WIDTH, TOUCH_TARGETS } from "@/constants/layout";
import {
  formatFlightDates,
  formatFlightTimes,
  formatHours,
  listFlightNotes,
} from "@/domain/flightLog/flightFormat";
import type { FlightRow, MonthRow } from "@/domain/flightLog/flightRows";
import { usePalette } from "@/hooks/usePalette";
import { useViewport } from "@/hooks/useViewport";
import { FLIGHT_LOG_TEXT as TEXT } from "@/i18n/flightLogText";
import type { LoggedFlight } from "@/types/flightLog";

const TABLET_ROW_HEIGHT = 54;
/** Fills a tablet's list in the first render. */
const INITIAL_ROW_COUNT = 20;
/** The rendered part of the list, in screen heights. */
const WINDOW_SIZE = 5;

function MonthHeading({ row }: { row: MonthRow }) {
  return (
    <View accessible role="heading" style={styles.monthHeading}>
      <AppText color="secondaryText" variant="overline">
        {formatFlightDates(row.flight).month}
      </AppText>
      <AppText color="secondaryText" variant="caption">
        {TEXT.formatHours(formatHours(row.durationMin))}
      </AppText>
    </View>
  );
}

/** Marks a duration that was corrected or, until then, one that may be too short. */
function DurationMark({ flight }: { flight: LoggedFlight }) {
  if (flight.correctedDurationMin !== null) {
    return <AppIcon color="secondaryText" name="create-outline" size={16} />;
  }
  return flight.isTakeoffObserved && flight.isLandingObserved ? null : (
    <AppIcon color="cautionText" name="alert-circle" size={16} />
  );
}

interface FlightListRowProps {
  row: FlightRow;
  isSelected: boolean;
  onSelect: (flightId: string) => void;
}

function FlightListRow({ row, isSelected, onSelect }: FlightListRowProps) {
  const palette = usePalette();
  const { isTablet } = useViewport();
  const { flight, flightNumber, isFirstOfMonth, isLastOfMonth } = row;
  const { shortDay, fullDate } = formatFlightDates(flight);
  const { takeoff, landing, duration } = formatFlightTimes(flight);
  const description = [TEXT.formatFlightNumber(flightNumber), fullDate, takeoff, duration];
  const corners = [isFirstOfMonth && styles.firstRow, isLastOfMonth && styles.lastRow];
  return (
    <AppPressable
      aria-checked={isSelected}
      aria-label={[...description, ...listFlightNotes(flight)].join(", ")}
      onPress={() => onSelect(flight.id)}
      role="radio"
      style={({ pressed }) => [
        styles.row,
        corners,
        {
          minHeight: isTablet ? TABLET_ROW_HEIGHT : TOUCH_TARGETS.standard,
          backgroundColor: isSelected ? palette.accentPanel : palette.panelTop,
          borderColor: palette.outline,
          borderBottomColor: isLastOfMonth ? palette.outline : palette.divider,
        },
        pressed && PRESSED_STYLE,
      ]}
    >
      <AppText color={isSelected ? "accent" : "primaryText"} style={styles.day} variant="label">
        {shortDay}
      </AppText>
      <AppText color="secondaryText" numberOfLines={1} style={styles.times} variant="caption">
        {flight.isLandingObserved ? `${takeoff}–${landing}` : takeoff}
      </AppText>
      <DurationMark flight={flight} />
      <AppText variant="heading">{duration}</AppText>
      <AppIcon color={isSelected ? "accent" : "secondaryText"} name="chevron-forward" size={16} />
      {isSelected ? (
        <View style={[styles.selection, corners, { borderColor: palette.accent }]} />
      ) : null}
    </AppPressable>
  );
}

interface FlightListProps {
  rows: readonly (MonthRow | FlightRow)[];
  selectedFlightId: string;
  onSelect: (flightId: string) => void;
  /** Scrolls with the rows. */
  header: ReactElement;
  bottomPadding: number;
}

/** The flights by month, newest first. Only the rows near the visible ones are rendered. */
export function FlightList(props: FlightListProps) {
  const { rows, selectedFlightId, onSelect, header, bottomPadding } = props;
  return (
    <FlatList
      contentContainerStyle={{ paddingBottom: bottomPadding }}
      data={rows}
      extraData={selectedFlightId}
      initialNumToRender={INITIAL_ROW_COUNT}
      ListHeaderComponent={header}
      renderItem={({ item }) =>
        item.kind === "month" ? (
          <MonthHeading row={item} />
        ) : (
          <FlightListRow
            isSelected={item.key === selectedFlightId}
            onSelect={onSelect}
            row={item}
          />
        )
      }
      testID="flight-list"
      windowSize={WINDOW_SIZE}
    />
  );
}

const styles = StyleSheet.create({
  monthHeading: {
    flexDirection: "row",
    alignItems: "baseline",
    justifyContent: "space-between",
    paddingHorizontal: GAPS.xs,
    paddingTop: GAPS.md,
    paddingBottom: GAPS.xs,
  },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: GAPS.xs,
    paddingLeft: GAPS.lg,
    paddingRight: GAPS.sm,
    borderWidth: OUTLINE_WIDTH,
    borderTopWidth: 0,
  },
  firstRow: {
    borderTopWidth: OUTLINE_WIDTH,
    borderTopLeftRadius: CORNER_RADII.panel,
    borderTopRightRadius: CORNER_RADII.panel,
  },
  lastRow: {
    borderBottomLeftRadius: CORNER_RADII.panel,
    borderBottomRightRadius: CORNER_RADII.panel,
  },
  selection: {
    position: "absolute",
    inset: -OUTLINE_WIDTH,
    borderWidth: OUTLINE_WIDTH,
    pointerEvents: "none",
  },
  day: { minWidth: "27%" },
  times: { flex: 1 },
});
