import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";

import { CORNER_RADIUS, MOTION_DURATION_MS, SPACE } from "../../../app/spacing";
import { Icon, type IconName } from "../../../components/Icon";
import { Touchable } from "../../../components/Touchable";
import { useRuntime } from "../../../hooks/useRuntime";
import type { AlarmFields } from "../../../models/Alarm";

interface RingButtonProps {
  alarm: Pick<AlarmFields, "snoozeMin" | "overlayBg" | "overlayFg">;
  disabled?: boolean;
  onPress(): void;
}

const RING_BUTTON_HEIGHT = 96;

const HOLD_DURATION_MS = 1500;

/** The progress is information, so it also runs with reduced motion. */
const HOLD_TIMING = {
  duration: HOLD_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};
const RELEASE_TIMING = { duration: MOTION_DURATION_MS };

function ButtonLabel({
  icon,
  text,
  color,
}: {
  icon: IconName;
  text: string;
  color: string;
}): ReactNode {
  return (
    <>
      <Icon name={icon} size={32} color={color} />
      <Text
        variant="titleMedium"
        maxFontSizeMultiplier={1.15}
        selectable={false}
        style={[styles.label, { color }]}
      >
        {text}
      </Text>
    </>
  );
}

export function SnoozeButton({ alarm, ...pressProps }: RingButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      contentColor={alarm.overlayBg}
      {...pressProps}
      style={[styles.button, { backgroundColor: alarm.overlayFg, borderColor: alarm.overlayFg }]}
    >
      <ButtonLabel
        icon="alarm-snooze"
        text={t("alarm.snoozeFor", { count: alarm.snoozeMin })}
        color={alarm.overlayBg}
      />
    </Touchable>
  );
}

export function DismissButton({ alarm: { overlayFg }, ...pressProps }: RingButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      contentColor={overlayFg}
      {...pressProps}
      style={[styles.button, { borderColor: overlayFg }]}
    >
      <ButtonLabel icon="alarm-off" text={t("alarm.dismiss")} color={overlayFg} />
    </Touchable>
  );
}

/** Calls `onPress` after a hold, or at once for a screen reader's activation. */
export function HoldToDismissButton({ alarm: { overlayFg }, onPress }: RingButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isHeld, setIsHeld] = useState(false);
  const { timeSource } = useRuntime().adapters;
  const completeHold = useEffectEvent(onPress);

  // `onLongPress` would give up as soon as the finger moves a few dp.
  useEffect(
    () => (isHeld ? timeSource.setTimer(() => completeHold(), HOLD_DURATION_MS) : undefined),
    [isHeld, timeSource],
  );

  const progressStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: isHeld ? withTiming(1, HOLD_TIMING) : withTiming(0, RELEASE_TIMING) }],
  }));

  return (
    <Touchable
      contentColor={overlayFg}
      accessibilityActions={[{ name: "activate", label: t("alarm.dismiss") }]}
      onAccessibilityAction={onPress}
      onPressIn={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      style={[styles.button, { borderColor: overlayFg }]}
    >
      <Animated.View
        testID="hold-progress"
        style={[styles.progress, { backgroundColor: overlayFg }, progressStyle]}
      />
      <ButtonLabel icon="alarm-off" text={t("alarm.holdToDismiss")} color={overlayFg} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    height: RING_BUTTON_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    borderWidth: 2,
    borderRadius: CORNER_RADIUS.full,
  },
  label: { flexShrink: 1, fontSize: 27, lineHeight: 32, letterSpacing: 0 },
  progress: { ...StyleSheet.absoluteFill, opacity: 0.3, transformOrigin: "left" },
});
