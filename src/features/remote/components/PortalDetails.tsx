import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import QRCode from "react-native-qrcode-svg";

import { DISPLAY_FONT } from "../../../app/digitFonts";
import { CORNER_RADIUS, SPACE } from "../../../app/spacing";
import { DARK_THEME, LIGHT_THEME, useColors } from "../../../app/theme";
import { remoteSessionsAtom } from "../../../atoms/remoteAtoms";
import { ActionButton } from "../../../components/ActionButton";
import { useRuntime } from "../../../hooks/useRuntime";
import { revokeAllSessions } from "../services/sessions";
import { PinPanel } from "./PinPanel";

const REGULAR_SIZES = { qrCode: 204, quietZone: 26, addressFont: 38, gap: 48 };
const COMPACT_SIZES = { qrCode: 132, quietZone: 18, addressFont: 26, gap: SPACE.xl };

interface PortalDetailsProps {
  url: string;
  isCompact: boolean;
}

/** The address as text and as a QR code, the PIN and the signed-in browsers. */
export function PortalDetails({ url, isCompact }: PortalDetailsProps): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const colors = useColors();
  const sessionCount = useAtomValue(remoteSessionsAtom).length;
  const sizes = isCompact ? COMPACT_SIZES : REGULAR_SIZES;
  const captionStyle = { color: colors.onSurfaceVariant };

  return (
    <View style={[styles.container, { columnGap: sizes.gap }]}>
      <View
        accessible
        role="img"
        aria-label={t("remote.qrCode")}
        style={[styles.qrCode, { padding: sizes.quietZone }]}
      >
        <QRCode
          value={url}
          size={sizes.qrCode}
          color={DARK_THEME.colors.background}
          backgroundColor="transparent"
        />
      </View>
      <View style={styles.details}>
        <View>
          <Text variant="bodyMedium" style={captionStyle}>
            {t("remote.addressCaption")}
          </Text>
          <Text
            selectable
            allowFontScaling={false}
            style={[styles.address, { color: colors.primary, fontSize: sizes.addressFont }]}
          >
            {url}
          </Text>
        </View>
        <View>
          <Text variant="bodyMedium" style={captionStyle}>
            {t("remote.pinCaption")}
          </Text>
          <PinPanel />
          <View style={styles.sessions}>
            <View
              style={[
                styles.dot,
                { backgroundColor: sessionCount > 0 ? colors.success : colors.outline },
              ]}
            />
            <Text variant="bodyMedium" style={captionStyle}>
              {t("remote.sessionCount", { count: sessionCount })}
            </Text>
            {sessionCount > 0 && (
              <ActionButton
                label={t("remote.signOutAll")}
                onPress={() => revokeAllSessions(runtime)}
              />
            )}
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    justifyContent: "center",
    rowGap: SPACE.xl,
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.lg,
  },
  qrCode: { borderRadius: SPACE.xl, backgroundColor: LIGHT_THEME.colors.primaryContainer },
  details: { flexGrow: 1, flexShrink: 1, flexBasis: 300, maxWidth: 500, gap: SPACE.lg },
  address: { fontFamily: DISPLAY_FONT },
  sessions: {
    minHeight: 48,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: SPACE.sm,
  },
  dot: { width: SPACE.sm, height: SPACE.sm, borderRadius: CORNER_RADIUS.full },
});
