import { atom, useAtomValue, useSetAtom } from "jotai";
import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";

const openModalCountAtom = atom(0);

export const hasOpenModalAtom = atom((get) => get(openModalCountAtom) > 0);

/** Renders `children` above the screens, which screen readers then skip. */
export function ModalPortal({ children }: { children: ReactNode }): ReactNode {
  const setOpenModalCount = useSetAtom(openModalCountAtom);

  useEffect(() => {
    setOpenModalCount((count) => count + 1);
    return () => setOpenModalCount((count) => count - 1);
  }, [setOpenModalCount]);

  return <Portal>{children}</Portal>;
}

/** Hides `children` from screen readers while `isCovered`. Android has no `aria-modal`. */
export function CoverableLayer({
  isCovered,
  children,
}: {
  isCovered: boolean;
  children: ReactNode;
}): ReactNode {
  return (
    // Without `collapsable`, each change would re-parent the native screens and remove them.
    <View collapsable={false} aria-hidden={isCovered} style={styles.layer}>
      {children}
    </View>
  );
}

interface ModalHostProps {
  children: ReactNode;
  onModalTouch(): void;
}

/** The host of every `ModalPortal` inside `children`. */
export function ModalHost({ children, onModalTouch }: ModalHostProps): ReactNode {
  const hasOpenModal = useAtomValue(hasOpenModalAtom);

  function handleTouchCapture(): boolean {
    if (hasOpenModal) {
      onModalTouch();
    }
    return false;
  }

  return (
    <View style={styles.layer} onStartShouldSetResponderCapture={handleTouchCapture}>
      <Portal.Host>
        <CoverableLayer isCovered={hasOpenModal}>{children}</CoverableLayer>
      </Portal.Host>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
});
