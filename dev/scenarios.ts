import type { DeviceAdapters } from "../src/core/platform/DeviceAdapters";
import { addDays, getLocalDateTime } from "../src/core/time/localTime";
import { type Alarm, MAX_ALARM_COUNT } from "../src/models/Alarm";
import { MINUTE_MS, padTwoDigits } from "../src/models/durations";
import type { FakeDevice } from "./standins/FakeDevice";
import { generateLibrary } from "./standins/generateLibrary";
import { storeAlarms, storeRecord, storeSettings } from "./standins/storedData";
import { TEST_PIN } from "./testPin";

/** Prepares `device`. It can also put one of the device's own stand-ins back into `adapters`. */
type Scenario = (device: FakeDevice, adapters: DeviceAdapters) => void | Promise<void>;

const WEEKDAYS = [1, 2, 3, 4, 5];
const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const LONG_LABEL = "Water the plants and take the bins out!!";

function getLocalTimeIn(
  { timeSource }: FakeDevice,
  offsetMin: number,
): { date: string; time: string } {
  return getLocalDateTime(timeSource.getNowMs() + offsetMin * MINUTE_MS, timeSource.getTimeZone());
}

/** Stores a daily alarm whose unhandled occurrence is `offsetMin` from now. */
function storeAlarmIn(device: FakeDevice, offsetMin: number, overrides: Partial<Alarm> = {}): void {
  const { date, time } = getLocalTimeIn(device, offsetMin);
  const lastOccurrence = { date: addDays(date, -1), outcome: "none" } as const;
  storeAlarms(device, [{ time, days: EVERY_DAY, label: "Work", lastOccurrence, ...overrides }]);
}

/** Queues the first track that matches `searchTerm`, or else the first of the library. */
async function storeQueue(
  device: FakeDevice,
  { mediaIndex }: DeviceAdapters,
  searchTerm: string,
): Promise<void> {
  const { rows } = await mediaIndex.searchTracks([searchTerm], { offset: 0, limit: 1 });
  const [directory] = await mediaIndex.listDirectories();
  const row = rows[0] ?? (directory && (await mediaIndex.findTrack(directory.coverTrackUri)));
  if (row) {
    storeRecord(device, "queue", { directory: row.directory, trackCount: 0, shuffle: null });
    storeRecord(device, "position", {
      trackUri: row.uri,
      positionMs: Math.round(row.durationMs / 3),
    });
  }
}

/** Generated tracks have no files, so they play silently. */
function createLibraryScenario(trackCount: number): Scenario {
  return (device, adapters) => {
    adapters.mediaIndex = device.mediaIndex;
    adapters.musicPlayer = device.musicPlayer;
    device.mediaIndex.rows = generateLibrary(trackCount);
  };
}

const SCENARIOS: Record<string, Scenario> = {
  fresh: () => {},
  remote: (device) => storeSettings(device, { remoteEnabled: true, remotePin: TEST_PIN }),
  light: (device) => storeSettings(device, { theme: "light" }),
  async demo(device, adapters) {
    storeRecord(device, "gestureHintShown", true);
    storeSettings(device, {
      use24h: false,
      remotePin: TEST_PIN,
      playbackMode: "shuffle",
      announceEnabled: true,
      nightDimTime: "22:30",
    });
    storeAlarms(device, [
      { time: "06:45", days: WEEKDAYS, label: "Work", brightnessRampDurationMin: 15 },
      {
        time: "08:30",
        days: [0, 6],
        label: "Long run",
        skipNextDate: addDays(getLocalTimeIn(device, 0).date, 2),
      },
      { time: "14:15", label: "Nap", enabled: false },
      { time: "20:00", days: EVERY_DAY, label: "Medication" },
    ]);
    await storeQueue(device, adapters, "Berceuse");
  },
  async "long-text"(device, adapters) {
    storeAlarms(device, [{ time: "10:45", days: [0, 1, 2, 3, 5, 6], label: LONG_LABEL }]);
    await storeQueue(device, adapters, "Nocturne");
  },

  "segment-face": (device) =>
    storeSettings(device, { use24h: true, clockFace: "segment", digitColor: "#FFB74D" }),
  "large-clock": (device) => storeSettings(device, { clockSizePct: 150 }),
  "date-above": (device) => storeSettings(device, { clockSizePct: 70, dateOffsetPct: -40 }),
  dimmed: (device) =>
    storeSettings(device, { clockFace: "thin", nightColor: "red", dimTimeoutSec: 5 }),
  "brightness-ramp": (device) => storeAlarmIn(device, 3, { brightnessRampDurationMin: 30 }),

  ringing: (device) => storeAlarmIn(device, 0),
  "ringing-hold"(device) {
    storeSettings(device, { holdToDismiss: true });
    storeAlarmIn(device, 0, { label: LONG_LABEL, overlayBg: "#FFD9A0", overlayFg: "#000000" });
  },
  "missed-alarm": (device) => storeAlarmIn(device, -45),
  "many-alarms"(device) {
    const alarms = Array.from({ length: MAX_ALARM_COUNT }, (_, index) => ({
      time: `${padTwoDigits(index % 20)}:${padTwoDigits(Math.floor(index / 20) * 10)}`,
      days: index % 3 === 0 ? WEEKDAYS : [],
      label: `Reminder ${index + 1}`,
      enabled: index % 7 !== 0,
    }));
    storeAlarms(device, alarms);
  },
  "notifications-denied"(device) {
    device.notifier.permissions.notifications = false;
  },
  "full-screen-denied"(device) {
    device.notifier.permissions.fullScreenIntent = false;
  },
  "scheduling-error"(device) {
    device.notifier.failsScheduling = true;
  },
  "battery-low"(device) {
    device.deviceStatus.battery = { level: 0.12, charging: false };
  },

  "media-denied"(device) {
    device.mediaPermission.granted = false;
  },
  "media-empty"(device, adapters) {
    adapters.mediaIndex = device.mediaIndex;
  },
  "media-error"(device, adapters) {
    adapters.mediaIndex = device.mediaIndex;
    device.mediaIndex.failsQueries = true;
  },
  "media-loading"(device, adapters) {
    adapters.mediaIndex = device.mediaIndex;
    device.mediaIndex.rows = new Promise(() => {});
  },
  "small-library": createLibraryScenario(500),
  "large-library": createLibraryScenario(50_000),

  "silent-speech"(device, adapters) {
    adapters.speechEngine = device.speechEngine;
  },
  "no-speech-engine"(device, adapters) {
    adapters.speechEngine = device.speechEngine;
    device.speechEngine.voices = null;
  },
  "no-wifi"(device) {
    device.network.wifiAddress = null;
  },
  "port-in-use"(device, adapters) {
    adapters.tcpListener = device.tcpListener;
    device.tcpListener.isPortInUse = true;
  },
  "login-blocked": (device) => storeRecord(device, "loginFailures", { blocked: true }),
  "read-error"(device) {
    device.storage.failsReads = true;
  },
  "write-error"(device) {
    device.storage.failsWrites = true;
  },
};

/** Applies the named scenarios in order. With any scenario, each page load is a fresh install. */
export async function applyScenarios(
  names: string[],
  device: FakeDevice,
  adapters: DeviceAdapters,
): Promise<void> {
  for (const name of names) {
    if (!Object.hasOwn(SCENARIOS, name)) {
      throw new Error(
        `scenario must be one of ${Object.keys(SCENARIOS).join(", ")}, received "${name}"`,
      );
    }
    adapters.storage = device.storage;
    await SCENARIOS[name](device, adapters);
  }
}
