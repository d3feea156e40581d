import { timeZoneAtom } from "../../../atoms/deviceAtoms";
import { t } from "../../../core/i18n";
import { joinDetails } from "../../../core/i18n/joinDetails";
import type { NotificationContent } from "../../../core/platform/adapters/alarm";
import type { Runtime } from "../../../core/Runtime";
import { getLocalDateTime } from "../../../core/time/localTime";
import { formatTimeOfDay } from "../../../core/time/timeFormats";
import type { Alarm } from "../../../models/Alarm";
import type { MissedOccurrence } from "../../../models/AlarmState";
import { getSettings } from "../../../services/settings";

export const MISSED_NOTIFICATION_ID = "missed-alarm";

/** Alarms that coincide share the id of their instant. */
export function getNotificationId(dueMs: number): string {
  return `alarm-${dueMs}`;
}

export function createAlarmContent(runtime: Runtime, { label, time }: Alarm): NotificationContent {
  return {
    title: label || t("alarm.defaultLabel"),
    body: formatTimeOfDay(time, getSettings(runtime).use24h),
  };
}

export function describeMissedOccurrence(
  { dueMs, label }: MissedOccurrence,
  timeZone: string,
  use24h: boolean,
): string {
  return joinDetails([formatTimeOfDay(getLocalDateTime(dueMs, timeZone).time, use24h), label]);
}

/** Summarizes `missedOccurrences`, which is not empty, by its count and its latest entry. */
export function createMissedContent(
  runtime: Runtime,
  missedOccurrences: MissedOccurrence[],
): NotificationContent {
  const count = missedOccurrences.length;
  return {
    title: t("alarm.missedTitle", { count }),
    body: describeMissedOccurrence(
      missedOccurrences[count - 1],
      runtime.store.get(timeZoneAtom),
      getSettings(runtime).use24h,
    ),
  };
}
