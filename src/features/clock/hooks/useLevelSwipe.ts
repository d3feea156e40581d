import { useMemo } from "react";
import { Gesture, type PanGesture } from "react-native-gesture-handler";

import type { Runtime } from "../../../core/Runtime";
import { Timer } from "../../../core/time/Timer";
import { useRuntime } from "../../../hooks/useRuntime";
import { applySettings, getSettings, patchSettings } from "../../../services/settings";
import { wakeDisplay } from "../services/autoDim";
import type { Size } from "../services/getPixelShift";
import {
  displayedLevelAtom,
  getSwipeLevel,
  type LevelName,
  normalizeLevel,
} from "../services/levels";

const MIN_SWIPE_DISTANCE = 12;
const BUBBLE_TIMEOUT_MS = 1000;

/** A swipe over this share of the screen's height covers a level's whole range. */
const FULL_RANGE_FRACTION = 0.8;

interface LevelSwipe {
  gesture: PanGesture;
  /** Whether the latest touch moved far enough, in any direction, not to be a tap. */
  wasSwipe(): boolean;
}

function createLevelSwipe(runtime: Runtime, { width, height }: Size): LevelSwipe {
  const bubbleTimer = new Timer(runtime.adapters.timeSource);
  let touchStart = { x: 0, y: 0 };
  let hasMoved = false;
  let swipe: { levelName: LevelName; startValue: number } | null = null;

  const gesture = Gesture.Pan()
    .withTestId("level-swipe")
    .runOnJS(true)
    .minDistance(MIN_SWIPE_DISTANCE)
    .onBegin(({ x, y }) => {
      touchStart = { x, y };
      hasMoved = false;
    })
    .onStart(({ x, y }) => {
      const isVertical = Math.abs(y - touchStart.y) >= Math.abs(x - touchStart.x);
      const levelName = isVertical ? getSwipeLevel(touchStart.x / width) : null;
      hasMoved = true;
      swipe = levelName && { levelName, startValue: getSettings(runtime)[levelName] };
      bubbleTimer.cancel();
      runtime.store.set(displayedLevelAtom, levelName);
    })
    .onUpdate(({ y }) => {
      wakeDisplay(runtime);
      if (swipe) {
        const value = swipe.startValue + (touchStart.y - y) / (height * FULL_RANGE_FRACTION);
        applySettings(runtime, { [swipe.levelName]: normalizeLevel(swipe.levelName, value) });
      }
    })
    .onEnd(() => {
      if (swipe) {
        patchSettings(runtime, { [swipe.levelName]: getSettings(runtime)[swipe.levelName] });
      }
      bubbleTimer.start(() => {
        hasMoved = false;
        runtime.store.set(displayedLevelAtom, null);
      }, BUBBLE_TIMEOUT_MS);
    });

  return { gesture, wasSwipe: () => hasMoved };
}

/** A vertical swipe changes the volume on the left of `screen` and the brightness on its right. */
export function useLevelSwipe({ width, height }: Size): LevelSwipe {
  const runtime = useRuntime();
  return useMemo(() => createLevelSwipe(runtime, { width, height }), [runtime, width, height]);
}
