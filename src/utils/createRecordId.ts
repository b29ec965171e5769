/** Returns an id that sorts by creation time. Hermes has no `crypto`. */
export function createRecordId(nowMs: number): string {
  const randomPart = Math.random().toString(36).slice(2, 12);
  return `${Math.floor(nowMs).toString(36)}-${randomPart}`;
}
