import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ChipRow } from '../../../components/Chip';
import {
  formatConfidence,
  formatSightingName,
} from '../../../components/identifier/identifierFormat';
import { SightingImage } from '../../../components/identifier/SightingImage';
import { ToxicityBadge } from '../../../components/identifier/ToxicityBadge';
import { Touchable } from '../../../components/Touchable';
import { findHazards } from '../../../domain/identifier/findHazard';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStores } from '../../../hooks/useStores';
import type { Sighting } from '../../../storage/records/sighting';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../../theme/metrics';

const THUMBNAIL_SIZE = 84;

export const SightingRow = observer(function SightingRow({
  sighting,
}: {
  sighting: Sighting;
}) {
  const { preferences, time } = useStores();
  const navigation = useAppNavigation();
  const styles = useStyles();
  const [mainHazard = null] = findHazards(sighting.hazardTaxa);
  const dateTime = preferences.formatter.formatDateTime(
    Date.parse(sighting.t),
    time.coarseNowMs,
  );

  return (
    <Touchable
      onPress={() =>
        navigation.navigate('SightingDetail', { sightingId: sighting.id })
      }
    >
      <Card style={styles.card}>
        <SightingImage sightingId={sighting.id} style={styles.thumbnail} />
        <View style={styles.text}>
          <AppText variant="heading" numberOfLines={3}>
            {formatSightingName(sighting)}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {`${formatConfidence(sighting.confidence)} · ${dateTime}`}
          </AppText>
          <ChipRow>
            <ToxicityBadge hazard={mainHazard} />
          </ChipRow>
        </View>
      </Card>
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ isLargeText }) => ({
  card: {
    flexDirection: isLargeText ? 'column' : 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
  },
  thumbnail: {
    minWidth: THUMBNAIL_SIZE,
    minHeight: THUMBNAIL_SIZE,
    borderRadius: RADIUS.small,
  },
  text: { flexShrink: 1, justifyContent: 'center', gap: SPACING.xs },
}));
