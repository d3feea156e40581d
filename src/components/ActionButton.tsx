import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button } from "react-native-paper";

import { SPACE } from "../app/spacing";
import type { IconName } from "./Icon";

export interface ActionButtonProps {
  label: string;
  onPress(): void;
  mode?: "text" | "contained" | "contained-tonal";
  icon?: IconName;
  disabled?: boolean;
  textColor?: string;
  /** Replaces `label` for screen readers where the visible word needs its context. */
  accessibilityLabel?: string;
}

/** Material's 40 dp button with a 48 dp touch target. */
export function ActionButton({ label, mode = "text", ...props }: ActionButtonProps): ReactNode {
  return (
    <Button mode={mode} hitSlop={SPACE.xs} style={styles.button} {...props}>
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  button: { marginVertical: SPACE.xs },
});
