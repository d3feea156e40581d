import type { Disposer } from "../../Disposer";
import type { Listener } from "../../Emitter";

export interface Network {
  /** The Wi-Fi interface's IPv4 address, or null if it has none. */
  getWifiAddress(): Promise<string | null>;
  /** Reports changes of the default network only. An address change needs polling. */
  subscribe(listener: Listener<void>): Disposer;
}

/** After a connection has closed, `end` and `destroy` have no effect. */
export interface TcpConnection {
  onData(listener: (bytes: Uint8Array) => void): void;
  /** Fires at most once. A read error can leave a connection open without any event. */
  onClose(listener: () => void): void;
  /** Sends `bytes`, then closes. */
  end(bytes: Uint8Array): void;
  destroy(): void;
}

export interface TcpServer {
  /** The bound port. */
  port: number;
  /** Stops accepting. Open connections stay open. */
  close(): Promise<void>;
}

export interface ListenOptions {
  host: string;
  port: number;
  onConnection(connection: TcpConnection): void;
  /** Reports that a listening server failed and accepts no more connections. */
  onError(error: Error): void;
}

export interface TcpListener {
  /** Resolves when the server is listening. Rejects if `host` and `port` cannot be bound. */
  listen(options: ListenOptions): Promise<TcpServer>;
}

/** A foreground service with a quiet notification. It only keeps the process alive. */
export interface PortalService {
  /**
   * Starts the service or updates its text. Android 12 and later can refuse a start from the
   * background, and the call then rejects.
   */
  startService(notification: { title: string; body: string }): Promise<void>;
  stopService(): Promise<void>;
}
