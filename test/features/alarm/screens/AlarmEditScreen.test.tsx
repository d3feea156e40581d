import { screen, within } from "@testing-library/react-native";

import { buildTrackRow } from "../../../../dev/standins/storedData";
import { getAlarms, patchAlarm } from "../../../../src/features/alarm/services/alarmCommands";
import { ALARM_ID, getNextRingMs } from "../../../support/alarms";
import {
  pressButton,
  pressControl,
  pressHardwareBack,
  renderApp,
  runAndSettle,
  typeText,
  waitSeconds,
} from "../../../support/renderApp";
import { buildAlbum } from "../../../support/startTestRuntime";
import { EVERY_DAY, parseInstant } from "../../../support/time";

async function openNewAlarm(options = {}) {
  const app = await renderApp(options);
  await pressButton("Alarms");
  await pressButton("Add alarm");
  return app;
}

async function openSavedAlarm(alarm = {}) {
  const app = await renderApp({ alarms: [{ label: "Work", days: EVERY_DAY, ...alarm }] });
  await pressButton("Alarms");
  await pressButton(/Work/);
  return app;
}

async function saveAndGetAlarm(runtime) {
  await pressButton("Save");
  return getAlarms(runtime)[0];
}

test("starts from the alarm defaults", async () => {
  const { runtime } = await openNewAlarm({
    settings: { defaultSnoozeMin: 3, defaultVibrate: false, defaultSoundUri: "tone:harbor_bell" },
  });

  expect(await saveAndGetAlarm(runtime)).toMatchObject({
    snoozeMin: 3,
    vibrate: false,
    soundUri: "tone:harbor_bell",
  });
});

test("saves the edited fields and returns to the list", async () => {
  await openNewAlarm();
  await typeText("Label", " Gym ");
  await pressControl("checkbox", "Tuesday");

  await pressButton("Save");

  expect(screen.getByText("Gym · Tue")).toBeOnTheScreen();
});

test("keeps a change that the portal makes while the editor is open", async () => {
  const { runtime } = await openSavedAlarm();
  await runAndSettle(() => patchAlarm(runtime, ALARM_ID, { time: "05:30" }));

  await typeText("Label", "Gym");

  expect(await saveAndGetAlarm(runtime)).toMatchObject({ time: "05:30", label: "Gym" });
});

test("shows the time until the alarm rings", async () => {
  await openSavedAlarm({ time: "06:45" });

  expect(screen.getByText("Rings in 9 h 40 min")).toBeOnTheScreen();
});

test("starts the week on the locale's first day", async () => {
  await openNewAlarm({ prepareDevice: ({ localization }) => (localization.firstWeekday = 1) });

  expect(screen.getAllByRole("checkbox")[0]).toHaveAccessibleName("Monday");
});

test("asks for the notification permission on saving", async () => {
  const { device } = await openNewAlarm({
    prepareDevice: ({ notifier }) => (notifier.permissions.notifications = false),
  });

  await pressButton("Save");

  expect(device.notifier.promptCount).toBe(1);
});

describe("Save refuses", () => {
  test("a label above 40 characters", async () => {
    const { runtime } = await openNewAlarm();

    await typeText("Label", "x".repeat(41));

    expect(await saveAndGetAlarm(runtime)).toBeUndefined();
    expect(screen.getByText("Use 40 characters or fewer.")).toBeOnTheScreen();
  });

  test("colors that are too close to read", async () => {
    const { runtime } = await openNewAlarm();

    await pressControl("radio", "Black");

    expect(await saveAndGetAlarm(runtime)).toBeUndefined();
    expect(screen.getByText("Too close to the background to read")).toBeOnTheScreen();
  });
});

describe("leaving", () => {
  test("does not ask without changes", async () => {
    await openSavedAlarm();

    await pressButton("Close");

    expect(screen.getByRole("button", { name: "Add alarm" })).toBeOnTheScreen();
  });

  test("keeps the changes on Keep editing", async () => {
    await openSavedAlarm();
    await typeText("Label", "Gym");

    await pressHardwareBack();
    await pressButton("Keep editing");

    expect(screen.getByDisplayValue("Gym")).toBeOnTheScreen();
  });

  test("drops the changes on Discard", async () => {
    await openSavedAlarm();
    await typeText("Label", "Gym");

    await pressButton("Close");
    await pressButton("Discard");

    expect(screen.getByText("Work · Every day")).toBeOnTheScreen();
  });
});

test("deletes the alarm without asking about unsaved changes", async () => {
  await openSavedAlarm();
  await typeText("Label", "Gym");

  await pressButton("Delete alarm");

  expect(screen.getByText("No alarms yet.")).toBeOnTheScreen();
});

describe("Pause until", () => {
  test("skips through the picked date", async () => {
    const { runtime, device } = await openSavedAlarm();
    device.dateTimePicker.pickedDate = "2027-01-15";

    await pressButton(/^Pause until/);
    await pressButton("Save");

    expect(getNextRingMs(runtime)).toBe(parseInstant("2027-01-16T07:00"));
  });

  test("is cleared by a change of the days", async () => {
    const { runtime } = await openSavedAlarm({ skipNextDate: "2027-01-15" });

    await pressControl("checkbox", "Sunday");

    expect(await saveAndGetAlarm(runtime)).toMatchObject({ skipNextDate: null });
  });
});

describe("the sound picker", () => {
  test("plays a tone until it closes", async () => {
    const { device } = await openNewAlarm();
    await pressButton(/^Sound/);

    await pressControl("radio", "Music box");
    expect(device.alarmPlayer.preview).toEqual({ soundUri: "tone:music_box" });
    await pressButton("Done");
    expect(device.alarmPlayer.preview).toBeNull();
  });

  test("selects a track from a library search", async () => {
    const { runtime } = await openNewAlarm({ tracks: buildAlbum(3) });
    await pressButton(/^Sound/);
    await typeText("Search titles and artists", "2");
    await waitSeconds(1);

    await pressControl("radio", /Track 2/);
    await pressButton("Done");

    expect(await saveAndGetAlarm(runtime)).toMatchObject({ soundUri: buildTrackRow(2).uri });
  });
});

test("warns about a sound file that is gone", async () => {
  await openSavedAlarm({ soundUri: buildTrackRow(9).uri });

  expect(screen.getByText("File not found: a built-in tone will play")).toBeOnTheScreen();
});

test("previews the ringing screen without saving", async () => {
  const { runtime } = await openNewAlarm();
  await typeText("Label", "Gym");

  await pressButton("Preview");

  expect(within(screen.getByTestId("ringing")).getByText("Gym")).toBeOnTheScreen();
  expect(getAlarms(runtime)).toEqual([]);
});
