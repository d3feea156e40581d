import type { VNode } from "preact";

import { listWeekdays, toggleWeekday } from "../../../src/models/Weekday";
import { useStatus } from "../../hooks/useStatus";
import { t } from "../../i18n";
import { formatRepeatDays, formatWeekday } from "../../i18n/formats";

interface WeekdaySelectorProps {
  days: number[];
  onChange(days: number[]): void;
}

export function WeekdaySelector({ days, onChange }: WeekdaySelectorProps): VNode {
  const { firstWeekday } = useStatus();
  return (
    <div class="weekdays" role="group" aria-label={t("alarms.days")}>
      <p class="accent">{formatRepeatDays(days, firstWeekday)}</p>
      {listWeekdays(firstWeekday).map((weekday) => (
        <label key={weekday} class="weekday pressable">
          <input
            type="checkbox"
            class="overlay-input"
            aria-label={formatWeekday(weekday, "long")}
            checked={days.includes(weekday)}
            onChange={() => onChange(toggleWeekday(days, weekday))}
          />
          <span aria-hidden="true">{formatWeekday(weekday, "narrow")}</span>
        </label>
      ))}
    </div>
  );
}
