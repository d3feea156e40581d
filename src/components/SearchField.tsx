import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";

import { CORNER_RADIUS, SPACE, TOUCH_TARGET_SIZE } from "../app/spacing";
import { useColors } from "../app/theme";
import { MAX_QUERY_LENGTH } from "../models/Track";
import { Icon } from "./Icon";
import { IconAction } from "./IconAction";

interface SearchFieldProps {
  label: string;
  value: string;
  autoFocus?: boolean;
  onChange(value: string): void;
}

export function SearchField({ label, value, autoFocus, onChange }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <View style={[styles.field, { backgroundColor: colors.raised }]}>
      <Icon name="magnify" color={colors.onSurfaceVariant} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus={autoFocus}
        autoCorrect={false}
        disableFullscreenUI
        enterKeyHint="search"
        style={[styles.input, { color: colors.onSurface }]}
      />
      {value !== "" && (
        <IconAction icon="close" label={t("common.clearSearch")} onPress={() => onChange("")} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingLeft: SPACE.lg,
    borderRadius: CORNER_RADIUS.full,
  },
  input: {
    flex: 1,
    minWidth: 0,
    height: TOUCH_TARGET_SIZE,
    fontSize: 16,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
