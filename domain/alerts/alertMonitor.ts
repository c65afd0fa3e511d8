import type { AlertDefinition, AlertInputs } from "@/domain/alerts/alertDefinition";
import type { AlertLevel, RankedAlert } from "@/types/alerts";

const REPEAT_INTERVAL_MS = 10_000;
/** An alert that returns within this time continues its previous occurrence. */
const RETURN_TIMEOUT_MS = 60_000;
/** A chime is deferred until the previous sound ends. A warning tone is never deferred. */
const CHIME_DELAY_MS = 2000;

const LEVEL_RANKS: Record<AlertLevel, number> = { warning: 0, caution: 1 };

interface AlertOccurrence {
  definition: AlertDefinition;
  /** The latest onset. */
  onsetMs: number;
  /** Null while the alert is active. */
  clearedAtMs: number | null;
  lastSoundMs: number | null;
  isAcknowledged: boolean;
}

export interface AlertMonitor {
  occurrences: readonly AlertOccurrence[];
  /** A new object for each sound that is due. */
  lastSound: { level: AlertLevel; timeMs: number } | null;
}

export const INITIAL_ALERT_MONITOR: AlertMonitor = { occurrences: [], lastSound: null };

/** Clears `occurrence`, and returns null once the return timeout has elapsed. */
function clearOccurrence(occurrence: AlertOccurrence, nowMs: number): AlertOccurrence | null {
  const clearedAtMs = occurrence.clearedAtMs ?? nowMs;
  return nowMs - clearedAtMs > RETURN_TIMEOUT_MS ? null : { ...occurrence, clearedAtMs };
}

function raiseOccurrence(
  definition: AlertDefinition,
  occurrence: AlertOccurrence | undefined,
  nowMs: number
): AlertOccurrence {
  if (occurrence?.clearedAtMs === null) {
    return occurrence;
  }
  const recentOccurrence = occurrence && clearOccurrence(occurrence, nowMs);
  return {
    definition,
    onsetMs: nowMs,
    clearedAtMs: null,
    lastSoundMs: recentOccurrence?.lastSoundMs ?? null,
    isAcknowledged: recentOccurrence?.isAcknowledged ?? false,
  };
}

function isAudible(occurrence: AlertOccurrence, inputs: AlertInputs): boolean {
  const { definition, clearedAtMs, isAcknowledged } = occurrence;
  const groundInhibits = {
    onGround: true,
    engineStoppedOnGround: inputs.isEngineStopped,
    noFuelBurnOnGround: inputs.fuel?.isBurning !== true,
  };
  const isInhibited = !inputs.isAirborne && groundInhibits[definition.inhibit];
  return clearedAtMs === null && !isAcknowledged && !isInhibited;
}

function isSoundDue({ definition, onsetMs, lastSoundMs }: AlertOccurrence, nowMs: number): boolean {
  if (lastSoundMs === null) {
    return true;
  }
  const intervalStartMs =
    definition.repeat === "whileSustained" ? Math.max(lastSoundMs, onsetMs) : lastSoundMs;
  return definition.repeat !== "once" && nowMs - intervalStartMs >= REPEAT_INTERVAL_MS;
}

/**
 * One sound serves every audible alert of its level, so several warnings share one repeat interval.
 */
function scheduleSound(monitor: AlertMonitor, inputs: AlertInputs, nowMs: number): AlertMonitor {
  const audibleOccurrences = monitor.occurrences.filter((entry) => isAudible(entry, inputs));
  const dueLevels = audibleOccurrences
    .filter((entry) => isSoundDue(entry, nowMs))
    .map(({ definition }) => definition.level);
  const level = dueLevels.includes("warning") ? "warning" : dueLevels[0];
  const isPlaying = monitor.lastSound !== null && nowMs - monitor.lastSound.timeMs < CHIME_DELAY_MS;
  if (level === undefined || (level === "caution" && isPlaying)) {
    return monitor;
  }
  return {
    lastSound: { level, timeMs: nowMs },
    occurrences: monitor.occurrences.map((entry) =>
      entry.definition.level === level && audibleOccurrences.includes(entry)
        ? { ...entry, lastSoundMs: nowMs }
        : entry
    ),
  };
}

export function updateAlertMonitor(
  monitor: AlertMonitor,
  definitions: readonly AlertDefinition[],
  inputs: AlertInputs,
  nowMs: number
): AlertMonitor {
  const occurrences = definitions.flatMap((definition) => {
    const occurrence = monitor.occurrences.find((entry) => entry.definition === definition);
    return definition.isActive(inputs)
      ? raiseOccurrence(definition, occurrence, nowMs)
      : ((occurrence && clearOccurrence(occurrence, nowMs)) ?? []);
  });
  return scheduleSound({ ...monitor, occurrences }, inputs, nowMs);
}

/** For the time in which no inputs arrive: the background, or the demo for the real alerts. */
export function clearAlerts(monitor: AlertMonitor, nowMs: number): AlertMonitor {
  const occurrences = monitor.occurrences.flatMap((entry) => clearOccurrence(entry, nowMs) ?? []);
  return { ...monitor, occurrences };
}

export function markAcknowledged(monitor: AlertMonitor, id: string): AlertMonitor {
  const occurrences = monitor.occurrences.map((entry) =>
    entry.definition.id === id ? { ...entry, isAcknowledged: true } : entry
  );
  return { ...monitor, occurrences };
}

function compareUrgency(first: AlertOccurrence, second: AlertOccurrence): number {
  return (
    Number(first.isAcknowledged) - Number(second.isAcknowledged) ||
    LEVEL_RANKS[first.definition.level] - LEVEL_RANKS[second.definition.level] ||
    first.definition.priority - second.definition.priority
  );
}

/** Returns the id of the most urgent alert that will sound again unless it is acknowledged. */
export function findRepeatingAlertId(monitor: AlertMonitor, inputs: AlertInputs): string | null {
  const [occurrence] = monitor.occurrences
    .filter((entry) => entry.definition.repeat !== "once" && isAudible(entry, inputs))
    .sort(compareUrgency);
  return occurrence?.definition.id ?? null;
}

/** Returns the active alerts that have a text: unacknowledged first, then by level and priority. */
export function rankAlerts(monitor: AlertMonitor, inputs: AlertInputs): RankedAlert[] {
  return monitor.occurrences
    .filter(({ clearedAtMs }) => clearedAtMs === null)
    .sort(compareUrgency)
    .flatMap(({ definition: { id, level, text, page }, isAcknowledged }) =>
      text === null
        ? []
        : { id, level, text: typeof text === "string" ? text : text(inputs), page, isAcknowledged }
    );
}
