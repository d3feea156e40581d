import { brightnessRampProgressAtom, isClockFocusedAtom } from "../../../../src/atoms/displayAtoms";
import { snoozeAlarm } from "../../../../src/features/alarm/services/alarmCommands";
import { wakeDisplay } from "../../../../src/features/clock/services/autoDim";
import { getScreenBrightness } from "../../../../src/features/clock/services/getScreenBrightness";
import { openApp, startTestRuntime } from "../../../support/startTestRuntime";
import { advanceMinutes, advanceSeconds, EVERY_DAY, TODAY } from "../../../support/time";

async function startOnClock(options) {
  const context = await startTestRuntime(options);
  context.runtime.store.set(isClockFocusedAtom, true);
  return context;
}

describe("getScreenBrightness", () => {
  test.each([
    ["the stored level by default", {}, 0.6],
    ["1% while dimmed", { isDimmed: true }, 0.01],
    ["100% while ringing, even if dimmed", { isRinging: true, isDimmed: true }, 1],
    ["the dimmed level at the start of a ramp", { isDimmed: true, rampProgress: 0 }, 0.01],
    ["a level above the stored one during a ramp", { rampProgress: 0.5 }, 0.7],
    ["100% at the end of a ramp", { isDimmed: true, rampProgress: 1 }, 1],
  ])("returns %s", (_description, inputs, expectedBrightness) => {
    const defaults = {
      isRinging: false,
      rampProgress: null,
      isDimmed: false,
      storedBrightness: 0.6,
    };

    expect(getScreenBrightness({ ...defaults, ...inputs })).toBeCloseTo(expectedBrightness);
  });
});

describe("auto-dim", () => {
  test("counts the timeout from the last touch", async () => {
    const { runtime, device } = await startOnClock({
      settings: { brightness: 0.6, dimTimeoutSec: 10 },
    });
    await advanceSeconds(9);

    wakeDisplay(runtime);
    await advanceSeconds(9);

    expect(device.display.brightness).toBe(0.6);
  });

  test("does nothing when switched off", async () => {
    const { device } = await startOnClock({ settings: { brightness: 0.6, dimEnabled: false } });

    await advanceMinutes(5);

    expect(device.display.brightness).toBe(0.6);
  });
});

test("applies brightness and keep-awake to a recreated activity", async () => {
  const { device } = await startOnClock({ settings: { brightness: 0.6 } });
  device.process.moveToBackground();
  device.display.recreateActivity();

  await openApp(device);

  expect(device.display).toMatchObject({ brightness: 0.6, keepAwake: true });
});

describe("brightness ramp", () => {
  const startBeforeRamp = (alarm = {}) =>
    startOnClock({
      now: "06:45",
      alarms: [{ days: EVERY_DAY, brightnessRampDurationMin: 10, ...alarm }],
    });

  test("brightens a dimmed clock in small steps up to the alarm", async () => {
    const { device } = await startBeforeRamp();
    await advanceMinutes(5);
    const levels = [device.display.brightness];
    device.display.brightnessChanges.subscribe((level) => levels.push(level));

    await advanceSeconds(599);

    const steps = levels.slice(1).map((level, index) => level - levels[index]);
    expect(levels[0]).toBe(0.01);
    expect(levels.at(-1)).toBeGreaterThan(0.95);
    expect(steps.every((step) => step > 0 && step < 0.02)).toBe(true);
  });

  test("ends on a touch", async () => {
    const { runtime } = await startBeforeRamp();
    await advanceMinutes(10);

    wakeDisplay(runtime);
    await advanceMinutes(2);

    expect(runtime.store.get(brightnessRampProgressAtom)).toBeNull();
  });

  test("leaves the alarm set after a touch", async () => {
    const { runtime, device } = await startBeforeRamp();
    await advanceMinutes(10);

    wakeDisplay(runtime);
    await advanceMinutes(5);

    expect(device.alarmPlayer.ring).not.toBeNull();
  });

  test("does not run behind another screen", async () => {
    const { runtime } = await startBeforeRamp();
    await advanceMinutes(10);

    runtime.store.set(isClockFocusedAtom, false);

    expect(runtime.store.get(brightnessRampProgressAtom)).toBeNull();
  });

  test("does not precede a skipped occurrence", async () => {
    const { runtime } = await startBeforeRamp({ skipNextDate: TODAY });

    await advanceMinutes(10);

    expect(runtime.store.get(brightnessRampProgressAtom)).toBeNull();
  });

  test("does not precede a snooze", async () => {
    const { runtime } = await startBeforeRamp();
    await advanceMinutes(15);

    await snoozeAlarm(runtime);
    await advanceMinutes(5);

    expect(runtime.store.get(brightnessRampProgressAtom)).toBeNull();
  });
});
