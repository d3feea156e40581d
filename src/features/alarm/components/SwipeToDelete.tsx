import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import ReanimatedSwipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { CORNER_RADIUS, SPACE } from "../../../app/spacing";
import { useColors } from "../../../app/theme";
import { Icon } from "../../../components/Icon";

interface SwipeToDeleteProps {
  children: ReactNode;
  /** Reports the start of a drag, and the end of one that did not delete. */
  onSwipingChange(isSwiping: boolean): void;
  onDelete(): void;
}

const DELETE_DISTANCE = 120;

function DeleteBackground(): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.background, { backgroundColor: colors.errorContainer }]}>
      <Icon name="delete-outline" color={colors.error} />
      <Icon name="delete-outline" color={colors.error} />
    </View>
  );
}

function renderBackground(): ReactNode {
  return <DeleteBackground />;
}

export function SwipeToDelete({
  children,
  onSwipingChange,
  onDelete,
}: SwipeToDeleteProps): ReactNode {
  return (
    <ReanimatedSwipeable
      leftThreshold={DELETE_DISTANCE}
      rightThreshold={DELETE_DISTANCE}
      renderLeftActions={renderBackground}
      renderRightActions={renderBackground}
      onSwipeableOpenStartDrag={() => onSwipingChange(true)}
      onSwipeableClose={() => onSwipingChange(false)}
      onSwipeableOpen={onDelete}
      containerStyle={styles.container}
      childrenContainerStyle={styles.content}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, borderRadius: CORNER_RADIUS.lg },
  content: { flexGrow: 1 },
  background: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: SPACE.xl,
  },
});
