import { mdiPlay, mdiShuffleVariant } from "@mdi/js";
import type { VNode } from "preact";
import { useCallback } from "preact/hooks";

import type { MusicDirectory } from "../../../src/models/Track";
import { getTracks } from "../../api/endpoints";
import { BackLink } from "../../components/BackLink";
import { Button } from "../../components/Button";
import { PagedList } from "../../components/PagedList";
import { PaneHeader } from "../../components/PaneHeader";
import { usePagedQuery } from "../../hooks/usePagedQuery";
import { t } from "../../i18n";
import { playDirectory } from "../../state/statusCommands";
import { LibraryFallback } from "./LibraryFallback";
import { TrackRow } from "./TrackRow";

export type DirectoryIdentity = Pick<MusicDirectory, "path" | "name">;

export function DirectoryTracks({ directory }: { directory: DirectoryIdentity }): VNode {
  const { path, name } = directory;
  const query = usePagedQuery(
    useCallback((offset: number) => getTracks({ directory: path }, offset), [path]),
  );
  const page = query.value;

  return (
    <section class="stack directory-tracks" aria-label={name}>
      <PaneHeader
        leading={<BackLink tabId="music" />}
        title={name}
        subtitle={page && t("music.trackCount", { count: page.totalCount })}
      >
        <Button
          variant="tonal"
          icon={mdiShuffleVariant}
          label={t("music.shuffle")}
          disabled={!page}
          onClick={() => playDirectory({ directory: path, shuffle: true })}
        />
        <Button
          variant="filled"
          icon={mdiPlay}
          label={t("now.play")}
          disabled={!page}
          onClick={() => playDirectory({ directory: path, shuffle: false })}
        />
      </PaneHeader>
      {page ? (
        <div class="card">
          <PagedList page={page} onOffsetChange={query.setOffset}>
            {page.tracks.map((track, index) => (
              <TrackRow key={track.uri} track={track} trackNumber={page.offset + index + 1} />
            ))}
          </PagedList>
        </div>
      ) : (
        <LibraryFallback query={query} />
      )}
    </section>
  );
}
