import type { Disposer } from "../../src/core/Disposer";
import { Emitter, type Listener } from "../../src/core/Emitter";
import type {
  BatteryState,
  DeviceStatus,
  Localization,
  RandomSource,
  SystemSettings,
  SystemSettingsPage,
} from "../../src/core/platform/adapters/system";

export class FakeLocalization implements Localization {
  localeTag = "en-US";
  use24h = true;
  firstWeekday = 0;

  getLocaleTag(): string {
    return this.localeTag;
  }

  uses24HourClock(): boolean {
    return this.use24h;
  }

  getFirstWeekday(): number {
    return this.firstWeekday;
  }
}

export class FakeDeviceStatus implements DeviceStatus {
  battery: BatteryState = { level: 0.82, charging: true };
  batteryOptimized = false;
  blockedByDoNotDisturb = false;
  readonly powerEvents = new Emitter();

  async getBatteryState(): Promise<BatteryState> {
    return { ...this.battery };
  }

  subscribeToPowerChanges(listener: Listener<void>): Disposer {
    return this.powerEvents.subscribe(listener);
  }

  async isBatteryOptimized(): Promise<boolean> {
    return this.batteryOptimized;
  }

  async isAlarmBlockedByDoNotDisturb(): Promise<boolean> {
    return this.blockedByDoNotDisturb;
  }
}

export class FakeSystemSettings implements SystemSettings {
  lacksPages = false;
  readonly openedPages: SystemSettingsPage[] = [];

  async openPage(page: SystemSettingsPage): Promise<void> {
    if (this.lacksPages) {
      throw new Error(`No activity handles page "${page}"`);
    }
    this.openedPages.push(page);
  }
}

/** A linear congruential generator, so that a run can be repeated. */
export class SeededRandomSource implements RandomSource {
  constructor(private state = 1) {}

  /** Returns a number in [0, 1). */
  getFraction(): number {
    this.state = (this.state * 1664525 + 1013904223) % 2 ** 32;
    return this.state / 2 ** 32;
  }

  getRandomBytes(byteCount: number): Uint8Array {
    return Uint8Array.from({ length: byteCount }, () => Math.floor(this.getFraction() * 256));
  }
}
