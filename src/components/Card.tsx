import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { CORNER_RADIUS } from "../app/spacing";
import { useColors } from "../app/theme";

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, style }: CardProps): ReactNode {
  const colors = useColors();
  return <View style={[styles.card, { backgroundColor: colors.card }, style]}>{children}</View>;
}

/** A card that fills a pane down to its bottom edge, for content that scrolls by itself. */
export function ListCard({
  children,
  weight = 1,
}: {
  children: ReactNode;
  weight?: number;
}): ReactNode {
  return <Card style={[styles.listCard, { flex: weight }]}>{children}</Card>;
}

export function RowDivider(): ReactNode {
  const colors = useColors();
  return <View style={[styles.divider, { backgroundColor: colors.divider }]} />;
}

/** A card with a divider between its children. */
export function RowCard({ children, style }: CardProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={style}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <RowDivider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: CORNER_RADIUS.lg, overflow: "hidden" },
  listCard: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  divider: { height: 1 },
});
