import { expect, test } from "@playwright/test";

import { getButton, openPreview, openSettingsSection, swipeMouse } from "./support/preview";

const CENTER = [457, 180];

test.beforeEach(async ({ page }) => {
  await openPreview(page, { scenario: "demo", now: "2027-01-07T21:05:00Z" });
  await expect(getButton(page, "Play")).toBeEnabled();
});

test("a swipe on the left changes the volume", async ({ page }) => {
  await swipeMouse(page, [120, 280], [120, 214]);

  await expect(page.getByRole("slider", { name: "Volume" })).toHaveAttribute("aria-valuenow", "65");
});

test("a swipe over the digits changes the brightness and does not start the music", async ({
  page,
}) => {
  await swipeMouse(page, [600, 120], [600, 219]);

  await expect(page.getByRole("slider", { name: "Brightness" })).toHaveAttribute(
    "aria-valuenow",
    "70",
  );
  await expect(getButton(page, "Play")).toBeVisible();
});

test("the first tap on a dimmed clock only wakes it", async ({ page }) => {
  await page.clock.fastForward("01:05");
  await expect(getButton(page, "Play")).toBeHidden();

  await page.mouse.click(...CENTER);
  await expect(getButton(page, "Play")).toBeVisible();
  await page.mouse.click(...CENTER);
  await expect(getButton(page, "Pause")).toBeVisible();
});

test("a double tap on a dialog's button does not reach the Clock", async ({ page }) => {
  await getButton(page, "Cancel next alarm").click();
  await getButton(page, "Skip").hover();
  await page.clock.pauseAt("2027-01-07T21:05:55Z");

  await page.mouse.down();
  await page.mouse.up();
  await expect(getButton(page, "Skip")).toBeHidden();
  await page.mouse.click(...CENTER);

  await expect(getButton(page, "Play")).toBeVisible();
  expect(await page.locator("audio#music").getAttribute("src")).toBeNull();
});

test("a touch on a dialog postpones dimming", async ({ page }) => {
  await getButton(page, "Sleep timer").click();
  await page.clock.fastForward(35_000);

  await page.getByRole("heading", { name: "Sleep timer" }).click();
  await page.clock.fastForward(35_000);

  expect(await page.evaluate(() => window.device.display.brightness)).toBe(1);
});

test("a swipe deletes an alarm, and Undo restores it", async ({ page }) => {
  await getButton(page, "Alarms").click();
  const workSwitch = page.getByRole("switch", { name: "6:45 AM alarm" });
  await expect(workSwitch).toBeVisible();

  await swipeMouse(page, [340, 110], [40, 110]);
  await expect(workSwitch).toBeHidden();
  await getButton(page, "Undo").click();
  await expect(workSwitch).toBeInViewport();
});

test("the Clock follows a change of the window's size", async ({ page }) => {
  await page.setViewportSize({ width: 412, height: 915 });

  await expect(getButton(page, "9:05 PM")).toBeInViewport({ ratio: 1 });
});

test("a slider drag changes its setting", async ({ page }) => {
  await openSettingsSection(page, "Display");
  const { x, y, width, height } = await page
    .getByRole("slider", { name: "Clock size" })
    .boundingBox();

  await swipeMouse(page, [x + width / 2, y + height / 2], [x + width, y + height / 2]);

  await expect(page.getByText("12-hour · 150%")).toBeVisible();
});
