import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";

import { useColors } from "../../../app/theme";
import { currentTrackAtom, isPlayingAtom, positionSampleAtom } from "../../../atoms/playerAtoms";
import { combineDisposers } from "../../../core/Disposer";
import { Timer } from "../../../core/time/Timer";
import { useRuntime } from "../../../hooks/useRuntime";
import { SECOND_MS } from "../../../models/durations";
import { getPositionMs } from "../services/playbackPosition";

/** Steps once a second through a shared value, so that it causes no React commit. */
export function ProgressLine({ isVisible }: { isVisible: boolean }): ReactNode {
  const runtime = useRuntime();
  const colors = useColors();
  const progress = useSharedValue(0);

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    const { store } = runtime;
    const stepTimer = new Timer(runtime.adapters.timeSource);
    function updateProgress(): void {
      const durationMs = store.get(currentTrackAtom)?.durationMs;
      progress.set(durationMs ? getPositionMs(runtime) / durationMs : 0);
      stepTimer.cancel();
      if (store.get(isPlayingAtom)) {
        stepTimer.start(updateProgress, SECOND_MS);
      }
    }
    updateProgress();
    return combineDisposers([
      store.sub(positionSampleAtom, updateProgress),
      store.sub(isPlayingAtom, updateProgress),
      () => stepTimer.cancel(),
    ]);
  }, [isVisible, progress, runtime]);

  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.value }] }));

  return (
    <View style={{ backgroundColor: colors.divider }}>
      <Animated.View
        testID="progress"
        style={[styles.fill, { backgroundColor: colors.primary }, fillStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { height: 2, opacity: 0.75, transformOrigin: "left" },
});
