import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { Dialog, Text } from "react-native-paper";

import { SPACE } from "../app/spacing";
import { useColors } from "../app/theme";
import { ActionButton, type ActionButtonProps } from "./ActionButton";
import { ModalPortal } from "./ModalPortal";

interface AppDialogProps {
  title: string;
  children: ReactNode;
  /** The label of the button that calls `onDismiss`. Defaults to "Cancel". */
  dismissLabel?: string;
  onDismiss(): void;
  action?: ActionButtonProps;
}

const MAX_WIDTH = 480;

/** A dialog that is open while it is mounted. */
export function AppDialog({
  title,
  children,
  dismissLabel,
  onDismiss,
  action,
}: AppDialogProps): ReactNode {
  const { t } = useTranslation();
  const width = Math.min(MAX_WIDTH, useWindowDimensions().width - 2 * SPACE.xl);

  return (
    <ModalPortal>
      <Dialog visible onDismiss={onDismiss} style={[styles.dialog, { width }]}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Text role="heading" variant="headlineSmall" style={styles.title}>
            {title}
          </Text>
          {children}
        </ScrollView>
        <View style={styles.actions}>
          <ActionButton label={dismissLabel ?? t("common.cancel")} onPress={onDismiss} />
          {action && <ActionButton {...action} />}
        </View>
      </Dialog>
    </ModalPortal>
  );
}

export function DialogText({ children }: { children: string }): ReactNode {
  const colors = useColors();
  return (
    <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  dialog: { alignSelf: "center", marginHorizontal: 0, marginVertical: 0, maxHeight: "94%" },
  title: { paddingBottom: SPACE.sm },
  content: { gap: SPACE.sm, paddingHorizontal: SPACE.xl },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    columnGap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
});
