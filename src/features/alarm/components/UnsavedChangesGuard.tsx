import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { AppDialog, DialogText } from "../../../components/AppDialog";

/** Asks before the screen is left while `hasChanges` is true. */
export function UnsavedChangesGuard({ hasChanges }: { hasChanges: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  return (
    blockedAction && (
      <AppDialog
        title={t("alarm.discardTitle")}
        dismissLabel={t("alarm.keepEditing")}
        onDismiss={() => setBlockedAction(null)}
        action={{ label: t("alarm.discard"), onPress: () => navigation.dispatch(blockedAction) }}
      >
        <DialogText>{t("alarm.discardDescription")}</DialogText>
      </AppDialog>
    )
  );
}
