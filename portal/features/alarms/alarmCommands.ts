import {
  type AlarmEdit,
  getAlarmFields,
  getFieldsToSave,
  getPatchToSave,
} from "../../../src/models/Alarm";
import type { AlarmResponse } from "../../../src/models/PortalApi";
import * as api from "../../api/endpoints";
import { t } from "../../i18n";
import { formatTimeOfDay, formatTimeUntil } from "../../i18n/formats";
import { alarmsResource, statusResource } from "../../state/resources";
import { showToast } from "../../state/toast";

/** Replaces or adds `changedAlarm`, and keeps the device's order by time of day. */
function upsertAlarm(alarms: AlarmResponse[], changedAlarm: AlarmResponse): AlarmResponse[] {
  const alarmsById = new Map([...alarms, changedAlarm].map((alarm) => [alarm.id, alarm]));
  return [...alarmsById.values()].sort((first, second) => first.time.localeCompare(second.time));
}

function announceNextRing({ snoozeUntil, nextOccurrenceMs }: AlarmResponse): void {
  const status = statusResource.store.getState().value;
  const ringMs = snoozeUntil ?? nextOccurrenceMs;
  if (status && ringMs !== null) {
    showToast(t("alarms.ringsIn", { duration: formatTimeUntil(ringMs, status.nowMs) }));
  }
}

/** Resolves to whether the device accepted the change. */
async function changeAlarm(
  sendRequest: () => Promise<AlarmResponse>,
  expectedAlarm?: AlarmResponse,
): Promise<boolean> {
  const alarm = await alarmsResource.runCommand({
    sendRequest,
    applyResult: upsertAlarm,
    applyOptimistically: expectedAlarm && ((alarms) => upsertAlarm(alarms, expectedAlarm)),
  });
  if (alarm) {
    announceNextRing(alarm);
    statusResource.refresh();
  }
  return alarm !== null;
}

/** Creates the alarm if `alarmId` is null, or if it was deleted elsewhere during the edit. */
export function saveAlarm(alarmId: string | null, edit: AlarmEdit): Promise<boolean> {
  const savedAlarm = alarmsResource.store.getState().value?.find(({ id }) => id === alarmId);
  return changeAlarm(() =>
    savedAlarm
      ? api.patchAlarm(savedAlarm.id, getPatchToSave(edit))
      : api.postAlarm(getFieldsToSave(edit)),
  );
}

export function switchAlarm(alarm: AlarmResponse, enabled: boolean): void {
  changeAlarm(() => api.patchAlarm(alarm.id, { enabled }), { ...alarm, enabled });
}

/** Cancels the snooze of the alarm if it has one, and otherwise skips its next occurrence. */
export function cancelNextRing(alarmId: string): void {
  // The request is not idempotent: a double click would skip a second occurrence.
  if (!alarmsResource.hasPendingCommand()) {
    changeAlarm(() => api.postAlarmSkip(alarmId));
  }
}

export function undoSkip(alarmId: string): void {
  changeAlarm(() => api.patchAlarm(alarmId, { skipNextDate: null }));
}

export async function deleteAlarmWithUndo(alarmId: string, use24h: boolean): Promise<void> {
  const alarm = await alarmsResource.runCommand({
    sendRequest: () => api.deleteAlarm(alarmId),
    applyResult: (alarms) => alarms.filter(({ id }) => id !== alarmId),
  });
  if (alarm) {
    const message = t("alarms.deleted", { time: formatTimeOfDay(alarm.time, use24h) });
    showToast(message, () => changeAlarm(() => api.postAlarm(getAlarmFields(alarm))));
    statusResource.refresh();
  }
}
