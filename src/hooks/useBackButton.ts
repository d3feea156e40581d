import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** Handles Android's Back button while `enabled`. The handler that was enabled last wins. */
export function useBackButton(enabled: boolean, onPress: () => void): void {
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (!enabled) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [enabled]);
}
