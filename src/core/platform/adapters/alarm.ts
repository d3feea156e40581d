import type { Disposer } from "../../Disposer";
import type { Listener } from "../../Emitter";

/** Plain text. The adapter escapes it. */
export interface NotificationContent {
  title: string;
  body: string;
}

/** Each field is true if allowed. */
export interface PermissionState {
  notifications: boolean;
  alarmChannel: boolean;
  exactAlarms: boolean;
  fullScreenIntent: boolean;
}

export interface NotifierEvent {
  /**
   * "serviceStarted" reports that a scheduled or displayed alarm notification has started the
   * foreground service. The service and its notification last until the listener settles.
   */
  type: "serviceStarted" | "snoozePressed" | "dismissPressed";
  notificationId: string;
}

/**
 * The primary delivery path. An alarm notification is silent and full-screen, has Snooze and
 * Dismiss buttons, and runs as a foreground service. While that service runs, an alarm
 * notification with the same id updates it and one with another id is dropped.
 */
export interface Notifier {
  /** Schedules an alarm notification or replaces the one with `id`. Rejects if `atMs` is past. */
  scheduleNotification(id: string, atMs: number, content: NotificationContent): Promise<void>;
  /** Cancels a scheduled or missed-alarm notification. It does not stop the service. */
  cancelNotification(id: string): Promise<void>;
  listScheduledNotificationIds(): Promise<string[]>;
  /** Displays an alarm notification now. Rejects if Android refuses the foreground service. */
  displayAlarmNotification(id: string, content: NotificationContent): Promise<void>;
  /** Stops the foreground service and removes its notification. */
  stopAlarmNotification(): Promise<void>;
  displayMissedNotification(id: string, content: NotificationContent): Promise<void>;
  getPermissionState(): Promise<PermissionState>;
  /** Shows the system's notification prompt, unless it is granted or blocked. Needs an activity. */
  requestPermission(): Promise<void>;
  subscribe(listener: Listener<NotifierEvent>): Disposer;
}

/** The delivery path without JavaScript. It sounds 30 s after an instant that is still listed. */
export interface FallbackAlarm {
  /** Replaces the listed instants and arms the earliest that has not sounded yet. */
  setInstants(instantsMs: number[]): Promise<void>;
  /** The instants whose fallback notification the user stopped. */
  getStoppedInstants(): Promise<number[]>;
  removeStoppedInstants(instantsMs: number[]): Promise<void>;
  /** Silences a sounding fallback without recording its instant as stopped. */
  cancelNotification(): Promise<void>;
}

export interface RingOptions {
  /** As in `Alarm.soundUri`. A file that cannot be played is replaced by the default tone. */
  soundUri: string | null;
  /** The time in which the player's gain rises to 1. With 0 it starts at 1. */
  rampDurationMs: number;
  vibrate: boolean;
  /** The player stops itself after this time, in case JavaScript never does. */
  hardStopMs: number;
}

/** Plays one sound at a time on the alarm stream. */
export interface AlarmPlayer {
  /** Loops a sound in place of the current one, holds a wake lock and postpones the fallback. */
  startRinging(options: RingOptions): Promise<void>;
  stopRinging(): Promise<void>;
  /** Plays a sound once at gain 1. Has no effect while ringing. */
  startPreview(soundUri: string | null): Promise<void>;
  /** Has no effect while ringing. */
  stopPreview(): Promise<void>;
}
