import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { SafeAreaView } from "react-native-safe-area-context";

import { SPACE } from "../app/spacing";
import { useColors } from "../app/theme";
import { IconAction } from "./IconAction";

export interface ScreenFrameProps {
  /** A string, or an element such as a search field. */
  title: ReactNode;
  children: ReactNode;
  actions?: ReactNode;
  /** Shows a close button in place of the back arrow. */
  isModal?: boolean;
  onBack(): void;
}

const HEADER_HEIGHT = 56;

/** A header above content that stays clear of the system bars and a cutout. */
export function ScreenFrame({
  title,
  children,
  actions,
  isModal,
  onBack,
}: ScreenFrameProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <SafeAreaView style={[styles.fill, { backgroundColor: colors.background }]}>
      <View style={styles.header}>
        <IconAction
          icon={isModal ? "close" : "arrow-left"}
          label={isModal ? t("common.close") : t("common.back")}
          onPress={onBack}
        />
        {typeof title === "string" ? (
          <Text role="heading" variant="titleLarge" numberOfLines={1} style={styles.fill}>
            {title}
          </Text>
        ) : (
          <View style={styles.fill}>{title}</View>
        )}
        {actions}
      </View>
      <View style={styles.fill}>{children}</View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    minHeight: HEADER_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    paddingLeft: SPACE.sm,
    paddingRight: SPACE.lg,
  },
});
