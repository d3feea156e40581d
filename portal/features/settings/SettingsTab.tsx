import type { VNode } from "preact";

import { BackLink } from "../../components/BackLink";
import { LinkRow } from "../../components/LinkRow";
import { LoadFallback } from "../../components/LoadFallback";
import { PaneHeader } from "../../components/PaneHeader";
import { SplitView } from "../../components/SplitView";
import { useIsTwoPane } from "../../hooks/useIsTwoPane";
import { usePolledResource } from "../../hooks/usePolledResource";
import { useStore } from "../../hooks/useStore";
import { t } from "../../i18n";
import { settingsResource } from "../../state/resources";
import { formatRoute, routeStore } from "../../state/route";
import { SECTIONS } from "./sections";

export function SettingsTab(): VNode {
  const { value: settings, error } = usePolledResource(settingsResource);
  const sectionId = useStore(routeStore).parameters.get("section");
  const defaultSection = useIsTwoPane() ? SECTIONS[0] : null;
  const section = SECTIONS.find(({ id }) => id === sectionId) ?? defaultSection;

  if (!settings) {
    return (
      <LoadFallback
        error={error}
        errorTitle={t("settings.loadFailed")}
        onRetry={() => settingsResource.refresh()}
      />
    );
  }

  const list = (
    <nav aria-label={t("shell.tabs.settings")}>
      {SECTIONS.map(({ id, icon, getSummary }) => (
        <LinkRow
          key={id}
          href={formatRoute("settings", { section: id })}
          isCurrent={id === section?.id}
          icon={icon}
          title={t(`settings.${id}.title`)}
          description={getSummary(settings)}
        />
      ))}
    </nav>
  );
  const detail = section && (
    <div key={section.id} class="stack">
      <PaneHeader
        leading={<BackLink tabId="settings" />}
        title={t(`settings.${section.id}.title`)}
      />
      <section.Content settings={settings} />
    </div>
  );
  return <SplitView list={list} detail={detail} />;
}
