import "./support/installNativeModules";

import { NativeModules } from "react-native";

import { systemSettings } from "../../../../src/core/platform/android/systemSettings";
import NativeSystemSettings from "../../../../src/core/platform/native/NativeSystemSettings";

test("creates the alarm channel whose page it opens", async () => {
  await systemSettings.openPage("alarmChannel");

  const [alarmChannel] = NativeModules.NotifeeApiModule.createChannels.mock.calls[0][0];
  expect(NativeSystemSettings.openPage).toHaveBeenCalledWith("android.settings.CHANNEL_NOTIFICATION_SETTINGS", false, alarmChannel.id);
});
