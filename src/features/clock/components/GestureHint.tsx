import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { SPACE } from "../../../app/spacing";
import { useColors } from "../../../app/theme";
import { Icon, type IconName } from "../../../components/Icon";
import { isGestureHintVisibleAtom } from "../services/gestureHint";
import type { ClockLayout } from "../services/getClockLayout";

const STACKED_BAND_HEIGHT = 80;

function HintLabel({ icon, text }: { icon: IconName; text: string }): ReactNode {
  const color = useColors().outline;
  return (
    <View style={styles.label}>
      <Icon name={icon} size={20} color={color} />
      <Text variant="bodySmall" style={[styles.text, { color }]}>
        {text}
      </Text>
    </View>
  );
}

/** Names the tap and the two swipes on the first launch. Touches pass through it. */
export function GestureHint({ layout }: { layout: ClockLayout }): ReactNode {
  const { t } = useTranslation();
  if (!useAtomValue(isGestureHintVisibleAtom)) {
    return null;
  }

  const { topBar, digits, date, isStacked } = layout;
  const aboveDigits = { top: digits.top - STACKED_BAND_HEIGHT, height: STACKED_BAND_HEIGHT };
  const belowDate = { top: date.top + date.height, height: STACKED_BAND_HEIGHT };
  return (
    <>
      <View style={[styles.band, isStacked ? [aboveDigits, styles.centered] : topBar]}>
        <HintLabel icon="gesture-tap" text={t("clock.hints.tap")} />
      </View>
      <View style={[styles.band, isStacked ? belowDate : date]}>
        <View style={!isStacked && styles.besideDate}>
          <HintLabel icon="gesture-swipe-vertical" text={t("clock.hints.volume")} />
        </View>
        <View style={!isStacked && styles.besideDate}>
          <HintLabel icon="gesture-swipe-vertical" text={t("clock.hints.brightness")} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  band: {
    position: "absolute",
    width: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: SPACE.sm,
    pointerEvents: "none",
  },
  besideDate: { maxWidth: "23%" },
  text: { flexShrink: 1 },
  centered: { justifyContent: "center" },
  label: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
});
