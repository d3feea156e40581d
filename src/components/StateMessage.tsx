import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { ActivityIndicator, Text } from "react-native-paper";

import { SPACE } from "../app/spacing";
import { PRESSED_ALPHA, useColors } from "../app/theme";
import { ActionButton, type ActionButtonProps } from "./ActionButton";
import { Icon, type IconName } from "./Icon";

interface StateMessageProps {
  icon: IconName;
  title: string;
  description?: string;
  tone?: "primary" | "error" | "success";
  actions?: ActionButtonProps[];
}

/** A short window gets the small badge, so that the actions stay in view. */
const BADGE_SIZES = { regular: 88, small: 52 };
const REGULAR_BADGE_MIN_HEIGHT = 400;
const MAX_TEXT_WIDTH = 400;

/** The empty, denied or error state of a screen or a card. */
export function StateMessage({
  icon,
  title,
  description,
  tone = "primary",
  actions = [],
}: StateMessageProps): ReactNode {
  const colors = useColors();
  const isShort = useWindowDimensions().height < REGULAR_BADGE_MIN_HEIGHT;
  const size = isShort ? BADGE_SIZES.small : BADGE_SIZES.regular;
  const backgroundColor = tone === "error" ? colors.errorContainer : colors[tone] + PRESSED_ALPHA;

  return (
    <View style={styles.container}>
      <View
        style={[
          styles.badge,
          { width: size, height: size, borderRadius: size / 3, backgroundColor },
        ]}
      >
        <Icon name={icon} size={size / 2} color={colors[tone]} />
      </View>
      <Text role="heading" variant="titleLarge" style={styles.text}>
        {title}
      </Text>
      {description && (
        <Text variant="bodyMedium" style={[styles.text, { color: colors.onSurfaceVariant }]}>
          {description}
        </Text>
      )}
      <View style={styles.actions}>
        {actions.map((action) => (
          <ActionButton key={action.label} mode="contained" {...action} />
        ))}
      </View>
    </View>
  );
}

export function LoadingState(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <ActivityIndicator size={40} aria-label={t("common.loading")} />
    </View>
  );
}

interface ErrorStateProps {
  title: string;
  description?: string;
  onRetry(): void;
}

export function ErrorState({ title, description, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon="alert-circle-outline"
      tone="error"
      title={title}
      description={description}
      actions={[{ label: t("common.retry"), onPress: onRetry }]}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
    padding: SPACE.lg,
  },
  badge: {
    alignItems: "center",
    justifyContent: "center",
    marginVertical: SPACE.sm,
  },
  text: { maxWidth: MAX_TEXT_WIDTH, textAlign: "center" },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: SPACE.sm,
    paddingTop: SPACE.xs,
  },
});
