import type { Disposer } from "../../src/core/Disposer";
import type { PlayerItem } from "../../src/core/platform/adapters/media";
import type { AudioCallbacks, AudioOutput } from "./AudioOutput";
import { setLongTimeout } from "./GatedTimers";

/** Ends each item after its `durationMs`. */
export class SilentAudioOutput implements AudioOutput {
  readonly unreadableUris = new Set<string>();

  private readableItem: { durationMs: number; onEnd(): void } | null = null;
  private positionMs = 0;
  private playingSinceMs: number | null = null;
  private cancelEndTimer: Disposer | undefined;

  loadItem({ uri, durationMs }: PlayerItem, { onEnd, onError }: AudioCallbacks): void {
    this.setPlaying(false);
    this.readableItem = this.unreadableUris.has(uri) ? null : { durationMs, onEnd };
    if (!this.readableItem) {
      Promise.resolve().then(onError);
    }
  }

  setPlaying(playing: boolean): void {
    this.restart(this.getPositionMs(), playing);
  }

  seekTo(positionMs: number): void {
    this.restart(positionMs, this.playingSinceMs !== null);
  }

  getPositionMs(): number {
    return (
      this.positionMs + (this.playingSinceMs === null ? 0 : performance.now() - this.playingSinceMs)
    );
  }

  private restart(positionMs: number, playing: boolean): void {
    this.cancelEndTimer?.();
    this.positionMs = positionMs;
    this.playingSinceMs = null;
    if (playing && this.readableItem) {
      this.playingSinceMs = performance.now();
      this.cancelEndTimer = setLongTimeout(
        this.readableItem.onEnd,
        this.readableItem.durationMs - positionMs,
      );
    }
  }
}
