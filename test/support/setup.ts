import "@shopify/flash-list/jestSetup";
import "react-native-gesture-handler/jestSetup";

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-image", () => ({ Image: "ExpoImage" }));

// The preset replaces `performance.now` with the real `Date.now`, which fake timers cannot move.
Object.defineProperty(globalThis, "performance", {
  value: require("node:perf_hooks").performance,
  writable: true,
});

// Many tests provoke failures that the app logs.
beforeEach(() => {
  jest
    .spyOn(console, "warn")
    .mockImplementation(() => {})
    .mockClear();
});
