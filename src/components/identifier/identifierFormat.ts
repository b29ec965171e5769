import type { Sighting } from '../../storage/records/sighting';

/** Rounds down, so that an uncertain 49.9 % never reads as 50 %. */
export function formatConfidence(confidence: number): string {
  const percent = Math.floor(confidence * 100);
  return percent < 1 ? '<1 %' : `${percent} %`;
}

/** The label for a list row or map marker, where no result stands beside it. */
export function formatSightingName({ label, isUncertain }: Sighting): string {
  return isUncertain ? `Uncertain: ${label}` : label;
}
