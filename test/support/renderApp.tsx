import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Profiler } from "react";
import { DeviceEventEmitter, Dimensions } from "react-native";
import { getAnimatedStyle } from "react-native-reanimated";

import { App } from "../../src/app/App";
import { startTestRuntime, type TestRuntimeOptions } from "./startTestRuntime";
import { advanceSeconds, flushPromises } from "./time";

export const LANDSCAPE = { width: 915, height: 412 };
export const PORTRAIT = { width: 412, height: 915 };

const FRAME_SEC = 0.02;

/** Renders the real `App` on a fake device. */
export async function renderApp({
  size = LANDSCAPE,
  ...options
}: TestRuntimeOptions & { size?: typeof LANDSCAPE } = {}) {
  Dimensions.set({ window: { ...size, scale: 2, fontScale: 1 } });
  const { runtime, device } = await startTestRuntime(options);
  const onCommit = jest.fn();
  render(
    <Profiler id="app" onRender={onCommit}>
      <App runtimePromise={Promise.resolve(runtime)} />
    </Profiler>,
  );
  await runAndSettle(() => {});
  return { runtime, device, onCommit };
}

/** Runs `action`, then the renders and the loading effects that follow from it. */
export async function runAndSettle(action: () => unknown) {
  await act(async () => {
    action();
    await flushPromises();
  });
  await act(flushPromises);
}

export function waitSeconds(seconds: number) {
  return act(() => advanceSeconds(seconds));
}

/** Steps minute by minute, because `act` merges the commits inside it. */
export async function waitMinutes(minutes: number) {
  for (let minute = 0; minute < minutes; minute++) {
    await waitSeconds(60);
  }
}

export function pressControl(role: string, name: string | RegExp) {
  const control = screen.getByRole(role, { name });
  return runAndSettle(() => fireEvent.press(control));
}

export function pressButton(name: string | RegExp) {
  return pressControl("button", name);
}

export function typeText(label: string, text: string) {
  return runAndSettle(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

/** Drags a slider through `offsets`, which count steps from its minimum. */
export async function dragSlider(label: string, offsets: number[]) {
  const fireSliderEvent = (eventName: string, value: number) =>
    runAndSettle(() =>
      screen.getByLabelText(label).props[`onRNCSlider${eventName}`]({ nativeEvent: { value } }),
    );
  await fireSliderEvent("SlidingStart", offsets[0]);
  for (const offset of offsets) {
    await fireSliderEvent("ValueChange", offset);
  }
  await fireSliderEvent("SlidingComplete", offsets.at(-1));
}

export function performAccessibilityAction(element, actionName: string) {
  return runAndSettle(() =>
    fireEvent(element, "accessibilityAction", { nativeEvent: { actionName } }),
  );
}

export function pressHardwareBack() {
  return runAndSettle(() => DeviceEventEmitter.emit("hardwareBackPress"));
}

export async function openSettingsSection(title: string) {
  await pressButton("Settings");
  await pressButton(new RegExp(`^${title}`));
}

/** Returns the style of the element `testId` after Reanimated's next frame. */
export async function readAnimatedStyle(testId: string) {
  await waitSeconds(FRAME_SEC);
  return getAnimatedStyle(screen.getByTestId(testId));
}

export async function isColonBlinking() {
  const opacities = new Set();
  for (let sample = 0; sample < 5; sample++) {
    await waitSeconds(0.2);
    opacities.add((await readAnimatedStyle("colon")).opacity);
  }
  return opacities.size > 1;
}
