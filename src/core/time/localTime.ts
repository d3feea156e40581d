import { Temporal } from "temporal-polyfill";

import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../models/durations";
import { parseTimeOfDay } from "../../models/TimeOfDay";
import { BoundedCache } from "../BoundedCache";
import type { TimeSource } from "../platform/adapters/time";

// A date is a YYYY-MM-DD string and a time is HH:MM. The zone is always a parameter, because
// Hermes caches the zone that Date's local getters use.

export interface LocalDateTime {
  date: string;
  time: string;
}

export interface ZonedInstant {
  nowMs: number;
  timeZone: string;
}

const dayStartCache = new BoundedCache<number>(256);

export function getZonedNow(timeSource: TimeSource): ZonedInstant {
  return { nowMs: timeSource.getNowMs(), timeZone: timeSource.getTimeZone() };
}

export function getLocalDateTime(epochMs: number, timeZone: string): LocalDateTime {
  const [date, time] = Temporal.Instant.fromEpochMilliseconds(Math.floor(epochMs))
    .toZonedDateTimeISO(timeZone)
    .toPlainDateTime()
    .toString({ smallestUnit: "minute" })
    .split("T");
  return { date, time };
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns 0 for Sunday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay();
}

function resolveLocalTime(date: string, time: string, timeZone: string): number {
  return Temporal.PlainDateTime.from(`${date}T${time}`).toZonedDateTime(timeZone, {
    disambiguation: "compatible",
  }).epochMilliseconds;
}

function getDayStartMs(date: string, timeZone: string): number {
  return dayStartCache.getOrCreate(`${timeZone} ${date}`, () =>
    resolveLocalTime(date, "00:00", timeZone),
  );
}

/**
 * Returns the instant of a local time. A time that DST skips resolves later by the length of the
 * gap, and a repeated time resolves to its first instant.
 */
export function getInstantMs(date: string, time: string, timeZone: string): number {
  const dayStartMs = getDayStartMs(date, timeZone);
  const hasOffsetChange = getDayStartMs(addDays(date, 1), timeZone) - dayStartMs !== DAY_MS;
  if (hasOffsetChange) {
    return resolveLocalTime(date, time, timeZone);
  }
  // 100 alarms have 1,400 instants in two weeks, which is too many for one Temporal call each.
  const { hour, minute } = parseTimeOfDay(time);
  return dayStartMs + hour * HOUR_MS + minute * MINUTE_MS;
}

/** Returns the latest date whose `time` is at or before `nowMs`. */
export function getLastElapsedDate(time: string, nowMs: number, timeZone: string): string {
  // No local date is later than the day after the UTC date.
  let date = new Date(nowMs + DAY_MS).toISOString().slice(0, 10);
  while (getInstantMs(date, time, timeZone) > nowMs) {
    date = addDays(date, -1);
  }
  return date;
}

/** Returns the earliest instant of the daily `time` that is after `nowMs`. */
export function getNextDailyInstantMs(time: string, nowMs: number, timeZone: string): number {
  return getInstantMs(addDays(getLastElapsedDate(time, nowMs, timeZone), 1), time, timeZone);
}
