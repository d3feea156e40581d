import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";

import { CORNER_RADIUS, SPACE } from "../../../app/spacing";
import { CLOCK_COLORS, useColors } from "../../../app/theme";
import { minuteStartMsAtom } from "../../../atoms/deviceAtoms";
import { positionSampleAtom, sleepTimerAtom } from "../../../atoms/playerAtoms";
import { Icon } from "../../../components/Icon";
import { PILL_HEIGHT } from "../../../components/Notice";
import { Touchable } from "../../../components/Touchable";
import { useRuntime } from "../../../hooks/useRuntime";
import { MINUTE_MS } from "../../../models/durations";
import { getSleepTimerRemainingMs } from "../services/sleepTimer";

/** Re-renders each minute, and when the timer or the track changes. */
function useRemainingMs(): number | null {
  useAtomValue(minuteStartMsAtom);
  useAtomValue(sleepTimerAtom);
  useAtomValue(positionSampleAtom);
  return getSleepTimerRemainingMs(useRuntime());
}

export function SleepTimerChip({ onPress }: { onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const remainingMs = useRemainingMs();
  const text =
    remainingMs === null
      ? t("schedule.sleepTimer.trackEnd")
      : t("common.minutes", { count: Math.ceil(remainingMs / MINUTE_MS) });

  return (
    <Touchable
      aria-label={t("schedule.sleepTimer.chipLabel", { remaining: text })}
      hitSlop={SPACE.xs}
      onPress={onPress}
      style={styles.chip}
    >
      <Icon name="timer-sand" size={18} color={colors.primary} />
      <Text variant="labelLarge">{text}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    height: PILL_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.lg,
    borderRadius: CORNER_RADIUS.full,
    backgroundColor: CLOCK_COLORS.chip,
  },
});
