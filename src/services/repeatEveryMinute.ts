import type { Atom } from "jotai/vanilla";

import { isForegroundAtom } from "../atoms/deviceAtoms";
import { combineDisposers, type Disposer } from "../core/Disposer";
import type { Runtime } from "../core/Runtime";
import { Timer } from "../core/time/Timer";
import { MINUTE_MS } from "../models/durations";
import { subscribeToTicks } from "./ticker";

/**
 * Runs `task` on each tick while `conditionAtom` is true. In the background, where the minute timer
 * stops, a native timer takes over. `task` must not reject.
 */
export function repeatEveryMinute(
  runtime: Runtime,
  conditionAtom: Atom<boolean>,
  task: () => Promise<void>,
): Disposer {
  const { store, adapters } = runtime;
  const backgroundTimer = new Timer(adapters.backgroundScheduler);

  function restartBackgroundTimer(): void {
    backgroundTimer.cancel();
    if (store.get(conditionAtom) && !store.get(isForegroundAtom)) {
      backgroundTimer.start(() => {
        restartBackgroundTimer();
        task();
      }, MINUTE_MS);
    }
  }

  restartBackgroundTimer();
  return combineDisposers([
    subscribeToTicks(runtime, async () => {
      if (store.get(conditionAtom)) {
        await task();
      }
    }),
    store.sub(conditionAtom, restartBackgroundTimer),
    store.sub(isForegroundAtom, restartBackgroundTimer),
    () => backgroundTimer.cancel(),
  ]);
}
