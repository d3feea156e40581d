import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useColors } from "../../../app/theme";
import { ActionButton } from "../../../components/ActionButton";
import { RowCard } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { Row } from "../../../components/Row";
import { RowGroup } from "../../../components/RowGroup";
import { ScrollPane } from "../../../components/ScrollPane";
import { SettingSegments, SettingSwitch, SettingTime } from "../../../components/SettingRows";
import { useRuntime } from "../../../hooks/useRuntime";
import { useSetting } from "../../../hooks/useSetting";
import { ALL_DAY_RANGE } from "../../../models/TimeOfDay";
import { patchSettings } from "../../../services/settings";
import { useVoiceStatus } from "../hooks/useVoiceStatus";
import { speakCurrentTime } from "../services/speech";
import { SpeechUnavailableCard } from "./SpeechUnavailableCard";

export function AnnouncementsSection(): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const colors = useColors();
  const start = useSetting("announceStart");
  const end = useSetting("announceEnd");
  const voiceStatus = useVoiceStatus();
  const isUnavailable = voiceStatus === "noEngine" || voiceStatus === "noVoice";

  function selectAllDay(): void {
    patchSettings(runtime, { announceStart: ALL_DAY_RANGE.start, announceEnd: ALL_DAY_RANGE.end });
  }

  return (
    <ScrollPane>
      {isUnavailable && <SpeechUnavailableCard reason={voiceStatus} />}
      <RowCard>
        <SettingSwitch
          setting="announceEnabled"
          title={t("announcement.enabled")}
          description={t("announcement.enabledDescription")}
        />
        <SettingSegments
          setting="voice"
          title={t("announcement.voice")}
          description={voiceStatus === "fallback" ? t("announcement.voiceFallback") : undefined}
          formatOption={(voice) => t(`announcement.voices.${voice}`)}
        />
        <SettingSwitch
          setting="muteAnnounceWhilePlaying"
          title={t("announcement.muteWhilePlaying")}
        />
        <Row
          title={t("announcement.hearSample")}
          trailing={<Icon name="play-circle" size={32} color={colors.primary} />}
          disabled={isUnavailable}
          onPress={() => speakCurrentTime(runtime)}
        />
      </RowCard>
      <RowGroup title={t("announcement.activeHours")}>
        <SettingTime setting="announceStart" time={start} title={t("announcement.start")} />
        <SettingTime
          setting="announceEnd"
          time={end}
          title={t("announcement.end")}
          description={t("announcement.endDescription")}
        />
        {start === end && (
          <Row
            icon="alert-outline"
            title={t("announcement.emptyRange")}
            description={t("announcement.emptyRangeDescription")}
            hasError
            trailing={
              <ActionButton
                mode="contained-tonal"
                label={t("announcement.allDay")}
                onPress={selectAllDay}
              />
            }
          />
        )}
      </RowGroup>
    </ScrollPane>
  );
}
