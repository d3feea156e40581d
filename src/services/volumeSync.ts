import { atom } from "jotai/vanilla";

import { settingAtoms } from "../atoms/settingsAtoms";
import { combineDisposers, type Disposer } from "../core/Disposer";
import { catchAndLog } from "../core/logging";
import type { Runtime } from "../core/Runtime";
import { SerialQueue } from "../core/SerialQueue";
import { applySettings, getSettings } from "./settings";
import { subscribeToTicks } from "./ticker";

/** The music stream's last known volume. It is the `volume` setting rounded to a hardware step. */
const streamVolumeAtom = atom<number | null>(null);

const volumeQueueAtom = atom(() => new SerialQueue());

function adoptStreamVolume(runtime: Runtime, volume: number): void {
  runtime.store.set(streamVolumeAtom, volume);
  applySettings(runtime, { volume });
}

/** Adopts a change that the hardware keys made while the activity was paused. */
export async function refreshVolume(runtime: Runtime): Promise<void> {
  const { store, adapters } = runtime;
  await store.get(volumeQueueAtom).enqueue(async () => {
    const volume = await catchAndLog("getVolume", adapters.volumeControl.getVolume("music"));
    if (volume !== null && volume !== store.get(streamVolumeAtom)) {
      adoptStreamVolume(runtime, volume);
    }
  });
}

async function writeVolume(runtime: Runtime): Promise<void> {
  const { store, adapters } = runtime;
  const { volume } = getSettings(runtime);
  if (volume !== store.get(streamVolumeAtom)) {
    await adapters.volumeControl.setVolume("music", volume);
    store.set(streamVolumeAtom, await adapters.volumeControl.getVolume("music"));
  }
}

/** Keeps the `volume` setting and the music stream equal, in both directions. */
export function startVolumeSync(runtime: Runtime): Disposer {
  const { store, adapters } = runtime;
  store.set(streamVolumeAtom, getSettings(runtime).volume);
  return combineDisposers([
    store.sub(settingAtoms.volume, () => {
      catchAndLog(
        "setVolume",
        store.get(volumeQueueAtom).enqueue(() => writeVolume(runtime)),
      );
    }),
    adapters.volumeControl.subscribeToMusicVolume((volume) => adoptStreamVolume(runtime, volume)),
    subscribeToTicks(runtime, async (reason) => {
      if (reason === "resume") {
        await refreshVolume(runtime);
      }
    }),
  ]);
}
