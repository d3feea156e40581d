import { PORTAL_STATES, showPortalState, test } from "../e2e/support/portal";
import { saveScreenshot } from "./saveScreenshot";

const VIEWPORTS = [
  { width: 320, height: 720 },
  { width: 412, height: 860 },
  { width: 1200, height: 800 },
];

test.use({ viewport: VIEWPORTS[0] });

for (const [name, state] of Object.entries(PORTAL_STATES)) {
  test(`portal ${name}`, async ({ page, preview }) => {
    await showPortalState(page, preview, state);
    // Leaves no control in its hover state.
    await page.mouse.move(0, 0);

    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      for (const colorScheme of ["dark", "light"] as const) {
        await page.emulateMedia({ colorScheme });
        await saveScreenshot(page, `portal-${colorScheme}-${viewport.width}/${name}`);
      }
    }
  });
}
