import { atom } from "jotai/vanilla";

import { ringingAlarmAtom } from "../../../atoms/alarmAtoms";
import { firstWeekdayAtom, localDateTimeAtom, timeZoneAtom } from "../../../atoms/deviceAtoms";
import { currentTrackAtom, isPlayingAtom, sleepTimerAtom } from "../../../atoms/playerAtoms";
import type { Runtime } from "../../../core/Runtime";
import { getLocalDateTime } from "../../../core/time/localTime";
import type {
  NextAlarmStatus,
  RingingAlarmStatus,
  StatusResponse,
} from "../../../models/PortalApi";
import { getSettings } from "../../../services/settings";
import { refreshClock } from "../../../services/ticker";
import { nextOccurrenceAtom } from "../../alarm/services/pendingOccurrences";
import { getPositionMs } from "../../player/services/playbackPosition";
import { getSleepTimerRemainingMs } from "../../schedule/services/sleepTimer";

const ringingAlarmStatusAtom = atom((get): RingingAlarmStatus | null => {
  const alarm = get(ringingAlarmAtom);
  if (!alarm) {
    return null;
  }
  const { id, time, label, snoozeMin, overlayBg, overlayFg } = alarm;
  return { id, time, label, snoozeMin, overlayBg, overlayFg };
});

const nextAlarmStatusAtom = atom((get): NextAlarmStatus | null => {
  const occurrence = get(nextOccurrenceAtom);
  if (!occurrence) {
    return null;
  }
  const { alarm, atMs, date } = occurrence;
  const { time } = getLocalDateTime(atMs, get(timeZoneAtom));
  return { id: alarm.id, time, label: alarm.label, atMs, snoozed: date === null };
});

export function getStatus(runtime: Runtime): StatusResponse {
  const { store } = runtime;
  const { use24h, playbackMode, volume, brightness } = getSettings(runtime);
  const sleepTimer = store.get(sleepTimerAtom);
  // In the background no minute timer keeps the clock's atoms current.
  refreshClock(runtime);
  return {
    time: store.get(localDateTimeAtom).time,
    nowMs: runtime.adapters.timeSource.getNowMs(),
    timeZone: store.get(timeZoneAtom),
    use24h,
    firstWeekday: store.get(firstWeekdayAtom),
    track: store.get(currentTrackAtom),
    playing: store.get(isPlayingAtom),
    positionMs: getPositionMs(runtime),
    playbackMode,
    sleepTimer: sleepTimer && {
      remainingMs: getSleepTimerRemainingMs(runtime) ?? 0,
      untilTrackEnd: sleepTimer.type === "trackEnd",
    },
    volume,
    brightness,
    ringingAlarm: store.get(ringingAlarmStatusAtom),
    nextAlarm: store.get(nextAlarmStatusAtom),
  };
}
