import { SETTING_RANGES } from "../../../models/Settings";

export interface BrightnessInputs {
  isRinging: boolean;
  /** From 0 to 1, or null outside a brightness ramp. */
  rampProgress: number | null;
  isDimmed: boolean;
  storedBrightness: number;
}

/** Decides the window's brightness. An alarm outranks a ramp, which outranks dimming. */
export function getScreenBrightness({
  isRinging,
  rampProgress,
  isDimmed,
  storedBrightness,
}: BrightnessInputs): number {
  const { min, max } = SETTING_RANGES.brightness;
  if (isRinging) {
    return max;
  }
  const baseBrightness = isDimmed ? min : storedBrightness;
  if (rampProgress === null) {
    return baseBrightness;
  }
  // The eye is most sensitive at low levels, so a quadratic curve looks linear.
  return baseBrightness + (max - baseBrightness) * rampProgress ** 2;
}
