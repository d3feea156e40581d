import { regeneratePin, unblockLogin } from "../../../../src/features/remote/services/loginGuard";
import { revokeAllSessions } from "../../../../src/features/remote/services/sessions";
import { patchSettings } from "../../../../src/services/settings";
import { FakePortalClient, startSignedIn } from "../../../support/FakePortalClient";
import { restartApp } from "../../../support/startTestRuntime";
import { advanceHours, advanceSeconds, parseInstant } from "../../../support/time";

const WRONG_PIN = "0000";

async function enterWrongPins(client, attemptCount, intervalSec = 0) {
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    await client.logIn(WRONG_PIN);
    await advanceSeconds(intervalSec);
  }
}

describe("a token", () => {
  test("expires 12 hours after login, however often it is used", async () => {
    const { client } = await startSignedIn();

    await advanceSeconds(12 * 3600 - 1);
    expect(await client.isSignedIn()).toBe(true);
    await advanceSeconds(1);
    expect(await client.isSignedIn()).toBe(false);
  });

  test.each([
    ["a PIN change", regeneratePin],
    ["turning Remote off", (runtime) => patchSettings(runtime, { remoteEnabled: false })],
    ["signing out all browsers", revokeAllSessions],
  ])("is revoked by %s", async (_description, revoke) => {
    const { runtime, client } = await startSignedIn();

    await revoke(runtime);

    expect(await client.isSignedIn()).toBe(false);
  });

  test("is the only one that its logout revokes", async () => {
    const { runtime, client } = await startSignedIn();
    const otherClient = new FakePortalClient(runtime);
    await otherClient.logIn();

    await client.sendRequest("POST /logout");

    expect(await client.isSignedIn()).toBe(false);
    expect(await otherClient.isSignedIn()).toBe(true);
  });
});

describe("five wrong PINs in a row", () => {
  test("lock login for 60 s", async () => {
    const { client } = await startSignedIn();
    await enterWrongPins(client, 5);

    await advanceSeconds(59);
    expect(await client.logIn()).toMatchObject({ status: 429, headers: { "Retry-After": "1" } });
    await advanceSeconds(1);
    expect(await client.logIn()).toMatchObject({ status: 200 });
  });

  test("leave signed-in browsers working", async () => {
    const { client } = await startSignedIn();

    await enterWrongPins(client, 5);

    expect(await client.isSignedIn()).toBe(true);
  });

  test("are counted anew after a correct PIN", async () => {
    const { client } = await startSignedIn();
    await enterWrongPins(client, 4);
    await client.logIn();

    await enterWrongPins(client, 4);

    expect(await client.logIn()).toMatchObject({ status: 200 });
  });

  test("are all that parallel attempts get", async () => {
    const { client } = await startSignedIn();

    const responses = await Promise.all(Array.from({ length: 20 }, () => client.logIn(WRONG_PIN)));

    expect(responses.filter(({ status }) => status === 401)).toHaveLength(5);
  });
});

describe("50 wrong PINs", () => {
  test("block login until the owner allows it again", async () => {
    const { runtime, client } = await startSignedIn();
    await enterWrongPins(client, 50, 60);
    await advanceHours(1);
    expect(await client.logIn()).toMatchObject({ status: 429, body: { code: "loginBlocked" } });

    await unblockLogin(runtime);

    expect(await client.logIn()).toMatchObject({ status: 200 });
  });

  test("are counted across a restart and a correct PIN", async () => {
    const { device, client } = await startSignedIn();
    await enterWrongPins(client, 49, 60);
    await restartApp(device);
    await client.logIn();

    await enterWrongPins(client, 1);

    expect(await client.logIn()).toMatchObject({ status: 429 });
  });

  test("do not block login if they span more than 30 days", async () => {
    const { device, client } = await startSignedIn();
    await enterWrongPins(client, 49, 60);
    device.setClock(parseInstant("2027-02-08T00:00"));

    await enterWrongPins(client, 1, 60);

    expect(await client.logIn()).toMatchObject({ status: 200 });
  });
});
