import type { Disposer } from "../Disposer";
import type { TimeSource } from "../platform/adapters/time";

export type TimerSource = Pick<TimeSource, "setTimer">;

/** A one-shot timer that has at most one pending callback. */
export class Timer {
  private cancelCallback: Disposer | null = null;

  constructor(private readonly timerSource: TimerSource) {}

  /** Replaces the pending callback. */
  start(callback: () => void, delayMs: number): void {
    this.cancel();
    this.cancelCallback = this.timerSource.setTimer(callback, Math.max(0, Math.ceil(delayMs)));
  }

  cancel(): void {
    this.cancelCallback?.();
    this.cancelCallback = null;
  }
}
