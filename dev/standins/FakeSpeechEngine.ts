import type { SpeechEngine, Voice } from "../../src/core/platform/adapters/speech";

const UTTERANCE_DURATION_MS = 2000;

export function buildVoice(id: string, overrides: Partial<Voice> = {}): Voice {
  return {
    id,
    language: "en-US",
    networkConnectionRequired: false,
    notInstalled: false,
    ...overrides,
  };
}

export class FakeSpeechEngine implements SpeechEngine {
  /** Null if the device has no engine. */
  voices: Voice[] | null = [buildVoice("en-us-x-tpc-local"), buildVoice("en-us-x-iom-local")];
  listCount = 0;
  /** Simulates an engine that never reports the end of an utterance. */
  hangs = false;
  readonly utterances: { text: string; voiceId: string }[] = [];

  private endUtterance: (() => void) | null = null;

  get isSpeaking(): boolean {
    return this.endUtterance !== null;
  }

  async listVoices(): Promise<Voice[]> {
    this.listCount += 1;
    if (!this.voices) {
      throw new Error("No speech engine is installed");
    }
    return this.voices;
  }

  async speak(text: string, voiceId: string): Promise<void> {
    if (this.isSpeaking) {
      throw new Error(`Cannot speak "${text}" during another utterance`);
    }
    this.utterances.push({ text, voiceId });
    await new Promise<void>((resolve) => {
      this.endUtterance = resolve;
      if (!this.hangs) {
        setTimeout(resolve, UTTERANCE_DURATION_MS);
      }
    });
    this.endUtterance = null;
  }

  async stopSpeaking(): Promise<void> {
    this.endUtterance?.();
  }
}
