import { Emitter } from "../../src/core/Emitter";
import type { Display } from "../../src/core/platform/adapters/system";
import type { FakeProcess } from "./FakeProcess";

export class FakeDisplay implements Display {
  systemBrightness = 0.8;
  /** The window's brightness. Null follows the system. */
  brightness: number | null = null;
  keepAwake = false;
  showWhenLocked = false;
  readonly brightnessChanges = new Emitter<number>();

  constructor(private readonly process: FakeProcess) {
    process.killEvents.subscribe(() => {
      this.recreateActivity();
      this.showWhenLocked = false;
    });
  }

  async getSystemBrightness(): Promise<number> {
    return this.systemBrightness;
  }

  async setBrightness(brightness: number): Promise<void> {
    if (!this.process.isForeground()) {
      throw new Error(`Cannot set brightness ${brightness} without an activity`);
    }
    this.brightness = brightness;
    this.brightnessChanges.emit(brightness);
  }

  async setKeepAwake(enabled: boolean): Promise<void> {
    if (this.process.isForeground()) {
      this.keepAwake = enabled;
    }
  }

  async setShowWhenLocked(enabled: boolean): Promise<void> {
    this.showWhenLocked = enabled;
  }

  recreateActivity(): void {
    this.brightness = null;
    this.keepAwake = false;
  }
}
