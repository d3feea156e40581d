import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { CORNER_RADIUS, MOTION_DURATION_MS, SPACE } from "../app/spacing";
import { useColors } from "../app/theme";
import { Row, type RowLabelProps } from "./Row";
import { Touchable } from "./Touchable";

interface SwitchValueProps {
  value: boolean;
  onChange(value: boolean): void;
}

const TRACK_WIDTH = 52;
const TRACK_HEIGHT = 32;
const THUMB_SIZE = 24;
const THUMB_OFF_SCALE = 2 / 3;
const TIMING = { duration: MOTION_DURATION_MS };

/** The Material 3 switch shape. Paper's own is the older Material 2 shape. */
function SwitchShape({ value }: { value: boolean }): ReactNode {
  const colors = useColors();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? TRACK_WIDTH - TRACK_HEIGHT : 0, TIMING) },
      { scale: withTiming(value ? 1 : THUMB_OFF_SCALE, TIMING) },
    ],
  }));
  const trackColors = value
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surfaceVariant, borderColor: colors.outline };

  return (
    <View style={[styles.track, trackColors]}>
      <Animated.View
        style={[
          styles.thumb,
          { backgroundColor: value ? colors.onPrimary : colors.outline },
          thumbStyle,
        ]}
      />
    </View>
  );
}

export function Switch({
  label,
  value,
  onChange,
}: SwitchValueProps & { label: string }): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <SwitchShape value={value} />
    </Touchable>
  );
}

export function SwitchRow({
  value,
  onChange,
  ...labelProps
}: SwitchValueProps & RowLabelProps): ReactNode {
  return (
    <Row
      {...labelProps}
      role="switch"
      aria-label={labelProps.title}
      accessibilityHint={labelProps.description}
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={<SwitchShape value={value} />}
    />
  );
}

const styles = StyleSheet.create({
  target: { padding: SPACE.sm, borderRadius: CORNER_RADIUS.full },
  track: {
    width: TRACK_WIDTH,
    height: TRACK_HEIGHT,
    borderRadius: CORNER_RADIUS.full,
    borderWidth: 2,
    padding: 2,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: CORNER_RADIUS.full },
});
