import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACE } from "../../../app/spacing";
import { portalStateAtom } from "../../../atoms/remoteAtoms";
import { RowCard } from "../../../components/Card";
import { RowGroup } from "../../../components/RowGroup";
import { ScrollPane } from "../../../components/ScrollPane";
import { SwitchRow } from "../../../components/Switch";
import { useRemoteSwitch } from "../hooks/useRemoteSwitch";
import { PinPanel } from "./PinPanel";
import { PortalStatus } from "./PortalStatus";

export function RemoteSection(): ReactNode {
  const { t } = useTranslation();
  const remoteSwitch = useRemoteSwitch();
  const { status } = useAtomValue(portalStateAtom);

  return (
    <ScrollPane>
      <RowCard>
        <SwitchRow
          title={t("remote.switchLabel")}
          description={t("remote.switchDescription")}
          {...remoteSwitch}
        />
        {status !== "off" && <PortalStatus isCompact />}
      </RowCard>
      {status !== "listening" && (
        <RowGroup title={t("remote.pin")}>
          <View style={styles.pin}>
            <PinPanel />
          </View>
        </RowGroup>
      )}
    </ScrollPane>
  );
}

const styles = StyleSheet.create({
  pin: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
});
