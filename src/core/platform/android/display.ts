import { activateKeepAwake, deactivateKeepAwake } from "@sayem314/react-native-keep-awake";
import { getSystemBrightnessAsync, setBrightnessAsync } from "expo-brightness";

import { catchAndLog } from "../../logging";
import type { Display } from "../adapters/system";
import NativeLockScreen from "../native/NativeLockScreen";

const DEFAULT_SYSTEM_BRIGHTNESS = 0.5;

export const display: Display = {
  async getSystemBrightness() {
    // The library needs an activity, and assumes a maximum of 255 that some vendors exceed.
    const brightness = await catchAndLog("Reading the brightness", getSystemBrightnessAsync());
    return Math.min(1, Math.max(0, brightness ?? DEFAULT_SYSTEM_BRIGHTNESS));
  },
  setBrightness: (brightness) => setBrightnessAsync(brightness),
  async setKeepAwake(enabled) {
    if (enabled) {
      activateKeepAwake();
    } else {
      deactivateKeepAwake();
    }
  },
  setShowWhenLocked: (enabled) => NativeLockScreen.setShowWhenLocked(enabled),
};
