export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export interface DurationPart {
  unit: "days" | "hours" | "minutes";
  count: number;
}

/** Splits `durationMs` into its two largest adjacent units and omits a zero. Rounds down. */
export function splitDuration(durationMs: number): DurationPart[] {
  const days: DurationPart = { unit: "days", count: Math.floor(durationMs / DAY_MS) };
  const hours: DurationPart = { unit: "hours", count: Math.floor(durationMs / HOUR_MS) % 24 };
  const minutes: DurationPart = { unit: "minutes", count: Math.floor(durationMs / MINUTE_MS) % 60 };
  const parts = days.count > 0 ? [days, hours] : [hours, minutes];
  return parts.filter(({ count }) => count > 0);
}

export function floorToMinute(epochMs: number): number {
  return Math.floor(epochMs / MINUTE_MS) * MINUTE_MS;
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, "0");
}

/** Formats a track's length or position as M:SS, or as H:MM:SS from one hour. */
export function formatTrackTime(durationMs: number): string {
  const hours = Math.floor(durationMs / HOUR_MS);
  const minutes = Math.floor(durationMs / MINUTE_MS) % 60;
  const seconds = padTwoDigits(Math.floor(durationMs / SECOND_MS) % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
