import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { CORNER_RADIUS, TOUCH_TARGET_SIZE } from "../app/spacing";
import { DISABLED_OPACITY, useColors } from "../app/theme";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface IconActionProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: string;
  backgroundColor?: string;
  iconSize?: number;
  disabled?: boolean;
}

export function IconAction({
  icon,
  label,
  onPress,
  color,
  backgroundColor,
  iconSize,
  disabled,
}: IconActionProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor }, disabled && styles.disabled]}
    >
      <Icon name={icon} size={iconSize} color={color ?? colors.onSurface} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: CORNER_RADIUS.full,
    alignItems: "center",
    justifyContent: "center",
  },
  disabled: { opacity: DISABLED_OPACITY },
});
