import { isRingingAtom } from "../../../atoms/alarmAtoms";
import { localDateTimeAtom, minuteStartMsAtom } from "../../../atoms/deviceAtoms";
import { isPlayingAtom } from "../../../atoms/playerAtoms";
import { settingAtoms } from "../../../atoms/settingsAtoms";
import { combineDisposers, type Disposer } from "../../../core/Disposer";
import type { Runtime } from "../../../core/Runtime";
import { getLocalDateTime, getZonedNow } from "../../../core/time/localTime";
import { floorToMinute, HOUR_MS, MINUTE_MS } from "../../../models/durations";
import { isInTimeRange, parseTimeOfDay } from "../../../models/TimeOfDay";
import { getSettings } from "../../../services/settings";
import { subscribeToTicks } from "../../../services/ticker";
import { requestWakeup } from "../../../services/wakeups";
import { nextOccurrenceAtom } from "../../alarm/services/pendingOccurrences";
import { speakCurrentTime, stopSpeaking } from "./speech";

function isAnnouncementAllowed(runtime: Runtime, time: string, minuteEndMs: number): boolean {
  const { store } = runtime;
  const { announceEnabled, announceStart, announceEnd, muteAnnounceWhilePlaying } =
    getSettings(runtime);
  const isAlarmDue = (store.get(nextOccurrenceAtom)?.atMs ?? Infinity) < minuteEndMs;
  return (
    announceEnabled &&
    isInTimeRange(time, announceStart, announceEnd) &&
    !store.get(isRingingAtom) &&
    !isAlarmDue &&
    !(muteAnnounceWhilePlaying && store.get(isPlayingAtom))
  );
}

function requestNextHourWakeup(runtime: Runtime): void {
  if (!getSettings(runtime).announceEnabled) {
    requestWakeup(runtime, "announcement", null);
    return;
  }
  const { nowMs, timeZone } = getZonedNow(runtime.adapters.timeSource);
  const { minute } = parseTimeOfDay(getLocalDateTime(nowMs, timeZone).time);
  requestWakeup(runtime, "announcement", floorToMinute(nowMs) + HOUR_MS - minute * MINUTE_MS);
}

/** Speaks the time on the first tick of each local hour's first minute. */
export function startAnnouncements(runtime: Runtime): Disposer {
  const { store } = runtime;
  let handledMinuteStartMs: number | null = null;

  async function announceHour(): Promise<void> {
    const minuteStartMs = store.get(minuteStartMsAtom);
    const { time } = store.get(localDateTimeAtom);
    if (parseTimeOfDay(time).minute !== 0 || handledMinuteStartMs === minuteStartMs) {
      return;
    }
    handledMinuteStartMs = minuteStartMs;
    const minuteEndMs = minuteStartMs + MINUTE_MS;
    if (isAnnouncementAllowed(runtime, time, minuteEndMs)) {
      await speakCurrentTime(runtime, minuteEndMs);
    }
  }

  requestNextHourWakeup(runtime);
  return combineDisposers([
    subscribeToTicks(runtime, () => requestNextHourWakeup(runtime)),
    subscribeToTicks(runtime, announceHour),
    store.sub(settingAtoms.announceEnabled, () => requestNextHourWakeup(runtime)),
    store.sub(isRingingAtom, () => stopSpeaking(runtime)),
  ]);
}
