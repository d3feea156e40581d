import type { SpeechEngine } from "../../src/core/platform/adapters/speech";

const VOICE_LOAD_TIMEOUT_MS = 500;

/** Chromium loads its voices after the first `getVoices` call. */
async function loadVoices(): Promise<SpeechSynthesisVoice[]> {
  if (speechSynthesis.getVoices().length === 0) {
    await new Promise((resolve) => {
      speechSynthesis.onvoiceschanged = resolve;
      setTimeout(resolve, VOICE_LOAD_TIMEOUT_MS);
    });
  }
  return speechSynthesis.getVoices();
}

export const browserSpeechEngine: SpeechEngine = {
  async listVoices() {
    return (await loadVoices()).map(({ voiceURI, lang, localService }) => ({
      id: voiceURI,
      language: lang,
      networkConnectionRequired: !localService,
      notInstalled: false,
    }));
  },

  speak(text, voiceId) {
    const utterance = new SpeechSynthesisUtterance(text);
    utterance.voice =
      speechSynthesis.getVoices().find(({ voiceURI }) => voiceURI === voiceId) ?? null;
    return new Promise((resolve) => {
      utterance.onend = () => resolve();
      utterance.onerror = () => resolve();
      speechSynthesis.speak(utterance);
    });
  },

  async stopSpeaking() {
    speechSynthesis.cancel();
  },
};
