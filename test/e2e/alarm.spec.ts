import { expect, test } from "@playwright/test";

import { getButton, openPreview, readAudio } from "./support/preview";

test("creates, rings, snoozes and dismisses an alarm", async ({ page }) => {
  const overlay = page.getByRole("alertdialog", { name: "Tea" });
  await openPreview(page, { now: "2027-01-07T21:05:00Z" });

  await test.step("create", async () => {
    await getButton(page, "Alarms").click();
    await getButton(page, "Add alarm").click();
    await getButton(page, /^Alarm time/).click();
    await page.getByLabel("Select time").fill("21:07");
    await getButton(page, "OK").click();
    await page.getByLabel("Label").fill("Tea");
    await getButton(page, "Save").click();
    await expect(page.getByText("Tea · Once")).toBeVisible();
  });

  await test.step("ring", async () => {
    await page.clock.fastForward("02:00");
    await expect(overlay).toBeVisible();
    await expect.poll(async () => (await readAudio(page, "alarm")).currentTime).toBeGreaterThan(0);
  });

  await test.step("snooze", async () => {
    await getButton(page, "Snooze 9 min").click();
    await expect(overlay).toBeHidden();
    await page.clock.fastForward("09:00");
    await expect(overlay).toBeVisible();
  });

  await test.step("dismiss", async () => {
    await getButton(page, "Dismiss").click();
    await expect(page.getByRole("switch", { name: "9:07 PM alarm" })).not.toBeChecked();
    expect(await readAudio(page, "alarm")).toMatchObject({ paused: true });
  });
});
