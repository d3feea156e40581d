import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";

import { alarmListAtom } from "../../../atoms/alarmAtoms";
import { localeTagAtom } from "../../../atoms/deviceAtoms";
import { AppDialog, DialogText } from "../../../components/AppDialog";
import { joinDetails } from "../../../core/i18n/joinDetails";
import { formatDate, formatTimeOfDay } from "../../../core/time/timeFormats";
import { useSetting } from "../../../hooks/useSetting";
import type { RestorePlan } from "../services/backupSounds";

interface RestoreDialogProps {
  plan: RestorePlan;
  onConfirm(): void;
  onCancel(): void;
}

export function RestoreDialog({
  plan: { backup, missingSoundCount },
  onConfirm,
  onCancel,
}: RestoreDialogProps): ReactNode {
  const { t } = useTranslation();
  const use24h = useSetting("use24h");
  const date = formatDate(backup.exportDate, useAtomValue(localeTagAtom), "withYear");
  const currentAlarmCount = useAtomValue(alarmListAtom).length;
  const alarmNames = backup.alarms.map(({ time, label }) =>
    `${formatTimeOfDay(time, use24h)} ${label}`.trim(),
  );

  return (
    <AppDialog
      title={t("backup.confirmTitle")}
      onDismiss={onCancel}
      action={{ label: t("backup.confirm"), onPress: onConfirm }}
    >
      <DialogText>{t("backup.contents", { date, count: backup.alarms.length })}</DialogText>
      {alarmNames.length > 0 && (
        <Text variant="labelLarge" numberOfLines={3}>
          {joinDetails(alarmNames)}
        </Text>
      )}
      {missingSoundCount > 0 && (
        <DialogText>{t("backup.missingSounds", { count: missingSoundCount })}</DialogText>
      )}
      <DialogText>{t("backup.replaces", { count: currentAlarmCount })}</DialogText>
    </AppDialog>
  );
}
