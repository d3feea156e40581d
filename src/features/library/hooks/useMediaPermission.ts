import { useCallback, useEffect, useState } from "react";

import { catchAndLog } from "../../../core/logging";
import { useResumeEffect } from "../../../hooks/useResumeEffect";
import { useRuntime } from "../../../hooks/useRuntime";

export type MediaPermissionStatus = "pending" | "granted" | "denied";

/** Asks for the media permission on mount, and reads it again on each return to the app. */
export function useMediaPermission(): MediaPermissionStatus {
  const { mediaPermission } = useRuntime().adapters;
  const [status, setStatus] = useState<MediaPermissionStatus>("pending");

  const updateStatus = useCallback(async (check: Promise<boolean>) => {
    setStatus((await catchAndLog("Media permission check", check)) ? "granted" : "denied");
  }, []);

  useEffect(() => {
    updateStatus(mediaPermission.requestPermission());
  }, [mediaPermission, updateStatus]);

  useResumeEffect(
    useCallback(() => updateStatus(mediaPermission.isGranted()), [mediaPermission, updateStatus]),
  );
  return status;
}
