import { StyleSheet, View } from "react-native";
import { type FlightLayout, GLASS_GAP, PILL_HEIGHT } from "@/components/flight/flightLayout";
import { GlassPanel } from "@/components/flight/GlassPanel";
import { InstrumentButton } from "@/components/flight/InstrumentButton";
import { InstrumentText } from "@/components/ui/InstrumentText";
import { CORNER_RADII } from "@/constants/layout";
import { useAlerts } from "@/hooks/useAlerts";
import { useFlightTelemetry } from "@/hooks/useFlightTelemetry";
import { usePalette } from "@/hooks/usePalette";
import { usePreferences } from "@/hooks/usePreferences";
import { FLIGHT_ACCESSIBILITY_TEXT, FLIGHT_TEXT } from "@/i18n/flightText";

const CAUTION_COLORS = { fill: "cautionFill", text: "textOnCaution" } as const;
const CHIP_COLORS = {
  good: { fill: "glass", text: "overlayNormal" },
  stale: CAUTION_COLORS,
  poor: CAUTION_COLORS,
  none: { fill: "warningFill", text: "textOnWarning" },
  demo: { fill: "overlayAccent", text: "overlayBackground" },
} as const;
const FIX_AGE_WIDTH = 76;

/** Takes the alert slot, or the space under it while an alert is active. */
function FixAgeLabel({ layout: { alertSlot, scale } }: { layout: FlightLayout }) {
  const staleFixAgeS = useFlightTelemetry((state) => state.readings.staleFixAgeS);
  const hasAlert = useAlerts((state) => state.rankedAlerts.length > 0);
  if (staleFixAgeS === null) {
    return null;
  }
  const y = alertSlot.y + (hasAlert ? alertSlot.height + GLASS_GAP : 0);
  const height = hasAlert ? 22 : PILL_HEIGHT;
  return (
    <GlassPanel
      cornerRadius={height / 2}
      rect={{ x: alertSlot.x, y, width: FIX_AGE_WIDTH, height }}
      scale={scale}
    >
      <InstrumentText color="overlayCaution" size={13 * scale}>
        {FLIGHT_TEXT.formatFixAge(staleFixAgeS)}
      </InstrumentText>
    </GlassPanel>
  );
}

interface StatusChipProps {
  layout: FlightLayout;
  onPressDemo: () => void;
}

export function StatusChip({ layout, onPressDemo }: StatusChipProps) {
  const { statusChip, scale } = layout;
  const palette = usePalette();
  const isDemo = usePreferences((state) => state.settings.demoMode);
  const gpsQuality = useFlightTelemetry((state) => state.readings.gpsQuality);
  const status = isDemo ? "demo" : gpsQuality;
  const colors = CHIP_COLORS[status];
  const isGood = status === "good";
  const dotStyle = { width: 7 * scale, height: 7 * scale, backgroundColor: palette[colors.text] };

  return (
    <>
      <GlassPanel
        aria-hidden={isDemo}
        aria-live="polite"
        cornerRadius={statusChip.height / 2}
        fill={colors.fill}
        rect={statusChip}
        scale={scale}
        style={[styles.chip, { gap: 7 * scale }, isGood && layout.isTablet && styles.bareChip]}
      >
        {isGood ? <View style={[styles.dot, dotStyle]} /> : null}
        <InstrumentText color={colors.text} size={13 * scale} style={styles.text}>
          {FLIGHT_TEXT.chips[status]}
        </InstrumentText>
      </GlassPanel>
      {isDemo ? (
        <InstrumentButton
          accessibilityHint={FLIGHT_ACCESSIBILITY_TEXT.hints.demoChip}
          isRepeatable={false}
          label={FLIGHT_TEXT.chips.demo}
          onTap={onPressDemo}
          rect={statusChip}
          scale={scale}
        />
      ) : (
        <FixAgeLabel layout={layout} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chip: { flexDirection: "row" },
  // The data row has its own glass background.
  bareChip: { backgroundColor: "transparent", borderWidth: 0 },
  dot: { borderRadius: CORNER_RADII.capsule },
  text: { letterSpacing: 0.5 },
});
