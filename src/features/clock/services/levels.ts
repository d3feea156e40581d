import { atom } from "jotai/vanilla";

import { clamp } from "../../../core/math";
import type { Runtime } from "../../../core/Runtime";
import { SETTING_RANGES } from "../../../models/Settings";
import { getSettings, patchSettings } from "../../../services/settings";

export type LevelName = "volume" | "brightness";

const ACCESSIBILITY_STEP = 0.1;

/** The level whose bubble is shown. */
export const displayedLevelAtom = atom<LevelName | null>(null);

/** Rounds `value` to a whole percent within the level's range. */
export function normalizeLevel(levelName: LevelName, value: number): number {
  const { min, max } = SETTING_RANGES[levelName];
  return clamp(Math.round(value * 100) / 100, min, max);
}

export function stepLevel(
  runtime: Runtime,
  levelName: LevelName,
  direction: 1 | -1,
): Promise<void> {
  const value = getSettings(runtime)[levelName] + direction * ACCESSIBILITY_STEP;
  return patchSettings(runtime, { [levelName]: normalizeLevel(levelName, value) });
}
