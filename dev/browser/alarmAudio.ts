import { getToneId } from "../../src/models/Tone";
import type { FakeDevice } from "../standins/FakeDevice";
import { createAudioElement, playAudioElement } from "./audioElement";

const INITIAL_RAMP_GAIN = 0.1;

function getSoundUrl(soundUri: string | null): string {
  const toneId = getToneId(soundUri);
  if (soundUri !== null && toneId === null) {
    return soundUri;
  }
  return new URL(`../../android/app/src/main/res/raw/tone_${toneId}.wav`, import.meta.url).href;
}

/** Makes the device's alarm player audible. */
export function connectAlarmAudio({ alarmPlayer, volumeControl }: FakeDevice): void {
  const element = createAudioElement("alarm");
  let startedMs = 0;

  function updateVolume(): void {
    const rampDurationMs = alarmPlayer.ring?.rampDurationMs;
    const gain = rampDurationMs
      ? INITIAL_RAMP_GAIN + (performance.now() - startedMs) / rampDurationMs
      : 1;
    element.volume = Math.min(1, gain) * volumeControl.volumes.alarm;
  }

  function playSound(soundUri: string | null): void {
    element.onerror = soundUri === null ? null : () => playSound(null);
    element.src = getSoundUrl(soundUri);
    element.loop = alarmPlayer.ring !== null;
    startedMs = performance.now();
    updateVolume();
    playAudioElement(element);
  }

  element.ontimeupdate = updateVolume;
  alarmPlayer.soundChanges.subscribe(() => {
    const sound = alarmPlayer.ring ?? alarmPlayer.preview;
    if (sound) {
      playSound(sound.soundUri);
    } else {
      element.pause();
    }
  });
}
