import { StyleSheet, View } from "react-native";
import { type DataFieldValue, FieldTitle, FieldValue } from "@/components/flight/DataField";
import type { FlightLayout } from "@/components/flight/flightLayout";
import { GlassPanel } from "@/components/flight/GlassPanel";
import { useFlightTimeValue, useUtcValue } from "@/components/flight/useTimeValues";
import { FLIGHT_ACCESSIBILITY_TEXT } from "@/i18n/flightText";

const { labels } = FLIGHT_ACCESSIBILITY_TEXT;

interface PillProps {
  layout: FlightLayout;
  label: string;
  field: DataFieldValue;
}

function Pill({ layout: { timePill, scale }, label, field }: PillProps) {
  return (
    <GlassPanel
      accessible
      aria-label={label}
      aria-valuetext={field.value}
      cornerRadius={timePill.height / 2}
      rect={timePill}
      role="timer"
      scale={scale}
    >
      <View style={[styles.line, { gap: 4 * scale }]}>
        <FieldTitle scale={scale} text={field.title} />
        <FieldValue {...field} scale={scale} valueSize={field.value.length > 7 ? 15 : 16} />
      </View>
    </GlassPanel>
  );
}

function UtcPill({ layout }: { layout: FlightLayout }) {
  return <Pill field={useUtcValue()} label={labels.utc} layout={layout} />;
}

/** A phone's flight time. Until the first take-off it shows UTC. */
export function TimePill({ layout }: { layout: FlightLayout }) {
  const flightTime = useFlightTimeValue();
  if (flightTime === null) {
    return <UtcPill layout={layout} />;
  }
  return <Pill field={flightTime} label={labels.flightTime} layout={layout} />;
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "baseline" },
});
