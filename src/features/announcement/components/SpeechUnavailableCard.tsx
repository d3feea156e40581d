import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "../../../components/Card";
import { StateMessage } from "../../../components/StateMessage";
import { useRuntime } from "../../../hooks/useRuntime";
import { openSystemSettings } from "../../../services/openSystemSettings";

export function SpeechUnavailableCard({ reason }: { reason: "noEngine" | "noVoice" }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  return (
    <Card>
      <StateMessage
        icon="account-voice-off"
        tone="error"
        title={t(`announcement.${reason}.title`)}
        description={t(`announcement.${reason}.description`)}
        actions={[
          {
            label: t("announcement.openSpeechSettings"),
            onPress: () => openSystemSettings(runtime, "speech"),
          },
        ]}
      />
    </Card>
  );
}
