import type { VNode } from "preact";

import { getTimeParts } from "../../src/models/TimeOfDay";
import { useStatus } from "../hooks/useStatus";
import { t } from "../i18n";

export function TimeDigits({ time }: { time: string }): VNode {
  const { hours, minutes, period } = getTimeParts(time, useStatus().use24h);
  return (
    <time class="time-digits" dateTime={time}>
      {hours}
      <span class="time-colon">:</span>
      {minutes}
      {period && <span class="time-period"> {t(`common.${period}`)}</span>}
    </time>
  );
}
