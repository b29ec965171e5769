import { StyleSheet, View } from 'react-native';
import { ICON_SIZE, SPACING } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon, type IconName } from '../Icon';
import { TrackThumbnail } from './TrackThumbnail';

export interface TrackStatistic {
  icon: IconName;
  text: string;
}

interface TrackCardProps {
  /** A trip or a route. */
  track: { name: string; thumbnailPath: string; distanceM: number };
  caption: string;
  statistics: readonly TrackStatistic[];
}

export function TrackCard({ track, caption, statistics }: TrackCardProps) {
  return (
    <Card style={styles.card}>
      <TrackThumbnail track={track} />
      <View style={styles.text}>
        <AppText variant="heading" numberOfLines={2}>
          {track.name}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {caption}
        </AppText>
        <View style={styles.statistics}>
          {statistics.map(({ icon, text }) => (
            <View key={icon} style={styles.statistic}>
              <Icon name={icon} size={ICON_SIZE.small} color="textMuted" />
              <AppText variant="captionStrong">{text}</AppText>
            </View>
          ))}
        </View>
      </View>
    </Card>
  );
}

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
