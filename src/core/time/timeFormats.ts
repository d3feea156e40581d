import { splitDuration } from "../../models/durations";
import { getTimeParts } from "../../models/TimeOfDay";
import { BoundedCache } from "../BoundedCache";
import { t } from "../i18n";
import { addDays } from "./localTime";

const DATE_STYLES = {
  long: { weekday: "long", month: "long", day: "numeric" },
  medium: { weekday: "short", month: "short", day: "numeric" },
  short: { month: "short", day: "numeric" },
  withYear: { year: "numeric", month: "long", day: "numeric" },
  weekdayLong: { weekday: "long" },
  weekdayShort: { weekday: "short" },
  weekdayNarrow: { weekday: "narrow" },
} as const;

type DateStyle = keyof typeof DATE_STYLES;

const SUNDAY_DATE = "2023-01-01";

// Creating an Intl formatter is slow on Hermes.
const formatterCache = new BoundedCache<Intl.DateTimeFormat>(32);

/** Formats the YYYY-MM-DD `date`. */
export function formatDate(date: string, localeTag: string, style: DateStyle): string {
  const formatter = formatterCache.getOrCreate(
    `${localeTag} ${style}`,
    () => new Intl.DateTimeFormat(localeTag, { ...DATE_STYLES[style], timeZone: "UTC" }),
  );
  return formatter.format(new Date(date));
}

/** `weekday` is 0 for Sunday. */
export function formatWeekday(
  weekday: number,
  localeTag: string,
  style: "weekdayLong" | "weekdayShort" | "weekdayNarrow",
): string {
  return formatDate(addDays(SUNDAY_DATE, weekday), localeTag, style);
}

/** Formats the HH:MM `time` as "21:05" or "9:05 PM". */
export function formatTimeOfDay(time: string, use24h: boolean): string {
  const { hours, minutes, period } = getTimeParts(time, use24h);
  return period ? `${hours}:${minutes} ${t(`common.${period}`)}` : `${hours}:${minutes}`;
}

/** Formats `durationMs` as "9 h 40 min". */
export function formatTimeSpan(durationMs: number): string {
  const parts = splitDuration(durationMs);
  if (parts.length === 0) {
    return t("common.lessThanMinute");
  }
  return parts.map(({ unit, count }) => t(`common.${unit}`, { count })).join(" ");
}
