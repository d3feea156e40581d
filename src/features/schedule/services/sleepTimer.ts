import { currentTrackAtom, sleepTimerAtom } from "../../../atoms/playerAtoms";
import type { Runtime } from "../../../core/Runtime";
import { MINUTE_MS } from "../../../models/durations";
import { getPositionMs } from "../../player/services/playbackPosition";

export function startSleepTimer({ store, adapters }: Runtime, durationMin: number): void {
  const endElapsedMs = adapters.timeSource.getElapsedMs() + durationMin * MINUTE_MS;
  store.set(sleepTimerAtom, { type: "duration", durationMin, endElapsedMs });
}

export function startTrackEndTimer({ store }: Runtime): void {
  store.set(sleepTimerAtom, { type: "trackEnd" });
}

export function cancelSleepTimer({ store }: Runtime): void {
  store.set(sleepTimerAtom, null);
}

/** Returns null if no timer runs, or if it waits for the end of a track of unknown length. */
export function getSleepTimerRemainingMs(runtime: Runtime): number | null {
  const sleepTimer = runtime.store.get(sleepTimerAtom);
  if (sleepTimer?.type === "duration") {
    return Math.max(
      0,
      Math.ceil(sleepTimer.endElapsedMs - runtime.adapters.timeSource.getElapsedMs()),
    );
  }
  const durationMs = runtime.store.get(currentTrackAtom)?.durationMs;
  return sleepTimer && durationMs ? durationMs - getPositionMs(runtime) : null;
}
