import * as v from "valibot";

import { hasReadableContrast } from "./Color";
import {
  booleanSchema,
  createIntegerSchema,
  dateSchema,
  epochMsSchema,
  hexColorSchema,
  timeOfDaySchema,
  uriSchema,
} from "./fieldSchemas";

export const MAX_ALARM_COUNT = 100;
export const MAX_LABEL_LENGTH = 40;

export const INITIAL_ALARM_TIME = "07:00";
export const INITIAL_RAMP_DURATION_MIN = 15;

export const ALARM_RANGES = {
  snoozeMin: { min: 1, max: 30 },
  brightnessRampDurationMin: { min: 5, max: 30 },
} as const;

/** Counts code points, so that a character outside the BMP counts once. */
export function getLabelLength(label: string): number {
  return Array.from(label).length;
}

const LABEL_MESSAGE = `must be a string of at most ${MAX_LABEL_LENGTH} characters`;

/** The fields that Alarm Edit, the portal and a backup file can set. */
export const alarmFieldsSchema = v.strictObject(
  {
    time: timeOfDaySchema,
    /** Ascending weekdays, 0 for Sunday. Empty for a one-time alarm. */
    days: v.pipe(
      v.array(createIntegerSchema({ min: 0, max: 6 }), "must be an array of integers from 0 to 6"),
      v.transform((days) => [...new Set(days)].sort((first, second) => first - second)),
    ),
    label: v.pipe(
      v.string(LABEL_MESSAGE),
      v.check((label) => getLabelLength(label) <= MAX_LABEL_LENGTH, LABEL_MESSAGE),
    ),
    enabled: booleanSchema,
    snoozeMin: createIntegerSchema(ALARM_RANGES.snoozeMin),
    /** A built-in tone or a track of the media index. Null selects the default tone. */
    soundUri: v.nullable(uriSchema),
    fullVolume: booleanSchema,
    vibrate: booleanSchema,
    overlayBg: hexColorSchema,
    overlayFg: hexColorSchema,
    brightnessRampDurationMin: v.nullable(
      createIntegerSchema(ALARM_RANGES.brightnessRampDurationMin),
    ),
    /** Occurrences on or before this local date are skipped. */
    skipNextDate: v.nullable(dateSchema),
  },
  "must be an object",
);

export const alarmPatchSchema = v.partial(alarmFieldsSchema);

export type AlarmFields = v.InferOutput<typeof alarmFieldsSchema>;

/** The fields that only the app sets. Instants are epoch milliseconds. */
export const alarmStatusSchema = v.object({
  id: v.pipe(v.string(), v.nonEmpty()),
  snoozeUntil: v.nullable(epochMsSchema),
  /**
   * Occurrences on or before this local date have been handled. The outcome is "none" if the date
   * only marks when the alarm was set.
   */
  lastOccurrence: v.object({ date: dateSchema, outcome: v.picklist(["none", "rang", "missed"]) }),
  /** A due occurrence or snooze that has no answer yet. `startedMs` is null while it is queued. */
  ring: v.nullable(v.object({ dueMs: epochMsSchema, startedMs: v.nullable(epochMsSchema) })),
});

export type Alarm = AlarmFields & v.InferOutput<typeof alarmStatusSchema>;

/** Returns the editable fields of `alarm`, without its status. */
export function getAlarmFields(alarm: AlarmFields): AlarmFields {
  const fieldEntries = Object.entries(alarm).filter(
    ([field]) => field in alarmFieldsSchema.entries,
  );
  return Object.fromEntries(fieldEntries) as AlarmFields;
}

/** The state of an alarm editor. */
export interface AlarmEdit {
  initialFields: AlarmFields;
  fields: AlarmFields;
}

/** Saving trims the label and switches the alarm on. */
export function getFieldsToSave({ fields }: AlarmEdit): AlarmFields {
  return { ...fields, label: fields.label.trim(), enabled: true };
}

/** Leaves out unedited fields, so that saving keeps a change made elsewhere in the meantime. */
export function getPatchToSave(edit: AlarmEdit): Partial<AlarmFields> {
  const initialFields: Record<string, unknown> = edit.initialFields;
  const patch = Object.fromEntries(
    Object.entries(getFieldsToSave(edit)).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(initialFields[field]),
    ),
  );
  // A new time or new days would otherwise clear a pause that the editor still shows.
  const changesSchedule = "time" in patch || "days" in patch;
  return {
    ...patch,
    ...(changesSchedule && { skipNextDate: edit.fields.skipNextDate }),
    enabled: true,
  };
}

/** Returns the reason for which an editor refuses to save `fields`, or null. */
export function findRefusalReason(fields: AlarmFields): "refusedLabel" | "refusedColors" | null {
  if (getLabelLength(fields.label) > MAX_LABEL_LENGTH) {
    return "refusedLabel";
  }
  return hasReadableContrast(fields.overlayFg, fields.overlayBg) ? null : "refusedColors";
}
