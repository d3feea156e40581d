import type { AlarmFields } from "./Alarm";
import type { PlaybackMode, Settings } from "./Settings";
import type { MusicDirectory, Track } from "./Track";

// The response bodies of the portal API. docs/portal-api.md describes the calls.

export interface RingingAlarmStatus extends Pick<
  AlarmFields,
  "time" | "label" | "snoozeMin" | "overlayBg" | "overlayFg"
> {
  id: string;
}

export interface NextAlarmStatus {
  id: string;
  /** The local time (HH:MM) of `atMs`. For a snooze it differs from the alarm's `time`. */
  time: string;
  label: string;
  atMs: number;
  snoozed: boolean;
}

export interface SleepTimerStatus {
  remainingMs: number;
  untilTrackEnd: boolean;
}

export interface StatusResponse {
  /** The device's local time (HH:MM). */
  time: string;
  nowMs: number;
  timeZone: string;
  use24h: boolean;
  /** The first day of the week in the device's locale, 0 for Sunday. */
  firstWeekday: number;
  track: Track | null;
  playing: boolean;
  positionMs: number;
  playbackMode: PlaybackMode;
  sleepTimer: SleepTimerStatus | null;
  volume: number;
  brightness: number;
  ringingAlarm: RingingAlarmStatus | null;
  nextAlarm: NextAlarmStatus | null;
}

export type SettingsResponse = Omit<Settings, "remotePin">;

export interface AlarmResponse extends AlarmFields {
  id: string;
  snoozeUntil: number | null;
  /** The next regular occurrence, or null if there is none. */
  nextOccurrenceMs: number | null;
  /** Whether `skipNextDate` still skips a future occurrence. */
  skipActive: boolean;
}

export interface AlarmListResponse {
  alarms: AlarmResponse[];
}

export interface DirectoryListResponse {
  directories: MusicDirectory[];
  totalCount: number;
}

export interface LoginResponse {
  token: string;
}

export interface ErrorResponse {
  message: string;
  /** The rejected field of a 400 response. */
  field?: string;
  /** Distinguishes failures that share an HTTP status. */
  code?: "loginLocked" | "loginBlocked" | "mediaPermissionDenied";
}
