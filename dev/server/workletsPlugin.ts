import { transformAsync } from "@babel/core";
import type { Plugin } from "vite";

const WORKLET_PATTERN = /useAnimatedStyle\(/;

/** Runs the worklets Babel plugin, which records the values that an animated style depends on. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: "duskdial-worklets",
    enforce: "pre",
    async transform(code, id) {
      const isCandidate = /\/src\/.*\.tsx$|ReanimatedSwipeable\.js$/.test(id);
      if (!isCandidate || !WORKLET_PATTERN.test(code)) {
        return null;
      }
      const result = await transformAsync(code, {
        filename: id,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: ["jsx", "typescript"] },
        plugins: [["react-native-worklets/plugin", { omitNativeOnlyData: true }]],
      });
      return result?.code ? { code: result.code, map: result.map } : null;
    },
  };
}
