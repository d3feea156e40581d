/** Writes to the device's own log (logcat). Nothing is sent anywhere. */
export function logError(operationName: string, error: unknown): void {
  console.warn(`${operationName} failed:`, error);
}

/** Awaits an operation whose failure must not stop the caller. Resolves to null if it rejects. */
export async function catchAndLog<Result>(
  operationName: string,
  operation: Promise<Result>,
): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    logError(operationName, error);
    return null;
  }
}
