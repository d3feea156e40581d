import { VolumeManager, type VolumeResult } from "react-native-volume-manager";

import { Emitter } from "../../Emitter";
import type { AudioStream, VolumeControl } from "../adapters/media";
import { appLifecycle } from "./appLifecycle";

/** On Android the result has a field for each stream, which the library's type omits. */
type StreamVolumes = VolumeResult & Record<AudioStream, number>;

export function createVolumeControl(): VolumeControl {
  const musicVolumeChanges = new Emitter<number>();
  // Never removed, because removing any listener stops the library's events for all of them.
  VolumeManager.addVolumeListener(({ type, volume }) => {
    if (type === "music" && appLifecycle.isForeground()) {
      musicVolumeChanges.emit(volume);
    }
  });
  return {
    getVolume: async (stream) => ((await VolumeManager.getVolume()) as StreamVolumes)[stream],
    setVolume: (stream, volume) => VolumeManager.setVolume(volume, { type: stream }),
    subscribeToMusicVolume: (listener) => musicVolumeChanges.subscribe(listener),
  };
}
