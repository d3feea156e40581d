import { getRandomValues } from "expo-crypto";

import type { RandomSource } from "../adapters/system";

export const randomSource: RandomSource = {
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
};
