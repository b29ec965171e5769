import type { Formatter } from '../../utils/Formatter';
import { formatPercentage } from '../../utils/numbers';
import { formatDecimalDegrees } from '../coordinates/degrees';
import { formatFixAge } from '../coordinates/positionText';
import { isStaleFix, type LocationFix } from '../geodesy/LocationFix';

/**
 * Returns ASCII text that fits one 160-character SMS, since on a weak signal
 * the parts of a longer message can be lost.
 */
export function formatDistressText(
  fix: LocationFix | null,
  batteryLevel: number | null,
  formatter: Formatter,
  nowMs: number,
): string {
  const sentences = ['EMERGENCY, need rescue'];
  if (fix === null) {
    sentences.push('No GPS position');
  } else {
    const label = isStaleFix(fix, nowMs)
      ? `Last GPS (${formatFixAge(fix, nowMs)})`
      : 'GPS';
    const accuracy = formatter.formatLength(fix.accuracyM).text;
    sentences.push(
      `${label} ${formatDecimalDegrees(fix)} within ${accuracy} at ${formatter.formatTime(fix.timeMs)}`,
    );
  }
  if (batteryLevel !== null) {
    sentences.push(`Battery ${formatPercentage(batteryLevel)}`);
  }
  return `${sentences.join('. ')}.`;
}
