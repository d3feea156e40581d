import type { Disposer } from "../../src/core/Disposer";
import { Emitter, type Listener } from "../../src/core/Emitter";
import type {
  ListenOptions,
  Network,
  PortalService,
  TcpListener,
  TcpServer,
} from "../../src/core/platform/adapters/network";
import type { FakeProcess } from "./FakeProcess";

export class FakeNetwork implements Network {
  /** Assigning it emits no event, like a new DHCP lease. */
  wifiAddress: string | null = "127.0.0.1";
  readonly events = new Emitter();

  async getWifiAddress(): Promise<string | null> {
    return this.wifiAddress;
  }

  subscribe(listener: Listener<void>): Disposer {
    return this.events.subscribe(listener);
  }

  changeNetwork(wifiAddress: string | null): Promise<void> {
    this.wifiAddress = wifiAddress;
    return this.events.emit();
  }
}

/** Records listeners without opening a socket. */
export class FakeTcpListener implements TcpListener {
  isPortInUse = false;
  readonly listeners = new Set<ListenOptions>();

  async listen(options: ListenOptions): Promise<TcpServer> {
    const isBound = [...this.listeners].some(
      ({ host, port }) => host === options.host && port === options.port,
    );
    if (this.isPortInUse || isBound) {
      throw new Error(`EADDRINUSE ${options.host}:${options.port}`);
    }
    this.listeners.add(options);
    return {
      port: options.port,
      close: async () => {
        this.listeners.delete(options);
      },
    };
  }
}

export class FakePortalService implements PortalService {
  notification: { title: string; body: string } | null = null;

  constructor(private readonly process: FakeProcess) {
    process.killEvents.subscribe(() => this.stopService());
  }

  async startService(notification: { title: string; body: string }): Promise<void> {
    if (!this.notification && !this.process.isForeground()) {
      throw new Error("Cannot start a foreground service from the background");
    }
    this.notification = notification;
  }

  async stopService(): Promise<void> {
    this.notification = null;
  }
}
