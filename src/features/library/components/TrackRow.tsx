import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { useColors } from "../../../app/theme";
import { currentTrackAtom } from "../../../atoms/playerAtoms";
import { Icon } from "../../../components/Icon";
import { Row } from "../../../components/Row";
import { formatTrackTime } from "../../../models/durations";
import type { Track } from "../../../models/Track";
import { usePlayFromLibrary } from "../hooks/usePlayFromLibrary";

interface TrackRowProps {
  track: Track;
  /** The row's zero-based index in its list. */
  index: number;
  description: string;
}

/** Plays the track's directory from that track. */
export function TrackRow({ track, index, description }: TrackRowProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const playFromLibrary = usePlayFromLibrary();
  const isCurrent = useAtomValue(currentTrackAtom)?.uri === track.uri;
  const numberStyle = [styles.number, { color: colors.onSurfaceVariant }];

  return (
    <Row
      title={track.title}
      titleColor={isCurrent ? colors.primary : undefined}
      description={description}
      isSingleLine
      aria-selected={isCurrent}
      onPress={() => playFromLibrary({ directory: track.directory, trackUri: track.uri })}
      leading={
        <View style={styles.leading} aria-label={isCurrent ? t("library.currentTrack") : undefined}>
          {isCurrent ? (
            <Icon name="equalizer" size={20} color={colors.primary} />
          ) : (
            <Text variant="bodyMedium" style={numberStyle}>
              {index + 1}
            </Text>
          )}
        </View>
      }
      trailing={
        track.durationMs > 0 && (
          <Text variant="bodyMedium" style={numberStyle}>
            {formatTrackTime(track.durationMs)}
          </Text>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  leading: { minWidth: 24, alignItems: "center" },
  number: { fontVariant: ["tabular-nums"] },
});
