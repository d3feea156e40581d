import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACE } from "../../../app/spacing";
import { useColors } from "../../../app/theme";
import { ActionButton } from "../../../components/ActionButton";
import { Card } from "../../../components/Card";
import { Switch } from "../../../components/Switch";
import { TimeDigits } from "../../../components/TimeDigits";
import { Touchable } from "../../../components/Touchable";
import { formatTimeOfDay } from "../../../core/time/timeFormats";
import { useRuntime } from "../../../hooks/useRuntime";
import { useSetting } from "../../../hooks/useSetting";
import type { Alarm } from "../../../models/Alarm";
import { useActiveSkip } from "../hooks/useActiveSkip";
import { useAlarmActions } from "../hooks/useAlarmActions";
import { patchAlarm } from "../services/alarmCommands";
import { AlarmSummary } from "./AlarmSummary";
import { SwipeToDelete } from "./SwipeToDelete";

const DIGIT_HEIGHT = 34;

export function AlarmListItem({ alarm }: { alarm: Alarm }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useNavigation();
  const colors = useColors();
  const use24h = useSetting("use24h");
  const { switchAlarm, deleteWithUndo } = useAlarmActions();
  const hasSkip = useActiveSkip(alarm) !== null && alarm.enabled;
  const isSwiping = useRef(false);

  function openEditor(): void {
    if (!isSwiping.current) {
      navigation.navigate("AlarmEdit", { alarmId: alarm.id });
    }
  }

  function handleSwipingChange(value: boolean): void {
    isSwiping.current = value;
  }

  return (
    <SwipeToDelete onSwipingChange={handleSwipingChange} onDelete={() => deleteWithUndo(alarm)}>
      <Card style={styles.card}>
        <Touchable
          accessibilityHint={t("alarm.editTitle")}
          accessibilityActions={[{ name: "delete", label: t("alarm.delete") }]}
          onAccessibilityAction={() => deleteWithUndo(alarm)}
          onPress={openEditor}
          style={styles.summary}
        >
          <TimeDigits
            time={alarm.time}
            use24h={use24h}
            height={DIGIT_HEIGHT}
            color={alarm.enabled ? colors.onSurface : colors.inactiveText}
          />
          <AlarmSummary alarm={alarm} />
        </Touchable>
        <View style={styles.controls}>
          <Switch
            label={t("alarm.switchLabel", { time: formatTimeOfDay(alarm.time, use24h) })}
            value={alarm.enabled}
            onChange={(enabled) => switchAlarm(alarm.id, enabled)}
          />
          {hasSkip && (
            <ActionButton
              label={t("alarm.undoSkip")}
              onPress={() => patchAlarm(runtime, alarm.id, { skipNextDate: null })}
            />
          )}
        </View>
      </Card>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: "row" },
  summary: {
    flex: 1,
    justifyContent: "center",
    gap: SPACE.md,
    paddingLeft: 20,
    paddingTop: SPACE.xl,
    paddingBottom: SPACE.md,
  },
  controls: { alignItems: "flex-end", justifyContent: "center", paddingRight: SPACE.md },
});
