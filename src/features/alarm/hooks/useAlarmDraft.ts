import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { alarmListAtom } from "../../../atoms/alarmAtoms";
import { useRuntime } from "../../../hooks/useRuntime";
import {
  type AlarmFields,
  findRefusalReason,
  getAlarmFields,
  INITIAL_ALARM_TIME,
} from "../../../models/Alarm";
import { createAlarmFields } from "../../../models/Settings";
import { getSettings } from "../../../services/settings";
import { hideToast, showToast } from "../../../services/toasts";
import { useAlarmActions } from "./useAlarmActions";

interface AlarmDraft {
  fields: AlarmFields;
  status: "editing" | "saving" | "finished";
  hasChanges: boolean;
  changeFields(patch: Partial<AlarmFields>): void;
  saveDraft(): Promise<void>;
  deleteSavedAlarm(): void;
}

/** The unsaved state of Alarm Edit. Without `alarmId`, it is a new alarm with the default fields. */
export function useAlarmDraft(alarmId: string | undefined): AlarmDraft {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { saveAlarm, deleteWithUndo } = useAlarmActions();
  // Undefined also if the portal deletes the alarm meanwhile. Saving then creates it again.
  const savedAlarm = useAtomValue(alarmListAtom).find(({ id }) => id === alarmId);
  const [initialFields] = useState(() =>
    savedAlarm
      ? getAlarmFields(savedAlarm)
      : createAlarmFields(getSettings(runtime), INITIAL_ALARM_TIME),
  );
  const [fields, setFields] = useState(initialFields);
  const [status, setStatus] = useState<AlarmDraft["status"]>("editing");

  function changeFields(patch: Partial<AlarmFields>): void {
    setFields((currentFields) => ({ ...currentFields, ...patch }));
  }

  async function saveDraft(): Promise<void> {
    const refusalReason = findRefusalReason(fields);
    if (refusalReason) {
      // The same reason is beside its field, which can be scrolled out of view.
      showToast(runtime, t(`alarm.${refusalReason}`));
      return;
    }
    hideToast(runtime);
    setStatus("saving");
    const isSaved = await saveAlarm(savedAlarm?.id, { initialFields, fields });
    setStatus(isSaved ? "finished" : "editing");
  }

  function deleteSavedAlarm(): void {
    setStatus("finished");
    if (savedAlarm) {
      deleteWithUndo(savedAlarm);
    }
  }

  const hasChanges =
    status === "editing" && JSON.stringify(fields) !== JSON.stringify(initialFields);
  return { fields, status, hasChanges, changeFields, saveDraft, deleteSavedAlarm };
}
