import { useAtomValue } from "jotai";
import { type ReactNode, useMemo } from "react";
import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";
import { useReducedMotion } from "react-native-reanimated";

import { isRingingAtom } from "../atoms/alarmAtoms";
import { renderPaperIcon } from "../components/Icon";
import { CoverableLayer, ModalHost } from "../components/ModalPortal";
import { RingingOverlay } from "../features/alarm/components/RingingOverlay";
import { wakeDisplay } from "../features/clock/services/autoDim";
import { useRuntime } from "../hooks/useRuntime";
import { useSetting } from "../hooks/useSetting";
import { ScreenStack } from "../navigation/ScreenStack";
import { DARK_THEME, LIGHT_THEME } from "./theme";

const PAPER_SETTINGS = { icon: renderPaperIcon };

export function AppShell(): ReactNode {
  const runtime = useRuntime();
  const themeSetting = useSetting("theme");
  const systemScheme = useColorScheme();
  const isMotionReduced = useReducedMotion();
  const isRinging = useAtomValue(isRingingAtom);
  const isLight = (themeSetting === "system" ? systemScheme : themeSetting) === "light";
  const theme = useMemo(
    () => ({
      ...(isLight ? LIGHT_THEME : DARK_THEME),
      animation: { scale: isMotionReduced ? 0 : 1 },
    }),
    [isLight, isMotionReduced],
  );

  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      {/* Dialogs render in this inner host, so that the ringing overlay covers them too. */}
      <CoverableLayer isCovered={isRinging}>
        <ModalHost onModalTouch={() => wakeDisplay(runtime)}>
          <ScreenStack />
        </ModalHost>
      </CoverableLayer>
      <RingingOverlay />
    </PaperProvider>
  );
}
