import { Provider as StoreProvider } from "jotai";
import { type ReactNode, useEffect, useState } from "react";
import { I18nextProvider } from "react-i18next";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { i18next } from "../core/i18n";
import type { Runtime } from "../core/Runtime";
import { RuntimeContext } from "../hooks/useRuntime";
import { AppShell } from "./AppShell";
import { CLOCK_COLORS } from "./theme";

interface AppProps {
  runtimePromise: Promise<Runtime>;
}

/** Stays black, like the splash screen, until the runtime has loaded storage. */
export function App({ runtimePromise }: AppProps): ReactNode {
  const [runtime, setRuntime] = useState<Runtime | null>(null);

  useEffect(() => {
    runtimePromise.then(setRuntime);
  }, [runtimePromise]);

  return (
    <GestureHandlerRootView style={styles.root}>
      {runtime && (
        <RuntimeContext value={runtime}>
          <StoreProvider store={runtime.store}>
            <I18nextProvider i18n={i18next}>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <AppShell />
              </SafeAreaProvider>
            </I18nextProvider>
          </StoreProvider>
        </RuntimeContext>
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: CLOCK_COLORS.background },
});
