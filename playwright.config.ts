import { defineConfig } from "@playwright/test";

import { createPreviewConfig } from "./test/e2e/support/previewConfig";
import { MUSIC_DIRECTORY } from "./test/e2e/support/testMusic";

export default defineConfig({
  ...createPreviewConfig(5181, { MUSIC_DIR: MUSIC_DIRECTORY }),
  testDir: "test/e2e",
  globalSetup: "./test/e2e/support/globalSetup.ts",
});
