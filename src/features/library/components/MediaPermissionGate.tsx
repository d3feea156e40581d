import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ScrollPane } from "../../../components/ScrollPane";
import { LoadingState, StateMessage } from "../../../components/StateMessage";
import { useRuntime } from "../../../hooks/useRuntime";
import { openSystemSettings } from "../../../services/openSystemSettings";
import type { MediaPermissionStatus } from "../hooks/useMediaPermission";

interface MediaPermissionGateProps {
  status: MediaPermissionStatus;
  children: ReactNode;
}

/** Renders `children` if the permission is granted, and explains it otherwise. */
export function MediaPermissionGate({ status, children }: MediaPermissionGateProps): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  if (status === "granted") {
    return children;
  }
  if (status === "pending") {
    return <LoadingState />;
  }
  return (
    <ScrollPane>
      <StateMessage
        icon="folder-music-outline"
        title={t("library.permissionTitle")}
        description={t("library.permissionDescription")}
        actions={[
          {
            label: t("common.openSettings"),
            onPress: () => openSystemSettings(runtime, "appDetails"),
          },
        ]}
      />
    </ScrollPane>
  );
}
