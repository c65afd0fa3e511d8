import { CourseDial } from "@/components/selectors/CourseDial";
import { SelectorKey } from "@/components/selectors/SelectorKey";
import { ValueSelector } from "@/components/selectors/ValueSelector";
import { useAppContext } from "@/hooks/useAppContext";
import { useCurrentFlight } from "@/hooks/useCurrentFlight";
import { useFlightTelemetry } from "@/hooks/useFlightTelemetry";
import { useGuidance } from "@/hooks/useGuidance";
import { usePreferences } from "@/hooks/usePreferences";
import { SELECTOR_TEXT } from "@/i18n/selectorText";
import { roundBearing } from "@/utils/angles";
import { formatBearing, MISSING_VALUE } from "@/utils/format";

const TEXT = SELECTOR_TEXT.course;
const STEP_SIZES_DEG = [1, 10];
const REVERSAL_DEG = 180;
const KEYPAD_RULES = { prompt: TEXT.prompt, maximumValue: 360, rangeError: TEXT.rangeError };

/** Renders when the rounded track changes, so that it matches the track box. */
function TrackKey() {
  const setCourse = useGuidance((state) => state.setCourse);
  const trackDeg = useFlightTelemetry(({ readings }) =>
    readings.isTrackReliable && readings.trackDeg !== null ? roundBearing(readings.trackDeg) : null
  );
  return (
    <SelectorKey
      detail={trackDeg === null ? MISSING_VALUE : `${formatBearing(trackDeg)}°`}
      isDisabled={trackDeg === null}
      label={TEXT.useTrack}
      onTap={() => trackDeg !== null && setCourse(trackDeg)}
    />
  );
}

function HomeKey() {
  const isDemo = usePreferences((state) => state.settings.demoMode);
  const isSelected = useGuidance((state) => state.courseMode === "home");
  const setHomeSelected = useGuidance((state) => state.setHomeSelected);
  const flightRefusal = useCurrentFlight(({ flight }) => {
    if (flight === null) {
      return TEXT.homeRefusals.onGround;
    }
    return flight.takeoffPoint === null ? TEXT.homeRefusals.takeoffNotObserved : undefined;
  });
  const refusal = isDemo ? TEXT.homeRefusals.demo : flightRefusal;
  return (
    <SelectorKey
      detail={refusal}
      flex={1.5}
      icon="home"
      isDisabled={refusal !== undefined}
      label={TEXT.home}
      onTap={() => setHomeSelected(true)}
      variant={isSelected ? "selected" : "secondary"}
    />
  );
}

export function CourseSelector({ onClose }: { onClose: () => void }) {
  const { guidanceReadings, flightTelemetry } = useAppContext().stores;
  const { courseMode, courseReference, setCourse, turnCourseOff } = useGuidance((state) => state);

  /** A course that is off steps from the displayed track. */
  function stepCourse(stepDeg: number) {
    const startDeg =
      guidanceReadings.getState().courseDeg ?? flightTelemetry.getState().readings.trackDeg ?? 0;
    setCourse(startDeg + stepDeg, courseReference);
  }

  return (
    <ValueSelector
      display={<CourseDial />}
      keypadRules={KEYPAD_RULES}
      modeKeys={
        <>
          <SelectorKey
            flex={0.8}
            label={TEXT.off}
            onTap={turnCourseOff}
            variant={courseMode === "off" ? "selected" : "secondary"}
          />
          {/* A repeated tap would undo the reversal. */}
          <SelectorKey
            isRepeatable={false}
            label={TEXT.reverse}
            onTap={() => stepCourse(REVERSAL_DEG)}
          />
          <HomeKey />
        </>
      }
      onClose={onClose}
      onEnterValue={setCourse}
      onStep={stepCourse}
      stepSizes={STEP_SIZES_DEG}
      syncKey={<TrackKey />}
      title={TEXT.title}
    />
  );
}
