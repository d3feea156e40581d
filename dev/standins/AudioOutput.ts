import type { PlayerItem } from "../../src/core/platform/adapters/media";

export interface AudioCallbacks {
  onEnd(): void;
  onError(): void;
}

/** Plays one item for `FakeMusicPlayer`: silently in tests, audibly in the preview. */
export interface AudioOutput {
  /** Replaces the item and pauses. */
  loadItem(item: PlayerItem, callbacks: AudioCallbacks): void;
  setPlaying(playing: boolean): void;
  seekTo(positionMs: number): void;
  getPositionMs(): number;
  setGain?(gain: number): void;
}
