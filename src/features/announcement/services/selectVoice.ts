import type { Voice } from "../../../core/platform/adapters/speech";
import { sortByKey } from "../../../core/sorting";
import type { Settings } from "../../../models/Settings";

export type VoiceGender = Settings["voice"];

// Android's voices have no gender field. These codes of Google's "en-<region>-x-<code>-local" ids
// come from the voice list of the Readium Speech project.
const FEMALE_CODES = [
  "tpc",
  "iob",
  "iog",
  "tpf",
  "sfg",
  "gba",
  "gbc",
  "gbg",
  "aua",
  "auc",
  "ena",
  "enc",
];
const MALE_CODES = ["iom", "iol", "tpd", "rjs", "gbb", "gbd", "aub", "aud", "end", "ene"];

const GOOGLE_ID_PATTERN = /^en-\w+-x-(\w+)-local$/;
const ENGLISH_TAG_PATTERN = /^eng?([-_]|$)/i;

function getGender(voice: Voice): VoiceGender | null {
  const id = voice.id.toLowerCase();
  const code = GOOGLE_ID_PATTERN.exec(id)?.[1] ?? "";
  if (id.includes("female") || FEMALE_CODES.includes(code)) {
    return "female";
  }
  return id.includes("male") || MALE_CODES.includes(code) ? "male" : null;
}

function isUsable({ language, networkConnectionRequired, notInstalled }: Voice): boolean {
  return ENGLISH_TAG_PATTERN.test(language) && !networkConnectionRequired && !notInstalled;
}

/**
 * Selects an installed offline English voice, preferring the region of `localeTag`. `isFallback` is
 * true if none has `gender`. Returns null if there is no such voice at all.
 */
export function selectVoice(
  voices: Voice[],
  gender: VoiceGender,
  localeTag: string,
): { id: string; isFallback: boolean } | null {
  const candidates = sortByKey(
    voices.filter(isUsable),
    ({ id, language }) => `${language === localeTag ? 0 : 1} ${id}`,
  );
  if (candidates.length === 0) {
    return null;
  }
  const matchingVoice = candidates.find((voice) => getGender(voice) === gender);
  return { id: (matchingVoice ?? candidates[0]).id, isFallback: !matchingVoice };
}
