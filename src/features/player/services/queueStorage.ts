import { atom } from "jotai/vanilla";
import * as v from "valibot";

import { playQueueAtom } from "../../../atoms/playerAtoms";
import { catchAndLog } from "../../../core/logging";
import type { Runtime } from "../../../core/Runtime";
import { createIntegerSchema } from "../../../models/fieldSchemas";
import { getCurrentTrack, type PlayQueue } from "../../../models/PlayQueue";
import type { Track } from "../../../models/Track";
import { listTracks } from "../../../services/library/musicLibrary";
import { createAtomRecord, loadRecord, saveRecord } from "../../../services/persistence";
import { getPositionMs, recordPosition } from "./playbackPosition";
import { matchPlaybackMode } from "./playerSession";
import { createOrderedQueue, createShuffle, MAX_SEED } from "./queueOrder";

const countSchema = createIntegerSchema({ min: 0, max: Number.MAX_SAFE_INTEGER });

const storedQueueSchema = v.object({
  directory: v.string(),
  trackCount: countSchema,
  shuffle: v.fallback(
    v.nullable(
      v.object({
        seed: createIntegerSchema({ min: 1, max: MAX_SEED }),
        firstTrackIndex: countSchema,
      }),
    ),
    null,
  ),
});

const storedPositionSchema = v.object({
  trackUri: v.string(),
  positionMs: v.fallback(countSchema, 0),
});

type StoredQueue = v.InferOutput<typeof storedQueueSchema>;

const storedQueueAtom = atom<StoredQueue | null>(null);
const storedPositionAtom = atom<v.InferOutput<typeof storedPositionSchema> | null>(null);

const queueRecord = createAtomRecord(
  { key: "queue", formatVersion: 1 },
  storedQueueAtom,
  storedQueueSchema,
);
const positionRecord = createAtomRecord(
  { key: "position", formatVersion: 1 },
  storedPositionAtom,
  storedPositionSchema,
);

/** Saves the queue and the position. Each record is written only if it has changed. */
export async function saveQueue(runtime: Runtime): Promise<void> {
  const queue = runtime.store.get(playQueueAtom);
  if (!queue) {
    return;
  }
  const { shuffle, tracks } = queue;
  const { directory, uri } = getCurrentTrack(queue);
  runtime.store.set(storedQueueAtom, {
    directory,
    trackCount: tracks.length,
    shuffle: shuffle && { seed: shuffle.seed, firstTrackIndex: shuffle.firstTrackIndex },
  });
  runtime.store.set(storedPositionAtom, { trackUri: uri, positionMs: getPositionMs(runtime) });
  await Promise.all([saveRecord(runtime, queueRecord), saveRecord(runtime, positionRecord)]);
}

function rebuildQueue(storedQueue: StoredQueue, tracks: Track[], trackIndex: number): PlayQueue {
  if (!storedQueue.shuffle || storedQueue.trackCount !== tracks.length) {
    return createOrderedQueue(tracks, trackIndex);
  }
  const shuffle = createShuffle(tracks.length, storedQueue.shuffle);
  return { tracks, shuffle, orderIndex: shuffle.order.indexOf(trackIndex) };
}

/**
 * Restores the last queue, paused, unless there is a queue already. It queries the media index, so
 * it is called after the first frame and not by `startRuntime`.
 */
export async function restoreQueue(runtime: Runtime): Promise<void> {
  const { store } = runtime;
  await Promise.all([loadRecord(runtime, queueRecord), loadRecord(runtime, positionRecord)]);
  const storedQueue = store.get(storedQueueAtom);
  if (!storedQueue || store.get(playQueueAtom)) {
    return;
  }
  const tracks = await catchAndLog("listTracks", listTracks(runtime, storedQueue.directory));
  if (!tracks?.length || store.get(playQueueAtom)) {
    return;
  }
  const position = store.get(storedPositionAtom);
  const trackIndex = tracks.findIndex(({ uri }) => uri === position?.trackUri);
  const queue = rebuildQueue(storedQueue, tracks, Math.max(0, trackIndex));
  recordPosition(runtime, position && trackIndex !== -1 ? position.positionMs : 0);
  store.set(playQueueAtom, matchPlaybackMode(runtime, queue));
}
