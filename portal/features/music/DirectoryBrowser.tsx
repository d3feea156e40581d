import { mdiFolderMusicOutline } from "@mdi/js";
import type { VNode } from "preact";

import { getDirectories } from "../../api/endpoints";
import { Button } from "../../components/Button";
import { LinkRow } from "../../components/LinkRow";
import { PagedList } from "../../components/PagedList";
import { SplitView } from "../../components/SplitView";
import { StateMessage } from "../../components/StateMessage";
import { useIsTwoPane } from "../../hooks/useIsTwoPane";
import { usePagedQuery } from "../../hooks/usePagedQuery";
import { useStore } from "../../hooks/useStore";
import { t } from "../../i18n";
import { formatRoute, routeStore } from "../../state/route";
import { type DirectoryIdentity, DirectoryTracks } from "./DirectoryTracks";
import { LibraryFallback } from "./LibraryFallback";

function useRouteDirectory(): DirectoryIdentity | null {
  const { parameters } = useStore(routeStore);
  const path = parameters.get("path");
  const name = parameters.get("name");
  return path && name ? { path, name } : null;
}

export function DirectoryBrowser(): VNode {
  const isTwoPane = useIsTwoPane();
  const routeDirectory = useRouteDirectory();
  const query = usePagedQuery(getDirectories);
  const page = query.value;

  if (!page) {
    return <LibraryFallback query={query} />;
  }
  if (page.totalCount === 0) {
    return (
      <StateMessage
        icon={mdiFolderMusicOutline}
        title={t("music.empty")}
        description={t("music.emptyDescription")}
      >
        <Button variant="filled" label={t("music.refresh")} onClick={query.reload} />
      </StateMessage>
    );
  }

  const directory = routeDirectory ?? (isTwoPane ? page.directories[0] : null);
  const list = (
    <nav class="directories" aria-label={t("music.directories")}>
      <PagedList page={page} onOffsetChange={query.setOffset}>
        {page.directories.map(({ path, name, trackCount }) => (
          <LinkRow
            key={path}
            href={formatRoute("music", { path, name })}
            isCurrent={path === directory?.path}
            icon={mdiFolderMusicOutline}
            title={name}
            description={t("music.trackCount", { count: trackCount })}
          />
        ))}
      </PagedList>
    </nav>
  );
  return (
    <SplitView
      list={list}
      detail={directory && <DirectoryTracks key={directory.path} directory={directory} />}
    />
  );
}
