import { VolumeManager, type VolumeResult } from "react-native-volume-manager";

import { Emitter } from "../../Emitter";
import { catchAndLog } from "../../logging";
import { SerialQueue } from "../../SerialQueue";
import type { AudioStream, VolumeControl } from "../adapters/media";
import { appLifecycle } from "./appLifecycle";

/** On Android the result has a field for each stream, which the library's type omits. */
type StreamVolumes = VolumeResult & Record<AudioStream, number>;

async function getVolume(stream: AudioStream): Promise<number> {
  return ((await VolumeManager.getVolume()) as StreamVolumes)[stream];
}

export function createVolumeControl(): VolumeControl {
  const musicVolumeChanges = new Emitter<number>();
  const operations = new SerialQueue();
  /** The step that `setVolume` selected, or null if the volume may have changed since. */
  let writtenMusicVolume: number | null = null;

  async function writeVolume(stream: AudioStream, volume: number): Promise<void> {
    await VolumeManager.setVolume(volume, { type: stream });
    // The library does not wait for the write. This read runs after it on the same native thread.
    const appliedVolume = await getVolume(stream);
    if (stream === "music") {
      writtenMusicVolume = appliedVolume;
    }
  }

  /** Android also broadcasts the app's own writes, possibly after a later one, so it reads again. */
  async function reportExternalChange(): Promise<void> {
    const volume = await getVolume("music");
    if (volume !== writtenMusicVolume) {
      writtenMusicVolume = null;
      musicVolumeChanges.emit(volume);
    }
  }

  // Never removed, because removing any listener stops the library's events for all of them.
  VolumeManager.addVolumeListener(({ type }) => {
    if (type === "music" && appLifecycle.isForeground()) {
      catchAndLog("Reading a volume change", operations.enqueue(reportExternalChange));
    }
  });
  appLifecycle.subscribe(() => {
    writtenMusicVolume = null;
  });

  return {
    getVolume,
    setVolume: (stream, volume) => operations.enqueue(() => writeVolume(stream, volume)),
    subscribeToMusicVolume: (listener) => musicVolumeChanges.subscribe(listener),
  };
}
