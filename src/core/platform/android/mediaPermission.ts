import { check, type Permission, PERMISSIONS, request, RESULTS } from "react-native-permissions";

import type { MediaPermission } from "../adapters/media";
import { isAndroid13OrLater } from "./apiLevel";

function getAudioPermission(): Permission {
  return isAndroid13OrLater() ? PERMISSIONS.ANDROID.READ_MEDIA_AUDIO : PERMISSIONS.ANDROID.READ_EXTERNAL_STORAGE;
}

export const mediaPermission: MediaPermission = {
  isGranted: async () => (await check(getAudioPermission())) === RESULTS.GRANTED,
  requestPermission: async () => (await request(getAudioPermission())) === RESULTS.GRANTED,
};
