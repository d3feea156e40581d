import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useColors } from "../../../app/theme";
import { ActionButton } from "../../../components/ActionButton";
import { IconAction } from "../../../components/IconAction";
import { Screen } from "../../../components/Screen";
import { PaneRow, ScrollPane } from "../../../components/ScrollPane";
import { useIsTwoPane } from "../../../hooks/useIsTwoPane";
import type { ScreenProps } from "../../../navigation/types";
import { AlarmExtrasCard } from "../components/AlarmExtrasCard";
import { AlarmScheduleCard } from "../components/AlarmScheduleCard";
import { RingingPreview } from "../components/RingingPreview";
import { RingOptionsCard } from "../components/RingOptionsCard";
import { UnsavedChangesGuard } from "../components/UnsavedChangesGuard";
import { useAlarmDraft } from "../hooks/useAlarmDraft";

const OPTIONS_PANE_WEIGHT = 1.15;

export function AlarmEditScreen({ navigation, route }: ScreenProps<"AlarmEdit">): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const isTwoPane = useIsTwoPane();
  const isNew = route.params.alarmId === undefined;
  const draft = useAlarmDraft(route.params.alarmId);
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const formProps = { fields: draft.fields, onChange: draft.changeFields };
  const previewProps = { label: t("alarm.preview"), onPress: () => setIsPreviewOpen(true) };

  useEffect(() => {
    if (draft.status === "finished") {
      navigation.goBack();
    }
  }, [draft.status, navigation]);

  const actions = (
    <>
      {!isNew && (
        <IconAction
          icon="delete-outline"
          color={colors.onSurfaceVariant}
          label={t("alarm.delete")}
          onPress={draft.deleteSavedAlarm}
        />
      )}
      {isTwoPane ? (
        <ActionButton {...previewProps} />
      ) : (
        <IconAction icon="eye-outline" color={colors.onSurfaceVariant} {...previewProps} />
      )}
      <ActionButton
        mode="contained"
        label={t("common.save")}
        disabled={draft.status !== "editing"}
        onPress={draft.saveDraft}
      />
    </>
  );
  const options = (
    <>
      <RingOptionsCard {...formProps} />
      <AlarmExtrasCard {...formProps} />
    </>
  );

  return (
    <Screen isModal title={isNew ? t("alarm.newTitle") : t("alarm.editTitle")} actions={actions}>
      <PaneRow>
        <ScrollPane>
          <AlarmScheduleCard {...formProps} />
          {!isTwoPane && options}
        </ScrollPane>
        {isTwoPane && <ScrollPane weight={OPTIONS_PANE_WEIGHT}>{options}</ScrollPane>}
      </PaneRow>
      <UnsavedChangesGuard hasChanges={draft.hasChanges} />
      {isPreviewOpen && (
        <RingingPreview fields={draft.fields} onClose={() => setIsPreviewOpen(false)} />
      )}
    </Screen>
  );
}
