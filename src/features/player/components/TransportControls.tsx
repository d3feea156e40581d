import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACE } from "../../../app/spacing";
import { useColors } from "../../../app/theme";
import { isPlayingAtom } from "../../../atoms/playerAtoms";
import type { IconName } from "../../../components/Icon";
import { IconAction } from "../../../components/IconAction";
import { useRuntime } from "../../../hooks/useRuntime";
import { useSetting } from "../../../hooks/useSetting";
import type { PlaybackMode } from "../../../models/Settings";
import {
  cyclePlaybackMode,
  skipToNextTrack,
  skipToPreviousTrack,
  togglePlayback,
} from "../services/playerCommands";

const MODE_ICONS: Record<PlaybackMode, IconName> = {
  off: "repeat-off",
  shuffle: "shuffle-variant",
  repeatOne: "repeat-once",
  repeatAll: "repeat",
};

const ICON_SIZE = 28;

export function TransportControls({ disabled }: { disabled: boolean }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const colors = useColors();
  const isPlaying = useAtomValue(isPlayingAtom);
  const mode = useSetting("playbackMode");

  return (
    <View style={styles.row}>
      <IconAction
        icon="skip-previous"
        iconSize={ICON_SIZE}
        label={t("player.previous")}
        disabled={disabled}
        onPress={() => skipToPreviousTrack(runtime)}
      />
      <IconAction
        icon={isPlaying ? "pause" : "play"}
        iconSize={ICON_SIZE}
        label={isPlaying ? t("player.pause") : t("player.play")}
        color={colors.onSecondaryContainer}
        backgroundColor={colors.secondaryContainer}
        disabled={disabled}
        onPress={() => togglePlayback(runtime)}
      />
      <IconAction
        icon="skip-next"
        iconSize={ICON_SIZE}
        label={t("player.next")}
        disabled={disabled}
        onPress={() => skipToNextTrack(runtime)}
      />
      <IconAction
        icon={MODE_ICONS[mode]}
        label={t("player.modeLabel", { mode: t(`player.modes.${mode}`) })}
        color={mode === "off" ? colors.onSurfaceVariant : colors.primary}
        disabled={disabled}
        onPress={() => cyclePlaybackMode(runtime)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "space-evenly", gap: SPACE.xs },
});
