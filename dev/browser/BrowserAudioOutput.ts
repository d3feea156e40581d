import type { PlayerItem } from "../../src/core/platform/adapters/media";
import type { AudioCallbacks, AudioOutput } from "../standins/AudioOutput";
import type { FakeVolumeControl } from "../standins/FakeVolumeControl";
import { createAudioElement, playAudioElement } from "./audioElement";

export class BrowserAudioOutput implements AudioOutput {
  private readonly element = createAudioElement("music");
  private gain = 1;

  constructor(private readonly volumeControl: FakeVolumeControl) {
    volumeControl.volumeChanges.subscribe(() => this.setGain(this.gain));
    this.setGain(1);
  }

  loadItem({ uri }: PlayerItem, { onEnd, onError }: AudioCallbacks): void {
    this.element.onended = onEnd;
    this.element.onerror = onError;
    this.element.src = uri;
  }

  setPlaying(playing: boolean): void {
    if (playing) {
      playAudioElement(this.element);
    } else {
      this.element.pause();
    }
  }

  seekTo(positionMs: number): void {
    this.element.currentTime = positionMs / 1000;
  }

  getPositionMs(): number {
    return this.element.currentTime * 1000;
  }

  setGain(gain: number): void {
    this.gain = gain;
    this.element.volume = gain * this.volumeControl.volumes.music;
  }
}
