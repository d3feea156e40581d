import type { Disposer } from "../../Disposer";
import type { Listener } from "../../Emitter";

export interface TimeSource {
  /** The wall clock in epoch milliseconds. It jumps when the clock is set. */
  getNowMs(): number;
  /** A monotonic clock that includes deep sleep. Only differences within a process are valid. */
  getElapsedMs(): number;
  /** The current IANA zone id, read from the system on each call. */
  getTimeZone(): string;
  /** A JavaScript timer. While the activity is paused it does not run; it fires on resume. */
  setTimer(callback: () => void, delayMs: number): Disposer;
}

export type SystemEvent =
  "boot" | "appUpdate" | "clockChange" | "timeZoneChange" | "exactAlarmPermissionChange" | "wakeup";

export interface BackgroundScheduler {
  /** Replaces the one pending wakeup. It wakes the device and starts the process if needed. */
  scheduleWakeup(atMs: number): Promise<void>;
  cancelWakeup(): Promise<void>;
  /**
   * A native timer. It runs while the activity is paused, but stalls in deep sleep and ends with
   * the process, so it suits work during which audio or a socket keeps the CPU awake.
   */
  setTimer(callback: () => void, delayMs: number): Disposer;
  /** The device stays awake until the listener settles, for at most 60 s. */
  subscribe(listener: Listener<SystemEvent>): Disposer;
}

/** The system dialogs. Each resolves to null if the user cancels. */
export interface DateTimePicker {
  /** `initialTime` and the result are HH:MM. */
  pickTime(options: { initialTime: string; use24h: boolean }): Promise<string | null>;
  /** `initialDate`, `minimumDate` and the result are YYYY-MM-DD. */
  pickDate(options: { initialDate: string; minimumDate: string }): Promise<string | null>;
  /** Cancels the open dialog, if any. A system dialog covers every view of the activity. */
  dismissDialog(): Promise<void>;
}
