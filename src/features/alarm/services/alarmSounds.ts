import { t } from "../../../core/i18n";
import type { Runtime } from "../../../core/Runtime";
import { getToneId } from "../../../models/Tone";
import { findTrack } from "../../../services/library/musicLibrary";

/** Resolves to the name of a built-in tone or an indexed track, and to null for any other URI. */
export async function findSoundName(
  runtime: Runtime,
  soundUri: string | null,
): Promise<string | null> {
  const toneId = getToneId(soundUri);
  if (toneId) {
    return t(`alarm.tones.${toneId}`);
  }
  const track = soundUri === null ? null : await findTrack(runtime, soundUri);
  return track?.title ?? null;
}

export async function isSoundAvailable(
  runtime: Runtime,
  soundUri: string | null,
): Promise<boolean> {
  return (await findSoundName(runtime, soundUri)) !== null;
}
