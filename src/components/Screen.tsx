import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { ScreenFrame, type ScreenFrameProps } from "./ScreenFrame";
import { ToastHost, type ToastInsets } from "./ToastHost";

interface ScreenProps extends Omit<ScreenFrameProps, "onBack"> {
  /** Defaults to leaving the screen. */
  onBack?(): void;
  toastInsets?: ToastInsets;
}

/** The root of every screen of the navigation stack except the Clock. */
export function Screen({ children, onBack, toastInsets, ...frameProps }: ScreenProps): ReactNode {
  const navigation = useNavigation();
  return (
    <ScreenFrame {...frameProps} onBack={onBack ?? (() => navigation.goBack())}>
      {children}
      <ToastHost insets={toastInsets} />
    </ScreenFrame>
  );
}
