import { useEffect } from "react";
import { type SharedValue, useSharedValue } from "react-native-reanimated";

import { isClockVisibleAtom } from "../../../atoms/displayAtoms";
import { isPlayingAtom } from "../../../atoms/playerAtoms";
import { combineDisposers } from "../../../core/Disposer";
import { Timer } from "../../../core/time/Timer";
import { useRuntime } from "../../../hooks/useRuntime";
import { MINUTE_MS } from "../../../models/durations";
import { subscribeToTicks } from "../../../services/ticker";

const PHASE_DURATION_MS = 500;
const OFF_OPACITY = 0.15;

/**
 * Returns the colon's opacity, which alternates at 1 Hz while music plays. A timer sets it, because
 * an animation would run on every frame.
 */
export function useColonBlink(): SharedValue<number> {
  const runtime = useRuntime();
  const opacity = useSharedValue(1);

  useEffect(() => {
    const { store } = runtime;
    const { timeSource } = runtime.adapters;
    const phaseTimer = new Timer(timeSource);

    function updateOpacity(): void {
      const isBlinking = store.get(isPlayingAtom) && store.get(isClockVisibleAtom);
      const nowMs = timeSource.getNowMs();
      const phaseIndex = Math.floor(nowMs / PHASE_DURATION_MS);
      const nextPhaseMs = (phaseIndex + 1) * PHASE_DURATION_MS;
      opacity.set(isBlinking && phaseIndex % 2 === 1 ? OFF_OPACITY : 1);
      phaseTimer.cancel();
      // The minute tick starts the first phase of each minute.
      if (isBlinking && nextPhaseMs % MINUTE_MS !== 0) {
        phaseTimer.start(updateOpacity, nextPhaseMs - nowMs);
      }
    }

    updateOpacity();
    return combineDisposers([
      subscribeToTicks(runtime, updateOpacity),
      store.sub(isPlayingAtom, updateOpacity),
      store.sub(isClockVisibleAtom, updateOpacity),
      () => phaseTimer.cancel(),
    ]);
  }, [opacity, runtime]);

  return opacity;
}
