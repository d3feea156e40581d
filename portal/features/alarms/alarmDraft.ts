import {
  type AlarmEdit,
  type AlarmFields,
  findRefusalReason,
  getAlarmFields,
  INITIAL_ALARM_TIME,
} from "../../../src/models/Alarm";
import type { AlarmResponse, SettingsResponse } from "../../../src/models/PortalApi";
import { createAlarmFields } from "../../../src/models/Settings";
import { t } from "../../i18n";
import { Store } from "../../state/Store";
import { hideToast, showToast } from "../../state/toast";
import { saveAlarm } from "./alarmCommands";

export interface AlarmDraft extends AlarmEdit {
  /** Null for a new alarm. */
  alarmId: string | null;
}

export interface AlarmFormProps {
  fields: AlarmFields;
  onChange(patch: Partial<AlarmFields>): void;
}

/** Outlives the editor, so that edits survive a change of tab and an expired session. */
export const draftStore = new Store<AlarmDraft | null>(null);

export function openNewDraft(settings: SettingsResponse): void {
  const fields = createAlarmFields(settings, INITIAL_ALARM_TIME);
  draftStore.setState({ alarmId: null, initialFields: fields, fields });
}

export function openDraft(alarm: AlarmResponse): void {
  const fields = getAlarmFields(alarm);
  draftStore.setState({ alarmId: alarm.id, initialFields: fields, fields });
}

export function changeDraft(patch: Partial<AlarmFields>): void {
  const draft = draftStore.getState();
  draftStore.setState(draft && { ...draft, fields: { ...draft.fields, ...patch } });
}

export function closeDraft(): void {
  draftStore.setState(null);
}

export function hasUnsavedChanges(): boolean {
  const draft = draftStore.getState();
  return draft !== null && JSON.stringify(draft.fields) !== JSON.stringify(draft.initialFields);
}

/** A failure keeps the draft. */
export async function saveDraft(draft: AlarmDraft): Promise<void> {
  const refusalReason = findRefusalReason(draft.fields);
  if (refusalReason) {
    // The same reason is beside its field, which can be scrolled out of view.
    showToast(t(`alarms.${refusalReason}`));
    return;
  }
  hideToast();
  if (await saveAlarm(draft.alarmId, draft)) {
    closeDraft();
  }
}

window.addEventListener("beforeunload", (event) => {
  if (hasUnsavedChanges()) {
    event.preventDefault();
  }
});
