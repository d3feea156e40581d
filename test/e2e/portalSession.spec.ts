import { expect } from "@playwright/test";

import { TEST_PIN } from "../../dev/testPin";
import {
  expectConnected,
  getPinInput,
  lockLogin,
  openPortal,
  setWifiConnected,
  signIn,
  test,
} from "./support/portal";
import { getButton } from "./support/preview";

test("refuses a wrong PIN and clears the field", async ({ page, preview }) => {
  await openPortal(page, preview);

  await getPinInput(page).fill("0000");

  await expect(page.getByRole("alert")).toHaveText("That PIN isn't right. Try again.");
  await expect(getPinInput(page)).toHaveValue("");
});

test("accepts only digits as a PIN", async ({ page, preview }) => {
  await openPortal(page, preview);

  await getPinInput(page).pressSequentially("2a 4");

  await expect(getPinInput(page)).toHaveValue("24");
});

test("counts down the lockout after five wrong PINs", async ({ page, preview }) => {
  await page.clock.install();
  await openPortal(page, preview);
  await lockLogin(page);
  await expect(page.getByRole("timer")).toHaveText(/Try again in [45]\d seconds/);

  await page.clock.fastForward("00:30");

  await expect(page.getByRole("timer")).toHaveText(/Try again in [12]\d seconds/);
  await expect(getPinInput(page)).toBeDisabled();
});

test("accepts the PIN once the lockout has ended", async ({ page, preview }) => {
  await page.clock.install();
  await openPortal(page, preview);
  await lockLogin(page);

  await preview.clock.fastForward("01:00");
  await page.clock.fastForward("01:00");
  await getPinInput(page).fill(TEST_PIN);

  await expectConnected(page);
});

test("explains a blocked sign-in", async ({ page, preview }) => {
  await openPortal(page, preview, "login-blocked");

  await getPinInput(page).fill(TEST_PIN);

  await expect(page.getByRole("alert")).toContainText("Sign-in is blocked");
});

test("reports an unreachable device at sign-in", async ({ page, preview }) => {
  await openPortal(page, preview);
  await setWifiConnected(preview, false);

  await getPinInput(page).fill(TEST_PIN);

  await expect(page.getByRole("alert")).toContainText("Couldn't reach your clock");
});

test("stays signed in after a reload", async ({ page, preview }) => {
  await signIn(page, preview);

  await page.reload();

  await expectConnected(page);
});

test("asks for the PIN again after 12 hours", async ({ page, preview }) => {
  await signIn(page, preview, "fresh");

  await preview.clock.fastForward("12:00:00");

  await expect(page.getByRole("alert")).toHaveText("Your session has ended. Enter the PIN again.");
  await expect(getPinInput(page)).toBeFocused();
});

test("revokes the session on sign-out", async ({ page, preview }) => {
  await signIn(page, preview);
  await getButton(preview, "Remote").click();
  await expect(preview.getByText("1 browser signed in")).toBeVisible();

  await getButton(page, "Sign out").click();

  await expect(page.getByRole("alert")).toHaveText("You're signed out.");
  await expect(preview.getByText("No browser signed in")).toBeVisible();
});
