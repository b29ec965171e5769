import { observer } from 'mobx-react-lite';
import {
  describeDaylightMargin,
  type DaylightMargin,
} from '../../domain/guidance/describeDaylightMargin';
import type { Guidance } from '../../domain/guidance/TrailFollower';
import {
  estimateWalkingTimeMs,
  type PaceSample,
} from '../../domain/track/walkingTime';
import { useStores } from '../../hooks/useStores';
import type { Tone } from '../../theme/colors';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../utils/timeConstants';
import { Banner } from '../Banner';
import { Card } from '../Card';
import { Columns } from '../Columns';
import { Figure } from '../Figure';
import type { IconName } from '../Icon';
import { formatDurationFigure, UNKNOWN_FIGURE } from '../trips/tripFormat';

const LIGHT_PRESENTATION: Record<
  DaylightMargin['light'],
  { icon: IconName; tone: Tone }
> = {
  day: { icon: 'weather-sunny', tone: 'success' },
  twilight: { icon: 'weather-sunset-down', tone: 'warning' },
  night: { icon: 'weather-night', tone: 'danger' },
};

function formatWalkingTime(durationMs: number) {
  const minuteCount = Math.ceil(durationMs / MS_PER_MINUTE);
  const roundedMs = minuteCount * MS_PER_MINUTE;
  return roundedMs < MS_PER_HOUR
    ? { value: String(minuteCount), unit: 'min' }
    : formatDurationFigure(roundedMs);
}

interface GuidanceEstimateProps {
  guidance: Guidance;
  paceSample: PaceSample | null;
}

/** The climb and time left, and how that compares with the daylight. */
export const GuidanceEstimate = observer(function GuidanceEstimate({
  guidance,
  paceSample,
}: GuidanceEstimateProps) {
  const stores = useStores();
  const { formatter } = stores.preferences;
  const nowMs = stores.time.coarseNowMs;
  const { remainingDistanceM, remainingClimbM } = guidance;
  const walkingTimeMs = estimateWalkingTimeMs(
    { distanceM: remainingDistanceM, climbM: remainingClimbM ?? 0 },
    paceSample,
  );
  const arrivalMs = nowMs + walkingTimeMs;
  const [arrivalTime = '', dayPeriod] = formatter
    .formatTime(arrivalMs)
    .split(' ');
  const daylight = stores.daylight.getDaylight(nowMs);
  const margin =
    daylight && describeDaylightMargin(daylight, arrivalMs, formatter);
  const climb =
    remainingClimbM === null
      ? UNKNOWN_FIGURE
      : formatter.formatLength(remainingClimbM);

  return (
    <>
      <Card>
        <Columns>
          <Figure label="Walking" {...formatWalkingTime(walkingTimeMs)} />
          <Figure label="Arrive" value={arrivalTime} unit={dayPeriod} />
          <Figure label="Climb left" {...climb} />
        </Columns>
      </Card>
      {margin && (
        <Banner
          {...LIGHT_PRESENTATION[margin.light]}
          title={margin.title}
          message={margin.detail}
        />
      )}
    </>
  );
});
