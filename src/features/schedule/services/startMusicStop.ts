import {
  fadeGainAtom,
  isPlayingAtom,
  positionSampleAtom,
  sleepTimerAtom,
} from "../../../atoms/playerAtoms";
import { settingAtoms } from "../../../atoms/settingsAtoms";
import { combineDisposers, type Disposer } from "../../../core/Disposer";
import type { Runtime } from "../../../core/Runtime";
import { getNextDailyInstantMs, getZonedNow } from "../../../core/time/localTime";
import { Timer } from "../../../core/time/Timer";
import { SECOND_MS } from "../../../models/durations";
import { getSettings } from "../../../services/settings";
import { subscribeToTicks } from "../../../services/ticker";
import { requestWakeup } from "../../../services/wakeups";
import { pausePlayback } from "../../player/services/playerCommands";
import { cancelSleepTimer, getSleepTimerRemainingMs } from "./sleepTimer";

const FADE_DURATION_MS = 30 * SECOND_MS;
const FADE_STEP_MS = 500;

/** Returns Infinity if the schedule is off or nothing plays. */
function getNextScheduledStopMs(runtime: Runtime): number {
  const { musicStopTime } = getSettings(runtime);
  if (musicStopTime === null || !runtime.store.get(isPlayingAtom)) {
    return Infinity;
  }
  const { nowMs, timeZone } = getZonedNow(runtime.adapters.timeSource);
  return getNextDailyInstantMs(musicStopTime, nowMs, timeZone);
}

/** Fades and pauses the music for the sleep timer and for `musicStopTime`. */
export function startMusicStop(runtime: Runtime): Disposer {
  const { store } = runtime;
  const { backgroundScheduler, timeSource } = runtime.adapters;
  const fadeTimer = new Timer(backgroundScheduler);
  // Computed when playback starts, so that a stop that has passed never affects later music.
  let scheduledStopMs = Infinity;

  /** A timer that waits for the end of the track is ended by the player. */
  function isStopDue(): boolean {
    const hasDurationTimer = store.get(sleepTimerAtom)?.type === "duration";
    const isTimerDue = hasDurationTimer && getSleepTimerRemainingMs(runtime) === 0;
    return isTimerDue || timeSource.getNowMs() >= scheduledStopMs;
  }

  function updateFade(): void {
    const nowMs = timeSource.getNowMs();
    const remainingMs = Math.max(
      0,
      Math.min(getSleepTimerRemainingMs(runtime) ?? Infinity, scheduledStopMs - nowMs),
    );
    const isFading = store.get(isPlayingAtom) && remainingMs <= FADE_DURATION_MS;
    store.set(fadeGainAtom, isFading ? remainingMs / FADE_DURATION_MS : 1);
    fadeTimer.cancel();
    if ((isFading && remainingMs > 0) || isStopDue()) {
      fadeTimer.start(stopIfDue, Math.min(FADE_STEP_MS, remainingMs));
    }
    const delayMs = remainingMs > FADE_DURATION_MS ? remainingMs - FADE_DURATION_MS : remainingMs;
    const isCountingDown =
      store.get(isPlayingAtom) || store.get(sleepTimerAtom)?.type === "duration";
    const needsWakeup = isCountingDown && delayMs > 0 && Number.isFinite(delayMs);
    requestWakeup(runtime, "musicStop", needsWakeup ? nowMs + delayMs : null);
  }

  async function stopIfDue(): Promise<void> {
    if (isStopDue()) {
      await pausePlayback(runtime);
      cancelSleepTimer(runtime);
    }
    updateFade();
  }

  function rescheduleStop(): void {
    scheduledStopMs = getNextScheduledStopMs(runtime);
    updateFade();
  }

  return combineDisposers([
    subscribeToTicks(runtime, (reason) => {
      if (reason === "clockChange" || reason === "timeZoneChange") {
        rescheduleStop();
      }
      return stopIfDue();
    }),
    store.sub(isPlayingAtom, rescheduleStop),
    store.sub(settingAtoms.musicStopTime, rescheduleStop),
    store.sub(sleepTimerAtom, updateFade),
    store.sub(positionSampleAtom, updateFade),
    () => fadeTimer.cancel(),
  ]);
}
