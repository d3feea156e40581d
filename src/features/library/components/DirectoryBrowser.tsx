import { useAtomValue } from "jotai";
import { type ReactNode, useCallback } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { currentTrackAtom } from "../../../atoms/playerAtoms";
import { ListCard } from "../../../components/Card";
import { PaneRow, ScrollPane } from "../../../components/ScrollPane";
import { ErrorState, LoadingState, StateMessage } from "../../../components/StateMessage";
import { useAsyncValue } from "../../../hooks/useAsyncValue";
import { useIsTwoPane } from "../../../hooks/useIsTwoPane";
import { useResumeEffect } from "../../../hooks/useResumeEffect";
import { useRuntime } from "../../../hooks/useRuntime";
import { refreshDirectories } from "../../../services/library/musicLibrary";
import { DirectoryList } from "./DirectoryList";
import { DirectoryTracks } from "./DirectoryTracks";

interface DirectoryBrowserProps {
  selectedPath: string | null;
  onSelect(path: string): void;
}

const TRACK_PANE_WEIGHT = 1.9;

export function DirectoryBrowser({ selectedPath, onSelect }: DirectoryBrowserProps): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const isTwoPane = useIsTwoPane();
  const currentTrack = useAtomValue(currentTrackAtom);
  const [result, reload] = useAsyncValue(useCallback(() => refreshDirectories(runtime), [runtime]));
  useResumeEffect(reload);

  if (result.status !== "ready" || result.value.length === 0) {
    return (
      <ScrollPane>
        {result.status === "loading" && <LoadingState />}
        {result.status === "error" && (
          <ErrorState title={t("library.loadFailed")} onRetry={reload} />
        )}
        {result.status === "ready" && (
          <StateMessage
            icon="music-note-off-outline"
            title={t("library.empty")}
            description={t("library.emptyDescription")}
            actions={[{ label: t("library.refresh"), onPress: reload }]}
          />
        )}
      </ScrollPane>
    );
  }

  const directories = result.value;
  const defaultDirectory =
    directories.find(({ path }) => path === currentTrack?.directory) ?? directories[0];
  const openPath = selectedPath ?? (isTwoPane ? defaultDirectory.path : null);
  const openTrackCount = directories.find(({ path }) => path === openPath)?.trackCount;
  return (
    <PaneRow>
      {/* Hidden and not unmounted, so that the list keeps its scroll position. */}
      <View style={[styles.directoryPane, !isTwoPane && openPath !== null && styles.hidden]}>
        <DirectoryList directories={directories} selectedPath={openPath} onSelect={onSelect} />
      </View>
      {openPath !== null && (
        <ListCard weight={TRACK_PANE_WEIGHT}>
          {/* The key reloads the tracks if a refresh finds that their number has changed. */}
          <DirectoryTracks key={openTrackCount} directory={openPath} />
        </ListCard>
      )}
    </PaneRow>
  );
}

const styles = StyleSheet.create({
  directoryPane: { flex: 1 },
  hidden: { display: "none" },
});
