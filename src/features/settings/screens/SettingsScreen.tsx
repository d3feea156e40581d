import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CORNER_RADIUS, SPACE } from "../../../app/spacing";
import { Chevron, Row, type RowLabelProps } from "../../../components/Row";
import { RowGroup } from "../../../components/RowGroup";
import { Screen } from "../../../components/Screen";
import { PaneRow, ScrollPane } from "../../../components/ScrollPane";
import { useIsTwoPane } from "../../../hooks/useIsTwoPane";
import type { ScreenProps, SettingsSectionId } from "../../../navigation/types";
import { useSectionSummaries } from "../hooks/useSectionSummaries";
import { SECTION_GROUPS, SECTIONS } from "../sections";

/** A hub that opens sub-screens or, with two panes, shows the selected section beside it. */
export function SettingsScreen({ navigation }: ScreenProps<"Settings">): ReactNode {
  const { t } = useTranslation();
  const isTwoPane = useIsTwoPane();
  const summaries = useSectionSummaries();
  const [selectedId, setSelectedId] = useState<SettingsSectionId>("display");
  const { Content } = SECTIONS[selectedId];

  function getLabelProps(sectionId: SettingsSectionId): RowLabelProps {
    return {
      icon: SECTIONS[sectionId].icon,
      title: t(`settings.sections.${sectionId}`),
      description: summaries[sectionId],
    };
  }

  return (
    <Screen title={t("settings.title")}>
      {isTwoPane ? (
        <PaneRow>
          <ScrollPane>
            <View>
              {SECTION_GROUPS.flatMap(({ sectionIds }) => sectionIds).map((sectionId) => (
                <Row
                  key={sectionId}
                  {...getLabelProps(sectionId)}
                  isSingleLine
                  isSelected={sectionId === selectedId}
                  aria-selected={sectionId === selectedId}
                  onPress={() => setSelectedId(sectionId)}
                  style={styles.sidebarRow}
                />
              ))}
            </View>
          </ScrollPane>
          <View style={styles.contentPane}>
            <Content />
          </View>
        </PaneRow>
      ) : (
        <PaneRow>
          <ScrollPane>
            <View style={styles.groups}>
              {SECTION_GROUPS.map(({ name, sectionIds }) => (
                <RowGroup key={name} title={t(`settings.groups.${name}`)}>
                  {sectionIds.map((sectionId) => (
                    <Row
                      key={sectionId}
                      {...getLabelProps(sectionId)}
                      trailing={<Chevron />}
                      onPress={() => navigation.navigate("SettingsSection", { sectionId })}
                      style={styles.hubRow}
                    />
                  ))}
                </RowGroup>
              ))}
            </View>
          </ScrollPane>
        </PaneRow>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sidebarRow: { paddingVertical: 2, borderRadius: CORNER_RADIUS.lg },
  contentPane: { flex: 1.8 },
  groups: { gap: SPACE.lg, paddingTop: SPACE.md },
  hubRow: { minHeight: 63 },
});
