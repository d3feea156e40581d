import path from "node:path";

import type { PlaywrightTestConfig } from "@playwright/test";

import { findChromium } from "../../../dev/server/findChromium";

export const PROJECT_DIRECTORY = path.resolve(__dirname, "../../..");

/** Starts a preview on `defaultPort` (or `PORT`) in which every page gets its own portal port. */
export function createPreviewConfig(defaultPort: number, env = {}): PlaywrightTestConfig {
  const port = process.env.PORT ?? String(defaultPort);
  const baseURL = `http://127.0.0.1:${port}`;
  return {
    fullyParallel: true,
    reporter: "list",
    timeout: 90_000,
    expect: { timeout: 15_000 },
    outputDir: path.join(PROJECT_DIRECTORY, `build/test-results-${port}`),
    use: {
      baseURL,
      locale: "en-US",
      timezoneId: "UTC",
      viewport: { width: 915, height: 412 },
      launchOptions: { executablePath: findChromium() },
    },
    webServer: {
      command: "npm run dev",
      cwd: PROJECT_DIRECTORY,
      url: baseURL,
      timeout: 120_000,
      env: { PORT: port, PORTAL_PORT: "0", ...env },
    },
  };
}
