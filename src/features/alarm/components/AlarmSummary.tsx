import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";

import { useColors } from "../../../app/theme";
import { firstWeekdayAtom, localeTagAtom } from "../../../atoms/deviceAtoms";
import { DETAIL_SEPARATOR, joinDetails } from "../../../core/i18n/joinDetails";
import { formatDate, formatWeekday } from "../../../core/time/timeFormats";
import type { Alarm } from "../../../models/Alarm";
import { getRepeatPattern, listWeekdays } from "../../../models/Weekday";
import { useActiveSkip } from "../hooks/useActiveSkip";
import { useInstantFormats } from "../hooks/useInstantFormats";

/** The label, the repeat days, and any skip or snooze. */
export function AlarmSummary({ alarm }: { alarm: Alarm }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const localeTag = useAtomValue(localeTagAtom);
  const firstWeekday = useAtomValue(firstWeekdayAtom);
  const { formatTime } = useInstantFormats();
  const skip = useActiveSkip(alarm);

  function describeDays(): string {
    const pattern = getRepeatPattern(alarm.days);
    if (pattern !== "custom") {
      return t(`alarm.repeat.${pattern}`);
    }
    return listWeekdays(firstWeekday)
      .filter((weekday) => alarm.days.includes(weekday))
      .map((weekday) => formatWeekday(weekday, localeTag, "weekdayShort"))
      .join(", ");
  }

  function describeSkip(): string | null {
    if (!skip || !alarm.enabled) {
      return null;
    }
    const date = formatDate(skip.lastDate, localeTag, "short");
    return skip.firstDate === skip.lastDate
      ? t("alarm.skipsDate", { date })
      : t("alarm.skipsThrough", { date });
  }

  const snoozeText =
    alarm.snoozeUntil === null
      ? null
      : t("alarm.snoozedUntil", { time: formatTime(alarm.snoozeUntil) });

  return (
    <Text
      variant="bodyMedium"
      style={{ color: alarm.enabled ? colors.onSurfaceVariant : colors.inactiveText }}
    >
      <Text
        variant="labelLarge"
        style={{ color: alarm.enabled ? colors.onSurface : colors.inactiveText }}
      >
        {alarm.label}
      </Text>
      {alarm.label && DETAIL_SEPARATOR}
      {joinDetails([describeDays(), describeSkip(), snoozeText])}
    </Text>
  );
}
