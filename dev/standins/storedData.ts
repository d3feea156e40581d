import type { TrackRow } from "../../src/core/platform/adapters/media";
import { serializeRecord } from "../../src/core/storage/recordFormat";
import type { Alarm } from "../../src/models/Alarm";
import type { Settings } from "../../src/models/Settings";
import type { FakeDevice } from "./FakeDevice";

// Builders for the data that a device holds before the app starts.

export function storeRecord({ storage }: FakeDevice, key: string, data: unknown): void {
  storage.items.set(key, serializeRecord({ key, formatVersion: 1 }, data));
}

/** Adds `settings` to those that are stored already. */
export function storeSettings(device: FakeDevice, settings: Partial<Settings>): void {
  const { data } = JSON.parse(device.storage.items.get("settings") ?? "{}");
  storeRecord(device, "settings", { ...data, ...settings });
}

/** An alarm defaults to an enabled one-time alarm at 07:00 with the id "alarm-<index>". */
export function storeAlarms(device: FakeDevice, alarms: Partial<Alarm>[]): void {
  storeRecord(device, "alarms", {
    alarms: alarms.map((alarm, index) => ({
      id: `alarm-${index}`,
      time: "07:00",
      days: [],
      enabled: true,
      ...alarm,
    })),
  });
}

export const MUSIC_ROOT = "/storage/emulated/0/Music";

export function buildTrackRow(id: number, overrides: Partial<TrackRow> = {}): TrackRow {
  return {
    uri: `content://media/external/audio/media/${id}`,
    directory: `${MUSIC_ROOT}/Album`,
    fileName: `track ${id}.mp3`,
    title: `Track ${id}`,
    artist: "Artist",
    albumId: null,
    discNumber: null,
    trackNumber: null,
    durationMs: 180_000,
    ...overrides,
  };
}
