import { SECOND_MS } from "../../models/durations";
import { logError } from "../logging";
import type { TcpConnection, TcpListener, TcpServer } from "../platform/adapters/network";
import { Timer, type TimerSource } from "../time/Timer";
import {
  createErrorResponse,
  HttpError,
  type HttpRequest,
  type HttpResponse,
  serializeResponse,
} from "./messages";
import { RequestParser } from "./RequestParser";

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
const RESPONSE_TIMEOUT_MS = 30 * SECOND_MS;
const MAX_CONNECTION_COUNT = 32;

export interface HttpServerOptions {
  tcpListener: TcpListener;
  timerSource: TimerSource;
  host: string;
  port: number;
  /** `authority` is the bound "host:port". A thrown `HttpError` becomes its response. */
  handleRequest(request: HttpRequest, authority: string): Promise<HttpResponse>;
  onError(error: Error): void;
}

interface OpenConnection {
  isRequestComplete: boolean;
  destroy(): void;
}

function createFailureResponse(error: unknown): HttpResponse {
  if (error instanceof HttpError) {
    return createErrorResponse(error);
  }
  logError("Request handler", error);
  return createErrorResponse(new HttpError(500, "The request failed on the device"));
}

/** Serves one request per connection. Closing the server lets complete requests finish. */
export async function startHttpServer(options: HttpServerOptions): Promise<TcpServer> {
  const { tcpListener, timerSource, host, handleRequest, onError } = options;
  /** Oldest first. */
  const openConnections = new Set<OpenConnection>();
  let { port } = options;

  function listIncompleteConnections(): OpenConnection[] {
    return [...openConnections].filter(({ isRequestComplete }) => !isRequestComplete);
  }

  function acceptConnection(socket: TcpConnection): void {
    const parser = new RequestParser();
    const deadlineTimer = new Timer(timerSource);
    const connection: OpenConnection = {
      isRequestComplete: false,
      destroy() {
        releaseConnection();
        socket.destroy();
      },
    };

    function releaseConnection(): void {
      deadlineTimer.cancel();
      openConnections.delete(connection);
    }

    async function sendResponse(response: Promise<HttpResponse>): Promise<void> {
      connection.isRequestComplete = true;
      deadlineTimer.start(connection.destroy, RESPONSE_TIMEOUT_MS);
      socket.end(serializeResponse(await response.catch(createFailureResponse)));
    }

    function receiveBytes(bytes: Uint8Array): void {
      if (connection.isRequestComplete || !openConnections.has(connection)) {
        return;
      }
      try {
        const request = parser.parseChunk(bytes);
        if (request) {
          sendResponse(handleRequest(request, `${host}:${port}`));
        }
      } catch (error) {
        sendResponse(Promise.reject(error));
      }
    }

    socket.onData(receiveBytes);
    socket.onClose(releaseConnection);
    deadlineTimer.start(connection.destroy, REQUEST_TIMEOUT_MS);
    openConnections.add(connection);
    if (openConnections.size > MAX_CONNECTION_COUNT) {
      listIncompleteConnections()[0].destroy();
    }
  }

  const server = await tcpListener.listen({ host, port, onConnection: acceptConnection, onError });
  port = server.port;
  return {
    port,
    async close() {
      await server.close();
      listIncompleteConnections().forEach((connection) => connection.destroy());
    },
  };
}
