import { type Page, test, type ViewportSize } from "@playwright/test";

import { openPreview } from "../e2e/support/preview";
import { APP_STATES, runSteps } from "./appStates";
import { saveScreenshot } from "./saveScreenshot";

const NOW = "2027-01-07T21:05:00Z";

/** The smallest comes last, because large text and the cutout are checked there. */
const VIEWPORTS = {
  landscape: [
    { width: 915, height: 412 },
    { width: 1280, height: 800 },
    { width: 640, height: 360 },
  ],
  portrait: [{ width: 412, height: 915 }],
};

const FONT_SCALE = 1.3;
const KEYBOARD_HEIGHT_FRACTION = 0.45;

async function emulateCutout(page: Page) {
  const { width, height } = page.viewportSize()!;
  const insets = width > height ? { left: 36, bottom: 16 } : { top: 36, bottom: 24 };
  const session = await page.context().newCDPSession(page);
  await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
}

/** Scales the text that Android scales. Icons and the digit fonts opt out. */
function emulateFontScale(page: Page) {
  return page.evaluate((scale) => {
    const sizes = [...document.querySelectorAll<HTMLElement>("[dir=auto], [dir=auto] span")].map(
      (element) => {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontFamily, fontSize, lineHeight };
      },
    );
    for (const { element, fontFamily, fontSize, lineHeight } of sizes) {
      if (!/Barlow|DSEG|MaterialDesignIcons/.test(fontFamily)) {
        element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
        element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
      }
    }
  }, FONT_SCALE);
}

async function emulateKeyboard(page: Page) {
  const { width, height } = page.viewportSize()!;
  await page.setViewportSize({
    width,
    height: Math.round(height * (1 - KEYBOARD_HEIGHT_FRACTION)),
  });
  await page.locator("input:focus").scrollIntoViewIfNeeded();
}

async function captureDarkTheme(page: Page, name: string, size: string) {
  await saveScreenshot(page, `dark-${size}/${name}`);
  if (APP_STATES[name].hasKeyboard) {
    await emulateKeyboard(page);
    await saveScreenshot(page, `keyboard-${size}/${name}`);
  }
}

async function forEachViewport(
  page: Page,
  viewports: ViewportSize[],
  capture: (size: string) => Promise<void>,
) {
  for (const viewport of viewports) {
    await page.setViewportSize(viewport);
    await capture(`${viewport.width}x${viewport.height}`);
  }
}

for (const [name, { scenario, steps }] of Object.entries(APP_STATES)) {
  for (const [orientation, viewports] of Object.entries(VIEWPORTS)) {
    test.describe(`${name} ${orientation}`, () => {
      test.use({ viewport: viewports[0] });

      test("dark", async ({ page }) => {
        await openPreview(page, { scenario, now: NOW });
        await runSteps(page, steps);
        await forEachViewport(page, viewports, (size) => captureDarkTheme(page, name, size));
      });

      test("light", async ({ page }) => {
        await openPreview(page, { scenario: `${scenario},light`, now: NOW });
        await runSteps(page, steps);
        await forEachViewport(page, viewports, (size) =>
          saveScreenshot(page, `light-${size}/${name}`),
        );
        await emulateCutout(page);
        await emulateFontScale(page);
        await saveScreenshot(page, `large-text-cutout-${orientation}/${name}`);
      });
    });
  }
}
