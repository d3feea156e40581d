import uuid from "react-native-uuid";

import { PIN_LENGTH } from "../models/Settings";
import type { RandomSource } from "./platform/adapters/system";

/** Returns an integer in [0, limit). For a `limit` up to 2^31 the modulo bias is below 2^-16. */
export function generateInteger(randomSource: RandomSource, limit: number): number {
  return randomSource.getRandomBytes(6).reduce((value, byte) => value * 256 + byte, 0) % limit;
}

export function generateUuid(randomSource: RandomSource): string {
  // The library's default source is Math.random, which is too weak for a session token.
  return uuid.v4({ random: Array.from(randomSource.getRandomBytes(16)) });
}

export function generatePin(randomSource: RandomSource): string {
  return String(generateInteger(randomSource, 10 ** PIN_LENGTH)).padStart(PIN_LENGTH, "0");
}
