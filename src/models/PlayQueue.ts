import type { Track } from "./Track";

export const SLEEP_TIMER_DURATIONS_MIN = [15, 30, 45, 60, 90] as const;

/** The inputs that reproduce one shuffled pass, so that storage need not hold its order. */
export interface ShuffleParameters {
  seed: number;
  firstTrackIndex: number;
}

export interface Shuffle extends ShuffleParameters {
  /** A permutation of the indexes of `PlayQueue.tracks`. */
  order: Uint32Array;
}

/** The tracks of one directory, never empty, and a position in their play order. */
export interface PlayQueue {
  tracks: Track[];
  shuffle: Shuffle | null;
  /** An index into `shuffle.order`, or into `tracks` if `shuffle` is null. */
  orderIndex: number;
}

export function getCurrentTrackIndex({ shuffle, orderIndex }: PlayQueue): number {
  return shuffle ? shuffle.order[orderIndex] : orderIndex;
}

export function getCurrentTrack(queue: PlayQueue): Track {
  return queue.tracks[getCurrentTrackIndex(queue)];
}
