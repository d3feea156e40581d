import { mdiAlarm, mdiAlarmOff, mdiAlarmSnooze } from "@mdi/js";
import type { VNode } from "preact";

import type { StatusResponse } from "../../../src/models/PortalApi";
import { Button } from "../../components/Button";
import { Icon } from "../../components/Icon";
import { TimeDigits } from "../../components/TimeDigits";
import { useStatus } from "../../hooks/useStatus";
import { t } from "../../i18n";
import { formatTimeOfDay, formatTimeUntil, joinDetails } from "../../i18n/formats";
import { formatRoute } from "../../state/route";

function describeNextAlarm({ nextAlarm, nowMs, use24h }: StatusResponse): string {
  if (!nextAlarm) {
    return t("now.noAlarm");
  }
  return joinDetails([
    formatTimeOfDay(nextAlarm.time, use24h),
    nextAlarm.snoozed ? t("now.snoozed") : nextAlarm.label,
    t("now.timeUntil", { duration: formatTimeUntil(nextAlarm.atMs, nowMs) }),
  ]);
}

export function ClockCard(): VNode {
  const status = useStatus();
  return (
    <div class="clock-card">
      <TimeDigits time={status.time} />
      <a class="next-alarm supporting-text pressable" href={formatRoute("alarms")}>
        <Icon path={mdiAlarm} />
        {describeNextAlarm(status)}
      </a>
      {/* While an alarm rings, RingingBanner has the enabled buttons. */}
      {!status.ringingAlarm && (
        <div class="clock-actions">
          <Button variant="tonal" icon={mdiAlarmSnooze} label={t("ringing.snooze")} disabled />
          <Button variant="tonal" icon={mdiAlarmOff} label={t("ringing.dismiss")} disabled />
        </div>
      )}
    </div>
  );
}
