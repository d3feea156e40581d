import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { IconAction } from "../../../components/IconAction";
import { Screen } from "../../../components/Screen";
import { SearchField } from "../../../components/SearchField";
import { useBackButton } from "../../../hooks/useBackButton";
import { useIsTwoPane } from "../../../hooks/useIsTwoPane";
import { DirectoryBrowser } from "../components/DirectoryBrowser";
import { LibrarySearch } from "../components/LibrarySearch";
import { MediaPermissionGate } from "../components/MediaPermissionGate";
import { useMediaPermission } from "../hooks/useMediaPermission";

export function LibraryScreen(): ReactNode {
  const { t } = useTranslation();
  const permissionStatus = useMediaPermission();
  const isTwoPane = useIsTwoPane();
  const [selectedPath, setSelectedPath] = useState<string | null>(null);
  /** Null while the search is closed. */
  const [query, setQuery] = useState<string | null>(null);
  const isSearching = query !== null;
  const hasInnerView = isSearching || (!isTwoPane && selectedPath !== null);

  function closeInnerView(): void {
    if (isSearching) {
      setQuery(null);
    } else {
      setSelectedPath(null);
    }
  }

  useBackButton(hasInnerView, closeInnerView);

  return (
    <Screen
      title={
        isSearching ? (
          <SearchField
            autoFocus
            label={t("library.searchLabel")}
            value={query}
            onChange={setQuery}
          />
        ) : (
          t("library.title")
        )
      }
      onBack={hasInnerView ? closeInnerView : undefined}
      actions={
        permissionStatus === "granted" &&
        !isSearching && (
          <IconAction icon="magnify" label={t("library.search")} onPress={() => setQuery("")} />
        )
      }
    >
      <MediaPermissionGate status={permissionStatus}>
        {isSearching ? (
          <LibrarySearch query={query} />
        ) : (
          <DirectoryBrowser selectedPath={selectedPath} onSelect={setSelectedPath} />
        )}
      </MediaPermissionGate>
    </Screen>
  );
}
