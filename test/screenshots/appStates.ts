import { readFileSync } from "node:fs";
import path from "node:path";

import type { Page } from "@playwright/test";

import { dragMouse, getButton, openSettingsSection, pickBackupFile } from "../e2e/support/preview";

/** A button's name, or any other action. */
type Step = string | RegExp | ((page: Page) => Promise<unknown>);

export interface AppState {
  scenario: string;
  steps?: Step[];
  /** Also captured in a viewport that an open keyboard has shrunk. */
  hasKeyboard?: boolean;
}

const LIBRARY = /Berceuse|Nocturne|No music selected/;
const WORK_ALARM = /Work · Weekdays/;

const openSection = (title: string) => (page: Page) => openSettingsSection(page, title);
const typeText = (label: string, text: string) => (page: Page) =>
  page.getByLabel(label, { exact: true }).fill(text);
const selectRadio = (name: string) => (page: Page) =>
  page.getByRole("radio", { name }).first().click();
const pickFile = (content: string | Buffer) => (page: Page) => pickBackupFile(page, content);
const scrollTo = (text: string) => (page: Page) =>
  page.getByText(text, { exact: true }).scrollIntoViewIfNeeded();

async function waitUntilDimmed(page: Page) {
  await page.clock.fastForward(6000);
  await getButton(page, "Wake the screen").waitFor();
}

function holdVolumeSwipe(page: Page) {
  const middleY = page.viewportSize()!.height / 2;
  return dragMouse(page, [110, middleY + 30], [110, middleY]);
}

async function setEqualActiveHours(page: Page) {
  await getButton(page, /^End/).click();
  await page.getByLabel("Select time").fill("08:00");
  await getButton(page, "OK").click();
}

const backupFile = readFileSync(path.join(__dirname, "../fixtures/backup-v1.json"));

export const APP_STATES: Record<string, AppState> = {
  "clock-first-run": { scenario: "fresh" },
  "clock-playing": { scenario: "demo", steps: ["Play"] },
  "clock-long-text": { scenario: "demo,long-text", steps: ["Sleep timer", selectRadio("30 min")] },
  "clock-large": { scenario: "demo,large-clock" },
  "clock-date-above": { scenario: "demo,date-above" },
  "clock-dimmed": { scenario: "demo,dimmed", steps: [waitUntilDimmed] },
  "clock-dimmed-warning": { scenario: "demo,dimmed,battery-low", steps: [waitUntilDimmed] },
  "clock-segment-swipe-banner": {
    scenario: "demo,segment-face,notifications-denied",
    steps: [holdVolumeSwipe],
  },
  "clock-brightness-ramp": { scenario: "demo,dimmed,brightness-ramp", steps: [waitUntilDimmed] },
  "clock-brightness-ramp-awake": { scenario: "demo,brightness-ramp" },
  "clock-missed-alarm": { scenario: "demo,missed-alarm" },
  "clock-write-error": { scenario: "demo,write-error" },
  "clock-sleep-timer-dialog": { scenario: "demo", steps: ["Sleep timer"] },
  "clock-skip-dialog": { scenario: "demo", steps: ["Cancel next alarm"] },

  library: { scenario: "demo", steps: [LIBRARY] },
  "library-directory": { scenario: "demo", steps: [LIBRARY, /^Evening chimes/] },
  "library-large": { scenario: "large-library", steps: [LIBRARY, /^All songs/] },
  "library-search-prompt": { scenario: "demo", steps: [LIBRARY, "Search"] },
  "library-search": {
    scenario: "demo",
    steps: [LIBRARY, "Search", typeText("Search titles and artists", "the")],
    hasKeyboard: true,
  },
  "library-no-results": {
    scenario: "demo",
    steps: [LIBRARY, "Search", typeText("Search titles and artists", "xyz")],
  },
  "library-loading": { scenario: "media-loading", steps: [LIBRARY] },
  "library-empty": { scenario: "media-empty", steps: [LIBRARY] },
  "library-denied": { scenario: "media-denied", steps: [LIBRARY] },
  "library-error": { scenario: "media-error", steps: [LIBRARY] },

  alarms: { scenario: "demo", steps: ["Alarms"] },
  "alarms-deleted": { scenario: "demo", steps: ["Alarms", WORK_ALARM, "Delete alarm"] },
  "alarms-empty": { scenario: "fresh", steps: ["Alarms"] },
  "alarms-100": { scenario: "many-alarms", steps: ["Alarms", "Add alarm"] },
  "alarms-warnings": {
    scenario: "demo,long-text,notifications-denied,scheduling-error",
    steps: ["Alarms"],
  },
  "alarms-error": { scenario: "read-error", steps: ["Alarms"] },
  "alarm-edit": { scenario: "demo", steps: ["Alarms", WORK_ALARM] },
  "alarm-edit-end": { scenario: "demo", steps: ["Alarms", WORK_ALARM, scrollTo("Pause until")] },
  "alarm-edit-label-error": {
    scenario: "demo",
    steps: [
      "Alarms",
      "Add alarm",
      typeText("Label", "A label that is longer than forty characters"),
    ],
    hasKeyboard: true,
  },
  "alarm-edit-color-error": {
    scenario: "demo",
    steps: ["Alarms", "Add alarm", selectRadio("Sand"), "Save"],
  },
  "alarm-color-dialog": {
    scenario: "demo",
    steps: ["Alarms", WORK_ALARM, selectRadio("Custom color"), typeText("Color code", "#3A3C93")],
    hasKeyboard: true,
  },
  "alarm-discard-dialog": {
    scenario: "demo",
    steps: ["Alarms", WORK_ALARM, typeText("Label", "Gym"), "Close"],
  },
  "alarm-sound": { scenario: "demo", steps: ["Alarms", WORK_ALARM, /^Sound/] },
  "alarm-sound-search": {
    scenario: "demo",
    steps: [
      "Alarms",
      WORK_ALARM,
      /^Sound/,
      typeText("Search titles and artists", "the"),
      selectRadio("Fog over"),
    ],
  },
  "alarm-ringing": { scenario: "demo,ringing" },
  "alarm-ringing-hold": { scenario: "demo,ringing-hold" },
  "alarm-check": { scenario: "demo,full-screen-denied", steps: ["Alarms", "Alarm check"] },
  "alarm-check-test": { scenario: "demo", steps: ["Alarms", "Alarm check", "Ring a test alarm"] },

  remote: { scenario: "demo,remote", steps: ["Remote"] },
  "remote-pin-dialog": {
    scenario: "demo,remote",
    steps: ["Remote", "Choose PIN", typeText("PIN", "48")],
    hasKeyboard: true,
  },
  "remote-off": { scenario: "demo", steps: ["Remote"] },
  "remote-no-wifi": { scenario: "remote,no-wifi", steps: ["Remote"] },
  "remote-port-in-use": { scenario: "remote,port-in-use", steps: ["Remote"] },
  "remote-blocked": { scenario: "remote,login-blocked", steps: ["Remote"] },

  settings: { scenario: "demo", steps: ["Settings"] },
  "settings-display": {
    scenario: "demo,segment-face",
    steps: [openSection("Display"), scrollTo("Digit color")],
  },
  "settings-dimming": { scenario: "demo", steps: [openSection("Dimming")] },
  "settings-announcements": {
    scenario: "demo,silent-speech",
    steps: [openSection("Announcements")],
  },
  "settings-empty-range": {
    scenario: "demo,silent-speech",
    steps: [openSection("Announcements"), setEqualActiveHours, scrollTo("All day")],
  },
  "settings-no-speech-engine": {
    scenario: "demo,no-speech-engine",
    steps: [openSection("Announcements")],
  },
  "settings-schedules": { scenario: "demo", steps: [openSection("Schedules")] },
  "settings-remote": { scenario: "demo,remote", steps: [openSection("Remote O")] },
  "settings-remote-off": { scenario: "demo", steps: [openSection("Remote O")] },
  "settings-alarm-defaults": { scenario: "demo", steps: [openSection("Alarm defaults")] },
  "settings-alarm-check": { scenario: "demo", steps: [openSection("Alarm check")] },
  "settings-general": { scenario: "demo", steps: [openSection("General")] },
  "settings-reset-dialog": { scenario: "demo", steps: [openSection("General"), /^Reset settings/] },
  "settings-backup": { scenario: "demo", steps: [openSection("Backup")] },
  "settings-restore-dialog": {
    scenario: "demo",
    steps: [openSection("Backup"), pickFile(backupFile)],
  },
  "settings-restore-error": { scenario: "demo", steps: [openSection("Backup"), pickFile("{}")] },
  "settings-about": { scenario: "demo", steps: [openSection("About")] },
  licenses: { scenario: "demo", steps: [openSection("About"), "Open-source licenses"] },
  "license-dialog": {
    scenario: "demo",
    steps: [openSection("About"), "Open-source licenses", /barlow/],
  },
};

export async function runSteps(page: Page, steps: Step[] = []) {
  for (const step of steps) {
    await (typeof step === "function" ? step(page) : getButton(page, step).click());
  }
}
