import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { isLoginBlockedAtom } from "../../../atoms/remoteAtoms";
import type { NoticeContent } from "../../../components/Notice";
import { useSetting } from "../../../hooks/useSetting";

export function useLoginBlockedNotice(): NoticeContent | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isBlocked = useAtomValue(isLoginBlockedAtom);
  const remoteEnabled = useSetting("remoteEnabled");
  if (!isBlocked || !remoteEnabled) {
    return null;
  }
  return {
    icon: "lock-alert-outline",
    message: t("remote.blocked.notice"),
    actionLabel: t("common.details"),
    onPress: () => navigation.navigate("RemoteInfo"),
  };
}
