import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { DISPLAY_FONT } from "../../../app/digitFonts";
import { CORNER_RADIUS, SPACE } from "../../../app/spacing";
import { useColors } from "../../../app/theme";
import { ActionButton } from "../../../components/ActionButton";
import { useRuntime } from "../../../hooks/useRuntime";
import { useSetting } from "../../../hooks/useSetting";
import { regeneratePin } from "../services/loginGuard";
import { PinDialog } from "./PinDialog";

export function PinPanel(): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const colors = useColors();
  const digits = [...useSetting("remotePin")];
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <View style={styles.panel}>
      <View
        accessible
        aria-label={t("remote.pinLabel", { digits: digits.join(" ") })}
        style={styles.digits}
      >
        {digits.map((digit, index) => (
          <View key={index} style={[styles.digitBox, { backgroundColor: colors.divider }]}>
            <Text allowFontScaling={false} style={styles.digit}>
              {digit}
            </Text>
          </View>
        ))}
      </View>
      <View style={styles.actions}>
        <ActionButton
          icon="refresh"
          label={t("remote.newPin")}
          onPress={() => regeneratePin(runtime)}
        />
        <ActionButton
          icon="pencil-outline"
          label={t("remote.choosePin")}
          onPress={() => setIsDialogOpen(true)}
        />
      </View>
      {isDialogOpen && <PinDialog onClose={() => setIsDialogOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACE.md },
  digits: { flexDirection: "row", gap: SPACE.sm, paddingVertical: SPACE.sm },
  digitBox: {
    width: 52,
    height: 64,
    borderRadius: CORNER_RADIUS.md,
    alignItems: "center",
    justifyContent: "center",
  },
  digit: { fontFamily: DISPLAY_FONT, fontSize: 38 },
  actions: { flexShrink: 1, flexDirection: "row", flexWrap: "wrap" },
});
