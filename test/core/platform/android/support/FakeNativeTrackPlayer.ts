import { DeviceEventEmitter } from "react-native";
import type { Track } from "react-native-track-player";

/** The library's native module. Events wait for `deliverEvents`, so that a test can order races. */
export class FakeNativeTrackPlayer {
  tracks: Track[] = [];
  activeIndex = 0;
  positionSec = 0;
  playWhenReady = false;
  isFocusRefused = false;
  state = "none";
  setupOptions: object[] = [];
  private pendingEvents: [string, object][] = [];

  get activeKey(): string {
    return this.tracks[this.activeIndex].key;
  }

  deliverEvents(): number {
    const events = this.pendingEvents.splice(0);
    events.forEach(([eventName, payload]) => DeviceEventEmitter.emit(eventName, payload));
    return events.length;
  }

  finishTrack() {
    if (this.activeIndex + 1 < this.tracks.length) {
      this.activateTrack(this.activeIndex + 1);
    } else {
      this.setState("ended");
    }
  }

  /** The library handles the transition after the error, which overwrites the error state. */
  advanceToUnreadableTrack() {
    this.activateTrack(this.activeIndex + 1);
    ["error", "loading", "none"].forEach((state) => this.setState(state));
  }

  failTrack() {
    this.setState("error");
  }

  getConstants() {
    return { STATE_READY: "ready", STATE_PAUSED: "paused" };
  }

  addListener() {}

  removeListeners() {}

  async setupPlayer(options: object) {
    this.setupOptions.push(options);
  }

  async updateOptions() {}

  async setQueue(tracks: Track[]) {
    this.tracks = tracks;
    this.activateTrack(0);
  }

  async add(tracks: Track[]) {
    this.tracks.push(...tracks);
  }

  async remove(indexes: number[]) {
    this.tracks = this.tracks.filter((_track, index) => !indexes.includes(index));
    this.activeIndex -= indexes.filter((index) => index < this.activeIndex).length;
  }

  async removeUpcomingTracks() {
    this.tracks.splice(this.activeIndex + 1);
  }

  async play() {
    this.updatePlayWhenReady(!this.isFocusRefused);
  }

  async pause() {
    this.updatePlayWhenReady(false);
  }

  async seekTo(positionSec: number) {
    this.positionSec = positionSec;
  }

  async getActiveTrack() {
    return this.tracks[this.activeIndex];
  }

  async getActiveTrackIndex() {
    return this.activeIndex;
  }

  async getPlaybackState() {
    return { state: this.state };
  }

  async getPlayWhenReady() {
    return this.playWhenReady;
  }

  async getProgress() {
    return { position: this.positionSec };
  }

  private activateTrack(index: number) {
    this.activeIndex = index;
    this.positionSec = 0;
    this.pendingEvents.push(["playback-active-track-changed", { track: this.tracks[index] }]);
    this.setState("ready");
  }

  private setState(state: string) {
    this.state = state;
    this.pendingEvents.push(["playback-state", { state }]);
  }

  private updatePlayWhenReady(playWhenReady: boolean) {
    if (playWhenReady === this.playWhenReady) {
      return;
    }
    this.playWhenReady = playWhenReady;
    this.pendingEvents.push(["playback-play-when-ready-changed", { playWhenReady }]);
    if (!playWhenReady) {
      this.setState("paused");
    }
  }
}
