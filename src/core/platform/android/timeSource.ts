import type { TimeSource } from "../adapters/time";
import NativeSystemTime from "../native/NativeSystemTime";

export const timeSource: TimeSource = {
  getNowMs: () => Date.now(),
  getElapsedMs: () => NativeSystemTime.getElapsedMs(),
  getTimeZone: () => NativeSystemTime.getTimeZone(),
  setTimer(callback, delayMs) {
    const timeout = setTimeout(callback, delayMs);
    return () => clearTimeout(timeout);
  },
};
