import { expect, type Locator, type Page } from "@playwright/test";

import {
  followLinks,
  getPinInput,
  getSlider,
  readDeviceRecord,
  signIn,
  test,
} from "./support/portal";
import { getButton, openPreview } from "./support/preview";

function readDeviceVolume(preview: Page) {
  return preview.evaluate(() => window.device.volumeControl.volumes.music);
}

/** Touches `element` near its right edge and moves the finger by the given distances. */
async function swipeFinger(element: Locator, deltaX: number, deltaY: number) {
  const { x, y, width, height } = (await element.boundingBox())!;
  const session = await element.page().context().newCDPSession(element.page());
  for (const fraction of [0, 0.25, 0.5, 0.75, 1]) {
    await session.send("Input.dispatchTouchEvent", {
      type: fraction === 0 ? "touchStart" : "touchMove",
      touchPoints: [
        { x: x + width * 0.9 + deltaX * fraction, y: y + height / 2 + deltaY * fraction },
      ],
    });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

test("check 11: the address and PIN on the device give control of its volume", async ({
  page,
  preview,
}) => {
  await openPreview(preview, { scenario: "fresh" });
  await getButton(preview, "Remote").click();
  await getButton(preview, "Turn on Remote").click();
  const address = await preview.getByText(/^http:/).innerText();
  const pinDigits = await preview.getByLabel(/^PIN \d/).innerText();

  await page.goto(address);
  await getPinInput(page).fill(pinDigits.replace(/\s/g, ""));
  await expect(getSlider(page, "Volume")).toHaveValue("45");
  await getSlider(page, "Volume").fill("80");

  await expect.poll(() => readDeviceVolume(preview)).toBe(0.8);
});

test("check 12: Dismiss closes the overlay on the device", async ({ page, preview }) => {
  await signIn(page, preview, "ringing");
  await expect(preview.getByTestId("ringing")).toBeVisible();

  await getButton(page, "Dismiss").click();

  await expect(preview.getByTestId("ringing")).toBeHidden();
});

test("snoozes a ringing alarm", async ({ page, preview }) => {
  await signIn(page, preview, "ringing");

  await getButton(page, "Snooze 9 min").click();

  await expect(page.getByRole("link", { name: "Snoozed · in 9 min" })).toBeVisible();
});

test("disables Snooze and Dismiss while no alarm rings", async ({ page, preview }) => {
  await signIn(page, preview);

  await expect(getButton(page, "Snooze")).toBeDisabled();
  await expect(getButton(page, "Dismiss")).toBeDisabled();
});

test("puts a ringing alarm first on every tab", async ({ page, preview }) => {
  await signIn(page, preview, "ringing");
  const firstButton = page.getByRole("main").getByRole("button").first();

  for (const name of ["Music", "Alarms", "Settings", "Now"]) {
    await followLinks(page, name);

    await expect(page.locator("[aria-current=page]")).toHaveText(name);
    await expect(firstButton).toHaveText("Snooze 9 min");
    await expect(getButton(page, "Dismiss")).toBeInViewport();
  }
});

test("dismisses an alarm from inside an open dialog", async ({ page, preview }) => {
  await signIn(page, preview, "demo,ringing");
  await getButton(page, "Sleep timer").click();

  await page.getByRole("dialog").getByRole("button", { name: "Dismiss" }).click();

  await expect(preview.getByTestId("ringing")).toBeHidden();
});

test("shows the device's time, next alarm and track", async ({ page, preview }) => {
  await signIn(page, preview);

  await expect(page.getByRole("time")).toHaveText(/^9:0\d PM$/);
  await expect(page.getByText(/^6:45 AM · Work · in 9 h \d+ min$/)).toBeVisible();
  await expect(page.getByRole("heading", { name: "Berceuse étoilée" })).toBeVisible();
});

test("sets the brightness of the device", async ({ page, preview }) => {
  await signIn(page, preview);

  await getSlider(page, "Brightness").fill("30");

  await expect.poll(() => preview.evaluate(() => window.device.display.brightness)).toBe(0.3);
});

test("starts playback", async ({ page, preview }) => {
  await signIn(page, preview);

  await getButton(page, "Play").click();

  await expect(getButton(page, "Pause")).toBeVisible();
  await expect(getButton(preview, "Pause")).toBeVisible();
});

test("skips to the next track", async ({ page, preview }) => {
  await signIn(page, preview, "fresh");
  await followLinks(page, "Music", "Ambient");
  await getButton(page, /^Low tide/).click();
  await followLinks(page, "Now");

  await getButton(page, "Next track").click();

  await expect(page.getByRole("heading", { name: "Lighthouse" })).toBeVisible();
});

test("seeks within the track", async ({ page, preview }) => {
  await signIn(page, preview);
  const seekResponse = page.waitForResponse("**/transport");

  await getSlider(page, "Track position").fill("25");
  await seekResponse;
  await page.reload();

  await expect(page.getByText("0:25")).toBeVisible();
});

test("cycles the playback mode", async ({ page, preview }) => {
  await signIn(page, preview);

  await getButton(page, "Playback mode: Shuffle").click();

  await expect
    .poll(() => readDeviceRecord(preview, "settings"))
    .toMatchObject({ playbackMode: "repeatOne" });
});

test.describe("sleep timer", () => {
  test.beforeEach(async ({ page, preview }) => {
    await signIn(page, preview);
    await getButton(page, "Sleep timer").click();
  });

  test("starts with a duration", async ({ page, preview }) => {
    await getButton(page, "30 min").click();

    await expect(page.getByText("stops in 30 min")).toBeVisible();
    await expect(getButton(preview, "Sleep timer: 30 min")).toBeVisible();
  });

  test("turns off", async ({ page }) => {
    await getButton(page, "End of track").click();
    await expect(page.getByText("stops after this track")).toBeVisible();

    await getButton(page, "Sleep timer").click();
    await getButton(page, "Turn off").click();

    await expect(page.getByText("stops after this track")).toBeHidden();
  });
});

test.describe("on a touch screen", () => {
  test.use({ hasTouch: true, viewport: { width: 412, height: 700 } });
  test.beforeEach(({ page, preview }) => signIn(page, preview));

  test("a swipe along a slider sets its value", async ({ page, preview }) => {
    await swipeFinger(getSlider(page, "Volume"), -200, 0);

    await expect.poll(() => readDeviceVolume(preview)).toBe(0);
  });

  test("a scroll that starts on a slider leaves its value", async ({ page, preview }) => {
    await swipeFinger(getSlider(page, "Volume"), 0, -100);
    await page.waitForResponse("**/status");

    await expect(getSlider(page, "Volume")).toHaveValue("45");
    expect(await readDeviceVolume(preview)).toBe(0.45);
  });
});
