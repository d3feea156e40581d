import { useEffect } from "preact/hooks";

import { SECOND_MS } from "../../src/models/durations";
import type { LoadState, Resource } from "../state/Resource";
import { useStore } from "./useStore";

const POLL_INTERVAL_MS = 2 * SECOND_MS;

/** Refreshes `resource` while the caller is mounted and the page is visible. */
export function usePolledResource<Value>(resource: Resource<Value>): LoadState<Value> {
  useEffect(() => {
    let isRefreshing = false;

    async function pollResource(): Promise<void> {
      if (!document.hidden && !isRefreshing) {
        isRefreshing = true;
        await resource.refresh();
        isRefreshing = false;
      }
    }

    pollResource();
    const intervalId = setInterval(pollResource, POLL_INTERVAL_MS);
    document.addEventListener("visibilitychange", pollResource);
    return () => {
      clearInterval(intervalId);
      document.removeEventListener("visibilitychange", pollResource);
    };
  }, [resource]);

  return useStore(resource.store);
}
