import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { SPACE } from "../app/spacing";
import { useColors } from "../app/theme";
import { RowCard } from "./Card";

/** A card of rows under a heading. */
export function RowGroup({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const colors = useColors();
  return (
    <View>
      <Text role="heading" variant="labelLarge" style={[styles.heading, { color: colors.primary }]}>
        {title}
      </Text>
      <RowCard>{children}</RowCard>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
});
