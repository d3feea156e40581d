import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Text } from "react-native-paper";
import { SafeAreaView } from "react-native-safe-area-context";

import { getTimeWidthRatio } from "../../../app/digitFonts";
import { SPACE } from "../../../app/spacing";
import { Icon } from "../../../components/Icon";
import { TimeDigits } from "../../../components/TimeDigits";
import { useSetting } from "../../../hooks/useSetting";
import type { AlarmFields } from "../../../models/Alarm";
import { getTimeParts } from "../../../models/TimeOfDay";
import { DismissButton, HoldToDismissButton, SnoozeButton } from "./RingButtons";

interface RingingViewProps {
  alarm: AlarmFields;
  /** HH:MM. */
  time: string;
  disabled?: boolean;
  onSnooze(): void;
  onDismiss(): void;
}

const DIGIT_HEIGHT_FRACTION = 0.36;
const TIME_WIDTH_FRACTION = 0.82;
const MIN_DIGIT_HEIGHT = 48;

/** The height of the label, the buttons and their margins. */
const RESERVED_HEIGHT = 250;

export function RingingView({
  alarm,
  time,
  disabled,
  onSnooze,
  onDismiss,
}: RingingViewProps): ReactNode {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const use24h = useSetting("use24h");
  const DismissControl = useSetting("holdToDismiss") ? HoldToDismissButton : DismissButton;
  const isLandscape = width > height;
  const label = alarm.label || t("alarm.defaultLabel");
  const digitHeight = Math.min(
    height * DIGIT_HEIGHT_FRACTION,
    Math.max(height - RESERVED_HEIGHT, MIN_DIGIT_HEIGHT),
    (width * TIME_WIDTH_FRACTION) / getTimeWidthRatio(getTimeParts(time, use24h), "bold"),
  );

  return (
    <View
      testID="ringing"
      role="alertdialog"
      aria-modal
      aria-label={label}
      style={[StyleSheet.absoluteFill, { backgroundColor: alarm.overlayBg }]}
    >
      <SafeAreaView style={styles.content}>
        <View style={styles.heading}>
          <Icon name="alarm" size={26} color={alarm.overlayFg} />
          <Text
            role="heading"
            variant="titleLarge"
            numberOfLines={isLandscape ? 1 : 3}
            style={[styles.label, { color: alarm.overlayFg }]}
          >
            {label}
          </Text>
        </View>
        <View accessible style={styles.time}>
          <TimeDigits time={time} use24h={use24h} height={digitHeight} color={alarm.overlayFg} />
        </View>
        <View style={isLandscape ? styles.buttonRow : styles.buttonColumn}>
          <View style={isLandscape && styles.snoozeCell}>
            <SnoozeButton alarm={alarm} disabled={disabled} onPress={onSnooze} />
          </View>
          <View style={isLandscape && styles.dismissCell}>
            <DismissControl alarm={alarm} disabled={disabled} onPress={onDismiss} />
          </View>
        </View>
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingHorizontal: SPACE.xxl, paddingVertical: SPACE.xl },
  heading: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.md,
    paddingTop: SPACE.xs,
  },
  label: { flexShrink: 1 },
  time: { flex: 1, alignItems: "center", justifyContent: "center" },
  buttonRow: { flexDirection: "row", gap: SPACE.xxl },
  buttonColumn: { gap: SPACE.xl },
  snoozeCell: { flex: 3 },
  dismissCell: { flex: 2 },
});
