import dayjs from 'dayjs';
import { observer } from 'mobx-react-lite';
import { useMemo, useState } from 'react';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import type { HelpTopic } from '../../components/layout/HelpButton';
import { Screen } from '../../components/layout/Screen';
import { useLocationNotice } from '../../components/permissions/useLocationNotice';
import { computeAlmanac } from '../../domain/astronomy/almanac';
import type { LatLon } from '../../domain/geodesy/LatLon';
import { useLocationWatch } from '../../hooks/useLocationWatch';
import { useStores } from '../../hooks/useStores';
import { DateSelector } from './components/DateSelector';
import { MoonCard } from './components/MoonCard';
import { SolunarCard } from './components/SolunarCard';
import { SunCard } from './components/SunCard';

const HELP_TOPICS: HelpTopic[] = [
  {
    icon: 'weather-sunset',
    title: 'First light and dark',
    text: 'These are the start and end of civil twilight, when there is just enough light to walk in the open. Forest, cloud and valleys get dark sooner.',
  },
  {
    icon: 'moon-waning-crescent',
    title: 'Days with no moonrise',
    text: 'The moon rises about 50 minutes later each day, so about once a month a day has no moonrise or no moonset.',
  },
  {
    icon: 'fish',
    title: 'Fishing and hunting times',
    text: 'Major periods last 2 hours, with the moon overhead or underfoot. Minor periods last 1 hour, around moonrise and moonset.',
  },
  {
    icon: 'star-outline',
    title: 'The day rating',
    text: 'Days score higher near a new or full moon, and when a period falls at sunrise or sunset. It is a tradition, not a forecast.',
  },
];

/** Steps of about 100 m, so that GPS noise does not recompute the almanac. */
function roundCoordinate(angleDeg: number): number {
  return Number(angleDeg.toFixed(3));
}

const AlmanacView = observer(function AlmanacView({ lat, lon }: LatLon) {
  const { time } = useStores();
  // Null follows the current date past midnight.
  const [chosenDateMs, setChosenDateMs] = useState<number | null>(null);
  const todayMs = dayjs(time.coarseNowMs).startOf('day').valueOf();
  const dateMs = chosenDateMs ?? todayMs;
  const almanac = useMemo(
    () => computeAlmanac({ lat, lon }, dateMs),
    [lat, lon, dateMs],
  );
  const nowMs = dateMs === todayMs ? time.coarseNowMs : null;
  return (
    <>
      <DateSelector
        dateMs={dateMs}
        todayMs={todayMs}
        onChange={(newDateMs) =>
          setChosenDateMs(newDateMs === todayMs ? null : newDateMs)
        }
      />
      <SunCard almanac={almanac} nowMs={nowMs} />
      <MoonCard almanac={almanac} />
      <SolunarCard almanac={almanac} nowMs={nowMs} />
      <AppText variant="caption" color="textMuted" align="center">
        Times are in your phone’s time zone
      </AppText>
    </>
  );
});

export const SunMoonScreen = observer(function SunMoonScreen() {
  const { location, preferences, time } = useStores();
  const { lastFix } = location;
  useLocationWatch('status');
  const notice = useLocationNotice(
    'Sun and moon times are worked out on your phone from where you are.',
  );

  if (lastFix === null) {
    return (
      <Screen title="Sun & Moon" helpTopics={HELP_TOPICS}>
        {notice && <EmptyState {...notice} />}
      </Screen>
    );
  }
  return (
    <Screen title="Sun & Moon" helpTopics={HELP_TOPICS}>
      {notice && (
        <Banner
          icon={notice.icon}
          title="Using your last known position"
          message={`These times are for where you were ${preferences.formatter.formatDateTime(lastFix.timeMs, time.coarseNowMs)}.`}
          action={notice.action}
        />
      )}
      <AlmanacView
        lat={roundCoordinate(lastFix.lat)}
        lon={roundCoordinate(lastFix.lon)}
      />
    </Screen>
  );
});
