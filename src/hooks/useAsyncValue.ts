import { useCallback, useEffect, useState } from "react";

import { logError } from "../core/logging";

export type AsyncState<Value> =
  { status: "loading" } | { status: "error" } | { status: "ready"; value: Value };

const LOADING_STATE = { status: "loading" } as const;

/**
 * Runs the memoized `load` whenever it changes. `reload` runs it again and keeps showing the
 * previous result in the meantime.
 */
export function useAsyncValue<Value>(
  load: () => Promise<Value>,
): [state: AsyncState<Value>, reload: () => void] {
  const [result, setResult] = useState<{ load: typeof load; state: AsyncState<Value> }>();
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    function publishState(state: AsyncState<Value>): void {
      if (isCurrent) {
        setResult({ load, state });
      }
    }
    load().then(
      (value) => publishState({ status: "ready", value }),
      (error: unknown) => {
        logError("Loading screen data", error);
        publishState({ status: "error" });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [load, reloadCount]);

  const reload = useCallback(() => setReloadCount((count) => count + 1), []);
  return [result?.load === load ? result.state : LOADING_STATE, reload];
}
