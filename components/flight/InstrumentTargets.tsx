import { useCallback } from "react";
import { View } from "react-native";
import { describeFlightFrame } from "@/components/flight/accessibilityValues";
import { type FlightLayout, VSI_WIDTH } from "@/components/flight/flightLayout";
import { InstrumentButton } from "@/components/flight/InstrumentButton";
import { LevelTarget } from "@/components/flight/LevelTarget";
import type { FlightFrame } from "@/domain/flight/flightFrame";
import { usePolledFlightFrame } from "@/hooks/useFlightFrame";
import { useIsPageVisible } from "@/hooks/usePager";
import { usePreferences } from "@/hooks/usePreferences";
import { FLIGHT_ACCESSIBILITY_TEXT } from "@/i18n/flightText";
import { getAbsoluteStyle, insetRect } from "@/utils/geometry";

const { labels, hints } = FLIGHT_ACCESSIBILITY_TEXT;

export interface SelectorActions {
  onOpenCourse: () => void;
  onOpenAltitudeBug: () => void;
}

/** Transparent views that give each instrument of the canvas its touch target and accessibility value. */
export function InstrumentTargets({
  layout,
  onOpenCourse,
  onOpenAltitudeBug,
}: SelectorActions & { layout: FlightLayout }) {
  const { scale, speedTape, altitudeTape, headingStrip, trackBox, slipIndicator } = layout;
  const speedUnit = usePreferences((state) => state.settings.speedUnit);
  const trackReference = usePreferences((state) => state.settings.trackReference);
  const updateSettings = usePreferences((state) => state.updateSettings);
  const describeFrame = useCallback(
    (frame: FlightFrame) => describeFlightFrame(frame, speedUnit, trackReference),
    [speedUnit, trackReference]
  );
  const values = usePolledFlightFrame(describeFrame, useIsPageVisible("flight"));

  function toggleSpeedUnit() {
    updateSettings({ speedUnit: speedUnit === "kt" ? "mph" : "kt" });
  }

  // The strip's target includes the raised track box, and lies under the altitude tape's.
  const trackRect = insetRect(headingStrip, { top: trackBox.y - headingStrip.y });
  const buttons = [
    { name: "track", rect: trackRect, hint: hints.course, onTap: onOpenCourse },
    { name: "speed", rect: speedTape, hint: hints.speed, onTap: toggleSpeedUnit },
    { name: "altitude", rect: altitudeTape, hint: hints.altitude, onTap: onOpenAltitudeBug },
  ] as const;
  const indicators = [
    { name: "turnCue", rect: layout.turnCues.right },
    { name: "slip", rect: slipIndicator },
    { name: "mount", rect: slipIndicator },
    { name: "standardRateBank", rect: { ...slipIndicator, y: slipIndicator.y - 36 } },
    { name: "loadFactor", rect: layout.gMeter },
    {
      name: "verticalSpeed",
      rect: insetRect(altitudeTape, { left: altitudeTape.width - VSI_WIDTH }),
    },
  ] as const;

  return (
    <>
      {indicators
        .filter(({ name }) => values[name] !== null)
        .map(({ name, rect }) => (
          <View
            accessible
            aria-label={labels[name]}
            aria-valuetext={values[name] ?? undefined}
            key={name}
            role="img"
            style={getAbsoluteStyle(rect, scale)}
          />
        ))}
      <LevelTarget accessibilityValue={values.attitude} layout={layout} />
      {buttons.map(({ name, rect, hint, onTap }) => (
        <InstrumentButton
          accessibilityHint={hint}
          aria-valuetext={values[name]}
          isRepeatable={false}
          key={name}
          label={labels[name]}
          onTap={onTap}
          rect={rect}
          scale={scale}
        />
      ))}
    </>
  );
}
