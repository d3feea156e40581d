import { getInstantMs, getLastElapsedDate, type ZonedInstant } from "../../../core/time/localTime";
import { type Alarm, ALARM_RANGES, type AlarmFields } from "../../../models/Alarm";
import { isSounding } from "../../../models/AlarmState";
import { HOUR_MS, MINUTE_MS } from "../../../models/durations";

/** After the local time moves back, an occurrence that rang repeats only if it is further ahead. */
const REPEAT_THRESHOLD_MS = HOUR_MS;

const MAX_SNOOZE_MS = ALARM_RANGES.snoozeMin.max * MINUTE_MS;

/** Returns an alarm whose first occurrence is after `nowMs`, with no ring and no snooze. */
export function armAlarm(
  id: string,
  fields: AlarmFields,
  { nowMs, timeZone }: ZonedInstant,
): Alarm {
  const date = getLastElapsedDate(fields.time, nowMs, timeZone);
  return {
    ...fields,
    id,
    snoozeUntil: null,
    ring: null,
    lastOccurrence: { date, outcome: "none" },
  };
}

/** Changing `time` or `days` clears the skip, unless `patch` sets one. */
export function applyAlarmPatch(
  alarm: Alarm,
  patch: Partial<AlarmFields>,
  now: ZonedInstant,
): Alarm {
  const patchedAlarm = { ...alarm, ...patch };
  if (patchedAlarm.time !== alarm.time || patchedAlarm.days.join() !== alarm.days.join()) {
    return armAlarm(alarm.id, { ...patchedAlarm, skipNextDate: patch.skipNextDate ?? null }, now);
  }
  if (patchedAlarm.enabled !== alarm.enabled) {
    return armAlarm(alarm.id, patchedAlarm, now);
  }
  if (alarm.skipNextDate !== null && patchedAlarm.skipNextDate !== alarm.skipNextDate) {
    // Shortening a skip must not make the occurrences that it has already skipped due.
    const { lastOccurrence } = armAlarm(alarm.id, patchedAlarm, now);
    if (lastOccurrence.date > alarm.lastOccurrence.date) {
      return { ...patchedAlarm, lastOccurrence };
    }
  }
  return patchedAlarm;
}

/** Ends the ring and the snooze, and disables a one-time alarm. */
export function finishRing(alarm: Alarm): Alarm {
  return {
    ...alarm,
    ring: null,
    snoozeUntil: null,
    enabled: alarm.enabled && alarm.days.length > 0,
  };
}

export function snoozeRing(alarm: Alarm, nowMs: number): Alarm {
  return { ...alarm, ring: null, snoozeUntil: nowMs + alarm.snoozeMin * MINUTE_MS };
}

/** Corrects the values that are in the future because the local time has moved back. */
export function correctForClockRollback(alarm: Alarm, now: ZonedInstant): Alarm {
  const { nowMs, timeZone } = now;
  const { date, outcome } = alarm.lastOccurrence;
  const aheadMs = getInstantMs(date, alarm.time, timeZone) - nowMs;
  const correctedAlarm = { ...alarm };
  if (aheadMs > (outcome === "rang" ? REPEAT_THRESHOLD_MS : 0)) {
    correctedAlarm.lastOccurrence = armAlarm(alarm.id, alarm, now).lastOccurrence;
    // The miss that disabled a one-time alarm was an effect of the wrong clock.
    correctedAlarm.enabled = alarm.enabled || outcome === "missed";
  }
  if (alarm.snoozeUntil !== null && alarm.snoozeUntil - nowMs > MAX_SNOOZE_MS) {
    correctedAlarm.snoozeUntil = snoozeRing(alarm, nowMs).snoozeUntil;
  }
  if (isSounding(alarm) && alarm.ring.startedMs > nowMs) {
    correctedAlarm.ring = { dueMs: alarm.ring.dueMs, startedMs: nowMs };
  }
  return correctedAlarm;
}
