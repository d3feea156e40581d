import { useIsFocused } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Snackbar } from "react-native-paper";

import { CORNER_RADIUS, SPACE } from "../app/spacing";
import { toastAtom } from "../atoms/toastAtoms";
import { useRuntime } from "../hooks/useRuntime";
import { hideToast } from "../services/toasts";

/** The space that the toast leaves free for the screen's own controls. */
export interface ToastInsets {
  right?: number;
  bottom?: number;
}

const MESSAGE_DURATION_MS = 5000;
const ACTION_DURATION_MS = 10000;
const MAX_WIDTH = 440;

/** Shows the current toast on the focused screen. */
export function ToastHost({ insets }: { insets?: ToastInsets }): ReactNode {
  const runtime = useRuntime();
  const toast = useAtomValue(toastAtom);
  const isFocused = useIsFocused();
  if (!toast || !isFocused) {
    return null;
  }

  return (
    <View style={[styles.area, insets]}>
      <Snackbar
        key={toast.id}
        visible
        action={toast.action}
        duration={toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS}
        onDismiss={() => hideToast(runtime)}
        wrapperStyle={styles.wrapper}
        style={styles.snackbar}
      >
        {toast.message}
      </Snackbar>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { ...StyleSheet.absoluteFill, pointerEvents: "box-none" },
  wrapper: { maxWidth: MAX_WIDTH, paddingBottom: SPACE.md, paddingHorizontal: SPACE.sm },
  snackbar: { borderRadius: CORNER_RADIUS.sm },
});
