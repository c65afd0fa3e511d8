import { useCallback } from "react";
import { StyleSheet, View } from "react-native";
import type { FlightLayout } from "@/components/flight/flightLayout";
import { LevelTarget } from "@/components/flight/LevelTarget";
import { describeFlightReadings } from "@/components/flight/spokenValues";
import { TapTarget } from "@/components/ui/TapTarget";
import { CORNER_RADII } from "@/constants/layout";
import type { FlightFrame } from "@/hooks/useFlightTelemetry";
import { usePolledFlightReading } from "@/hooks/useFlightTelemetry";
import { useGuidance } from "@/hooks/useGuidance";
import { useIsPageVisible } from "@/hooks/usePager";
import { usePalette } from "@/hooks/usePalette";
import { usePreferences } from "@/hooks/usePreferences";
import { SPOKEN_FLIGHT_TEXT } from "@/i18n/flightText";
import { getAbsoluteStyle } from "@/utils/geometry";

export interface SelectorActions {
  onOpenCourse: () => void;
  onOpenAltitudeBug: () => void;
}

/** Transparent views over the canvas that give each instrument its touch target and spoken value. */
export function InstrumentTargets({
  layout,
  onOpenCourse,
  onOpenAltitudeBug,
}: SelectorActions & { layout: FlightLayout }) {
  const { labels, hints } = SPOKEN_FLIGHT_TEXT;
  const palette = usePalette();
  const speedUnit = usePreferences((state) => state.settings.speedUnit);
  const trackReference = usePreferences((state) => state.settings.trackReference);
  const courseDeg = useGuidance((state) => state.courseDeg);
  const updateSettings = usePreferences((state) => state.updateSettings);
  const describeReadings = useCallback(
    (readings: FlightFrame) =>
      describeFlightReadings({ ...readings, courseDeg }, speedUnit, trackReference),
    [courseDeg, speedUnit, trackReference]
  );
  const spokenValues = usePolledFlightReading(describeReadings, useIsPageVisible("flight"));

  function toggleSpeedUnit() {
    updateSettings({ speedUnit: speedUnit === "kt" ? "mph" : "kt" });
  }

  const buttons = [
    { name: "speed", rect: layout.speedTape, hint: hints.speed, onTap: toggleSpeedUnit },
    { name: "altitude", rect: layout.altitudeTape, hint: hints.altitude, onTap: onOpenAltitudeBug },
    { name: "course", rect: layout.courseButton, hint: hints.course, onTap: onOpenCourse },
    { name: "track", rect: layout.headingStrip, hint: hints.course, onTap: onOpenCourse },
  ] as const;
  const indicators = [
    { name: "turnCue", rect: layout.turnCues.right },
    { name: "slip", rect: layout.slipIndicator },
    { name: "standardRateBank", rect: layout.centerFlag },
    { name: "loadFactor", rect: layout.gMeter },
    { name: "flightTime", rect: layout.flightTime },
    { name: "verticalSpeed", rect: layout.verticalSpeed },
  ] as const;

  return (
    <>
      {indicators
        .filter(({ name }) => spokenValues[name] !== null)
        .map(({ name, rect }) => (
          <View
            accessible
            aria-label={labels[name]}
            aria-valuetext={spokenValues[name] ?? undefined}
            key={name}
            role="img"
            style={getAbsoluteStyle(rect, layout.scale)}
          />
        ))}
      <LevelTarget layout={layout} spokenValue={spokenValues.attitude} />
      {buttons.map(({ name, rect, hint, onTap }) => (
        <View key={name} style={getAbsoluteStyle(rect, layout.scale)}>
          <TapTarget
            accessibilityHint={hint}
            aria-valuetext={spokenValues[name]}
            label={labels[name]}
            onTap={onTap}
            pressedStyle={[styles.pressedButton, { backgroundColor: palette.accent }]}
            style={styles.button}
          />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, borderRadius: CORNER_RADII.control },
  pressedButton: { opacity: 0.2 },
});
