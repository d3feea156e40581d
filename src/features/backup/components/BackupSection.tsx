import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { AppDialog, DialogText } from "../../../components/AppDialog";
import { RowCard } from "../../../components/Card";
import { Chevron, Row } from "../../../components/Row";
import { ScrollPane } from "../../../components/ScrollPane";
import { logError } from "../../../core/logging";
import { useRuntime } from "../../../hooks/useRuntime";
import { showToast } from "../../../services/toasts";
import { exportBackup, prepareRestore, restoreBackup } from "../services/backupCommands";
import { BackupFileError } from "../services/backupFormat";
import type { RestorePlan } from "../services/backupSounds";
import { RestoreDialog } from "./RestoreDialog";

export function BackupSection(): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [plan, setPlan] = useState<RestorePlan | null>(null);
  const [failureReason, setFailureReason] = useState<string | null>(null);

  async function exportFile(): Promise<void> {
    try {
      if (await exportBackup(runtime)) {
        showToast(runtime, t("backup.exported"));
      }
    } catch (error) {
      logError("exportBackup", error);
      showToast(runtime, t("backup.errors.exportFailed"));
    }
  }

  async function pickFile(): Promise<void> {
    try {
      setPlan(await prepareRestore(runtime));
    } catch (error) {
      if (error instanceof BackupFileError) {
        setFailureReason(error.message);
      } else {
        logError("prepareRestore", error);
        setFailureReason(t("backup.errors.unreadable"));
      }
    }
  }

  async function applyPlan({ backup }: RestorePlan): Promise<void> {
    setPlan(null);
    try {
      await restoreBackup(runtime, backup);
      showToast(runtime, t("backup.restored", { count: backup.alarms.length }));
    } catch (error) {
      logError("restoreBackup", error);
      setFailureReason(t("backup.errors.writeFailed"));
    }
  }

  return (
    <ScrollPane>
      <RowCard>
        <Row
          icon="tray-arrow-up"
          title={t("backup.export")}
          description={t("backup.exportDescription")}
          trailing={<Chevron />}
          onPress={exportFile}
        />
        <Row
          icon="tray-arrow-down"
          title={t("backup.restore")}
          description={t("backup.restoreDescription")}
          trailing={<Chevron />}
          onPress={pickFile}
        />
      </RowCard>
      <Row
        icon="lock-outline"
        title={t("backup.privacy")}
        description={t("backup.privacyDescription")}
      />
      {plan && (
        <RestoreDialog
          plan={plan}
          onConfirm={() => applyPlan(plan)}
          onCancel={() => setPlan(null)}
        />
      )}
      {failureReason && (
        <AppDialog
          title={t("backup.errors.title")}
          dismissLabel={t("common.ok")}
          onDismiss={() => setFailureReason(null)}
        >
          <DialogText>{failureReason}</DialogText>
          <DialogText>{t("backup.errors.nothingChanged")}</DialogText>
        </AppDialog>
      )}
    </ScrollPane>
  );
}
