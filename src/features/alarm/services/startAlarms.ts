import { atom } from "jotai/vanilla";

import { alarmFailureAtom, isRingingAtom, ringingAlarmAtom } from "../../../atoms/alarmAtoms";
import { combineDisposers, type Disposer } from "../../../core/Disposer";
import type { NotifierEvent } from "../../../core/platform/adapters/alarm";
import type { Runtime } from "../../../core/Runtime";
import { subscribeToTicks, type TickReason } from "../../../services/ticker";
import { dismissAlarm, DOUBLE_TAP_TIMEOUT_MS, snoozeAlarm } from "./alarmCommands";
import { refreshAlarmDiagnostics } from "./alarmDiagnostics";
import { getNotificationId } from "./alarmNotifications";
import { invalidateTriggers } from "./armDeliveryPaths";
import { nextTransitionMsAtom, reconcileAlarms } from "./reconcileAlarms";
import { serviceNotificationIdAtom } from "./ringOutputs";

const lastPressElapsedMsAtom = atom(-Infinity);

function waitUntilNotRinging({ store }: Runtime): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = store.sub(isRingingAtom, () => {
      unsubscribe();
      resolve();
    });
  });
}

/** Lasts while an alarm rings. The last `reconcileAlarms` call stops the foreground service. */
async function runForegroundService(runtime: Runtime, notificationId: string): Promise<void> {
  runtime.store.set(serviceNotificationIdAtom, notificationId);
  await reconcileAlarms(runtime);
  while (runtime.store.get(isRingingAtom)) {
    await waitUntilNotRinging(runtime);
    await reconcileAlarms(runtime);
  }
}

async function handleNotifierEvent(
  runtime: Runtime,
  { type, notificationId }: NotifierEvent,
): Promise<void> {
  if (type === "serviceStarted") {
    await runForegroundService(runtime, notificationId);
    return;
  }
  const pressElapsedMs = runtime.adapters.timeSource.getElapsedMs();
  await reconcileAlarms(runtime);
  const alarm = runtime.store.get(ringingAlarmAtom);
  const isDoubleTap =
    pressElapsedMs - runtime.store.get(lastPressElapsedMsAtom) < DOUBLE_TAP_TIMEOUT_MS;
  if (alarm && getNotificationId(alarm.ring.dueMs) === notificationId && !isDoubleTap) {
    runtime.store.set(lastPressElapsedMsAtom, pressElapsedMs);
    await (type === "snoozePressed" ? snoozeAlarm(runtime) : dismissAlarm(runtime));
  }
}

/** An idle minute does no alarm work. While ringing or after a failure, each minute is a retry. */
function needsReconcile({ store, adapters }: Runtime): boolean {
  const isDue = (store.get(nextTransitionMsAtom) ?? Infinity) <= adapters.timeSource.getNowMs();
  return isDue || store.get(isRingingAtom) || store.get(alarmFailureAtom) !== null;
}

async function handleTick(runtime: Runtime, reason: TickReason): Promise<void> {
  if (reason !== "minute" && reason !== "wakeup") {
    // Android drops exact alarms without notice, for example when their permission is revoked.
    invalidateTriggers(runtime);
  }
  if (reason !== "minute" || needsReconcile(runtime)) {
    await reconcileAlarms(runtime);
  }
  await refreshAlarmDiagnostics(runtime);
}

export function startAlarms(runtime: Runtime): Disposer {
  reconcileAlarms(runtime);
  refreshAlarmDiagnostics(runtime);
  return combineDisposers([
    runtime.adapters.notifier.subscribe((event) => handleNotifierEvent(runtime, event)),
    runtime.adapters.deviceStatus.subscribeToPowerChanges(() => refreshAlarmDiagnostics(runtime)),
    subscribeToTicks(runtime, (reason) => handleTick(runtime, reason)),
  ]);
}
