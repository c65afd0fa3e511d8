import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Quantity } from "@/components/ui/Quantity";
import { CORNER_RADII, GAPS } from "@/constants/layout";
import type { TextVariant } from "@/constants/typography";
import { formatDecimalInput } from "@/domain/aircraft/decimalInput";
import {
  calculateGoalProgress,
  calculateTotalMin,
  formatHours,
} from "@/domain/flightLog/flightFormat";
import { usePalette } from "@/hooks/usePalette";
import { useViewport } from "@/hooks/useViewport";
import { FLIGHT_LOG_TEXT as TEXT } from "@/i18n/flightLogText";
import type { FlightLogSummary } from "@/types/flightLog";
import { formatNumber } from "@/utils/format";

interface TotalHoursProps {
  summary: FlightLogSummary;
  variant?: TextVariant;
}

/** Returns the text after the total: its goal, if there is one. */
export function formatTotalSuffix({ goalHours }: FlightLogSummary): string {
  return goalHours === null ? TEXT.totalHours : TEXT.formatGoal(formatDecimalInput(goalHours));
}

export function TotalHours({ summary, variant = "largeNumeral" }: TotalHoursProps) {
  const hours = formatHours(calculateTotalMin(summary));
  return <Quantity unit={formatTotalSuffix(summary)} value={hours} variant={variant} />;
}

/** The test phase's bar and its captions. Renders nothing without a goal. */
export function GoalProgress({ summary }: { summary: FlightLogSummary }) {
  const palette = usePalette();
  const { isTablet } = useViewport();
  const progress = calculateGoalProgress(summary);
  if (progress === null) {
    return null;
  }
  const isReached = progress.remainingHours === 0;
  const statusText = isReached
    ? TEXT.goalReached
    : TEXT.formatRemaining(formatNumber(progress.remainingHours, 1));
  return (
    <View
      accessible
      aria-label={TEXT.testPhase}
      aria-valuetext={statusText}
      role="progressbar"
      style={styles.progress}
    >
      <View
        style={[styles.track, { height: isTablet ? 10 : 8, backgroundColor: palette.gaugeTrack }]}
      >
        <View
          style={[
            styles.fill,
            {
              width: `${progress.fraction * 100}%`,
              backgroundColor: isReached ? palette.normalBand : palette.accent,
            },
          ]}
        />
      </View>
      <View style={styles.captions}>
        <AppText color="secondaryText" variant="caption">
          {TEXT.testPhase}
        </AppText>
        <AppText color={isReached ? "normalText" : "secondaryText"} variant="caption">
          {statusText}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: GAPS.xs },
  track: { borderRadius: CORNER_RADII.capsule, overflow: "hidden" },
  fill: { height: "100%", borderRadius: CORNER_RADII.capsule },
  captions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
});
