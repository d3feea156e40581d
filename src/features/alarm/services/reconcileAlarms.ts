import { atom } from "jotai/vanilla";

import { alarmFailureAtom, alarmStateAtom, ringingAlarmAtom } from "../../../atoms/alarmAtoms";
import { timeZoneAtom } from "../../../atoms/deviceAtoms";
import { catchAndLog } from "../../../core/logging";
import { clamp } from "../../../core/math";
import type { Runtime } from "../../../core/Runtime";
import { SerialQueue } from "../../../core/SerialQueue";
import { getZonedNow } from "../../../core/time/localTime";
import type { MissedOccurrence } from "../../../models/AlarmState";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "../../../models/durations";
import { loadRecord, saveRecord } from "../../../services/persistence";
import { requestWakeup } from "../../../services/wakeups";
import { advanceAlarms, RING_TIMEOUT_MS } from "./advanceAlarms";
import { createMissedContent, MISSED_NOTIFICATION_ID } from "./alarmNotifications";
import { alarmRecord, patchAlarmState } from "./alarmRecord";
import { armDeliveryPaths } from "./armDeliveryPaths";
import { nextOccurrenceAtom } from "./pendingOccurrences";
import {
  syncAlarmNotification,
  syncAlarmVolume,
  syncFallbackSound,
  syncSound,
} from "./ringOutputs";

const MAX_MISSED_COUNT = 200;
const MIN_READ_RETRY_MS = 5 * SECOND_MS;

/** The delay before a reconcile is repeated if the process died during it or its write failed. */
const RECOVERY_DELAY_MS = MINUTE_MS;

const reconcileQueueAtom = atom(() => new SerialQueue());
const firstReadFailureMsAtom = atom<number | null>(null);

/** The next instant at which an alarm becomes due or times out. */
export const nextTransitionMsAtom = atom((get) => {
  const nextOccurrenceMs = get(nextOccurrenceAtom)?.atMs ?? null;
  const ring = get(ringingAlarmAtom)?.ring;
  return ring
    ? Math.min(ring.startedMs + RING_TIMEOUT_MS, nextOccurrenceMs ?? Infinity)
    : nextOccurrenceMs;
});

/** Waits as long as reads have been failing, which doubles the delay on each retry. */
function scheduleReadRetry(runtime: Runtime): void {
  const nowMs = runtime.adapters.timeSource.getNowMs();
  const firstFailureMs = runtime.store.get(firstReadFailureMsAtom) ?? nowMs;
  runtime.store.set(firstReadFailureMsAtom, firstFailureMs);
  requestWakeup(
    runtime,
    "alarm",
    nowMs + clamp(nowMs - firstFailureMs, MIN_READ_RETRY_MS, HOUR_MS),
  );
}

function advanceState(runtime: Runtime, stoppedInstantsMs: number[]): void {
  const now = getZonedNow(runtime.adapters.timeSource);
  const state = runtime.store.get(alarmStateAtom);
  const { alarms, missedOccurrences } = advanceAlarms(state.alarms, now, stoppedInstantsMs);
  runtime.store.set(timeZoneAtom, now.timeZone);
  patchAlarmState(runtime, {
    alarms,
    missedOccurrences: [...state.missedOccurrences, ...missedOccurrences]
      // An entry this far ahead was recorded while the clock was wrong.
      .filter(({ dueMs }) => dueMs <= now.nowMs + HOUR_MS)
      .slice(-MAX_MISSED_COUNT),
  });
}

async function syncMissedNotification(
  runtime: Runtime,
  previousOccurrences: MissedOccurrence[],
): Promise<void> {
  const { notifier } = runtime.adapters;
  const { missedOccurrences } = runtime.store.get(alarmStateAtom);
  if (missedOccurrences.some((occurrence) => !previousOccurrences.includes(occurrence))) {
    await notifier.displayMissedNotification(
      MISSED_NOTIFICATION_ID,
      createMissedContent(runtime, missedOccurrences),
    );
  } else if (missedOccurrences.length === 0 && previousOccurrences.length > 0) {
    await notifier.cancelNotification(MISSED_NOTIFICATION_ID);
  }
}

/** The sound comes first, and no failure keeps a later output from being tried. */
async function syncOutputs(
  runtime: Runtime,
  previousMissedOccurrences: MissedOccurrence[],
): Promise<void> {
  const alarm = runtime.store.get(ringingAlarmAtom);
  await catchAndLog("syncSound", syncSound(runtime, alarm));
  // Before any write, because the next process does not report a saved occurrence again.
  await catchAndLog(
    "syncMissedNotification",
    syncMissedNotification(runtime, previousMissedOccurrences),
  );
  await catchAndLog(
    "setShowWhenLocked",
    runtime.adapters.display.setShowWhenLocked(alarm !== null),
  );
  await catchAndLog("syncAlarmVolume", syncAlarmVolume(runtime, alarm));
  if (alarm) {
    await catchAndLog("syncAlarmNotification", syncAlarmNotification(runtime, alarm));
  }
}

async function reconcileLoadedAlarms(runtime: Runtime): Promise<void> {
  const { store } = runtime;
  const { fallbackAlarm, timeSource } = runtime.adapters;
  // A kill between saving and arming would leave storage and the delivery paths inconsistent.
  requestWakeup(runtime, "alarmRecovery", timeSource.getNowMs() + RECOVERY_DELAY_MS);
  const stoppedInstantsMs =
    (await catchAndLog("getStoppedInstants", fallbackAlarm.getStoppedInstants())) ?? [];
  const { missedOccurrences } = store.get(alarmStateAtom);

  advanceState(runtime, stoppedInstantsMs);
  await syncOutputs(runtime, missedOccurrences);
  const isSaved = await saveRecord(runtime, alarmRecord);
  if (isSaved && stoppedInstantsMs.length > 0) {
    await catchAndLog(
      "removeStoppedInstants",
      fallbackAlarm.removeStoppedInstants(stoppedInstantsMs),
    );
  }
  const isArmed = await armDeliveryPaths(runtime);
  store.set(alarmFailureAtom, isArmed ? null : "scheduling");
  // After arming, so that the fallback can sound again if the process dies next.
  await catchAndLog("syncFallbackSound", syncFallbackSound(runtime, store.get(ringingAlarmAtom)));
  requestWakeup(runtime, "alarm", store.get(nextTransitionMsAtom));
  if (isSaved) {
    requestWakeup(runtime, "alarmRecovery", null);
  }
}

/**
 * Compares the alarms with the current time: rings what is due, records what was missed, saves the
 * result and re-arms both delivery paths. It is idempotent, and calls are serialized.
 */
export function reconcileAlarms(runtime: Runtime): Promise<void> {
  const { store } = runtime;
  return store.get(reconcileQueueAtom).enqueue(async () => {
    try {
      if (await loadRecord(runtime, alarmRecord)) {
        await reconcileLoadedAlarms(runtime);
      } else {
        store.set(alarmFailureAtom, "read");
        scheduleReadRetry(runtime);
        await syncOutputs(runtime, []);
      }
    } finally {
      // Last, because the foreground service keeps the process alive for the steps above.
      if (!store.get(ringingAlarmAtom)) {
        await catchAndLog("syncAlarmNotification", syncAlarmNotification(runtime, null));
      }
    }
  });
}
