import { useEffect, useState } from "preact/hooks";

import type { LoadState } from "../state/Resource";
import { useIsConnected } from "./useIsConnected";

export interface Query<Value> extends LoadState<Value> {
  reload(): void;
}

const LOADING_STATE = { value: null, error: null };

/**
 * Calls `loadValue` when its identity changes and when a lost connection returns. The previous
 * value stays until the next one arrives.
 */
export function useQuery<Value>(loadValue: () => Promise<Value>): Query<Value> {
  const isConnected = useIsConnected();
  const [state, setState] = useState<LoadState<Value>>(LOADING_STATE);
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    if (isConnected) {
      loadValue().then(
        (value) => isCurrent && setState({ value, error: null }),
        (error: unknown) => isCurrent && setState({ value: null, error }),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [loadValue, isConnected, reloadCount]);

  function reload(): void {
    setState(LOADING_STATE);
    setReloadCount(reloadCount + 1);
  }

  return { ...state, reload };
}
