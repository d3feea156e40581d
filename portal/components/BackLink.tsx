import { mdiArrowLeft } from "@mdi/js";
import type { VNode } from "preact";

import { useIsTwoPane } from "../hooks/useIsTwoPane";
import { t } from "../i18n";
import { formatRoute, type TabId } from "../state/route";
import { Icon } from "./Icon";

/** Leads from the detail pane of a `SplitView` to its list. Renders nothing while both show. */
export function BackLink({ tabId }: { tabId: TabId }): VNode | null {
  if (useIsTwoPane()) {
    return null;
  }
  return (
    <a class="icon-button pressable" href={formatRoute(tabId)} aria-label={t("common.back")}>
      <Icon path={mdiArrowLeft} />
    </a>
  );
}
