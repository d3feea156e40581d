import { useRuntime } from "../../../hooks/useRuntime";
import { useSetting } from "../../../hooks/useSetting";
import { patchSettings } from "../../../services/settings";
import { requestNotificationPermission } from "../../alarm/services/alarmDiagnostics";

/** The props of a Remote switch. Turning it on asks to show the server's notification. */
export function useRemoteSwitch(): {
  value: boolean;
  onChange(remoteEnabled: boolean): Promise<void>;
} {
  const runtime = useRuntime();
  return {
    value: useSetting("remoteEnabled"),
    async onChange(remoteEnabled) {
      await patchSettings(runtime, { remoteEnabled });
      if (remoteEnabled) {
        await requestNotificationPermission(runtime);
      }
    },
  };
}
