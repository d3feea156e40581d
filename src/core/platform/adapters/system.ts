import type { Disposer } from "../../Disposer";
import type { Listener } from "../../Emitter";

export interface AppLifecycle {
  /** Whether the activity is resumed. False in a process that an alarm or a wakeup started. */
  isForeground(): boolean;
  /** The listener receives the new value of `isForeground`. */
  subscribe(listener: Listener<boolean>): Disposer;
}

export interface Display {
  /** The system-wide brightness, from 0 to 1. */
  getSystemBrightness(): Promise<number>;
  /** Sets the window's brightness. Rejects without an activity; a new activity starts unset. */
  setBrightness(brightness: number): Promise<void>;
  /** Has no effect without an activity; a new activity starts unset. */
  setKeepAwake(enabled: boolean): Promise<void>;
  /** Shows the activity over the lock screen and turns the screen on, also if it starts later. */
  setShowWhenLocked(enabled: boolean): Promise<void>;
}

export interface Localization {
  /** A BCP 47 tag such as "en-GB". */
  getLocaleTag(): string;
  uses24HourClock(): boolean;
  /** The first day of the locale's week, 0 for Sunday. */
  getFirstWeekday(): number;
}

export interface BatteryState {
  /** From 0 to 1. */
  level: number;
  /** True while on external power, also when the battery is full. */
  charging: boolean;
}

export interface DeviceStatus {
  getBatteryState(): Promise<BatteryState>;
  /** Reports a charger being connected or disconnected. Level changes need polling. */
  subscribeToPowerChanges(listener: Listener<void>): Disposer;
  isBatteryOptimized(): Promise<boolean>;
  isAlarmBlockedByDoNotDisturb(): Promise<boolean>;
}

export type SystemSettingsPage =
  | "appDetails"
  | "notifications"
  | "alarmChannel"
  | "exactAlarms"
  | "fullScreenIntent"
  | "batteryOptimization"
  | "doNotDisturb"
  | "speech"
  | "wifi";

export interface SystemSettings {
  /** Rejects if the device has no activity for `page`. */
  openPage(page: SystemSettingsPage): Promise<void>;
}

export interface RandomSource {
  /** Cryptographically secure bytes. */
  getRandomBytes(byteCount: number): Uint8Array;
}
