import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { CORNER_RADIUS } from "../../../app/spacing";
import { CLOCK_COLORS } from "../../../app/theme";
import { useClockLayout } from "../hooks/useClockAppearance";
import { ClockDate, ClockTime } from "./ClockTime";

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const HEIGHT_FRACTION = 0.27;

/** A scale model of the landscape Clock between its two bars. */
export function ClockPreview(): ReactNode {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const landscapeScreen = { width: Math.max(width, height), height: Math.min(width, height) };
  const { topBar, playerBar, digits, date } = useClockLayout(landscapeScreen, NO_INSETS);
  const areaTop = topBar.top + topBar.height;
  const previewHeight = landscapeScreen.height * HEIGHT_FRACTION;
  const scale = previewHeight / (playerBar.top - areaTop);

  return (
    <View accessible role="img" aria-label={t("settings.display.preview")} style={styles.frame}>
      <View style={{ height: previewHeight }}>
        <View style={[styles.band, { top: (digits.top - areaTop) * scale }]}>
          <ClockTime height={digits.height * scale} />
        </View>
        <View style={[styles.band, { top: (date.top - areaTop) * scale }]}>
          <ClockDate height={date.height * scale} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    paddingVertical: 2,
    borderRadius: CORNER_RADIUS.md,
    overflow: "hidden",
    backgroundColor: CLOCK_COLORS.background,
  },
  band: { position: "absolute", width: "100%", alignItems: "center" },
});
