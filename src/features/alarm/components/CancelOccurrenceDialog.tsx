import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { localeTagAtom } from "../../../atoms/deviceAtoms";
import { AppDialog, DialogText } from "../../../components/AppDialog";
import { formatDate } from "../../../core/time/timeFormats";
import { useRuntime } from "../../../hooks/useRuntime";
import { useInstantFormats } from "../hooks/useInstantFormats";
import { cancelNextOccurrence } from "../services/alarmCommands";
import type { Occurrence } from "../services/pendingOccurrences";

interface CancelOccurrenceDialogProps {
  occurrence: Occurrence;
  onClose(): void;
}

function getOccurrenceKind({ alarm, date }: Occurrence): "snooze" | "oneTime" | "recurring" {
  if (date === null) {
    return "snooze";
  }
  return alarm.days.length === 0 ? "oneTime" : "recurring";
}

export function CancelOccurrenceDialog({
  occurrence,
  onClose,
}: CancelOccurrenceDialogProps): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const localeTag = useAtomValue(localeTagAtom);
  const time = useInstantFormats().formatTime(occurrence.atMs);
  const date = occurrence.date && formatDate(occurrence.date, localeTag, "long");
  const kind = getOccurrenceKind(occurrence);

  function confirmCancellation(): void {
    onClose();
    cancelNextOccurrence(runtime, occurrence.alarm.id);
  }

  return (
    <AppDialog
      title={t(`alarm.cancel.${kind}.title`)}
      dismissLabel={t("alarm.cancel.keep")}
      onDismiss={onClose}
      action={{ label: t(`alarm.cancel.${kind}.confirm`), onPress: confirmCancellation }}
    >
      <DialogText>{t(`alarm.cancel.${kind}.description`, { time, date })}</DialogText>
    </AppDialog>
  );
}
