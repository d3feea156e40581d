import { alarmListAtom, alarmStateAtom, ringingAlarmAtom } from "../../../atoms/alarmAtoms";
import { t } from "../../../core/i18n";
import { catchAndLog } from "../../../core/logging";
import { generateUuid } from "../../../core/random";
import type { Runtime } from "../../../core/Runtime";
import { getLocalDateTime, getZonedNow, type ZonedInstant } from "../../../core/time/localTime";
import {
  type Alarm,
  type AlarmFields,
  alarmFieldsSchema,
  alarmPatchSchema,
  MAX_ALARM_COUNT,
} from "../../../models/Alarm";
import { TEST_ALARM_ID } from "../../../models/AlarmState";
import { assertReadableContrast } from "../../../models/Color";
import { SECOND_MS } from "../../../models/durations";
import { createAlarmFields } from "../../../models/Settings";
import { validateInput, ValidationError } from "../../../models/validation";
import { assertRecordLoaded } from "../../../services/persistence";
import { getSettings } from "../../../services/settings";
import { startNextRing } from "./advanceAlarms";
import { MISSED_NOTIFICATION_ID } from "./alarmNotifications";
import { alarmRecord, patchAlarmState } from "./alarmRecord";
import { applyAlarmPatch, armAlarm, finishRing, snoozeRing } from "./alarmTransitions";
import { listOccurrences } from "./pendingOccurrences";
import { reconcileAlarms } from "./reconcileAlarms";

/** A second press within this time must not answer the next of several coinciding alarms. */
export const DOUBLE_TAP_TIMEOUT_MS = 500;

export const TEST_ALARM_DELAY_SEC = 10;

/** Returns the user's alarms. Throws a `StorageUnavailableError` if they could not be read. */
export function getAlarms(runtime: Runtime): Alarm[] {
  assertRecordLoaded(runtime, alarmRecord);
  return runtime.store.get(alarmListAtom);
}

async function changeAlarms(
  runtime: Runtime,
  change: (alarms: Alarm[], now: ZonedInstant) => Alarm[],
): Promise<void> {
  assertRecordLoaded(runtime, alarmRecord);
  const now = getZonedNow(runtime.adapters.timeSource);
  const alarms = change(runtime.store.get(alarmStateAtom).alarms, now);
  // A queued ring starts in the same update, so that the overlay does not close in between.
  patchAlarmState(runtime, { alarms: startNextRing(alarms, now.nowMs) });
  await reconcileAlarms(runtime);
}

function changeAlarm(
  runtime: Runtime,
  id: string,
  change: (alarm: Alarm, now: ZonedInstant) => Alarm,
): Promise<void> {
  return changeAlarms(runtime, (alarms, now) =>
    alarms.map((alarm) => (alarm.id === id ? change(alarm, now) : alarm)),
  );
}

function putAlarm(
  runtime: Runtime,
  id: string,
  fields: AlarmFields,
  snoozeUntil: number | null,
): Promise<void> {
  return changeAlarms(runtime, (alarms, now) => [
    ...alarms.filter((alarm) => alarm.id !== id),
    { ...armAlarm(id, fields, now), snoozeUntil },
  ]);
}

function assertBelowAlarmLimit(runtime: Runtime): void {
  if (getAlarms(runtime).length >= MAX_ALARM_COUNT) {
    throw new ValidationError("alarms", `must have at most ${MAX_ALARM_COUNT} entries`);
  }
}

/** Resolves to the id of the new alarm. Rejects with a `ValidationError` for invalid `fields`. */
export async function createAlarm(runtime: Runtime, fields: AlarmFields): Promise<string> {
  const validFields = validateInput(alarmFieldsSchema, fields);
  assertReadableContrast("overlayFg", fields.overlayFg, fields.overlayBg);
  assertBelowAlarmLimit(runtime);
  const id = generateUuid(runtime.adapters.randomSource);
  await putAlarm(runtime, id, validFields, null);
  return id;
}

/** Rejects with a `ValidationError` for an invalid `patch`. */
export function patchAlarm(
  runtime: Runtime,
  id: string,
  patch: Partial<AlarmFields>,
): Promise<void> {
  return changeAlarm(runtime, id, (alarm, now) => {
    const patchedAlarm = applyAlarmPatch(alarm, validateInput(alarmPatchSchema, patch), now);
    if (patch.overlayBg || patch.overlayFg) {
      assertReadableContrast("overlayFg", patchedAlarm.overlayFg, patchedAlarm.overlayBg);
    }
    return patchedAlarm;
  });
}

export function deleteAlarm(runtime: Runtime, id: string): Promise<void> {
  return changeAlarms(runtime, (alarms) => alarms.filter((alarm) => alarm.id !== id));
}

/** Adds the deleted `alarm` again, with its snooze if that is still ahead. */
export async function restoreDeletedAlarm(runtime: Runtime, alarm: Alarm): Promise<void> {
  assertBelowAlarmLimit(runtime);
  const isSnoozed = (alarm.snoozeUntil ?? 0) > runtime.adapters.timeSource.getNowMs();
  await putAlarm(runtime, alarm.id, alarm, isSnoozed ? alarm.snoozeUntil : null);
}

/** Cancels the alarm's snooze, disables it if it is one-time, or skips its next occurrence. */
export function cancelNextOccurrence(runtime: Runtime, id: string): Promise<void> {
  return changeAlarm(runtime, id, (alarm, now) => {
    const [occurrence] = listOccurrences([alarm], now.timeZone);
    if (!occurrence) {
      return alarm;
    }
    if (occurrence.date === null) {
      return finishRing(alarm);
    }
    const patch = alarm.days.length === 0 ? { enabled: false } : { skipNextDate: occurrence.date };
    return applyAlarmPatch(alarm, patch, now);
  });
}

export async function snoozeAlarm(runtime: Runtime): Promise<void> {
  const ringingAlarm = runtime.store.get(ringingAlarmAtom);
  if (ringingAlarm) {
    await changeAlarm(runtime, ringingAlarm.id, (alarm, { nowMs }) => snoozeRing(alarm, nowMs));
  }
}

export async function dismissAlarm(runtime: Runtime): Promise<void> {
  const ringingAlarm = runtime.store.get(ringingAlarmAtom);
  if (ringingAlarm) {
    await changeAlarm(runtime, ringingAlarm.id, finishRing);
  }
}

/** Adds a hidden alarm whose only ring is a snooze, so that it takes the real delivery paths. */
export function scheduleTestAlarm(runtime: Runtime): Promise<void> {
  const { nowMs, timeZone } = getZonedNow(runtime.adapters.timeSource);
  const dueMs = nowMs + TEST_ALARM_DELAY_SEC * SECOND_MS;
  const fields = createAlarmFields(getSettings(runtime), getLocalDateTime(dueMs, timeZone).time);
  return putAlarm(
    runtime,
    TEST_ALARM_ID,
    { ...fields, enabled: false, label: t("diagnostics.testLabel") },
    dueMs,
  );
}

export async function clearMissedOccurrences(runtime: Runtime): Promise<void> {
  patchAlarmState(runtime, { missedOccurrences: [] });
  await catchAndLog(
    "cancelNotification",
    runtime.adapters.notifier.cancelNotification(MISSED_NOTIFICATION_ID),
  );
  await reconcileAlarms(runtime);
}

export function clearInvalidEntries(runtime: Runtime): Promise<void> {
  patchAlarmState(runtime, { invalidEntries: [] });
  return reconcileAlarms(runtime);
}
