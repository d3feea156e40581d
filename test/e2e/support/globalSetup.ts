import { chromium, type FullConfig } from "@playwright/test";

import { openPreview } from "./preview";
import { writeTestMusic } from "./testMusic";

/** Loads the preview once, so that no test's clock runs on while the dependencies are bundled. */
export default async function setUpTests({ projects: [{ use }] }: FullConfig) {
  writeTestMusic();
  const browser = await chromium.launch(use.launchOptions);
  const page = await browser.newPage({ baseURL: use.baseURL, locale: use.locale });
  page.setDefaultTimeout(180_000);
  await openPreview(page);
  await browser.close();
}
