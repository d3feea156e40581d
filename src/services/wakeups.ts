import { atom } from "jotai/vanilla";

import { combineDisposers, type Disposer } from "../core/Disposer";
import { catchAndLog } from "../core/logging";
import type { Runtime } from "../core/Runtime";
import { Timer } from "../core/time/Timer";
import { emitTick, subscribeToTicks, type TickReason } from "./ticker";

type WakeupOwner =
  "alarm" | "alarmRecovery" | "announcement" | "brightnessSchedule" | "musicStop" | "portal";

const requestedInstantsAtom = atom<Partial<Record<WakeupOwner, number | null>>>({});

/**
 * Requests a tick at `atMs`, also with the screen off or the process dead. It replaces the previous
 * request of `owner`; null withdraws it.
 */
export function requestWakeup({ store }: Runtime, owner: WakeupOwner, atMs: number | null): void {
  const requestedInstants = store.get(requestedInstantsAtom);
  if ((requestedInstants[owner] ?? null) !== atMs) {
    store.set(requestedInstantsAtom, { ...requestedInstants, [owner]: atMs });
  }
}

/** Keeps the device's one wakeup set to the earliest request. */
export function startWakeups(runtime: Runtime): Disposer {
  const { store } = runtime;
  const { backgroundScheduler, timeSource } = runtime.adapters;
  // Android delays a wakeup that is a few seconds away or lacks the exact-alarm permission.
  const processTimer = new Timer(backgroundScheduler);

  function armEarliestRequest(): void {
    const instantsMs = Object.values(store.get(requestedInstantsAtom)).filter(
      (atMs) => atMs !== null,
    );
    if (instantsMs.length === 0) {
      processTimer.cancel();
      catchAndLog("cancelWakeup", backgroundScheduler.cancelWakeup());
      return;
    }
    const earliestMs = Math.ceil(Math.min(...instantsMs));
    processTimer.start(() => emitTick(runtime, "wakeup"), earliestMs - timeSource.getNowMs());
    catchAndLog("scheduleWakeup", backgroundScheduler.scheduleWakeup(earliestMs));
  }

  /** Also re-arms, because a clock change or a reboot invalidates what was armed. */
  function removeElapsedRequests(reason: TickReason): void {
    if (reason === "minute") {
      return;
    }
    const nowMs = timeSource.getNowMs();
    const pendingRequests = Object.entries(store.get(requestedInstantsAtom)).filter(
      ([, atMs]) => atMs !== null && atMs > nowMs,
    );
    store.set(requestedInstantsAtom, Object.fromEntries(pendingRequests));
  }

  return combineDisposers([
    store.sub(requestedInstantsAtom, armEarliestRequest),
    subscribeToTicks(runtime, removeElapsedRequests),
    () => processTimer.cancel(),
  ]);
}
