import { mdiFolderMusicOutline } from "@mdi/js";
import type { VNode } from "preact";

import { ApiError } from "../../api/errors";
import { Button } from "../../components/Button";
import { LoadFallback } from "../../components/LoadFallback";
import { StateMessage } from "../../components/StateMessage";
import type { Query } from "../../hooks/useQuery";
import { t } from "../../i18n";

/** The loading, permission and error states of a library query. */
export function LibraryFallback({ query: { error, reload } }: { query: Query<unknown> }): VNode {
  if (error instanceof ApiError && error.code === "mediaPermissionDenied") {
    return (
      <StateMessage
        icon={mdiFolderMusicOutline}
        title={t("music.permissionTitle")}
        description={t("music.permissionDescription")}
      >
        <Button variant="filled" label={t("common.retry")} onClick={reload} />
      </StateMessage>
    );
  }
  return <LoadFallback error={error} errorTitle={t("music.loadFailed")} onRetry={reload} />;
}
