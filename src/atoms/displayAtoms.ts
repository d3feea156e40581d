import { atom } from "jotai/vanilla";

import { isRingingAtom } from "./alarmAtoms";
import { isForegroundAtom } from "./deviceAtoms";

/** Whether the Clock is the top screen of the navigation stack. */
export const isClockFocusedAtom = atom(false);

export const isClockVisibleAtom = atom(
  (get) => get(isClockFocusedAtom) && get(isForegroundAtom) && !get(isRingingAtom),
);

export const isDimmedAtom = atom(false);

/** From 0 at the start of a brightness ramp to 1 at its alarm. Null outside a ramp. */
export const brightnessRampProgressAtom = atom<number | null>(null);
