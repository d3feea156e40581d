import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { CORNER_RADIUS, SPACE } from "../../../app/spacing";
import { Artwork } from "../../../components/Artwork";
import { Row } from "../../../components/Row";
import { joinDetails } from "../../../core/i18n/joinDetails";
import { formatDirectoryPath } from "../../../services/library/directoryNames";
import type { LibraryDirectory } from "../../../services/library/musicLibrary";

interface DirectoryListProps {
  /** Ordered by name. */
  directories: LibraryDirectory[];
  selectedPath: string | null;
  onSelect(path: string): void;
}

export function DirectoryList({
  directories,
  selectedPath,
  onSelect,
}: DirectoryListProps): ReactNode {
  const { t } = useTranslation();

  function describeDirectory({ name, path, trackCount }: LibraryDirectory, index: number): string {
    const isNameShared =
      directories[index - 1]?.name === name || directories[index + 1]?.name === name;
    return joinDetails([
      t("library.trackCount", { count: trackCount }),
      isNameShared ? formatDirectoryPath(path) : null,
    ]);
  }

  return (
    <FlashList
      data={directories}
      keyExtractor={({ path }) => path}
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => (
        <Row
          title={item.name}
          description={describeDirectory(item, index)}
          leading={<Artwork trackUri={item.coverTrackUri} />}
          isSingleLine
          isSelected={item.path === selectedPath}
          aria-selected={item.path === selectedPath}
          onPress={() => onSelect(item.path)}
          style={styles.row}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACE.lg },
  row: { minHeight: 60, paddingHorizontal: SPACE.md, borderRadius: CORNER_RADIUS.lg },
});
