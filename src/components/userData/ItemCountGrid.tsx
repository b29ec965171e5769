import { View } from 'react-native';
import { ITEM_TYPES, type ItemCounts } from '../../storage/backup/backupFormat';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { SPACING } from '../../theme/metrics';
import { formatCount, formatNumber } from '../../utils/numbers';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconBadge } from '../IconBadge';
import { ITEM_PRESENTATION } from './itemPresentation';

export function ItemCountGrid({ counts }: { counts: ItemCounts }) {
  const styles = useStyles();
  return (
    <Card style={styles.grid}>
      {ITEM_TYPES.map((type) => {
        const { icon, noun } = ITEM_PRESENTATION[type];
        const count = counts[type];
        return (
          <View
            key={type}
            accessible
            role="group"
            aria-label={formatCount(count, noun)}
            style={styles.cell}
          >
            <IconBadge icon={icon} tone={count > 0 ? 'success' : 'neutral'} />
            <View style={styles.text}>
              <AppText variant="figure">{formatNumber(count)}</AppText>
              <AppText variant="caption" color="textMuted">
                {count === 1 ? noun : `${noun}s`}
              </AppText>
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles(({ isLargeText }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0 },
  cell: {
    width: isLargeText ? '100%' : '50%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  text: { flex: 1 },
}));
