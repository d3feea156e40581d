import { buildTrackRow } from "../../../../dev/standins/storedData";
import { getAlarms } from "../../../../src/features/alarm/services/alarmCommands";
import {
  exportBackup,
  prepareRestore,
  restoreBackup,
} from "../../../../src/features/backup/services/backupCommands";
import { getAlarmFields } from "../../../../src/models/Alarm";
import { omitPin } from "../../../../src/models/Settings";
import { getSettings } from "../../../../src/services/settings";
import backupV1 from "../../../fixtures/backup-v1.json";
import { listTriggerInstants } from "../../../support/alarms";
import { startSignedIn } from "../../../support/FakePortalClient";
import { restartApp, startTestRuntime } from "../../../support/startTestRuntime";
import { parseInstant, WEEKDAYS } from "../../../support/time";

const BACKUP_TEXT = JSON.stringify(backupV1, null, 2);
const BACKUP_TRACK = buildTrackRow(42, { title: "Aubade" });

async function exportText({ runtime, device }) {
  await exportBackup(runtime);
  return device.filePicker.savedFiles.get("duskdial-backup-2027-01-07.json");
}

function pickText({ runtime, device }, text) {
  device.filePicker.pickedBytes = Buffer.from(text);
  return prepareRestore(runtime);
}

async function restoreText(context, text) {
  await restoreBackup(context.runtime, (await pickText(context, text)).backup);
}

function getUserData({ runtime }) {
  return {
    settings: omitPin(getSettings(runtime)),
    alarms: getAlarms(runtime).map(getAlarmFields),
  };
}

function editBackup(changes) {
  return JSON.stringify({ ...backupV1, ...changes });
}

function reverseKeys(_key, value) {
  return value?.constructor?.name === "Object"
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;
}

test("round-trips settings and alarms to another device", async () => {
  const source = await startTestRuntime({
    settings: { clockFace: "thin", nightDimTime: "22:15", theme: "light" },
    alarms: [
      {
        label: 'Café "☕"',
        days: WEEKDAYS,
        skipNextDate: "2027-01-12",
        soundUri: "tone:music_box",
      },
      { time: "09:30", enabled: false },
    ],
  });
  const text = await exportText(source);
  const target = await startTestRuntime({ alarms: [{ label: "Replaced" }] });

  await restoreText(target, text);
  await restartApp(target.device);

  expect(getUserData(target)).toEqual(getUserData(source));
});

test("exports neither the PIN nor a token", async () => {
  const context = await startSignedIn();

  const text = await exportText(context);

  expect(text).not.toMatch(/remotePin|2468/);
  expect(text).not.toContain(context.client.token);
});

test("never turns Remote on", async () => {
  const text = await exportText(await startSignedIn());
  const target = await startTestRuntime();

  await restoreText(target, text);

  expect(getSettings(target.runtime).remoteEnabled).toBe(false);
});

test("re-arms the restored alarms in place of the old ones", async () => {
  const context = await startTestRuntime({ alarms: [{ time: "23:00" }] });

  await restoreText(context, BACKUP_TEXT);

  expect(listTriggerInstants(context.device)[0]).toBe(parseInstant("2027-01-08T06:30"));
});

test.each([
  ["as exported", BACKUP_TEXT],
  ["with a byte order mark", `\uFEFF${BACKUP_TEXT}`],
  ["with CRLF line ends", `${BACKUP_TEXT}\n`.replaceAll("\n", "\r\n")],
  ["with reordered keys", JSON.stringify(backupV1, reverseKeys, "\t")],
])("restores a whole version 1 file %s", async (_description, text) => {
  const context = await startTestRuntime({ tracks: [BACKUP_TRACK] });

  await restoreText(context, text);

  expect(getUserData(context)).toMatchObject({
    settings: backupV1.settings,
    alarms: backupV1.alarms,
  });
});

describe("a track of another device", () => {
  test.each([
    ["is missing here", []],
    ["has the URI of a different track here", [buildTrackRow(42)]],
  ])("becomes a built-in tone if it %s", async (_description, tracks) => {
    const plan = await pickText(await startTestRuntime({ tracks }), BACKUP_TEXT);

    expect(plan.backup.alarms[1].soundUri).toBeNull();
    expect(plan.missingSoundCount).toBe(1);
  });

  test("is found by its title under another URI", async () => {
    const localTrack = buildTrackRow(7, { title: "Aubade" });

    const plan = await pickText(await startTestRuntime({ tracks: [localTrack] }), BACKUP_TEXT);

    expect(plan.backup.alarms[1].soundUri).toBe(localTrack.uri);
  });
});

test.each([
  ["an empty file", "", "isn't valid JSON"],
  ["a file saved as Latin-1", Buffer.from(BACKUP_TEXT.replace("☕", ""), "latin1"), "UTF-8"],
  ["a truncated file", BACKUP_TEXT.slice(0, 200), "isn't valid JSON"],
  ["another app's file", '{"version":1,"alarms":[]}', "isn't a Duskdial backup"],
  ["a newer version", editBackup({ formatVersion: 2 }), "newer version"],
  [
    "an invalid setting",
    editBackup({ settings: { ...backupV1.settings, clockSizePct: 500 } }),
    "settings.clockSizePct must be an integer from 50 to 150, received 500",
  ],
  [
    "an invalid alarm",
    editBackup({ alarms: [{ ...backupV1.alarms[0], time: "6.30" }] }),
    /^Alarm 1 .*time must be a time/,
  ],
  [
    "unreadable colors",
    editBackup({ alarms: [{ ...backupV1.alarms[0], overlayFg: "#22237C" }] }),
    "overlayFg must have a contrast ratio",
  ],
  ["101 alarms", editBackup({ alarms: Array(101).fill(backupV1.alarms[0]) }), "at most 100"],
  ["a file above 1 MB", BACKUP_TEXT.padEnd(1_000_001), "larger than 1 MB"],
])("rejects %s and names the cause", async (_description, text, expectedMessage) => {
  await expect(pickText(await startTestRuntime(), text)).rejects.toThrow(expectedMessage);
});

test("applies nothing if the write fails", async () => {
  const context = await startTestRuntime({ alarms: [{ label: "Kept" }] });
  const expectedData = getUserData(context);
  context.device.storage.failsWrites = true;

  await expect(restoreText(context, BACKUP_TEXT)).rejects.toThrow("unavailable");

  expect(getUserData(context)).toEqual(expectedData);
});
