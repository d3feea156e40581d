import { useAtomValue } from "jotai";

import { minuteStartMsAtom, timeZoneAtom } from "../../../atoms/deviceAtoms";
import { getLocalDateTime } from "../../../core/time/localTime";
import { formatTimeOfDay, formatTimeSpan } from "../../../core/time/timeFormats";
import { useSetting } from "../../../hooks/useSetting";

interface InstantFormats {
  /** Formats the local time of `atMs`, such as "6:45 AM". */
  formatTime(atMs: number): string;
  /** Formats the time from the current minute to `atMs`, such as "9 h 40 min". */
  formatTimeUntil(atMs: number): string;
}

export function useInstantFormats(): InstantFormats {
  const minuteStartMs = useAtomValue(minuteStartMsAtom);
  const timeZone = useAtomValue(timeZoneAtom);
  const use24h = useSetting("use24h");
  return {
    formatTime: (atMs) => formatTimeOfDay(getLocalDateTime(atMs, timeZone).time, use24h),
    formatTimeUntil: (atMs) => formatTimeSpan(Math.max(0, atMs - minuteStartMs)),
  };
}
