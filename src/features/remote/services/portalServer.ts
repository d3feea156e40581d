import { atom } from "jotai/vanilla";

import { isForegroundAtom } from "../../../atoms/deviceAtoms";
import { type PortalState, portalStateAtom } from "../../../atoms/remoteAtoms";
import { settingAtoms } from "../../../atoms/settingsAtoms";
import { combineDisposers, type Disposer } from "../../../core/Disposer";
import { startHttpServer } from "../../../core/http/startHttpServer";
import { t } from "../../../core/i18n";
import { catchAndLog, logError } from "../../../core/logging";
import type { TcpServer } from "../../../core/platform/adapters/network";
import type { Runtime } from "../../../core/Runtime";
import { SerialQueue } from "../../../core/SerialQueue";
import { MINUTE_MS } from "../../../models/durations";
import { loadRecord } from "../../../services/persistence";
import { repeatEveryMinute } from "../../../services/repeatEveryMinute";
import { getSettings } from "../../../services/settings";
import { requestWakeup } from "../../../services/wakeups";
import { handlePortalRequest } from "./handlePortalRequest";
import { loginFailuresRecord } from "./loginGuard";
import { removeExpiredSessions, revokeAllSessions } from "./sessions";

export const PORTAL_PORT = 8080;

const WAKEUP_INTERVAL_MS = 15 * MINUTE_MS;

const portalQueueAtom = atom(() => new SerialQueue());
const bindingAtom = atom<{ host: string; server: TcpServer } | null>(null);

/** The text of the foreground service's notification, or null while the service is stopped. */
const serviceTextAtom = atom<string | null>(null);

async function closeServer({ store }: Runtime): Promise<void> {
  const binding = store.get(bindingAtom);
  if (binding) {
    store.set(bindingAtom, null);
    await catchAndLog("Closing the portal server", binding.server.close());
  }
}

async function restartAfterError(runtime: Runtime, error: Error): Promise<void> {
  logError("Portal server", error);
  await runtime.store.get(portalQueueAtom).enqueue(() => closeServer(runtime));
  await reconcilePortal(runtime);
}

async function bindServer(runtime: Runtime, host: string): Promise<TcpServer> {
  const binding = runtime.store.get(bindingAtom);
  if (binding?.host === host) {
    return binding.server;
  }
  await closeServer(runtime);
  const server = await startHttpServer({
    tcpListener: runtime.adapters.tcpListener,
    timerSource: runtime.adapters.backgroundScheduler,
    host,
    port: PORTAL_PORT,
    handleRequest: (request, authority) => handlePortalRequest(runtime, request, authority),
    onError: (error) => restartAfterError(runtime, error),
  });
  runtime.store.set(bindingAtom, { host, server });
  return server;
}

async function syncServer(runtime: Runtime): Promise<PortalState> {
  const { remoteEnabled } = getSettings(runtime);
  const host = remoteEnabled
    ? await catchAndLog("getWifiAddress", runtime.adapters.network.getWifiAddress())
    : null;
  if (!host) {
    await closeServer(runtime);
    return { status: remoteEnabled ? "noWifi" : "off" };
  }
  const server = await catchAndLog("Binding the portal server", bindServer(runtime, host));
  return server
    ? { status: "listening", url: `http://${host}:${server.port}` }
    : { status: "portInUse" };
}

/** The service also runs without Wi-Fi, because Android could refuse to start it again later. */
async function syncService(
  { store, adapters: { portalService } }: Runtime,
  state: PortalState,
): Promise<void> {
  if (state.status === "off") {
    if (store.get(serviceTextAtom) !== null) {
      await portalService.stopService();
      store.set(serviceTextAtom, null);
    }
    return;
  }
  const body = state.status === "listening" ? state.url : t(`remote.${state.status}.title`);
  if (body !== store.get(serviceTextAtom)) {
    await portalService.startService({ title: t("remote.notificationTitle"), body });
    store.set(serviceTextAtom, body);
  }
}

/** In deep sleep no timer polls the address. Doze would delay wakeups that are closer together. */
function requestAddressPoll(runtime: Runtime): void {
  const needsPoll = getSettings(runtime).remoteEnabled && !runtime.store.get(isForegroundAtom);
  const intervalIndex = Math.floor(runtime.adapters.timeSource.getNowMs() / WAKEUP_INTERVAL_MS);
  requestWakeup(runtime, "portal", needsPoll ? (intervalIndex + 1) * WAKEUP_INTERVAL_MS : null);
}

/** Makes the server listen exactly while Remote is on and Wi-Fi has an address. */
export function reconcilePortal(runtime: Runtime): Promise<void> {
  return runtime.store.get(portalQueueAtom).enqueue(async () => {
    const state = await syncServer(runtime);
    runtime.store.set(portalStateAtom, state);
    removeExpiredSessions(runtime);
    requestAddressPoll(runtime);
    await catchAndLog("Updating the portal service", syncService(runtime, state));
  });
}

export function startPortal(runtime: Runtime): Disposer {
  const { store, adapters } = runtime;
  loadRecord(runtime, loginFailuresRecord);
  reconcilePortal(runtime);
  return combineDisposers([
    store.sub(settingAtoms.remotePin, () => revokeAllSessions(runtime)),
    store.sub(settingAtoms.remoteEnabled, () => revokeAllSessions(runtime)),
    store.sub(settingAtoms.remoteEnabled, () => reconcilePortal(runtime)),
    adapters.network.subscribe(() => reconcilePortal(runtime)),
    store.sub(isForegroundAtom, () => requestAddressPoll(runtime)),
    // An address change emits no event.
    repeatEveryMinute(runtime, settingAtoms.remoteEnabled, () => reconcilePortal(runtime)),
    () => store.get(portalQueueAtom).enqueue(() => closeServer(runtime)),
  ]);
}
