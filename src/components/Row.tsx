import type { ReactNode } from "react";
import {
  type AccessibilityProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";
import { Text } from "react-native-paper";

import { CORNER_RADIUS, SPACE } from "../app/spacing";
import { DISABLED_OPACITY, useColors } from "../app/theme";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

export interface RowLabelProps {
  title: string;
  description?: string;
  /** Shows `description` as an error. */
  hasError?: boolean;
  icon?: IconName;
  disabled?: boolean;
}

interface RowProps extends RowLabelProps, AccessibilityProps {
  /** Replaces `icon`. */
  leading?: ReactNode;
  /** A small element that stays beside the text. */
  trailing?: ReactNode;
  /** A wide element that moves below the text if the row is narrow. */
  control?: ReactNode;
  titleColor?: string;
  isSelected?: boolean;
  isSingleLine?: boolean;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

const MIN_HEIGHT = 56;
const MIN_LABEL_WIDTH = 160;

export function Row({
  title,
  description,
  hasError,
  icon,
  disabled,
  leading,
  trailing,
  control,
  titleColor,
  isSelected,
  isSingleLine,
  onPress,
  style,
  ...accessibilityProps
}: RowProps): ReactNode {
  const colors = useColors();
  const secondaryColor = isSelected ? colors.onSecondaryContainer : colors.onSurfaceVariant;
  const lineCount = isSingleLine ? 1 : undefined;
  const rowStyle = [
    styles.row,
    isSelected && [styles.selected, { backgroundColor: colors.secondaryContainer }],
    disabled && styles.disabled,
    style,
  ];
  const content = (
    <>
      <View style={styles.label}>
        {leading ?? (icon && <Icon name={icon} color={secondaryColor} />)}
        <View style={styles.texts}>
          <Text
            variant="bodyLarge"
            numberOfLines={lineCount}
            style={{ color: titleColor ?? colors.onSurface }}
          >
            {title}
          </Text>
          {description ? (
            <Text
              variant="bodySmall"
              numberOfLines={lineCount}
              accessibilityLiveRegion={hasError ? "polite" : undefined}
              style={{ color: hasError ? colors.error : secondaryColor }}
            >
              {description}
            </Text>
          ) : null}
        </View>
        {trailing}
      </View>
      {control}
    </>
  );

  if (!onPress) {
    return <View style={rowStyle}>{content}</View>;
  }
  return (
    <Touchable onPress={onPress} disabled={disabled} style={rowStyle} {...accessibilityProps}>
      {content}
    </Touchable>
  );
}

export function Chevron(): ReactNode {
  const colors = useColors();
  return <Icon name="chevron-right" color={colors.onSurfaceVariant} />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_HEIGHT,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
  },
  // The label takes nearly all spare width, and a control takes all of a line of its own.
  label: {
    flexGrow: 1000,
    flexShrink: 1,
    flexBasis: MIN_LABEL_WIDTH,
    minHeight: 40,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.lg,
  },
  texts: { flex: 1, paddingVertical: 6 },
  selected: { borderRadius: CORNER_RADIUS.lg },
  disabled: { opacity: DISABLED_OPACITY },
});
