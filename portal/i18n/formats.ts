import { DAY_MS, floorToMinute, splitDuration } from "../../src/models/durations";
import { getTimeParts } from "../../src/models/TimeOfDay";
import { getRepeatPattern, listWeekdays } from "../../src/models/Weekday";
import { t } from ".";

export const DETAIL_SEPARATOR = " · ";

const SUNDAY_MS = Date.UTC(2023, 0, 1);

/** Joins the non-empty `details` into one line, such as "Work · Weekdays". */
export function joinDetails(details: (string | null | false)[]): string {
  return details.filter(Boolean).join(DETAIL_SEPARATOR);
}

export function formatPercent(value: number): string {
  return t("common.percent", { value });
}

export function formatMinutes(count: number): string {
  return t("common.minutes", { count });
}

/** Formats the HH:MM `time` as "21:05" or "9:05 PM". */
export function formatTimeOfDay(time: string, use24h: boolean): string {
  const { hours, minutes, period } = getTimeParts(time, use24h);
  return period ? `${hours}:${minutes} ${t(`common.${period}`)}` : `${hours}:${minutes}`;
}

/** Formats the time from the minute of `nowMs` to `atMs`, such as "9 h 40 min". */
export function formatTimeUntil(atMs: number, nowMs: number): string {
  const parts = splitDuration(Math.max(0, atMs - floorToMinute(nowMs)));
  if (parts.length === 0) {
    return t("common.lessThanMinute");
  }
  return parts.map(({ unit, count }) => t(`common.${unit}`, { count })).join(" ");
}

/** Formats the YYYY-MM-DD `date` as "Jan 9". */
export function formatDate(date: string): string {
  return new Date(date).toLocaleDateString([], { month: "short", day: "numeric", timeZone: "UTC" });
}

/** `weekday` is 0 for Sunday. */
export function formatWeekday(weekday: number, style: "long" | "short" | "narrow"): string {
  const date = new Date(SUNDAY_MS + weekday * DAY_MS);
  return date.toLocaleDateString([], { weekday: style, timeZone: "UTC" });
}

export function formatRepeatDays(days: number[], firstWeekday: number): string {
  const pattern = getRepeatPattern(days);
  if (pattern !== "custom") {
    return t(`alarms.repeat.${pattern}`);
  }
  return listWeekdays(firstWeekday)
    .filter((weekday) => days.includes(weekday))
    .map((weekday) => formatWeekday(weekday, "short"))
    .join(", ");
}
