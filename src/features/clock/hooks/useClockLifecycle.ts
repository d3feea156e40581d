import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect } from "react";

import { isClockFocusedAtom } from "../../../atoms/displayAtoms";
import { useResumeEffect } from "../../../hooks/useResumeEffect";
import { useRuntime } from "../../../hooks/useRuntime";
import { restoreQueue } from "../../player/services/queueStorage";
import { showGestureHintOnce } from "../services/gestureHint";

/** Tells the runtime whether the Clock is in front, and starts the work that follows its first frame. */
export function useClockLifecycle(): void {
  const runtime = useRuntime();

  useFocusEffect(
    useCallback(() => {
      runtime.store.set(isClockFocusedAtom, true);
      return () => runtime.store.set(isClockFocusedAtom, false);
    }, [runtime]),
  );

  useEffect(() => {
    restoreQueue(runtime);
    showGestureHintOnce(runtime);
  }, [runtime]);

  // The first attempt finds nothing if it precedes the mounting of an SD card.
  useResumeEffect(useCallback(() => restoreQueue(runtime), [runtime]));
}
