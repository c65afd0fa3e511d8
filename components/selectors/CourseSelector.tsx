import { CourseDial } from "@/components/selectors/CourseDial";
import { ValueSelector } from "@/components/selectors/ValueSelector";
import type { FlightReadings } from "@/domain/flight/flightReadings";
import { usePolledFlightReading } from "@/hooks/useFlightTelemetry";
import { usePreferences } from "@/hooks/usePreferences";
import { SELECTOR_TEXT } from "@/i18n/flightText";
import { roundBearing } from "@/utils/angles";
import { formatBearing, MISSING_VALUE } from "@/utils/format";

const TEXT = SELECTOR_TEXT.course;
const STEP_SIZES_DEG = [1, 10];
const KEYPAD_RULES = { prompt: TEXT.prompt, maximumValue: 360, rangeError: TEXT.rangeError };

function selectReliableTrack({ trackDeg, courseDeviationDeg }: FlightReadings): number | null {
  return trackDeg === null || courseDeviationDeg === null ? null : roundBearing(trackDeg);
}

export function CourseSelector({ onClose }: { onClose: () => void }) {
  const courseDeg = usePreferences((state) => state.courseDeg);
  const setCourse = usePreferences((state) => state.setCourse);
  const trackDeg = usePolledFlightReading(selectReliableTrack, true);
  const trackText = trackDeg === null ? MISSING_VALUE : `${formatBearing(trackDeg)}°`;

  return (
    <ValueSelector
      keypadRules={KEYPAD_RULES}
      onClose={onClose}
      onSetValue={setCourse}
      onStep={(stepDeg) => setCourse(courseDeg + stepDeg)}
      renderContent={(reportInput) => (
        <CourseDial
          onDrag={(bearingDeg) => {
            reportInput();
            setCourse(bearingDeg);
          }}
        />
      )}
      stepSizes={STEP_SIZES_DEG}
      syncKey={{ label: TEXT.formatUseTrack(trackText), value: trackDeg }}
      title={TEXT.title}
    />
  );
}
