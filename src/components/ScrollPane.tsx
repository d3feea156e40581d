import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { SPACE } from "../app/spacing";

interface ScrollPaneProps {
  children: ReactNode;
  /** The pane's share of the width in a `PaneRow`. */
  weight?: number;
}

export function ScrollPane({ children, weight = 1 }: ScrollPaneProps): ReactNode {
  return (
    <View style={{ flex: weight }}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </View>
  );
}

/** Holds one or two panes side by side, inside the screen's margins. */
export function PaneRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.lg, paddingBottom: SPACE.lg },
  row: { flex: 1, flexDirection: "row", gap: SPACE.lg, paddingHorizontal: SPACE.lg },
});
