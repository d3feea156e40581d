import { mdiMusicNote } from "@mdi/js";
import type { VNode } from "preact";
import { useCallback, useState } from "preact/hooks";

import { getToneId } from "../../../src/models/Tone";
import { getTracks } from "../../api/endpoints";
import { ButtonRow } from "../../components/ButtonRow";
import type { FieldBinding } from "../../components/Row";
import { useQuery } from "../../hooks/useQuery";
import { t } from "../../i18n";
import { describeError } from "../../i18n/describeError";
import { SoundDialog } from "./SoundDialog";

function useSoundDescription(soundUri: string | null): string {
  const toneId = getToneId(soundUri);
  const trackUri = toneId ? null : soundUri;
  const { value: page, error } = useQuery(
    useCallback(async () => (trackUri ? getTracks({ uri: trackUri }) : null), [trackUri]),
  );

  if (toneId) {
    return t(`alarms.tones.${toneId}`);
  }
  if (page) {
    return page.tracks[0]?.title ?? t("alarms.soundMissing");
  }
  return error ? describeError(error) : t("alarms.yourMusic");
}

export function SoundRow({ name, value, onChange }: FieldBinding<string | null>): VNode {
  const description = useSoundDescription(value);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <ButtonRow
        name={name}
        icon={mdiMusicNote}
        title={t("alarms.sound")}
        description={description}
        onClick={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <SoundDialog
          initialSoundUri={value}
          onSelect={onChange}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
