import { type Atom, atom } from "jotai/vanilla";

import { INITIAL_SETTINGS, type Settings } from "../models/Settings";

type SettingAtoms = { [Key in keyof Settings]: Atom<Settings[Key]> };

export const userSettingsAtom = atom(INITIAL_SETTINGS);

const settingKeys = Object.keys(INITIAL_SETTINGS) as (keyof Settings)[];

/** One read-only atom per setting, so that a subscriber is notified of that setting only. */
export const settingAtoms = Object.fromEntries(
  settingKeys.map((key) => [key, atom((get) => get(userSettingsAtom)[key])]),
) as SettingAtoms;
