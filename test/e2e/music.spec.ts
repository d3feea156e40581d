import { expect, test } from "@playwright/test";

import { getButton, openPreview, readAudio } from "./support/preview";
import { SPECIAL_FILE_NAMES } from "./support/testMusic";

async function playTrack(page, directoryName, title) {
  await openPreview(page, { now: "2027-01-07T21:05:00Z" });
  await getButton(page, "9:05 PM").click();
  await page.getByRole("button", { name: directoryName }).click();
  await page.getByRole("button", { name: title }).click();
}

async function expectMusicToPlay(page) {
  await expect.poll(async () => (await readAudio(page, "music")).currentTime).toBeGreaterThan(0.3);
}

test("plays a tagged file from MUSIC_DIR and blinks the colon", async ({ page }) => {
  await playTrack(page, "Evening chimes", "Berceuse étoilée");

  await expectMusicToPlay(page);
  const colon = page.getByTestId("colon");
  await page.clock.pauseAt("2027-01-07T21:05:50.600Z");
  await page.clock.runFor(100);
  await expect(colon).toHaveCSS("opacity", "0.15");
  await page.clock.runFor(500);
  await expect(colon).toHaveCSS("opacity", "1");
});

for (const fileName of SPECIAL_FILE_NAMES) {
  test(`plays the untagged file ${fileName}`, async ({ page }) => {
    await playTrack(page, "Special #names", fileName.slice(0, -".wav".length));

    await expectMusicToPlay(page);
  });
}

test("continues past a corrupt file", async ({ page }) => {
  await playTrack(page, "Short tracks", "1 First");

  await expect(page.getByText("Couldn't play “2 Corrupt”, so it was skipped.")).toBeVisible();
  await expect(getButton(page, "10 Last")).toBeVisible();
});

test("restores the queue, paused, after a reload", async ({ page }) => {
  await playTrack(page, "Ambient", "Lighthouse");
  await expectMusicToPlay(page);

  await page.reload();

  await expect(getButton(page, /^Lighthouse/)).toBeVisible();
  await expect(getButton(page, "Play")).toBeEnabled();
});
