import {
  getCurrentTrackIndex,
  type PlayQueue,
  type Shuffle,
  type ShuffleParameters,
} from "../../../models/PlayQueue";
import type { PlaybackMode } from "../../../models/Settings";
import type { Track } from "../../../models/Track";

/** A seed is an integer from 1 to `MAX_SEED`. */
export const MAX_SEED = 2 ** 31 - 2;

/** The Park-Miller generator. Stored queues depend on its sequence. */
function getNextSeed(seed: number): number {
  return (seed * 48271) % (MAX_SEED + 1);
}

/** A Fisher-Yates shuffle of all tracks except the first. */
export function createShuffle(
  trackCount: number,
  { seed, firstTrackIndex }: ShuffleParameters,
): Shuffle {
  const order = new Uint32Array(trackCount).map(
    (_, index) => (firstTrackIndex + index) % trackCount,
  );
  let randomValue = seed;
  for (let index = trackCount - 1; index > 1; index--) {
    randomValue = getNextSeed(randomValue);
    const otherIndex = 1 + (randomValue % index);
    const trackIndex = order[index];
    order[index] = order[otherIndex];
    order[otherIndex] = trackIndex;
  }
  return { seed, firstTrackIndex, order };
}

export function createOrderedQueue(tracks: Track[], trackIndex: number): PlayQueue {
  return { tracks, shuffle: null, orderIndex: trackIndex };
}

export function createShuffledQueue(
  tracks: Track[],
  firstTrackIndex: number,
  seed: number,
): PlayQueue {
  return {
    tracks,
    shuffle: createShuffle(tracks.length, { seed, firstTrackIndex }),
    orderIndex: 0,
  };
}

/** Starts a new pass with any track but the current one. */
function reshuffleQueue(queue: PlayQueue, previousSeed: number): PlayQueue {
  const trackCount = queue.tracks.length;
  const seed = getNextSeed(previousSeed);
  const distance = 1 + (seed % Math.max(1, trackCount - 1));
  return createShuffledQueue(
    queue.tracks,
    (getCurrentTrackIndex(queue) + distance) % trackCount,
    seed,
  );
}

export function isAtLastTrack({ tracks, orderIndex }: PlayQueue): boolean {
  return orderIndex === tracks.length - 1;
}

/** Moves to the next track. After the last track, it starts the next pass. */
export function moveForward(queue: PlayQueue): PlayQueue {
  if (!isAtLastTrack(queue)) {
    return { ...queue, orderIndex: queue.orderIndex + 1 };
  }
  return queue.shuffle ? reshuffleQueue(queue, queue.shuffle.seed) : { ...queue, orderIndex: 0 };
}

/** Moves to the previous track. Returns null at the first track, unless `mode` repeats. */
export function moveBackward(queue: PlayQueue, mode: PlaybackMode): PlayQueue | null {
  if (queue.orderIndex > 0) {
    return { ...queue, orderIndex: queue.orderIndex - 1 };
  }
  const wraps = mode === "repeatAll" || mode === "repeatOne";
  return wraps ? { ...queue, orderIndex: queue.tracks.length - 1 } : null;
}
