import type { AlarmPlayer, FallbackAlarm, Notifier } from "./adapters/alarm";
import type { MediaIndex, MediaPermission, MusicPlayer, VolumeControl } from "./adapters/media";
import type { Network, PortalService, TcpListener } from "./adapters/network";
import type { SpeechEngine } from "./adapters/speech";
import type { FilePicker, KeyValueStorage } from "./adapters/storage";
import type {
  AppLifecycle,
  DeviceStatus,
  Display,
  Localization,
  RandomSource,
  SystemSettings,
} from "./adapters/system";
import type { BackgroundScheduler, DateTimePicker, TimeSource } from "./adapters/time";

/** Everything that the app needs from the device. The entry point supplies the implementations. */
export interface DeviceAdapters {
  alarmPlayer: AlarmPlayer;
  appLifecycle: AppLifecycle;
  backgroundScheduler: BackgroundScheduler;
  dateTimePicker: DateTimePicker;
  deviceStatus: DeviceStatus;
  display: Display;
  fallbackAlarm: FallbackAlarm;
  filePicker: FilePicker;
  localization: Localization;
  mediaIndex: MediaIndex;
  mediaPermission: MediaPermission;
  musicPlayer: MusicPlayer;
  network: Network;
  notifier: Notifier;
  portalService: PortalService;
  randomSource: RandomSource;
  speechEngine: SpeechEngine;
  storage: KeyValueStorage;
  systemSettings: SystemSettings;
  tcpListener: TcpListener;
  timeSource: TimeSource;
  volumeControl: VolumeControl;
}
