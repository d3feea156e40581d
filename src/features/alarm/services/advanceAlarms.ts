import { addDays, getLastElapsedDate, type ZonedInstant } from "../../../core/time/localTime";
import type { Alarm } from "../../../models/Alarm";
import { isSounding, type MissedOccurrence, TEST_ALARM_ID } from "../../../models/AlarmState";
import { MINUTE_MS } from "../../../models/durations";
import { correctForClockRollback, finishRing } from "./alarmTransitions";
import { listRegularOccurrences, type RegularOccurrence } from "./pendingOccurrences";

export const RING_TIMEOUT_MS = 10 * MINUTE_MS;
const MAX_LATENESS_MS = 10 * MINUTE_MS;

/** Bounds the missed occurrences of a recurring alarm after the clock jumps by years. */
const MAX_LOOKBACK_DAYS = 14;

interface AdvanceContext extends ZonedInstant {
  /** The instants that the user has already stopped on the fallback notification. */
  stoppedInstantsMs: number[];
  /** Collects the occurrences that this pass finds missed. */
  missedOccurrences: MissedOccurrence[];
}

function missRing(alarm: Alarm, dueMs: number, context: AdvanceContext): Alarm {
  context.missedOccurrences.push({ alarmId: alarm.id, label: alarm.label, dueMs });
  return finishRing(alarm);
}

/** Queues a ring for `dueMs`, unless it was already stopped or is found too late. */
function handleDueInstant(alarm: Alarm, dueMs: number, context: AdvanceContext): Alarm {
  if (context.stoppedInstantsMs.includes(dueMs)) {
    return finishRing(alarm);
  }
  if (context.nowMs - dueMs > MAX_LATENESS_MS) {
    return missRing(alarm, dueMs, context);
  }
  return { ...alarm, snoozeUntil: null, ring: { dueMs, startedMs: null } };
}

/** The fallback lists a sounding ring under any instant between its start and its timeout. */
function isDuringRing(atMs: number, startedMs: number | null): boolean {
  return startedMs !== null && atMs >= startedMs && atMs < startedMs + RING_TIMEOUT_MS;
}

/** `overdueMs` is the time since the sounding alarm's timeout, negative before it. */
function expireRing(alarm: Alarm, overdueMs: number, context: AdvanceContext): Alarm {
  if (alarm.ring === null) {
    return alarm;
  }
  const { dueMs, startedMs } = alarm.ring;
  if (context.stoppedInstantsMs.some((atMs) => atMs === dueMs || isDuringRing(atMs, startedMs))) {
    return finishRing(alarm);
  }
  // A queued ring becomes late only from the time at which the sounding one should have ended.
  const isExpired = isSounding(alarm) ? overdueMs >= 0 : overdueMs > MAX_LATENESS_MS;
  return isExpired ? missRing(alarm, dueMs, context) : alarm;
}

function handleDueSnooze(alarm: Alarm, context: AdvanceContext): Alarm {
  if (alarm.snoozeUntil === null || alarm.snoozeUntil > context.nowMs) {
    return alarm;
  }
  return handleDueInstant(alarm, alarm.snoozeUntil, context);
}

function listDueOccurrences(alarm: Alarm, { nowMs, timeZone }: ZonedInstant): RegularOccurrence[] {
  const oldestDate = addDays(getLastElapsedDate(alarm.time, nowMs, timeZone), -MAX_LOOKBACK_DAYS);
  const exceedsLookback = alarm.days.length > 0 && alarm.lastOccurrence.date < oldestDate;
  const boundedAlarm: Alarm = exceedsLookback
    ? { ...alarm, lastOccurrence: { date: oldestDate, outcome: "none" } }
    : alarm;
  return listRegularOccurrences(boundedAlarm, nowMs, timeZone).filter(({ atMs }) => atMs <= nowMs);
}

function handleDueOccurrences(alarm: Alarm, context: AdvanceContext): Alarm {
  let handledAlarm = alarm;
  for (const { date, atMs } of listDueOccurrences(alarm, context)) {
    const { ring, snoozeUntil } = handledAlarm;
    handledAlarm = handleDueInstant(handledAlarm, atMs, context);
    const isQueued = handledAlarm.ring !== null;
    const rang = isQueued || context.stoppedInstantsMs.includes(atMs);
    handledAlarm = { ...handledAlarm, lastOccurrence: { date, outcome: rang ? "rang" : "missed" } };
    if (!isQueued) {
      // An occurrence that a time change jumps over must not end the ring or snooze of another.
      handledAlarm = { ...handledAlarm, ring, snoozeUntil };
    }
  }
  return handledAlarm;
}

/** Starts the queued ring that was due first, unless an alarm is sounding. */
export function startNextRing(alarms: Alarm[], nowMs: number): Alarm[] {
  if (alarms.some(isSounding)) {
    return alarms;
  }
  const dueMs = Math.min(...alarms.map(({ ring }) => ring?.dueMs ?? Infinity));
  const nextAlarm = alarms.find(({ ring }) => ring?.dueMs === dueMs);
  return alarms.map((alarm) =>
    alarm === nextAlarm ? { ...alarm, ring: { dueMs, startedMs: nowMs } } : alarm,
  );
}

function isFinishedTestAlarm({ id, ring, snoozeUntil }: Alarm): boolean {
  return id === TEST_ALARM_ID && ring === null && snoozeUntil === null;
}

/**
 * Returns the state of `alarms` at `now`, and the occurrences that were missed on the way. It is
 * idempotent, so duplicate and stale deliveries have no effect.
 */
export function advanceAlarms(
  alarms: Alarm[],
  now: ZonedInstant,
  stoppedInstantsMs: number[],
): { alarms: Alarm[]; missedOccurrences: MissedOccurrence[] } {
  const context: AdvanceContext = { ...now, stoppedInstantsMs, missedOccurrences: [] };
  const ringStartedMs = alarms.find(isSounding)?.ring.startedMs ?? now.nowMs;
  const overdueMs = now.nowMs - (ringStartedMs + RING_TIMEOUT_MS);
  const advancedAlarms = alarms
    .map((alarm) => correctForClockRollback(alarm, now))
    .map((alarm) => expireRing(alarm, overdueMs, context))
    .map((alarm) => handleDueSnooze(alarm, context))
    .map((alarm) => handleDueOccurrences(alarm, context))
    .filter((alarm) => !isFinishedTestAlarm(alarm));
  return {
    alarms: startNextRing(advancedAlarms, now.nowMs),
    missedOccurrences: context.missedOccurrences.sort(
      (first, second) => first.dueMs - second.dueMs,
    ),
  };
}
