import Slider from "@react-native-community/slider";
import { type ReactNode, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { TOUCH_TARGET_SIZE } from "../app/spacing";
import { useColors } from "../app/theme";
import type { NumberRange } from "../models/fieldSchemas";
import { Row, type RowLabelProps } from "./Row";

interface SliderRowProps extends RowLabelProps {
  value: number;
  range: NumberRange;
  formatValue(value: number): string;
  onChange(value: number): void;
  /** Called once at the end of a drag, and after each adjustment by a screen reader. */
  onCommit?(value: number): void;
}

const CONTROL_WIDTH = 250;
const VALUE_WIDTH = 60;

export function SliderRow({
  value,
  range,
  formatValue,
  onChange,
  onCommit,
  ...labelProps
}: SliderRowProps): ReactNode {
  const colors = useColors();
  const isDragging = useRef(false);

  function handleValueChange(offset: number): void {
    const newValue = range.min + offset;
    onChange(newValue);
    if (!isDragging.current) {
      onCommit?.(newValue);
    }
  }

  function handleDragStart(): void {
    isDragging.current = true;
  }

  function handleDragEnd(offset: number): void {
    isDragging.current = false;
    handleValueChange(offset);
  }

  const slider = (
    <View style={styles.control}>
      <Slider
        accessibilityLabel={labelProps.title}
        accessibilityValue={{ text: formatValue(value) }}
        disabled={labelProps.disabled}
        // The library takes a value of 0 for "unset", so its range has to start at 0.
        value={value - range.min}
        maximumValue={range.max - range.min}
        step={1}
        onSlidingStart={handleDragStart}
        onValueChange={handleValueChange}
        onSlidingComplete={handleDragEnd}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.outlineVariant}
        thumbTintColor={colors.primary}
        thumbSize={20}
        style={styles.slider}
      />
      <Text variant="labelLarge" style={styles.value}>
        {formatValue(value)}
      </Text>
    </View>
  );
  return <Row {...labelProps} control={slider} />;
}

const styles = StyleSheet.create({
  control: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: CONTROL_WIDTH,
    flexDirection: "row",
    alignItems: "center",
  },
  // As a row, the library's wrapper stretches the native slider to the whole touch target.
  slider: { flex: 1, flexDirection: "row", height: TOUCH_TARGET_SIZE },
  value: { minWidth: VALUE_WIDTH, textAlign: "right", fontVariant: ["tabular-nums"] },
});
