import type { DeviceAdapters } from "../DeviceAdapters";
import { alarmPlayer } from "./alarmPlayer";
import { AndroidMusicPlayer } from "./AndroidMusicPlayer";
import { appLifecycle } from "./appLifecycle";
import { backgroundScheduler } from "./backgroundScheduler";
import { dateTimePicker } from "./dateTimePicker";
import { deviceStatus } from "./deviceStatus";
import { display } from "./display";
import { fallbackAlarm } from "./fallbackAlarm";
import { filePicker } from "./filePicker";
import { localization } from "./localization";
import { mediaIndex } from "./mediaIndex";
import { mediaPermission } from "./mediaPermission";
import { createNetwork } from "./network";
import { notifier } from "./notifier";
import { portalService } from "./portalService";
import { randomSource } from "./randomSource";
import { speechEngine } from "./speechEngine";
import { storage } from "./storage";
import { systemSettings } from "./systemSettings";
import { tcpListener } from "./tcpListener";
import { timeSource } from "./timeSource";
import { createVolumeControl } from "./volumeControl";

/** Starts no query, speech engine or player; each adapter does that on first use. */
export function createAndroidAdapters(): DeviceAdapters {
  return {
    alarmPlayer,
    appLifecycle,
    backgroundScheduler,
    dateTimePicker,
    deviceStatus,
    display,
    fallbackAlarm,
    filePicker,
    localization,
    mediaIndex,
    mediaPermission,
    musicPlayer: new AndroidMusicPlayer(),
    network: createNetwork(),
    notifier,
    portalService,
    randomSource,
    speechEngine,
    storage,
    systemSettings,
    tcpListener,
    timeSource,
    volumeControl: createVolumeControl(),
  };
}
