export interface Voice {
  id: string;
  /** A BCP 47 tag such as "en-US". */
  language: string;
  networkConnectionRequired: boolean;
  notInstalled: boolean;
}

/** The device's text-to-speech engine. The first call starts it. */
export interface SpeechEngine {
  /** Rejects if the device has no working engine. */
  listVoices(): Promise<Voice[]>;
  /** Speaks on the music stream and resolves when the utterance ends. Call it one at a time. */
  speak(text: string, voiceId: string): Promise<void>;
  /** Ends the current utterance, whose `speak` call then resolves. */
  stopSpeaking(): Promise<void>;
}
