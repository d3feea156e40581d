import "./support/installNativeModules";

import { alarmPlayer } from "../../../../src/core/platform/android/alarmPlayer";
import NativeAlarmPlayer from "../../../../src/core/platform/native/NativeAlarmPlayer";

const TRACK_URI = "content://media/external/audio/media/42";

test.each([
  [null, null, "first_light"],
  ["tone:music_box", null, "music_box"],
  ["tone:unknown", null, "first_light"],
  ["http://example.invalid/a.mp3", null, "first_light"],
  [TRACK_URI, TRACK_URI, "first_light"],
])("rings %s as track %s with tone %s", async (soundUri, trackUri, toneId) => {
  await alarmPlayer.startRinging({ soundUri, rampDurationMs: 30, vibrate: true, hardStopMs: 600 });

  expect(NativeAlarmPlayer.startRinging).toHaveBeenCalledWith(trackUri, toneId, 30, true, 600);
});
