import { isAttitudeUsable } from "@/domain/flight/dataQuality";
import {
  calculateCdiDeflection,
  calculateSlipDeflection,
  getTurnDirection,
} from "@/domain/flight/guidance";
import type { FlightFrame } from "@/hooks/useFlightTelemetry";
import { INSTRUMENT_TEXT, SPOKEN_FLIGHT_TEXT as TEXT } from "@/i18n/flightText";
import type { SpeedUnit, TrackReference } from "@/types/settings";
import {
  formatBearing,
  formatElapsedTime,
  formatNumber,
  formatSignedNumber,
  MISSING_VALUE,
} from "@/utils/format";
import { convertToDisplayUnit } from "@/utils/units";

function joinPhrases(...phrases: (string | false | null)[]): string {
  return phrases.filter(Boolean).join(", ");
}

function describeAngle(angleDeg: number, negativeWord: string, positiveWord: string): string {
  const magnitude = formatNumber(Math.abs(angleDeg));
  return magnitude === "0" ? "0°" : `${magnitude}° ${angleDeg < 0 ? negativeWord : positiveWord}`;
}

/** Describes a deflection from -1 to 1 in steps of 10%. */
function describeDeflection(deflection: number): string {
  const percent = Math.round(Math.abs(deflection) * 10) * 10;
  return percent === 0 ? TEXT.centred : `${percent}% ${deflection < 0 ? TEXT.left : TEXT.right}`;
}

function describeMotion({
  attitudeStatus,
  pitchDeg,
  rollDeg,
  slipG,
  loadFactorG,
  peakLoadFactorG,
}: FlightFrame) {
  if (!isAttitudeUsable(attitudeStatus)) {
    return { attitude: MISSING_VALUE, slip: null, loadFactor: null };
  }
  return {
    attitude: joinPhrases(
      TEXT.formatPitch(describeAngle(pitchDeg, TEXT.down, TEXT.up)),
      TEXT.formatBank(describeAngle(rollDeg, TEXT.left, TEXT.right))
    ),
    slip: describeDeflection(calculateSlipDeflection(slipG)),
    loadFactor:
      peakLoadFactorG === null
        ? null
        : TEXT.formatLoadFactor(formatNumber(loadFactorG, 1), formatNumber(peakLoadFactorG, 1)),
  };
}

function describeSpeed({ groundSpeedKt, gpsQuality }: FlightFrame, unit: SpeedUnit): string {
  if (groundSpeedKt === null) {
    return MISSING_VALUE;
  }
  const speed =
    groundSpeedKt === 0
      ? INSTRUMENT_TEXT.unresolvedSpeed
      : formatNumber(convertToDisplayUnit(groundSpeedKt, unit));
  return joinPhrases(`${speed} ${TEXT.speedUnits[unit]}`, gpsQuality !== "good" && TEXT.unreliable);
}

function describeAltitude({
  altitudeFt,
  isAltitudeReliable,
  altitudeBugFt,
  altitudeBugState,
}: FlightFrame): string {
  return joinPhrases(
    altitudeFt === null ? MISSING_VALUE : TEXT.formatFeet(formatNumber(altitudeFt)),
    altitudeFt !== null && !isAltitudeReliable && TEXT.unreliable,
    altitudeBugFt !== null && TEXT.formatBug(formatNumber(altitudeBugFt)),
    (altitudeBugState === "high" || altitudeBugState === "low") &&
      INSTRUMENT_TEXT.altitudeDeviations[altitudeBugState]
  );
}

function describeVerticalSpeed({ verticalSpeedFpm, isAltitudeReliable }: FlightFrame): string {
  if (verticalSpeedFpm === null) {
    return MISSING_VALUE;
  }
  return joinPhrases(
    TEXT.formatFeetPerMinute(formatSignedNumber(verticalSpeedFpm)),
    !isAltitudeReliable && TEXT.unreliable
  );
}

function describeBearing(bearingDeg: number, reference: TrackReference): string {
  return `${formatBearing(bearingDeg)}° ${TEXT.references[reference]}`;
}

function describeTrack(
  { trackDeg, courseDeviationDeg }: FlightFrame,
  reference: TrackReference
): string {
  if (trackDeg === null) {
    return MISSING_VALUE;
  }
  return joinPhrases(
    describeBearing(trackDeg, reference),
    courseDeviationDeg === null && TEXT.unreliable
  );
}

function describeTurnCue(deviationDeg: number): string {
  const direction = getTurnDirection(deviationDeg);
  const label = INSTRUMENT_TEXT.turnCues[direction];
  return joinPhrases(
    direction === "onCourse" ? label : `${label} ${formatNumber(Math.abs(deviationDeg))}°`,
    TEXT.formatNeedle(describeDeflection(calculateCdiDeflection(deviationDeg)))
  );
}

/** Returns each instrument's value for a screen reader; null for an instrument that is hidden. */
export function describeFlightReadings(
  readings: FlightFrame,
  speedUnit: SpeedUnit,
  reference: TrackReference
) {
  const { courseDeviationDeg, flightTimeS, standardRateBankDeg } = readings;
  return {
    ...describeMotion(readings),
    speed: describeSpeed(readings, speedUnit),
    altitude: describeAltitude(readings),
    verticalSpeed: describeVerticalSpeed(readings),
    track: describeTrack(readings, reference),
    course: readings.courseDeg === null ? "off" : describeBearing(readings.courseDeg, reference),
    turnCue: courseDeviationDeg === null ? null : describeTurnCue(courseDeviationDeg),
    standardRateBank: standardRateBankDeg === null ? null : `${formatNumber(standardRateBankDeg)}°`,
    flightTime: flightTimeS === null ? null : formatElapsedTime(flightTimeS),
  };
}
