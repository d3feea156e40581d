import { t } from "../core/i18n";
import { logError } from "../core/logging";
import type { SystemSettingsPage } from "../core/platform/adapters/system";
import type { Runtime } from "../core/Runtime";
import { showToast } from "./toasts";

/** Opens `page`, or shows a toast if the device lacks it. */
export async function openSystemSettings(
  runtime: Runtime,
  page: SystemSettingsPage,
): Promise<void> {
  try {
    await runtime.adapters.systemSettings.openPage(page);
  } catch (error) {
    logError(`Opening the system page "${page}"`, error);
    showToast(runtime, t("common.systemPageMissing"));
  }
}
