import { observer } from 'mobx-react-lite';
import { Card } from '../../../components/Card';
import { Figure } from '../../../components/Figure';
import { computeDaylight } from '../../../domain/astronomy/daylight';
import { useStores } from '../../../hooks/useStores';
import { MS_PER_MINUTE } from '../../../utils/timeConstants';
import { formatDuration } from '../../../utils/timeFormat';
import type { AlmanacProps } from './AlmanacProps';
import { createTimeEvent, EventRow } from './EventRow';
import { SunPath } from './SunPath';

function formatMinutes(durationMs: number): string {
  return formatDuration(Math.max(MS_PER_MINUTE, durationMs));
}

function getHeadline({ almanac, nowMs }: AlmanacProps) {
  if (almanac.sunState === 'alwaysAbove') {
    return { label: 'Polar day', value: 'Sun does not set' };
  }
  if (almanac.sunState === 'alwaysBelow') {
    return { label: 'Polar night', value: 'Sun does not rise' };
  }
  if (nowMs === null) {
    return {
      label: 'Day length',
      value: formatMinutes(almanac.daylightDurationMs),
    };
  }
  const { phase, nextSunsetMs, nextSunriseMs } = computeDaylight(
    almanac.position,
    nowMs,
  );
  const nextEventMs = phase === 'day' ? nextSunsetMs : nextSunriseMs;
  return {
    label: phase === 'day' ? 'Daylight left' : 'Sunrise in',
    value:
      nextEventMs === null
        ? 'More than a day'
        : formatMinutes(nextEventMs - nowMs),
  };
}

export const SunCard = observer(function SunCard(props: AlmanacProps) {
  const { formatter } = useStores().preferences;
  const { civilDawn, sunrise, sunset, civilDusk } = props.almanac;
  return (
    <Card>
      <Figure {...getHeadline(props)} />
      <SunPath {...props} />
      <EventRow
        events={[
          createTimeEvent('First light', civilDawn, formatter),
          createTimeEvent('Sunrise', sunrise, formatter),
          createTimeEvent('Sunset', sunset, formatter),
          createTimeEvent('Dark', civilDusk, formatter),
        ]}
      />
    </Card>
  );
});
