import type { Plugin, WebSocketClient } from "vite";

import type { TcpConnection, TcpServer } from "../../src/core/platform/adapters/network";
import { type PageMessage, RELAY_EVENT, type ServerMessage } from "../relayMessages";
import { createNodeTcpListener } from "./nodeTcpListener";

/** Returns the message handler for one preview page. Its sockets close when the page does. */
function createRelay(client: WebSocketClient, port: number): (message: PageMessage) => void {
  const connections = new Map<number, TcpConnection>();
  let connectionCount = 0;
  let server: TcpServer | null = null;

  function sendMessage(message: ServerMessage): void {
    client.send(RELAY_EVENT, message);
  }

  function reportError({ message }: Error): void {
    sendMessage({ type: "error", message });
  }

  function acceptConnection(connection: TcpConnection): void {
    connectionCount += 1;
    const connectionId = connectionCount;
    connections.set(connectionId, connection);
    sendMessage({ type: "connection", connectionId });
    connection.onData((bytes) =>
      sendMessage({ type: "data", connectionId, base64: Buffer.from(bytes).toString("base64") }),
    );
    connection.onClose(() => {
      connections.delete(connectionId);
      sendMessage({ type: "closed", connectionId });
    });
  }

  async function startListening(): Promise<void> {
    server = await createNodeTcpListener(port).listen({
      host: "127.0.0.1",
      port,
      onConnection: acceptConnection,
      onError: reportError,
    });
    sendMessage({ type: "listening", port: server.port });
  }

  client.socket.once("close", () => {
    server?.close();
    connections.forEach((connection) => connection.destroy());
  });

  return (message) => {
    switch (message.type) {
      case "listen":
        return startListening().catch(reportError);
      case "close":
        return server?.close();
      case "end":
        return connections.get(message.connectionId)?.end(Buffer.from(message.base64, "base64"));
      case "destroy":
        return connections.get(message.connectionId)?.destroy();
    }
  };
}

/** Relays raw socket bytes between `port` and the preview page, where the app's server runs. */
export function createPortalRelayPlugin(port: number): Plugin {
  return {
    name: "duskdial-portal-relay",
    configureServer({ ws }) {
      const relays = new WeakMap<WebSocketClient, (message: PageMessage) => void>();
      ws.on(RELAY_EVENT, (message: PageMessage, client) => {
        const handleMessage = relays.get(client) ?? createRelay(client, port);
        relays.set(client, handleMessage);
        handleMessage(message);
      });
    },
  };
}
