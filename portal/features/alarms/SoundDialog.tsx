import type { VNode } from "preact";
import { useState } from "preact/hooks";

import { getToneId, getToneUri, TONE_IDS } from "../../../src/models/Tone";
import type { Track } from "../../../src/models/Track";
import { Dialog } from "../../components/Dialog";
import { RadioRow } from "../../components/RadioRow";
import { t } from "../../i18n";
import { TrackSearch } from "../music/TrackSearch";

interface SoundDialogProps {
  initialSoundUri: string | null;
  onSelect(soundUri: string | null): void;
  onClose(): void;
}

export function SoundDialog({ initialSoundUri, onSelect, onClose }: SoundDialogProps): VNode {
  const [soundUri, setSoundUri] = useState(initialSoundUri);

  function confirmSound(): void {
    onSelect(soundUri);
    onClose();
  }

  function renderTrack({ uri, title, artist }: Track): VNode {
    return (
      <RadioRow
        key={uri}
        name="track"
        title={title}
        description={artist}
        checked={uri === soundUri}
        onSelect={() => setSoundUri(uri)}
      />
    );
  }

  return (
    <Dialog
      title={t("alarms.sound")}
      confirmLabel={t("common.done")}
      onConfirm={confirmSound}
      onClose={onClose}
    >
      <div class="stack sound-options">
        <h3 class="group-title">{t("alarms.builtInTones")}</h3>
        <div class="card">
          {TONE_IDS.map((toneId) => (
            <RadioRow
              key={toneId}
              name="tone"
              title={t(`alarms.tones.${toneId}`)}
              checked={toneId === getToneId(soundUri)}
              onSelect={() => setSoundUri(getToneUri(toneId))}
            />
          ))}
        </div>
        <h3 class="group-title">{t("alarms.yourMusic")}</h3>
        <TrackSearch renderTrack={renderTrack} />
      </div>
    </Dialog>
  );
}
