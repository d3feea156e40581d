import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { RowDivider } from "../../../components/Card";
import { ScrollPane } from "../../../components/ScrollPane";
import { ErrorState, LoadingState, StateMessage } from "../../../components/StateMessage";
import type { Track } from "../../../models/Track";
import { useTrackSearch } from "../hooks/useTrackSearch";

interface TrackSearchResultsProps {
  query: string;
  renderTrack(track: Track, index: number): ReactElement;
}

export function TrackSearchResults({ query, renderTrack }: TrackSearchResultsProps): ReactNode {
  const { t } = useTranslation();
  const { status, tracks, loadNextPage, retry } = useTrackSearch(query);

  if (tracks.length === 0) {
    return (
      <ScrollPane>
        {status === "loading" && <LoadingState />}
        {status === "error" && <ErrorState title={t("library.loadFailed")} onRetry={retry} />}
        {status === "ready" && (
          <StateMessage
            icon="magnify-close"
            title={t("library.noResults")}
            description={t("library.noResultsDescription")}
          />
        )}
      </ScrollPane>
    );
  }
  return (
    <FlashList
      data={tracks}
      keyExtractor={({ uri }) => uri}
      renderItem={({ item, index }) => renderTrack(item, index)}
      ItemSeparatorComponent={RowDivider}
      keyboardShouldPersistTaps="handled"
      onEndReached={loadNextPage}
    />
  );
}
