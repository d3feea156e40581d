import { atom } from "jotai/vanilla";

import { alarmStateAtom } from "../../../atoms/alarmAtoms";
import { timeZoneAtom } from "../../../atoms/deviceAtoms";
import { getInstantMs } from "../../../core/time/localTime";
import type { Alarm } from "../../../models/Alarm";
import { getNextOccurrenceDate } from "./getNextOccurrence";

/** A ring that has not been handled yet. It is in the past if `reconcileAlarms` is late. */
export interface Occurrence {
  alarm: Alarm;
  atMs: number;
  /** The local date of a regular occurrence. Null for a snooze. */
  date: string | null;
}

export type RegularOccurrence = Occurrence & { date: string };

function getOccurrenceAfter(alarm: Alarm, afterDate: string, timeZone: string): RegularOccurrence {
  const date = getNextOccurrenceDate(alarm, afterDate);
  return { alarm, date, atMs: getInstantMs(date, alarm.time, timeZone) };
}

/** Returns null for a disabled alarm, and for a one-time alarm that rings or is snoozed. */
export function getPendingOccurrence(alarm: Alarm, timeZone: string): RegularOccurrence | null {
  const isConsumed = alarm.days.length === 0 && (alarm.ring !== null || alarm.snoozeUntil !== null);
  if (!alarm.enabled || isConsumed) {
    return null;
  }
  return getOccurrenceAfter(alarm, alarm.lastOccurrence.date, timeZone);
}

/** Lists the pending occurrence and each later one up to `untilMs`. */
export function listRegularOccurrences(
  alarm: Alarm,
  untilMs: number,
  timeZone: string,
): RegularOccurrence[] {
  const pendingOccurrence = getPendingOccurrence(alarm, timeZone);
  if (!pendingOccurrence) {
    return [];
  }
  const occurrences = [pendingOccurrence];
  let occurrence = getOccurrenceAfter(alarm, pendingOccurrence.date, timeZone);
  while (alarm.days.length > 0 && occurrence.atMs <= untilMs) {
    occurrences.push(occurrence);
    occurrence = getOccurrenceAfter(alarm, occurrence.date, timeZone);
  }
  return occurrences;
}

/** Lists every snooze, every pending occurrence and the later ones up to `untilMs`, by time. */
export function listOccurrences(alarms: Alarm[], timeZone: string, untilMs = 0): Occurrence[] {
  const snoozes = alarms.flatMap((alarm) =>
    alarm.snoozeUntil === null ? [] : [{ alarm, atMs: alarm.snoozeUntil, date: null }],
  );
  const regularOccurrences = alarms.flatMap((alarm) =>
    listRegularOccurrences(alarm, untilMs, timeZone),
  );
  return [...snoozes, ...regularOccurrences].sort((first, second) => first.atMs - second.atMs);
}

export const pendingOccurrencesAtom = atom((get) =>
  listOccurrences(get(alarmStateAtom).alarms, get(timeZoneAtom)),
);

export const nextOccurrenceAtom = atom(
  (get): Occurrence | null => get(pendingOccurrencesAtom)[0] ?? null,
);
