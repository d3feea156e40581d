import { mdiAlarm, mdiPlus } from "@mdi/js";
import type { VNode } from "preact";

import { MAX_ALARM_COUNT } from "../../../src/models/Alarm";
import type { AlarmResponse, SettingsResponse } from "../../../src/models/PortalApi";
import { Button } from "../../components/Button";
import { PaneHeader } from "../../components/PaneHeader";
import { StateMessage } from "../../components/StateMessage";
import { useStatus } from "../../hooks/useStatus";
import { t } from "../../i18n";
import { formatTimeUntil } from "../../i18n/formats";
import { openNewDraft } from "./alarmDraft";
import { AlarmListItem } from "./AlarmListItem";

interface AlarmListProps {
  alarms: AlarmResponse[];
  /** Supplies the defaults of a new alarm. */
  settings: SettingsResponse;
}

export function AlarmList({ alarms, settings }: AlarmListProps): VNode {
  const { nextAlarm, nowMs } = useStatus();
  const isAtLimit = alarms.length >= MAX_ALARM_COUNT;
  const addButton = (
    <Button
      variant="filled"
      icon={mdiPlus}
      label={t("alarms.add")}
      disabled={isAtLimit}
      onClick={() => openNewDraft(settings)}
    />
  );

  if (alarms.length === 0) {
    return (
      <StateMessage
        icon={mdiAlarm}
        title={t("alarms.empty")}
        description={t("alarms.emptyDescription")}
      >
        {addButton}
      </StateMessage>
    );
  }
  return (
    <>
      <PaneHeader
        title={t("shell.tabs.alarms")}
        subtitle={
          nextAlarm && t("alarms.nextIn", { duration: formatTimeUntil(nextAlarm.atMs, nowMs) })
        }
      >
        {addButton}
      </PaneHeader>
      {isAtLimit && <p class="notice">{t("alarms.limitReached", { count: MAX_ALARM_COUNT })}</p>}
      <ul class="columns">
        {alarms.map((alarm) => (
          <AlarmListItem key={alarm.id} alarm={alarm} />
        ))}
      </ul>
    </>
  );
}
