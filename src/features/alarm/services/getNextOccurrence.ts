import {
  addDays,
  getInstantMs,
  getLastElapsedDate,
  getWeekday,
} from "../../../core/time/localTime";
import type { AlarmFields } from "../../../models/Alarm";

type Recurrence = Pick<AlarmFields, "time" | "days" | "skipNextDate">;

/** Returns the first date after `afterDate` that matches `days` and is not skipped. */
export function getNextOccurrenceDate(
  { days, skipNextDate }: Recurrence,
  afterDate: string,
): string {
  let date = addDays(skipNextDate && skipNextDate > afterDate ? skipNextDate : afterDate, 1);
  while (days.length > 0 && !days.includes(getWeekday(date))) {
    date = addDays(date, 1);
  }
  return date;
}

/**
 * Returns the epoch milliseconds of the first occurrence after `nowMs`. Day 0 is Sunday, and empty
 * `days` match every date. A time that DST skips occurs later by the length of the gap; a repeated
 * time occurs once, the first time.
 */
export function getNextOccurrence(recurrence: Recurrence, nowMs: number, timeZone: string): number {
  const lastElapsedDate = getLastElapsedDate(recurrence.time, nowMs, timeZone);
  return getInstantMs(
    getNextOccurrenceDate(recurrence, lastElapsedDate),
    recurrence.time,
    timeZone,
  );
}

/** Returns the first and last date of the skip, or null if it affects no future occurrence. */
export function getActiveSkip(
  recurrence: Recurrence,
  nowMs: number,
  timeZone: string,
): { firstDate: string; lastDate: string } | null {
  const { time, skipNextDate } = recurrence;
  if (skipNextDate === null) {
    return null;
  }
  const lastElapsedDate = getLastElapsedDate(time, nowMs, timeZone);
  const firstDate = getNextOccurrenceDate({ ...recurrence, skipNextDate: null }, lastElapsedDate);
  return firstDate <= skipNextDate ? { firstDate, lastDate: skipNextDate } : null;
}
