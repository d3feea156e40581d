import { runExpo } from "./android/runCommand";

runExpo(["run:android", ...process.argv.slice(2)]);
