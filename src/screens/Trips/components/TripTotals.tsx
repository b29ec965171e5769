import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ContourBackground } from '../../../components/ContourBackground';
import { Gradient } from '../../../components/Gradient';
import { useStores } from '../../../hooks/useStores';
import type { Trip } from '../../../storage/records/trip';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { formatCount } from '../../../utils/numbers';

export const TripTotals = observer(function TripTotals({
  trips,
}: {
  trips: readonly Trip[];
}) {
  const { formatter } = useStores().preferences;
  const distance = formatter.formatDistance(
    trips.reduce((sumM, trip) => sumM + trip.distanceM, 0),
  );
  const gain = formatter.formatLength(
    trips.reduce((sumM, trip) => sumM + trip.gainM, 0),
  );
  return (
    <View accessible style={styles.card}>
      <Gradient
        topColor="tileTop"
        bottomColor="tileBottom"
        borderRadius={RADIUS.card}
      />
      <ContourBackground />
      <AppText variant="display">
        {distance.value}
        <AppText variant="button">{` ${distance.unit}`}</AppText>
      </AppText>
      <AppText>{`${formatCount(trips.length, 'trip')} · ${gain.text} climbed`}</AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
  },
});
