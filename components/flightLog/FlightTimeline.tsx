import { StyleSheet, View } from "react-native";
import { AppIcon } from "@/components/ui/AppIcon";
import { AppText } from "@/components/ui/AppText";
import { CORNER_RADII, GAPS } from "@/constants/layout";
import {
  formatFlightTimes,
  formatUnobservedNote,
  listFlightNotes,
} from "@/domain/flightLog/flightFormat";
import { usePalette } from "@/hooks/usePalette";
import { FLIGHT_LOG_TEXT as TEXT } from "@/i18n/flightLogText";
import type { LoggedFlight } from "@/types/flightLog";

const DOT_SIZE = 8;
const FONT_SIZES = { regular: { time: 28, duration: 36 }, large: { time: 42, duration: 54 } };

interface TimelineValueProps {
  label: string;
  value: string;
  fontSize: number;
  alignItems: "flex-start" | "center" | "flex-end";
  /** The height that centres all three values on one line. */
  lineHeight: number;
}

function TimelineValue({ label, value, fontSize, alignItems, lineHeight }: TimelineValueProps) {
  return (
    <View accessible aria-label={label} aria-valuetext={value} style={{ alignItems }}>
      <AppText color="secondaryText" variant="overline">
        {label}
      </AppText>
      <AppText maxFontSizeMultiplier={1} style={{ fontSize, lineHeight }} variant="display">
        {value}
      </AppText>
    </View>
  );
}

interface ConnectorProps {
  /** A hollow dot marks a time that is not an observed take-off or landing. */
  isObserved: boolean;
  flexDirection: "row" | "row-reverse";
  height: number;
}

function Connector({ isObserved, flexDirection, height }: ConnectorProps) {
  const palette = usePalette();
  const dotColors = isObserved
    ? { borderColor: palette.accent, backgroundColor: palette.accent }
    : { borderColor: palette.cautionText };
  return (
    <View style={[styles.connector, { flexDirection, height }]}>
      <View style={[styles.dot, dotColors]} />
      <View style={[styles.line, { backgroundColor: palette.outline }]} />
    </View>
  );
}

/** Shows why the duration may be too short or, after a correction, the recorded duration. */
function DurationNote({ flight }: { flight: LoggedFlight }) {
  const isCorrected = flight.correctedDurationMin !== null;
  const unobservedNote = formatUnobservedNote(flight);
  const text = isCorrected
    ? listFlightNotes(flight).join(" · ")
    : unobservedNote && TEXT.formatUnobservedAdvice(unobservedNote);
  if (text === null) {
    return null;
  }
  const color = isCorrected ? "secondaryText" : "cautionText";
  return (
    <View style={styles.note}>
      <AppIcon color={color} name={isCorrected ? "create-outline" : "alert-circle"} size={16} />
      <AppText color={color} style={styles.noteText} variant="caption">
        {text}
      </AppText>
    </View>
  );
}

/** The take-off, the duration and the landing on one line. */
export function FlightTimeline({ flight, isLarge }: { flight: LoggedFlight; isLarge: boolean }) {
  const { isTakeoffObserved, isLandingObserved } = flight;
  const { takeoff, duration, landing } = formatFlightTimes(flight);
  const fontSizes = FONT_SIZES[isLarge ? "large" : "regular"];
  const lineHeight = fontSizes.duration + GAPS.xs;
  return (
    <View>
      <View style={styles.timeline}>
        <TimelineValue
          alignItems="flex-start"
          fontSize={fontSizes.time}
          label={isTakeoffObserved ? TEXT.takeoff : TEXT.firstSeen}
          lineHeight={lineHeight}
          value={takeoff}
        />
        <Connector flexDirection="row" height={lineHeight} isObserved={isTakeoffObserved} />
        <TimelineValue
          alignItems="center"
          fontSize={fontSizes.duration}
          label={TEXT.duration}
          lineHeight={lineHeight}
          value={duration}
        />
        <Connector flexDirection="row-reverse" height={lineHeight} isObserved={isLandingObserved} />
        <TimelineValue
          alignItems="flex-end"
          fontSize={fontSizes.time}
          label={isLandingObserved ? TEXT.landing : TEXT.lastSeen}
          lineHeight={lineHeight}
          value={landing}
        />
      </View>
      <DurationNote flight={flight} />
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { flexDirection: "row", alignItems: "flex-end" },
  connector: { flex: 1, alignItems: "center", marginHorizontal: "3%", overflow: "hidden" },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderWidth: 1.5, borderRadius: CORNER_RADII.capsule },
  line: { flex: 1, height: 2 },
  note: { flexDirection: "row", alignItems: "center", gap: GAPS.xs },
  noteText: { flex: 1 },
});
