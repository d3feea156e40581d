// Under Jest, TurboModuleRegistry resolves names in NativeModules. Import this file first.
import { NativeModules } from "react-native";

import { FakeNativeTrackPlayer } from "./FakeNativeTrackPlayer";

function createModule(...methodNames: string[]) {
  return Object.fromEntries([...methodNames, "addListener", "removeListeners"].map((name) => [name, jest.fn()]));
}

Object.assign(NativeModules, {
  AlarmDiagnostics: createModule("isAlarmBlockedByDoNotDisturb"),
  AlarmPlayer: createModule("startRinging", "stopRinging", "startPreview", "stopPreview"),
  BackgroundScheduler: createModule("scheduleWakeup", "cancelWakeup", "startTimer", "cancelTimer"),
  LockScreen: createModule("setShowWhenLocked"),
  MediaIndex: createModule("listDirectories", "listTracks", "searchTracks", "findTrack", "getArtworkUri"),
  NotifeeApiModule: {
    ...createModule("createChannels", "createTriggerNotification", "displayNotification", "getNotificationSettings", "isChannelBlocked", "stopForegroundService"),
    getConstants: () => ({ ANDROID_API_LEVEL: 36 }),
  },
  SystemSettings: createModule("openPage", "getBrightnessLevel"),
  SystemTime: createModule("getElapsedMs", "getTimeZone", "getFirstWeekday"),
  TcpSockets: createModule("listen", "close", "write", "end", "destroy"),
  TrackPlayer: new FakeNativeTrackPlayer(),
});

afterEach(() => jest.clearAllMocks());
