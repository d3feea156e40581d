import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACE } from "../../../app/spacing";
import { Screen } from "../../../components/Screen";
import type { ScreenProps } from "../../../navigation/types";
import { SECTIONS } from "../sections";

export function SettingsSectionScreen({ route }: ScreenProps<"SettingsSection">): ReactNode {
  const { t } = useTranslation();
  const { sectionId } = route.params;
  const { Content } = SECTIONS[sectionId];

  return (
    <Screen title={t(`settings.sections.${sectionId}`)}>
      <View style={styles.content}>
        <Content />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingHorizontal: SPACE.lg },
});
