import { mdiLogout } from "@mdi/js";
import type { VNode } from "preact";

import { postLogout } from "../../api/endpoints";
import { IconButton } from "../../components/IconButton";
import { Logo } from "../../components/Logo";
import { useStore } from "../../hooks/useStore";
import { t } from "../../i18n";
import type { LoadState } from "../../state/Resource";
import { statusResource } from "../../state/resources";
import { endSession } from "../../state/session";

function getConnectionState({
  value,
  error,
}: LoadState<unknown>): "connecting" | "connected" | "lost" {
  if (error !== null) {
    return "lost";
  }
  return value === null ? "connecting" : "connected";
}

/** Discards the token even if the device is unreachable, where it then expires by itself. */
function signOut(): void {
  postLogout().catch((error: unknown) => console.warn("POST /logout failed", error));
  endSession("signedOut");
}

export function Header(): VNode {
  const connectionState = getConnectionState(useStore(statusResource.store));
  return (
    <header class="header">
      <Logo size={32} />
      <h1>{t("common.appName")}</h1>
      <span class="connection supporting-text" role="status" data-state={connectionState}>
        {t(`shell.connection.${connectionState}`)}
      </span>
      <IconButton variant="muted" icon={mdiLogout} label={t("shell.signOut")} onClick={signOut} />
    </header>
  );
}
