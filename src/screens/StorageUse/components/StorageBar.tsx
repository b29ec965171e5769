import { View } from 'react-native';
import { Icon, type IconName } from '../../../components/Icon';
import type { ColorName } from '../../../theme/colors';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme';

interface StorageBarProps {
  segments: readonly { color: ColorName; sizeBytes: number }[];
}

/** Decorative: the list below it states each size. */
export function StorageBar({ segments }: StorageBarProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.bar}>
      {segments
        .filter(({ sizeBytes }) => sizeBytes > 0)
        .map(({ color, sizeBytes }) => (
          <View
            key={color}
            style={[
              styles.segment,
              { flexGrow: sizeBytes, backgroundColor: colors[color] },
            ]}
          />
        ))}
    </View>
  );
}

export function LegendBadge({
  color,
  icon,
}: {
  color: ColorName;
  icon: IconName;
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.badge, { backgroundColor: colors[color] }]}>
      <Icon name={icon} color="surface" />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    height: 18,
    flexDirection: 'row',
    gap: 2,
    overflow: 'hidden',
    borderRadius: RADIUS.small,
    backgroundColor: colors.surfaceMuted,
  },
  segment: { flexBasis: 4 },
  badge: { padding: SPACING.sm, borderRadius: RADIUS.round },
}));
