import { useCallback, useEffect, useState } from "react";

import { catchAndLog } from "../../../core/logging";
import { type AsyncState, useAsyncValue } from "../../../hooks/useAsyncValue";
import { useRuntime } from "../../../hooks/useRuntime";
import type { Track, TrackPage } from "../../../models/Track";
import { searchTracks } from "../../../services/library/musicLibrary";

const DEBOUNCE_MS = 200;
const PAGE_SIZE = 200;

interface TrackSearch {
  status: AsyncState<unknown>["status"];
  tracks: Track[];
  loadNextPage(): void;
  retry(): void;
}

function useDebouncedQuery(query: string): string {
  const { timeSource } = useRuntime().adapters;
  const [debouncedQuery, setDebouncedQuery] = useState(query);
  useEffect(
    () => timeSource.setTimer(() => setDebouncedQuery(query), DEBOUNCE_MS),
    [query, timeSource],
  );
  return debouncedQuery;
}

/** Searches the library for `typedQuery`, one page at a time. */
export function useTrackSearch(typedQuery: string): TrackSearch {
  const runtime = useRuntime();
  const query = useDebouncedQuery(typedQuery);
  const loadPage = useCallback(
    (offset = 0) => searchTracks(runtime, query, { offset, limit: PAGE_SIZE }),
    [runtime, query],
  );
  const [result, retry] = useAsyncValue(loadPage);
  const [extendedResult, setExtendedResult] = useState<{ firstPage: TrackPage; tracks: Track[] }>();

  const firstPage = result.status === "ready" ? result.value : null;
  const tracks =
    (extendedResult?.firstPage === firstPage ? extendedResult : firstPage)?.tracks ?? [];

  async function loadNextPage(): Promise<void> {
    if (firstPage && tracks.length < firstPage.totalCount) {
      const page = await catchAndLog("searchTracks", loadPage(tracks.length));
      setExtendedResult({ firstPage, tracks: [...tracks, ...(page?.tracks ?? [])] });
    }
  }

  return { status: result.status, tracks, loadNextPage, retry };
}
