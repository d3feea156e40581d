import * as v from "valibot";

import { alarmStateAtom } from "../../../atoms/alarmAtoms";
import { generateUuid } from "../../../core/random";
import type { Runtime } from "../../../core/Runtime";
import { getZonedNow } from "../../../core/time/localTime";
import { type Alarm, alarmFieldsSchema, alarmStatusSchema } from "../../../models/Alarm";
import {
  type AlarmState,
  EMPTY_ALARM_STATE,
  missedOccurrenceSchema,
} from "../../../models/AlarmState";
import { createAlarmFields, INITIAL_SETTINGS, settingsSchema } from "../../../models/Settings";
import { pickValidFields } from "../../../models/validation";
import type { StoredRecord } from "../../../services/persistence";
import { armAlarm } from "./alarmTransitions";

const STORED_STATE_ENTRIES = {
  alarms: v.array(v.unknown()),
  missedOccurrences: v.array(missedOccurrenceSchema),
  priorAlarmVolume: settingsSchema.entries.volume,
  invalidEntries: v.array(v.unknown()),
};

/** Returns null if `time`, `days` or `enabled` is invalid, since a default could ring wrongly. */
function parseStoredAlarm({ adapters }: Runtime, entry: unknown): Alarm | null {
  const validFields = pickValidFields(alarmFieldsSchema.entries, entry);
  const { time, days, enabled } = validFields;
  if (time === undefined || days === undefined || enabled === undefined) {
    return null;
  }
  const status = pickValidFields(alarmStatusSchema.entries, entry);
  const id = status.id ?? generateUuid(adapters.randomSource);
  const fields = { ...createAlarmFields(INITIAL_SETTINGS, time), ...validFields };
  return { ...armAlarm(id, fields, getZonedNow(adapters.timeSource)), ...status };
}

function parseAlarmState(runtime: Runtime, data: unknown): AlarmState {
  if (data === undefined) {
    return EMPTY_ALARM_STATE;
  }
  const storedState = pickValidFields(STORED_STATE_ENTRIES, data);
  const alarms: Alarm[] = [];
  const invalidEntries = storedState.alarms ? (storedState.invalidEntries ?? []) : [data];
  for (const entry of storedState.alarms ?? []) {
    const alarm = parseStoredAlarm(runtime, entry);
    if (alarm) {
      alarms.push(alarm);
    } else {
      invalidEntries.push(entry);
    }
  }
  return { ...EMPTY_ALARM_STATE, ...storedState, alarms, invalidEntries };
}

export const alarmRecord: StoredRecord = {
  key: "alarms",
  formatVersion: 1,
  applyData(runtime, data) {
    const state = parseAlarmState(runtime, data);
    // A ring can change the volume while a restored backup is being written.
    const priorAlarmVolume =
      runtime.store.get(alarmStateAtom).priorAlarmVolume ?? state.priorAlarmVolume;
    runtime.store.set(alarmStateAtom, { ...state, priorAlarmVolume });
  },
  getData: ({ store }) => store.get(alarmStateAtom),
};

/** Changes the state in memory. `reconcileAlarms` saves it. */
export function patchAlarmState({ store }: Runtime, patch: Partial<AlarmState>): void {
  store.set(alarmStateAtom, (state) => ({ ...state, ...patch }));
}
