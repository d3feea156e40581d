import { atom } from "jotai/vanilla";

import { alarmStateAtom, ringingAlarmAtom } from "../../../atoms/alarmAtoms";
import { catchAndLog, logError } from "../../../core/logging";
import type { Runtime } from "../../../core/Runtime";
import { getZonedNow } from "../../../core/time/localTime";
import { DAY_MS, SECOND_MS } from "../../../models/durations";
import { createAlarmContent, getNotificationId } from "./alarmNotifications";
import { listOccurrences, type Occurrence } from "./pendingOccurrences";
import { isPlayerStarted } from "./ringOutputs";

const FALLBACK_HORIZON_MS = 14 * DAY_MS;

/** Each delivery schedules further triggers, so a few are enough to survive dropped ones. */
const MAX_TRIGGER_COUNT = 8;

/** A trigger can be in the past by the time it is validated. The wakeup covers a closer instant. */
const MIN_TRIGGER_LEAD_MS = SECOND_MS;

/**
 * The content that this process has scheduled, by notification id. It starts empty, so a new
 * process schedules every trigger again: a force stop cancels triggers that are still listed.
 */
const scheduledContentAtom = atom(() => new Map<string, string>());

/** Makes the next `armDeliveryPaths` call schedule every trigger again. */
export function invalidateTriggers({ store }: Runtime): void {
  store.get(scheduledContentAtom).clear();
}

async function scheduleTriggers(runtime: Runtime, occurrences: Occurrence[]): Promise<void> {
  const { notifier, timeSource } = runtime.adapters;
  const scheduledContent = runtime.store.get(scheduledContentAtom);
  for (const { alarm, atMs } of occurrences) {
    const id = getNotificationId(atMs);
    const content = createAlarmContent(runtime, alarm);
    const contentText = JSON.stringify(content);
    if (
      scheduledContent.get(id) !== contentText &&
      atMs - timeSource.getNowMs() > MIN_TRIGGER_LEAD_MS
    ) {
      await notifier.scheduleNotification(id, atMs, content);
      scheduledContent.set(id, contentText);
    }
  }
}

async function cancelOtherTriggers(
  { store, adapters }: Runtime,
  instantsMs: number[],
): Promise<void> {
  const scheduledContent = store.get(scheduledContentAtom);
  const expectedIds = new Set(instantsMs.map(getNotificationId));
  const scheduledIds = await adapters.notifier.listScheduledNotificationIds();
  for (const id of scheduledContent.keys()) {
    if (!expectedIds.has(id) || !scheduledIds.includes(id)) {
      scheduledContent.delete(id);
    }
  }
  const obsoleteIds = scheduledIds.filter((id) => !expectedIds.has(id));
  await Promise.all(obsoleteIds.map((id) => adapters.notifier.cancelNotification(id)));
}

/** Arms the primary and the fallback path independently. Resolves to whether both succeeded. */
export async function armDeliveryPaths(runtime: Runtime): Promise<boolean> {
  const { store, adapters } = runtime;
  const { alarms } = store.get(alarmStateAtom);
  const { nowMs, timeZone } = getZonedNow(adapters.timeSource);
  const occurrences = listOccurrences(alarms, timeZone, nowMs + FALLBACK_HORIZON_MS).filter(
    ({ atMs }, index, all) => atMs !== all[index - 1]?.atMs,
  );
  const triggerOccurrences = occurrences.slice(0, MAX_TRIGGER_COUNT);
  const triggerInstantsMs = triggerOccurrences.map(({ atMs }) => atMs);
  const fallbackInstantsMs = occurrences.map(({ atMs }) => atMs);
  const ringingAlarm = store.get(ringingAlarmAtom);
  if (ringingAlarm) {
    const { dueMs, startedMs } = ringingAlarm.ring;
    // Its trigger may be just about to fire.
    triggerInstantsMs.unshift(dueMs);
    // A crash in mid-ring must end in sound. The fallback sounds an instant once and may have
    // sounded `startedMs` already, so it gets a new instant when the player has taken over.
    fallbackInstantsMs.unshift(isPlayerStarted(runtime, ringingAlarm) ? nowMs : startedMs);
  }

  // An obsolete trigger is harmless: its delivery finds nothing due.
  await catchAndLog("cancelOtherTriggers", cancelOtherTriggers(runtime, triggerInstantsMs));
  const results = await Promise.allSettled([
    adapters.fallbackAlarm.setInstants(fallbackInstantsMs),
    scheduleTriggers(runtime, triggerOccurrences),
  ]);
  const failures = results.filter((result) => result.status === "rejected");
  failures.forEach(({ reason }) => logError("Arming a delivery path", reason));
  return failures.length === 0;
}
