/** Each id names the raw Android resource `tone_<id>`. The first is the default tone. */
export const TONE_IDS = ["first_light", "music_box", "harbor_bell"] as const;

export type ToneId = (typeof TONE_IDS)[number];

export function getToneUri(toneId: ToneId): string {
  return `tone:${toneId}`;
}

/** Returns the built-in tone that `soundUri` selects, or null if `soundUri` is not a tone. */
export function getToneId(soundUri: string | null): ToneId | null {
  if (soundUri === null) {
    return TONE_IDS[0];
  }
  return TONE_IDS.find((toneId) => getToneUri(toneId) === soundUri) ?? null;
}
