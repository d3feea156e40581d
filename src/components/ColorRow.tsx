import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CORNER_RADIUS, TOUCH_TARGET_SIZE } from "../app/spacing";
import { useColors } from "../app/theme";
import { hasReadableContrast, type Swatch } from "../models/Color";
import { ColorPickerDialog } from "./ColorPickerDialog";
import { Icon } from "./Icon";
import { Row, type RowLabelProps } from "./Row";
import { Touchable } from "./Touchable";

interface ColorRowProps extends RowLabelProps {
  value: string;
  swatches: readonly Swatch[];
  onChange(color: string): void;
}

interface SwatchButtonProps {
  label: string;
  color?: string;
  isChecked: boolean;
  onPress(): void;
  children?: ReactNode;
}

const DISC_SIZE = 30;

function SwatchButton({
  label,
  color,
  isChecked,
  onPress,
  children,
}: SwatchButtonProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.ring, isChecked && { borderColor: colors.onSurface }]}>
        <View
          style={[
            styles.disc,
            color !== undefined && { backgroundColor: color, borderColor: colors.outlineVariant },
          ]}
        >
          {children}
        </View>
      </View>
    </Touchable>
  );
}

/** Swatches, followed by a button for a custom color. */
export function ColorRow({ value, swatches, onChange, ...labelProps }: ColorRowProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectedSwatch = swatches.find(({ color }) => color === value.toUpperCase());

  function applyCustomColor(color: string): void {
    setIsPickerOpen(false);
    onChange(color);
  }

  const control = (
    <View role="radiogroup" aria-label={labelProps.title} style={styles.group}>
      {swatches.map((swatch) => (
        <SwatchButton
          key={swatch.name}
          label={t(`common.colors.${swatch.name}`)}
          color={swatch.color}
          isChecked={swatch === selectedSwatch}
          onPress={() => onChange(swatch.color)}
        />
      ))}
      <SwatchButton
        label={t("common.customColor")}
        color={selectedSwatch ? undefined : value}
        isChecked={!selectedSwatch}
        onPress={() => setIsPickerOpen(true)}
      >
        {selectedSwatch ? (
          <Icon name="palette-outline" size={26} color={colors.onSurfaceVariant} />
        ) : (
          <Icon
            name="palette-outline"
            size={18}
            color={hasReadableContrast(value, "#000000") ? "#000000" : "#FFFFFF"}
          />
        )}
      </SwatchButton>
    </View>
  );

  return (
    <>
      <Row {...labelProps} control={control} />
      {isPickerOpen && (
        <ColorPickerDialog
          title={labelProps.title}
          initialColor={value}
          onApply={applyCustomColor}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  group: { flexGrow: 1, flexDirection: "row", justifyContent: "flex-end" },
  target: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: CORNER_RADIUS.full,
    alignItems: "center",
    justifyContent: "center",
  },
  ring: {
    padding: 2,
    borderWidth: 2,
    borderColor: "transparent",
    borderRadius: CORNER_RADIUS.full,
  },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderWidth: 1,
    borderColor: "transparent",
    borderRadius: CORNER_RADIUS.full,
    alignItems: "center",
    justifyContent: "center",
  },
});
