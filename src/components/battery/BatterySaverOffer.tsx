import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import { useStores } from '../../hooks/useStores';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/metrics';
import { BatterySaverSwitch } from './BatterySaverSwitch';

/** Shown at low battery. It stays once accepted, so that no other control moves under the finger. */
export const BatterySaverOffer = observer(function BatterySaverOffer() {
  const styles = useStyles();
  return useStores().device.isBatteryLow ? (
    <View style={styles.offer}>
      <BatterySaverSwitch />
    </View>
  ) : null;
});

const useStyles = createThemedStyles(({ colors }) => ({
  offer: {
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.warningSurface,
  },
}));
