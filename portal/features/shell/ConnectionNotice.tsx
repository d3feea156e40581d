import type { VNode } from "preact";

import { useIsConnected } from "../../hooks/useIsConnected";
import { t } from "../../i18n";

export function ConnectionNotice(): VNode | null {
  if (useIsConnected()) {
    return null;
  }
  return (
    <div class="notice error" role="alert">
      <strong>{t("shell.connectionLost")}</strong>
      <p>{t("shell.connectionHint")}</p>
    </div>
  );
}
