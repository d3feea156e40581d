import { createStore } from "jotai/vanilla";

import { combineDisposers, type Disposer } from "../core/Disposer";
import type { DeviceAdapters } from "../core/platform/DeviceAdapters";
import type { Runtime } from "../core/Runtime";
import { alarmRecord } from "../features/alarm/services/alarmRecord";
import { startAlarms } from "../features/alarm/services/startAlarms";
import { startAnnouncements } from "../features/announcement/services/startAnnouncements";
import { startAutoDim } from "../features/clock/services/autoDim";
import { startBrightnessRamp } from "../features/clock/services/startBrightnessRamp";
import { startDisplaySync } from "../features/clock/services/startDisplaySync";
import { startPlayerSync } from "../features/player/services/startPlayerSync";
import { startPortal } from "../features/remote/services/portalServer";
import { startBrightnessSchedule } from "../features/schedule/services/startBrightnessSchedule";
import { startMusicStop } from "../features/schedule/services/startMusicStop";
import { loadRecord, startStorageRetries } from "../services/persistence";
import { initializeSettings } from "../services/settings";
import { startTicker } from "../services/ticker";
import { startVolumeSync } from "../services/volumeSync";
import { startWakeups } from "../services/wakeups";

export interface StartedRuntime extends Runtime {
  /** Removes every listener and timer. What is armed on the device stays armed. */
  stop: Disposer;
}

/** The ticker and the wakeups come first, because the other services use them as they start. */
const SERVICES: ((runtime: Runtime) => Disposer)[] = [
  startTicker,
  startWakeups,
  startStorageRetries,
  startAlarms,
  startVolumeSync,
  startDisplaySync,
  startAutoDim,
  startBrightnessRamp,
  startPlayerSync,
  startMusicStop,
  startBrightnessSchedule,
  startAnnouncements,
  startPortal,
];

/** Loads storage and starts all behavior. It needs no screen, and it never rejects. */
export async function startRuntime(adapters: DeviceAdapters): Promise<StartedRuntime> {
  const runtime: Runtime = { adapters, store: createStore() };
  await Promise.all([initializeSettings(runtime), loadRecord(runtime, alarmRecord)]);
  return {
    ...runtime,
    stop: combineDisposers(SERVICES.map((startService) => startService(runtime))),
  };
}
