import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Columns } from '../../../components/Columns';
import { ProBadge } from '../../../components/ProBadge';
import { SectionLabel } from '../../../components/SectionLabel';
import { ExportTripButton } from '../../../components/trips/ExportTripButton';
import { RetraceButton } from '../../../components/trips/RetraceButton';
import { SavedBreadcrumb } from '../../../components/trips/SavedBreadcrumb';
import { TripFigures } from '../../../components/trips/TripFigures';
import { formatTripDates } from '../../../components/trips/tripFormat';
import { useTrackOverview } from '../../../components/trips/useTrackOverview';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStores } from '../../../hooks/useStores';
import { openRoute } from '../../../navigation/openRoute';
import type { Trip } from '../../../storage/records/trip';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { SPACING } from '../../../theme/metrics';

export const LastTripSummary = observer(function LastTripSummary({
  trip,
}: {
  trip: Trip;
}) {
  const styles = useStyles();
  const { entitlement, preferences, time, trips } = useStores();
  const navigation = useAppNavigation();
  const overview = useTrackOverview(trips, trip.id);
  return (
    <>
      <View style={styles.header}>
        <View style={styles.title}>
          <SectionLabel>Last trip</SectionLabel>
          <AppText variant="heading">{trip.name}</AppText>
          <AppText variant="caption" color="textMuted">
            {formatTripDates(trip, preferences.formatter, time.coarseNowMs)}
          </AppText>
        </View>
        <View style={styles.link}>
          <Button
            label="All trips"
            variant="text"
            onPress={() => openRoute(navigation, 'Trips')}
          />
          {!entitlement.hasPro && <ProBadge />}
        </View>
      </View>
      <SavedBreadcrumb overview={overview} />
      <TripFigures trip={trip} />
      <Columns>
        <RetraceButton trip={trip} />
        <ExportTripButton tripId={trip.id} variant="secondary" />
      </Columns>
    </>
  );
});

const useStyles = createThemedStyles(({ fontScale }) => ({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  title: { flexGrow: 1, flexBasis: 160 * fontScale },
  link: { flexDirection: 'row', alignItems: 'center', marginLeft: -SPACING.md },
}));
