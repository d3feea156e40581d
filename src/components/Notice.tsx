import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { SPACE } from "../app/spacing";
import { useColors } from "../app/theme";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

export interface NoticeContent {
  icon: IconName;
  message: string;
  actionLabel: string;
  onPress(): void;
}

export const PILL_HEIGHT = 40;

/** A warning whose whole surface performs its action. */
export function Notice({ icon, message, actionLabel, onPress }: NoticeContent): ReactNode {
  const colors = useColors();
  return (
    <View role="alert" aria-live="polite" style={styles.container}>
      <Touchable
        onPress={onPress}
        hitSlop={SPACE.xs}
        style={[styles.pill, { backgroundColor: colors.errorContainer }]}
      >
        <Icon name={icon} size={18} color={colors.onErrorContainer} />
        <Text
          variant="bodyMedium"
          numberOfLines={2}
          style={[styles.message, { color: colors.onErrorContainer }]}
        >
          {message}
        </Text>
        <Text variant="labelLarge" style={{ color: colors.error }}>
          {actionLabel}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, paddingVertical: SPACE.xs },
  pill: {
    minHeight: PILL_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: PILL_HEIGHT / 2,
  },
  message: { flexGrow: 1, flexShrink: 1, lineHeight: 16 },
});
