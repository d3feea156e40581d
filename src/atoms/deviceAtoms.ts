import { atom } from "jotai/vanilla";

import { getLocalDateTime } from "../core/time/localTime";

// `startTicker` keeps these current.

export const minuteStartMsAtom = atom(0);
export const timeZoneAtom = atom("UTC");
export const localeTagAtom = atom("en-US");
export const firstWeekdayAtom = atom(0);
export const isForegroundAtom = atom(false);

export const localDateTimeAtom = atom((get) =>
  getLocalDateTime(get(minuteStartMsAtom), get(timeZoneAtom)),
);
