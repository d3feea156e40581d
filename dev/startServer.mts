import path from "node:path";

import { createServer } from "vite";

import { createMusicPlugin } from "./server/musicPlugin";
import { createPortalRelayPlugin } from "./server/portalRelayPlugin";
import { writeSampleMusic } from "./server/sampleMusic";
import { createWorkletsPlugin } from "./server/workletsPlugin";

const port = Number(process.env.PORT ?? 5173);
const portalPort = Number(process.env.PORTAL_PORT ?? 8080);

/** One per port, so that several previews can run at once. */
const cacheDirectory = path.resolve(import.meta.dirname, `../node_modules/.cache/preview-${port}`);

/** React Native libraries ship their browser code as `.web.*` files. The app has none. */
const EXTENSIONS = [".web.tsx", ".web.ts", ".web.js", ".mjs", ".js", ".ts", ".tsx", ".json"];

const GLOBALS = { global: "globalThis", __DEV__: "true", "process.env.EXPO_OS": '"web"' };

function prepareMusicDirectory(): string {
  if (process.env.MUSIC_DIR) {
    return path.resolve(process.env.MUSIC_DIR);
  }
  const sampleDirectory = path.join(cacheDirectory, "music");
  writeSampleMusic(sampleDirectory);
  return sampleDirectory;
}

const server = await createServer({
  configFile: false,
  root: import.meta.dirname,
  cacheDir: cacheDirectory,
  server: { host: "127.0.0.1", port, strictPort: true },
  define: GLOBALS,
  resolve: {
    alias: [{ find: /^react-native$/, replacement: "react-native-web" }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions: EXTENSIONS },
      moduleTypes: { ".js": "jsx" as const },
      // expo-modules-core imports types without the `type` keyword.
      shimMissingExports: true,
      transform: { define: GLOBALS },
      plugins: [createWorkletsPlugin()],
    },
  },
  plugins: [
    createWorkletsPlugin(),
    createMusicPlugin(prepareMusicDirectory()),
    createPortalRelayPlugin(portalPort),
  ],
});

await server.listen();
server.printUrls();
