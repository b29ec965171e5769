import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { formatDecimalMinutes } from '../../../domain/coordinates/degrees';
import { spellCoordinate } from '../../../domain/coordinates/radioSpelling';
import type { LatLon } from '../../../domain/geodesy/LatLon';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../../theme/metrics';

/** Each axis in degrees and minutes, above the words to say. */
export function SpokenPosition({ position }: { position: LatLon }) {
  const styles = useStyles();
  const axes = spellCoordinate(
    { notation: 'decimalMinutes', value: formatDecimalMinutes(position) },
    position,
  );
  return (
    <View style={styles.position}>
      {axes.map(({ label, lines }) => (
        <View key={label}>
          <AppText aria-hidden variant="coordinate">
            {lines
              .flat()
              .map(({ symbol }) => symbol)
              .join('')}
          </AppText>
          <AppText>
            {lines
              .flat()
              .map(({ word }) => word)
              .join(' ')}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  position: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.small,
    backgroundColor: colors.surfaceMuted,
  },
}));
