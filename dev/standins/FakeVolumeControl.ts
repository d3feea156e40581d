import type { Disposer } from "../../src/core/Disposer";
import { Emitter, type Listener } from "../../src/core/Emitter";
import type { AudioStream, VolumeControl } from "../../src/core/platform/adapters/media";
import type { FakeProcess } from "./FakeProcess";

const STEP_COUNTS: Record<AudioStream, number> = { music: 20, alarm: 10 };

export class FakeVolumeControl implements VolumeControl {
  writeCount = 0;
  readonly volumes: Record<AudioStream, number> = { music: 0.45, alarm: 0.7 };
  readonly keyEvents = new Emitter<number>();
  /** Emits after every change, whatever caused it. */
  readonly volumeChanges = new Emitter();

  constructor(private readonly process: FakeProcess) {}

  async getVolume(stream: AudioStream): Promise<number> {
    return this.volumes[stream];
  }

  async setVolume(stream: AudioStream, volume: number): Promise<void> {
    this.writeCount += 1;
    this.volumes[stream] = Math.round(volume * STEP_COUNTS[stream]) / STEP_COUNTS[stream];
    this.volumeChanges.emit();
  }

  subscribeToMusicVolume(listener: Listener<number>): Disposer {
    return this.keyEvents.subscribe(listener);
  }

  pressHardwareKeys(musicVolume: number): void {
    this.volumes.music = musicVolume;
    this.volumeChanges.emit();
    if (this.process.isForeground()) {
      this.keyEvents.emit(musicVolume);
    }
  }
}
