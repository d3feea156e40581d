import { atom } from "jotai/vanilla";

import { getCurrentTrack, type PlayQueue } from "../models/PlayQueue";

/** A position and the `TimeSource.getElapsedMs` value at which it was measured. */
export interface PositionSample {
  positionMs: number;
  elapsedMs: number;
}

export type SleepTimer =
  { type: "duration"; durationMin: number; endElapsedMs: number } | { type: "trackEnd" };

export const playQueueAtom = atom<PlayQueue | null>(null);

export const currentTrackAtom = atom((get) => {
  const queue = get(playQueueAtom);
  return queue && getCurrentTrack(queue);
});

export const isPlayingAtom = atom(false);

export const positionSampleAtom = atom<PositionSample>({ positionMs: 0, elapsedMs: 0 });

export const sleepTimerAtom = atom<SleepTimer | null>(null);

export const fadeGainAtom = atom(1);
export const duckingGainAtom = atom(1);
export const playerGainAtom = atom((get) => get(fadeGainAtom) * get(duckingGainAtom));
