import { getToneId, TONE_IDS, type ToneId } from "../../../models/Tone";
import type { AlarmPlayer } from "../adapters/alarm";
import NativeAlarmPlayer from "../native/NativeAlarmPlayer";

function resolveSound(soundUri: string | null): { trackUri: string | null; toneId: ToneId } {
  // A restored backup can hold any URI, and MediaPlayer would fetch an http one.
  const trackUri = soundUri?.startsWith("content://") ? soundUri : null;
  return { trackUri, toneId: getToneId(soundUri) ?? TONE_IDS[0] };
}

export const alarmPlayer: AlarmPlayer = {
  startRinging({ soundUri, rampDurationMs, vibrate, hardStopMs }) {
    const { trackUri, toneId } = resolveSound(soundUri);
    return NativeAlarmPlayer.startRinging(trackUri, toneId, rampDurationMs, vibrate, hardStopMs);
  },
  stopRinging: () => NativeAlarmPlayer.stopRinging(),
  startPreview(soundUri) {
    const { trackUri, toneId } = resolveSound(soundUri);
    return NativeAlarmPlayer.startPreview(trackUri, toneId);
  },
  stopPreview: () => NativeAlarmPlayer.stopPreview(),
};
