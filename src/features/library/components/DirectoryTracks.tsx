import { FlashList } from "@shopify/flash-list";
import { type ReactNode, useCallback, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { SPACE } from "../../../app/spacing";
import { useColors } from "../../../app/theme";
import { ActionButton } from "../../../components/ActionButton";
import { RowDivider } from "../../../components/Card";
import { ScrollPane } from "../../../components/ScrollPane";
import { ErrorState, LoadingState } from "../../../components/StateMessage";
import { joinDetails } from "../../../core/i18n/joinDetails";
import { formatTimeSpan } from "../../../core/time/timeFormats";
import { useAsyncValue } from "../../../hooks/useAsyncValue";
import { useRuntime } from "../../../hooks/useRuntime";
import { MINUTE_MS } from "../../../models/durations";
import type { Track } from "../../../models/Track";
import { formatDirectoryPath, getDirectoryName } from "../../../services/library/directoryNames";
import { requireTracks } from "../../../services/library/musicLibrary";
import { usePlayFromLibrary } from "../hooks/usePlayFromLibrary";
import { TrackRow } from "./TrackRow";

function DirectoryHeader({ directory, tracks }: { directory: string; tracks: Track[] }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const playFromLibrary = usePlayFromLibrary();
  const totalDurationMs = useMemo(
    () => tracks.reduce((sum, { durationMs }) => sum + durationMs, 0),
    [tracks],
  );

  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text role="heading" variant="titleLarge" numberOfLines={2}>
          {getDirectoryName(directory)}
        </Text>
        <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
          {joinDetails([
            formatDirectoryPath(directory),
            t("library.trackCount", { count: tracks.length }),
            totalDurationMs >= MINUTE_MS ? formatTimeSpan(totalDurationMs) : null,
          ])}
        </Text>
      </View>
      <View style={styles.actions}>
        <ActionButton
          mode="contained-tonal"
          icon="shuffle-variant"
          label={t("library.shuffle")}
          onPress={() => playFromLibrary({ directory, shuffle: true })}
        />
        <ActionButton
          mode="contained"
          icon="play"
          label={t("player.play")}
          onPress={() => playFromLibrary({ directory, shuffle: false })}
        />
      </View>
    </View>
  );
}

export function DirectoryTracks({ directory }: { directory: string }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [tracks, retry] = useAsyncValue(
    useCallback(() => requireTracks(runtime, directory), [runtime, directory]),
  );

  if (tracks.status === "loading") {
    return <LoadingState />;
  }
  if (tracks.status === "error") {
    return (
      <ScrollPane>
        <ErrorState
          title={t("library.directoryFailed")}
          description={t("library.directoryFailedDescription")}
          onRetry={retry}
        />
      </ScrollPane>
    );
  }
  return (
    <FlashList
      data={tracks.value}
      keyExtractor={({ uri }) => uri}
      ListHeaderComponent={<DirectoryHeader directory={directory} tracks={tracks.value} />}
      ItemSeparatorComponent={RowDivider}
      renderItem={({ item, index }) => (
        <TrackRow track={item} index={index} description={item.artist ?? ""} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACE.sm,
    padding: SPACE.lg,
    paddingBottom: SPACE.md,
  },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 240 },
  actions: { flexDirection: "row", gap: SPACE.md },
});
