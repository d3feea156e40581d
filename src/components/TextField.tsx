import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { HelperText, TextInput, type TextInputProps } from "react-native-paper";

import { CORNER_RADIUS } from "../app/spacing";

interface TextFieldProps extends Omit<TextInputProps, "label" | "error"> {
  label: string;
  /** The color of the surface behind the field. */
  backgroundColor: string;
  errorText?: string;
}

export function TextField({
  label,
  backgroundColor,
  errorText,
  ...inputProps
}: TextFieldProps): ReactNode {
  return (
    <View>
      <TextInput
        mode="outlined"
        disableFullscreenUI
        label={label}
        aria-label={label}
        error={errorText !== undefined}
        outlineStyle={styles.outline}
        style={{ backgroundColor }}
        {...inputProps}
      />
      {errorText && (
        <HelperText type="error" role="alert" accessibilityLiveRegion="polite">
          {errorText}
        </HelperText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: CORNER_RADIUS.sm },
});
