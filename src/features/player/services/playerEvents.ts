import { playQueueAtom, sleepTimerAtom } from "../../../atoms/playerAtoms";
import type { PlayerEvent } from "../../../core/platform/adapters/media";
import type { Runtime } from "../../../core/Runtime";
import type { PlayQueue } from "../../../models/PlayQueue";
import { recordPlayState, recordPosition } from "./playbackPosition";
import {
  pausePlayback,
  resumePlayback,
  seekToPosition,
  skipToNextTrack,
  skipToPreviousTrack,
  togglePlayback,
} from "./playerCommands";
import {
  getQueueAfterTrackEnd,
  isEndOfPlayback,
  loadQueue,
  matchPlaybackMode,
  playerSessionAtom,
  runPlayerTask,
  runQueueTask,
  updateNextItem,
} from "./playerSession";
import { resetTrackFailures, skipUnreadableTrack } from "./unreadableTracks";

const REMOTE_COMMANDS = {
  play: resumePlayback,
  pause: pausePlayback,
  toggle: togglePlayback,
  next: skipToNextTrack,
  previous: skipToPreviousTrack,
};

async function handleAdvance(runtime: Runtime, key: string): Promise<void> {
  const session = runtime.store.get(playerSessionAtom);
  const nextQueue = session.nextQueues.get(key);
  if (!nextQueue) {
    return;
  }
  session.currentKey = key;
  session.nextQueues.clear();
  resetTrackFailures(runtime);
  const queue = matchPlaybackMode(runtime, nextQueue);
  runtime.store.set(playQueueAtom, queue);
  recordPosition(runtime, 0);
  await updateNextItem(runtime, queue);
}

async function handleEnd(runtime: Runtime, queue: PlayQueue): Promise<void> {
  const endsSleepTimer = runtime.store.get(sleepTimerAtom)?.type === "trackEnd";
  // A very short track can end before its next item has reached the native player.
  const playing = !endsSleepTimer && !isEndOfPlayback(runtime, queue);
  resetTrackFailures(runtime);
  if (endsSleepTimer) {
    runtime.store.set(sleepTimerAtom, null);
  }
  await loadQueue(runtime, getQueueAfterTrackEnd(runtime, queue), { playing });
}

/** Runs `handler` unless a command has replaced the item `key` in the meantime. */
function runForCurrentItem(
  runtime: Runtime,
  key: string,
  handler: (runtime: Runtime, queue: PlayQueue) => Promise<void>,
): Promise<void> {
  return runQueueTask(runtime, async (queue) => {
    if (runtime.store.get(playerSessionAtom).currentKey === key) {
      await handler(runtime, queue);
    }
  });
}

export async function handlePlayerEvent(runtime: Runtime, event: PlayerEvent): Promise<void> {
  switch (event.type) {
    case "playingChanged":
      return recordPlayState(runtime, event.playing, event.positionMs);
    case "advanced":
      return runPlayerTask(runtime, () => handleAdvance(runtime, event.key));
    case "ended":
      return runForCurrentItem(runtime, event.key, handleEnd);
    case "failed":
      return runForCurrentItem(runtime, event.key, skipUnreadableTrack);
    case "remoteCommand":
      return REMOTE_COMMANDS[event.command](runtime);
    case "remoteSeek":
      return seekToPosition(runtime, event.positionMs);
  }
}
