import { useTranslation } from "react-i18next";

import { logError } from "../../../core/logging";
import { formatTimeOfDay } from "../../../core/time/timeFormats";
import { useRuntime } from "../../../hooks/useRuntime";
import {
  type Alarm,
  type AlarmEdit,
  getFieldsToSave,
  getPatchToSave,
  MAX_ALARM_COUNT,
} from "../../../models/Alarm";
import { ValidationError } from "../../../models/validation";
import { getSettings } from "../../../services/settings";
import { showToast } from "../../../services/toasts";
import {
  createAlarm,
  deleteAlarm,
  patchAlarm,
  restoreDeletedAlarm,
} from "../services/alarmCommands";
import { requestNotificationPermission } from "../services/alarmDiagnostics";

interface AlarmActions {
  /** Creates an alarm if `id` is undefined. Resolves to whether it was saved. */
  saveAlarm(id: string | undefined, edit: AlarmEdit): Promise<boolean>;
  switchAlarm(id: string, enabled: boolean): Promise<void>;
  deleteWithUndo(alarm: Alarm): Promise<void>;
}

/** The alarm commands with their toasts and the permission prompt. */
export function useAlarmActions(): AlarmActions {
  const { t } = useTranslation();
  const runtime = useRuntime();

  function reportFailure(error: unknown): void {
    if (error instanceof ValidationError && error.field === "alarms") {
      showToast(runtime, t("alarm.limitReached", { count: MAX_ALARM_COUNT }));
    } else {
      logError("Saving an alarm", error);
      showToast(runtime, t("alarm.saveFailed"));
    }
  }

  async function saveAlarm(id: string | undefined, edit: AlarmEdit): Promise<boolean> {
    try {
      await (id === undefined
        ? createAlarm(runtime, getFieldsToSave(edit))
        : patchAlarm(runtime, id, getPatchToSave(edit)));
    } catch (error) {
      reportFailure(error);
      return false;
    }
    requestNotificationPermission(runtime);
    return true;
  }

  async function switchAlarm(id: string, enabled: boolean): Promise<void> {
    await patchAlarm(runtime, id, { enabled });
    if (enabled) {
      await requestNotificationPermission(runtime);
    }
  }

  async function deleteWithUndo(alarm: Alarm): Promise<void> {
    const time = formatTimeOfDay(alarm.time, getSettings(runtime).use24h);
    showToast(runtime, t("alarm.deleted", { time }), {
      label: t("common.undo"),
      onPress: () => restoreDeletedAlarm(runtime, alarm).catch(reportFailure),
    });
    await deleteAlarm(runtime, alarm.id);
  }

  return { saveAlarm, switchAlarm, deleteWithUndo };
}
