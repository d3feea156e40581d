import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { CORNER_RADIUS, SPACE, TOUCH_TARGET_SIZE } from "../../../app/spacing";
import { CLOCK_COLORS, useColors } from "../../../app/theme";
import { Icon } from "../../../components/Icon";
import { IconAction } from "../../../components/IconAction";
import { Touchable } from "../../../components/Touchable";
import { DETAIL_SEPARATOR } from "../../../core/i18n/joinDetails";
import { TEST_ALARM_ID } from "../../../models/AlarmState";
import { useInstantFormats } from "../hooks/useInstantFormats";
import type { Occurrence } from "../services/pendingOccurrences";
import { CancelOccurrenceDialog } from "./CancelOccurrenceDialog";

interface NextAlarmChipProps {
  occurrence: Occurrence;
  /** Shows the time alone, to leave room for a warning. */
  isCompact: boolean;
}

export function NextAlarmChip({ occurrence, isCompact }: NextAlarmChipProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const { formatTime, formatTimeUntil } = useInstantFormats();
  // The dialog closes by itself if its occurrence rings or changes before the user answers.
  const [confirmingKey, setConfirmingKey] = useState<string | null>(null);
  const occurrenceKey = `${occurrence.alarm.id} ${occurrence.atMs}`;
  const isSnooze = occurrence.date === null;
  const label =
    isSnooze && occurrence.alarm.id !== TEST_ALARM_ID ? t("alarm.snoozed") : occurrence.alarm.label;
  const secondaryStyle = { color: colors.onSurfaceVariant };

  return (
    <View style={[styles.chip, !isCompact && styles.shrink]}>
      <View style={styles.background} />
      <Touchable
        accessibilityHint={t("alarm.chipHint")}
        onPress={() => navigation.navigate("Alarms")}
        style={styles.summary}
      >
        <Icon name={isSnooze ? "alarm-snooze" : "alarm"} size={18} color={colors.primary} />
        <Text variant="labelLarge" style={styles.fixed}>
          {formatTime(occurrence.atMs)}
        </Text>
        {!isCompact && (
          <View style={styles.details}>
            <Text variant="bodyMedium" numberOfLines={1} style={[styles.shrink, secondaryStyle]}>
              {label}
            </Text>
            <Text variant="bodyMedium" style={[styles.fixed, secondaryStyle]}>
              {label && DETAIL_SEPARATOR}
              {t("alarm.timeUntil", { duration: formatTimeUntil(occurrence.atMs) })}
            </Text>
          </View>
        )}
      </Touchable>
      <IconAction
        icon="close"
        iconSize={18}
        color={colors.onSurfaceVariant}
        label={t("alarm.cancelNext")}
        onPress={() => setConfirmingKey(occurrenceKey)}
      />
      {confirmingKey === occurrenceKey && (
        <CancelOccurrenceDialog occurrence={occurrence} onClose={() => setConfirmingKey(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: "100%", flexDirection: "row" },
  background: {
    ...StyleSheet.absoluteFill,
    marginVertical: SPACE.xs,
    borderRadius: CORNER_RADIUS.full,
    backgroundColor: CLOCK_COLORS.chip,
  },
  summary: {
    flexShrink: 1,
    height: TOUCH_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingLeft: SPACE.lg,
    borderRadius: CORNER_RADIUS.sm,
  },
  details: { flexShrink: 1, flexDirection: "row" },
  shrink: { flexShrink: 1 },
  fixed: { flexShrink: 0 },
});
