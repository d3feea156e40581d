import {
  type AlarmFields,
  getLabelLength,
  INITIAL_ALARM_TIME,
  MAX_LABEL_LENGTH,
} from "../../../src/models/Alarm";
import { hasReadableContrast } from "../../../src/models/Color";
import type { AlarmResponse, SettingsResponse } from "../../../src/models/PortalApi";
import { createAlarmFields } from "../../../src/models/Settings";
import { t } from "../../i18n";
import { Store } from "../../state/Store";
import { hideToast, showToast } from "../../state/toast";
import { getEditableFields, saveAlarm } from "./alarmCommands";

export interface AlarmDraft {
  /** Null for a new alarm. */
  alarmId: string | null;
  initialFields: AlarmFields;
  fields: AlarmFields;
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
  const fields = getEditableFields(alarm);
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

/** The same reason is beside its field, which can be scrolled out of view. */
function findRefusalReason({ label, overlayFg, overlayBg }: AlarmFields): string | null {
  if (getLabelLength(label) > MAX_LABEL_LENGTH) {
    return t("alarms.refusedLabel");
  }
  return hasReadableContrast(overlayFg, overlayBg) ? null : t("alarms.refusedColors");
}

/** Saving also switches the alarm on, as it does on the device. A failure keeps the draft. */
export async function saveDraft({ alarmId, fields }: AlarmDraft): Promise<void> {
  const refusalReason = findRefusalReason(fields);
  if (refusalReason) {
    showToast(refusalReason);
    return;
  }
  hideToast();
  if (await saveAlarm(alarmId, { ...fields, label: fields.label.trim(), enabled: true })) {
    closeDraft();
  }
}

window.addEventListener("beforeunload", (event) => {
  if (hasUnsavedChanges()) {
    event.preventDefault();
  }
});
