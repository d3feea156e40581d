import { mdiMagnify } from "@mdi/js";
import type { VNode } from "preact";
import { useCallback } from "preact/hooks";

import type { Track } from "../../../src/models/Track";
import { getTracks } from "../../api/endpoints";
import { PagedList } from "../../components/PagedList";
import { StateMessage } from "../../components/StateMessage";
import { usePagedQuery } from "../../hooks/usePagedQuery";
import { t } from "../../i18n";
import { LibraryFallback } from "./LibraryFallback";

interface SearchResultsProps {
  searchText: string;
  renderTrack(track: Track): VNode;
}

export function SearchResults({ searchText, renderTrack }: SearchResultsProps): VNode {
  const query = usePagedQuery(
    useCallback((offset: number) => getTracks({ query: searchText }, offset), [searchText]),
  );
  const page = query.value;

  if (!page) {
    return <LibraryFallback query={query} />;
  }
  if (page.totalCount === 0) {
    return (
      <StateMessage
        icon={mdiMagnify}
        title={t("music.noResults")}
        description={t("music.noResultsDescription")}
      />
    );
  }
  return (
    <>
      <p class="group-title" role="status">
        {t("music.matchCount", { count: page.totalCount })}
      </p>
      <div class="card">
        <PagedList page={page} onOffsetChange={query.setOffset}>
          {page.tracks.map(renderTrack)}
        </PagedList>
      </div>
    </>
  );
}
