import { atom } from "jotai/vanilla";

import {
  firstWeekdayAtom,
  isForegroundAtom,
  localeTagAtom,
  minuteStartMsAtom,
  timeZoneAtom,
} from "../atoms/deviceAtoms";
import { combineDisposers, type Disposer } from "../core/Disposer";
import { Emitter, type Listener } from "../core/Emitter";
import type { SystemEvent } from "../core/platform/adapters/time";
import type { Runtime } from "../core/Runtime";
import { Timer } from "../core/time/Timer";
import { floorToMinute, MINUTE_MS } from "../models/durations";

/** A tick tells every service to compare its state with the current time. */
export type TickReason = "minute" | "resume" | SystemEvent;

const tickEmitterAtom = atom(() => new Emitter<TickReason>());

export function subscribeToTicks({ store }: Runtime, listener: Listener<TickReason>): Disposer {
  return store.get(tickEmitterAtom).subscribe(listener);
}

export function refreshClock({ store, adapters: { timeSource } }: Runtime): void {
  store.set(timeZoneAtom, timeSource.getTimeZone());
  store.set(minuteStartMsAtom, floorToMinute(timeSource.getNowMs()));
}

function refreshLocale({ store, adapters: { localization } }: Runtime): void {
  store.set(localeTagAtom, localization.getLocaleTag());
  store.set(firstWeekdayAtom, localization.getFirstWeekday());
}

/** Resolves when every tick listener has settled. */
export function emitTick(runtime: Runtime, reason: TickReason): Promise<void> {
  refreshClock(runtime);
  return runtime.store.get(tickEmitterAtom).emit(reason);
}

/** Emits a tick on each minute boundary, on resume and on each system event. */
export function startTicker(runtime: Runtime): Disposer {
  const { appLifecycle, backgroundScheduler, timeSource } = runtime.adapters;
  const minuteTimer = new Timer(timeSource);

  function alignMinuteTimer(): void {
    const nextMinuteMs = runtime.store.get(minuteStartMsAtom) + MINUTE_MS;
    minuteTimer.start(() => emitTick(runtime, "minute"), nextMinuteMs - timeSource.getNowMs());
  }

  async function handleLifecycleChange(isForeground: boolean): Promise<void> {
    runtime.store.set(isForegroundAtom, isForeground);
    if (isForeground) {
      refreshLocale(runtime);
      await emitTick(runtime, "resume");
    }
  }

  runtime.store.set(isForegroundAtom, appLifecycle.isForeground());
  refreshClock(runtime);
  refreshLocale(runtime);
  alignMinuteTimer();
  return combineDisposers([
    subscribeToTicks(runtime, alignMinuteTimer),
    appLifecycle.subscribe(handleLifecycleChange),
    backgroundScheduler.subscribe((event) => emitTick(runtime, event)),
    () => minuteTimer.cancel(),
  ]);
}
