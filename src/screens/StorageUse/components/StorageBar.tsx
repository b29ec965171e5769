import { View } from 'react-native';
import type { ColorName } from '../../../theme/colors';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { RADIUS } from '../../../theme/metrics';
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

export function LegendDot({ color }: { color: ColorName }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return <View style={[styles.dot, { backgroundColor: colors[color] }]} />;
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
  dot: { width: 14, height: 14, borderRadius: RADIUS.round },
}));
