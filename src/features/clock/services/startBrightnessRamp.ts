import { brightnessRampProgressAtom, isClockVisibleAtom } from "../../../atoms/displayAtoms";
import { combineDisposers, type Disposer } from "../../../core/Disposer";
import type { Runtime } from "../../../core/Runtime";
import { Timer } from "../../../core/time/Timer";
import { MINUTE_MS, SECOND_MS } from "../../../models/durations";
import { subscribeToTicks } from "../../../services/ticker";
import { type Occurrence, pendingOccurrencesAtom } from "../../alarm/services/pendingOccurrences";
import { wakeCountAtom } from "./autoDim";

const STEP_INTERVAL_MS = 5 * SECOND_MS;

interface ActiveRamp {
  alarmMs: number;
  progress: number;
}

/** A snooze has no ramp, and a skipped occurrence is not among `occurrences`. */
function listActiveRamps(occurrences: Occurrence[], nowMs: number): ActiveRamp[] {
  return occurrences.flatMap(({ alarm, atMs, date }) => {
    if (date === null || alarm.brightnessRampDurationMin === null) {
      return [];
    }
    const progress = 1 - (atMs - nowMs) / (alarm.brightnessRampDurationMin * MINUTE_MS);
    return progress >= 0 ? [{ alarmMs: atMs, progress: Math.min(progress, 1) }] : [];
  });
}

/** Keeps `brightnessRampProgressAtom` current while the Clock is visible. */
export function startBrightnessRamp(runtime: Runtime): Disposer {
  const { store, adapters } = runtime;
  const stepTimer = new Timer(adapters.timeSource);
  let cancelledAlarmsMs: number[] = [];

  function listRamps(): ActiveRamp[] {
    return listActiveRamps(store.get(pendingOccurrencesAtom), adapters.timeSource.getNowMs());
  }

  function updateProgress(): void {
    const ramps = listRamps().filter(({ alarmMs }) => !cancelledAlarmsMs.includes(alarmMs));
    if (ramps.length === 0 || !store.get(isClockVisibleAtom)) {
      stepTimer.cancel();
      store.set(brightnessRampProgressAtom, null);
      return;
    }
    stepTimer.start(updateProgress, STEP_INTERVAL_MS);
    store.set(brightnessRampProgressAtom, Math.max(...ramps.map(({ progress }) => progress)));
  }

  function cancelActiveRamps(): void {
    cancelledAlarmsMs = listRamps().map(({ alarmMs }) => alarmMs);
    updateProgress();
  }

  return combineDisposers([
    subscribeToTicks(runtime, updateProgress),
    store.sub(pendingOccurrencesAtom, updateProgress),
    store.sub(isClockVisibleAtom, updateProgress),
    store.sub(wakeCountAtom, cancelActiveRamps),
    () => stepTimer.cancel(),
  ]);
}
