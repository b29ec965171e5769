import type { Formatter } from '../../utils/Formatter';
import { formatCount } from '../../utils/numbers';
import { MS_PER_HOUR } from '../../utils/timeConstants';
import { formatDuration } from '../../utils/timeFormat';
import type { StormWarning } from '../barometer/assessPressure';
import { SAMPLE_INTERVAL_MS } from '../barometer/PressureSample';
import type { Alert } from './alert';

export const STORM_TITLE = 'Storm warning';

/** `3.5 hPa in 3 hours`. */
function formatFall(storm: StormWarning, formatter: Formatter): string {
  const intervalCount = Math.round(
    (storm.endMs - storm.startMs) / SAMPLE_INTERVAL_MS,
  );
  const durationMs = Math.max(1, intervalCount) * SAMPLE_INTERVAL_MS;
  const duration =
    durationMs % MS_PER_HOUR === 0
      ? formatCount(durationMs / MS_PER_HOUR, 'hour')
      : formatDuration(durationMs);
  return `${formatter.formatPressure(storm.fallHpa).text} in ${duration}`;
}

/** The text of the banner and of the notification. */
export function describeStorm(
  storm: StormWarning,
  formatter: Formatter,
): string {
  const fall = `Pressure fell ${formatFall(storm, formatter)}`;
  const warning = storm.isAltitudeKnown
    ? `${fall} while you stayed level. Get off ridges and find shelter.`
    : `${fall}. A storm may be coming, if you have not climbed. Get off ridges and find shelter.`;
  return storm.matchesDailyCycle
    ? `${warning} It fell about as much at this hour on earlier days, so check the sky.`
    : warning;
}

export function createStormAlert(
  storm: StormWarning,
  formatter: Formatter,
): Alert {
  return {
    kind: 'storm',
    severity: 'danger',
    title: STORM_TITLE,
    detail: storm.isAltitudeKnown
      ? `Down ${formatFall(storm, formatter)}`
      : 'If you have not climbed',
  };
}
