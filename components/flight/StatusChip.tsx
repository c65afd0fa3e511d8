import { StyleSheet, View } from "react-native";
import type { FlightLayout } from "@/components/flight/flightLayout";
import { PillButton } from "@/components/flight/PillButton";
import { StatusPill } from "@/components/flight/StatusPill";
import { GAPS } from "@/constants/layout";
import { useFlightTelemetry } from "@/hooks/useFlightTelemetry";
import { usePreferences } from "@/hooks/usePreferences";
import { FLIGHT_TEXT, SPOKEN_FLIGHT_TEXT } from "@/i18n/flightText";
import { getAbsoluteStyle } from "@/utils/geometry";

const GPS_TONES = { none: "warning", stale: "caution", poor: "caution", good: "normal" } as const;

export function StatusChip({
  layout,
  onPressDemo,
}: {
  layout: FlightLayout;
  onPressDemo: () => void;
}) {
  const { scale } = layout;
  const isDemo = usePreferences((state) => state.settings.demoMode);
  const gpsQuality = useFlightTelemetry((state) => state.readings.gpsQuality);
  const staleFixAgeS = useFlightTelemetry((state) => state.readings.staleFixAgeS);
  const chipStyle = getAbsoluteStyle(layout.statusChip, scale);

  if (isDemo) {
    return (
      <PillButton
        hint={SPOKEN_FLIGHT_TEXT.hints.demoChip}
        label={FLIGHT_TEXT.chips.demo}
        onTap={onPressDemo}
        style={chipStyle}
      >
        <StatusPill scale={scale} text={FLIGHT_TEXT.chips.demo} tone="demo" />
      </PillButton>
    );
  }
  const { width, ...rowStyle } = chipStyle;
  return (
    <View style={[rowStyle, styles.row]}>
      <StatusPill
        scale={scale}
        style={{ width }}
        text={FLIGHT_TEXT.chips[gpsQuality]}
        tone={GPS_TONES[gpsQuality]}
      />
      {staleFixAgeS !== null && (
        <StatusPill scale={scale} text={FLIGHT_TEXT.formatFixAge(staleFixAgeS)} tone="neutral" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: GAPS.xs },
});
