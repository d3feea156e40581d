import { mdiCalendarRemoveOutline, mdiClose } from "@mdi/js";
import type { VNode } from "preact";

import { PickerInput } from "../../components/PickerInput";
import { Row, RowLabel } from "../../components/Row";
import { useStatus } from "../../hooks/useStatus";
import { t } from "../../i18n";
import { formatDate } from "../../i18n/formats";
import type { AlarmFormProps } from "./alarmDraft";
import { getDeviceDateTime } from "./deviceTime";

export function PauseRows({ fields: { skipNextDate }, onChange }: AlarmFormProps): VNode {
  const { nowMs, timeZone } = useStatus();
  const today = getDeviceDateTime(nowMs, timeZone).date;
  const isPaused = skipNextDate !== null && skipNextDate >= today;

  return (
    <>
      <Row
        icon={mdiCalendarRemoveOutline}
        title={t("alarms.pauseUntil")}
        description={
          isPaused
            ? t("alarms.pausedThrough", { date: formatDate(skipNextDate) })
            : t("alarms.notPaused")
        }
      >
        <PickerInput
          type="date"
          class="picker"
          label={t("alarms.pauseUntil")}
          name="skipNextDate"
          min={today}
          value={isPaused ? skipNextDate : ""}
          onChange={(date) => onChange({ skipNextDate: date || null })}
        />
      </Row>
      {isPaused && (
        <button
          type="button"
          class="row pressable"
          onClick={() => onChange({ skipNextDate: null })}
        >
          <RowLabel icon={mdiClose} title={t("alarms.endPause")} />
        </button>
      )}
    </>
  );
}
