import { getTurnCueDirection } from "@/components/flight/instruments/turnCue";
import { isAttitudeUsable } from "@/domain/flight/dataQuality";
import type { FlightFrame } from "@/domain/flight/flightFrame";
import { calculateCdiDeflection, calculateSlipDeflection } from "@/domain/flight/guidance";
import { INSTRUMENT_TEXT, FLIGHT_ACCESSIBILITY_TEXT as TEXT } from "@/i18n/flightText";
import type { SpeedUnit, TrackReference } from "@/types/settings";
import { formatBearing, formatNumber, formatSignedNumber, MISSING_VALUE } from "@/utils/format";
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
  isYokeMode,
}: FlightFrame) {
  if (!isAttitudeUsable(attitudeStatus)) {
    return { attitude: MISSING_VALUE, slip: null, mount: null, loadFactor: null };
  }
  return {
    attitude: joinPhrases(
      TEXT.formatPitch(describeAngle(pitchDeg, TEXT.down, TEXT.up)),
      TEXT.formatBank(describeAngle(rollDeg, TEXT.left, TEXT.right))
    ),
    slip: isYokeMode ? null : describeDeflection(calculateSlipDeflection(slipG)),
    mount: isYokeMode ? INSTRUMENT_TEXT.yoke : null,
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
    TEXT.altitudeBugStates[altitudeBugState]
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

export function describeBearing(bearingDeg: number, reference: TrackReference): string {
  return `${formatBearing(bearingDeg)}° ${TEXT.references[reference]}`;
}

function describeTrack(
  { trackDeg, isTrackReliable }: FlightFrame,
  reference: TrackReference
): string {
  if (trackDeg === null) {
    return MISSING_VALUE;
  }
  return joinPhrases(describeBearing(trackDeg, reference), !isTrackReliable && TEXT.unreliable);
}

function describeTurnCue(frame: FlightFrame): string | null {
  const direction = getTurnCueDirection(frame);
  if (direction === null) {
    return null;
  }
  const deviationDeg = frame.courseDeviationDeg ?? 0;
  const label = INSTRUMENT_TEXT.turnCues[direction];
  return joinPhrases(
    direction === "onCourse" ? label : `${label} ${formatNumber(Math.abs(deviationDeg))}°`,
    TEXT.formatNeedle(describeDeflection(calculateCdiDeflection(deviationDeg)))
  );
}

/** Returns each instrument's value for a screen reader; null for an instrument that is hidden. */
export function describeFlightFrame(
  frame: FlightFrame,
  speedUnit: SpeedUnit,
  reference: TrackReference
) {
  const { standardRateBankDeg } = frame;
  return {
    ...describeMotion(frame),
    speed: describeSpeed(frame, speedUnit),
    altitude: describeAltitude(frame),
    verticalSpeed: describeVerticalSpeed(frame),
    track: describeTrack(frame, reference),
    turnCue: describeTurnCue(frame),
    standardRateBank: standardRateBankDeg === null ? null : `${formatNumber(standardRateBankDeg)}°`,
  };
}
