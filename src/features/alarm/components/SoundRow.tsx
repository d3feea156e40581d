import { type ReactNode, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";

import { Chevron, Row } from "../../../components/Row";
import { useAsyncValue } from "../../../hooks/useAsyncValue";
import { useRuntime } from "../../../hooks/useRuntime";
import { findSoundName } from "../services/alarmSounds";
import { SoundDialog } from "./SoundDialog";

interface SoundRowProps {
  soundUri: string | null;
  onChange(soundUri: string | null): void;
}

export function SoundRow({ soundUri, onChange }: SoundRowProps): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [result] = useAsyncValue(
    useCallback(() => findSoundName(runtime, soundUri), [runtime, soundUri]),
  );
  const soundName = result.status === "ready" ? result.value : null;
  const isMissing = result.status !== "loading" && soundName === null;

  return (
    <>
      <Row
        icon="music-note"
        title={t("alarm.sound")}
        description={isMissing ? t("alarm.soundMissing") : (soundName ?? t("common.loading"))}
        hasError={isMissing}
        trailing={<Chevron />}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <SoundDialog
          soundUri={soundUri}
          soundName={soundName}
          onChange={onChange}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
