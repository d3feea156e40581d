import type { Disposer } from "../../src/core/Disposer";

/** `setTimeout` fires at once for a longer delay. */
const MAX_DELAY_MS = 2 ** 31 - 1;

export function setLongTimeout(callback: () => void, delayMs: number): Disposer {
  let cancelRemainder: Disposer | undefined;
  const timeoutId = setTimeout(
    () => {
      if (delayMs > MAX_DELAY_MS) {
        cancelRemainder = setLongTimeout(callback, delayMs - MAX_DELAY_MS);
      } else {
        callback();
      }
    },
    Math.min(Math.max(0, delayMs), MAX_DELAY_MS),
  );
  return () => {
    clearTimeout(timeoutId);
    cancelRemainder?.();
  };
}

interface GatedTimer {
  callback(): void;
  cancelTimeout: Disposer;
  isOverdue: boolean;
}

/** Timers that wait, once they are due, until `canRun` is true. */
export class GatedTimers {
  callbackCount = 0;

  private readonly timers = new Set<GatedTimer>();

  constructor(private readonly canRun: () => boolean) {}

  get pendingCount(): number {
    return this.timers.size;
  }

  setTimer(callback: () => void, delayMs: number): Disposer {
    const timer: GatedTimer = {
      callback,
      isOverdue: false,
      cancelTimeout: setLongTimeout(() => {
        timer.isOverdue = true;
        this.runOverdueTimers();
      }, delayMs),
    };
    this.timers.add(timer);
    return () => {
      timer.cancelTimeout();
      this.timers.delete(timer);
    };
  }

  runOverdueTimers(): void {
    for (const timer of this.timers) {
      if (timer.isOverdue && this.canRun()) {
        this.timers.delete(timer);
        this.callbackCount += 1;
        timer.callback();
      }
    }
  }

  cancelAll(): void {
    this.timers.forEach((timer) => timer.cancelTimeout());
    this.timers.clear();
  }
}
