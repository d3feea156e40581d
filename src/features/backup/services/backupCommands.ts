import { alarmStateAtom } from "../../../atoms/alarmAtoms";
import { localDateTimeAtom } from "../../../atoms/deviceAtoms";
import { t } from "../../../core/i18n";
import { generateUuid } from "../../../core/random";
import type { Runtime } from "../../../core/Runtime";
import { getZonedNow } from "../../../core/time/localTime";
import type { AlarmState } from "../../../models/AlarmState";
import { assertRecordLoaded, replaceRecords } from "../../../services/persistence";
import { applySettings, getSettings, settingsRecord } from "../../../services/settings";
import { getAlarms } from "../../alarm/services/alarmCommands";
import { alarmRecord } from "../../alarm/services/alarmRecord";
import { armAlarm } from "../../alarm/services/alarmTransitions";
import { reconcileAlarms } from "../../alarm/services/reconcileAlarms";
import { type Backup, BackupFileError, parseBackup, serializeBackup } from "./backupFormat";
import { listSoundTitles, resolveSounds, type RestorePlan } from "./backupSounds";

const MAX_FILE_BYTES = 1_000_000;

/** Resolves to false if the user cancels the file picker. */
export async function exportBackup(runtime: Runtime): Promise<boolean> {
  assertRecordLoaded(runtime, settingsRecord);
  const { date } = runtime.store.get(localDateTimeAtom);
  const contents = { settings: getSettings(runtime), alarms: getAlarms(runtime) };
  const soundTitles = await listSoundTitles(runtime, contents);
  const text = serializeBackup({ ...contents, soundTitles, exportDate: date });
  return runtime.adapters.filePicker.saveJsonFile(`duskdial-backup-${date}.json`, text);
}

/**
 * Asks for a backup file and changes nothing. Resolves to null if the user cancels, and rejects
 * with a `BackupFileError` if the file is not a valid backup.
 */
export async function prepareRestore(runtime: Runtime): Promise<RestorePlan | null> {
  const file = await runtime.adapters.filePicker.pickFile();
  if (!file) {
    return null;
  }
  if (file.sizeBytes > MAX_FILE_BYTES) {
    throw new BackupFileError(t("backup.errors.tooLarge"));
  }
  return resolveSounds(runtime, parseBackup(await file.readBytes()));
}

function createRestoredAlarmState({ store, adapters }: Runtime, backup: Backup): AlarmState {
  const now = getZonedNow(adapters.timeSource);
  const alarms = backup.alarms.map((fields) =>
    armAlarm(generateUuid(adapters.randomSource), fields, now),
  );
  return { ...store.get(alarmStateAtom), alarms };
}

/** Replaces the settings and all alarms in one transaction, then re-arms the alarms. */
export async function restoreBackup(runtime: Runtime, backup: Backup): Promise<void> {
  await replaceRecords(runtime, [
    { record: settingsRecord, createData: () => ({ ...getSettings(runtime), ...backup.settings }) },
    { record: alarmRecord, createData: () => createRestoredAlarmState(runtime, backup) },
  ]);
  // Applying a stored record never changes the volume.
  applySettings(runtime, { volume: backup.settings.volume });
  await reconcileAlarms(runtime);
}
