import TrackPlayer, { Event, State, type Track } from "react-native-track-player";

import { combineDisposers, type Disposer } from "../../Disposer";
import { Emitter, type Listener } from "../../Emitter";
import { catchAndLog } from "../../logging";
import { SerialQueue } from "../../SerialQueue";
import type { MusicPlayer, PlayerEvent, PlayerItem } from "../adapters/media";
import { remoteControlEvents, startPlaybackService } from "./playbackService";

/** The library returns the custom fields `key` and `previousKey` in its events. */
function toTrack(item: PlayerItem, previousKey?: string): Track {
  return {
    key: item.key,
    previousKey,
    url: item.uri,
    title: item.title,
    artist: item.artist ?? undefined,
    artwork: item.artUri ?? undefined,
    duration: item.durationMs / 1000,
  };
}

/**
 * If a track fails in the update that makes it current, the library overwrites its error state with
 * `None`. Nothing else leaves a loaded track in that state.
 */
function isFailureState(state: State): boolean {
  return state === State.Error || state === State.None;
}

async function readPositionMs(): Promise<number> {
  const { position } = await TrackPlayer.getProgress();
  return Math.round(position * 1000);
}

async function removePlayedTracks(): Promise<void> {
  const playedCount = (await TrackPlayer.getActiveTrackIndex()) ?? 0;
  await TrackPlayer.remove(Array.from({ length: playedCount }, (_value, index) => index));
}

/**
 * `currentItem` and `nextItem` change as soon as a command is called, and the native queue follows
 * through `operations`. A native event is compared with them, so that an event which crossed a
 * command never names an item that the caller has replaced. `events.emit` is never awaited, because
 * its listeners call commands.
 */
export class AndroidMusicPlayer implements MusicPlayer {
  private readonly events = new Emitter<PlayerEvent>();
  private readonly operations = new SerialQueue();
  private isSetUp = false;
  private currentItem: PlayerItem | null = null;
  private nextItem: PlayerItem | null = null;
  private hasCurrentItemFailed = false;
  private reportedPlaying = false;

  loadItem(item: PlayerItem, options: { positionMs: number; playing: boolean }): Promise<void> {
    this.currentItem = item;
    this.nextItem = null;
    return this.operations.enqueue(async () => {
      await this.setUpOnce();
      if (!options.playing) {
        await TrackPlayer.pause();
      }
      await this.replaceQueue(item);
      if (options.positionMs > 0) {
        await TrackPlayer.seekTo(options.positionMs / 1000);
      }
      await this.applyPlaying(options.playing);
    });
  }

  setNextItem(item: PlayerItem | null): Promise<void> {
    const previousKey = this.currentItem?.key;
    this.nextItem = item;
    return this.runCommand(async () => {
      await TrackPlayer.removeUpcomingTracks();
      // Adding a track makes the library retry a failed one.
      if (item !== null && item === this.nextItem && !this.hasCurrentItemFailed) {
        await TrackPlayer.add(toTrack(item, previousKey));
      }
    });
  }

  play(): Promise<void> {
    return this.runCommand(() => this.applyPlaying(!this.hasCurrentItemFailed));
  }

  pause(): Promise<void> {
    return this.runCommand(() => this.applyPlaying(false));
  }

  seekTo(positionMs: number): Promise<void> {
    return this.runCommand(() => TrackPlayer.seekTo(positionMs / 1000));
  }

  setGain(gain: number): Promise<void> {
    return this.runCommand(() => TrackPlayer.setVolume(gain));
  }

  subscribe(listener: Listener<PlayerEvent>): Disposer {
    return combineDisposers([this.events.subscribe(listener), remoteControlEvents.subscribe(listener)]);
  }

  private runCommand<Result>(command: () => Promise<Result>): Promise<Result> {
    return this.operations.enqueue(async () => {
      if (!this.isSetUp) {
        throw new Error("The music player is not set up; call loadItem first");
      }
      return command();
    });
  }

  /** Queues the reaction to a native event, which has no caller to report a failure to. */
  private enqueueHandler(handler: () => Promise<void>): void {
    catchAndLog("Handling a player event", this.operations.enqueue(handler));
  }

  private async setUpOnce(): Promise<void> {
    if (this.isSetUp) {
      return;
    }
    await startPlaybackService();
    this.isSetUp = true;
    TrackPlayer.addEventListener(Event.PlaybackActiveTrackChanged, ({ track }) => this.handleTrackChange(track));
    TrackPlayer.addEventListener(Event.PlaybackPlayWhenReadyChanged, () =>
      this.enqueueHandler(() => this.reportPlaying(this.reportedPlaying)),
    );
    TrackPlayer.addEventListener(Event.PlaybackState, ({ state }) => {
      if (state === State.Ended || isFailureState(state)) {
        this.enqueueHandler(() => this.handleStoppedState());
      }
    });
    // Without a pause the music would resume by itself after an alarm or a call.
    TrackPlayer.addEventListener(Event.RemoteDuck, ({ paused }) => {
      if (paused) {
        this.enqueueHandler(() => this.applyPlaying(false));
      }
    });
  }

  /** Avoids `TrackPlayer.load`, which leaves the replaced track in the library's own list. */
  private replaceQueue(item: PlayerItem): Promise<void> {
    this.hasCurrentItemFailed = false;
    return TrackPlayer.setQueue([toTrack(item)]);
  }

  private async applyPlaying(playing: boolean): Promise<void> {
    await (playing ? TrackPlayer.play() : TrackPlayer.pause());
    await this.reportPlaying(playing);
  }

  /** The state differs from `expectedPlaying` if Android refused audio focus. */
  private async reportPlaying(expectedPlaying: boolean): Promise<void> {
    const playing = await TrackPlayer.getPlayWhenReady();
    if (playing !== this.reportedPlaying || playing !== expectedPlaying) {
      this.reportedPlaying = playing;
      this.events.emit({ type: "playingChanged", playing, positionMs: await readPositionMs() });
    }
  }

  private handleTrackChange(track: Track | undefined): void {
    if (this.currentItem === null || track?.previousKey !== this.currentItem.key) {
      return;
    }
    if (this.nextItem !== null && track.key === this.nextItem.key) {
      this.enqueueHandler(removePlayedTracks);
      this.advanceTo(this.nextItem);
    } else {
      // The player entered a next track just before `setNextItem` could remove it.
      this.finishItem(this.currentItem);
    }
  }

  /** A state event names no track and may precede a load, so the state is read again. */
  private async handleStoppedState(): Promise<void> {
    const { state } = await TrackPlayer.getPlaybackState();
    const track = await TrackPlayer.getActiveTrack();
    if (this.currentItem === null || track?.key !== this.currentItem.key) {
      return;
    }
    if (state === State.Ended) {
      this.finishItem(this.currentItem);
    } else if (isFailureState(state) && !this.hasCurrentItemFailed) {
      this.hasCurrentItemFailed = true;
      this.events.emit({ type: "failed", key: this.currentItem.key });
    }
  }

  /** Continues after `item` ended while the native queue did not hold `nextItem`. */
  private finishItem(item: PlayerItem): void {
    const { nextItem } = this;
    if (nextItem !== null) {
      this.enqueueHandler(() => this.replaceQueue(nextItem));
      this.advanceTo(nextItem);
      return;
    }
    // An ended player ignores `play`, so the item is loaded again.
    catchAndLog("Rewinding", this.loadItem(item, { positionMs: 0, playing: false }));
    this.events.emit({ type: "ended", key: item.key });
  }

  private advanceTo(item: PlayerItem): void {
    this.currentItem = item;
    this.nextItem = null;
    this.events.emit({ type: "advanced", key: item.key });
  }
}
