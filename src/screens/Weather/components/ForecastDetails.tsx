import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { ListCard } from '../../../components/ListCard';
import { showToast } from '../../../components/ToastHost';
import { Touchable } from '../../../components/Touchable';
import { useStores } from '../../../hooks/useStores';
import type { ForecastCache } from '../../../storage/records/forecast';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/metrics';
import { ForecastNotices } from './ForecastNotices';
import { ForecastRow } from './ForecastRow';
import { TargetButton } from './TargetButton';
import { TodayCard } from './TodayCard';

const ATTRIBUTION_URL = 'https://open-meteo.com/';

interface ForecastDetailsProps {
  cache: ForecastCache;
  onChooseTarget(): void;
}

export const ForecastDetails = observer(function ForecastDetails({
  cache,
  onChooseTarget,
}: ForecastDetailsProps) {
  const { forecast, services } = useStores();
  const { remainingDays, today } = forecast;
  const temperaturesC = remainingDays
    .flatMap(({ tMinC, tMaxC }) => [tMinC, tMaxC])
    .filter((temperatureC) => temperatureC !== null);
  const weekRange = {
    minC: Math.min(...temperaturesC),
    maxC: Math.max(...temperaturesC),
  };

  function openAttribution(): void {
    services.links
      .openUrl(ATTRIBUTION_URL)
      .catch(() => showToast('Could not open a browser.', 'danger'));
  }

  return (
    <>
      <TargetButton cache={cache} onPress={onChooseTarget} />
      <ForecastNotices cache={cache} />
      {today && <TodayCard day={today} />}
      {remainingDays.length === 0 ? (
        <EmptyState
          tone="warning"
          icon="calendar-remove-outline"
          title="This forecast has run out"
          message="All its days have passed. Connect to download a new one."
        />
      ) : (
        <ListCard>
          {remainingDays.map((day) => (
            <ForecastRow
              key={day.date}
              day={day}
              isToday={day === today}
              weekRange={weekRange}
            />
          ))}
        </ListCard>
      )}
      <Touchable
        role="link"
        onPress={openAttribution}
        style={styles.attribution}
      >
        <AppText variant="caption" color="textMuted" align="center">
          Weather data by Open-Meteo.com (CC&nbsp;BY&nbsp;4.0)
        </AppText>
      </Touchable>
    </>
  );
});

const styles = StyleSheet.create({
  attribution: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginVertical: -SPACING.md,
  },
});
