export function isFiniteNumber(value: number | null): value is number {
  return Number.isFinite(value);
}
