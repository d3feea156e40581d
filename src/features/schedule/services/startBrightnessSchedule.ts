import { atom } from "jotai/vanilla";
import * as v from "valibot";

import { settingAtoms } from "../../../atoms/settingsAtoms";
import { combineDisposers, type Disposer } from "../../../core/Disposer";
import type { Runtime } from "../../../core/Runtime";
import {
  getInstantMs,
  getLastElapsedDate,
  getNextDailyInstantMs,
  getZonedNow,
  type ZonedInstant,
} from "../../../core/time/localTime";
import { HOUR_MS } from "../../../models/durations";
import type { Settings } from "../../../models/Settings";
import {
  createAtomRecord,
  isRecordLoaded,
  loadRecord,
  saveRecord,
} from "../../../services/persistence";
import { getSettings, patchSettings, settingsRecord } from "../../../services/settings";
import { subscribeToTicks } from "../../../services/ticker";
import { requestWakeup } from "../../../services/wakeups";

interface BrightnessEvent {
  time: string;
  levelPct: number;
}

const handledEventSchema = v.object({
  /** The schedule's times when the event was handled. */
  scheduleTimes: v.string(),
  /** The event's local date and time, or null if both schedules were off. */
  localDateTime: v.nullable(v.pipe(v.string(), v.isoDateTime())),
});

/** The latest event that needs no action. It lets a manual change hold across a restart. */
const handledEventAtom = atom<v.InferOutput<typeof handledEventSchema> | null>(null);

const handledEventRecord = createAtomRecord(
  { key: "brightnessSchedule", formatVersion: 1 },
  handledEventAtom,
  handledEventSchema,
);

function listEvents(settings: Settings): BrightnessEvent[] {
  return [
    { time: settings.nightDimTime, levelPct: settings.nightDimLevel },
    { time: settings.morningBrightTime, levelPct: settings.morningBrightLevel },
  ].flatMap(({ time, levelPct }) => (time === null ? [] : [{ time, levelPct }]));
}

function findLatestEvent(
  events: BrightnessEvent[],
  { nowMs, timeZone }: ZonedInstant,
): { localDateTime: string; levelPct: number } | undefined {
  const elapsedEvents = events.map(({ time, levelPct }) => {
    const date = getLastElapsedDate(time, nowMs, timeZone);
    return { localDateTime: `${date}T${time}`, levelPct, atMs: getInstantMs(date, time, timeZone) };
  });
  return elapsedEvents.sort((first, second) => second.atMs - first.atMs)[0];
}

/** Whether the local time has moved back a little across the event at `localDateTime`. */
function isShortlyAhead(localDateTime: string | null, { nowMs, timeZone }: ZonedInstant): boolean {
  if (localDateTime === null) {
    return false;
  }
  const [date, time] = localDateTime.split("T");
  const aheadMs = getInstantMs(date, time, timeZone) - nowMs;
  return aheadMs > 0 && aheadMs <= HOUR_MS;
}

async function applyLatestEvent(runtime: Runtime): Promise<void> {
  if (
    !(await loadRecord(runtime, handledEventRecord)) ||
    !isRecordLoaded(runtime, settingsRecord)
  ) {
    return;
  }
  const settings = getSettings(runtime);
  const now = getZonedNow(runtime.adapters.timeSource);
  const latestEvent = findLatestEvent(listEvents(settings), now);
  const scheduleTimes = `${settings.nightDimTime} ${settings.morningBrightTime}`;
  const handledEvent = runtime.store.get(handledEventAtom);
  const isSameSchedule = handledEvent?.scheduleTimes === scheduleTimes;
  if (isSameSchedule && isShortlyAhead(handledEvent.localDateTime, now)) {
    return;
  }
  const localDateTime = latestEvent?.localDateTime ?? null;
  runtime.store.set(handledEventAtom, { scheduleTimes, localDateTime });

  // A schedule that has just been edited starts with its next event, not with its last one.
  if (latestEvent && isSameSchedule && handledEvent.localDateTime !== localDateTime) {
    await patchSettings(runtime, { brightness: latestEvent.levelPct / 100 });
  }
  await saveRecord(runtime, handledEventRecord);
}

function requestNextEventWakeup(runtime: Runtime): void {
  const { nowMs, timeZone } = getZonedNow(runtime.adapters.timeSource);
  const instantsMs = listEvents(getSettings(runtime)).map(({ time }) =>
    getNextDailyInstantMs(time, nowMs, timeZone),
  );
  requestWakeup(
    runtime,
    "brightnessSchedule",
    instantsMs.length > 0 ? Math.min(...instantsMs) : null,
  );
}

/** Sets the stored brightness once per night dim and morning brighten event. */
export function startBrightnessSchedule(runtime: Runtime): Disposer {
  function updateSchedule(): Promise<void> {
    requestNextEventWakeup(runtime);
    return applyLatestEvent(runtime);
  }

  updateSchedule();
  return combineDisposers([
    subscribeToTicks(runtime, updateSchedule),
    runtime.store.sub(settingAtoms.nightDimTime, updateSchedule),
    runtime.store.sub(settingAtoms.morningBrightTime, updateSchedule),
  ]);
}
