import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACE } from "../../../app/spacing";
import { currentTrackAtom, sleepTimerAtom } from "../../../atoms/playerAtoms";
import { ActionButton } from "../../../components/ActionButton";
import { AppDialog, DialogText } from "../../../components/AppDialog";
import { useRuntime } from "../../../hooks/useRuntime";
import { SLEEP_TIMER_DURATIONS_MIN } from "../../../models/PlayQueue";
import { cancelSleepTimer, startSleepTimer, startTrackEndTimer } from "../services/sleepTimer";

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
      <View style={styles.options}>
        {SLEEP_TIMER_DURATIONS_MIN.map((durationMin) => (
          <View key={durationMin} style={styles.option}>
            <ActionButton
              mode={durationMin === activeDurationMin ? "contained" : "contained-tonal"}
              label={t("common.minutes", { count: durationMin })}
              onPress={() => selectDuration(durationMin)}
            />
          </View>
        ))}
        <View style={styles.option}>
          <ActionButton
            mode={sleepTimer?.type === "trackEnd" ? "contained" : "contained-tonal"}
            label={t("schedule.sleepTimer.trackEnd")}
            disabled={!hasTrack}
            onPress={selectTrackEnd}
          />
        </View>
      </View>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.sm, paddingTop: SPACE.xs },
  option: { flexGrow: 1, minWidth: 116 },
});
