import { type Atom, useAtomValue } from "jotai";

import { settingAtoms } from "../atoms/settingsAtoms";
import type { Settings } from "../models/Settings";

/** Subscribes to one setting, so that a change of another does not re-render the caller. */
export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useAtomValue<Atom<Settings[Key]>>(settingAtoms[key]);
}
