import { isClockFocusedAtom } from "../../../../../src/atoms/displayAtoms";
import { getSettings } from "../../../../../src/services/settings";
import { startSignedIn } from "../../../../support/FakePortalClient";
import { advanceMinutes } from "../../../../support/time";

describe("GET /status", () => {
  test("describes an idle clock", async () => {
    const { client } = await startSignedIn({ now: "21:05" });

    const { body } = await client.sendRequest("GET /status");

    expect(body).toMatchObject({
      time: "21:05",
      track: null,
      playing: false,
      volume: 0.45,
      brightness: 0.8,
      ringingAlarm: null,
      nextAlarm: null,
    });
  });

  test("is current while the app is in the background", async () => {
    const { device, client } = await startSignedIn({ now: "21:05" });
    device.process.moveToBackground();
    device.volumeControl.pressHardwareKeys(0.1);
    await advanceMinutes(10);

    const { body } = await client.sendRequest("GET /status");

    expect(body).toMatchObject({ time: "21:15", volume: 0.1 });
  });
});

test("POST /volume changes the device's volume", async () => {
  const { device, client } = await startSignedIn();

  await client.sendRequest("POST /volume", { volume: 0.8 });

  expect(device.volumeControl.volumes.music).toBe(0.8);
});

test("POST /brightness wakes a dimmed clock", async () => {
  const { runtime, device, client } = await startSignedIn();
  runtime.store.set(isClockFocusedAtom, true);
  await advanceMinutes(2);

  await client.sendRequest("POST /brightness", { brightness: 0.3 });

  expect(device.display.brightness).toBe(0.3);
});

test.each(["GET /settings", "POST /settings"])("%s never returns the PIN", async (requestLine) => {
  const { client } = await startSignedIn();

  const { body } = await client.sendRequest(requestLine, { remotePin: "1357" });

  expect(body).toHaveProperty("use24h");
  expect(body).not.toHaveProperty("remotePin");
});

describe("POST /settings", () => {
  test("changes only the given fields", async () => {
    const { runtime, client } = await startSignedIn();
    const expectedSettings = { ...getSettings(runtime), use24h: false, nightDimTime: "22:15" };

    await client.sendRequest("POST /settings", { use24h: false, nightDimTime: "22:15" });

    expect(getSettings(runtime)).toEqual(expectedSettings);
  });

  test("rejects a default sound that the media index does not list", async () => {
    const { client } = await startSignedIn();

    const response = await client.sendRequest("POST /settings", {
      defaultSoundUri: "file:///data/private.mp3",
    });

    expect(response).toMatchObject({ status: 400, body: { field: "defaultSoundUri" } });
  });
});
