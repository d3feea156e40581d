import type { StatusResponse } from "../../src/models/PortalApi";
import type { PlaybackMode } from "../../src/models/Settings";
import * as api from "../api/endpoints";
import { alarmsResource, statusResource } from "./resources";

function runStatusCommand(
  sendRequest: () => Promise<StatusResponse>,
  expectedChange: Partial<StatusResponse> = {},
): Promise<unknown> {
  return statusResource.runCommand({
    sendRequest,
    applyResult: (_status, result) => result,
    applyOptimistically: (status) => ({ ...status, ...expectedChange }),
  });
}

export function setLevel(level: api.Level, value: number): void {
  runStatusCommand(() => api.postLevel(level, value), { [level]: value });
}

/** For the intermediate values of a drag, which are dropped while the device is busy. */
export function previewLevel(level: api.Level, value: number): void {
  if (!statusResource.hasPendingCommand()) {
    setLevel(level, value);
  }
}

export function runTransportAction(action: api.TransportAction): void {
  runStatusCommand(() => api.postTransport({ action }));
}

export function seekToPosition(positionMs: number): void {
  runStatusCommand(() => api.postTransport({ action: "seek", positionMs }), { positionMs });
}

export function playDirectory(request: api.QueueRequest): void {
  runStatusCommand(() => api.postQueue(request));
}

export function setSleepTimer(request: api.SleepTimerRequest): void {
  runStatusCommand(() => api.postSleepTimer(request));
}

export function setPlaybackMode(playbackMode: PlaybackMode): void {
  const applyMode = (status: StatusResponse): StatusResponse => ({ ...status, playbackMode });
  statusResource.runCommand({
    sendRequest: () => api.postSettings({ playbackMode }),
    applyResult: applyMode,
    applyOptimistically: applyMode,
  });
}

export async function runRingAction(action: api.RingAction): Promise<void> {
  await runStatusCommand(() => api.postRingAction(action));
  await alarmsResource.refresh();
}
