import { expect, type Page, type Route } from "@playwright/test";

import {
  expectConnected,
  followLinks,
  getSlider,
  setWifiConnected,
  signIn,
  test,
} from "./support/portal";
import { dragMouse, getButton } from "./support/preview";

function pressVolumeKeys(preview: Page, volume: number) {
  return preview.evaluate((value) => window.device.volumeControl.pressHardwareKeys(value), volume);
}

/** Headless Chromium reports every page as visible. */
function emulateHidden(page: Page, isHidden: boolean) {
  return page.evaluate((value) => {
    Object.defineProperty(document, "hidden", { value, configurable: true });
    document.dispatchEvent(new Event("visibilitychange"));
  }, isHidden);
}

/** Polls do not overlap, so the second request proves that the first response was handled. */
async function waitForPoll(page: Page, path: string) {
  await page.waitForRequest(`**${path}`);
  await page.waitForRequest(`**${path}`);
}

function interceptNextPoll(page: Page) {
  return new Promise<Route>((resolve) => page.route("**/status", resolve, { times: 1 }));
}

test("shows a change that was made on the device", async ({ page, preview }) => {
  await signIn(page, preview);

  await pressVolumeKeys(preview, 0.2);

  await expect(getSlider(page, "Volume")).toHaveValue("20");
});

test("polls only while the page is visible", async ({ page, preview }) => {
  await page.clock.install();
  await signIn(page, preview);
  await page.waitForResponse("**/status");
  await emulateHidden(page, true);
  const requestedUrls: string[] = [];
  page.on("request", (request) => requestedUrls.push(request.url()));

  await page.clock.runFor("01:00");
  await pressVolumeKeys(preview, 0.2);
  expect(requestedUrls.filter((url) => url.endsWith("/status"))).toEqual([]);

  await emulateHidden(page, false);
  await expect(getSlider(page, "Volume")).toHaveValue("20");
});

test("a poll does not move a slider that is being dragged", async ({ page, preview }) => {
  await signIn(page, preview);
  const slider = getSlider(page, "Volume");
  await slider.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await slider.boundingBox())!;
  await dragMouse(page, [x + width / 2, y + height / 2], [x + width, y + height / 2]);
  await waitForPoll(page, "/status");

  await pressVolumeKeys(preview, 0.2);
  await waitForPoll(page, "/status");

  expect(await slider.inputValue()).toBe("100");
});

test("a poll does not overwrite a time that is half typed", async ({ page, preview }) => {
  await signIn(page, preview);
  await followLinks(page, "Settings", "Announcements");
  await page.getByLabel("Start").press("Backspace");

  await waitForPoll(page, "/settings");

  expect(await page.getByLabel("Start").inputValue()).toBe("");
});

test("a poll does not overwrite an edited alarm", async ({ page, preview }) => {
  await signIn(page, preview);
  await followLinks(page, "Alarms");
  await getButton(page, /Work/).click();
  await page.getByLabel("Label").fill("Early shift");

  await waitForPoll(page, "/alarms");

  expect(await page.getByLabel("Label").inputValue()).toBe("Early shift");
});

test("a late poll response does not undo a command", async ({ page, preview }) => {
  await signIn(page, preview);
  const stalePoll = await interceptNextPoll(page);
  const staleResponse = await stalePoll.fetch();
  const commandResponse = page.waitForResponse("**/volume");
  await getSlider(page, "Volume").fill("80");
  await commandResponse;

  const nextPoll = interceptNextPoll(page);
  await stalePoll.fulfill({ response: staleResponse });
  await nextPoll;

  expect(await getSlider(page, "Volume").inputValue()).toBe("80");
});

test.describe("without a connection", () => {
  test.beforeEach(({ page, preview }) => signIn(page, preview));

  test("reports that the device has left the network", async ({ page, preview }) => {
    await setWifiConnected(preview, false);

    await expect(page.getByRole("alert")).toContainText("Connection lost");
  });

  test("reverts a change and says why", async ({ page }) => {
    await page.context().setOffline(true);

    await getSlider(page, "Volume").press("End");

    await expect(page.getByText("Couldn't reach your clock")).toBeVisible();
    await expect(getSlider(page, "Volume")).toHaveValue("45");
  });

  test("recovers by itself and loads the open tab", async ({ page }) => {
    await page.context().setOffline(true);
    await expect(page.getByRole("alert")).toContainText("Connection lost");
    await followLinks(page, "Music");

    await page.context().setOffline(false);

    await expectConnected(page);
    await expect(page.getByRole("link", { name: "Ambient" })).toBeVisible();
  });
});
