import * as v from "valibot";

import { decodeJson } from "../../../core/decodeJson";
import { t } from "../../../core/i18n";
import {
  type Alarm,
  alarmFieldsSchema,
  getAlarmFields,
  MAX_ALARM_COUNT,
} from "../../../models/Alarm";
import { assertReadableContrast } from "../../../models/Color";
import { dateSchema } from "../../../models/fieldSchemas";
import { type Settings, settingsSchema } from "../../../models/Settings";
import { isPlainObject, validateInput, ValidationError } from "../../../models/validation";

const APP_ID = "duskdial";
const FORMAT_VERSION = 1;

/** A backup neither reveals the PIN nor switches Remote on. */
const backupSettingsSchema = v.omit(settingsSchema, ["remotePin", "remoteEnabled"]);

const backupSchema = v.strictObject({
  app: v.literal(APP_ID),
  formatVersion: v.literal(FORMAT_VERSION, `must be ${FORMAT_VERSION}`),
  exportDate: dateSchema,
  settings: backupSettingsSchema,
  alarms: v.pipe(
    v.array(alarmFieldsSchema, "must be an array"),
    v.maxLength(MAX_ALARM_COUNT, `must have at most ${MAX_ALARM_COUNT} entries`),
  ),
  soundTitles: v.record(v.string(), v.string("must be a string"), "must be an object"),
});

export type Backup = v.InferOutput<typeof backupSchema>;

/** A file that cannot be restored. `message` is shown to the user. */
export class BackupFileError extends Error {
  override name = "BackupFileError";
}

interface BackupContents extends Pick<Backup, "exportDate" | "soundTitles"> {
  settings: Settings;
  alarms: Alarm[];
}

export function serializeBackup({
  exportDate,
  settings,
  alarms,
  soundTitles,
}: BackupContents): string {
  const backup: Backup = {
    app: APP_ID,
    formatVersion: FORMAT_VERSION,
    exportDate,
    settings: v.parse(v.object(backupSettingsSchema.entries), settings),
    alarms: alarms.map(getAlarmFields),
    soundTitles,
  };
  return `${JSON.stringify(backup, null, 2)}\n`;
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    return decodeJson(bytes);
  } catch {
    throw new BackupFileError(t("backup.errors.notJson"));
  }
}

function validateBackup(data: unknown): Backup {
  const backup = validateInput(backupSchema, data);
  const { defaultOverlayFg, defaultOverlayBg } = backup.settings;
  assertReadableContrast("settings.defaultOverlayFg", defaultOverlayFg, defaultOverlayBg);
  backup.alarms.forEach(({ overlayFg, overlayBg }, index) =>
    assertReadableContrast(`alarms.${index}.overlayFg`, overlayFg, overlayBg),
  );
  return backup;
}

function describeInvalidValue({ message }: ValidationError): string {
  const [, alarmIndex, detail] = /^alarms\.(\d+)\.(.*)/.exec(message) ?? [];
  return detail
    ? t("backup.errors.invalidAlarm", { alarmNumber: Number(alarmIndex) + 1, detail })
    : t("backup.errors.invalidValue", { detail: message });
}

/** Throws a `BackupFileError` that names the cause if `bytes` are not a valid backup. */
export function parseBackup(bytes: Uint8Array): Backup {
  const data = parseJson(bytes);
  if (!isPlainObject(data) || data.app !== APP_ID) {
    throw new BackupFileError(t("backup.errors.otherApp"));
  }
  if (typeof data.formatVersion === "number" && data.formatVersion > FORMAT_VERSION) {
    throw new BackupFileError(t("backup.errors.newerVersion"));
  }
  try {
    return validateBackup(data);
  } catch (error) {
    if (error instanceof ValidationError) {
      throw new BackupFileError(describeInvalidValue(error));
    }
    throw error;
  }
}
