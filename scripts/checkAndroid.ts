// Runs the steps of the Android build that need no Android SDK.
import { rmSync } from "node:fs";
import path from "node:path";

import { checkAutolinking } from "./android/checkAutolinking";
import { checkBundle } from "./android/checkBundle";
import { compileBytecode } from "./android/compileBytecode";
import { generateSpecs } from "./android/generateSpecs";
import { OUTPUT_DIRECTORY } from "./android/runCommand";

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });

console.log(`Autolinking: ${checkAutolinking()}`);
console.log(`Codegen: ${generateSpecs(path.join(OUTPUT_DIRECTORY, "codegen")).length} specs`);
console.log(`Bundle: ${checkBundle()}`);
console.log(`Hermes bytecode: ${compileBytecode()}`);
