import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { CORNER_RADIUS, SPACE, TOUCH_TARGET_SIZE } from "../../../app/spacing";
import { useColors } from "../../../app/theme";
import { currentTrackAtom } from "../../../atoms/playerAtoms";
import { Artwork } from "../../../components/Artwork";
import { Touchable } from "../../../components/Touchable";
import { Marquee } from "./Marquee";
import { ProgressLine } from "./ProgressLine";
import { TransportControls } from "./TransportControls";

interface PlayerBarProps {
  /** Puts the controls in a second row. */
  isStacked: boolean;
  /** False while another screen or app covers the bar. */
  isVisible: boolean;
  onOpenLibrary(): void;
}

export function PlayerBar({ isStacked, isVisible, onOpenLibrary }: PlayerBarProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const track = useAtomValue(currentTrackAtom);
  const secondaryStyle = { color: colors.onSurfaceVariant };

  return (
    <View style={[styles.bar, !isStacked && styles.singleRow]}>
      <Touchable
        accessibilityHint={t("player.openLibrary")}
        onPress={onOpenLibrary}
        style={styles.track}
      >
        <Artwork trackUri={track?.uri ?? null} />
        {track ? (
          <View style={styles.details}>
            <Marquee key={track.uri} isVisible={isVisible}>
              <View style={styles.titleLine}>
                <Text variant="bodyLarge" numberOfLines={1}>
                  {track.title}
                </Text>
                <Text variant="bodyMedium" numberOfLines={1} style={secondaryStyle}>
                  {track.artist}
                </Text>
              </View>
            </Marquee>
            <ProgressLine isVisible={isVisible} />
          </View>
        ) : (
          <Text variant="bodyLarge" style={secondaryStyle}>
            {t("player.noMusic")}
          </Text>
        )}
      </Touchable>
      <TransportControls disabled={!track} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1 },
  singleRow: { flexDirection: "row", gap: SPACE.xl },
  track: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.lg,
    borderRadius: CORNER_RADIUS.sm,
  },
  details: { flex: 1, gap: SPACE.sm },
  titleLine: { flexDirection: "row", alignItems: "baseline", gap: SPACE.sm },
});
