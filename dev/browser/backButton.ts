import { BackHandler } from "react-native";

type BackPressHandler = Parameters<typeof BackHandler.addEventListener>[1];

/** Sends Escape to the app's own Back handlers, which react-native-web lacks. */
export function mapEscapeToBackButton(): void {
  const handlers = new Set<BackPressHandler>();
  BackHandler.addEventListener = (_eventName, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  };
  window.addEventListener(
    "keydown",
    ({ key, timeStamp }) => {
      if (key === "Escape" && !document.querySelector("dialog[open]")) {
        [...handlers]
          .reverse()
          .some((handler) => handler({ type: "hardwareBackPress", timeStamp }));
      }
    },
    { capture: true },
  );
}
