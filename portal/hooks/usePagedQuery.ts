import { useCallback, useState } from "preact/hooks";

import { type Query, useQuery } from "./useQuery";

export interface PagedQuery<Page> extends Query<Page & { offset: number }> {
  setOffset(offset: number): void;
}

/** Loads one page at a time, and returns to the first when the identity of `loadPage` changes. */
export function usePagedQuery<Page>(loadPage: (offset: number) => Promise<Page>): PagedQuery<Page> {
  const [selection, setSelection] = useState({ loadPage, offset: 0 });
  const offset = selection.loadPage === loadPage ? selection.offset : 0;
  const query = useQuery(
    useCallback(async () => ({ ...(await loadPage(offset)), offset }), [loadPage, offset]),
  );
  return { ...query, setOffset: (nextOffset) => setSelection({ loadPage, offset: nextOffset }) };
}
