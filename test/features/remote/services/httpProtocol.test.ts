import { getAlarms } from "../../../../src/features/alarm/services/alarmCommands";
import { getSettings } from "../../../../src/services/settings";
import { startLoopbackPortal } from "../../../support/loopbackPortal";
import { advanceSeconds } from "../../../support/time";

const CHUNKED = { "Content-Length": null, "Transfer-Encoding": "chunked" };
const VOLUME_BODY = '{"volume":0.8}';
const KIB = 1024;

function encodeChunks(chunks) {
  return `${chunks.map((chunk) => `${Buffer.byteLength(chunk).toString(16)}\r\n${chunk}\r\n`).join("")}0\r\n\r\n`;
}

describe("byte handling", () => {
  test("reads a request with multi-byte text that is split at any byte", async () => {
    const portal = await startLoopbackPortal({ alarms: [{}] });
    const label = "é夜🌙";
    const request = portal.buildRequest("PATCH /alarms/alarm-0", JSON.stringify({ label }));

    for (let splitIndex = 1; splitIndex < request.length; splitIndex++) {
      const { response, sendBytes } = await portal.openConnection();
      await sendBytes(request.subarray(0, splitIndex));
      await sendBytes(request.subarray(splitIndex));

      expect(await response).toMatchObject({ status: 200, body: { label } });
    }
  });

  test("counts a response's Content-Length in bytes", async () => {
    const portal = await startLoopbackPortal({ alarms: [{ label: "夜明け🌙" }] });

    const { head, text } = await portal.sendRequest("GET /alarms");

    expect(head).toContain(`Content-Length: ${Buffer.byteLength(text)}\r\n`);
  });

  test.each([
    ["a chunked body", encodeChunks(['{"vol', 'ume":0', ".8}"]), CHUNKED],
    ["a body of exactly 64 KiB", VOLUME_BODY.padEnd(64 * KIB), {}],
    ["a body with a byte order mark", `\uFEFF${VOLUME_BODY}`, {}],
    [
      "a Content-Type with a charset",
      VOLUME_BODY,
      { "Content-Type": "Application/JSON; charset=UTF-8" },
    ],
  ])("accepts %s", async (_description, body, headers) => {
    const portal = await startLoopbackPortal();

    expect(await portal.sendRequest("POST /volume", body, headers)).toMatchObject({
      status: 200,
      body: { volume: 0.8 },
    });
  });

  test("answers only the first of two pipelined requests", async () => {
    const portal = await startLoopbackPortal();
    const request = portal.buildRequest("POST /alarms", '{"time":"07:00"}');
    const { response, sendBytes } = await portal.openConnection();

    await sendBytes(Buffer.concat([request, request]));
    await response;

    expect(getAlarms(portal.runtime)).toHaveLength(1);
  });

  test("keeps serving after a client disconnects before its response", async () => {
    const portal = await startLoopbackPortal();
    let finishQuery;
    portal.device.mediaIndex.rows = new Promise((resolve) => (finishQuery = resolve));
    const { socket, response, sendBytes } = await portal.openConnection();
    await sendBytes(portal.buildRequest("GET /directories"));

    socket.resetAndDestroy();
    await response;
    finishQuery([]);

    expect(await portal.sendRequest("GET /status")).toMatchObject({ status: 200 });
    expect(console.warn).not.toHaveBeenCalled();
  });

  test("sends the response to the request that turns Remote off", async () => {
    const portal = await startLoopbackPortal();

    expect(await portal.sendRequest("POST /settings", '{"remoteEnabled":false}')).toMatchObject({
      status: 200,
    });
  });
});

describe("errors", () => {
  test.each([
    [400, "a malformed request line", ["NOT HTTP AT ALL"], "not valid HTTP"],
    [
      400,
      "a negative Content-Length",
      ["POST /volume", VOLUME_BODY, { "Content-Length": -1 }],
      "not valid HTTP",
    ],
    [400, "a malformed chunk size", ["POST /volume", "zz\r\n", CHUNKED], "not valid HTTP"],
    [400, "malformed JSON", ["POST /volume", '{"volume":'], "valid JSON"],
    [
      400,
      "invalid UTF-8",
      ["POST /alarms", Buffer.from('{"time":"07:00","label":"\xff"}', "latin1")],
      "UTF-8",
    ],
    [400, "a body that is an array", ["POST /settings", "[]"], "must be an object"],
    [
      400,
      "a wrong type",
      ["POST /volume", '{"volume":"0.8"}'],
      'volume must be a number from 0 to 1, received "0.8"',
    ],
    [400, "a missing field", ["POST /volume", "{}"], "volume is required"],
    [
      400,
      "an unknown field",
      ["POST /volume", '{"volume":0.8,"bass":1}'],
      "bass is not a known field",
    ],
    [
      400,
      "a field named like a built-in",
      ["POST /settings", '{"volume":0.8,"constructor":1}'],
      "constructor is not a known field",
    ],
    [
      400,
      "a value out of range",
      ["POST /brightness", '{"brightness":0}'],
      "brightness must be a number from 0.01 to 1",
    ],
    [401, "a wrong PIN", ["POST /login", '{"pin":"0000"}'], "pin is wrong"],
    [401, "a missing token", ["POST /volume", VOLUME_BODY, { Authorization: null }], "token"],
    [
      401,
      "an unknown token",
      ["POST /volume", VOLUME_BODY, { Authorization: "Bearer guess" }],
      "token",
    ],
    [403, "another Host", ["POST /volume", VOLUME_BODY, { Host: "clock.example" }], "Host must be"],
    [403, "a missing Host", ["GET /", "", { Host: null }], "Host must be"],
    [
      403,
      "another Origin",
      ["POST /volume", VOLUME_BODY, { Origin: "http://site.example" }],
      "Origin must be",
    ],
    [404, "an unknown path", ["GET /../settings.json"], "path is unknown"],
    [405, "a wrong method", ["GET /volume"], "method must be one of POST"],
    [
      413,
      "a declared body above 64 KiB, before it is sent",
      ["POST /volume", "", { "Content-Length": 64 * KIB + 1 }],
      "65536",
    ],
    [
      413,
      "a chunked body above 64 KiB",
      ["POST /volume", encodeChunks([VOLUME_BODY, " ".repeat(64 * KIB)]), CHUNKED],
      "65536",
    ],
    [
      415,
      "a body not declared as JSON",
      ["POST /volume", VOLUME_BODY, { "Content-Type": "text/plain" }],
      "application/json",
    ],
    [
      431,
      "headers above 16 KiB",
      ["POST /volume", VOLUME_BODY, { Cookie: "x".repeat(16 * KIB) }],
      "16384",
    ],
  ])(
    "answers %i to %s and changes nothing",
    async (status, _description, requestParts, expectedMessage) => {
      const portal = await startLoopbackPortal();
      const settings = getSettings(portal.runtime);

      const response = await portal.sendRequest(...requestParts);

      expect(response).toMatchObject({
        status,
        body: { message: expect.stringContaining(expectedMessage) },
      });
      expect(getSettings(portal.runtime)).toEqual(settings);
    },
  );

  test("answers 401 to a token after 12 hours", async () => {
    const portal = await startLoopbackPortal();

    await advanceSeconds(12 * 3600);

    expect(await portal.sendRequest("GET /status")).toMatchObject({ status: 401 });
  });

  test("answers 401 to a token after the PIN has changed", async () => {
    const portal = await startLoopbackPortal();

    await portal.sendRequest("POST /settings", '{"remotePin":"1357"}');

    expect(await portal.sendRequest("GET /status")).toMatchObject({ status: 401 });
  });

  test("answers 429 with Retry-After after five wrong PINs", async () => {
    const portal = await startLoopbackPortal();
    for (let attempt = 0; attempt < 5; attempt++) {
      await portal.sendRequest("POST /login", '{"pin":"0000"}');
    }

    const response = await portal.sendRequest("POST /login", '{"pin":"2468"}');

    expect(response).toMatchObject({
      status: 429,
      head: expect.stringContaining("Retry-After: 60\r\n"),
    });
  });

  test("answers 429 without an end after 50 wrong PINs", async () => {
    const portal = await startLoopbackPortal();
    for (let attempt = 0; attempt < 50; attempt++) {
      await portal.sendRequest("POST /login", '{"pin":"0000"}');
      await advanceSeconds(60);
    }

    const response = await portal.sendRequest("POST /login", '{"pin":"2468"}');

    expect(response).toMatchObject({ status: 429, body: { code: "loginBlocked" } });
  });

  test("answers 500 if an adapter fails", async () => {
    const portal = await startLoopbackPortal();
    portal.device.mediaIndex.failsQueries = true;

    expect(await portal.sendRequest("GET /directories")).toMatchObject({ status: 500 });
  });

  test("sends no CORS header to a preflight request", async () => {
    const portal = await startLoopbackPortal();

    const { head } = await portal.sendRequest("OPTIONS /volume", "", { Origin: portal.url.origin });

    expect(head).not.toMatch(/access-control/i);
  });
});

describe("connection limits", () => {
  test("closes a request that is still incomplete after 10 s, even if it keeps sending", async () => {
    const portal = await startLoopbackPortal();
    const { response, sendBytes } = await portal.openConnection();
    await advanceSeconds(9);
    await sendBytes(Buffer.from("GET /sta"));

    await advanceSeconds(1);

    expect(await response).toBeNull();
  });

  test("closes the oldest incomplete connection to serve a 33rd", async () => {
    const portal = await startLoopbackPortal();
    const idleConnections = [];
    while (idleConnections.length < 32) {
      idleConnections.push(await portal.openConnection());
    }

    expect(await portal.sendRequest("GET /status")).toMatchObject({ status: 200 });
    expect(await idleConnections[0].response).toBeNull();
    expect(idleConnections[1].socket.destroyed).toBe(false);
  });
});

describe("the page", () => {
  test("is at most 150 kB and needs no token", async () => {
    const portal = await startLoopbackPortal();

    const { text } = await portal.sendRequest("GET /", "", { Authorization: null });

    expect(text).toContain("<title>");
    expect(Buffer.byteLength(text)).toBeLessThanOrEqual(150_000);
  });

  test("has a Content-Security-Policy that names no other origin", async () => {
    const portal = await startLoopbackPortal();

    const [policy] = (await portal.sendRequest("GET /")).head.match(/Content-Security-Policy: .*/);

    expect(policy).toContain("default-src 'none'");
    expect(policy).not.toMatch(/https?:|\*|unsafe/);
  });
});
