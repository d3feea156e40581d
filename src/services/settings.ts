import { atom } from "jotai/vanilla";

import { userSettingsAtom } from "../atoms/settingsAtoms";
import { catchAndLog } from "../core/logging";
import { clamp } from "../core/math";
import { generatePin } from "../core/random";
import type { Runtime } from "../core/Runtime";
import { assertReadableContrast } from "../models/Color";
import {
  INITIAL_SETTINGS,
  SETTING_RANGES,
  type Settings,
  settingsPatchSchema,
  settingsSchema,
} from "../models/Settings";
import { pickValidFields, validateInput } from "../models/validation";
import { isRecordLoaded, loadRecord, saveRecord, type StoredRecord } from "./persistence";

/** Changes made while the stored record was unreadable. They take precedence once it is read. */
const pendingPatchAtom = atom<Partial<Settings>>({});

export const settingsRecord: StoredRecord = {
  key: "settings",
  formatVersion: 1,
  applyData(runtime, data) {
    const storedSettings = pickValidFields(settingsSchema.entries, data);
    // The device's volume is the source of truth, so that loading never changes it.
    const { volume } = getSettings(runtime);
    applySettings(runtime, { ...storedSettings, ...runtime.store.get(pendingPatchAtom), volume });
    runtime.store.set(pendingPatchAtom, {});
  },
  getData: getSettings,
};

export function getSettings({ store }: Runtime): Settings {
  return store.get(userSettingsAtom);
}

/** Applies a valid `patch` without writing it, for the intermediate values of a drag. */
export function applySettings({ store }: Runtime, patch: Partial<Settings>): void {
  store.set(userSettingsAtom, (settings) => ({ ...settings, ...patch }));
}

/** Validates, applies and saves `patch`. Rejects with a `ValidationError` and changes nothing. */
export async function patchSettings(runtime: Runtime, patch: Partial<Settings>): Promise<void> {
  validateInput(settingsPatchSchema, patch);
  if (patch.defaultOverlayBg || patch.defaultOverlayFg) {
    const { defaultOverlayBg, defaultOverlayFg } = { ...getSettings(runtime), ...patch };
    assertReadableContrast("defaultOverlayFg", defaultOverlayFg, defaultOverlayBg);
  }
  if (!isRecordLoaded(runtime, settingsRecord)) {
    runtime.store.set(pendingPatchAtom, (pendingPatch) => ({ ...pendingPatch, ...patch }));
  }
  applySettings(runtime, patch);
  await saveRecord(runtime, settingsRecord);
}

async function createFreshSettings({ adapters }: Runtime): Promise<Settings> {
  const [volume, brightness] = await Promise.all([
    catchAndLog("getVolume", adapters.volumeControl.getVolume("music")),
    catchAndLog("getSystemBrightness", adapters.display.getSystemBrightness()),
  ]);
  const { min, max } = SETTING_RANGES.brightness;
  return {
    ...INITIAL_SETTINGS,
    use24h: adapters.localization.uses24HourClock(),
    remotePin: generatePin(adapters.randomSource),
    volume: volume ?? INITIAL_SETTINGS.volume,
    brightness: clamp(brightness ?? INITIAL_SETTINGS.brightness, min, max),
  };
}

/** Applies the stored settings over those of a fresh install. */
export async function initializeSettings(runtime: Runtime): Promise<void> {
  applySettings(runtime, await createFreshSettings(runtime));
  if (await loadRecord(runtime, settingsRecord)) {
    // Stores what a fresh install took from the device. The first frame does not wait for it.
    saveRecord(runtime, settingsRecord);
  }
}

export async function resetSettings(runtime: Runtime): Promise<void> {
  await patchSettings(runtime, await createFreshSettings(runtime));
}
