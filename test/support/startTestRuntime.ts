import { connectRuntime } from "../../dev/standins/connectRuntime";
import { FakeDevice } from "../../dev/standins/FakeDevice";
import {
  buildTrackRow,
  MUSIC_ROOT,
  storeAlarms,
  storeSettings,
} from "../../dev/standins/storedData";
import { toastAtom } from "../../src/atoms/toastAtoms";
import type { TrackRow } from "../../src/core/platform/adapters/media";
import type { DeviceAdapters } from "../../src/core/platform/DeviceAdapters";
import type { Runtime } from "../../src/core/Runtime";
import type { Alarm } from "../../src/models/Alarm";
import type { Settings } from "../../src/models/Settings";
import { flushPromises, installFakeClock } from "./time";

export interface TestRuntimeOptions {
  /** In the format of `parseInstant`. */
  now?: string;
  timeZone?: string;
  settings?: Partial<Settings>;
  alarms?: Partial<Alarm>[];
  tracks?: TrackRow[];
  adapters?: Partial<DeviceAdapters>;
  /** Changes the device before the app starts. */
  prepareDevice?(device: FakeDevice): void;
}

export const ALBUM_DIRECTORY = `${MUSIC_ROOT}/Album`;

const startedDevices: FakeDevice[] = [];

afterEach(() => startedDevices.splice(0).forEach((device) => device.process.kill()));

/** Returns "Track 1" to "Track <trackCount>" of `ALBUM_DIRECTORY`, each three minutes long. */
export function buildAlbum(trackCount: number) {
  return Array.from({ length: trackCount }, (_, index) => buildTrackRow(index + 1));
}

/** Starts the real runtime in the foreground of a fake device, with no screen mounted. */
export async function startTestRuntime(options: TestRuntimeOptions = {}) {
  installFakeClock(options.now ?? "21:05");
  const device = new FakeDevice();
  device.timeSource.timeZone = options.timeZone ?? "UTC";
  device.mediaIndex.rows = options.tracks ?? [];
  if (options.settings) {
    storeSettings(device, options.settings);
  }
  if (options.alarms) {
    storeAlarms(device, options.alarms);
  }
  options.prepareDevice?.(device);

  const runtime = connectRuntime(device, { ...device, ...options.adapters });
  startedDevices.push(device);
  await openApp(device);
  return { runtime, device };
}

export async function openApp(device: FakeDevice) {
  await device.process.moveToForeground();
  await flushPromises();
}

export async function restartApp(device: FakeDevice) {
  await flushPromises();
  device.process.kill();
  await openApp(device);
}

export function getToastMessage({ store }: Runtime) {
  return store.get(toastAtom)?.message ?? null;
}
