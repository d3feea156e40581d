import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { logError } from "../../../core/logging";
import { useRuntime } from "../../../hooks/useRuntime";
import { showToast } from "../../../services/toasts";
import { playDirectory, type PlayRequest } from "../../player/services/playerCommands";

/** Returns a function that starts playback and returns to the Clock. */
export function usePlayFromLibrary(): (request: PlayRequest) => Promise<void> {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useNavigation();

  return async (request) => {
    try {
      await playDirectory(runtime, request);
      navigation.navigate("Clock", undefined, { pop: true });
    } catch (error) {
      logError("playDirectory", error);
      showToast(runtime, t("library.playFailed"));
    }
  };
}
