import { useCallback } from "react";

import { useAsyncValue } from "../../../hooks/useAsyncValue";
import { useResumeEffect } from "../../../hooks/useResumeEffect";
import { useRuntime } from "../../../hooks/useRuntime";
import { useSetting } from "../../../hooks/useSetting";
import { getVoiceStatus, type VoiceStatus } from "../services/speech";

/** Returns null while the engine is starting. */
export function useVoiceStatus(): VoiceStatus["type"] | null {
  const runtime = useRuntime();
  const gender = useSetting("voice");
  const [result, reload] = useAsyncValue(
    useCallback(() => getVoiceStatus(runtime, gender), [runtime, gender]),
  );
  useResumeEffect(reload);
  return result.status === "ready" ? result.value.type : null;
}
