import { expect } from "@playwright/test";

import { followLinks, signIn, test } from "./support/portal";
import { getButton } from "./support/preview";

test("plays a track of a directory", async ({ page, preview }) => {
  await signIn(page, preview, "fresh");
  await followLinks(page, "Music", "Rain and sea");

  await getButton(page, /^Tin roof/).click();

  await expect(getButton(page, /^Tin roof/)).toHaveAttribute("aria-current", "true");
  await expect(getButton(preview, /Tin roof/)).toBeVisible();
});

test("shuffles a directory", async ({ page, preview }) => {
  await signIn(page, preview, "fresh");
  await followLinks(page, "Music", "Ambient");

  await getButton(page, "Shuffle").click();

  await expect(getButton(preview, "Playback mode: Shuffle")).toBeVisible();
  await expect(getButton(preview, "Pause")).toBeVisible();
});

test("opens a directory whose name has reserved URL characters", async ({ page, preview }) => {
  await signIn(page, preview);

  await followLinks(page, "Music", "Special #names");

  await expect(getButton(page, /^No #1 at 100%/)).toBeVisible();
});

test("returns to the directory list with the browser's Back button", async ({ page, preview }) => {
  await page.setViewportSize({ width: 412, height: 860 });
  await signIn(page, preview);
  await followLinks(page, "Music", "Ambient");
  await expect(page.getByRole("navigation", { name: "Folders" })).toBeHidden();

  await page.goBack();

  await expect(page.getByRole("navigation", { name: "Folders" })).toBeVisible();
});

test("plays a search result", async ({ page, preview }) => {
  await signIn(page, preview, "fresh");
  await followLinks(page, "Music");

  await page.getByRole("searchbox").fill("garden");
  await expect(page.getByText("1 matching track", { exact: true })).toBeVisible();
  await getButton(page, /^Garden path/).click();

  await expect(getButton(preview, /Garden path/)).toBeVisible();
});

test("says so when a search has no result", async ({ page, preview }) => {
  await signIn(page, preview);
  await followLinks(page, "Music");

  await page.getByRole("searchbox").fill("zzz");

  await expect(page.getByText("No matching tracks")).toBeVisible();
});

test.describe("a large library", () => {
  test.beforeEach(async ({ page, preview }) => {
    await signIn(page, preview, "large-library");
    await followLinks(page, "Music");
  });

  test("lists tracks in pages", async ({ page }) => {
    const tracks = page.getByRole("region", { name: "All songs" });

    await tracks.getByRole("button", { name: "Next page" }).click();

    await expect(tracks).toContainText("51–100 of 30,000");
    await expect(tracks.getByRole("button", { name: "Ensemble" })).toHaveCount(50);
  });

  test("lists directories in pages", async ({ page }) => {
    const directories = page.getByRole("navigation", { name: "Folders" });

    await directories.getByRole("button", { name: "Next page" }).click();

    await expect(directories).toContainText("51–100 of 1,001");
    await expect(directories.getByRole("link")).toHaveCount(50);
  });

  test("starts a new search at its first page", async ({ page }) => {
    await page.getByRole("searchbox").fill("moon");
    await expect(page.getByText("matching tracks")).toBeVisible();
    await getButton(page, "Next page").click();
    await expect(page.getByText(/^51–100 of/)).toBeVisible();

    await page.getByRole("searchbox").fill("rain");

    await expect(page.getByText(/^1–50 of/)).toBeVisible();
  });
});

test("lists the music once the permission is granted", async ({ page, preview }) => {
  await signIn(page, preview, "media-denied");
  await followLinks(page, "Music");
  await expect(page.getByText("Allow access to your music")).toBeVisible();

  await preview.evaluate(() => (window.device.mediaPermission.granted = true));
  await getButton(page, "Try again").click();

  await expect(page.getByRole("link", { name: "Ambient 3 tracks" })).toBeVisible();
});

test("explains an empty library", async ({ page, preview }) => {
  await signIn(page, preview, "media-empty");

  await followLinks(page, "Music");

  await expect(page.getByText("No audio files found on your clock.")).toBeVisible();
});
