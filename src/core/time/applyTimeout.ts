import type { TimerSource } from "./Timer";

/** Settles as `operation` does, or rejects if it is still pending after `timeoutMs`. */
export function applyTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs: number,
  timerSource: TimerSource,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimer = timerSource.setTimer(
      () => reject(new Error(`The operation exceeded timeoutMs ${timeoutMs}`)),
      timeoutMs,
    );
    operation.then(resolve, reject).finally(cancelTimer);
  });
}
