import AxeBuilder from "@axe-core/playwright";
import { expect, type Locator, type Page } from "@playwright/test";

import { TEST_PIN } from "../../dev/testPin";
import {
  expectConnected,
  followLinks,
  getSlider,
  openPortal,
  PORTAL_STATES,
  readDeviceRecord,
  showPortalState,
  signIn,
  test,
} from "./support/portal";
import { getButton } from "./support/preview";

const MAX_TAB_PRESS_COUNT = 30;

async function listAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Cards and dialogs clip or scroll their content, so the page's own width would not reveal it. */
function listOverflowingElements(page: Page) {
  return page
    .locator("html, dialog, .card")
    .evaluateAll((elements) =>
      elements
        .filter(({ scrollWidth, clientWidth }) => scrollWidth > clientWidth)
        .map(({ tagName, className }) => `${tagName} ${className}`),
    );
}

async function pressTabUntilFocused(page: Page, control: Locator) {
  for (let pressCount = 0; pressCount < MAX_TAB_PRESS_COUNT; pressCount++) {
    await page.keyboard.press("Tab");
    if (await control.evaluate((element) => element === document.activeElement)) {
      return;
    }
  }
  throw new Error(`${control} has no focus after ${MAX_TAB_PRESS_COUNT} Tab presses`);
}

for (const [name, state] of Object.entries(PORTAL_STATES)) {
  test(`${name} is accessible in both color schemes and at 320 px`, async ({ page, preview }) => {
    // axe would measure the contrast of a half-finished transition.
    await page.emulateMedia({ reducedMotion: "reduce", colorScheme: "dark" });
    await showPortalState(page, preview, state);
    expect(await listAxeViolations(page), "dark").toEqual([]);

    await page.emulateMedia({ colorScheme: "light" });
    expect(await listAxeViolations(page), "light").toEqual([]);

    await page.setViewportSize({ width: 320, height: 720 });
    expect(await listAxeViolations(page), "320 px").toEqual([]);
    expect(await listOverflowingElements(page)).toEqual([]);
  });
}

test.describe("keyboard", () => {
  test("signs in without a click", async ({ page, preview }) => {
    await openPortal(page, preview);

    await page.keyboard.type(TEST_PIN);

    await expectConnected(page);
  });

  test("opens a tab", async ({ page, preview }) => {
    await signIn(page, preview);

    await pressTabUntilFocused(page, page.getByRole("link", { name: "Alarms" }));
    await page.keyboard.press("Enter");

    await expect(getButton(page, "Add alarm")).toBeVisible();
  });

  test("moves a slider one step per arrow key", async ({ page, preview }) => {
    await signIn(page, preview);
    await pressTabUntilFocused(page, getSlider(page, "Brightness"));

    await page.keyboard.press("Home");
    await page.keyboard.press("ArrowRight");
    await page.keyboard.press("ArrowRight");

    await expect
      .poll(() => readDeviceRecord(preview, "settings"))
      .toMatchObject({ brightness: 0.03 });
  });

  test("returns the focus when Escape closes a dialog", async ({ page, preview }) => {
    await signIn(page, preview);
    await getButton(page, "Sleep timer").press("Enter");
    await expect(getButton(page, "15 min")).toBeFocused();

    await page.keyboard.press("Escape");

    await expect(page.getByRole("dialog")).toBeHidden();
    await expect(getButton(page, "Sleep timer")).toBeFocused();
  });

  test("moves the focus into the alarm editor", async ({ page, preview }) => {
    await signIn(page, preview);
    await followLinks(page, "Alarms");

    await getButton(page, "Add alarm").press("Enter");

    await expect(page.getByRole("heading", { name: "New alarm" })).toBeFocused();
  });
});
