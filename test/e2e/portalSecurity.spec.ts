import { expect, type Page } from "@playwright/test";

import { buildTrackRow, MUSIC_ROOT } from "../../dev/standins/storedData";
import { followLinks, signIn, test } from "./support/portal";
import { getButton } from "./support/preview";

const MARKUP = "<img src=x onerror=alert(1)> &amp; <b>";

/** Returns a set that receives the origin of every request that `page` makes. */
function recordOrigins(page: Page) {
  const origins = new Set<string>();
  page.on("request", (request) => origins.add(new URL(request.url()).origin));
  return origins;
}

async function visitEveryTab(page: Page) {
  await expect(page.getByRole("img", { name: "Album art" })).toBeVisible();
  await followLinks(page, "Music", "Ambient");
  await getButton(page, /^Lighthouse/).click();
  await followLinks(page, "Alarms");
  await getButton(page, "Add alarm").click();
  await followLinks(page, "Settings", "Display");
  await expect(page.getByText("Digit color")).toBeVisible();
}

test("neither page contacts another host", async ({ page, preview }) => {
  const portalOrigins = recordOrigins(page);
  const previewOrigins = recordOrigins(preview);

  await signIn(page, preview);
  await visitEveryTab(page);

  expect([...portalOrigins]).toEqual([new URL(page.url()).origin]);
  expect([...previewOrigins]).toEqual([new URL(preview.url()).origin]);
});

test("violates no Content-Security-Policy directive", async ({ page, preview }) => {
  const violatedDirectives: string[] = [];
  await page.exposeFunction("recordViolation", (directive: string) =>
    violatedDirectives.push(directive),
  );
  await page.addInitScript(
    "addEventListener('securitypolicyviolation', (event) => recordViolation(event.violatedDirective))",
  );

  await signIn(page, preview);
  await visitEveryTab(page);

  expect(violatedDirectives).toEqual([]);
});

test("renders an alarm label as text", async ({ page, preview }) => {
  await signIn(page, preview, "fresh");
  await followLinks(page, "Alarms");
  await getButton(page, "Add alarm").click();

  await page.getByLabel("Label").fill(MARKUP);
  await getButton(page, "Save").click();

  await expect(page.getByRole("listitem")).toContainText(MARKUP);
});

test("renders a title, an artist and a directory name as text", async ({ page, preview }) => {
  await signIn(page, preview, "media-empty");
  const rows = [
    buildTrackRow(1, { title: MARKUP, artist: MARKUP, directory: `${MUSIC_ROOT}/${MARKUP}` }),
  ];
  await preview.evaluate((trackRows) => (window.device.mediaIndex.rows = trackRows), rows);

  await followLinks(page, "Music");

  await expect(page.getByRole("heading", { name: MARKUP })).toBeVisible();
  await expect(getButton(page, `${MARKUP} ${MARKUP} 3:00`)).toBeVisible();
});
