import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { version } from "../../../../package.json";
import { SPACE } from "../../../app/spacing";
import { useColors } from "../../../app/theme";
import { RowCard } from "../../../components/Card";
import { Chevron, Row } from "../../../components/Row";
import { RowGroup } from "../../../components/RowGroup";
import { ScrollPane } from "../../../components/ScrollPane";
import { Logo } from "./Logo";

const GESTURES = [
  { name: "tap", icon: "gesture-tap" },
  { name: "hold", icon: "gesture-tap-hold" },
  { name: "swipeLeft", icon: "volume-high" },
  { name: "swipeRight", icon: "brightness-6" },
  { name: "swipeAlarm", icon: "gesture-swipe-horizontal" },
] as const;

export function AboutSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const secondaryStyle = { color: useColors().onSurfaceVariant };

  return (
    <ScrollPane>
      <RowCard>
        <View style={styles.identity}>
          <Logo size={56} />
          <View>
            <Text variant="titleLarge">{t("common.appName")}</Text>
            <Text variant="bodyMedium" style={secondaryStyle}>
              {t("settings.about.version", { version })}
            </Text>
          </View>
        </View>
        <View style={styles.privacy}>
          <Text role="heading" variant="titleMedium">
            {t("settings.about.privacyTitle")}
          </Text>
          <Text variant="bodyMedium" style={secondaryStyle}>
            {t("settings.about.privacy")}
          </Text>
        </View>
        <Row
          icon="license"
          title={t("settings.about.licenses")}
          trailing={<Chevron />}
          onPress={() => navigation.navigate("Licenses")}
        />
      </RowCard>
      <RowGroup title={t("settings.about.gesturesTitle")}>
        {GESTURES.map(({ name, icon }) => (
          <Row
            key={name}
            icon={icon}
            title={t(`settings.about.gestures.${name}.action`)}
            description={t(`settings.about.gestures.${name}.result`)}
          />
        ))}
      </RowGroup>
    </ScrollPane>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: "row", alignItems: "center", gap: SPACE.lg, padding: SPACE.lg },
  privacy: { gap: SPACE.xs, padding: SPACE.lg },
});
