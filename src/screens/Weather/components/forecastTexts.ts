import type { ForecastFailure } from '../../../domain/forecast/ForecastError';
import type { ForecastTarget } from '../../../stores/ForecastStore';
import { MS_PER_MINUTE } from '../../../utils/timeConstants';
import { formatAge, formatDate } from '../../../utils/timeFormat';

export const FAILURE_MESSAGES: Record<ForecastFailure, string> = {
  unreachable: 'The forecast service could not be reached.',
  timeout: 'The connection is too slow. Try again with better signal.',
  rateLimited: 'The forecast service is busy. Try again in a few minutes.',
  rejected: 'The forecast service refused the request. Try again later.',
  invalidResponse:
    'The reply was not a forecast. On public Wi-Fi, you may need to sign in first.',
};

export function getTargetName({ destination }: ForecastTarget): string {
  return destination?.name ?? 'My position';
}

export function formatUpdateStamp(fetchedAt: string, nowMs: number): string {
  const fetchedAtMs = Date.parse(fetchedAt);
  const ageMs = nowMs - fetchedAtMs;
  if (Math.abs(ageMs) < MS_PER_MINUTE) {
    return 'Updated just now';
  }
  // A negative age means that the clock was set back.
  return `Updated ${ageMs > 0 ? formatAge(ageMs) : formatDate(fetchedAtMs, nowMs)}`;
}
