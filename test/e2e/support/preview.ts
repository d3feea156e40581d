import type { Page } from "@playwright/test";

/** Opens the app. With `now`, the page's clock starts there and a test can advance it. */
export async function openPreview(
  page: Page,
  { scenario, now }: { scenario?: string; now?: string } = {},
) {
  if (now) {
    await page.clock.install({ time: new Date(now) });
  }
  await page.goto(scenario ? `/?scenario=${scenario}` : "/");
  await page.getByTestId("clock").waitFor({ state: "attached" });
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

/** Returns the address of the portal that the preview `page` serves. Remote must be on. */
export async function getPortalUrl(page: Page): Promise<string> {
  const url = await page.waitForFunction(
    () => window.device.portalService.notification?.body.match(/^http.*/)?.[0],
  );
  return url.jsonValue();
}

export async function dragMouse(page: Page, from: [number, number], to: [number, number]) {
  await page.mouse.move(...from);
  await page.mouse.down();
  await page.mouse.move(...to, { steps: 12 });
}

export async function swipeMouse(page: Page, from: [number, number], to: [number, number]) {
  await dragMouse(page, from, to);
  await page.mouse.up();
}

export async function openSettingsSection(page: Page, title: string) {
  await getButton(page, "Settings").click();
  await getButton(page, new RegExp(`^${title}`)).click();
}

export async function pickBackupFile(page: Page, content: string | Buffer) {
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, /^Restore from a backup/).click();
  await (
    await fileChooser
  ).setFiles({ name: "backup.json", mimeType: "application/json", buffer: Buffer.from(content) });
}

export function readAudio(page: Page, stream: "music" | "alarm") {
  return page
    .locator(`audio#${stream}`)
    .evaluate(({ currentTime, paused, volume }: HTMLAudioElement) => ({
      currentTime,
      paused,
      volume,
    }));
}
