import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import type { CoordinateFormat } from '../../domain/coordinates/CoordinateFormat';
import {
  formatCoordinateTitle,
  formatPreferredCoordinate,
} from '../../domain/coordinates/notations';
import { formatFixAge } from '../../domain/coordinates/positionText';
import {
  isStaleFix,
  MAX_ACCURACY_M,
  type LocationFix,
} from '../../domain/geodesy/LocationFix';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStores } from '../../hooks/useStores';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { CoordinateText } from './CoordinateText';
import { useCurrentFix } from './useCurrentFix';

interface PositionCardProps {
  /** Overrides the user's order of formats. */
  coordOrder?: readonly CoordinateFormat[];
}

const FixSummary = observer(function FixSummary({
  fix,
  coordOrder,
}: PositionCardProps & { fix: LocationFix }) {
  const { preferences, time } = useStores();
  const navigation = useAppNavigation();
  const coordinate = formatPreferredCoordinate(
    fix,
    coordOrder ?? preferences.settings.coordOrder,
  );
  const formatTitle = formatCoordinateTitle(coordinate);
  const isStale = isStaleFix(fix, time.nowMs);
  const title = isStale ? 'Stale position' : 'Your position';
  const quality = `${preferences.formatter.formatAccuracy(fix.accuracyM)} · ${formatFixAge(fix, time.nowMs)}`;
  const color =
    isStale || fix.accuracyM > MAX_ACCURACY_M ? 'warningText' : 'textMuted';

  return (
    <Touchable
      aria-label={`${title}, ${formatTitle}, ${coordinate.value}, ${quality}`}
      onPress={() => navigation.navigate('Position')}
    >
      <Card style={styles.card}>
        <View style={styles.header}>
          <AppText variant="label" color={color}>
            {title}
          </AppText>
          <AppText variant="caption" color={color}>
            {quality}
          </AppText>
        </View>
        <View style={styles.body}>
          <View style={styles.value}>
            <CoordinateText>{coordinate.value}</CoordinateText>
            <AppText variant="caption" color="textMuted">
              {formatTitle}
            </AppText>
          </View>
          <Icon name="chevron-right" color="textMuted" />
        </View>
      </Card>
    </Touchable>
  );
});

/** The current position in the user's first format, or why there is none. It opens Position. */
export const PositionCard = observer(function PositionCard(
  props: PositionCardProps,
) {
  const { fix, notice } = useCurrentFix();
  // The summary marks a stale fix itself.
  const isNoticeVisible =
    notice !== null && (fix === null || notice.action !== undefined);

  return (
    <>
      {fix !== null && <FixSummary fix={fix} {...props} />}
      {isNoticeVisible && <Banner {...notice} />}
    </>
  );
});

const styles = StyleSheet.create({
  card: { gap: 2 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  body: { flexDirection: 'row', alignItems: 'center' },
  value: { flex: 1 },
});
