import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { isLoginBlockedAtom, portalStateAtom } from "../../../atoms/remoteAtoms";
import { ErrorState, StateMessage } from "../../../components/StateMessage";
import { useRuntime } from "../../../hooks/useRuntime";
import { openSystemSettings } from "../../../services/openSystemSettings";
import { useRemoteSwitch } from "../hooks/useRemoteSwitch";
import { regeneratePin, unblockLogin } from "../services/loginGuard";
import { PORTAL_PORT, reconcilePortal } from "../services/portalServer";
import { PortalDetails } from "./PortalDetails";

function LoginBlockedMessage(): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();

  async function unblockWithNewPin(): Promise<void> {
    await regeneratePin(runtime);
    await unblockLogin(runtime);
  }

  return (
    <StateMessage
      icon="lock-alert-outline"
      tone="error"
      title={t("remote.blocked.title")}
      description={t("remote.blocked.description")}
      actions={[
        { label: t("remote.blocked.allowWithNewPin"), onPress: unblockWithNewPin },
        {
          label: t("remote.blocked.allowWithSamePin"),
          mode: "text",
          onPress: () => unblockLogin(runtime),
        },
      ]}
    />
  );
}

/** How to reach the portal, or why it cannot be reached. */
export function PortalStatus({ isCompact }: { isCompact: boolean }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const remoteSwitch = useRemoteSwitch();
  const state = useAtomValue(portalStateAtom);
  const isLoginBlocked = useAtomValue(isLoginBlockedAtom);

  switch (state.status) {
    case "off":
      return (
        <StateMessage
          icon="remote"
          title={t("remote.off.title")}
          description={t("remote.off.description")}
          actions={[{ label: t("remote.off.turnOn"), onPress: () => remoteSwitch.onChange(true) }]}
        />
      );
    case "noWifi":
      return (
        <StateMessage
          icon="wifi-off"
          title={t("remote.noWifi.title")}
          description={t("remote.noWifi.description")}
          actions={[
            {
              label: t("remote.noWifi.openSettings"),
              onPress: () => openSystemSettings(runtime, "wifi"),
            },
          ]}
        />
      );
    case "portInUse":
      return (
        <ErrorState
          title={t("remote.portInUse.title")}
          description={t("remote.portInUse.description", { port: PORTAL_PORT })}
          onRetry={() => reconcilePortal(runtime)}
        />
      );
    case "listening":
      return isLoginBlocked ? (
        <LoginBlockedMessage />
      ) : (
        <PortalDetails url={state.url} isCompact={isCompact} />
      );
  }
}
