import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { CORNER_RADIUS, SPACE, TOUCH_TARGET_SIZE } from "../../../app/spacing";
import { DISABLED_OPACITY, useColors } from "../../../app/theme";
import { currentTrackAtom, sleepTimerAtom } from "../../../atoms/playerAtoms";
import { AppDialog, DialogText } from "../../../components/AppDialog";
import { Touchable } from "../../../components/Touchable";
import { useRuntime } from "../../../hooks/useRuntime";
import { SLEEP_TIMER_DURATIONS_MIN } from "../../../models/PlayQueue";
import { cancelSleepTimer, startSleepTimer, startTrackEndTimer } from "../services/sleepTimer";

interface TimerOptionProps {
  label: string;
  isChecked: boolean;
  disabled?: boolean;
  onPress(): void;
}

function TimerOption({ label, isChecked, ...pressProps }: TimerOptionProps): ReactNode {
  const colors = useColors();
  const backgroundColor = isChecked ? colors.primary : colors.secondaryContainer;
  const color = isChecked ? colors.onPrimary : colors.onSecondaryContainer;
  return (
    <Touchable
      role="radio"
      aria-checked={isChecked}
      style={[styles.option, { backgroundColor }, pressProps.disabled && styles.disabled]}
      {...pressProps}
    >
      <Text variant="labelLarge" style={{ color }}>
        {label}
      </Text>
    </Touchable>
  );
}

export function SleepTimerDialog({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const sleepTimer = useAtomValue(sleepTimerAtom);
  const hasTrack = useAtomValue(currentTrackAtom) !== null;
  const activeDurationMin = sleepTimer?.type === "duration" ? sleepTimer.durationMin : null;

  function selectDuration(durationMin: number): void {
    startSleepTimer(runtime, durationMin);
    onClose();
  }

  function selectTrackEnd(): void {
    startTrackEndTimer(runtime);
    onClose();
  }

  function cancelTimer(): void {
    cancelSleepTimer(runtime);
    onClose();
  }

  return (
    <AppDialog
      title={t("schedule.sleepTimer.title")}
      dismissLabel={t("common.close")}
      onDismiss={onClose}
      action={
        sleepTimer ? { label: t("schedule.sleepTimer.turnOff"), onPress: cancelTimer } : undefined
      }
    >
      <DialogText>{t("schedule.sleepTimer.description")}</DialogText>
      <View role="radiogroup" style={styles.options}>
        {SLEEP_TIMER_DURATIONS_MIN.map((durationMin) => (
          <TimerOption
            key={durationMin}
            label={t("common.minutes", { count: durationMin })}
            isChecked={durationMin === activeDurationMin}
            onPress={() => selectDuration(durationMin)}
          />
        ))}
        <TimerOption
          label={t("schedule.sleepTimer.trackEnd")}
          isChecked={sleepTimer?.type === "trackEnd"}
          disabled={!hasTrack}
          onPress={selectTrackEnd}
        />
      </View>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm, paddingTop: SPACE.sm },
  option: {
    flexGrow: 1,
    flexBasis: 120,
    height: TOUCH_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: CORNER_RADIUS.md,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
