import type { Disposer } from "../../src/core/Disposer";
import { Emitter, type Listener } from "../../src/core/Emitter";
import type { BackgroundScheduler, SystemEvent } from "../../src/core/platform/adapters/time";
import type { FakeProcess } from "./FakeProcess";
import type { FakeTimeSource } from "./FakeTimeSource";
import { GatedTimers } from "./GatedTimers";

export class FakeBackgroundScheduler implements BackgroundScheduler {
  wakeupAtMs: number | null = null;
  dropsWakeups = false;
  readonly timers: GatedTimers;
  readonly events = new Emitter<SystemEvent>();

  private cancelSystemAlarm: Disposer | undefined;

  /** `isCpuAwake` is false in deep sleep, when native timers stall. */
  constructor(
    private readonly process: FakeProcess,
    private readonly timeSource: FakeTimeSource,
    isCpuAwake: () => boolean,
  ) {
    this.timers = new GatedTimers(isCpuAwake);
    process.subscribe(() => this.timers.runOverdueTimers());
    process.killEvents.subscribe(() => this.timers.cancelAll());
  }

  async scheduleWakeup(atMs: number): Promise<void> {
    this.cancelSystemAlarm?.();
    this.wakeupAtMs = atMs;
    this.cancelSystemAlarm = this.timeSource.setSystemAlarm(atMs, () => {
      this.wakeupAtMs = null;
      if (!this.dropsWakeups) {
        this.deliverEvent("wakeup");
      }
    });
  }

  async cancelWakeup(): Promise<void> {
    this.cancelSystemAlarm?.();
    this.wakeupAtMs = null;
  }

  setTimer(callback: () => void, delayMs: number): Disposer {
    return this.timers.setTimer(callback, delayMs);
  }

  subscribe(listener: Listener<SystemEvent>): Disposer {
    return this.events.subscribe(listener);
  }

  /** Starts the process if needed, as the headless task does. */
  async deliverEvent(event: SystemEvent): Promise<void> {
    if (this.process.isUnlocked) {
      await this.process.start();
      await this.events.emit(event);
    }
  }
}
