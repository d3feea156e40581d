import type { Disposer } from "../../src/core/Disposer";
import { Emitter, type Listener } from "../../src/core/Emitter";
import type { MusicPlayer, PlayerEvent, PlayerItem } from "../../src/core/platform/adapters/media";
import type { AudioOutput } from "./AudioOutput";
import type { FakeProcess } from "./FakeProcess";

export class FakeMusicPlayer implements MusicPlayer {
  currentItem: PlayerItem | null = null;
  nextItem: PlayerItem | null = null;
  playing = false;
  /** As during a call: playback pauses again as soon as it starts. */
  refusesAudioFocus = false;
  gain = 1;
  loadCount = 0;
  /** The number of items that have crossed the bridge. */
  receivedItemCount = 0;
  readonly events = new Emitter<PlayerEvent>();

  constructor(
    process: FakeProcess,
    private readonly output: AudioOutput,
  ) {
    process.killEvents.subscribe(() => this.destroyService());
  }

  async loadItem(
    item: PlayerItem,
    { positionMs, playing }: { positionMs: number; playing: boolean },
  ): Promise<void> {
    this.loadCount += 1;
    this.receivedItemCount += 1;
    this.makeCurrent(item, positionMs);
    this.setPlaying(playing);
  }

  async setNextItem(item: PlayerItem | null): Promise<void> {
    this.assertSetUp();
    this.receivedItemCount += item ? 1 : 0;
    this.nextItem = item;
  }

  async play(): Promise<void> {
    this.assertSetUp();
    this.setPlaying(true);
  }

  async pause(): Promise<void> {
    this.assertSetUp();
    this.setPlaying(false);
  }

  async seekTo(positionMs: number): Promise<void> {
    this.assertSetUp();
    this.output.seekTo(positionMs);
  }

  async getPositionMs(): Promise<number> {
    this.assertSetUp();
    return this.output.getPositionMs();
  }

  async setGain(gain: number): Promise<void> {
    this.assertSetUp();
    this.gain = gain;
    this.output.setGain?.(gain);
  }

  subscribe(listener: Listener<PlayerEvent>): Disposer {
    return this.events.subscribe(listener);
  }

  unplugHeadphones(): void {
    this.setPlaying(false);
  }

  destroyService(): void {
    this.output.setPlaying(false);
    this.playing = false;
    this.currentItem = null;
    this.nextItem = null;
  }

  private assertSetUp(): void {
    if (!this.currentItem) {
      throw new Error("The player is not set up; call loadItem first");
    }
  }

  private setPlaying(playing: boolean): void {
    this.output.setPlaying(playing);
    if (this.playing !== playing) {
      this.playing = playing;
      this.events.emit({
        type: "playingChanged",
        playing,
        positionMs: this.output.getPositionMs(),
      });
    }
    if (playing && this.refusesAudioFocus) {
      this.setPlaying(false);
    }
  }

  private makeCurrent(item: PlayerItem, positionMs: number): void {
    this.currentItem = item;
    this.nextItem = null;
    this.output.loadItem(item, {
      onEnd: () => this.handleEnd(item),
      onError: () => this.events.emit({ type: "failed", key: item.key }),
    });
    this.output.seekTo(positionMs);
  }

  private handleEnd(endedItem: PlayerItem): void {
    const { nextItem } = this;
    if (nextItem) {
      this.makeCurrent(nextItem, 0);
      this.setPlaying(true);
      this.events.emit({ type: "advanced", key: nextItem.key });
    } else {
      this.events.emit({ type: "ended", key: endedItem.key });
      this.output.seekTo(0);
      this.setPlaying(false);
    }
  }
}
