import type { Disposer } from "../../src/core/Disposer";
import { Emitter } from "../../src/core/Emitter";
import type { TimeSource } from "../../src/core/platform/adapters/time";
import type { FakeProcess } from "./FakeProcess";
import { GatedTimers, setLongTimeout } from "./GatedTimers";

/** The host's clock plus an offset, so that it also follows fake timers. */
export class FakeTimeSource implements TimeSource {
  /** Null selects the host's zone. */
  timeZone: string | null = null;
  readonly timers: GatedTimers;

  private readonly clockChanges = new Emitter();
  private offsetMs = 0;

  constructor(process: FakeProcess) {
    this.timers = new GatedTimers(() => process.isForeground());
    process.subscribe(() => this.timers.runOverdueTimers());
    process.killEvents.subscribe(() => this.timers.cancelAll());
  }

  getNowMs(): number {
    return Date.now() + this.offsetMs;
  }

  getElapsedMs(): number {
    return performance.now();
  }

  getTimeZone(): string {
    return this.timeZone ?? new Intl.DateTimeFormat().resolvedOptions().timeZone;
  }

  setTimer(callback: () => void, delayMs: number): Disposer {
    return this.timers.setTimer(callback, delayMs);
  }

  setClock(nowMs: number): void {
    this.offsetMs = nowMs - Date.now();
    this.clockChanges.emit();
  }

  /** An alarm of Android's AlarmManager: it follows the wall clock and outlives the process. */
  setSystemAlarm(atMs: number, callback: () => void): Disposer {
    const startTimeout = (): Disposer =>
      setLongTimeout(() => {
        unsubscribe();
        callback();
      }, atMs - this.getNowMs());
    let cancelTimeout = startTimeout();
    const unsubscribe = this.clockChanges.subscribe(() => {
      cancelTimeout();
      cancelTimeout = startTimeout();
    });
    return () => {
      cancelTimeout();
      unsubscribe();
    };
  }
}
