import { Platform } from "react-native";

const ANDROID_13_API_LEVEL = 33;

/** Android 13 introduced the runtime permissions for notifications and for audio files. */
export function isAndroid13OrLater(): boolean {
  return Number(Platform.Version) >= ANDROID_13_API_LEVEL;
}
