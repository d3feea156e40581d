import type { VNode } from "preact";

import { SETTING_OPTIONS } from "../../../src/models/Settings";
import { ALL_DAY_RANGE } from "../../../src/models/TimeOfDay";
import { Button } from "../../components/Button";
import { RowLabel } from "../../components/Row";
import { SegmentedRow } from "../../components/SegmentedRow";
import { SwitchRow } from "../../components/Switch";
import { TimeRow } from "../../components/TimeRow";
import { t } from "../../i18n";
import { bindSetting, type SectionProps } from "./bindSetting";
import { patchSettings } from "./settingsCommands";

function selectAllDay(): void {
  patchSettings({ announceStart: ALL_DAY_RANGE.start, announceEnd: ALL_DAY_RANGE.end });
}

export function AnnouncementsSection({ settings }: SectionProps): VNode {
  return (
    <>
      <div class="card">
        <SwitchRow
          {...bindSetting(settings, "announceEnabled")}
          title={t("settings.announcements.enabled")}
          description={t("settings.announcements.enabledDescription")}
        />
        <SegmentedRow
          {...bindSetting(settings, "voice")}
          title={t("settings.announcements.voice")}
          options={SETTING_OPTIONS.voice}
          formatOption={(voice) => t(`settings.announcements.voices.${voice}`)}
        />
        <SwitchRow
          {...bindSetting(settings, "muteAnnounceWhilePlaying")}
          title={t("settings.announcements.muteWhilePlaying")}
        />
      </div>
      <h3 class="group-title">{t("settings.announcements.activeHours")}</h3>
      <div class="card">
        <TimeRow
          {...bindSetting(settings, "announceStart")}
          title={t("settings.announcements.start")}
        />
        <TimeRow
          {...bindSetting(settings, "announceEnd")}
          title={t("settings.announcements.end")}
          description={t("settings.announcements.endDescription")}
        />
        {settings.announceStart === settings.announceEnd && (
          <div class="row warning" role="alert">
            <RowLabel
              title={t("settings.announcements.emptyRange")}
              description={t("settings.announcements.emptyRangeDescription")}
            />
            <Button
              variant="tonal"
              label={t("settings.announcements.allDay")}
              onClick={selectAllDay}
            />
          </div>
        )}
      </div>
    </>
  );
}
