import { defineConfig } from "@playwright/test";

import { createPreviewConfig } from "../e2e/support/previewConfig";

export default defineConfig({
  ...createPreviewConfig(5182),
  testMatch: "*.shots.ts",
  reporter: "dot",
  workers: "75%",
});
