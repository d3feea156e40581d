import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Text, TextInput } from "react-native-paper";

import { CORNER_RADIUS, SPACE } from "../../../app/spacing";
import { useColors } from "../../../app/theme";
import { minuteStartMsAtom, timeZoneAtom } from "../../../atoms/deviceAtoms";
import { Card } from "../../../components/Card";
import { TextField } from "../../../components/TextField";
import { TimeDigits } from "../../../components/TimeDigits";
import { Touchable } from "../../../components/Touchable";
import { clamp } from "../../../core/math";
import { formatTimeOfDay } from "../../../core/time/timeFormats";
import { useSetting } from "../../../hooks/useSetting";
import { useTimePicker } from "../../../hooks/useTimePicker";
import { type AlarmFields, getLabelLength, MAX_LABEL_LENGTH } from "../../../models/Alarm";
import { useInstantFormats } from "../hooks/useInstantFormats";
import { getNextOccurrence } from "../services/getNextOccurrence";
import { RepeatDaySelector } from "./RepeatDaySelector";

export interface AlarmFormProps {
  fields: AlarmFields;
  onChange(patch: Partial<AlarmFields>): void;
}

const DIGIT_HEIGHT_RANGE = { min: 60, max: 80 };
const WINDOW_WIDTH_PER_DIGIT_HEIGHT = 11;

/** The time, the repeat days and the label. Changing the time or the days clears a skip. */
export function AlarmScheduleCard({ fields, onChange }: AlarmFormProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const use24h = useSetting("use24h");
  const pickTime = useTimePicker();
  const { formatTimeUntil } = useInstantFormats();
  const nextOccurrenceMs = getNextOccurrence(
    fields,
    useAtomValue(minuteStartMsAtom),
    useAtomValue(timeZoneAtom),
  );
  const { width } = useWindowDimensions();
  const digitHeight = clamp(
    width / WINDOW_WIDTH_PER_DIGIT_HEIGHT,
    DIGIT_HEIGHT_RANGE.min,
    DIGIT_HEIGHT_RANGE.max,
  );
  const labelLength = getLabelLength(fields.label);

  return (
    <Card style={styles.card}>
      <View>
        <Touchable
          aria-label={t("alarm.timeLabel", { time: formatTimeOfDay(fields.time, use24h) })}
          onPress={() => pickTime(fields.time, (time) => onChange({ time, skipNextDate: null }))}
          style={styles.time}
        >
          <TimeDigits
            time={fields.time}
            use24h={use24h}
            height={digitHeight}
            color={colors.onSurface}
            periodColor={colors.onSurfaceVariant}
          />
        </Touchable>
        <Text variant="labelLarge" style={[styles.countdown, { color: colors.primary }]}>
          {t("alarm.ringsIn", { duration: formatTimeUntil(nextOccurrenceMs) })}
        </Text>
      </View>
      <RepeatDaySelector
        days={fields.days}
        onChange={(days) => onChange({ days, skipNextDate: null })}
      />
      <View style={styles.label}>
        <TextField
          label={t("alarm.label")}
          value={fields.label}
          onChangeText={(label) => onChange({ label })}
          backgroundColor={colors.card}
          right={
            <TextInput.Affix
              text={`${labelLength}/${MAX_LABEL_LENGTH}`}
              textStyle={styles.counter}
            />
          }
          errorText={
            labelLength > MAX_LABEL_LENGTH
              ? t("alarm.labelTooLong", { count: MAX_LABEL_LENGTH })
              : undefined
          }
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xl, paddingHorizontal: SPACE.sm, paddingVertical: 20 },
  time: { alignSelf: "center", padding: SPACE.lg, borderRadius: CORNER_RADIUS.lg },
  countdown: { textAlign: "center" },
  label: { paddingHorizontal: SPACE.md },
  counter: { fontSize: 12 },
});
