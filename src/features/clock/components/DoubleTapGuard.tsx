import { useIsFocused } from "@react-navigation/native";
import { atom, useAtomValue } from "jotai";
import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { isRingingAtom } from "../../../atoms/alarmAtoms";
import { hasOpenModalAtom } from "../../../components/ModalPortal";
import { useRuntime } from "../../../hooks/useRuntime";

/** Android's own double-tap timeout. */
const GUARD_DURATION_MS = 300;

const hasOverlayAtom = atom((get) => get(isRingingAtom) || get(hasOpenModalAtom));

/** Absorbs the second tap of a double tap whose first tap uncovered the Clock. */
export function DoubleTapGuard(): ReactNode {
  const { timeSource } = useRuntime().adapters;
  const isFocused = useIsFocused();
  const isCovered = useAtomValue(hasOverlayAtom) || !isFocused;
  const [isActive, setIsActive] = useState(false);

  useEffect(() => {
    if (isCovered) {
      setIsActive(true);
      return undefined;
    }
    return timeSource.setTimer(() => setIsActive(false), GUARD_DURATION_MS);
  }, [isCovered, timeSource]);

  return isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
