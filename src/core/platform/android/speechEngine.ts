import type Tts from "@iternio/react-native-tts";

import { combineDisposers, type Disposer } from "../../Disposer";
import type { SpeechEngine } from "../adapters/speech";
import { backgroundScheduler } from "./backgroundScheduler";

/** An engine that crashes or never connects reports nothing. */
const ENGINE_TIMEOUT_MS = 30_000;

let currentUtterance: AbortController | null = null;

async function applyTimeout<Result>(operation: Promise<Result>): Promise<Result> {
  let cancelTimer: Disposer | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    const error = new Error(`The speech engine did not respond within ${ENGINE_TIMEOUT_MS} ms`);
    cancelTimer = backgroundScheduler.setTimer(() => reject(error), ENGINE_TIMEOUT_MS);
  });
  try {
    return await Promise.race([operation, timeout]);
  } finally {
    cancelTimer?.();
  }
}

async function startEngine(): Promise<typeof Tts> {
  // Loading the library binds to the engine's service, so a static import would delay start-up.
  const engine: typeof Tts = require("@iternio/react-native-tts").default;
  await applyTimeout(engine.getInitStatus());
  return engine;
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
    await applyTimeout(completion);
  } finally {
    removeListeners?.();
  }
}

export const speechEngine: SpeechEngine = {
  async listVoices() {
    const engine = await startEngine();
    return engine.voices();
  },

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
