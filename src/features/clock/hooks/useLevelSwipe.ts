import { useMemo } from "react";
import { Gesture, type PanGesture } from "react-native-gesture-handler";

import { useRuntime } from "../../../hooks/useRuntime";
import type { Size } from "../services/getPixelShift";
import { LevelSwipe } from "../services/LevelSwipe";

const MIN_SWIPE_DISTANCE = 12;

export function useLevelSwipe({ width, height }: Size): {
  gesture: PanGesture;
  wasSwipe(): boolean;
} {
  const runtime = useRuntime();

  return useMemo(() => {
    // The state lives in an object, because the worklets plugin copies each callback's variables.
    const swipe = new LevelSwipe(runtime, { width, height });
    const gesture = Gesture.Pan()
      .withTestId("level-swipe")
      .runOnJS(true)
      .minDistance(MIN_SWIPE_DISTANCE)
      .onBegin((point) => swipe.beginTouch(point))
      .onStart((point) => swipe.startSwipe(point))
      .onUpdate((point) => swipe.updateSwipe(point))
      .onEnd(() => swipe.endSwipe());
    return { gesture, wasSwipe: () => swipe.hasMoved };
  }, [runtime, width, height]);
}
