import type Tts from "@iternio/react-native-tts";

import { combineDisposers, type Disposer } from "../../Disposer";
import { catchAndLog } from "../../logging";
import { SerialQueue } from "../../SerialQueue";
import { applyTimeout } from "../../time/applyTimeout";
import type { SpeechEngine, Voice } from "../adapters/speech";
import { backgroundScheduler } from "./backgroundScheduler";

/** An engine that crashes or never connects reports nothing. */
const ENGINE_TIMEOUT_MS = 30_000;

/** With the library's patch, this name selects the engine that the system settings name. */
const SYSTEM_ENGINE_NAME = "";

/** Keeps one reconnection from shutting down another. */
const voiceQueries = new SerialQueue();
let currentUtterance: AbortController | null = null;

/** Loading the library binds to the engine's service, so a static import would delay start-up. */
function loadEngine(): typeof Tts {
  return require("@iternio/react-native-tts").default;
}

async function startEngine(): Promise<typeof Tts> {
  const engine = loadEngine();
  await applyTimeout(engine.getInitStatus(), ENGINE_TIMEOUT_MS, backgroundScheduler);
  return engine;
}

async function readVoices(): Promise<Voice[]> {
  const engine = await startEngine();
  return engine.voices();
}

/** The library connects once, so it misses an engine that is installed, enabled or updated later. */
async function readVoicesOrReconnect(): Promise<Voice[]> {
  const voices = await catchAndLog("Reading the voices", readVoices());
  if (voices?.some((voice) => !voice.notInstalled && !voice.networkConnectionRequired)) {
    return voices;
  }
  const reconnection = loadEngine().setDefaultEngine(SYSTEM_ENGINE_NAME);
  await applyTimeout(reconnection, ENGINE_TIMEOUT_MS, backgroundScheduler);
  return readVoices();
}

async function speakUntilDone(engine: typeof Tts, text: string, signal: AbortSignal): Promise<void> {
  let removeListeners: Disposer | undefined;
  const completion = new Promise<void>((resolve, reject) => {
    const subscriptions = [
      engine.addEventListener("tts-finish", () => resolve()),
      engine.addEventListener("tts-cancel", () => resolve()),
      engine.addEventListener("tts-error", () => reject(new Error(`Speaking "${text}" failed`))),
    ];
    removeListeners = combineDisposers(subscriptions.map((subscription) => () => subscription.remove()));
    signal.addEventListener("abort", () => resolve());
    engine.speak(text, { androidParams: { KEY_PARAM_STREAM: "STREAM_MUSIC" } }).catch(reject);
  });
  try {
    await applyTimeout(completion, ENGINE_TIMEOUT_MS, backgroundScheduler);
  } finally {
    removeListeners?.();
  }
}

export const speechEngine: SpeechEngine = {
  listVoices: () => voiceQueries.enqueue(readVoicesOrReconnect),

  async speak(text, voiceId) {
    const utterance = new AbortController();
    currentUtterance = utterance;
    const engine = await startEngine();
    await engine.setDefaultVoice(voiceId);
    if (!utterance.signal.aborted) {
      await speakUntilDone(engine, text, utterance.signal);
    }
  },

  async stopSpeaking() {
    if (currentUtterance === null) {
      return;
    }
    currentUtterance.abort();
    currentUtterance = null;
    const engine = await startEngine();
    await engine.stop();
  },
};
