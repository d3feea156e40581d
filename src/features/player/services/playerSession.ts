import { atom } from "jotai/vanilla";

import { playerGainAtom, playQueueAtom, sleepTimerAtom } from "../../../atoms/playerAtoms";
import { t } from "../../../core/i18n";
import { catchAndLog, logError } from "../../../core/logging";
import type { PlayerItem } from "../../../core/platform/adapters/media";
import { generateInteger } from "../../../core/random";
import type { Runtime } from "../../../core/Runtime";
import { SerialQueue } from "../../../core/SerialQueue";
import { getCurrentTrack, getCurrentTrackIndex, type PlayQueue } from "../../../models/PlayQueue";
import { getSettings } from "../../../services/settings";
import { showToast } from "../../../services/toasts";
import { recordPlayState, recordPosition } from "./playbackPosition";
import {
  createOrderedQueue,
  createShuffledQueue,
  isAtLastTrack,
  MAX_SEED,
  moveForward,
} from "./queueOrder";

/** What the native player holds. Only tasks of `runPlayerTask` change it. */
interface PlayerSession {
  tasks: SerialQueue;
  createdItemCount: number;
  /** Null while the native player does not hold the current track, as after a restart. */
  currentKey: string | null;
  /**
   * The queue that each next item leads to, by key. A replaced item stays listed, because the
   * native player can advance to it just before the replacement arrives.
   */
  nextQueues: Map<string, PlayQueue>;
}

export const playerSessionAtom = atom((): PlayerSession => ({
  tasks: new SerialQueue(),
  createdItemCount: 0,
  currentKey: null,
  nextQueues: new Map(),
}));

/** Serializes `task` with all other player work. If it fails, playback stops with a toast. */
export function runPlayerTask(runtime: Runtime, task: () => Promise<void>): Promise<void> {
  const session = runtime.store.get(playerSessionAtom);
  return session.tasks.enqueue(async () => {
    try {
      await task();
    } catch (error) {
      logError("Player command", error);
      await catchAndLog("pause", runtime.adapters.musicPlayer.pause());
      session.currentKey = null;
      recordPlayState(runtime, false);
      showToast(runtime, t("player.unavailable"));
    }
  });
}

/** Runs `task` as a player task with the queue of that moment. Does nothing without a queue. */
export function runQueueTask(
  runtime: Runtime,
  task: (queue: PlayQueue) => Promise<void>,
): Promise<void> {
  return runPlayerTask(runtime, async () => {
    const queue = runtime.store.get(playQueueAtom);
    if (queue) {
      await task(queue);
    }
  });
}

export function isPlayerLoaded({ store }: Runtime): boolean {
  return store.get(playerSessionAtom).currentKey !== null;
}

/** Returns `queue` shuffled or ordered as the playback mode requires, at the same track. */
export function matchPlaybackMode(runtime: Runtime, queue: PlayQueue): PlayQueue {
  const trackIndex = getCurrentTrackIndex(queue);
  if (getSettings(runtime).playbackMode !== "shuffle") {
    return createOrderedQueue(queue.tracks, trackIndex);
  }
  if (queue.shuffle) {
    return queue;
  }
  const seed = 1 + generateInteger(runtime.adapters.randomSource, MAX_SEED);
  return createShuffledQueue(queue.tracks, trackIndex, seed);
}

export function isEndOfPlayback(runtime: Runtime, queue: PlayQueue): boolean {
  return getSettings(runtime).playbackMode === "off" && isAtLastTrack(queue);
}

/** Returns the queue after its current track has played to the end. */
export function getQueueAfterTrackEnd(runtime: Runtime, queue: PlayQueue): PlayQueue {
  return getSettings(runtime).playbackMode === "repeatOne" ? queue : moveForward(queue);
}

async function createItem({ store, adapters }: Runtime, queue: PlayQueue): Promise<PlayerItem> {
  const session = store.get(playerSessionAtom);
  const { uri, title, artist, durationMs } = getCurrentTrack(queue);
  const artUri = await catchAndLog("getArtworkUri", adapters.mediaIndex.getArtworkUri(uri));
  session.createdItemCount += 1;
  return { key: String(session.createdItemCount), uri, title, artist, artUri, durationMs };
}

/** Tells the native player what follows the current track. */
export async function updateNextItem(runtime: Runtime, queue: PlayQueue): Promise<void> {
  const { store, adapters } = runtime;
  if (!isPlayerLoaded(runtime)) {
    return;
  }
  if (isEndOfPlayback(runtime, queue) || store.get(sleepTimerAtom)?.type === "trackEnd") {
    await adapters.musicPlayer.setNextItem(null);
    return;
  }
  const nextQueue = getQueueAfterTrackEnd(runtime, queue);
  const item = await createItem(runtime, nextQueue);
  store.get(playerSessionAtom).nextQueues.set(item.key, nextQueue);
  await adapters.musicPlayer.setNextItem(item);
}

/** Makes `queue` current and hands its current and next tracks to the native player. */
export async function loadQueue(
  runtime: Runtime,
  queue: PlayQueue,
  { playing, positionMs = 0 }: { playing: boolean; positionMs?: number },
): Promise<void> {
  const { store, adapters } = runtime;
  const session = store.get(playerSessionAtom);
  store.set(playQueueAtom, queue);
  recordPosition(runtime, positionMs);
  const item = await createItem(runtime, queue);
  session.currentKey = item.key;
  session.nextQueues.clear();
  recordPlayState(runtime, playing, positionMs);
  await adapters.musicPlayer.loadItem(item, { positionMs, playing });
  await adapters.musicPlayer.setGain(store.get(playerGainAtom));
  await updateNextItem(runtime, queue);
}
