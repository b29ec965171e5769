import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Touchable } from '../../../components/Touchable';
import { useWaypointOffset } from '../../../components/waypoints/useWaypointOffset';
import { WaypointBadge } from '../../../components/waypoints/WaypointBadge';
import { getWaypointIcon } from '../../../data/waypointIcons';
import { useStores } from '../../../hooks/useStores';
import type { Waypoint } from '../../../storage/records/waypoint';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { SPACING } from '../../../theme/metrics';

interface WaypointListItemProps {
  waypoint: Waypoint;
  onSelect(waypointId: string): void;
}

export const WaypointListItem = observer(function WaypointListItem({
  waypoint,
  onSelect,
}: WaypointListItemProps) {
  const styles = useStyles();
  const { formatter } = useStores().preferences;
  const offset = useWaypointOffset(waypoint);
  const { id, name, icon, elevationM } = waypoint;
  const iconLabel = getWaypointIcon(icon).label;
  const bearing = offset?.bearing ? `${offset.bearing} true` : null;

  return (
    <Touchable
      aria-label={[name, offset?.distance.text, bearing, iconLabel]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onSelect(id)}
    >
      <Card style={styles.card}>
        <WaypointBadge iconId={icon} />
        <View style={styles.content}>
          <View style={styles.name}>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {name}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {elevationM === null
                ? iconLabel
                : `Elevation ${formatter.formatLength(elevationM).text}`}
            </AppText>
          </View>
          {offset && (
            <View style={styles.offset}>
              <AppText variant="heading">{offset.distance.text}</AppText>
              {bearing && (
                <AppText variant="caption" color="textMuted">
                  {bearing}
                </AppText>
              )}
            </View>
          )}
        </View>
      </Card>
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ isLargeText }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
  },
  content: isLargeText
    ? { flex: 1 }
    : { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: isLargeText ? {} : { flex: 1 },
  offset: isLargeText
    ? {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        columnGap: SPACING.md,
      }
    : { alignItems: 'flex-end' },
}));
