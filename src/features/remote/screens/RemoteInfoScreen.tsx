import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";

import { Card } from "../../../components/Card";
import { Screen } from "../../../components/Screen";
import { PaneRow, ScrollPane } from "../../../components/ScrollPane";
import { Switch } from "../../../components/Switch";
import { PortalStatus } from "../components/PortalStatus";
import { useRemoteSwitch } from "../hooks/useRemoteSwitch";

const REGULAR_LAYOUT_MIN_WIDTH = 860;

export function RemoteInfoScreen(): ReactNode {
  const { t } = useTranslation();
  const remoteSwitch = useRemoteSwitch();
  const isCompact = useWindowDimensions().width < REGULAR_LAYOUT_MIN_WIDTH;

  return (
    <Screen
      title={t("remote.title")}
      actions={<Switch label={t("remote.switchLabel")} {...remoteSwitch} />}
    >
      <PaneRow>
        <ScrollPane>
          <Card style={styles.card}>
            <PortalStatus isCompact={isCompact} />
          </Card>
        </ScrollPane>
      </PaneRow>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
