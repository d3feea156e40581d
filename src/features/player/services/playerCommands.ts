import { isPlayingAtom } from "../../../atoms/playerAtoms";
import { catchAndLog, logError } from "../../../core/logging";
import { generateInteger } from "../../../core/random";
import type { Runtime } from "../../../core/Runtime";
import { SECOND_MS } from "../../../models/durations";
import type { PlayQueue } from "../../../models/PlayQueue";
import { getNextPlaybackMode } from "../../../models/Settings";
import { describeValue, ValidationError } from "../../../models/validation";
import { clearTrackCache, listTracks, requireTracks } from "../../../services/library/musicLibrary";
import { getSettings, patchSettings } from "../../../services/settings";
import { getPositionMs, recordPlayState, recordPosition } from "./playbackPosition";
import {
  isEndOfPlayback,
  isPlayerLoaded,
  loadQueue,
  matchPlaybackMode,
  runPlayerTask,
  runQueueTask,
} from "./playerSession";
import { createOrderedQueue, moveBackward, moveForward } from "./queueOrder";
import { resetTrackFailures } from "./unreadableTracks";

const RESTART_THRESHOLD_MS = 3 * SECOND_MS;

export interface PlayRequest {
  directory: string;
  /** Defaults to the first track, or to a random one in shuffle mode. */
  trackUri?: string;
  /** Switches shuffle mode on or off. By default the playback mode is unchanged. */
  shuffle?: boolean;
}

/** Plays a directory. Rejects with a `ValidationError` if the media index does not list it. */
export async function playDirectory(
  runtime: Runtime,
  { directory, trackUri, shuffle }: PlayRequest,
): Promise<void> {
  if (trackUri && !(await listTracks(runtime, directory)).some(({ uri }) => uri === trackUri)) {
    // A search can find a file that was added after its directory was cached.
    clearTrackCache(runtime);
  }
  const tracks = await requireTracks(runtime, directory);
  const wasShuffled = getSettings(runtime).playbackMode === "shuffle";
  const isShuffled = shuffle ?? wasShuffled;
  const defaultIndex = isShuffled
    ? generateInteger(runtime.adapters.randomSource, tracks.length)
    : 0;
  const trackIndex = trackUri ? tracks.findIndex(({ uri }) => uri === trackUri) : defaultIndex;
  if (trackIndex === -1) {
    throw new ValidationError(
      "trackUri",
      `must be a track of directory, received ${describeValue(trackUri)}`,
    );
  }
  if (isShuffled !== wasShuffled) {
    await patchSettings(runtime, { playbackMode: isShuffled ? "shuffle" : "off" });
  }
  await runPlayerTask(runtime, () => {
    resetTrackFailures(runtime);
    const queue = matchPlaybackMode(runtime, createOrderedQueue(tracks, trackIndex));
    return loadQueue(runtime, queue, { playing: true });
  });
}

async function startPlayer(runtime: Runtime, queue: PlayQueue): Promise<void> {
  const positionMs = getPositionMs(runtime);
  resetTrackFailures(runtime);
  if (isPlayerLoaded(runtime)) {
    try {
      // Recorded first, so that the event of a refused audio focus overrides it.
      recordPlayState(runtime, true, positionMs);
      await runtime.adapters.musicPlayer.play();
      return;
    } catch (error) {
      // The player's service is gone. Loading sets it up again.
      logError("play", error);
    }
  }
  await loadQueue(runtime, queue, { playing: true, positionMs });
}

async function pausePlayer(runtime: Runtime): Promise<void> {
  if (isPlayerLoaded(runtime)) {
    await catchAndLog("pause", runtime.adapters.musicPlayer.pause());
    recordPlayState(runtime, false);
  }
}

async function seekPlayer(runtime: Runtime, positionMs: number): Promise<void> {
  if (isPlayerLoaded(runtime)) {
    await runtime.adapters.musicPlayer.seekTo(positionMs);
  }
  recordPosition(runtime, positionMs);
}

export function resumePlayback(runtime: Runtime): Promise<void> {
  return runQueueTask(runtime, (queue) => startPlayer(runtime, queue));
}

export function pausePlayback(runtime: Runtime): Promise<void> {
  return runPlayerTask(runtime, () => pausePlayer(runtime));
}

export function togglePlayback(runtime: Runtime): Promise<void> {
  return runQueueTask(runtime, (queue) =>
    runtime.store.get(isPlayingAtom) ? pausePlayer(runtime) : startPlayer(runtime, queue),
  );
}

export function seekToPosition(runtime: Runtime, positionMs: number): Promise<void> {
  return runQueueTask(runtime, () => seekPlayer(runtime, positionMs));
}

/** Leaves the current track in every mode. After the last track, mode "off" stops at the first. */
export function skipToNextTrack(runtime: Runtime): Promise<void> {
  return runQueueTask(runtime, (queue) => {
    resetTrackFailures(runtime);
    const playing = runtime.store.get(isPlayingAtom) && !isEndOfPlayback(runtime, queue);
    return loadQueue(runtime, moveForward(queue), { playing });
  });
}

/** Restarts the current track after its first 3 s, and otherwise moves to the previous track. */
export function skipToPreviousTrack(runtime: Runtime): Promise<void> {
  return runQueueTask(runtime, (queue) => {
    const previousQueue = moveBackward(queue, getSettings(runtime).playbackMode);
    if (previousQueue === null || getPositionMs(runtime) > RESTART_THRESHOLD_MS) {
      return seekPlayer(runtime, 0);
    }
    resetTrackFailures(runtime, "backward");
    return loadQueue(runtime, previousQueue, { playing: runtime.store.get(isPlayingAtom) });
  });
}

export function cyclePlaybackMode(runtime: Runtime): Promise<void> {
  return patchSettings(runtime, {
    playbackMode: getNextPlaybackMode(getSettings(runtime).playbackMode),
  });
}
