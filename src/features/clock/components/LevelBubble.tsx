import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type AccessibilityActionEvent, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { CORNER_RADIUS, SPACE } from "../../../app/spacing";
import { useColors } from "../../../app/theme";
import { Icon, type IconName } from "../../../components/Icon";
import { useRuntime } from "../../../hooks/useRuntime";
import { useSetting } from "../../../hooks/useSetting";
import { wakeDisplay } from "../services/autoDim";
import { displayedLevelAtom, type LevelName, stepLevel } from "../services/levels";

const LEVEL_ICONS: Record<LevelName, IconName> = {
  volume: "volume-high",
  brightness: "brightness-6",
};

const WIDTH = 56;
const HEIGHT = 208;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

function BubbleLabel({
  levelName,
  percent,
  color,
}: {
  levelName: LevelName;
  percent: number;
  color: string;
}): ReactNode {
  return (
    <View style={styles.label}>
      <Text variant="labelLarge" selectable={false} style={{ color }}>
        {percent}
      </Text>
      <Icon name={percent === 0 ? "volume-off" : LEVEL_ICONS[levelName]} color={color} />
    </View>
  );
}

/** Shows a level during a swipe. For a screen reader it is always present, as a slider. */
export function LevelBubble({ levelName }: { levelName: LevelName }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const colors = useColors();
  const percent = Math.round(useSetting(levelName) * 100);
  const isDisplayed = useAtomValue(displayedLevelAtom) === levelName;

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    wakeDisplay(runtime);
    stepLevel(runtime, levelName, nativeEvent.actionName === "increment" ? 1 : -1);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t(`clock.${levelName}`)}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      style={[styles.bubble, isDisplayed && { backgroundColor: colors.raised }]}
    >
      {isDisplayed && (
        <>
          <BubbleLabel levelName={levelName} percent={percent} color={colors.onSurface} />
          {/* The fill clips a second label, so that each part contrasts with what is behind it. */}
          <View
            aria-hidden
            style={[styles.fill, { height: `${percent}%`, backgroundColor: colors.primary }]}
          >
            <BubbleLabel levelName={levelName} percent={percent} color={colors.onPrimary} />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    width: WIDTH,
    height: HEIGHT,
    borderRadius: CORNER_RADIUS.full,
    overflow: "hidden",
    pointerEvents: "none",
  },
  fill: { position: "absolute", bottom: 0, width: WIDTH, overflow: "hidden" },
  label: {
    position: "absolute",
    bottom: 0,
    width: WIDTH,
    height: HEIGHT,
    alignItems: "center",
    justifyContent: "space-between",
    paddingVertical: SPACE.lg,
  },
});
