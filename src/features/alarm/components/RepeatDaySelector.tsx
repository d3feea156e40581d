import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { CORNER_RADIUS, TOUCH_TARGET_SIZE } from "../../../app/spacing";
import { useColors } from "../../../app/theme";
import { firstWeekdayAtom, localeTagAtom } from "../../../atoms/deviceAtoms";
import { Touchable } from "../../../components/Touchable";
import { formatWeekday } from "../../../core/time/timeFormats";
import { listWeekdays, toggleWeekday } from "../../../models/Weekday";

interface RepeatDaySelectorProps {
  days: number[];
  onChange(days: number[]): void;
}

export function RepeatDaySelector({ days, onChange }: RepeatDaySelectorProps): ReactNode {
  const colors = useColors();
  const localeTag = useAtomValue(localeTagAtom);
  const firstWeekday = useAtomValue(firstWeekdayAtom);
  const selectedStyle = { backgroundColor: colors.primary, borderColor: colors.primary };

  return (
    <View style={styles.row}>
      {listWeekdays(firstWeekday).map((weekday) => {
        const isSelected = days.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={formatWeekday(weekday, localeTag, "weekdayLong")}
            aria-checked={isSelected}
            onPress={() => onChange(toggleWeekday(days, weekday))}
            style={styles.target}
          >
            <View
              style={[
                styles.chip,
                isSelected ? selectedStyle : { borderColor: colors.outlineVariant },
              ]}
            >
              <Text
                variant="labelLarge"
                style={{ color: isSelected ? colors.onPrimary : colors.onSurfaceVariant }}
              >
                {formatWeekday(weekday, localeTag, "weekdayNarrow")}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "center" },
  target: {
    flexShrink: 1,
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: CORNER_RADIUS.full,
    alignItems: "center",
    justifyContent: "center",
  },
  chip: {
    width: "84%",
    aspectRatio: 1,
    borderWidth: 1,
    borderRadius: CORNER_RADIUS.full,
    alignItems: "center",
    justifyContent: "center",
  },
});
