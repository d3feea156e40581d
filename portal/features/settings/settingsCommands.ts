import type { SettingsResponse } from "../../../src/models/PortalApi";
import { postSettings } from "../../api/endpoints";
import { settingsResource, statusResource } from "../../state/resources";
import { endSession } from "../../state/session";

export async function patchSettings(patch: Partial<SettingsResponse>): Promise<void> {
  await settingsResource.runCommand({
    sendRequest: () => postSettings(patch),
    applyResult: (_settings, result) => result,
    applyOptimistically: (settings) => ({ ...settings, ...patch }),
  });
  // The status repeats some settings, such as the time format.
  await statusResource.refresh();
}

export async function disableRemote(): Promise<void> {
  const settings = await settingsResource.runCommand({
    sendRequest: () => postSettings({ remoteEnabled: false }),
    applyResult: (_settings, result) => result,
  });
  if (settings) {
    endSession("remoteDisabled");
  }
}

/** Rejects on failure, so that the PIN dialog can show the error beside its field. */
export async function changePin(remotePin: string): Promise<void> {
  await postSettings({ remotePin });
  endSession("pinChanged");
}
