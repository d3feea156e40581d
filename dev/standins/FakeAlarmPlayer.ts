import type { Disposer } from "../../src/core/Disposer";
import { Emitter } from "../../src/core/Emitter";
import type { AlarmPlayer, RingOptions } from "../../src/core/platform/adapters/alarm";
import type { FakeProcess } from "./FakeProcess";
import { setLongTimeout } from "./GatedTimers";

export class FakeAlarmPlayer implements AlarmPlayer {
  ring: RingOptions | null = null;
  preview: { soundUri: string | null } | null = null;
  ringCount = 0;
  failsToStart = false;
  /** Emits after `ring` or `preview` has changed. */
  readonly soundChanges = new Emitter();

  private cancelHardStop: Disposer | undefined;

  constructor(process: FakeProcess) {
    process.killEvents.subscribe(() => this.stopRinging());
  }

  async startRinging(options: RingOptions): Promise<void> {
    if (this.failsToStart) {
      throw new Error(`Cannot play soundUri ${options.soundUri}`);
    }
    this.cancelHardStop?.();
    this.cancelHardStop = setLongTimeout(() => this.stopRinging(), options.hardStopMs);
    this.ring = options;
    this.preview = null;
    this.ringCount += 1;
    this.soundChanges.emit();
  }

  async stopRinging(): Promise<void> {
    this.cancelHardStop?.();
    this.ring = null;
    this.soundChanges.emit();
  }

  async startPreview(soundUri: string | null): Promise<void> {
    this.setPreview({ soundUri });
  }

  async stopPreview(): Promise<void> {
    this.setPreview(null);
  }

  private setPreview(preview: FakeAlarmPlayer["preview"]): void {
    if (!this.ring) {
      this.preview = preview;
      this.soundChanges.emit();
    }
  }
}
