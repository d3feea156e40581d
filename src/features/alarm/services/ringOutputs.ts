import { atom } from "jotai/vanilla";

import { alarmStateAtom } from "../../../atoms/alarmAtoms";
import type { Runtime } from "../../../core/Runtime";
import type { SoundingAlarm } from "../../../models/AlarmState";
import { SECOND_MS } from "../../../models/durations";
import { saveRecord } from "../../../services/persistence";
import { RING_TIMEOUT_MS } from "./advanceAlarms";
import { createAlarmContent, getNotificationId } from "./alarmNotifications";
import { alarmRecord, patchAlarmState } from "./alarmRecord";

// Each function makes one output of the device match the sounding alarm, or its absence.

const GAIN_RAMP_DURATION_MS = 30 * SECOND_MS;
const HARD_STOP_MS = RING_TIMEOUT_MS + 15 * SECOND_MS;

/** The alarm stream's volume during a ring if the user has set it to zero. */
const UNMUTED_VOLUME = 0.5;

const soundingRingKeyAtom = atom<string | null>(null);
const hardStopElapsedMsAtom = atom(0);
const displayedRingKeyAtom = atom<string | null>(null);

/** The notification that holds the foreground service. */
export const serviceNotificationIdAtom = atom<string | null>(null);

function getRingKey(alarm: SoundingAlarm | null): string | null {
  return alarm && `${alarm.id} ${alarm.ring.startedMs}`;
}

/** Setting the clock back moves the timeout of `alarm`, but not the player's hard stop. */
function outlastsHardStop({ store, adapters }: Runtime, alarm: SoundingAlarm): boolean {
  const remainingMs = alarm.ring.startedMs + RING_TIMEOUT_MS - adapters.timeSource.getNowMs();
  return adapters.timeSource.getElapsedMs() + remainingMs > store.get(hardStopElapsedMsAtom);
}

export async function syncSound(runtime: Runtime, alarm: SoundingAlarm | null): Promise<void> {
  const { store, adapters } = runtime;
  const ringKey = getRingKey(alarm);
  const needsRestart = alarm !== null && outlastsHardStop(runtime, alarm);
  if (ringKey === store.get(soundingRingKeyAtom) && !needsRestart) {
    return;
  }
  if (!alarm) {
    await adapters.alarmPlayer.stopRinging();
    store.set(soundingRingKeyAtom, null);
    return;
  }
  await adapters.alarmPlayer.startRinging({
    soundUri: alarm.soundUri,
    rampDurationMs: alarm.fullVolume ? 0 : GAIN_RAMP_DURATION_MS,
    vibrate: alarm.vibrate,
    hardStopMs: HARD_STOP_MS,
  });
  store.set(soundingRingKeyAtom, ringKey);
  store.set(hardStopElapsedMsAtom, adapters.timeSource.getElapsedMs() + HARD_STOP_MS);
}

export function isPlayerStarted({ store }: Runtime, alarm: SoundingAlarm): boolean {
  return store.get(soundingRingKeyAtom) === getRingKey(alarm);
}

/** The fallback keeps sounding only for an `alarm` that the player could not start. */
export async function syncFallbackSound(
  runtime: Runtime,
  alarm: SoundingAlarm | null,
): Promise<void> {
  if (!alarm || isPlayerStarted(runtime, alarm)) {
    await runtime.adapters.fallbackAlarm.cancelNotification();
  }
}

function getRingVolume({ fullVolume }: SoundingAlarm, priorVolume: number): number {
  if (fullVolume) {
    return 1;
  }
  return priorVolume === 0 ? UNMUTED_VOLUME : priorVolume;
}

export async function syncAlarmVolume(
  runtime: Runtime,
  alarm: SoundingAlarm | null,
): Promise<void> {
  const { volumeControl } = runtime.adapters;
  const { priorAlarmVolume } = runtime.store.get(alarmStateAtom);
  if (!alarm) {
    if (priorAlarmVolume !== null) {
      await volumeControl.setVolume("alarm", priorAlarmVolume);
      patchAlarmState(runtime, { priorAlarmVolume: null });
    }
    return;
  }
  const currentVolume = await volumeControl.getVolume("alarm");
  const priorVolume = priorAlarmVolume ?? currentVolume;
  const ringVolume = getRingVolume(alarm, priorVolume);
  if (ringVolume !== currentVolume) {
    // Saved before the change, so that the next start restores it after a crash.
    patchAlarmState(runtime, { priorAlarmVolume: priorVolume });
    await saveRecord(runtime, alarmRecord);
    await volumeControl.setVolume("alarm", ringVolume);
  }
}

export async function syncAlarmNotification(
  runtime: Runtime,
  alarm: SoundingAlarm | null,
): Promise<void> {
  const { store, adapters } = runtime;
  const expectedId = alarm && getNotificationId(alarm.ring.dueMs);
  const serviceId = store.get(serviceNotificationIdAtom);
  if (serviceId !== null && serviceId !== expectedId) {
    // The running service would drop a notification with another id.
    store.set(serviceNotificationIdAtom, null);
    store.set(displayedRingKeyAtom, null);
    await adapters.notifier.stopAlarmNotification();
  }
  if (alarm && expectedId && store.get(displayedRingKeyAtom) !== getRingKey(alarm)) {
    store.set(serviceNotificationIdAtom, expectedId);
    await adapters.notifier.displayAlarmNotification(
      expectedId,
      createAlarmContent(runtime, alarm),
    );
    store.set(displayedRingKeyAtom, getRingKey(alarm));
  }
}
