import "./support/installNativeModules";

import { DeviceEventEmitter, NativeModules } from "react-native";

import type { TcpConnection } from "../../../../src/core/platform/adapters/network";
import { tcpListener } from "../../../../src/core/platform/android/tcpListener";
import NativeBackgroundScheduler from "../../../../src/core/platform/native/NativeBackgroundScheduler";
import { flushPromises } from "./support/flushPromises";

const nativeModule = NativeModules.TcpSockets;
const CLIENT_ID = -1;

function requestListen() {
  const onConnection = jest.fn<void, [TcpConnection]>();
  const onError = jest.fn();
  const serverPromise = tcpListener.listen({ host: "192.168.1.5", port: 0, onConnection, onError });
  return { serverPromise, onConnection, onError };
}

function getLastServerId(): number {
  return nativeModule.listen.mock.lastCall[0];
}

function completeBind() {
  const connection = { localAddress: "192.168.1.5", localPort: 8080 };
  DeviceEventEmitter.emit("listening", { id: getLastServerId(), connection });
}

function failBind() {
  DeviceEventEmitter.emit("error", { id: getLastServerId(), error: "EADDRINUSE" });
}

async function startServer() {
  const request = requestListen();
  completeBind();
  return { ...request, serverId: getLastServerId(), server: await request.serverPromise };
}

async function openConnection() {
  const { server, serverId, onConnection } = await startServer();
  DeviceEventEmitter.emit("connection", { id: serverId, info: { id: CLIENT_ID, connection: {} } });
  return { server, connection: onConnection.mock.calls[0][0] };
}

afterEach(() => DeviceEventEmitter.removeAllListeners());

test("resolves with the bound port", async () => {
  const { server } = await startServer();

  expect(server.port).toBe(8080);
});

describe("after a failed bind", () => {
  beforeEach(() => {
    jest.spyOn(console, "warn").mockImplementationOnce(jest.fn());
    jest.mocked(NativeBackgroundScheduler.startTimer).mockResolvedValue();
  });

  test("listens if the port is free at the second attempt", async () => {
    const { serverPromise } = requestListen();
    failBind();
    await flushPromises();

    completeBind();

    await expect(serverPromise).resolves.toMatchObject({ port: 8080 });
  });

  test("rejects if the second attempt fails too", async () => {
    const { serverPromise } = requestListen();
    failBind();
    await flushPromises();

    failBind();

    await expect(serverPromise).rejects.toThrow("EADDRINUSE");
  });
});

test("reports the failure of a listening server", async () => {
  const { serverId, onError } = await startServer();

  DeviceEventEmitter.emit("error", { id: serverId, error: "accept failed" });

  expect(onError).toHaveBeenCalledWith(new Error("accept failed"));
});

test("closes the server once, without waiting for an open connection", async () => {
  const { server } = await openConnection();

  await server.close();
  await server.close();

  expect(nativeModule.close).toHaveBeenCalledTimes(1);
});

test("delivers received bytes", async () => {
  const { connection } = await openConnection();
  const listener = jest.fn();
  connection.onData(listener);

  DeviceEventEmitter.emit("data", { id: CLIENT_ID, data: "AQID" });

  expect([...listener.mock.calls[0][0]]).toEqual([1, 2, 3]);
});

test("closes a connection only after its bytes were written", async () => {
  const { connection } = await openConnection();

  connection.end(Uint8Array.of(1, 2, 3));
  expect(nativeModule.end).not.toHaveBeenCalled();
  DeviceEventEmitter.emit("written", { id: CLIENT_ID, msgId: 0 });

  expect(nativeModule.end).toHaveBeenCalledWith(CLIENT_ID);
});

test.each(["end", "close"])("does not write after the %s event", async (eventName) => {
  const { connection } = await openConnection();
  DeviceEventEmitter.emit(eventName, { id: CLIENT_ID });

  connection.end(Uint8Array.of(1));

  expect(nativeModule.write).not.toHaveBeenCalled();
});
