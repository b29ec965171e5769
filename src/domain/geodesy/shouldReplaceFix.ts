import { MAX_ACCURACY_M, type LocationFix } from './LocationFix';

/**
 * Limits a stored copy of the position to one write per `intervalMs`, except
 * that an accurate fix replaces a poor one at once.
 */
export function shouldReplaceFix(
  storedFix: LocationFix | null,
  fix: LocationFix,
  intervalMs: number,
): boolean {
  return (
    storedFix === null ||
    Math.abs(fix.timeMs - storedFix.timeMs) >= intervalMs ||
    (storedFix.accuracyM > MAX_ACCURACY_M && fix.accuracyM <= MAX_ACCURACY_M)
  );
}
