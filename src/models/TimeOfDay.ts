// A time of day is an HH:MM string, so that string order is chronological order.

export interface TimeParts {
  hours: string;
  minutes: string;
  /** Null in the 24-hour format. */
  period: "am" | "pm" | null;
}

/** Includes every full hour, because the end of a range is exclusive. */
export const ALL_DAY_RANGE = { start: "00:00", end: "23:59" } as const;

/** Splits `time` for display: HH:MM in the 24-hour format, h:MM and a period otherwise. */
export function getTimeParts(time: string, use24h: boolean): TimeParts {
  const [hours, minutes] = time.split(":");
  if (use24h) {
    return { hours, minutes, period: null };
  }
  const hour = Number(hours);
  return { hours: String(hour % 12 || 12), minutes, period: hour < 12 ? "am" : "pm" };
}

export function parseTimeOfDay(time: string): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

/** Returns whether `time` is in [start, end). Wraps past midnight if start > end. */
export function isInTimeRange(time: string, start: string, end: string): boolean {
  if (start <= end) {
    return time >= start && time < end;
  }
  return time >= start || time < end;
}
