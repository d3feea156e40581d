import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card } from "../../../components/Card";
import { Screen } from "../../../components/Screen";
import { PaneRow, ScrollPane } from "../../../components/ScrollPane";
import { useIsTwoPane } from "../../../hooks/useIsTwoPane";
import { DiagnosticsList } from "../components/DiagnosticsList";
import { DiagnosticsSection } from "../components/DiagnosticsSection";
import { DiagnosticsSummary } from "../components/DiagnosticsSummary";

const LIST_PANE_WEIGHT = 1.6;

export function AlarmDiagnosticsScreen(): ReactNode {
  const { t } = useTranslation();
  const isTwoPane = useIsTwoPane();

  return (
    <Screen title={t("diagnostics.title")}>
      {isTwoPane ? (
        <PaneRow>
          <ScrollPane>
            <Card style={styles.summary}>
              <DiagnosticsSummary />
            </Card>
          </ScrollPane>
          <ScrollPane weight={LIST_PANE_WEIGHT}>
            <DiagnosticsList />
          </ScrollPane>
        </PaneRow>
      ) : (
        <PaneRow>
          <DiagnosticsSection />
        </PaneRow>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1 },
});
