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

const SWIPE_HINT_WIDTH = 84;
const TAP_HINT_HEIGHT = 48;

function HintLabel({ icon, text }: { icon: IconName; text: string }): ReactNode {
  const color = useColors().outline;
  return (
    <>
      <Icon name={icon} size={20} color={color} />
      <Text variant="bodySmall" style={[styles.text, { color }]}>
        {text}
      </Text>
    </>
  );
}

/** Names the tap and the two swipes on the first launch. Touches pass through it. */
export function GestureHint({
  layout: { digits, date, isStacked },
}: {
  layout: ClockLayout;
}): ReactNode {
  const { t } = useTranslation();
  if (!useAtomValue(isGestureHintVisibleAtom)) {
    return null;
  }

  return (
    <>
      <View style={[styles.band, styles.tapHint, { top: digits.top - TAP_HINT_HEIGHT }]}>
        <HintLabel icon="gesture-tap" text={t("clock.hints.tap")} />
      </View>
      <View
        style={[
          styles.band,
          styles.swipeHints,
          isStacked ? { top: date.top + date.height + SPACE.xxl } : digits,
        ]}
      >
        <View style={styles.swipeHint}>
          <HintLabel icon="gesture-swipe-vertical" text={t("clock.hints.volume")} />
        </View>
        <View style={styles.swipeHint}>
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
    pointerEvents: "none",
  },
  tapHint: { height: TAP_HINT_HEIGHT, justifyContent: "center", gap: SPACE.sm },
  swipeHints: { justifyContent: "space-between" },
  swipeHint: { width: SWIPE_HINT_WIDTH, alignItems: "center", gap: SPACE.xs },
  text: { textAlign: "center" },
});
