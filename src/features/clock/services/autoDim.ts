import { atom } from "jotai/vanilla";

import { isClockVisibleAtom, isDimmedAtom } from "../../../atoms/displayAtoms";
import { settingAtoms } from "../../../atoms/settingsAtoms";
import { combineDisposers, type Disposer } from "../../../core/Disposer";
import type { Runtime } from "../../../core/Runtime";
import { Timer } from "../../../core/time/Timer";
import { SECOND_MS } from "../../../models/durations";
import { getSettings } from "../../../services/settings";

const ICON_TIMEOUT_MS = 5 * SECOND_MS;

/** Incremented by each `wakeDisplay` call. */
export const wakeCountAtom = atom(0);

export const areIconsVisibleAtom = atom(true);

/** Acts as a touch on the Clock: ends dimming and a brightness ramp, and shows the icons. */
export function wakeDisplay({ store }: Runtime): void {
  store.set(wakeCountAtom, (wakeCount) => wakeCount + 1);
}

/** Hides the icons and dims the Clock when it has been visible and untouched for their timeouts. */
export function startAutoDim(runtime: Runtime): Disposer {
  const { store, adapters } = runtime;
  const dimTimer = new Timer(adapters.timeSource);
  const iconTimer = new Timer(adapters.timeSource);

  function cancelTimers(): void {
    dimTimer.cancel();
    iconTimer.cancel();
  }

  function restartTimers(): void {
    const { dimEnabled, dimTimeoutSec } = getSettings(runtime);
    cancelTimers();
    store.set(isDimmedAtom, false);
    store.set(areIconsVisibleAtom, true);
    if (!store.get(isClockVisibleAtom)) {
      return;
    }
    iconTimer.start(() => store.set(areIconsVisibleAtom, false), ICON_TIMEOUT_MS);
    if (dimEnabled) {
      dimTimer.start(() => store.set(isDimmedAtom, true), dimTimeoutSec * SECOND_MS);
    }
  }

  return combineDisposers([
    store.sub(wakeCountAtom, restartTimers),
    store.sub(isClockVisibleAtom, restartTimers),
    store.sub(settingAtoms.dimEnabled, restartTimers),
    store.sub(settingAtoms.dimTimeoutSec, restartTimers),
    cancelTimers,
  ]);
}
