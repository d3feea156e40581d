import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { MOTION_DURATION_MS } from "../../../app/spacing";
import { useColors } from "../../../app/theme";
import { sleepTimerAtom } from "../../../atoms/playerAtoms";
import { IconAction } from "../../../components/IconAction";
import { SleepTimerChip } from "../../schedule/components/SleepTimerChip";
import { SleepTimerDialog } from "../../schedule/components/SleepTimerDialog";
import { areIconsVisibleAtom } from "../services/autoDim";

/** Black on the screen, but TalkBack skips a view whose opacity is exactly 0. */
const HIDDEN_OPACITY = 0.001;

export function ClockIcons(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const color = useColors().onSurfaceVariant;
  const areIconsVisible = useAtomValue(areIconsVisibleAtom);
  const hasSleepTimer = useAtomValue(sleepTimerAtom) !== null;
  const [isSleepDialogOpen, setIsSleepDialogOpen] = useState(false);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(areIconsVisible ? 1 : HIDDEN_OPACITY, { duration: MOTION_DURATION_MS }),
  }));
  const openSleepDialog = (): void => setIsSleepDialogOpen(true);

  return (
    <View style={styles.row}>
      {hasSleepTimer && <SleepTimerChip onPress={openSleepDialog} />}
      <Animated.View testID="clock-icons" style={[styles.row, fadeStyle]}>
        {!hasSleepTimer && (
          <IconAction
            icon="timer-sand"
            color={color}
            label={t("schedule.sleepTimer.title")}
            onPress={openSleepDialog}
          />
        )}
        <IconAction
          icon="alarm"
          color={color}
          label={t("alarm.listTitle")}
          onPress={() => navigation.navigate("Alarms")}
        />
        <IconAction
          icon="remote"
          color={color}
          label={t("remote.title")}
          onPress={() => navigation.navigate("RemoteInfo")}
        />
        <IconAction
          icon="cog-outline"
          color={color}
          label={t("settings.title")}
          onPress={() => navigation.navigate("Settings")}
        />
      </Animated.View>
      {isSleepDialogOpen && <SleepTimerDialog onClose={() => setIsSleepDialogOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", justifyContent: "flex-end" },
});
