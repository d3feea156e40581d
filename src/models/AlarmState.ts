import * as v from "valibot";

import type { Alarm } from "./Alarm";
import { epochMsSchema } from "./fieldSchemas";

/** The id of the hidden alarm that the diagnostics screen rings. */
export const TEST_ALARM_ID = "test";

export const missedOccurrenceSchema = v.object({
  alarmId: v.string(),
  label: v.string(),
  dueMs: epochMsSchema,
});

export type MissedOccurrence = v.InferOutput<typeof missedOccurrenceSchema>;

/** Everything about alarms that survives the process. */
export interface AlarmState {
  alarms: Alarm[];
  /** Oldest first. Kept until the user clears the notice. */
  missedOccurrences: MissedOccurrence[];
  /** The alarm stream's volume before a ring changed it. */
  priorAlarmVolume: number | null;
  /** Stored entries that are not valid alarms. Kept until the user clears the notice. */
  invalidEntries: unknown[];
}

export const EMPTY_ALARM_STATE: AlarmState = {
  alarms: [],
  missedOccurrences: [],
  priorAlarmVolume: null,
  invalidEntries: [],
};

export type SoundingAlarm = Alarm & { ring: { dueMs: number; startedMs: number } };

export function isSounding(alarm: Alarm): alarm is SoundingAlarm {
  return alarm.ring !== null && alarm.ring.startedMs !== null;
}
