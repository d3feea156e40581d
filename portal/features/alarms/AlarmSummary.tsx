import type { VNode } from "preact";

import type { AlarmResponse } from "../../../src/models/PortalApi";
import { useStatus } from "../../hooks/useStatus";
import { t } from "../../i18n";
import {
  DETAIL_SEPARATOR,
  formatDate,
  formatRepeatDays,
  formatTimeOfDay,
  joinDetails,
} from "../../i18n/formats";
import { getDeviceDateTime } from "./deviceTime";

/** The label, the repeat days, and any skip or snooze. */
export function AlarmSummary({ alarm }: { alarm: AlarmResponse }): VNode {
  const { firstWeekday, timeZone, use24h } = useStatus();
  const { label, days, skipActive, skipNextDate, snoozeUntil } = alarm;
  const snoozeTime = snoozeUntil === null ? null : getDeviceDateTime(snoozeUntil, timeZone).time;

  return (
    <span class="supporting-text">
      <strong>{label}</strong>
      {label && DETAIL_SEPARATOR}
      {joinDetails([
        formatRepeatDays(days, firstWeekday),
        skipActive && skipNextDate && t("alarms.skipsThrough", { date: formatDate(skipNextDate) }),
        snoozeTime && t("alarms.snoozedUntil", { time: formatTimeOfDay(snoozeTime, use24h) }),
      ])}
    </span>
  );
}
