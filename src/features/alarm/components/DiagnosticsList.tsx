import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useColors } from "../../../app/theme";
import { type AlarmDiagnostics, alarmDiagnosticsAtom } from "../../../atoms/alarmAtoms";
import { ActionButton } from "../../../components/ActionButton";
import { RowCard } from "../../../components/Card";
import { Icon, type IconName } from "../../../components/Icon";
import { Row } from "../../../components/Row";
import { useRuntime } from "../../../hooks/useRuntime";
import {
  DIAGNOSTIC_IDS,
  type DiagnosticId,
  failedDiagnosticsAtom,
  fixDiagnostic,
} from "../services/alarmDiagnostics";

const ICONS: Record<DiagnosticId, IconName> = {
  notifications: "bell-outline",
  alarmChannel: "bell-ring-outline",
  exactAlarms: "clock-check-outline",
  doNotDisturb: "minus-circle-outline",
  fullScreenIntent: "cellphone-lock",
  alarmVolume: "volume-high",
  batteryOptimization: "leaf",
  battery: "battery-charging-80",
};

function FixControl({ id }: { id: DiagnosticId }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const colors = useColors();
  if (id === "battery") {
    return <Icon name="power-plug-outline" color={colors.error} />;
  }
  const label = t(`diagnostics.${id}.fix`);
  return (
    <ActionButton
      mode="contained"
      label={label}
      accessibilityLabel={t("diagnostics.fixLabel", {
        action: label,
        title: t(`diagnostics.${id}.title`),
      })}
      onPress={() => fixDiagnostic(runtime, id)}
    />
  );
}

function getPercentages({ alarmVolume, battery }: AlarmDiagnostics): {
  volumePct: number;
  batteryPct: number;
} {
  return { volumePct: Math.round(alarmVolume * 100), batteryPct: Math.round(battery.level * 100) };
}

/** One row per diagnostic, failures first. */
export function DiagnosticsList(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const diagnostics = useAtomValue(alarmDiagnosticsAtom);
  const failedIds = useAtomValue(failedDiagnosticsAtom);
  if (!diagnostics) {
    return null;
  }

  return (
    <RowCard>
      {[...new Set([...failedIds, ...DIAGNOSTIC_IDS])].map((id) => {
        const hasFailed = failedIds.includes(id);
        return (
          <Row
            key={id}
            icon={ICONS[id]}
            title={t(`diagnostics.${id}.title`)}
            description={t(
              `diagnostics.${id}.${hasFailed ? "failed" : "passed"}`,
              getPercentages(diagnostics),
            )}
            hasError={hasFailed}
            trailing={
              hasFailed ? (
                <FixControl id={id} />
              ) : (
                <Icon name="check-circle" color={colors.success} />
              )
            }
          />
        );
      })}
    </RowCard>
  );
}
