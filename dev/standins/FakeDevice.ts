import type { DeviceAdapters } from "../../src/core/platform/DeviceAdapters";
import { FakeAlarmPlayer } from "./FakeAlarmPlayer";
import { FakeBackgroundScheduler } from "./FakeBackgroundScheduler";
import { FakeDisplay } from "./FakeDisplay";
import { FakeFallbackAlarm } from "./FakeFallbackAlarm";
import { FakeMediaIndex, FakeMediaPermission } from "./FakeMediaIndex";
import { FakeMusicPlayer } from "./FakeMusicPlayer";
import { FakeNetwork, FakePortalService, FakeTcpListener } from "./fakeNetworking";
import { FakeNotifier } from "./FakeNotifier";
import { FakeDateTimePicker, FakeFilePicker } from "./fakePickers";
import { FakeProcess } from "./FakeProcess";
import { FakeSpeechEngine } from "./FakeSpeechEngine";
import { FakeStorage } from "./FakeStorage";
import {
  FakeDeviceStatus,
  FakeLocalization,
  FakeSystemSettings,
  SeededRandomSource,
} from "./fakeSystem";
import { FakeTimeSource } from "./FakeTimeSource";
import { FakeVolumeControl } from "./FakeVolumeControl";
import { SilentAudioOutput } from "./SilentAudioOutput";

/** An in-memory phone. What Android keeps outside the process survives `process.kill()`. */
export class FakeDevice implements DeviceAdapters {
  readonly process = new FakeProcess();
  readonly audioOutput = new SilentAudioOutput();

  readonly appLifecycle = this.process;
  readonly timeSource = new FakeTimeSource(this.process);
  readonly backgroundScheduler = new FakeBackgroundScheduler(this.process, this.timeSource, () =>
    this.isCpuAwake(),
  );
  readonly alarmPlayer = new FakeAlarmPlayer(this.process);
  readonly notifier = new FakeNotifier(this.process, this.timeSource);
  readonly fallbackAlarm = new FakeFallbackAlarm(this.timeSource, this.alarmPlayer, this.notifier);
  readonly mediaPermission = new FakeMediaPermission();
  readonly mediaIndex = new FakeMediaIndex(this.mediaPermission);
  readonly musicPlayer = new FakeMusicPlayer(this.process, this.audioOutput);
  readonly volumeControl = new FakeVolumeControl(this.process);
  readonly display = new FakeDisplay(this.process);
  readonly portalService = new FakePortalService(this.process);
  readonly dateTimePicker = new FakeDateTimePicker();
  readonly deviceStatus = new FakeDeviceStatus();
  readonly filePicker = new FakeFilePicker();
  readonly localization = new FakeLocalization();
  readonly network = new FakeNetwork();
  readonly randomSource = new SeededRandomSource();
  readonly speechEngine = new FakeSpeechEngine();
  readonly storage = new FakeStorage();
  readonly systemSettings = new FakeSystemSettings();
  readonly tcpListener = new FakeTcpListener();

  setClock(nowMs: number): void {
    this.timeSource.setClock(nowMs);
    this.backgroundScheduler.deliverEvent("clockChange");
  }

  setTimeZone(timeZone: string): void {
    this.timeSource.timeZone = timeZone;
    this.backgroundScheduler.deliverEvent("timeZoneChange");
  }

  /** Leaves the device locked until `unlock` is called. */
  reboot(): void {
    this.process.kill();
    this.process.isUnlocked = false;
    this.backgroundScheduler.cancelWakeup();
    this.fallbackAlarm.resumeAfterBoot();
  }

  unlock(): void {
    this.process.isUnlocked = true;
    this.notifier.replayStaleTriggers();
    this.backgroundScheduler.deliverEvent("boot");
  }

  private isCpuAwake(): boolean {
    return (
      this.process.isForeground() ||
      this.musicPlayer.playing ||
      this.speechEngine.isSpeaking ||
      this.alarmPlayer.ring !== null
    );
  }
}
