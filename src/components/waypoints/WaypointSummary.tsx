import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import {
  formatCoordinateTitle,
  formatPreferredCoordinate,
} from '../../domain/coordinates/notations';
import { formatFixAge } from '../../domain/coordinates/positionText';
import { useStores } from '../../hooks/useStores';
import type { Waypoint } from '../../storage/records/waypoint';
import { SPACING } from '../../theme/metrics';
import { Card } from '../Card';
import { Chip, ChipRow } from '../Chip';
import { Divider } from '../Divider';
import { Figure } from '../Figure';
import { FigureGrid } from '../FigureGrid';
import { CoordinateText } from '../position/CoordinateText';
import { SectionLabel } from '../SectionLabel';
import { UNKNOWN_FIGURE } from '../trips/tripFormat';
import { useWaypointOffset } from './useWaypointOffset';
import { WaypointBadge } from './WaypointBadge';

const BADGE_SIZE = 32;

export const WaypointSummary = observer(function WaypointSummary({
  waypoint,
}: {
  waypoint: Waypoint;
}) {
  const { location, preferences, time } = useStores();
  const { formatter, settings } = preferences;
  const fix = location.lastFix;
  const coordinate = formatPreferredCoordinate(waypoint, settings.coordOrder);
  const offset = useWaypointOffset(waypoint);
  const distance = offset?.distance ?? UNKNOWN_FIGURE;
  const bearing = offset?.bearing
    ? { value: offset.bearing, unit: 'true' }
    : UNKNOWN_FIGURE;
  const elevation =
    waypoint.elevationM === null
      ? UNKNOWN_FIGURE
      : formatter.formatLength(waypoint.elevationM);

  return (
    <Card style={styles.card}>
      <View style={styles.position}>
        <View style={styles.title}>
          <WaypointBadge iconId={waypoint.icon} size={BADGE_SIZE} />
          <View style={styles.label}>
            <SectionLabel>{formatCoordinateTitle(coordinate)}</SectionLabel>
          </View>
        </View>
        <CoordinateText>{coordinate.value}</CoordinateText>
      </View>
      <Divider />
      <FigureGrid>
        <Figure label="Distance" {...distance} />
        <Figure label="Bearing" {...bearing} />
        <Figure label="Elevation" {...elevation} />
      </FigureGrid>
      {fix && location.status !== 'live' && (
        <ChipRow>
          <Chip
            icon="clock-alert-outline"
            tone="warning"
            label={`From your last position, ${formatFixAge(fix, time.nowMs)}`}
          />
        </ChipRow>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  position: { gap: SPACING.xs },
  title: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
});
