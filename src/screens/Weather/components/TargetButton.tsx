import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useStores } from '../../../hooks/useStores';
import type { ForecastCache } from '../../../storage/records/forecast';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../theme/metrics';
import { getTargetName } from './forecastTexts';

interface TargetButtonProps {
  cache: ForecastCache;
  onPress(): void;
}

export const TargetButton = observer(function TargetButton({
  cache,
  onPress,
}: TargetButtonProps) {
  const styles = useStyles();
  const { forecast, preferences } = useStores();
  const name =
    cache.destination === null && forecast.isFarAway
      ? 'Where I was'
      : getTargetName(cache);
  return (
    <Touchable
      aria-label={`Change place: ${name}`}
      onPress={onPress}
      style={styles.button}
    >
      <Icon
        name={cache.destination ? 'map-marker-outline' : 'crosshairs-gps'}
      />
      <View style={styles.label}>
        <AppText variant="bodyStrong">{name}</AppText>
        {cache.elevationM !== null && (
          <AppText variant="caption">{`Elevation ${preferences.formatter.formatLength(cache.elevationM).text}`}</AppText>
        )}
      </View>
      <Icon name="chevron-down" />
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.successSurface,
  },
  label: { flex: 1 },
}));
