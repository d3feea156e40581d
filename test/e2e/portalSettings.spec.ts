import { expect, type Page } from "@playwright/test";

import { SETTING_RANGES, type Settings, settingsSchema } from "../../src/models/Settings";
import {
  expectConnected,
  followLinks,
  getPinInput,
  getSlider,
  readDeviceRecord,
  signIn,
  test,
} from "./support/portal";
import { getButton } from "./support/preview";

function expectDeviceSettings(preview: Page, settings: Partial<Settings>) {
  return expect.poll(() => readDeviceRecord(preview, "settings")).toMatchObject(settings);
}

/** Visits every section and returns the names of its form controls. */
async function collectControlNames(page: Page) {
  const sectionLinks = page.getByRole("navigation", { name: "Settings" }).getByRole("link");
  const names: string[] = [];
  for (const link of await sectionLinks.all()) {
    await link.click();
    await expect(link).toHaveAttribute("aria-current", "true");
    const sectionNames = await page
      .locator("main [name]")
      .evaluateAll((controls: HTMLInputElement[]) => controls.map(({ name }) => name));
    names.push(...sectionNames);
  }
  return new Set(names);
}

test.beforeEach(async ({ page, preview }) => {
  await signIn(page, preview);
  await followLinks(page, "Settings");
});

test("has a control for every key of settingsSchema", async ({ page }) => {
  // A schedule shows its level only while it is on.
  await followLinks(page, "Schedules");
  await page.getByRole("switch", { name: "Morning brighten" }).check();

  const controlNames = await collectControlNames(page);

  expect(controlNames).toEqual(new Set(Object.keys(settingsSchema.entries)));
});

test("applies the time format to the device and to the page", async ({ page, preview }) => {
  await page.getByRole("radio", { name: "24-hour" }).check();
  await followLinks(page, "Now");

  await expect(page.getByRole("time")).toHaveText(/^21:0\d$/);
  await expectDeviceSettings(preview, { use24h: true });
});

test("saves a switch", async ({ page, preview }) => {
  await page.getByRole("switch", { name: "Pixel shift" }).uncheck();

  await expectDeviceSettings(preview, { pixelShift: false });
});

test("saves a slider at the limit of its schema", async ({ page, preview }) => {
  await getSlider(page, "Date position").press("Home");

  await expectDeviceSettings(preview, { dateOffsetPct: SETTING_RANGES.dateOffsetPct.min });
});

test("saves the time of a schedule", async ({ page, preview }) => {
  await followLinks(page, "Schedules");

  await page.getByLabel("Dim at").fill("23:15");

  await expectDeviceSettings(preview, { nightDimTime: "23:15" });
});

test("holds unreadable default colors until the pair is readable", async ({ page, preview }) => {
  await followLinks(page, "Alarm defaults");
  await page.getByRole("group", { name: "Background" }).getByLabel("Sand").check();
  await expect(page.getByRole("alert")).toContainText("Too close to the background");

  await page.getByRole("radio", { name: "Black" }).check();

  await expectDeviceSettings(preview, { defaultOverlayBg: "#FFD9A0", defaultOverlayFg: "#000000" });
});

test.describe("Remote", () => {
  test.beforeEach(({ page }) => followLinks(page, "Remote"));

  test("refuses a PIN of three digits", async ({ page }) => {
    await getButton(page, /^Change PIN/).click();

    await page.getByLabel("New PIN").fill("135");
    await getButton(page, "Save").click();

    await expect(page.getByLabel("New PIN")).toHaveAccessibleDescription("Enter exactly 4 digits.");
  });

  test("requires the new PIN after a change", async ({ page }) => {
    await getButton(page, /^Change PIN/).click();
    await page.getByLabel("New PIN").fill("1357");
    await page.keyboard.press("Enter");
    await expect(page.getByRole("alert")).toHaveText("PIN changed. Sign in with the new one.");

    await getPinInput(page).fill("1357");

    await expectConnected(page);
  });

  test("stays on if the confirmation is canceled", async ({ page }) => {
    await page.getByRole("switch", { name: "Remote control" }).click();

    await getButton(page, "Cancel").click();

    await expect(page.getByRole("switch", { name: "Remote control" })).toBeChecked();
  });

  test("turns off after a confirmation", async ({ page, preview }) => {
    await page.getByRole("switch", { name: "Remote control" }).click();

    await getButton(page, "Turn off").click();

    await expect(page.getByRole("alert")).toContainText("Remote is off.");
    await expectDeviceSettings(preview, { remoteEnabled: false });
  });
});
