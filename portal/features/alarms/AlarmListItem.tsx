import { mdiTrashCanOutline } from "@mdi/js";
import type { VNode } from "preact";

import type { AlarmResponse } from "../../../src/models/PortalApi";
import { IconButton } from "../../components/IconButton";
import { ignoreRepeatedClicks } from "../../components/ignoreRepeatedClicks";
import { Switch } from "../../components/Switch";
import { TimeDigits } from "../../components/TimeDigits";
import { useStatus } from "../../hooks/useStatus";
import { t } from "../../i18n";
import { formatTimeOfDay } from "../../i18n/formats";
import { deleteAlarmWithUndo, switchAlarm } from "./alarmCommands";
import { openDraft } from "./alarmDraft";
import { AlarmSummary } from "./AlarmSummary";
import { SkipButton } from "./SkipButton";

export function AlarmListItem({ alarm }: { alarm: AlarmResponse }): VNode {
  const { use24h } = useStatus();
  const time = formatTimeOfDay(alarm.time, use24h);

  return (
    <li class="card alarm-card" data-enabled={alarm.enabled}>
      <button
        type="button"
        class="alarm-details pressable"
        title={t("alarms.editTitle")}
        onClick={() => openDraft(alarm)}
      >
        <TimeDigits time={alarm.time} />
        <AlarmSummary alarm={alarm} />
      </button>
      <Switch
        name="enabled"
        label={t("alarms.switchLabel", { time })}
        value={alarm.enabled}
        onChange={(enabled) => switchAlarm(alarm, enabled)}
      />
      <div class="alarm-actions">
        <SkipButton alarm={alarm} />
        <IconButton
          variant="muted"
          icon={mdiTrashCanOutline}
          label={t("alarms.delete", { time })}
          onClick={ignoreRepeatedClicks(() => deleteAlarmWithUndo(alarm.id, use24h))}
        />
      </div>
    </li>
  );
}
