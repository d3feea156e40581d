import { atom } from "jotai/vanilla";

import { isRingingAtom } from "../../../atoms/alarmAtoms";
import { isForegroundAtom } from "../../../atoms/deviceAtoms";
import {
  brightnessRampProgressAtom,
  isClockFocusedAtom,
  isDimmedAtom,
} from "../../../atoms/displayAtoms";
import { settingAtoms } from "../../../atoms/settingsAtoms";
import { combineDisposers, type Disposer } from "../../../core/Disposer";
import { catchAndLog } from "../../../core/logging";
import type { Runtime } from "../../../core/Runtime";
import { getScreenBrightness } from "./getScreenBrightness";

const screenBrightnessAtom = atom((get) =>
  getScreenBrightness({
    isRinging: get(isRingingAtom),
    rampProgress: get(brightnessRampProgressAtom),
    isDimmed: get(isDimmedAtom),
    storedBrightness: get(settingAtoms.brightness),
  }),
);

const keepAwakeAtom = atom((get) => get(isClockFocusedAtom) || get(isRingingAtom));

/** Applies brightness and keep-awake on each change, and again on resume for a new activity. */
export function startDisplaySync({ store, adapters: { display } }: Runtime): Disposer {
  function applyBrightness(): void {
    if (store.get(isForegroundAtom)) {
      catchAndLog("setBrightness", display.setBrightness(store.get(screenBrightnessAtom)));
    }
  }

  function applyKeepAwake(): void {
    if (store.get(isForegroundAtom)) {
      catchAndLog("setKeepAwake", display.setKeepAwake(store.get(keepAwakeAtom)));
    }
  }

  applyBrightness();
  return combineDisposers([
    store.sub(screenBrightnessAtom, applyBrightness),
    store.sub(isForegroundAtom, applyBrightness),
    store.sub(keepAwakeAtom, applyKeepAwake),
    store.sub(isForegroundAtom, applyKeepAwake),
  ]);
}
