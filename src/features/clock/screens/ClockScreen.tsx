import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { ThemeProvider } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACE } from "../../../app/spacing";
import { CLOCK_COLORS, DARK_THEME } from "../../../app/theme";
import {
  brightnessRampProgressAtom,
  isClockVisibleAtom,
  isDimmedAtom,
} from "../../../atoms/displayAtoms";
import { ToastHost } from "../../../components/ToastHost";
import { useRuntime } from "../../../hooks/useRuntime";
import type { ScreenProps } from "../../../navigation/types";
import { PlayerBar } from "../../player/components/PlayerBar";
import { BrightnessRampGlow } from "../components/BrightnessRampGlow";
import { ClockDate } from "../components/ClockTime";
import { ClockTimeButton } from "../components/ClockTimeButton";
import { ClockTopBar } from "../components/ClockTopBar";
import { DoubleTapGuard } from "../components/DoubleTapGuard";
import { GestureHint } from "../components/GestureHint";
import { LevelBubble } from "../components/LevelBubble";
import { PixelShiftLayer } from "../components/PixelShiftLayer";
import { WakeOverlay } from "../components/WakeOverlay";
import { useClockLayout } from "../hooks/useClockAppearance";
import { useClockLifecycle } from "../hooks/useClockLifecycle";
import { useLevelSwipe } from "../hooks/useLevelSwipe";
import { wakeDisplay } from "../services/autoDim";
import { hideGestureHint } from "../services/gestureHint";

export function ClockScreen({ navigation }: ScreenProps<"Clock">): ReactNode {
  const runtime = useRuntime();
  const screen = useWindowDimensions();
  const layout = useClockLayout(screen, useSafeAreaInsets());
  const { gesture, wasSwipe } = useLevelSwipe(screen);
  const isDimmed = useAtomValue(isDimmedAtom);
  const isRamping = useAtomValue(brightnessRampProgressAtom) !== null;
  const isVisible = useAtomValue(isClockVisibleAtom);
  useClockLifecycle();

  /** Observes every touch and leaves it to its target. */
  function handleTouchCapture(): boolean {
    wakeDisplay(runtime);
    hideGestureHint(runtime);
    return false;
  }

  return (
    <ThemeProvider theme={DARK_THEME}>
      <GestureDetector gesture={gesture}>
        <View
          testID="clock"
          collapsable={false}
          style={styles.screen}
          onStartShouldSetResponderCapture={handleTouchCapture}
        >
          <BrightnessRampGlow />
          <PixelShiftLayer screen={screen} layout={layout}>
            <View style={[styles.band, layout.digits]}>
              <ClockTimeButton height={layout.digits.height} wasSwipe={wasSwipe} />
            </View>
            <View style={[styles.band, layout.date]}>
              <ClockDate height={layout.date.height} />
            </View>
            <View style={[styles.band, layout.topBar]}>
              <ClockTopBar layout={layout} />
            </View>
            {!isDimmed && !isRamping && (
              <>
                <View style={[styles.band, layout.playerBar]}>
                  <PlayerBar
                    isStacked={layout.isStacked}
                    isVisible={isVisible}
                    onOpenLibrary={() => navigation.navigate("Library")}
                  />
                </View>
                <GestureHint layout={layout} />
                <View style={styles.bubbles}>
                  <LevelBubble levelName="volume" />
                  <LevelBubble levelName="brightness" />
                </View>
                <ToastHost insets={{ bottom: screen.height - layout.playerBar.top - SPACE.md }} />
              </>
            )}
          </PixelShiftLayer>
        </View>
      </GestureDetector>
      {(isDimmed || isRamping) && <WakeOverlay />}
      <DoubleTapGuard />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "hidden", backgroundColor: CLOCK_COLORS.background },
  band: { position: "absolute", width: "100%" },
  bubbles: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: SPACE.sm,
    pointerEvents: "box-none",
  },
});
