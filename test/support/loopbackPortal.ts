import { once } from "node:events";
import { connect } from "node:net";
import { setImmediate } from "node:timers/promises";

import { createNodeTcpListener } from "../../dev/server/nodeTcpListener";
import { portalStateAtom } from "../../src/atoms/remoteAtoms";
import { startSignedIn } from "./FakePortalClient";
import type { TestRuntimeOptions } from "./startTestRuntime";

async function waitUntil(isDone: () => boolean) {
  while (!isDone()) {
    await setImmediate();
  }
}

/** Returns null if the connection closed without a response. */
function parseResponse(bytes: Buffer) {
  if (bytes.length === 0) {
    return null;
  }
  const bodyIndex = bytes.indexOf("\r\n\r\n") + 4;
  const head = bytes.subarray(0, bodyIndex).toString();
  const text = bytes.subarray(bodyIndex).toString();
  return {
    status: Number(head.split(" ")[1]),
    head,
    text,
    body: head.includes("application/json") ? JSON.parse(text) : null,
  };
}

/** Starts the runtime with its portal on a real loopback socket. */
export async function startLoopbackPortal(options: TestRuntimeOptions = {}) {
  const serverCounts = { connections: 0, bytes: 0 };
  const tcpListener = {
    listen: (listenOptions) =>
      createNodeTcpListener(0).listen({
        ...listenOptions,
        onConnection(connection) {
          listenOptions.onConnection(connection);
          serverCounts.connections += 1;
          connection.onData((bytes) => (serverCounts.bytes += bytes.length));
        },
      }),
  };
  const { runtime, device, client } = await startSignedIn({
    ...options,
    adapters: { tcpListener },
  });
  await waitUntil(() => runtime.store.get(portalStateAtom).status === "listening");
  const url = new URL(runtime.store.get(portalStateAtom).url);

  /** Returns a signed-in request. A header whose value is null is left out. */
  function buildRequest(requestLine: string, body: string | Buffer = "", headers = {}) {
    const allHeaders = {
      Host: url.host,
      Authorization: `Bearer ${client.token}`,
      "Content-Type": "application/json",
      "Content-Length": Buffer.byteLength(body),
      ...headers,
    };
    const lines = Object.entries(allHeaders).flatMap(([name, value]) =>
      value === null ? [] : [`${name}: ${value}\r\n`],
    );
    return Buffer.concat([
      Buffer.from(`${requestLine} HTTP/1.1\r\n${lines.join("")}\r\n`),
      Buffer.from(body),
    ]);
  }

  /** Resolves once the server has accepted the connection. */
  async function openConnection() {
    const expectedCount = serverCounts.connections + 1;
    const socket = connect({ host: url.hostname, port: Number(url.port), noDelay: true });
    const chunks: Buffer[] = [];
    socket.on("data", (chunk) => chunks.push(chunk));
    const response = once(socket, "close").then(() => parseResponse(Buffer.concat(chunks)));
    await waitUntil(() => serverCounts.connections >= expectedCount);

    /** Resolves once the server has read `bytes`, so that it sees each call as its own chunk. */
    async function sendBytes(bytes: Buffer) {
      const expectedByteCount = serverCounts.bytes + bytes.length;
      socket.write(bytes);
      await waitUntil(() => serverCounts.bytes >= expectedByteCount || socket.destroyed);
    }
    return { socket, response, sendBytes };
  }

  async function sendRequest(...requestParts: Parameters<typeof buildRequest>) {
    const { response, sendBytes } = await openConnection();
    await sendBytes(buildRequest(...requestParts));
    return response;
  }

  return { runtime, device, url, buildRequest, openConnection, sendRequest };
}
