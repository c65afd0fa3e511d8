import { StyleSheet } from "react-native";
import { describeBearing } from "@/components/flight/accessibilityValues";
import { DataField, type DataFieldValue } from "@/components/flight/DataField";
import type { FlightLayout } from "@/components/flight/flightLayout";
import { GlassPanel } from "@/components/flight/GlassPanel";
import { InstrumentButton } from "@/components/flight/InstrumentButton";
import { useHomeValues } from "@/components/flight/useHomeValues";
import { AppIcon } from "@/components/ui/AppIcon";
import { useCurrentFlight } from "@/hooks/useCurrentFlight";
import { useGuidance } from "@/hooks/useGuidance";
import { FLIGHT_ACCESSIBILITY_TEXT, FLIGHT_TEXT, INSTRUMENT_TEXT } from "@/i18n/flightText";
import type { Rect } from "@/types/geometry";
import { formatBearing, formatNumber, MISSING_VALUE } from "@/utils/format";

const { fields } = FLIGHT_TEXT;
const { labels, hints, off } = FLIGHT_ACCESSIBILITY_TEXT;

interface SelectionFieldProps extends DataFieldValue {
  rect: Rect;
  scale: number;
  label: string;
  hint: string;
  accessibilityValue: string;
  onTap: () => void;
}

interface FieldProps {
  layout: FlightLayout;
  onOpenSelector: () => void;
}

/** Shows a value that the pilot selected, and opens its selector. */
function SelectionField({
  rect,
  scale,
  label,
  hint,
  accessibilityValue,
  onTap,
  ...fieldValue
}: SelectionFieldProps) {
  return (
    <>
      <GlassPanel
        aria-hidden
        border="overlayAccentEdge"
        rect={rect}
        scale={scale}
        style={[styles.panel, { paddingLeft: 9 * scale, paddingRight: 3 * scale }]}
      >
        <DataField {...fieldValue} scale={scale} valueSize={24}>
          <AppIcon color="overlayAccent" name="chevron-forward" size={18 * scale} />
        </DataField>
      </GlassPanel>
      <InstrumentButton
        accessibilityHint={hint}
        aria-valuetext={accessibilityValue}
        label={label}
        onTap={onTap}
        rect={rect}
        scale={scale}
      />
    </>
  );
}

function useCourseValue(): DataFieldValue & { accessibilityValue: string } {
  const courseMode = useGuidance((state) => state.courseMode);
  const courseDeg = useGuidance((state) => state.courseDeg);
  const reference = useGuidance((state) => state.courseReference);
  const home = useHomeValues();

  if (courseMode === "home") {
    return {
      title: home === null ? fields.home : `${fields.home} · ${home.referenceLetter}`,
      value: home?.bearing ?? MISSING_VALUE,
      color: home?.isStale ? "overlayStaleText" : "overlayAccent",
      accessibilityValue: `${labels.home}, ${home?.accessibilityValue ?? MISSING_VALUE}`,
    };
  }
  if (courseMode === "off" || courseDeg === null) {
    return { title: fields.course, value: fields.off, accessibilityValue: off };
  }
  return {
    title: `${fields.course} · ${INSTRUMENT_TEXT.referenceLetters[reference]}`,
    value: `${formatBearing(courseDeg)}°`,
    color: "overlayAccent",
    accessibilityValue: describeBearing(courseDeg, reference),
  };
}

export function CourseField({ layout, onOpenSelector }: FieldProps) {
  return (
    <SelectionField
      {...useCourseValue()}
      hint={hints.course}
      label={labels.course}
      onTap={onOpenSelector}
      rect={layout.courseField}
      scale={layout.scale}
    />
  );
}

export function AltitudeBugField({ layout, onOpenSelector }: FieldProps) {
  const bugFt = useGuidance((state) => state.altitudeBugFt);
  const isArmed = useCurrentFlight(({ altitudeBugState }) =>
    ["armed", "high", "low"].includes(altitudeBugState)
  );
  return (
    <SelectionField
      accessibilityValue={
        bugFt === null ? off : FLIGHT_ACCESSIBILITY_TEXT.formatFeet(formatNumber(bugFt))
      }
      color={bugFt === null ? "overlayText" : "overlayAccent"}
      hint={hints.altitude}
      label={labels.altitudeBug}
      onTap={onOpenSelector}
      rect={layout.cornerField}
      scale={layout.scale}
      title={isArmed ? fields.armedAltitudeBug : fields.altitudeBug}
      value={bugFt === null ? fields.off : formatNumber(bugFt)}
    />
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: "stretch" },
});
