/** Writes to the device log only. Nothing leaves the phone. */
export function logError(operation: string, error: unknown): void {
  console.warn(`${operation} failed`, error);
}
