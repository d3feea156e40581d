import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import * as v from "valibot";

import { CORNER_RADIUS, SPACE } from "../app/spacing";
import { useColors } from "../app/theme";
import { formatHexColor, parseHexColor } from "../models/Color";
import { hexColorSchema } from "../models/fieldSchemas";
import { AppDialog } from "./AppDialog";
import { SliderRow } from "./SliderRow";
import { TextField } from "./TextField";

interface ColorPickerDialogProps {
  title: string;
  initialColor: string;
  onApply(color: string): void;
  onDismiss(): void;
}

const CHANNEL_NAMES = ["red", "green", "blue"] as const;
const CHANNEL_RANGE = { min: 0, max: 255 };

/** Accepts a hex color with or without its "#". Returns null for any other text. */
function parseTypedColor(text: string): string | null {
  const color = `#${text.trim().replace(/^#/, "")}`.toUpperCase();
  return v.is(hexColorSchema, color) ? color : null;
}

export function ColorPickerDialog({
  title,
  initialColor,
  onApply,
  onDismiss,
}: ColorPickerDialogProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [text, setText] = useState(initialColor);
  const [color, setColor] = useState(initialColor);
  const channels = parseHexColor(color);
  const isTextValid = parseTypedColor(text) !== null;

  function changeText(newText: string): void {
    setText(newText);
    setColor(parseTypedColor(newText) ?? color);
  }

  function changeChannel(channelIndex: number, value: number): void {
    changeText(
      formatHexColor(channels.map((channel, index) => (index === channelIndex ? value : channel))),
    );
  }

  return (
    <AppDialog
      title={title}
      onDismiss={onDismiss}
      action={{ label: t("common.apply"), disabled: !isTextValid, onPress: () => onApply(color) }}
    >
      <View style={styles.header}>
        <View style={[styles.sample, { backgroundColor: color, borderColor: colors.outline }]} />
        <View style={styles.field}>
          <TextField
            label={t("common.hexColor")}
            value={text}
            onChangeText={changeText}
            autoCapitalize="characters"
            autoCorrect={false}
            backgroundColor={colors.raised}
            errorText={isTextValid ? undefined : t("common.hexColorInvalid")}
          />
        </View>
      </View>
      <View style={styles.sliders}>
        {CHANNEL_NAMES.map((name, index) => (
          <SliderRow
            key={name}
            title={t(`common.colors.${name}`)}
            value={channels[index]}
            range={CHANNEL_RANGE}
            formatValue={String}
            onChange={(value) => changeChannel(index, value)}
          />
        ))}
      </View>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "flex-start", gap: SPACE.lg },
  sample: { width: 88, height: 50, marginTop: 6, borderWidth: 1, borderRadius: CORNER_RADIUS.sm },
  field: { flex: 1 },
  sliders: { marginHorizontal: -SPACE.lg },
});
