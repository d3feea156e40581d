import type { KeyValueStorage } from "../../src/core/platform/adapters/storage";
import type { Localization } from "../../src/core/platform/adapters/system";
import type { DeviceAdapters } from "../../src/core/platform/DeviceAdapters";
import type { FakeDevice } from "../standins/FakeDevice";
import { FakeMusicPlayer } from "../standins/FakeMusicPlayer";
import { connectAlarmAudio } from "./alarmAudio";
import { BrowserAudioOutput } from "./BrowserAudioOutput";
import { browserDateTimePicker } from "./browserDateTimePicker";
import { browserFilePicker } from "./browserFilePicker";
import { browserSpeechEngine } from "./browserSpeechEngine";
import { createRelayTcpListener } from "./relayTcpListener";
import { ServedMediaIndex } from "./ServedMediaIndex";

/** Leaves 1% readable, as a phone's backlight does. */
const MAX_OVERLAY_OPACITY = 0.3;

const browserStorage: KeyValueStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItems: async (items) =>
    Object.entries(items).forEach(([key, text]) => localStorage.setItem(key, text)),
};

const browserLocalization: Localization = {
  getLocaleTag: () => new Intl.DateTimeFormat().resolvedOptions().locale,
  uses24HourClock: () =>
    !new Intl.DateTimeFormat(undefined, { hour: "numeric" }).resolvedOptions().hour12,
  getFirstWeekday() {
    const locale: Intl.Locale & { getWeekInfo?(): { firstDay: number } } = new Intl.Locale(
      this.getLocaleTag(),
    );
    return (locale.getWeekInfo?.().firstDay ?? 0) % 7;
  },
};

function connectBacklight({ display }: FakeDevice): void {
  const overlay = document.getElementById("backlight")!;
  display.systemBrightness = 1;
  display.brightnessChanges.subscribe((brightness) => {
    overlay.style.opacity = String((1 - brightness) * MAX_OVERLAY_OPACITY);
  });
}

/** Returns the stand-ins of `device`, with the browser in place of those that it can provide. */
export function createPreviewAdapters(device: FakeDevice): DeviceAdapters {
  connectBacklight(device);
  connectAlarmAudio(device);
  return {
    ...device,
    dateTimePicker: browserDateTimePicker,
    filePicker: browserFilePicker,
    localization: browserLocalization,
    mediaIndex: new ServedMediaIndex(device.mediaPermission),
    musicPlayer: new FakeMusicPlayer(device.process, new BrowserAudioOutput(device.volumeControl)),
    randomSource: {
      getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
    },
    speechEngine: browserSpeechEngine,
    storage: browserStorage,
    tcpListener: createRelayTcpListener(),
  };
}
