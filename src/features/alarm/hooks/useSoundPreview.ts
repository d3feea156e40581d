import { useCallback, useEffect } from "react";

import { isForegroundAtom } from "../../../atoms/deviceAtoms";
import { combineDisposers } from "../../../core/Disposer";
import { catchAndLog } from "../../../core/logging";
import { useRuntime } from "../../../hooks/useRuntime";

/** Returns a function that plays a sound until the caller unmounts or the app is left. */
export function useSoundPreview(): (soundUri: string | null) => void {
  const {
    store,
    adapters: { alarmPlayer },
  } = useRuntime();

  useEffect(() => {
    function stopPreview(): void {
      catchAndLog("stopPreview", alarmPlayer.stopPreview());
    }
    return combineDisposers([store.sub(isForegroundAtom, stopPreview), stopPreview]);
  }, [alarmPlayer, store]);

  return useCallback(
    (soundUri) => catchAndLog("startPreview", alarmPlayer.startPreview(soundUri)),
    [alarmPlayer],
  );
}
