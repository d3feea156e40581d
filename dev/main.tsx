import { createRoot } from "react-dom/client";

import { App } from "../src/app/App";
import { startRuntime } from "../src/app/startRuntime";
import { mapEscapeToBackButton } from "./browser/backButton";
import { createPreviewAdapters } from "./browser/createPreviewAdapters";
import { applyScenarios } from "./scenarios";
import { FakeDevice } from "./standins/FakeDevice";

declare global {
  interface Window {
    /** For the browser's console and for browser tests. */
    device: FakeDevice;
  }
}

async function startPreview(): Promise<void> {
  const device = new FakeDevice();
  const adapters = createPreviewAdapters(device);
  const scenarioNames =
    new URLSearchParams(window.location.search).get("scenario")?.split(",") ?? [];
  await applyScenarios(scenarioNames, device, adapters);

  window.device = device;
  mapEscapeToBackButton();
  await device.process.moveToForeground();
  createRoot(document.getElementById("root")!).render(
    <App runtimePromise={startRuntime(adapters)} />,
  );
}

startPreview();
