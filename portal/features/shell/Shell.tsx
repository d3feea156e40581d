import type { FunctionComponent, VNode } from "preact";

import { RingingBanner } from "../../components/RingingBanner";
import { Spinner } from "../../components/Spinner";
import { usePolledResource } from "../../hooks/usePolledResource";
import { StatusContext } from "../../hooks/useStatus";
import { useStore } from "../../hooks/useStore";
import { statusResource } from "../../state/resources";
import { routeStore, type TabId } from "../../state/route";
import { AlarmsTab } from "../alarms/AlarmsTab";
import { MusicTab } from "../music/MusicTab";
import { NowTab } from "../now/NowTab";
import { SettingsTab } from "../settings/SettingsTab";
import { ConnectionNotice } from "./ConnectionNotice";
import { Header } from "./Header";
import { TabBar } from "./TabBar";
import { ToastHost } from "./ToastHost";

const TABS: Record<TabId, FunctionComponent> = {
  now: NowTab,
  music: MusicTab,
  alarms: AlarmsTab,
  settings: SettingsTab,
};

/** The page of a signed-in browser. */
export function Shell(): VNode {
  const { value: status } = usePolledResource(statusResource);
  const { tabId } = useStore(routeStore);
  const Tab = TABS[tabId];

  return (
    <div class="shell">
      <Header />
      <main class="stack">
        <StatusContext.Provider value={status}>
          {status && <RingingBanner />}
          <ConnectionNotice />
          <TabBar currentTabId={tabId} />
          {status ? <Tab /> : <Spinner />}
        </StatusContext.Provider>
        <ToastHost />
      </main>
    </div>
  );
}
