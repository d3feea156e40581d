import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";

import { localDateTimeAtom } from "../../../atoms/deviceAtoms";
import { playQueueAtom } from "../../../atoms/playerAtoms";
import { formatTimeOfDay } from "../../../core/time/timeFormats";
import { useRuntime } from "../../../hooks/useRuntime";
import { useSetting } from "../../../hooks/useSetting";
import { speakCurrentTime } from "../../announcement/services/speech";
import { togglePlayback } from "../../player/services/playerCommands";
import { ClockTime } from "./ClockTime";

interface ClockTimeButtonProps {
  height: number;
  wasSwipe(): boolean;
}

/** A tap toggles playback or, without a queue, opens the library. A long press speaks the time. */
export function ClockTimeButton({ height, wasSwipe }: ClockTimeButtonProps): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useNavigation();
  const { time } = useAtomValue(localDateTimeAtom);
  const use24h = useSetting("use24h");

  function handlePress(): void {
    if (wasSwipe()) {
      return;
    }
    if (runtime.store.get(playQueueAtom)) {
      togglePlayback(runtime);
    } else {
      navigation.navigate("Library");
    }
  }

  function handleLongPress(): void {
    if (!wasSwipe()) {
      speakCurrentTime(runtime);
    }
  }

  return (
    <Pressable
      role="button"
      aria-label={formatTimeOfDay(time, use24h)}
      accessibilityHint={t("clock.tapHint")}
      accessibilityActions={[{ name: "longpress", label: t("clock.speakTime") }]}
      onAccessibilityAction={handleLongPress}
      onPress={handlePress}
      onLongPress={handleLongPress}
      style={styles.button}
    >
      <ClockTime height={height} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: "center" },
});
