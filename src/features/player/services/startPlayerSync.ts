import { atom } from "jotai/vanilla";

import { isRingingAtom } from "../../../atoms/alarmAtoms";
import {
  isPlayingAtom,
  playerGainAtom,
  playQueueAtom,
  positionSampleAtom,
  sleepTimerAtom,
} from "../../../atoms/playerAtoms";
import { settingAtoms } from "../../../atoms/settingsAtoms";
import { combineDisposers, type Disposer } from "../../../core/Disposer";
import { catchAndLog } from "../../../core/logging";
import type { Runtime } from "../../../core/Runtime";
import { repeatEveryMinute } from "../../../services/repeatEveryMinute";
import { pausePlayback } from "./playerCommands";
import { handlePlayerEvent } from "./playerEvents";
import { isPlayerLoaded, matchPlaybackMode, runQueueTask, updateNextItem } from "./playerSession";
import { saveQueue } from "./queueStorage";

const playsDuringAlarmAtom = atom((get) => get(isPlayingAtom) && get(isRingingAtom));

function updatePlayOrder(runtime: Runtime): Promise<void> {
  return runQueueTask(runtime, async (currentQueue) => {
    const queue = matchPlaybackMode(runtime, currentQueue);
    runtime.store.set(playQueueAtom, queue);
    saveQueue(runtime);
    await catchAndLog("updateNextItem", updateNextItem(runtime, queue));
  });
}

function applyGain(runtime: Runtime): void {
  if (isPlayerLoaded(runtime)) {
    catchAndLog("setGain", runtime.adapters.musicPlayer.setGain(runtime.store.get(playerGainAtom)));
  }
}

/** Connects the native player with the store. It does not set the player up. */
export function startPlayerSync(runtime: Runtime): Disposer {
  const { store, adapters } = runtime;
  return combineDisposers([
    adapters.musicPlayer.subscribe((event) => handlePlayerEvent(runtime, event)),
    store.sub(settingAtoms.playbackMode, () => updatePlayOrder(runtime)),
    store.sub(sleepTimerAtom, () => updatePlayOrder(runtime)),
    store.sub(playerGainAtom, () => applyGain(runtime)),
    store.sub(positionSampleAtom, () => saveQueue(runtime)),
    repeatEveryMinute(runtime, isPlayingAtom, () => saveQueue(runtime)),
    store.sub(playsDuringAlarmAtom, () => {
      if (store.get(playsDuringAlarmAtom)) {
        pausePlayback(runtime);
      }
    }),
  ]);
}
