import path from "node:path";

import type { Page } from "@playwright/test";

import { PROJECT_DIRECTORY } from "../e2e/support/previewConfig";

const ANIMATION_TIMEOUT_MS = 600;

/** Writes `build/screenshots/<name>.png` once fonts have loaded and animations have ended. */
export async function saveScreenshot(page: Page, name: string) {
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  await page.screenshot({ path: path.join(PROJECT_DIRECTORY, "build/screenshots", `${name}.png`) });
}
