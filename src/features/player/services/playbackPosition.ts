import { currentTrackAtom, isPlayingAtom, positionSampleAtom } from "../../../atoms/playerAtoms";
import type { Runtime } from "../../../core/Runtime";

export function recordPosition({ store, adapters }: Runtime, positionMs: number): void {
  store.set(positionSampleAtom, { positionMs, elapsedMs: adapters.timeSource.getElapsedMs() });
}

/** Extrapolates the last sample, so that reading the position needs no native call. */
export function getPositionMs({ store, adapters }: Runtime): number {
  const { positionMs, elapsedMs } = store.get(positionSampleAtom);
  const playedMs = store.get(isPlayingAtom) ? adapters.timeSource.getElapsedMs() - elapsedMs : 0;
  const maxPositionMs = store.get(currentTrackAtom)?.durationMs || Infinity;
  return Math.round(Math.min(positionMs + playedMs, maxPositionMs));
}

export function recordPlayState(
  runtime: Runtime,
  playing: boolean,
  positionMs = getPositionMs(runtime),
): void {
  recordPosition(runtime, positionMs);
  runtime.store.set(isPlayingAtom, playing);
}
