import "./support/installNativeModules";

import Tts from "@iternio/react-native-tts";
import { DeviceEventEmitter } from "react-native";

import { speechEngine } from "../../../../src/core/platform/android/speechEngine";
import NativeBackgroundScheduler from "../../../../src/core/platform/native/NativeBackgroundScheduler";
import { flushPromises } from "./support/flushPromises";

jest.mock("@iternio/react-native-tts", () => ({
  __esModule: true,
  default: {
    getInitStatus: jest.fn(),
    voices: jest.fn(),
    setDefaultEngine: jest.fn(),
    setDefaultVoice: jest.fn(),
    speak: jest.fn(),
    stop: jest.fn(),
    addEventListener: jest.fn(),
  },
}));

const engine = jest.mocked(Tts);
const startTimer = jest.mocked(NativeBackgroundScheduler.startTimer);

const VOICE = {
  id: "voice",
  name: "voice",
  language: "en-US",
  quality: 400,
  latency: 200,
  networkConnectionRequired: false,
  notInstalled: false,
};

beforeEach(() => {
  engine.getInitStatus.mockResolvedValue(true);
  engine.setDefaultEngine.mockResolvedValue(true);
  engine.voices.mockResolvedValue([VOICE]);
  engine.speak.mockResolvedValue("1");
  engine.addEventListener.mockImplementation((eventName, listener) => DeviceEventEmitter.addListener(eventName, listener));
  startTimer.mockReturnValue(new Promise(() => {}));
});

test("keeps the connection to an engine that has an offline voice", async () => {
  await speechEngine.listVoices();

  expect(engine.setDefaultEngine).not.toHaveBeenCalled();
});

test("reconnects after a failed start", async () => {
  jest.spyOn(console, "warn").mockImplementationOnce(jest.fn());
  engine.getInitStatus.mockRejectedValue(new Error("No TTS engine installed"));
  engine.setDefaultEngine.mockImplementation(async () => {
    engine.getInitStatus.mockResolvedValue(true);
    return true;
  });

  expect(await speechEngine.listVoices()).toEqual([VOICE]);
});

test("reconnects when a lost connection lists no voices", async () => {
  engine.voices.mockResolvedValueOnce([]);

  await speechEngine.listVoices();

  expect(engine.setDefaultEngine).toHaveBeenCalledWith("");
});

test("resolves only when the utterance ends", async () => {
  const onEnd = jest.fn();
  speechEngine.speak("It is ten PM", "voice").then(onEnd);
  await flushPromises();
  expect(onEnd).not.toHaveBeenCalled();

  DeviceEventEmitter.emit("tts-finish");
  await flushPromises();

  expect(onEnd).toHaveBeenCalled();
});

test("rejects when synthesis fails", async () => {
  const utterance = speechEngine.speak("It is ten PM", "voice");
  await flushPromises();

  DeviceEventEmitter.emit("tts-error");

  await expect(utterance).rejects.toThrow("failed");
});

test("rejects when the engine never responds", async () => {
  startTimer.mockImplementation(flushPromises);

  await expect(speechEngine.speak("It is ten PM", "voice")).rejects.toThrow("timeoutMs");
});

test("resolves a stopped utterance without an event from the engine", async () => {
  const utterance = speechEngine.speak("It is ten PM", "voice");
  await flushPromises();

  await speechEngine.stopSpeaking();

  await expect(utterance).resolves.toBeUndefined();
});

test("does not speak an utterance that was stopped while the engine started", async () => {
  await Promise.all([speechEngine.speak("It is ten PM", "voice"), speechEngine.stopSpeaking()]);

  expect(engine.speak).not.toHaveBeenCalled();
});
