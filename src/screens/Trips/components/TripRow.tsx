import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon, type IconName } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { formatTripStart } from '../../../components/trips/tripFormat';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStores } from '../../../hooks/useStores';
import type { Trip } from '../../../storage/records/trip';
import { ICON_SIZE, SPACING } from '../../../theme/metrics';
import { formatDuration } from '../../../utils/timeFormat';
import { TripThumbnail } from './TripThumbnail';

function Statistic({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View style={styles.statistic}>
      <Icon name={icon} size={ICON_SIZE.small} color="textMuted" />
      <AppText variant="captionStrong">{text}</AppText>
    </View>
  );
}

export const TripRow = observer(function TripRow({ trip }: { trip: Trip }) {
  const { preferences, time } = useStores();
  const { formatter } = preferences;
  const navigation = useAppNavigation();
  const start = formatTripStart(trip, formatter, time.coarseNowMs);
  const distance = formatter.formatDistance(trip.distanceM).text;
  const gain = formatter.formatLength(trip.gainM).text;
  const duration =
    trip.durationMs > 0 ? formatDuration(trip.durationMs) : 'Not timed';
  return (
    <Touchable
      aria-label={`${trip.name}, ${start}, ${distance}, ${gain} gain, ${duration}`}
      onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
    >
      <Card style={styles.card}>
        <TripThumbnail trip={trip} />
        <View style={styles.text}>
          <AppText variant="heading" numberOfLines={2}>
            {trip.name}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {start}
          </AppText>
          <View style={styles.statistics}>
            <Statistic icon="arrow-left-right" text={distance} />
            <Statistic icon="arrow-top-right" text={gain} />
            <Statistic icon="clock-outline" text={duration} />
          </View>
        </View>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
  },
  text: { flex: 1 },
  statistics: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    marginTop: SPACING.xs,
  },
  statistic: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
