import { useEffect, useState } from "preact/hooks";

import { SECOND_MS } from "../../../src/models/durations";

/** Counts down to a deadline, so that it stays right when a hidden page's timers are throttled. */
export function useCountdown(): [remainingSec: number, start: (durationSec: number) => void] {
  const [countdown, setCountdown] = useState({ deadlineMs: 0, remainingSec: 0 });

  useEffect(() => {
    if (countdown.remainingSec === 0) {
      return undefined;
    }
    const timeoutId = setTimeout(() => {
      const remainingMs = Math.max(0, countdown.deadlineMs - Date.now());
      setCountdown({ ...countdown, remainingSec: Math.ceil(remainingMs / SECOND_MS) });
    }, SECOND_MS);
    return () => clearTimeout(timeoutId);
  }, [countdown]);

  function startCountdown(durationSec: number): void {
    setCountdown({ deadlineMs: Date.now() + durationSec * SECOND_MS, remainingSec: durationSec });
  }

  return [countdown.remainingSec, startCountdown];
}
