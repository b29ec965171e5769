import {
  TileDownloadError,
  type TileFailureReason,
  type TilePack,
} from '../../services/TileStore';

/** The usable fields of a native status. All three are absent before the first progress. */
export interface NativePackStatus {
  name: string;
  completedResourceCount?: number;
  completedResourceSize?: number;
  requiredResourceCount?: number;
}

/** The library forwards an error's message but not its type. */
const FAILURE_PATTERNS: [TileFailureReason, RegExp][] = [
  ['packLimit', /beyond the maximum allowed|tile ?count/i],
  ['storage', /disk|quota|no space/i],
  ['refused', /\b(401|403|429)\b|unauthorized|forbidden|token/i],
];

/** Ignores `state` and `percentage`, which are `complete` and NaN while no resource is known. */
export function parsePackStatus({
  name,
  completedResourceCount = 0,
  completedResourceSize = 0,
  requiredResourceCount = 0,
}: NativePackStatus): TilePack {
  const progress =
    requiredResourceCount === 0
      ? 0
      : Math.min(1, completedResourceCount / requiredResourceCount);
  return {
    id: name,
    progress,
    sizeBytes: completedResourceSize,
    isComplete: progress === 1,
  };
}

export function parsePackError(message: string): TileDownloadError {
  const match = FAILURE_PATTERNS.find(([, pattern]) => pattern.test(message));
  return new TileDownloadError(match?.[0] ?? 'network', message);
}

/** Pausing a pack reports an error, which can arrive after it has been resumed. */
export function isCancellationMessage(message: string): boolean {
  return /cancel/i.test(message);
}
