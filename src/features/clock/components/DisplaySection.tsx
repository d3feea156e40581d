import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { SPACE } from "../../../app/spacing";
import { CLOCK_COLORS } from "../../../app/theme";
import { Card, RowCard } from "../../../components/Card";
import { ColorRow } from "../../../components/ColorRow";
import { SegmentedRow } from "../../../components/SegmentedRow";
import { SettingSegments, SettingSlider, SettingSwitch } from "../../../components/SettingRows";
import { useRuntime } from "../../../hooks/useRuntime";
import { useSetting } from "../../../hooks/useSetting";
import { COLOR_SWATCHES, hasReadableContrast } from "../../../models/Color";
import { patchSettings } from "../../../services/settings";
import { ClockPreview } from "./ClockPreview";

/** The rows scroll under the preview, so that the effect of every row stays in view. */
export function DisplaySection(): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const use24h = useSetting("use24h");
  const digitColor = useSetting("digitColor");
  const formatPercent = (value: number): string => t("common.percent", { value });

  return (
    <Card style={styles.card}>
      <View style={styles.preview}>
        <ClockPreview />
      </View>
      <ScrollView>
        <RowCard>
          <SegmentedRow
            title={t("settings.display.timeFormat")}
            value={use24h}
            options={[false, true]}
            formatOption={(is24h) =>
              is24h ? t("settings.display.hours24") : t("settings.display.hours12")
            }
            onChange={(is24h) => patchSettings(runtime, { use24h: is24h })}
          />
          <SettingSlider
            setting="clockSizePct"
            title={t("settings.display.clockSize")}
            formatValue={formatPercent}
          />
          <SettingSlider
            setting="dateOffsetPct"
            title={t("settings.display.datePosition")}
            formatValue={formatPercent}
          />
          <SettingSwitch
            setting="pixelShift"
            title={t("settings.display.pixelShift")}
            description={t("settings.display.pixelShiftDescription")}
          />
          <SettingSegments
            setting="clockFace"
            title={t("settings.display.face")}
            formatOption={(face) => t(`settings.display.faces.${face}`)}
          />
          <ColorRow
            title={t("settings.display.digitColor")}
            description={
              hasReadableContrast(digitColor, CLOCK_COLORS.background)
                ? undefined
                : t("settings.display.digitColorLightened")
            }
            value={digitColor}
            swatches={COLOR_SWATCHES.digitColor}
            onChange={(color) => patchSettings(runtime, { digitColor: color })}
          />
        </RowCard>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1 },
  preview: { padding: SPACE.md, paddingBottom: SPACE.xs },
});
