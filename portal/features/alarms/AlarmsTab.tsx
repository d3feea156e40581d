import type { VNode } from "preact";

import { LoadFallback } from "../../components/LoadFallback";
import { usePolledResource } from "../../hooks/usePolledResource";
import { useStore } from "../../hooks/useStore";
import { t } from "../../i18n";
import { alarmsResource, settingsResource } from "../../state/resources";
import { draftStore } from "./alarmDraft";
import { AlarmEditor } from "./AlarmEditor";
import { AlarmList } from "./AlarmList";

function refreshResources(): void {
  alarmsResource.refresh();
  settingsResource.refresh();
}

export function AlarmsTab(): VNode {
  const alarms = usePolledResource(alarmsResource);
  const settings = usePolledResource(settingsResource);
  const draft = useStore(draftStore);

  if (!alarms.value || !settings.value) {
    return (
      <LoadFallback
        error={alarms.error ?? settings.error}
        errorTitle={t("alarms.loadFailed")}
        onRetry={refreshResources}
      />
    );
  }
  if (draft) {
    return <AlarmEditor draft={draft} />;
  }
  return <AlarmList alarms={alarms.value} settings={settings.value} />;
}
