import { expect, type Page, test as baseTest } from "@playwright/test";

import { TEST_PIN } from "../../../dev/testPin";
import { getButton, getPortalUrl, openPreview } from "./preview";

/** A Thursday evening. */
const DEVICE_NOW = "2027-01-07T21:05:00Z";
const LOCK_FAILURE_COUNT = 5;

/** `page` is the portal. `preview` is the app, in a context of its own with its own clock. */
export const test = baseTest.extend<{ preview: Page }>({
  async preview({ browser }, provideFixture) {
    const context = await browser.newContext();
    await provideFixture(await context.newPage());
    await context.close();
  },
});

/** Starts the app with Remote on, and opens its portal in `page`. */
export async function openPortal(page: Page, preview: Page, scenario = "demo") {
  await openPreview(preview, { scenario: `${scenario},remote`, now: DEVICE_NOW });
  await page.goto(await getPortalUrl(preview));
}

export async function signIn(page: Page, preview: Page, scenario?: string) {
  await openPortal(page, preview, scenario);
  await getPinInput(page).fill(TEST_PIN);
  await expectConnected(page);
}

export function expectConnected(page: Page) {
  return expect(page.getByText("Connected", { exact: true })).toBeVisible();
}

export function getPinInput(page: Page) {
  return page.getByLabel("Enter the PIN shown on your clock");
}

export function getSlider(page: Page, name: string) {
  return page.getByRole("slider", { name });
}

export async function lockLogin(page: Page) {
  for (let failureCount = 0; failureCount < LOCK_FAILURE_COUNT; failureCount++) {
    await getPinInput(page).fill("0000");
    await expect(getPinInput(page)).toHaveValue("");
  }
}

/** Follows, in order, the links whose names start with `names`. */
export async function followLinks(page: Page, ...names: string[]) {
  for (const name of names) {
    await page.getByRole("link", { name: new RegExp(`^${name}`) }).click();
  }
}

/** Reads a record from the device's storage, so that an assertion does not depend on the API. */
export function readDeviceRecord(preview: Page, key: "settings" | "alarms") {
  return preview.evaluate(
    (itemKey) => JSON.parse(window.device.storage.items.get(itemKey) ?? "{}").data,
    key,
  );
}

export function setWifiConnected(preview: Page, isConnected: boolean) {
  const wifiAddress = isConnected ? "127.0.0.1" : null;
  return preview.evaluate((address) => window.device.network.changeNetwork(address), wifiAddress);
}

type Step = (page: Page, preview: Page) => Promise<unknown>;

interface PortalState {
  scenario?: string;
  isSignedOut?: boolean;
  steps?: Step[];
  /** Is visible once the state is reached. */
  text: string;
}

function openLinks(...names: string[]): Step {
  return (page) => followLinks(page, ...names);
}

function clickControl(role: "button" | "radio" | "switch", name: string): Step {
  return (page) => page.getByRole(role, { name }).first().click();
}

function fillField(label: string, text: string): Step {
  return (page) => page.getByLabel(label).fill(text);
}

const openMusic = openLinks("Music");
const openAlarms = openLinks("Alarms");
const openRemoteSettings = openLinks("Settings", "Remote");
const openSleepTimer = clickControl("button", "Sleep timer");
const openSoundDialog = clickControl("button", "Sound");

async function openAlarmEditor(page: Page) {
  await followLinks(page, "Alarms");
  await getButton(page, /Work/).click();
}

/** Every tab, dialog and state, for the accessibility tests and the screenshots. */
export const PORTAL_STATES: Record<string, PortalState> = {
  login: { isSignedOut: true, steps: [fillField("PIN", "24")], text: "Works only" },
  "login-wrong-pin": { isSignedOut: true, steps: [fillField("PIN", "0000")], text: "isn't right" },
  "login-locked": { isSignedOut: true, steps: [lockLogin], text: "Try again in" },
  "login-blocked": {
    scenario: "login-blocked",
    isSignedOut: true,
    steps: [fillField("PIN", TEST_PIN)],
    text: "Sign-in is blocked",
  },
  "login-expired": {
    steps: [(_page, preview) => preview.clock.fastForward("12:00:00")],
    text: "session has ended",
  },
  loading: {
    steps: [(page) => page.route("**/status", () => {}), (page) => page.reload()],
    text: "Connecting",
  },
  "connection-lost": {
    steps: [(_page, preview) => setWifiConnected(preview, false)],
    text: "Connection lost",
  },

  now: { text: "Berceuse" },
  "now-empty": { scenario: "fresh", text: "No music selected" },
  "now-long-text": { scenario: "long-text", text: "Nocturne" },
  "now-sleep-timer": {
    steps: [openSleepTimer, clickControl("button", "30 min"), openSleepTimer],
    text: "Turn off",
  },
  ringing: { scenario: "demo,ringing", text: "Snooze 9 min" },
  "ringing-long-text": { scenario: "ringing-hold", steps: [openAlarms], text: "Every day" },
  "ringing-dialog": { scenario: "demo,ringing", steps: [openSleepTimer], text: "End of track" },

  music: { steps: [openMusic], text: "Rain and sea" },
  "music-directory": { steps: [openLinks("Music", "Evening chimes")], text: "Moonrise" },
  "music-search": { steps: [openMusic, fillField("Search", "the")], text: "matching tracks" },
  "music-no-results": { steps: [openMusic, fillField("Search", "zzz")], text: "No matching" },
  "music-paging": {
    scenario: "large-library",
    steps: [openLinks("Music", "All songs"), (page) => getButton(page, "Next page").focus()],
    text: "of 30,000",
  },
  "music-rejected": {
    steps: [
      openLinks("Music", "Ambient"),
      (page) =>
        page.route("**/queue", (route) => route.continue({ postData: { directory: "/removed" } })),
      clickControl("button", "Lighthouse"),
    ],
    text: "moved or deleted",
  },
  "music-denied": { scenario: "media-denied", steps: [openMusic], text: "Allow access" },
  "music-empty": { scenario: "media-empty", steps: [openMusic], text: "No audio files" },
  "music-error": { scenario: "media-error", steps: [openMusic], text: "Couldn't load" },

  alarms: { steps: [openAlarms], text: "Medication" },
  "alarms-empty": { scenario: "fresh", steps: [openAlarms], text: "No alarms yet." },
  "alarms-undo": { steps: [openAlarms, clickControl("button", "Delete")], text: "alarm deleted" },
  "alarms-snoozed": {
    scenario: "ringing",
    steps: [openAlarms, clickControl("button", "Snooze")],
    text: "Cancel snooze",
  },
  "alarms-limit": { scenario: "many-alarms", steps: [openAlarms], text: "up to 100 alarms" },
  "alarms-error": {
    steps: [(page) => page.route("**/alarms", (route) => route.abort()), openAlarms],
    text: "Couldn't load",
  },
  "alarm-edit": { steps: [openAlarmEditor], text: "Sunrise length" },
  "alarm-edit-time": { steps: [openAlarmEditor, fillField("Alarm time", "10:30")], text: "10:30" },
  "alarm-edit-paused": {
    steps: [openAlarmEditor, fillField("Pause until", "2027-01-15")],
    text: "End the pause",
  },
  "alarm-edit-invalid": {
    steps: [openAlarmEditor, clickControl("radio", "Black"), fillField("Label", "Up! ".repeat(11))],
    text: "Too close",
  },
  "alarm-edit-discard": {
    steps: [openAlarmEditor, fillField("Label", "Gym"), clickControl("button", "Close")],
    text: "Discard changes?",
  },
  "alarm-sound": { steps: [openAlarmEditor, openSoundDialog], text: "Harbor bell" },
  "alarm-sound-search": {
    steps: [openAlarmEditor, openSoundDialog, fillField("Search", "the")],
    text: "matching tracks",
  },

  settings: { steps: [openLinks("Settings")], text: "Alarm defaults" },
  "settings-display": { steps: [openLinks("Settings", "Display")], text: "Clock size" },
  "settings-dimming": { steps: [openLinks("Settings", "Dimming")], text: "Auto-dim" },
  "settings-announcements": {
    steps: [openLinks("Settings", "Announcements"), fillField("Start", "22:00")],
    text: "never be spoken",
  },
  "settings-schedules": { steps: [openLinks("Settings", "Schedules")], text: "Night level" },
  "settings-playback": { steps: [openLinks("Settings", "Playback")], text: "Repeat One" },
  "settings-alarm-defaults": { steps: [openLinks("Settings", "Alarm defaults")], text: "Vibrate" },
  "settings-general": { steps: [openLinks("Settings", "General")], text: "System" },
  "settings-remote": { steps: [openRemoteSettings], text: "Change PIN" },
  "settings-remote-off": {
    steps: [openRemoteSettings, clickControl("switch", "Remote control")],
    text: "Turn off Remote?",
  },
  "settings-pin": {
    steps: [openRemoteSettings, clickControl("button", "PIN"), clickControl("button", "Save")],
    text: "Enter exactly",
  },
};

export async function showPortalState(page: Page, preview: Page, state: PortalState) {
  await (state.isSignedOut ? openPortal : signIn)(page, preview, state.scenario);
  for (const runStep of state.steps ?? []) {
    await runStep(page, preview);
  }
  await expect(page.getByText(state.text).first()).toBeVisible();
}
