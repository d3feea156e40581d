import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";

import { DISPLAY_FONT } from "../app/digitFonts";
import { useColors } from "../app/theme";
import { formatTimeOfDay } from "../core/time/timeFormats";
import { useRuntime } from "../hooks/useRuntime";
import { useSetting } from "../hooks/useSetting";
import { useTimePicker } from "../hooks/useTimePicker";
import {
  SETTING_OPTIONS,
  SETTING_RANGES,
  type SettingKeyOf,
  type Settings,
} from "../models/Settings";
import { applySettings, patchSettings } from "../services/settings";
import { Row, type RowLabelProps } from "./Row";
import { SegmentedRow } from "./SegmentedRow";
import { SliderRow } from "./SliderRow";
import { SwitchRow } from "./Switch";

// Rows that are bound to one setting and apply a change at once.

interface SettingRowProps<Key extends keyof Settings> extends RowLabelProps {
  setting: Key;
}

export function SettingSwitch({
  setting,
  ...labelProps
}: SettingRowProps<SettingKeyOf<boolean>>): ReactNode {
  const runtime = useRuntime();
  const value = useSetting(setting);
  return (
    <SwitchRow
      {...labelProps}
      value={value}
      onChange={(isOn) => patchSettings(runtime, { [setting]: isOn })}
    />
  );
}

interface SettingSliderProps extends SettingRowProps<keyof typeof SETTING_RANGES> {
  formatValue(value: number): string;
}

export function SettingSlider({ setting, ...sliderProps }: SettingSliderProps): ReactNode {
  const runtime = useRuntime();
  const value = useSetting(setting);
  return (
    <SliderRow
      {...sliderProps}
      value={value}
      range={SETTING_RANGES[setting]}
      onChange={(newValue) => applySettings(runtime, { [setting]: newValue })}
      onCommit={(newValue) => patchSettings(runtime, { [setting]: newValue })}
    />
  );
}

interface SettingSegmentsProps<
  Key extends keyof typeof SETTING_OPTIONS,
> extends SettingRowProps<Key> {
  formatOption(option: Settings[Key]): string;
}

export function SettingSegments<Key extends keyof typeof SETTING_OPTIONS>({
  setting,
  ...segmentProps
}: SettingSegmentsProps<Key>): ReactNode {
  const runtime = useRuntime();
  const value = useSetting(setting);
  return (
    <SegmentedRow<string>
      {...segmentProps}
      value={value}
      options={SETTING_OPTIONS[setting]}
      onChange={(option) => patchSettings(runtime, { [setting]: option })}
    />
  );
}

interface SettingTimeProps extends SettingRowProps<SettingKeyOf<string | null>> {
  /** The setting's current HH:MM value. */
  time: string;
}

export function SettingTime({ setting, time, ...labelProps }: SettingTimeProps): ReactNode {
  const runtime = useRuntime();
  const colors = useColors();
  const use24h = useSetting("use24h");
  const pickTime = useTimePicker();
  return (
    <Row
      {...labelProps}
      onPress={() => pickTime(time, (newTime) => patchSettings(runtime, { [setting]: newTime }))}
      trailing={
        <Text style={[styles.time, { color: colors.primary }]}>
          {formatTimeOfDay(time, use24h)}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  time: { fontFamily: DISPLAY_FONT, fontSize: 22 },
});
