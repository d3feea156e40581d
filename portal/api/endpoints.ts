import type { AlarmFields } from "../../src/models/Alarm";
import { SECOND_MS } from "../../src/models/durations";
import type {
  AlarmListResponse,
  AlarmResponse,
  DirectoryListResponse,
  LoginResponse,
  SettingsResponse,
  StatusResponse,
} from "../../src/models/PortalApi";
import type { Settings } from "../../src/models/Settings";
import type { TrackPage } from "../../src/models/Track";
import { requestJson, sendRequest } from "./client";

export const PAGE_SIZE = 50;

/** For the calls that can read a whole directory, as a login does when it restores the queue. */
const LIBRARY_OPTIONS = { timeoutMs: 30 * SECOND_MS };

export type Level = "volume" | "brightness";
export type TransportAction = "prev" | "play" | "next";
export type RingAction = "snooze" | "dismiss";
export type QueueRequest = { directory: string; trackUri?: string; shuffle?: boolean };
export type SleepTimerRequest = { durationMin: number | null } | { untilTrackEnd: true };

type TransportRequest = { action: TransportAction } | { action: "seek"; positionMs: number };
type TrackFilter = { directory: string } | { query: string } | { uri: string };

function formatPageQuery(offset: number, filter?: TrackFilter): string {
  return String(new URLSearchParams({ ...filter, offset: `${offset}`, limit: `${PAGE_SIZE}` }));
}

export function postLogin(pin: string): Promise<LoginResponse> {
  return requestJson("POST", "/login", { ...LIBRARY_OPTIONS, body: { pin } });
}

export function postLogout(): Promise<unknown> {
  return requestJson("POST", "/logout");
}

export function getStatus(): Promise<StatusResponse> {
  return requestJson("GET", "/status");
}

export function postLevel(level: Level, value: number): Promise<StatusResponse> {
  return requestJson("POST", `/${level}`, { body: { [level]: value } });
}

export function postTransport(body: TransportRequest): Promise<StatusResponse> {
  return requestJson("POST", "/transport", { body });
}

export function postQueue(body: QueueRequest): Promise<StatusResponse> {
  return requestJson("POST", "/queue", { ...LIBRARY_OPTIONS, body });
}

export function postSleepTimer(body: SleepTimerRequest): Promise<StatusResponse> {
  return requestJson("POST", "/sleep-timer", { body });
}

export function postRingAction(action: RingAction): Promise<StatusResponse> {
  return requestJson("POST", "/alarm", { body: { action } });
}

export async function getArtwork(): Promise<Blob> {
  return (await sendRequest("GET", "/artwork")).blob();
}

export function getDirectories(offset: number): Promise<DirectoryListResponse> {
  return requestJson("GET", `/directories?${formatPageQuery(offset)}`, LIBRARY_OPTIONS);
}

export function getTracks(filter: TrackFilter, offset = 0): Promise<TrackPage> {
  return requestJson("GET", `/tracks?${formatPageQuery(offset, filter)}`, LIBRARY_OPTIONS);
}

export function getSettings(): Promise<SettingsResponse> {
  return requestJson("GET", "/settings");
}

export function postSettings(body: Partial<Settings>): Promise<SettingsResponse> {
  return requestJson("POST", "/settings", { body });
}

export async function getAlarms(): Promise<AlarmResponse[]> {
  return (await requestJson<AlarmListResponse>("GET", "/alarms")).alarms;
}

export function postAlarm(body: AlarmFields): Promise<AlarmResponse> {
  return requestJson("POST", "/alarms", { body });
}

export function patchAlarm(id: string, body: Partial<AlarmFields>): Promise<AlarmResponse> {
  return requestJson("PATCH", `/alarms/${id}`, { body });
}

export function deleteAlarm(id: string): Promise<AlarmResponse> {
  return requestJson("DELETE", `/alarms/${id}`);
}

export function postAlarmSkip(id: string): Promise<AlarmResponse> {
  return requestJson("POST", `/alarms/${id}/skip`);
}
