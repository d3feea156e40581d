import { expect, type Page } from "@playwright/test";

import { TEST_PIN } from "../../dev/testPin";
import type { Alarm } from "../../src/models/Alarm";
import {
  followLinks,
  getPinInput,
  getSlider,
  readDeviceRecord,
  signIn,
  test,
} from "./support/portal";
import { getButton } from "./support/preview";

async function findDeviceAlarm(preview: Page, label: string): Promise<Alarm | undefined> {
  const { alarms } = await readDeviceRecord(preview, "alarms");
  return alarms.find((alarm: Alarm) => alarm.label === label);
}

function expectDeviceAlarm(preview: Page, label: string, fields: Partial<Alarm>) {
  return expect.poll(() => findDeviceAlarm(preview, label)).toMatchObject(fields);
}

function getAlarmCard(page: Page, label: string) {
  return page.getByRole("listitem").filter({ hasText: label });
}

async function selectTrackAsSound(page: Page, title: string) {
  await getButton(page, /^Sound/).click();
  await page.getByRole("searchbox").fill(title);
  await page.getByRole("radio", { name: title }).check();
  await getButton(page, "Done").click();
}

test.describe("list", () => {
  test.beforeEach(async ({ page, preview }) => {
    await signIn(page, preview);
    await followLinks(page, "Alarms");
  });

  test("creates an alarm with every field", async ({ page, preview }) => {
    await getButton(page, "Add alarm").click();

    await page.getByLabel("Alarm time").fill("05:30");
    await page.getByRole("checkbox", { name: "Tuesday" }).check();
    await page.getByLabel("Label").fill("Swim");
    await getButton(page, /^Sound/).click();
    await page.getByRole("radio", { name: "Harbor bell" }).check();
    await getButton(page, "Done").click();
    await getSlider(page, "Snooze").fill("4");
    await page.getByRole("switch", { name: "Full volume" }).check();
    await page.getByRole("radio", { name: "Teal" }).check();
    await page.getByRole("group", { name: "Text" }).getByLabel("Custom color").fill("#ffeecc");
    await page.getByRole("switch", { name: "Vibrate" }).uncheck();
    await page.getByRole("switch", { name: "Sunrise" }).check();
    await getSlider(page, "Sunrise length").fill("20");
    await page.getByLabel("Pause until").fill("2027-01-15");
    await getButton(page, "Save").click();

    await expect(getAlarmCard(page, "Swim")).toContainText("Swim · Tue · paused through Jan 15");
    await expectDeviceAlarm(preview, "Swim", {
      time: "05:30",
      days: [2],
      enabled: true,
      soundUri: "tone:harbor_bell",
      snoozeMin: 4,
      fullVolume: true,
      overlayBg: "#0B4F4A",
      overlayFg: "#FFEECC",
      vibrate: false,
      brightnessRampDurationMin: 20,
      skipNextDate: "2027-01-15",
    });
  });

  test("switches an alarm off", async ({ page, preview }) => {
    await page.getByRole("switch", { name: "6:45 AM alarm" }).uncheck();

    await expectDeviceAlarm(preview, "Work", { enabled: false });
  });

  test("skips the next occurrence", async ({ page, preview }) => {
    await getAlarmCard(page, "Work").getByRole("button", { name: "Skip next" }).click();

    await expectDeviceAlarm(preview, "Work", { skipNextDate: "2027-01-08" });
  });

  test("undoes a skip", async ({ page, preview }) => {
    await getAlarmCard(page, "Long run").getByRole("button", { name: "Undo skip" }).click();

    await expectDeviceAlarm(preview, "Long run", { skipNextDate: null });
  });

  test("deletes an alarm", async ({ page, preview }) => {
    await getButton(page, "Delete 6:45 AM alarm").click();

    await expect(getAlarmCard(page, "Work")).toBeHidden();
    await expect.poll(() => findDeviceAlarm(preview, "Work")).toBeUndefined();
  });

  test("deletes only one alarm on a double click", async ({ page }) => {
    await getButton(page, "Delete 6:45 AM alarm").dblclick({ delay: 200 });

    await expect(page.getByText("6:45 AM alarm deleted")).toBeVisible();
    await expect(page.getByRole("listitem")).toHaveCount(3);
  });

  test("skips once on a double click", async ({ page, preview }) => {
    const card = getAlarmCard(page, "Work");

    await card.getByRole("button", { name: "Skip next" }).dblclick({ delay: 200 });

    await expect(card.getByRole("button", { name: "Undo skip" })).toBeVisible();
    await expectDeviceAlarm(preview, "Work", { skipNextDate: "2027-01-08" });
  });

  test("restores a deleted alarm with Undo", async ({ page, preview }) => {
    await getButton(page, "Delete 6:45 AM alarm").click();

    await getButton(page, "Undo").click();

    await expect(getAlarmCard(page, "Work")).toBeVisible();
    await expectDeviceAlarm(preview, "Work", { time: "06:45", brightnessRampDurationMin: 15 });
  });
});

test("cancels a snooze", async ({ page, preview }) => {
  await signIn(page, preview, "ringing");
  await followLinks(page, "Alarms");
  await getButton(page, "Snooze 9 min").click();
  await expect(getAlarmCard(page, "Work")).toContainText(/snoozed until 9:1\d PM/);

  await getButton(page, "Cancel snooze").click();

  await expectDeviceAlarm(preview, "Work", { snoozeUntil: null, skipNextDate: null });
});

test.describe("editor", () => {
  test.beforeEach(async ({ page, preview }) => {
    await signIn(page, preview);
    await followLinks(page, "Alarms");
    await getButton(page, /Work/).click();
    await page.getByLabel("Label").fill("Gym");
  });

  test("saves changes to the same alarm", async ({ page, preview }) => {
    await getButton(page, "Save").click();

    await expect(page.getByText(/^Rings in 9 h \d+ min$/)).toBeVisible();
    await expectDeviceAlarm(preview, "Gym", { id: "alarm-0" });
  });

  test("saves a track of the library as the sound", async ({ page }) => {
    await selectTrackAsSound(page, "First coffee");

    await getButton(page, "Save").click();
    await getButton(page, /Gym/).click();

    await expect(getButton(page, "Sound First coffee")).toBeVisible();
  });

  test("keeps the edits when the device rejects a value", async ({ page, preview }) => {
    await selectTrackAsSound(page, "First coffee");
    await preview.evaluate(() => (window.device.mediaPermission.granted = false));

    await getButton(page, "Save").click();

    await expect(page.getByText("That sound is no longer on your clock.")).toBeVisible();
    await expect(page.getByLabel("Label")).toHaveValue("Gym");
  });

  test("refuses unreadable colors", async ({ page }) => {
    await page.getByRole("radio", { name: "Black" }).check();

    await getButton(page, "Save").click();

    await expect(page.getByRole("alert")).toContainText("Too close to the background");
    await expect(page.getByText("Choose colors with more contrast")).toBeVisible();
  });

  test("refuses a label above 40 characters", async ({ page }) => {
    await page.getByLabel("Label").fill("x".repeat(41));

    await getButton(page, "Save").click();

    await expect(page.getByLabel("Label")).toHaveAccessibleDescription(
      "Use 40 characters or fewer.",
    );
    await expect(page.getByText("Shorten the label")).toBeVisible();
  });

  test("discards the edits after a confirmation", async ({ page }) => {
    await getButton(page, "Close").click();

    await getButton(page, "Discard").click();

    await expect(getAlarmCard(page, "Work")).toBeVisible();
  });

  test("keeps the edits across a change of tab", async ({ page }) => {
    await followLinks(page, "Settings", "Dimming", "Alarms");

    await expect(page.getByLabel("Label")).toHaveValue("Gym");
  });

  test("keeps the edits across an expired session", async ({ page, preview }) => {
    await preview.clock.fastForward("12:00:00");

    await getPinInput(page).fill(TEST_PIN);

    await expect(page.getByLabel("Label")).toHaveValue("Gym");
  });

  test("asks before the page closes with unsaved edits", async ({ page }) => {
    const dialogEvent = page.waitForEvent("dialog");

    await page.close({ runBeforeUnload: true });
    const dialog = await dialogEvent;
    await dialog.dismiss();

    expect(dialog.type()).toBe("beforeunload");
    await expect(page.getByLabel("Label")).toHaveValue("Gym");
  });
});
