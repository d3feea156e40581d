import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListCard } from "../../../components/Card";
import { PaneRow, ScrollPane } from "../../../components/ScrollPane";
import { StateMessage } from "../../../components/StateMessage";
import { joinDetails } from "../../../core/i18n/joinDetails";
import type { Track } from "../../../models/Track";
import { getDirectoryName } from "../../../services/library/directoryNames";
import { TrackRow } from "./TrackRow";
import { TrackSearchResults } from "./TrackSearchResults";

function renderTrack(track: Track, index: number): ReactElement {
  const description = joinDetails([track.artist, getDirectoryName(track.directory)]);
  return <TrackRow track={track} index={index} description={description} />;
}

export function LibrarySearch({ query }: { query: string }): ReactNode {
  const { t } = useTranslation();
  if (query.trim() === "") {
    return (
      <ScrollPane>
        <StateMessage
          icon="magnify"
          title={t("library.searchTitle")}
          description={t("library.searchDescription")}
        />
      </ScrollPane>
    );
  }
  return (
    <PaneRow>
      <ListCard>
        <TrackSearchResults query={query} renderTrack={renderTrack} />
      </ListCard>
    </PaneRow>
  );
}
