import { useEffect } from "react";

import { subscribeToTicks } from "../services/ticker";
import { useRuntime } from "./useRuntime";

/** Calls the memoized `onResume` when the app returns, for example from the system settings. */
export function useResumeEffect(onResume: () => void): void {
  const runtime = useRuntime();
  useEffect(
    () =>
      subscribeToTicks(runtime, (reason) => {
        if (reason === "resume") {
          onResume();
        }
      }),
    [runtime, onResume],
  );
}
