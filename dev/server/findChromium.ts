import which from "which";

const CHROMIUM_COMMANDS = ["chromium", "chromium-browser", "google-chrome", "chrome"];

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`CHROMIUM_PATH is unset and PATH has none of ${CHROMIUM_COMMANDS.join(", ")}`);
  }
  return executablePath;
}
