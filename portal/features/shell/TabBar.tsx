import type { VNode } from "preact";

import { t } from "../../i18n";
import { formatRoute, TAB_IDS, type TabId } from "../../state/route";

export function TabBar({ currentTabId }: { currentTabId: TabId }): VNode {
  return (
    <nav class="segments tab-bar">
      {TAB_IDS.map((tabId) => (
        <a
          key={tabId}
          class="segment pressable"
          href={formatRoute(tabId)}
          aria-current={tabId === currentTabId && "page"}
        >
          {t(`shell.tabs.${tabId}`)}
        </a>
      ))}
    </nav>
  );
}
