import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";

import { useRuntime } from "../../../hooks/useRuntime";
import { wakeDisplay } from "../services/autoDim";

/** Covers the Clock until the end of the first touch, so that this touch only wakes it. */
export function WakeOverlay(): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  return (
    <Pressable
      role="button"
      aria-label={t("clock.wake")}
      onPress={() => wakeDisplay(runtime)}
      style={StyleSheet.absoluteFill}
    />
  );
}
