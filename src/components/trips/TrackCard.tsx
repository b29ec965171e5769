import { StyleSheet, View } from 'react-native';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { ICON_SIZE, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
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

function StatisticRow({ statistics }: Pick<TrackCardProps, 'statistics'>) {
  const { fontScale } = useTheme();
  return (
    <View style={styles.statistics}>
      {statistics.map(({ icon, text }) => (
        <View key={icon} style={styles.statistic}>
          <Icon
            name={icon}
            size={ICON_SIZE.small * fontScale}
            color="textMuted"
          />
          <AppText variant="captionStrong">{text}</AppText>
        </View>
      ))}
    </View>
  );
}

export function TrackCard({ track, caption, statistics }: TrackCardProps) {
  const isCompact = useIsCompactLayout();
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <TrackThumbnail track={track} sizePx={isCompact ? 52 : 72} />
        <View style={styles.text}>
          <AppText variant="heading">{track.name}</AppText>
          <AppText variant="caption" color="textMuted">
            {caption}
          </AppText>
          {!isCompact && <StatisticRow statistics={statistics} />}
        </View>
      </View>
      {isCompact && <StatisticRow statistics={statistics} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingHorizontal: SPACING.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  statistics: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    marginTop: SPACING.xs,
  },
  statistic: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
