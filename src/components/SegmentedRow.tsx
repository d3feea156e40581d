import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { SPACE } from "../app/spacing";
import { useColors } from "../app/theme";
import { Row, type RowLabelProps } from "./Row";
import { Touchable } from "./Touchable";

interface SegmentedRowProps<Value> extends RowLabelProps {
  value: Value;
  options: readonly Value[];
  formatOption(option: Value): string;
  onChange(value: Value): void;
}

const SEGMENT_HEIGHT = 40;

/** Segmented buttons that screen readers announce as a radio group. */
export function SegmentedRow<Value>({
  value,
  options,
  formatOption,
  onChange,
  ...labelProps
}: SegmentedRowProps<Value>): ReactNode {
  const colors = useColors();
  const segments = options.map((option, index) => (
    <Touchable
      key={String(option)}
      role="radio"
      aria-checked={option === value}
      disabled={labelProps.disabled}
      hitSlop={{ top: SPACE.xs, bottom: SPACE.xs }}
      onPress={() => onChange(option)}
      style={[
        styles.segment,
        index === 0 && styles.firstSegment,
        index === options.length - 1 && styles.lastSegment,
        { borderColor: colors.outline },
        option === value && { backgroundColor: colors.selection },
      ]}
    >
      <Text variant="labelLarge" numberOfLines={1}>
        {formatOption(option)}
      </Text>
    </Touchable>
  ));

  return (
    <Row
      {...labelProps}
      control={
        <View role="radiogroup" aria-label={labelProps.title} style={styles.group}>
          {segments}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  group: { flexGrow: 1, flexShrink: 1, flexDirection: "row", paddingVertical: SPACE.xs },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: SEGMENT_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACE.lg,
    borderWidth: 1,
    borderLeftWidth: 0,
  },
  firstSegment: {
    borderLeftWidth: 1,
    borderTopLeftRadius: SEGMENT_HEIGHT / 2,
    borderBottomLeftRadius: SEGMENT_HEIGHT / 2,
  },
  lastSegment: {
    borderTopRightRadius: SEGMENT_HEIGHT / 2,
    borderBottomRightRadius: SEGMENT_HEIGHT / 2,
  },
});
