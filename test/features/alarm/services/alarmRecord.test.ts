import { alarmStateAtom } from "../../../../src/atoms/alarmAtoms";
import { createAlarm, getAlarms } from "../../../../src/features/alarm/services/alarmCommands";
import { buildAlarmFields, startBeforeAlarm } from "../../../support/alarms";
import { restartApp, startTestRuntime } from "../../../support/startTestRuntime";

test("replaces an invalid optional field and keeps the others", async () => {
  const { runtime } = await startBeforeAlarm({ snoozeMin: 99, label: "Work" });

  expect(getAlarms(runtime)[0]).toMatchObject({ snoozeMin: 9, label: "Work" });
});

test.each([{ time: "7 am" }, { days: [9] }, { enabled: "yes" }])(
  "sets aside an alarm with %j and keeps the other alarm",
  async (invalidField) => {
    const { runtime, device } = await startTestRuntime({ alarms: [invalidField, { id: "valid" }] });

    await restartApp(device);

    expect(runtime.store.get(alarmStateAtom)).toMatchObject({
      alarms: [{ id: "valid" }],
      invalidEntries: [invalidField],
    });
  },
);

test("reports a record that is not JSON", async () => {
  const { runtime } = await startTestRuntime({
    prepareDevice: ({ storage }) => storage.items.set("alarms", "{truncated"),
  });

  expect(runtime.store.get(alarmStateAtom).invalidEntries).toEqual(["{truncated"]);
});

test("refuses a new alarm while the stored ones are unreadable", async () => {
  const { runtime, device } = await startBeforeAlarm();
  const storedText = device.storage.items.get("alarms");
  device.storage.failsReads = true;
  await restartApp(device);

  await expect(createAlarm(runtime, buildAlarmFields())).rejects.toThrow("unavailable");
  expect(device.storage.items.get("alarms")).toBe(storedText);
});
