import { DarkTheme, NavigationContainer } from "@react-navigation/native";
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { useTheme } from "react-native-paper";

import { CLOCK_COLORS } from "../app/theme";
import { AlarmDiagnosticsScreen } from "../features/alarm/screens/AlarmDiagnosticsScreen";
import { AlarmEditScreen } from "../features/alarm/screens/AlarmEditScreen";
import { AlarmsScreen } from "../features/alarm/screens/AlarmsScreen";
import { ClockScreen } from "../features/clock/screens/ClockScreen";
import { LibraryScreen } from "../features/library/screens/LibraryScreen";
import { RemoteInfoScreen } from "../features/remote/screens/RemoteInfoScreen";
import { LicenseListScreen } from "../features/settings/screens/LicenseListScreen";
import { SettingsScreen } from "../features/settings/screens/SettingsScreen";
import { SettingsSectionScreen } from "../features/settings/screens/SettingsSectionScreen";
import type { ScreenParams } from "./types";

const Stack = createNativeStackNavigator<ScreenParams>();

const CLOCK_OPTIONS: NativeStackNavigationOptions = {
  orientation: "landscape",
  statusBarHidden: true,
  navigationBarHidden: true,
  contentStyle: { backgroundColor: CLOCK_COLORS.background },
};

export function ScreenStack(): ReactNode {
  const { animation, colors, dark } = useTheme();

  return (
    <NavigationContainer
      theme={{ ...DarkTheme, dark, colors: { ...DarkTheme.colors, background: colors.background } }}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: animation.scale === 0 ? "none" : "fade",
          orientation: "default",
          statusBarHidden: false,
          navigationBarHidden: false,
          statusBarStyle: dark ? "light" : "dark",
        }}
      >
        <Stack.Screen name="Clock" component={ClockScreen} options={CLOCK_OPTIONS} />
        <Stack.Screen name="Library" component={LibraryScreen} />
        <Stack.Screen name="Alarms" component={AlarmsScreen} />
        <Stack.Screen name="AlarmEdit" component={AlarmEditScreen} />
        <Stack.Screen name="AlarmDiagnostics" component={AlarmDiagnosticsScreen} />
        <Stack.Screen name="RemoteInfo" component={RemoteInfoScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="SettingsSection" component={SettingsSectionScreen} />
        <Stack.Screen name="Licenses" component={LicenseListScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
