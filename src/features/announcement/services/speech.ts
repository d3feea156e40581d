import { atom } from "jotai/vanilla";
import * as v from "valibot";

import { isRingingAtom } from "../../../atoms/alarmAtoms";
import { localeTagAtom } from "../../../atoms/deviceAtoms";
import { duckingGainAtom } from "../../../atoms/playerAtoms";
import { t } from "../../../core/i18n";
import { catchAndLog, logError } from "../../../core/logging";
import type { Runtime } from "../../../core/Runtime";
import { applyTimeout } from "../../../core/time/applyTimeout";
import { getLocalDateTime, getZonedNow } from "../../../core/time/localTime";
import { SECOND_MS } from "../../../models/durations";
import { createAtomRecord, loadRecord, saveRecord } from "../../../services/persistence";
import { getSettings } from "../../../services/settings";
import { showToast } from "../../../services/toasts";
import { formatSpokenTime } from "./formatSpokenTime";
import { selectVoice, type VoiceGender } from "./selectVoice";

export type VoiceStatus =
  { type: "ready" | "fallback"; voiceId: string } | { type: "noVoice" | "noEngine" };

const DUCKED_GAIN = 0.2;
const ENGINE_TIMEOUT_MS = 20 * SECOND_MS;

const isSpeakingAtom = atom(false);

/** The values of the `voice` setting for which the fallback toast has been shown. */
const reportedVoicesAtom = atom<string[] | null>(null);

const reportedVoicesRecord = createAtomRecord(
  { key: "reportedMissingVoices", formatVersion: 1 },
  reportedVoicesAtom,
  v.array(v.string()),
);

export async function getVoiceStatus(runtime: Runtime, gender: VoiceGender): Promise<VoiceStatus> {
  const { backgroundScheduler, speechEngine } = runtime.adapters;
  const voices = await catchAndLog(
    "listVoices",
    applyTimeout(speechEngine.listVoices(), ENGINE_TIMEOUT_MS, backgroundScheduler),
  );
  if (!voices) {
    return { type: "noEngine" };
  }
  const voice = selectVoice(voices, gender, runtime.store.get(localeTagAtom));
  if (!voice) {
    return { type: "noVoice" };
  }
  return { type: voice.isFallback ? "fallback" : "ready", voiceId: voice.id };
}

async function reportMissingVoiceOnce(runtime: Runtime): Promise<void> {
  const { voice } = getSettings(runtime);
  await loadRecord(runtime, reportedVoicesRecord);
  const reportedVoices = runtime.store.get(reportedVoicesAtom) ?? [];
  if (!reportedVoices.includes(voice)) {
    showToast(runtime, t(`announcement.voiceMissing.${voice}`));
    runtime.store.set(reportedVoicesAtom, [...reportedVoices, voice]);
    await saveRecord(runtime, reportedVoicesRecord);
  }
}

async function speakWithVoice(
  runtime: Runtime,
  voiceId: string,
  deadlineMs: number,
): Promise<void> {
  const { backgroundScheduler, speechEngine, timeSource } = runtime.adapters;
  const { nowMs, timeZone } = getZonedNow(timeSource);
  if (nowMs >= deadlineMs || runtime.store.get(isRingingAtom)) {
    return;
  }
  const text = formatSpokenTime(
    getLocalDateTime(nowMs, timeZone).time,
    getSettings(runtime).use24h,
  );
  runtime.store.set(duckingGainAtom, DUCKED_GAIN);
  try {
    await applyTimeout(speechEngine.speak(text, voiceId), ENGINE_TIMEOUT_MS, backgroundScheduler);
  } catch (error) {
    logError("speak", error);
    showToast(runtime, t("announcement.speechFailed"));
  } finally {
    runtime.store.set(duckingGainAtom, 1);
  }
}

/**
 * Speaks the current time over ducked music. Does nothing while it is already speaking, while an
 * alarm rings, or if the engine is not ready before `deadlineMs`.
 */
export async function speakCurrentTime(runtime: Runtime, deadlineMs = Infinity): Promise<void> {
  if (runtime.store.get(isSpeakingAtom)) {
    return;
  }
  runtime.store.set(isSpeakingAtom, true);
  try {
    const status = await getVoiceStatus(runtime, getSettings(runtime).voice);
    if (!("voiceId" in status)) {
      showToast(runtime, t(`announcement.${status.type}.title`));
      return;
    }
    if (status.type === "fallback") {
      await reportMissingVoiceOnce(runtime);
    }
    await speakWithVoice(runtime, status.voiceId, deadlineMs);
  } finally {
    runtime.store.set(isSpeakingAtom, false);
  }
}

export async function stopSpeaking({ store, adapters }: Runtime): Promise<void> {
  if (store.get(isSpeakingAtom)) {
    await catchAndLog("stopSpeaking", adapters.speechEngine.stopSpeaking());
  }
}
