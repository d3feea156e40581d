import { activateKeepAwake, deactivateKeepAwake } from "@sayem314/react-native-keep-awake";
import { setBrightnessAsync } from "expo-brightness";

import type { Display } from "../adapters/system";
import NativeLockScreen from "../native/NativeLockScreen";
import NativeSystemSettings from "../native/NativeSystemSettings";

/** The documented maximum, which some vendors exceed. */
const MAX_BRIGHTNESS_LEVEL = 255;

export const display: Display = {
  // expo-brightness needs an activity, and with adaptive brightness it reads only an offset.
  async getSystemBrightness() {
    return Math.min(1, (await NativeSystemSettings.getBrightnessLevel()) / MAX_BRIGHTNESS_LEVEL);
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
